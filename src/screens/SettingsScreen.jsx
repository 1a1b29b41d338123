import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { TitleHeader } from '../components/ScreenHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return <Screen header={<TitleHeader title={t('common.tabs.settings')} />} />;
}

import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ExplanationRow } from '../components/ExplanationRow';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';

const ICON_BY_SECTION = {
  private: Lock,
  teams: EyeOff,
  visible: Users,
  storage: Server,
  google: Bug,
  rights: Download,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('settings.privacy.title')} />} tabIndex={0}>
      <ListGroup>
        {Object.entries(ICON_BY_SECTION).map(([section, icon]) => (
          <ExplanationRow
            key={section}
            icon={icon}
            title={t(`settings.privacy.sections.${section}.title`)}
            text={t(`settings.privacy.sections.${section}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/showErrorToast';
import { usePreferences } from '../../hooks/usePreferences';
import { ExportRow } from './ExportRow';

export function DataSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, setPreference } = usePreferences();

  return (
    <ListGroup label={t('settings.data.heading')}>
      <ListRow
        icon={ShieldCheck}
        title={t('planner.shared.title')}
        onPress={() => navigation.navigate('SharedAvailability')}
      />
      <ExportRow />
      <ListRow
        icon={Lock}
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SwitchRow
        icon={Bug}
        title={t('settings.data.crashReports')}
        value={preferences.isCrashReportingEnabled}
        onChange={value => setPreference('isCrashReportingEnabled', value).catch(showErrorToast)}
      />
    </ListGroup>
  );
}

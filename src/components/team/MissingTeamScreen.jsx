import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '../MissingContent';

/** `reason` is `removed` when the team is gone from the device, or `demoted`. */
export function MissingTeamScreen({ reason }) {
  const { t } = useTranslation();
  return (
    <MissingScreen
      icon={Users}
      title={t(`teams.missing.${reason}Title`)}
      message={t(`teams.missing.${reason}Message`)}
    />
  );
}

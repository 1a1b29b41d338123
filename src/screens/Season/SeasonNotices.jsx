import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useInvites } from '../../hooks/useInvites';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** What waits for the user's decision: changes that the server refused, and invitations. */
export function SeasonNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: invites = [] } = useInvites();
  const failedCount = useSyncStatus(status => status.failedCount);

  return (
    <>
      {failedCount > 0 && (
        <Notice
          tone="danger"
          title={t('common.syncBanner.failed', { count: failedCount })}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
      {invites.length > 0 && (
        <Notice
          icon={Mail}
          title={t('season.invite', { count: invites.length, teamName: invites[0].teamName })}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      )}
    </>
  );
}

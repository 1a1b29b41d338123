import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/showErrorToast';
import { useDateClock } from '../../hooks/useDateClock';
import { useServices } from '../../hooks/useServices';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { i18n } from '../../i18n/i18n';
import { formatSyncTime } from '../../i18n/syncTime';

function describeSyncStatus({ isSyncing, lastSyncedAt }, clock) {
  if (isSyncing) {
    return i18n.t('settings.sync.syncing');
  }
  return lastSyncedAt
    ? i18n.t('common.syncBanner.lastSynced', { time: formatSyncTime(lastSyncedAt, clock) })
    : i18n.t('settings.sync.never');
}

function OutboxBadge({ waitingCount, failedCount }) {
  const { t } = useTranslation();
  if (failedCount > 0) {
    return <Badge tone="danger" label={t('settings.sync.failed', { count: failedCount })} />;
  }
  if (waitingCount > 0) {
    return <Badge tone="warning" label={t('settings.sync.waiting', { count: waitingCount })} />;
  }
  return null;
}

export function SyncSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const clock = useDateClock();
  const syncNow = useSyncNow();
  const syncStatus = useSyncStatus();

  const handleSync = async () => {
    const { error } = await syncNow();
    if (error) {
      showErrorToast(error);
    } else {
      haptics.notifySuccess();
    }
  };

  return (
    <ListGroup label={t('settings.sync.heading')}>
      <ListRow
        isAction
        icon={RefreshCw}
        title={t('settings.sync.now')}
        value={describeSyncStatus(syncStatus, clock)}
        onPress={handleSync}
      />
      <ListRow
        icon={CloudUpload}
        title={t('sync.title')}
        badge={<OutboxBadge {...syncStatus} />}
        onPress={() => navigation.navigate('Outbox')}
      />
    </ListGroup>
  );
}

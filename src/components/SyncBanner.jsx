import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDataStale } from '../domain/syncFreshness.js';
import { useAuthState } from '../hooks/useAuthState';
import { useNow } from '../hooks/useNow';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { formatSyncAge, formatSyncTime } from '../i18n/syncTime';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

/** Says what keeps the data from being current: no connection, or a sign-in that has lapsed. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReauthenticationRequired } = useAuthState();
  const { isOffline, lastSyncedAt } = useSyncStatus();

  if (isReauthenticationRequired) {
    return (
      <Notice
        tone="warning"
        icon={LogIn}
        title={t('common.syncBanner.signInTitle')}
        message={t('common.syncBanner.signInMessage')}
        onPress={() => navigation.navigate('Reauthenticate')}
      />
    );
  }
  return isOffline && <OfflineBanner lastSyncedAt={lastSyncedAt} />;
}

function OfflineBanner({ lastSyncedAt }) {
  const { t } = useTranslation();
  const clock = useNow();
  const [headline, detail] = lastSyncedAt
    ? [
        t('common.syncBanner.offline', { time: formatSyncTime(lastSyncedAt, clock) }),
        t('common.syncBanner.lastSynced', { time: formatSyncAge(lastSyncedAt, clock.now) }),
      ]
    : [t('common.syncBanner.offlineBeforeFirstSync'), t('common.syncBanner.incomplete')];
  return (
    <View role="status" style={styles.banner}>
      <View style={styles.offlineRow}>
        <Icon source={CloudOff} color="warning" size={16} />
        <Text variant="captionStrong" color="warning" style={styles.centeredText}>
          {headline}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </View>
  );
}

/** "Last synced", while the data may be out of date. Offline, `SyncBanner` carries it instead. */
export function LastSyncedStamp({ isLive }) {
  const { t } = useTranslation();
  const clock = useNow();
  const syncStatus = useSyncStatus();
  const { isReauthenticationRequired } = useAuthState();
  const isShownByBanner = syncStatus.isOffline && !isReauthenticationRequired;

  if (
    isShownByBanner ||
    !syncStatus.lastSyncedAt ||
    !isDataStale(syncStatus, { now: clock.now, isLive })
  ) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted" style={styles.centeredText}>
      {t('common.syncBanner.lastSynced', { time: formatSyncTime(syncStatus.lastSyncedAt, clock) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center' },
  offlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centeredText: { flexShrink: 1, textAlign: 'center' },
});

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createStyleHook, radii, spacing } from '../../theme';

/** Replaces the totals until the first sync, when every day would count as free. */
export function FirstSyncNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useSyncStatus(status => status.isOffline);

  return isOffline ? (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('season.notLoaded.title')}
      message={t('season.notLoaded.message')}
    />
  ) : (
    <View accessible role="progressbar" aria-label={t('season.firstSync')} style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.tile} />
      <View style={styles.tile} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 71, borderRadius: radii.card, backgroundColor: colors.surface },
}));

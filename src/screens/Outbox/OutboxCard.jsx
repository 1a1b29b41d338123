import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Confirmation';
import { showErrorToast } from '../../components/showErrorToast';
import { Text } from '../../components/Text';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useOutboxActions } from '../../hooks/useOutboxActions';
import {
  getEntryContext,
  getEntryReason,
  getEntryTitle,
  getEntryZoneNote,
  listEntryLines,
} from '../../i18n/outboxText';
import { spacing } from '../../theme';

export function OutboxCard({ entry }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { applyAgain, discard } = useOutboxActions();
  const displayZone = useDisplayZone(entry.timeZone);
  const lines = [
    ...listEntryLines({ ...entry, timeZone: displayZone.timeZone }),
    getEntryZoneNote(entry, displayZone),
  ].filter(Boolean);
  const reason = getEntryReason(entry);

  const handleDiscard = async () => {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discard(entry.id).catch(showErrorToast);
    }
  };

  return (
    <Card style={styles.card}>
      <Text variant="label" color="textMuted">
        {getEntryContext(entry)}
      </Text>
      <Text variant="rowTitle">{getEntryTitle(entry)}</Text>
      {lines.length > 0 && (
        <Text selectable variant="caption" color="textMuted">
          {lines.join('\n')}
        </Text>
      )}
      {entry.dependents.length > 0 && (
        <Text variant="captionStrong">
          {t('sync.dependents', { count: entry.dependents.length })}
        </Text>
      )}
      {reason && (
        <Text variant="captionStrong" color={entry.status === 'waiting' ? 'warning' : 'danger'}>
          {reason}
        </Text>
      )}
      <View style={styles.actions}>
        <Button variant="dangerLink" label={t('sync.discard')} onPress={handleDiscard} />
        {entry.canApplyAgain && (
          <Button
            isCompact
            label={t('sync.applyAgain')}
            onPress={() => applyAgain(entry.id).catch(showErrorToast)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});

import { StyleSheet, View } from 'react-native';
import { i18n } from '../i18n/i18n';
import { getVenueAndDates } from '../i18n/rowTitles';
import { radii, spacing, useColors, useIsLargeText, useTeamColors } from '../theme';
import { Badge, BadgeRow, QueuedBadge } from './Badge';
import { Card } from './Card';
import { Text } from './Text';

/**
 * An event of `useEvents` with its team's colour bar. It adds the draft, cancelled and queued
 * badges itself; `badges` are further keyed `Badge` elements and `trailing` stands at the right.
 */
export function EventCard({ event, badges = [], trailing, ...pressProps }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { mark } = useTeamColors(event.team?.colour);
  const isCancelled = event.status === 'cancelled';
  const allBadges = [
    event.status !== 'published' && (
      <Badge key="status" label={i18n.t(`common.eventStatus.${event.status}`)} />
    ),
    event.isQueued && <QueuedBadge key="queued" />,
    ...badges,
  ].filter(Boolean);

  return (
    <Card style={styles.card} {...pressProps}>
      <View
        role="img"
        aria-label={event.team?.name ?? i18n.t('common.personal')}
        style={[styles.bar, { backgroundColor: isCancelled ? colors.textDisabled : mark }]}
      />
      <View style={styles.content}>
        <View style={isLargeText ? styles.stackedSummary : styles.summary}>
          <View style={!isLargeText && styles.titles}>
            <Text
              variant="rowTitle"
              color={isCancelled ? 'textMuted' : 'text'}
              numberOfLines={isLargeText ? undefined : 2}
              style={isCancelled && styles.cancelled}
            >
              {event.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {getVenueAndDates(event)}
            </Text>
          </View>
          {trailing}
        </View>
        {allBadges.length > 0 && <BadgeRow>{allBadges}</BadgeRow>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  bar: { width: spacing.xs, borderRadius: radii.full },
  content: { flex: 1, gap: 6 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedSummary: { alignItems: 'flex-start', gap: spacing.xs },
  titles: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});

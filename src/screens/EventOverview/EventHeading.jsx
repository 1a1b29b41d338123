import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, BadgeRow, QueuedBadge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { listDayOffsets } from '../../domain/timeline.js';
import { getVenueAndDates } from '../../i18n/rowTitles';
import { spacing } from '../../theme';

const TONE_BY_STATUS = { draft: 'neutral', published: 'success', cancelled: 'danger' };

function hasQueuedRows({ event, assignments, sessions, scheduleItems, meals, hotels, travelLegs }) {
  const rows = [event, assignments, sessions, scheduleItems, meals, hotels, travelLegs].flat();
  return rows.some(row => row.isQueued);
}

export function EventHeading({ eventDetail }) {
  const { t } = useTranslation();
  const { event, team } = eventDetail;
  const zones = { venueTz: event.venueTz, timeZone: event.venueTz };
  const offset = listDayOffsets(event.startDate, zones).at(-1);

  return (
    <View style={styles.container}>
      <BadgeRow>
        {team || event.status === 'cancelled' ? (
          <Badge tone={TONE_BY_STATUS[event.status]} label={t(`event.status.${event.status}`)} />
        ) : (
          <Badge label={t('event.status.personal')} />
        )}
        {hasQueuedRows(eventDetail) && <QueuedBadge />}
      </BadgeRow>
      <Text role="heading" variant="title">
        {event.name}
      </Text>
      <Text color="textMuted">{`${getVenueAndDates(event)} · ${offset}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../domain/dateFormat.js';
import { formatArrivalTime } from '../domain/timeline.js';
import { getLegTitle } from '../i18n/rowTitles';
import { spacing } from '../theme';
import { BadgeRow, QueuedBadge } from './Badge';
import { Card } from './Card';
import { ICON_BY_TRAVEL_MODE } from './entityIcons';
import { Icon } from './Icon';
import { Text } from './Text';

/** One of the user's legs. It opens the editor, or the read-only sheet if a team booked it. */
export function TravelLegCard({ leg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departure = formatDateTime(leg.departAt, leg.departTz, 'dayMonth');
  const arrival = formatArrivalTime(leg);
  const details = [`${departure}–${arrival}`, leg.teamId && t('travel.bookedByTeam')];

  const openLeg = () =>
    leg.teamId
      ? navigation.navigate('TravelLegDetails', { eventId: leg.eventId, legId: leg.id })
      : navigation.navigate('TravelLegEditor', { legId: leg.id });

  return (
    <Card onPress={openLeg} style={styles.card}>
      <Icon source={ICON_BY_TRAVEL_MODE[leg.mode]} color="textMuted" size={18} />
      <View style={styles.content}>
        <Text variant="control" numberOfLines={2}>
          {getLegTitle(leg)}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {leg.isQueued && (
          <BadgeRow>
            <QueuedBadge />
          </BadgeRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  content: { flex: 1, gap: spacing.xxs },
});

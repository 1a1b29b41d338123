import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatDate, formatDuration } from '../../domain/dateFormat.js';
import { getLocalDate, getMinutesBetween } from '../../domain/time.js';
import { findNextItems, formatTabTime } from '../../domain/timeline.js';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n/i18n';
import { formatItemStart } from '../../i18n/itemTime';
import { getItemTitle } from '../../i18n/rowTitles';
import { createStyleHook, spacing, typography, useIsLargeText } from '../../theme';

const MAX_COUNTDOWN_MINUTES = 6 * 60;

function describePrimaryItem(item, { now, venueTz, timeZone }) {
  const subject = item.entity === 'scheduleItem' ? 'you' : 'other';
  if (item.startsAt <= now) {
    const endTime = formatTabTime(item.endsAt, { timeZone, tabDate: getLocalDate(now, venueTz) });
    return {
      label: i18n.t(`weekend.next.${subject}Running`),
      time: i18n.t('weekend.next.until', { time: endTime }),
    };
  }
  const minuteCount = Math.max(getMinutesBetween(now, item.startsAt), 1);
  const when =
    item.isTimeConfirmed && minuteCount <= MAX_COUNTDOWN_MINUTES
      ? i18n.t('weekend.next.inDuration', { duration: formatDuration(minuteCount) })
      : formatDate(item.startDate, 'weekdayDayMonth');
  return {
    label: i18n.t(`weekend.next.${subject}`, { when }),
    time: item.isTimeConfirmed
      ? formatTabTime(item.startsAt, { timeZone, tabDate: item.startDate })
      : i18n.t('weekend.tbc'),
  };
}

/** "You, next": where the member has to be, and when. */
export function NextItemCard({ event, items }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { now } = useNow();
  const { timeZone, isHomeTime } = useDisplayZone(event.venueTz);
  const { primary, secondary } = findNextItems(items, now);

  if (!primary) {
    return null;
  }
  const { label, time } = describePrimaryItem(primary, { now, venueTz: event.venueTz, timeZone });

  return (
    <Card
      onPress={() => navigation.navigate('ItemDetails', { eventId: event.id, itemId: primary.id })}
      style={styles.card}
    >
      <View style={!isLargeText && styles.row}>
        <View style={[styles.texts, !isLargeText && styles.flexible]}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="rowTitle" numberOfLines={3}>
            {getItemTitle(primary)}
          </Text>
          {Boolean(primary.location) && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {primary.location}
            </Text>
          )}
        </View>
        <View style={!isLargeText && styles.timeColumn}>
          <Text variant={time.includes(' ') ? 'subheading' : 'title'} style={styles.time}>
            {time}
          </Text>
          {isHomeTime && (
            <Text variant="label" color="textMuted">
              {t('weekend.next.homeTime')}
            </Text>
          )}
        </View>
      </View>
      {secondary && (
        <View style={styles.secondary}>
          <Text variant="captionStrong" numberOfLines={2}>
            {t(secondary.isMine ? 'weekend.next.thenYou' : 'weekend.next.then', {
              item: [
                formatItemStart(secondary, { now, timeZone }),
                getItemTitle(secondary),
                secondary.location,
              ]
                .filter(Boolean)
                .join(' · '),
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { marginTop: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { gap: spacing.xxs },
  flexible: { flex: 1 },
  timeColumn: { alignItems: 'flex-end' },
  time: { fontVariant: typography.time.fontVariant },
  secondary: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

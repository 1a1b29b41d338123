import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { addMinutes } from '../../domain/time.js';
import { formatTabTime } from '../../domain/timeline.js';
import { getItemTitle } from '../../i18n/rowTitles';
import { spacing } from '../../theme';

/** An item with its start before and after the move, in `timeZone`. */
export function ShiftRow({ item, timeZone, minuteCount, isChecked, onPress }) {
  const { t } = useTranslation();
  const title = getItemTitle(item);
  const formatStart = instant => formatTabTime(instant, { timeZone, tabDate: item.startDate });
  const previousTime = formatStart(item.startsAt);
  const isMoving = isChecked && minuteCount !== 0;
  const time = isMoving ? formatStart(addMinutes(item.startsAt, minuteCount)) : previousTime;

  return (
    <CheckRow
      title={title}
      subtitle={!item.isTimeConfirmed && t('weekend.tbcDetail')}
      aria-label={t(isMoving ? 'timetable.shift.rowMoves' : 'timetable.shift.rowStays', {
        title,
        time,
        previousTime,
      })}
      isChecked={isChecked}
      onPress={onPress}
      badge={
        <View style={styles.times}>
          {isMoving && (
            <Text variant="caption" color="textMuted" style={styles.previousTime}>
              {previousTime}
            </Text>
          )}
          <Text variant="time" color={isChecked ? 'text' : 'textMuted'}>
            {time}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  previousTime: { textDecorationLine: 'line-through' },
});

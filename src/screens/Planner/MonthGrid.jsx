import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dateFormat.js';
import { DAYS_PER_WEEK } from '../../domain/plannerMonth.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { WeekRow } from './WeekRow';

const MAX_SIDE_PADDING = 14;

/** The weeks of `buildPlannerMonth` under their weekday names. */
export const MonthGrid = memo(({ month, today, weeks }) => {
  const { width } = useWindowDimensions();
  // A narrow screen gives up its margin before the days become too small to tap.
  const spareWidth = Math.max(width - DAYS_PER_WEEK * MIN_TOUCH_SIZE, 0);
  const paddingHorizontal = Math.min(spareWidth / 2, MAX_SIDE_PADDING);

  return (
    <View style={{ paddingHorizontal }}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].days.map(({ date }, columnIndex) => (
          <Text
            key={columnIndex}
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      {/* Index keys let the next month reuse the mounted day cells. */}
      {weeks.map((week, weekIndex) => (
        <WeekRow key={weekIndex} week={week} month={month} today={today} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: spacing.sm },
  weekday: { flex: 1, textAlign: 'center' },
});

import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMonth } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';
import { countHiddenBars } from '../../domain/plannerMonth.js';
import { i18n } from '../../i18n/i18n';
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { DayCell } from './DayCell';
import { EntryBar } from './EntryBar';
import { getLaneFrame, getLaneTop, MAX_GRID_FONT_SCALE } from './gridMetrics';

const MAX_LANE_COUNT = 4;

/** Seven days with their bars. In a crowded week the last lane counts the rest and reveals them. */
export function WeekRow({ week, month, today, onOpen }) {
  const styles = useStyles();
  const [expandedStartDate, setExpandedStartDate] = useState(null);
  const isCollapsed = week.laneCount > MAX_LANE_COUNT && expandedStartDate !== week.startDate;
  const barLaneCount = isCollapsed ? MAX_LANE_COUNT - 1 : week.laneCount;
  const height = getLaneTop(isCollapsed ? MAX_LANE_COUNT : week.laneCount) + spacing.xs;

  const renderHiddenCount = (count, columnIndex) =>
    count > 0 && (
      <Touchable
        key={columnIndex}
        aria-label={i18n.t('planner.showHidden', {
          count,
          date: formatDate(week.days[columnIndex].date, 'weekdayDayMonth'),
        })}
        onPress={() => setExpandedStartDate(week.startDate)}
        style={[
          getLaneFrame({ laneIndex: barLaneCount, columnIndex, columnCount: 1 }),
          styles.hiddenCount,
        ]}
      >
        <Text variant="badge" color="accent" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {i18n.t('planner.hiddenCount', { count })}
        </Text>
      </Touchable>
    );

  return (
    <View style={[styles.week, { height }]}>
      {week.days.map((day, columnIndex) => (
        <DayCell
          key={columnIndex}
          {...day}
          isToday={day.date === today}
          isInMonth={getMonth(day.date) === month}
          onOpen={onOpen}
        />
      ))}
      {week.bars
        .filter(bar => bar.laneIndex < barLaneCount)
        .map(({ entry, ...position }, barIndex) => (
          <EntryBar
            key={barIndex}
            event={entry.event}
            block={entry.block}
            onOpen={onOpen}
            {...position}
          />
        ))}
      {countHiddenBars(week, barLaneCount).map(renderHiddenCount)}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  week: {
    minHeight: MIN_TOUCH_SIZE + 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hiddenCount: { alignItems: 'center', justifyContent: 'center' },
}));

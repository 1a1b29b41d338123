import { memo } from 'react';
import { Animated, View } from 'react-native';
import { Text } from '../../components/Text';
import { countDays, getDaysBetween, getOverlap } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';
import { createStyleHook, radii, spacing } from '../../theme';
import {
  CELL_SIZE,
  COLUMN_WIDTH,
  DATE_ROW_HEIGHT,
  LANE_HEIGHT,
  MAX_GRID_FONT_SCALE,
} from './gridLayout';

/** The event bars and the dates of the rendered `columns`. */
export const GridHeader = memo(function Header({
  columns,
  eventBars,
  today,
  teamColors,
  scrollX,
  style,
}) {
  const firstColumn = columns[0];
  const renderedRange = { startDate: firstColumn.date, endDate: columns.at(-1).date };
  const getLeft = date =>
    (firstColumn.index + getDaysBetween(firstColumn.date, date)) * COLUMN_WIDTH;

  return (
    <View style={style}>
      {eventBars
        .filter(({ event }) => getOverlap(event, renderedRange))
        .map(({ event, laneIndex }) => (
          <EventBar
            key={event.id}
            event={event}
            left={getLeft(event.startDate)}
            top={laneIndex * LANE_HEIGHT}
            teamColors={teamColors}
            scrollX={scrollX}
          />
        ))}
      {columns.map(column => (
        <DateLabel key={column.index} column={column} isToday={column.date === today} />
      ))}
    </View>
  );
});

const EventBar = memo(function Bar({ event, left, top, teamColors, scrollX }) {
  const styles = useStyles();
  const width = countDays(event) * COLUMN_WIDTH - spacing.xs;
  // The name stays in view while the start of the bar is scrolled under the name column.
  const translateX = scrollX.interpolate({
    inputRange: [left, left + width],
    outputRange: [0, width],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.bar, { left, top, width, backgroundColor: teamColors.tint }]}>
      <View style={[styles.barMark, { backgroundColor: teamColors.mark }]} />
      <Animated.View style={[styles.barLabel, { transform: [{ translateX }] }]}>
        <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {event.name}
        </Text>
      </Animated.View>
    </View>
  );
});

const DateLabel = memo(function Label({ column, isToday }) {
  const styles = useStyles();
  const day = Number(column.date.slice(8));
  const isMonthStart = day === 1;

  return (
    <View
      aria-hidden
      style={[styles.date, isToday && styles.today, { left: column.index * COLUMN_WIDTH }]}
    >
      <Text
        variant="label"
        color={isToday || isMonthStart ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={1}
      >
        {formatDate(column.date, isMonthStart ? 'shortMonth' : 'weekday')}
      </Text>
      <Text variant="time" color={isToday ? 'accent' : 'text'} maxFontSizeMultiplier={1.1}>
        {day}
      </Text>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  bar: {
    position: 'absolute',
    height: LANE_HEIGHT - spacing.xs,
    flexDirection: 'row',
    borderRadius: 6,
    overflow: 'hidden',
  },
  barMark: { width: 3 },
  barLabel: { flex: 1, justifyContent: 'center', paddingHorizontal: 6 },
  date: {
    position: 'absolute',
    bottom: spacing.xs,
    width: CELL_SIZE,
    height: DATE_ROW_HEIGHT - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  today: { backgroundColor: colors.accentSurface },
}));

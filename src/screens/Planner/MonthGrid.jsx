import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dateFormat.js';
import { DAYS_PER_WEEK } from '../../domain/plannerMonth.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { usePagingSwipe } from './usePagingSwipe';
import { WeekRow } from './WeekRow';

const MAX_SIDE_PADDING = 14;

/** The weeks of `buildPlannerMonth` under their weekday names. A swipe calls `onStep`. */
export function MonthGrid({ month, today, weeks, onStep }) {
  const navigation = useNavigation();
  const { panGesture, slideStyle, isSliding } = usePagingSwipe(onStep);
  const { width } = useWindowDimensions();
  // A narrow screen gives up its margin before the days become too small to tap.
  const spareWidth = Math.max(width - DAYS_PER_WEEK * MIN_TOUCH_SIZE, 0);
  const paddingHorizontal = Math.min(spareWidth / 2, MAX_SIDE_PADDING);

  const openRoute = useCallback(
    (routeName, params) => {
      // The day under the pointer moves with it, so the end of a swipe can also arrive as a press.
      if (!isSliding()) {
        navigation.navigate(routeName, params);
      }
    },
    [isSliding, navigation],
  );

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.viewport, { paddingHorizontal }]}>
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
        <Animated.View style={slideStyle}>
          {/* Index keys let the next month reuse the mounted day cells. */}
          {weeks.map((week, weekIndex) => (
            <WeekRow key={weekIndex} week={week} month={month} today={today} onOpen={openRoute} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -spacing.edge, overflow: 'hidden' },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.sm },
  weekday: { flex: 1, textAlign: 'center' },
});

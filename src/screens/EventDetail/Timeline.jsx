import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLocalDate } from '../../domain/time.js';
import { getLastItemBoundary, isItemRunning } from '../../domain/timeline.js';
import { useDateClock } from '../../hooks/useDateClock';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { CurrentTimeLine } from './CurrentTimeLine';
import { TimelineRow } from './TimelineRow';

const CURRENT_TIME_ROW = { id: 'currentTime' };
// Switching the day replaces every row, and must leave the header where it is.
const FIXED_SCROLL_POSITION = { disabled: true };

function insertCurrentTimeRow(items, now) {
  const startedItems = items.filter(item => item.startsAt <= now);
  return [...startedItems, CURRENT_TIME_ROW, ...items.slice(startedItems.length)];
}

/** The items of the venue date `date`, with the current-time line when that is today. */
export function Timeline({ event, date, items, ...listProps }) {
  const { now } = useDateClock();
  // The rows change only when an item starts or ends, and not with each minute.
  const lastBoundary = useNow(clock => getLastItemBoundary(items, clock.now));
  const { bottom } = useSafeAreaInsets();
  const { timeZone } = useDisplayZone(event.venueTz);
  const isHappening = event.status !== 'cancelled';
  const isToday = date === getLocalDate(now, event.venueTz);
  const hasCurrentTime = isHappening && isToday && items.length > 0;

  const renderRow = ({ item }) =>
    item === CURRENT_TIME_ROW ? (
      <CurrentTimeLine timeZone={timeZone} tabDate={date} />
    ) : (
      <TimelineRow
        item={item}
        timeZone={timeZone}
        tabDate={date}
        isRunning={isHappening && isItemRunning(item, lastBoundary)}
      />
    );

  return (
    <FlashList
      data={hasCurrentTime ? insertCurrentTimeRow(items, lastBoundary) : items}
      renderItem={renderRow}
      keyExtractor={item => item.id}
      getItemType={item => (item === CURRENT_TIME_ROW ? 'currentTime' : 'item')}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingBottom: bottom + spacing.edge }}
      {...listProps}
    />
  );
}

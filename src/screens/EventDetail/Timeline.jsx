import { useCallback, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PagedList } from '../../components/PagedList';
import { getLocalDate } from '../../domain/time.js';
import { getLastItemBoundary, isItemRunning } from '../../domain/timeline.js';
import { useDateClock } from '../../hooks/useDateClock';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { CurrentTimeLine } from './CurrentTimeLine';
import { TimelineRow } from './TimelineRow';

const CURRENT_TIME_ROW = { id: 'currentTime' };

const getRowKey = item => item.id;
// A row that is recycled for the same entity keeps its icon.
const getRowType = item => item.entity ?? item.id;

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

  const rows = useMemo(
    () => (hasCurrentTime ? insertCurrentTimeRow(items, lastBoundary) : items),
    [hasCurrentTime, items, lastBoundary],
  );

  const renderRow = useCallback(
    ({ item }) =>
      item === CURRENT_TIME_ROW ? (
        <CurrentTimeLine timeZone={timeZone} tabDate={date} />
      ) : (
        <TimelineRow
          item={item}
          timeZone={timeZone}
          tabDate={date}
          isOtherZone={timeZone !== event.venueTz}
          isRunning={isHappening && isItemRunning(item, lastBoundary)}
        />
      ),
    [date, event.venueTz, isHappening, lastBoundary, timeZone],
  );

  return (
    <PagedList
      pageKey={date}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingBottom: bottom + spacing.edge }}
      {...listProps}
    />
  );
}

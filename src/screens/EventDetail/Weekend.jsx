import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLightStatusBar } from '../../components/statusBar';
import { LastSyncedStamp, SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { getCountdown } from '../../domain/countdown.js';
import {
  buildTimeline,
  getDefaultDayTab,
  listDayItems,
  listDayTabs,
} from '../../domain/timeline.js';
import { useDateClock } from '../../hooks/useDateClock';
import { createStyleHook, spacing } from '../../theme';
import { ChangeList } from './ChangeList';
import { DayTabs } from './DayTabs';
import { EmptyDay } from './EmptyDay';
import { LogisticsCards } from './LogisticsCards';
import { StatusNotice } from './StatusNotice';
import { Timeline } from './Timeline';
import { TimelineToolbar } from './TimelineToolbar';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar';
import { WeekendFooter } from './WeekendFooter';
import { WeekendHero } from './WeekendHero';

/**
 * One person's race weekend: a list whose header holds the hero, cards and day tabs, under a top bar
 * that takes over the title and the tabs as they scroll away.
 *
 * @param {{ view: object }} props `view` is a result of `selectMemberView`.
 */
export function Weekend({ view, changes, isViewAs, initialDate }) {
  const styles = useStyles();
  const clock = useDateClock();
  useLightStatusBar();
  const topBarHeight = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const listRef = useRef(null);
  const tabsPinOffsetRef = useRef(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [isOnlyMine, setIsOnlyMine] = useState(false);
  // The footer is usually below the viewport, so the first frame does not wait for it.
  const isFooterMounted = useDeferredValue(true, false);

  const { event } = view;
  const countdown = useMemo(() => getCountdown(event, clock), [event, clock]);
  const items = useMemo(() => buildTimeline(view, changes), [view, changes]);
  const dates = useMemo(() => listDayTabs(event, items), [event, items]);
  const date = dates.includes(chosenDate) ? chosenDate : getDefaultDayTab(event, dates, clock.now);
  const dayItems = useMemo(
    () => listDayItems(items, { date, isOnlyMine }),
    [items, date, isOnlyMine],
  );

  const handleScroll = ({ nativeEvent: { contentOffset } }) => {
    setIsScrolled(Math.abs(contentOffset.y) > spacing.sm);
    setAreTabsPinned(contentOffset.y >= tabsPinOffsetRef.current - 1);
  };

  const handleSummaryLayout = ({ nativeEvent }) => {
    tabsPinOffsetRef.current = nativeEvent.layout.height - topBarHeight - spacing.sm;
  };

  const handleDateChange = nextDate => {
    setChosenDate(nextDate);
    if (areTabsPinned) {
      listRef.current.scrollToOffset({ offset: tabsPinOffsetRef.current, animated: false });
    }
  };

  const dayTabs = <DayTabs dates={dates} items={items} date={date} onChange={handleDateChange} />;

  const header = (
    <>
      <View onLayout={handleSummaryLayout}>
        <WeekendHero view={view} items={items} countdown={countdown} paddingTop={topBarHeight} />
        <View style={styles.summary}>
          <SyncBanner />
          <LastSyncedStamp isLive={countdown.state === 'live'} />
          <StatusNotice view={view} isViewAs={isViewAs} />
          {changes.length > 0 && <ChangeList event={event} changes={changes} />}
          <LogisticsCards view={view} changes={changes} />
        </View>
      </View>
      <View style={styles.padded}>
        <View aria-hidden={areTabsPinned}>{dayTabs}</View>
        <TimelineToolbar
          venueTz={event.venueTz}
          date={date}
          canFilter={isOnlyMine || items.some(item => item.isForOthers)}
          isOnlyMine={isOnlyMine}
          onOnlyMineChange={setIsOnlyMine}
        />
      </View>
    </>
  );

  const footer = (
    <View style={styles.padded}>
      {dayItems.length === 0 && <EmptyDay view={view} date={date} isOnlyMine={isOnlyMine} />}
      {isFooterMounted && <WeekendFooter view={view} isViewAs={isViewAs} />}
    </View>
  );

  return (
    <View style={styles.screen}>
      <TopBar view={view} date={date} isViewAs={isViewAs} isScrolled={isScrolled}>
        {areTabsPinned && dayTabs}
      </TopBar>
      <Timeline
        ref={listRef}
        event={event}
        date={date}
        items={dayItems}
        onScroll={handleScroll}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        refreshControl={<SyncRefreshControl progressViewOffset={topBarHeight} />}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  summary: { gap: spacing.md, paddingHorizontal: spacing.edge, paddingVertical: spacing.md },
  padded: { paddingHorizontal: spacing.edge },
}));

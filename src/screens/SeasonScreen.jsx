import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { List } from '../components/List';
import { Screen, useListContentStyle } from '../components/Screen';
import { TitleHeader } from '../components/ScreenHeader';
import { LastSyncedStamp, SyncBanner } from '../components/SyncBanner';
import { SyncRefreshControl } from '../components/SyncRefreshControl';
import { getCountdown } from '../domain/countdown.js';
import { ALL_TEAMS_FILTER, buildSeason } from '../domain/season.js';
import { useBlocks } from '../hooks/useBlocks';
import { useDateClock } from '../hooks/useDateClock';
import { useEvents } from '../hooks/useEvents';
import { spacing } from '../theme';
import { NextEventHero } from './Season/NextEventHero';
import { SeasonEmptyState } from './Season/SeasonEmptyState';
import { listFilterOptions, SeasonFilters } from './Season/SeasonFilters';
import { SeasonNotices } from './Season/SeasonNotices';
import { SeasonRow } from './Season/SeasonRow';

const renderRow = ({ item }) => <SeasonRow row={item} />;
const getRowKey = row => row.key;
const getRowType = row => row.type;

export function SeasonScreen() {
  return (
    <Screen header={<SeasonHeader />} isScrollable={false}>
      <SeasonContent />
    </Screen>
  );
}

function SeasonHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEvents = useEvents().data?.length > 0;

  return (
    <TitleHeader title={t('season.title')}>
      {hasEvents && (
        <>
          <IconButton
            icon={Share}
            label={t('season.share')}
            onPress={() => navigation.navigate('Share', {})}
          />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('season.addPersonalEvent')}
            onPress={() => navigation.navigate('EventEditor', {})}
          />
        </>
      )}
    </TitleHeader>
  );
}

function SeasonContent() {
  const { data: events } = useEvents();
  const { data: blocks } = useBlocks();
  return events && blocks && <DeferredSeasonList events={events} blocks={blocks} />;
}

/** Season stays mounted behind every editor, so a save draws the screen in front of it first. */
function DeferredSeasonList({ events, blocks }) {
  return <SeasonList events={useDeferredValue(events)} blocks={useDeferredValue(blocks)} />;
}

const SeasonList = memo(function Rows({ events, blocks }) {
  const clock = useDateClock();
  const listContentStyle = useListContentStyle();
  const listRef = useRef(null);
  const [chosenFilter, setChosenFilter] = useState(ALL_TEAMS_FILTER);
  const [isPastShown, setIsPastShown] = useState(false);
  useScrollToTop(listRef);

  const filterOptions = useMemo(() => listFilterOptions(events, blocks), [events, blocks]);
  // The chosen team disappears from the options when the user leaves it.
  const isFilterAvailable = filterOptions.some(option => option.value === chosenFilter);
  const filter = isFilterAvailable ? chosenFilter : ALL_TEAMS_FILTER;
  const { rows, nextEvent, hasEventRows } = useMemo(
    () => buildSeason({ events, blocks, filter, isPastShown, clock }),
    [events, blocks, filter, isPastShown, clock],
  );
  const countdown = useMemo(() => nextEvent && getCountdown(nextEvent, clock), [nextEvent, clock]);
  const hasEntries = events.length + blocks.length > 0;

  const listHeader = (
    <View style={styles.listHeader}>
      <SyncBanner />
      {nextEvent && <NextEventHero event={nextEvent} countdown={countdown} />}
      <SeasonNotices />
      {hasEntries && (
        <SeasonFilters
          options={filterOptions}
          filter={filter}
          onFilterChange={setChosenFilter}
          isPastShown={isPastShown}
          onPastShownChange={setIsPastShown}
        />
      )}
      <LastSyncedStamp isLive={countdown?.state === 'live'} />
      {!hasEventRows && <SeasonEmptyState hasEvents={events.length > 0} isCompact={hasEntries} />}
    </View>
  );

  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={listHeader}
      contentContainerStyle={listContentStyle}
      refreshControl={<SyncRefreshControl />}
    />
  );
});

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
});

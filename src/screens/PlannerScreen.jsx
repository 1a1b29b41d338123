import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../components/PagedList';
import { Screen, useListContentStyle } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { SyncBanner } from '../components/SyncBanner';
import { SyncRefreshControl } from '../components/SyncRefreshControl';
import { addMonths, getMonth } from '../domain/calendarDate.js';
import { formatDate } from '../domain/dateFormat.js';
import { buildPlannerMonth } from '../domain/plannerMonth.js';
import { useBlocks } from '../hooks/useBlocks';
import { useEvents } from '../hooks/useEvents';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useToday } from '../hooks/useToday';
import { useTravelLegs } from '../hooks/useTravelLegs';
import { spacing } from '../theme';
import { ConflictList } from './Planner/ConflictList';
import { EntryRow } from './Planner/EntryRow';
import { FirstSyncNotice } from './Planner/FirstSyncNotice';
import { MonthGrid } from './Planner/MonthGrid';
import { MonthHeader } from './Planner/MonthHeader';
import { MonthTotals } from './Planner/MonthTotals';
import { PlannerFooter } from './Planner/PlannerFooter';

const renderEntry = ({ item }) => <EntryRow entry={item} />;
const getEntryKey = entry => entry.key;
const getEntryType = entry => entry.type;

export function PlannerScreen() {
  const today = useToday();
  const listRef = useRef(null);
  // Null follows today, so that the Planner moves on when the month ends.
  const [chosenMonth, setChosenMonth] = useState(null);
  useScrollToTop(listRef);

  const month = chosenMonth ?? getMonth(today);

  const showMonth = monthUpdate => {
    setChosenMonth(monthUpdate);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const stepMonth = monthCount =>
    showMonth(previousMonth => addMonths(previousMonth ?? getMonth(today), monthCount));

  return (
    <Screen
      isScrollable={false}
      header={
        <MonthHeader
          month={month}
          today={today}
          onStep={stepMonth}
          onToday={() => showMonth(null)}
        />
      }
    >
      <MonthList listRef={listRef} month={month} today={today} onStep={stepMonth} />
    </Screen>
  );
}

function MonthList({ listRef, month, today, onStep }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const isFirstSyncPending = useSyncStatus(status => status.isFirstSyncPending);
  const { data: events } = useEvents();
  const { data: blocks } = useBlocks();
  const { data: legs } = useTravelLegs();
  const plan = useMemo(
    () => events && blocks && legs && buildPlannerMonth(month, { events, blocks, legs }),
    [month, events, blocks, legs],
  );

  if (!plan) {
    return null;
  }
  const hasEntries = plan.entries.length > 0;

  const listHeader = (
    <View style={styles.listHeader}>
      <SyncBanner />
      <MonthGrid month={month} today={today} weeks={plan.weeks} onStep={onStep} />
      <ConflictList key={month} conflicts={plan.conflicts} />
      {isFirstSyncPending ? <FirstSyncNotice /> : <MonthTotals totals={plan.totals} />}
      {hasEntries && (
        <SectionHeading
          title={t('planner.entries', { month: formatDate(month, 'month') })}
          style={styles.heading}
        />
      )}
    </View>
  );

  return (
    <PagedList
      ref={listRef}
      pageKey={month}
      data={plan.entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        <PlannerFooter month={month} today={today} isEmpty={!hasEntries && !isFirstSyncPending} />
      }
      contentContainerStyle={listContentStyle}
      refreshControl={<SyncRefreshControl />}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
  heading: { paddingBottom: spacing.sm },
});

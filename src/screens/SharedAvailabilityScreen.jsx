import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { List } from '../components/List';
import { Screen, useListContentStyle } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { SyncRefreshControl } from '../components/SyncRefreshControl';
import { getBusyDates } from '../domain/busyDates.js';
import { useBlocks } from '../hooks/useBlocks';
import { useSyncedBlocks } from '../hooks/useSyncedBlocks';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useToday } from '../hooks/useToday';
import { BusyDateRow, listBusyDateRows } from './SharedAvailability/BusyDateRow';
import { Recipients } from './SharedAvailability/Recipients';

const renderRow = ({ item }) => <BusyDateRow row={item} />;
const getRowKey = row => row.key;
const getRowType = row => (row.range ? 'range' : 'heading');

/** "What teams see": the busy dates that the server gives the user's teams, and the queued ones. */
export function SharedAvailabilityScreen({ navigation }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const today = useToday();
  const { data: blocks } = useBlocks();
  const { data: syncedBlocks } = useSyncedBlocks();
  const isFirstSyncPending = useSyncStatus(status => status.isFirstSyncPending);
  const [isPastShown, setIsPastShown] = useState(false);
  const busyDates = useMemo(
    () => blocks && syncedBlocks && getBusyDates({ blocks, syncedBlocks }),
    [blocks, syncedBlocks],
  );
  const header = <BackHeader title={t('planner.shared.title')} />;

  if (!busyDates) {
    return <Screen header={header} />;
  }
  const hasPastDates = busyDates.sharedRanges.some(range => range.endDate < today);

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          label={t('block.newTitle')}
          onPress={() => navigation.navigate('BlockEditor', {})}
        />
      }
    >
      <List
        data={listBusyDateRows(busyDates, { today, isPastShown })}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={<Recipients isFirstSyncPending={isFirstSyncPending} />}
        ListEmptyComponent={
          isFirstSyncPending ? null : (
            <EmptyState
              icon={CalendarCheck}
              title={t('planner.shared.emptyTitle')}
              message={t('planner.shared.empty')}
            />
          )
        }
        ListFooterComponent={
          hasPastDates && !isPastShown ? (
            <Button
              variant="link"
              label={t('planner.shared.showPast')}
              onPress={() => setIsPastShown(true)}
            />
          ) : null
        }
        contentContainerStyle={listContentStyle}
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Chip, ChipRow } from '../../components/Chip';
import { DatedRow } from '../../components/DatedRow';
import { EventCard } from '../../components/EventCard';
import { List } from '../../components/List';
import { useListContentStyle } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { EmptyTab } from '../../components/team/EmptyTab';
import { Text } from '../../components/Text';
import { getMonth } from '../../domain/calendarDate.js';
import { formatMonthHeading } from '../../domain/dateFormat.js';
import { spacing } from '../../theme';

/** Puts a `{ id: month, eventCount }` heading before each month's events. */
function buildListItems(events) {
  const items = [];
  let heading;
  for (const event of events) {
    if (heading?.id !== getMonth(event.startDate)) {
      heading = { id: getMonth(event.startDate), eventCount: 0 };
      items.push(heading);
    }
    heading.eventCount += 1;
    items.push(event);
  }
  return items;
}

export function EventsTab({ schedule: { today, events, conflicts }, onAdd }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const [isPastChosen, setIsPastChosen] = useState(false);
  const pastEvents = events.filter(event => event.endDate < today).reverse();
  const upcomingEvents = events.filter(event => event.endDate >= today);
  const isPastShown = isPastChosen && pastEvents.length > 0;

  const renderItem = ({ item }) =>
    item.eventCount ? (
      <SectionHeading
        title={formatMonthHeading(item.id, today)}
        detail={t('teams.eventCount', { count: item.eventCount })}
        style={styles.heading}
      />
    ) : (
      <TeamEventRow
        event={item}
        busyCount={conflicts.filter(conflict => conflict.event.id === item.id).length}
      />
    );

  if (events.length === 0) {
    return <EmptyTab tab="events" onAdd={onAdd} />;
  }

  return (
    <>
      {pastEvents.length > 0 && (
        <View style={styles.filters}>
          <ChipRow>
            <Chip
              label={t('workspace.events.upcoming')}
              isSelected={!isPastShown}
              onPress={() => setIsPastChosen(false)}
            />
            <Chip
              icon={History}
              label={t('workspace.events.past')}
              isSelected={isPastShown}
              onPress={() => setIsPastChosen(true)}
            />
          </ChipRow>
        </View>
      )}
      <List
        key={String(isPastShown)}
        data={buildListItems(isPastShown ? pastEvents : upcomingEvents)}
        keyExtractor={item => item.id}
        getItemType={item => (item.eventCount ? 'heading' : 'event')}
        renderItem={renderItem}
        contentContainerStyle={listContentStyle}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.noEvents}>
            {t('workspace.events.nothingUpcoming')}
          </Text>
        }
      />
    </>
  );
}

function TeamEventRow({ event, busyCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = [
    event.status === 'published' && (
      <Badge key="published" tone="success" label={t('common.eventStatus.published')} />
    ),
    busyCount > 0 && (
      <Badge
        key="busy"
        tone="danger"
        icon={TriangleAlert}
        label={t('event.crew.busyCount', { count: busyCount })}
      />
    ),
  ];

  return (
    <DatedRow date={event.startDate} isMuted={event.status === 'cancelled'}>
      <EventCard
        event={event}
        badges={badges}
        trailing={
          <Text variant="captionStrong" color={event.crewCount > 0 ? 'text' : 'textMuted'}>
            {t('teams.crewCount', { count: event.crewCount })}
          </Text>
        }
        onPress={() => navigation.navigate('EventOverview', { eventId: event.id })}
      />
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.edge },
  heading: { paddingVertical: spacing.sm },
  noEvents: { paddingVertical: spacing.xl, textAlign: 'center' },
});

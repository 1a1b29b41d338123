import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EditableEvent } from '../components/EditableEvent';
import { EmptyState } from '../components/EmptyState';
import { ICON_BY_ITEM_ENTITY } from '../components/entityIcons';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/ListScreen';
import { BackHeader } from '../components/ScreenHeader';
import { SegmentedTabs } from '../components/SegmentedTabs';
import { Text } from '../components/Text';
import { formatDate } from '../domain/dateFormat.js';
import {
  buildTimeline,
  listDayItems,
  listDayTabs,
  ROWS_KEY_BY_ENTITY,
} from '../domain/timeline.js';
import { useDisplayZone } from '../hooks/useDisplayZone';
import { formatDayZone } from '../i18n/itemTime';
import { ItemCard } from './EventItems/ItemCard';
import { useOpenDay } from './EventItems/useOpenDay';

/** An event's sessions, schedule items or meals by day. Params: `eventId`, `entity`. */
export function EventItemsScreen({ route }) {
  const { eventId, entity } = route.params;
  return (
    <EditableEvent eventId={eventId}>
      {eventDetail => <EventItems eventDetail={eventDetail} entity={entity} />}
    </EditableEvent>
  );
}

function EventItems({ eventDetail, entity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, team } = eventDetail;
  const timeline = useMemo(() => buildTimeline(eventDetail), [eventDetail]);
  const dayTabs = listDayTabs(event, timeline);
  const rows = eventDetail[ROWS_KEY_BY_ENTITY[entity]];
  const [date, setDate] = useOpenDay({ event, dayTabs, rows });
  const items = listDayItems(timeline, { date }).filter(item => item.entity === entity);
  const displayZone = useDisplayZone(event.venueTz);
  const context = team ? 'team' : 'personal';
  const canPaste = entity === 'session';
  const pasteLabel = t('timetable.paste.title');

  const openEditor = params =>
    navigation.navigate('ItemEditor', { eventId: event.id, entity, ...params });
  const openPaste = () => navigation.navigate('PasteTimetable', { eventId: event.id });

  const header = (
    <>
      <BackHeader eyebrow={event.name} title={t(`event.${entity}.listTitle`, { context })}>
        {canPaste && items.length > 0 && (
          <IconButton icon={ClipboardPaste} label={pasteLabel} onPress={openPaste} />
        )}
      </BackHeader>
      <SegmentedTabs
        tabs={dayTabs.map(value => ({ value, label: formatDate(value, 'weekdayDay') }))}
        value={date}
        onChange={setDate}
      />
      <Text variant="caption" color="textMuted">
        {formatDayZone(date, { venueTz: event.venueTz, ...displayZone })}
      </Text>
    </>
  );

  const emptyState = (
    <EmptyState
      icon={ICON_BY_ITEM_ENTITY[entity]}
      title={t(`event.${entity}.emptyTitle`, { date: formatDate(date, 'weekdayDayMonth') })}
      message={t(`event.${entity}.emptyMessage`, { context })}
    >
      {canPaste && (
        <Button variant="secondary" icon={ClipboardPaste} label={pasteLabel} onPress={openPaste} />
      )}
    </EmptyState>
  );

  return (
    <ListScreen
      header={header}
      emptyState={emptyState}
      addLabel={t(`event.${entity}.add`)}
      onAdd={() => openEditor({ date })}
      listKey={date}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <ItemCard
          item={item}
          date={date}
          timeZone={displayZone.timeZone}
          eventDetail={eventDetail}
          onPress={() => openEditor({ itemId: item.id })}
        />
      )}
    />
  );
}

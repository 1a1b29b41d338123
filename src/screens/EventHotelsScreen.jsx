import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EditableEvent } from '../components/EditableEvent';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/ListScreen';
import { Notice } from '../components/Notice';
import { BackHeader } from '../components/ScreenHeader';
import { groupRoomsByHotel, listCrewWithoutRoom } from '../domain/rooms.js';
import { formatMemberNames } from '../i18n/memberNames';
import { spacing } from '../theme';
import { HotelHeading } from './EventHotels/HotelHeading';
import { RoomCard } from './EventHotels/RoomCard';

const MAX_ROOMLESS_NAME_COUNT = 12;

/** An event's hotels with their rooms, and who has none. Params: `eventId`. */
export function EventHotelsScreen({ route }) {
  return (
    <EditableEvent eventId={route.params.eventId}>
      {eventDetail => <EventHotels eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function EventHotels({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, team, hotels, memberships } = eventDetail;
  const groups = groupRoomsByHotel(hotels);
  const roomlessIds = listCrewWithoutRoom(eventDetail).map(({ id }) => id);

  const openEditor = params => navigation.navigate('HotelEditor', { eventId: event.id, ...params });

  const renderRoom = ({ item: { room, rooms } }) => (
    <>
      {room === rooms[0] && <HotelHeading rooms={rooms} />}
      <RoomCard
        room={room}
        eventDetail={eventDetail}
        onPress={() => openEditor({ hotelId: room.id })}
      />
      {team && room === rooms.at(-1) && (
        <Button
          variant="link"
          icon={Plus}
          label={t('event.hotel.addRoom')}
          onPress={() => openEditor({ templateId: room.id })}
          style={styles.addRoom}
        />
      )}
    </>
  );

  const roomlessNotice = roomlessIds.length > 0 && (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon={BedDouble}
        title={t('event.hotel.roomlessCount', { count: roomlessIds.length })}
        message={formatMemberNames(memberships, roomlessIds, MAX_ROOMLESS_NAME_COUNT)}
        onPress={() => openEditor({ templateId: groups.at(-1).at(-1).id })}
      />
    </View>
  );

  return (
    <ListScreen
      header={<BackHeader eyebrow={event.name} title={t('event.hotel.listTitle')} />}
      emptyState={
        <EmptyState
          icon={BedDouble}
          title={t('event.hotel.emptyTitle')}
          message={t('event.hotel.emptyMessage', { context: team ? 'team' : 'personal' })}
        />
      }
      addLabel={t('event.hotel.add')}
      onAdd={() => openEditor()}
      ListHeaderComponent={roomlessNotice || null}
      data={groups.flatMap(rooms => rooms.map(room => ({ room, rooms })))}
      keyExtractor={({ room }) => room.id}
      renderItem={renderRoom}
    />
  );
}

const styles = StyleSheet.create({
  addRoom: { alignSelf: 'flex-start', marginTop: spacing.xs },
  notice: { marginBottom: spacing.sm },
});

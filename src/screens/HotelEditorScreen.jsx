import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditableEvent } from '../components/EditableEvent';
import { AddedNotice } from '../components/form/AddedNotice';
import { EditorSheet } from '../components/form/EditorSheet';
import { useEditorForm } from '../components/form/useEditorForm';
import { MissingSheet } from '../components/MissingContent';
import { createId } from '../domain/createId.js';
import { createNewcomerAssignments } from '../domain/crewAssignments.js';
import {
  createHotelUpdates,
  getHotelFields,
  getHotelValues,
  getNewHotelValues,
  getNextRoomValues,
  hotelFormSchema,
  listNewRooms,
} from '../domain/forms/hotelForm.js';
import { getRoomLabel } from '../domain/rooms.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { RoomFields } from './HotelEditor/RoomFields';
import { StayFields } from './HotelEditor/StayFields';

/** Params: `eventId`, and `hotelId` to edit a room or `templateId` to add one like that room. */
export function HotelEditorScreen({ route }) {
  const { eventId, ...roomParams } = route.params;
  return (
    <EditableEvent isSheet eventId={eventId}>
      {eventDetail => <HotelForm eventDetail={eventDetail} {...roomParams} />}
    </EditableEvent>
  );
}

function getInitialValues(eventDetail, { room, template }) {
  if (room) {
    return getHotelValues(room);
  }
  return template ? getNextRoomValues(template) : getNewHotelValues(eventDetail);
}

function HotelForm({ eventDetail, hotelId, templateId }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const { event, team, hotels } = eventDetail;
  const [room] = useState(() => hotels.find(({ id }) => id === hotelId));
  const [template] = useState(() => hotels.find(({ id }) => id === templateId));
  const [addedRooms, setAddedRooms] = useState([]);
  const form = useEditorForm({
    schema: hotelFormSchema,
    defaultValues: getInitialValues(eventDetail, { room, template }),
  });
  const knownRoom = room ?? addedRooms.at(-1) ?? template;
  const subject = team && knownRoom && !room?.isWholeCrew ? 'room' : 'hotel';

  const saveRoom = values => {
    const roomChanges = room
      ? createHotelUpdates(values, { room, hotels })
      : listNewRooms(values).map(fields => ({
          entity: 'hotel',
          operation: 'create',
          entityId: createId(),
          fields: { ...fields, eventId: event.id },
        }));
    const { memberIds } = getHotelFields(values);
    return saveChanges([
      ...createNewcomerAssignments(eventDetail, memberIds, room?.memberIds),
      ...roomChanges,
    ]);
  };

  const saveAndAddRoom = async values => {
    await saveRoom(values);
    const lastRoom = listNewRooms(values).at(-1);
    form.reset(getNextRoomValues(lastRoom));
    setAddedRooms([...addedRooms, lastRoom]);
    return false;
  };

  if (hotelId && !room) {
    return <MissingSheet />;
  }
  const stayFields = <StayFields room={room} hotels={hotels} />;
  return (
    <EditorSheet
      form={form}
      contentKey={addedRooms.length}
      eyebrow={subject === 'room' ? knownRoom.name : event.name}
      title={t(room ? 'event.hotel.editTitle' : 'event.hotel.newTitle', { context: subject })}
      onSave={saveRoom}
      secondarySave={
        team && !room && { label: t('event.hotel.saveAndAddRoom'), onSave: saveAndAddRoom }
      }
      deletion={
        room && {
          label: t('event.hotel.delete', { context: subject }),
          title: t('event.deleteRowTitle', {
            name: subject === 'room' ? getRoomLabel(room) : room.name,
          }),
          message: t('event.hotel.deleteMessage'),
          onDelete: () =>
            saveChanges([{ entity: 'hotel', operation: 'delete', entityId: room.id }]),
        }
      }
    >
      {addedRooms.length > 0 && <AddedNotice name={getRoomLabel(knownRoom)} />}
      {subject === 'hotel' && stayFields}
      <RoomFields eventDetail={eventDetail} roomId={hotelId} />
      {subject === 'room' && stayFields}
    </EditorSheet>
  );
}

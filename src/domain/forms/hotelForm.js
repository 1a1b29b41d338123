import { z } from 'zod';
import { hotelFieldsSchema } from '../../api/generated/schemas.js';
import { getNextRoomNote, isSameHotel } from '../rooms.js';
import { pickChangedFields } from '../rowChanges.js';
import { addFieldIssue } from './fieldIssues.js';

const OPTION_VALUES = { shouldShareHotel: true, shouldShareDates: false, roomSize: null };

export const hotelFormSchema = hotelFieldsSchema
  .omit({ eventId: true })
  .extend({
    shouldShareHotel: z.boolean(),
    shouldShareDates: z.boolean(),
    roomSize: z.number().nullable(),
  })
  .superRefine(({ checkIn, checkOut }, context) => {
    if (checkOut < checkIn) {
      addFieldIssue(context, 'checkOut', { messageKey: 'event.hotel.checkOutTooEarly' });
    }
  });

export function getHotelValues({ name, address, checkIn, checkOut, note, memberIds, isWholeCrew }) {
  return { name, address, checkIn, checkOut, note, memberIds, isWholeCrew, ...OPTION_VALUES };
}

/** An event's first hotel is the whole crew's until the user says otherwise. */
export function getNewHotelValues({ event, hotels }) {
  return getHotelValues({
    name: '',
    address: '',
    checkIn: event.startDate,
    checkOut: event.endDate,
    note: '',
    memberIds: [],
    isWholeCrew: !event.teamId || hotels.length === 0,
  });
}

/** Another, empty room in the hotel of `room`, for the same dates. */
export function getNextRoomValues(room) {
  const note = getNextRoomNote(room.note);
  return getHotelValues({ ...room, note, memberIds: [], isWholeCrew: false });
}

export function getHotelFields({ name, address, checkIn, checkOut, note, memberIds, isWholeCrew }) {
  const occupants = { isWholeCrew, memberIds: isWholeCrew ? [] : memberIds };
  return { name, address, checkIn, checkOut, note, ...occupants };
}

/** The occupants of each room: `roomSize` at a time in the order picked, or everyone together. */
export function splitOccupants({ memberIds, roomSize }) {
  if (!roomSize || memberIds.length === 0) {
    return [memberIds];
  }
  return Array.from({ length: Math.ceil(memberIds.length / roomSize) }, (_, roomIndex) =>
    memberIds.slice(roomIndex * roomSize, (roomIndex + 1) * roomSize),
  );
}

/** The fields of each room that `values` add. A room number counts up; any other note is copied. */
export function listNewRooms(values) {
  const fields = getHotelFields(values);
  return splitOccupants({ ...values, ...fields }).map((memberIds, roomIndex) => ({
    ...fields,
    memberIds,
    note: getNextRoomNote(fields.note, roomIndex) || fields.note,
  }));
}

export function listOtherRooms(hotels, room) {
  return hotels.filter(hotel => hotel.id !== room.id && isSameHotel(hotel, room));
}

/** Which of the details that rooms have in common differ between `values` and `room`. */
export function getSharedEdits(values, room) {
  return {
    isHotelEdited: values.name.trim() !== room.name || values.address.trim() !== room.address,
    areDatesEdited: values.checkIn !== room.checkIn || values.checkOut !== room.checkOut,
  };
}

/** The updates of `room`, as the editor opened it, and of the other rooms that follow it. */
export function createHotelUpdates(values, { room, hotels }) {
  const { name, address, checkIn, checkOut, shouldShareHotel, shouldShareDates } = values;
  const { isHotelEdited, areDatesEdited } = getSharedEdits(values, room);
  const sharedFields = {
    ...(isHotelEdited && shouldShareHotel && { name, address }),
    ...(areDatesEdited && shouldShareDates && { checkIn, checkOut }),
  };
  return [
    { entityId: room.id, fields: pickChangedFields(getHotelFields(values), room) },
    ...listOtherRooms(hotels, room).map(({ id }) => ({ entityId: id, fields: sharedFields })),
  ]
    .filter(({ fields }) => Object.keys(fields).length > 0)
    .map(update => ({ entity: 'hotel', operation: 'update', ...update }));
}

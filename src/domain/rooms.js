// One hotel row is one room, or one group booking.
import { listEventCrew } from './eventCrew.js';
import { compareText, normalizeSearchText } from './text.js';

/** Whether two rows are rooms of one hotel. */
export function isSameHotel(first, second) {
  return ['name', 'address'].every(
    field => normalizeSearchText(first[field]) === normalizeSearchText(second[field]),
  );
}

/** Orders `Room 9` before `Room 10`. */
function getRoomSortKey({ note, id }) {
  return `${note.replace(/\d+/g, digits => digits.padStart(8, '0'))} ${id}`;
}

/** @returns {object[][]} The rooms of each hotel, in the order of their notes. */
export function groupRoomsByHotel(hotels) {
  const groups = [];
  for (const room of hotels) {
    const group = groups.find(([firstRoom]) => isSameHotel(firstRoom, room));
    if (group) {
      group.push(room);
    } else {
      groups.push([room]);
    }
  }
  return groups.map(rooms =>
    rooms.sort((first, second) => compareText(getRoomSortKey(first), getRoomSortKey(second))),
  );
}

export function listCrewWithoutRoom(eventDetail) {
  const { hotels } = eventDetail;
  if (hotels.some(hotel => hotel.isWholeCrew)) {
    return [];
  }
  const occupantIds = new Set(hotels.flatMap(hotel => hotel.memberIds));
  return listEventCrew(eventDetail).filter(({ id }) => !occupantIds.has(id));
}

/** `Room 12` gives `Room 13`. Any other note is about its own room, so it gives `''`. */
export function getNextRoomNote(note, step = 1) {
  const [, label, digits] = note.match(/^([^\d\s]{0,12} ?)(\d{1,4})$/) ?? [];
  return digits ? `${label}${String(Number(digits) + step).padStart(digits.length, '0')}` : '';
}

/** The first line of the room's note, or else the hotel's name. */
export function getRoomLabel({ note, name }) {
  return note.split('\n')[0] || name;
}

import { getNextRoomNote, groupRoomsByHotel, listCrewWithoutRoom } from './rooms.js';

function buildRoom(fields) {
  return { name: 'Ibis', address: '', note: '', memberIds: [], isWholeCrew: false, ...fields };
}

function listRoomlessIds(hotels) {
  const memberships = ['ada', 'ben', 'cy'].map(id => ({ id, displayName: id, status: 'active' }));
  const assignments = [{ membershipId: 'ada' }, { membershipId: 'ben' }];
  return listCrewWithoutRoom({ memberships, assignments, hotels }).map(({ id }) => id);
}

it('lists the event’s crew who are in no room', () => {
  expect(listRoomlessIds([buildRoom({ memberIds: ['ada'] })])).toEqual(['ben']);
});

it('counts a hotel for the whole crew as everyone’s room', () => {
  expect(listRoomlessIds([buildRoom({ isWholeCrew: true })])).toEqual([]);
});

it('groups rooms by hotel in numeric order', () => {
  const groups = groupRoomsByHotel([
    buildRoom({ note: 'Room 10' }),
    buildRoom({ name: 'Novotel', note: 'Room 1' }),
    buildRoom({ name: 'IBIS', note: 'Room 9' }),
  ]);
  expect(groups.map(rooms => rooms.map(room => room.note))).toEqual([
    ['Room 9', 'Room 10'],
    ['Room 1'],
  ]);
});

it.each([
  ['Room 12', 'Room 13'],
  ['Zimmer 009', 'Zimmer 010'],
  ['214', '215'],
  ['Room 12, door code 4471', ''],
  ['Booking 88213410', ''],
  ['', ''],
])('follows the room note %j with %j', (note, expectedNote) => {
  expect(getNextRoomNote(note)).toBe(expectedNote);
});

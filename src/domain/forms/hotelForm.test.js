import {
  createHotelUpdates,
  getHotelFields,
  getHotelValues,
  getNextRoomValues,
  hotelFormSchema,
  listNewRooms,
} from './hotelForm.js';

const ROOM = {
  id: 'first',
  name: 'Hôtel des Sources',
  address: 'Rue Haute 8',
  checkIn: '2027-05-06',
  checkOut: '2027-05-09',
  note: 'Room 12',
  memberIds: ['ada'],
  isWholeCrew: false,
};
const HOTELS = [ROOM, { ...ROOM, id: 'second' }, { ...ROOM, id: 'elsewhere', name: 'Ibis' }];

function getFieldsByRowId(edits) {
  const values = { ...getHotelValues(ROOM), ...edits };
  const changes = createHotelUpdates(values, { room: ROOM, hotels: HOTELS });
  return Object.fromEntries(changes.map(change => [change.entityId, change.fields]));
}

it('refuses a check-out before the check-in', () => {
  const values = getHotelValues({ ...ROOM, memberIds: [], checkOut: '2027-05-05' });
  expect(hotelFormSchema.safeParse(values).error.issues).toMatchObject([{ path: ['checkOut'] }]);
});

it('copies the hotel and dates into an empty next room', () => {
  expect(getHotelFields(getNextRoomValues({ ...ROOM, isWholeCrew: true }))).toEqual({
    name: 'Hôtel des Sources',
    address: 'Rue Haute 8',
    checkIn: '2027-05-06',
    checkOut: '2027-05-09',
    note: 'Room 13',
    memberIds: [],
    isWholeCrew: false,
  });
});

describe('listNewRooms', () => {
  const listRooms = edits =>
    listNewRooms({ ...getHotelValues(ROOM), memberIds: ['cy', 'ada', 'ben'], ...edits }).map(
      room => [room.note, room.memberIds],
    );

  it('keeps a group in one row', () => {
    expect(listRooms()).toEqual([['Room 12', ['cy', 'ada', 'ben']]]);
  });

  it('pairs people in the order picked, counting the room number up', () => {
    expect(listRooms({ roomSize: 2 })).toEqual([
      ['Room 12', ['cy', 'ada']],
      ['Room 13', ['ben']],
    ]);
  });

  it('copies a note that is not a room number', () => {
    expect(listRooms({ roomSize: 2, note: 'Prepaid' })[1]).toEqual(['Prepaid', ['ben']]);
  });

  it('makes one row for the whole crew, whatever was picked before', () => {
    expect(listRooms({ roomSize: 1, isWholeCrew: true })).toEqual([['Room 12', []]]);
  });
});

describe('createHotelUpdates', () => {
  it('does not give an emptied room to the whole crew', () => {
    expect(getFieldsByRowId({ memberIds: [] })).toEqual({ first: { memberIds: [] } });
  });

  it('corrects the address of the hotel’s other rooms', () => {
    expect(getFieldsByRowId({ address: 'Rue Haute 9' })).toEqual({
      first: { address: 'Rue Haute 9' },
      second: { name: 'Hôtel des Sources', address: 'Rue Haute 9' },
    });
  });

  it('changes the dates of one room only', () => {
    expect(getFieldsByRowId({ checkIn: '2027-05-05' })).toEqual({
      first: { checkIn: '2027-05-05' },
    });
  });

  it('gives the other rooms the same dates on request', () => {
    expect(getFieldsByRowId({ checkIn: '2027-05-05', shouldShareDates: true }).second).toEqual({
      checkIn: '2027-05-05',
      checkOut: '2027-05-09',
    });
  });
});

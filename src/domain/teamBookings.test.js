import { createBookingChanges, listJourneyLegs } from './teamBookings.js';

const event = { id: 'spa', teamId: 'nordlicht' };
const FLIGHT = {
  mode: 'flight',
  fromText: 'Hamburg',
  toText: 'Brussels',
  departAt: '2027-05-06T05:15:00.000Z',
  arriveAt: '2027-05-06T06:30:00.000Z',
  bookingRef: 'K7Q2LM',
};

function buildLeg(membershipId, fields) {
  return { id: `${membershipId}-leg`, teamId: 'nordlicht', membershipId, ...FLIGHT, ...fields };
}

test('a journey holds the team legs with the same route and times', () => {
  const travelLegs = [
    buildLeg('ada'),
    buildLeg('ben', { bookingRef: 'OTHER' }),
    buildLeg('cem', { departAt: '2027-05-06T05:00:00.000Z' }),
    buildLeg('own', { teamId: null }),
  ];
  const journeyLegs = listJourneyLegs(travelLegs[1], travelLegs);
  expect(journeyLegs.map(leg => leg.id)).toEqual(['ben-leg', 'ada-leg']);
});

test('a new booking creates one leg for each traveller', () => {
  const booking = { fields: FLIGHT, membershipIds: ['ada', 'ben'] };
  const fields = { ...FLIGHT, teamId: 'nordlicht', eventId: 'spa' };
  expect(createBookingChanges({ event, travelLegs: [] }, booking)).toMatchObject([
    { operation: 'create', fields: { ...fields, membershipId: 'ada' } },
    { operation: 'create', fields: { ...fields, membershipId: 'ben' } },
  ]);
});

test('an edit gives the chosen travellers only the edited fields', () => {
  const travelLegs = [buildLeg('ada'), buildLeg('ben', { bookingRef: 'OTHER' }), buildLeg('cem')];
  const booking = {
    leg: travelLegs[0],
    fields: { ...FLIGHT, toText: 'Liège' },
    membershipIds: ['ada', 'ben'],
  };
  const update = { entity: 'travelLeg', operation: 'update', fields: { toText: 'Liège' } };
  expect(createBookingChanges({ event, travelLegs }, booking)).toEqual([
    { ...update, entityId: 'ada-leg' },
    { ...update, entityId: 'ben-leg' },
  ]);
});

test('replacing the traveller moves the booking to the new one', () => {
  const leg = buildLeg('ada');
  const booking = { leg, fields: FLIGHT, membershipIds: ['ben'] };
  expect(createBookingChanges({ event, travelLegs: [leg] }, booking)).toMatchObject([
    { operation: 'create', fields: { membershipId: 'ben' } },
    { operation: 'delete', entityId: 'ada-leg' },
  ]);
});

describe('when a sync has delayed the journey since the editor opened', () => {
  const DELAY = { departAt: '2027-05-06T05:45:00.000Z', arriveAt: '2027-05-06T07:00:00.000Z' };
  const eventDetail = { event, travelLegs: [buildLeg('ada', DELAY), buildLeg('ben', DELAY)] };
  const edit = { leg: buildLeg('ada'), fields: { ...FLIGHT, bookingRef: 'NEW' } };

  test('a companion’s leg is updated, not booked again', () => {
    const update = { entity: 'travelLeg', operation: 'update', fields: { bookingRef: 'NEW' } };
    expect(createBookingChanges(eventDetail, { ...edit, membershipIds: ['ada', 'ben'] })).toEqual([
      { ...update, entityId: 'ada-leg' },
      { ...update, entityId: 'ben-leg' },
    ]);
  });

  test('an added traveller gets the delayed times', () => {
    const [, change] = createBookingChanges(eventDetail, {
      ...edit,
      membershipIds: ['ada', 'cem'],
    });
    expect(change.fields).toMatchObject({ ...DELAY, bookingRef: 'NEW', membershipId: 'cem' });
  });
});

import { groupLegsByJourney, listPlannedLegs } from './eventTravel.js';

function buildLeg(id, fields) {
  return {
    id,
    teamId: 'team',
    membershipId: id,
    mode: 'flight',
    fromText: 'Hamburg',
    toText: 'Brussels',
    departAt: '2027-05-06T05:15:00.000Z',
    departTz: 'Europe/Berlin',
    arriveAt: '2027-05-06T06:30:00.000Z',
    ...fields,
  };
}

const summarizeJourneys = legs =>
  groupLegsByJourney(legs).map(journey => [journey.date, journey.legs.map(({ id }) => id)]);

it('leaves a manager’s own legs out of the team’s bookings', () => {
  const travelLegs = [buildLeg('booked'), buildLeg('own', { teamId: null })];
  expect(listPlannedLegs({ team: {}, travelLegs })).toMatchObject([{ id: 'booked' }]);
});

it('groups people on the same flight, whatever their booking references', () => {
  const legs = [buildLeg('ada', { bookingRef: 'A' }), buildLeg('ben', { bookingRef: 'B' })];
  expect(summarizeJourneys(legs)).toEqual([['2027-05-06', ['ada', 'ben']]]);
});

it('orders journeys by their local departure date', () => {
  const legs = [
    buildLeg('ada'),
    buildLeg('ben', { departAt: '2027-05-06T05:30:00.000Z', departTz: 'America/Los_Angeles' }),
  ];
  expect(summarizeJourneys(legs)).toEqual([
    ['2027-05-05', ['ben']],
    ['2027-05-06', ['ada']],
  ]);
});

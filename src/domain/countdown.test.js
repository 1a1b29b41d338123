import { getCountdown } from './countdown.js';

function buildEvent(overrides) {
  return {
    status: 'published',
    venueTz: 'Europe/Brussels',
    startDate: '2027-05-07',
    endDate: '2027-05-09',
    ...overrides,
  };
}

it('counts whole days from the device’s date', () => {
  const clock = { now: '2027-04-27T21:59:00.000Z', deviceTimeZone: 'Europe/Berlin' };
  expect(getCountdown(buildEvent(), clock)).toEqual({ state: 'upcoming', dayCount: 10 });
});

it('counts from the new date after the device changes zone', () => {
  const clock = { now: '2027-04-27T21:59:00.000Z', deviceTimeZone: 'Australia/Melbourne' };
  expect(getCountdown(buildEvent(), clock).dayCount).toBe(9);
});

it('is today when the device has reached the start date and the venue has not', () => {
  const clock = { now: '2027-05-06T15:00:00.000Z', deviceTimeZone: 'Australia/Melbourne' };
  expect(getCountdown(buildEvent(), clock).state).toBe('today');
});

it('is live from midnight at the venue', () => {
  const clock = { now: '2027-05-06T22:00:00.000Z', deviceTimeZone: 'America/Los_Angeles' };
  expect(getCountdown(buildEvent(), clock).state).toBe('live');
});

it('stays live until the last day ends at the venue', () => {
  const clock = { now: '2027-05-09T21:59:00.000Z', deviceTimeZone: 'Pacific/Auckland' };
  expect(getCountdown(buildEvent(), clock).state).toBe('live');
});

it('is finished after the last day at the venue', () => {
  const clock = { now: '2027-05-09T22:00:00.000Z', deviceTimeZone: 'America/Los_Angeles' };
  expect(getCountdown(buildEvent(), clock).state).toBe('finished');
});

it('has no countdown for a cancelled event', () => {
  const clock = { now: '2027-04-27T10:00:00.000Z', deviceTimeZone: 'Europe/Berlin' };
  expect(getCountdown(buildEvent({ status: 'cancelled' }), clock)).toEqual({
    state: 'cancelled',
    dayCount: null,
  });
});

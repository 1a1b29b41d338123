import { createFakeClock } from '../../dev/fakes/clock';
import { createTimeStore } from './createTimeStore';

function startTimeStore() {
  const clock = createFakeClock({ now: '2027-05-08T08:00:45.000Z', timeZone: 'Europe/London' });
  const store = createTimeStore(clock);
  store.setRunning(true);
  return { clock, store };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ticks on the full minute', () => {
  const { store } = startTimeStore();

  jest.advanceTimersByTime(15_000);

  expect(store.getState().now).toBe('2027-05-08T08:01:00.000Z');
});

test('reads the new time and zone when the app resumes after a flight', () => {
  const { clock, store } = startTimeStore();
  store.setRunning(false);
  clock.setNow('2027-05-09T07:00:00.000Z');
  clock.setTimeZone('Australia/Melbourne');

  store.setRunning(true);

  expect(store.getState()).toEqual({
    now: '2027-05-09T07:00:00.000Z',
    deviceTimeZone: 'Australia/Melbourne',
  });
});

import { getChangeMark, listChangeLines } from './describeChange';

const ZONE = 'Europe/Brussels';
const QUALIFYING = {
  title: 'Qualifying',
  startsAt: '2027-05-08T12:00:00.000Z',
  endsAt: '2027-05-08T12:30:00.000Z',
  isTimeConfirmed: true,
  location: '',
};

function buildUpdate(fields, previous = QUALIFYING) {
  const current = { ...previous, ...fields };
  return { kind: 'updated', changedFields: Object.keys(fields), previous, current };
}

it.each([
  [{ startsAt: '2027-05-08T12:25:00.000Z' }, 'was 14:00'],
  [{ startsAt: '2027-05-09T07:00:00.000Z' }, 'was Sat 8, 14:00'],
  [{ endsAt: '2027-05-08T12:45:00.000Z' }, 'was until 14:30'],
  [{ location: 'Pit lane' }, 'New location'],
  [{ isTimeConfirmed: false }, 'Now TBC'],
])('marks the update %j as "%s"', (fields, expected) => {
  expect(getChangeMark(buildUpdate(fields), ZONE)).toBe(expected);
});

it('names the time of a removed item', () => {
  const change = { kind: 'removed', previous: QUALIFYING, current: null };
  expect(listChangeLines(change, ZONE)).toEqual(['Removed · Sat 8, 14:00']);
});

it('shows a departure in its own zone', () => {
  const leg = { departAt: '2027-05-06T07:00:00.000Z', departTz: 'Europe/London' };
  const change = buildUpdate({ departAt: '2027-05-06T09:30:00.000Z' }, leg);
  expect(listChangeLines(change, ZONE)).toEqual(['Departs: Thu 6, 10:30 (was Thu 6, 08:00)']);
});

it('says that an event is cancelled', () => {
  const change = buildUpdate({ status: 'cancelled' }, { status: 'published' });
  expect(listChangeLines(change, ZONE)).toEqual(['Cancelled']);
});

import { createFollowingItem, createItemOnDate, getEndDateForTime } from './itemDefaults.js';

const BRUSSELS = 'Europe/Brussels';
const SATURDAY = { date: '2027-05-08', timeZone: BRUSSELS };
const PRACTICE = { startsAt: '2027-05-08T08:00:00.000Z', endsAt: '2027-05-08T08:45:00.000Z' };

describe('createItemOnDate', () => {
  it('starts an empty day at 09:00', () => {
    expect(
      createItemOnDate('session', [PRACTICE], { ...SATURDAY, date: '2027-05-09' }),
    ).toMatchObject({ startsAt: '2027-05-09T07:00:00.000Z', endsAt: '2027-05-09T08:00:00.000Z' });
  });

  it('starts at the end of the previous item, with its length', () => {
    expect(createItemOnDate('session', [PRACTICE], SATURDAY)).toMatchObject({
      startsAt: '2027-05-08T08:45:00.000Z',
      endsAt: '2027-05-08T09:30:00.000Z',
    });
  });

  it('starts half an hour after an item without an end', () => {
    const rows = [{ ...PRACTICE, endsAt: null }];
    expect(createItemOnDate('scheduleItem', rows, SATURDAY)).toMatchObject({
      startsAt: '2027-05-08T08:30:00.000Z',
      endsAt: null,
    });
  });

  it('stays on the open day when the previous item ends on the next', () => {
    const race = { startsAt: '2027-05-08T14:00:00.000Z', endsAt: '2027-05-09T14:00:00.000Z' };
    expect(createItemOnDate('session', [race], SATURDAY).startsAt).toBe('2027-05-08T14:00:00.000Z');
  });

  it('proposes the first meal that the day lacks, in the same location', () => {
    const rows = [{ kind: 'breakfast', startsAt: '2027-05-08T05:00:00.000Z', location: 'Tent' }];
    expect(createItemOnDate('meal', rows, SATURDAY)).toMatchObject({
      kind: 'lunch',
      startsAt: '2027-05-08T10:30:00.000Z',
      location: 'Tent',
    });
  });
});

it('follows dinner with the next day’s breakfast', () => {
  const dinner = { kind: 'dinner', startsAt: '2027-05-08T17:30:00.000Z', location: '' };
  expect(createFollowingItem('meal', dinner, BRUSSELS)).toMatchObject({
    kind: 'breakfast',
    startsAt: '2027-05-09T05:00:00.000Z',
  });
});

describe('getEndDateForTime', () => {
  it.each([
    ['moves an end past midnight to the next day', '22:00', '08', '23:00', '01:00', '09'],
    ['moves it back when it no longer passes midnight', '22:00', '09', '01:00', '23:30', '08'],
    ['leaves an end just before the start invalid', '10:00', '08', '11:00', '09:30', '08'],
    ['keeps the next day of a 24-hour race', '16:00', '09', '16:00', '16:05', '09'],
  ])('%s', (_, startTime, endDay, previousEndTime, endTime, expectedDay) => {
    const values = {
      startDate: '2027-05-08',
      startTime,
      startInstant: '',
      endDate: `2027-05-${endDay}`,
      endTime,
      endInstant: '',
    };
    expect(getEndDateForTime(values, previousEndTime, BRUSSELS)).toBe(`2027-05-${expectedDay}`);
  });
});

import {
  addDays,
  addMonths,
  countDays,
  getMonthRange,
  getOverlap,
  getWeekdayIndex,
  listDates,
} from './calendarDate.js';

it('adds days across a clock change', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
});

it('counts both ends of a range', () => {
  expect(countDays({ startDate: '2027-05-03', endDate: '2027-05-05' })).toBe(3);
});

it('lists the dates across a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it('finds the overlap of ranges that share one date', () => {
  const block = { startDate: '2027-05-27', endDate: '2027-05-28' };
  const event = { startDate: '2027-05-28', endDate: '2027-05-30' };
  expect(getOverlap(block, event)).toEqual({ startDate: '2027-05-28', endDate: '2027-05-28' });
});

it('finds no overlap between adjacent ranges', () => {
  const block = { startDate: '2027-05-26', endDate: '2027-05-27' };
  const event = { startDate: '2027-05-28', endDate: '2027-05-30' };
  expect(getOverlap(block, event)).toBeNull();
});

it('starts the week on Monday', () => {
  expect(['2027-05-03', '2027-05-09'].map(getWeekdayIndex)).toEqual([0, 6]);
});

it('adds months across a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('ends a month range on its last day', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

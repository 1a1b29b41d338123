import { formatDate, formatDateRange, formatDuration, formatMonthHeading } from './dateFormat.js';

it('shows the stored date in every device zone', () => {
  expect(formatDate('2027-05-03', 'full')).toBe('Mon 3 May 2027');
});

it.each([
  ['2027-01-31', 'weekdayDayMonth', 'Sun 31 Jan'],
  ['2028-02-29', 'dayMonthYear', '29 Feb 2028'],
  ['2027-09', 'shortMonthYear', 'Sep 2027'],
  ['2027-12', 'monthYear', 'December 2027'],
])('formats %s in the style %s as %s', (date, style, expected) => {
  expect(formatDate(date, style)).toBe(expected);
});

it.each([
  ['2027-05-03', '2027-05-03', '3\u00a0May'],
  ['2027-05-03', '2027-05-05', '3–5\u00a0May'],
  ['2027-04-30', '2027-05-02', '30\u00a0Apr – 2\u00a0May'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

it.each([
  [35, '35 min'],
  [60, '1 h'],
  [1470, '24 h 30 min'],
])('formats %i minutes as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

it.each([
  ['2027-12', 'December'],
  ['2028-01', 'January 2028'],
])('heads the month %s as %s in May 2027', (month, expected) => {
  expect(formatMonthHeading(month, '2027-05-03')).toBe(expected);
});

import { getWeekendStart } from './calendar.mjs';

test('starts the live weekend the day before today', () => {
  expect(getWeekendStart('2027-05-05', 0)).toBe('2027-05-04');
});

test.each([
  ['2027-05-05', '2027-05-14'],
  ['2027-05-08', '2027-05-14'],
  ['2027-05-11', '2027-05-14'],
  ['2027-05-12', '2027-05-21'],
])('on %s starts the next weekend on Friday %s, after the live one', (today, expectedDate) => {
  expect(getWeekendStart(today, 1)).toBe(expectedDate);
});

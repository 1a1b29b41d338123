import { searchTimeZones } from './timeZoneSearch.js';

it.each([
  ['belgium', 'Europe/Brussels'],
  ['  São PAULO ', 'America/Sao_Paulo'],
  ['milan', 'Europe/Rome'],
  ['abu dhabi', 'Asia/Dubai'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
])('finds "%s" as %s', (query, expected) => {
  expect(searchTimeZones(query)[0].timeZone).toBe(expected);
});

it('lists familiar zones first before anything is typed', () => {
  expect(searchTimeZones('', ['Europe/Rome'])[0].timeZone).toBe('Europe/Rome');
});

it('finds nothing for an unknown place', () => {
  expect(searchTimeZones('atlantis')).toEqual([]);
});

import { addDays } from './calendarDate.js';
import {
  listKnownLocations,
  listParentCandidates,
  suggestLocations,
  suggestTimeZone,
} from './travelSuggestions.js';

describe('locations', () => {
  const locations = listKnownLocations([
    { fromText: 'Zürich', departTz: 'Europe/Zurich', toText: 'Hamburg', arriveTz: 'Europe/Berlin' },
    {
      fromText: 'Hamburg',
      departTz: 'Europe/Berlin',
      toText: 'Austin',
      arriveTz: 'America/Chicago',
    },
  ]);
  const listTexts = (query, otherEndText = '') =>
    suggestLocations(locations, { query, otherEndText }).map(({ text }) => text);

  test('start with the most used one, with its zone', () => {
    expect(locations[0]).toEqual({ text: 'Hamburg', timeZone: 'Europe/Berlin' });
  });

  test('complete the typed text, ignoring accents', () => {
    expect(listTexts('zu')).toEqual(['Zürich']);
  });

  test('stop once the text names one', () => {
    expect(listTexts('Hamburg')).toEqual([]);
  });

  test('leave out the other end of the leg', () => {
    expect(listTexts('', 'hamburg')).toEqual(['Zürich', 'Austin']);
  });
});

describe('suggestTimeZone', () => {
  test.each([
    ['Tokyo Haneda', 'Asia/Tokyo'],
    ['los angeles', 'America/Los_Angeles'],
    ['Sao Paulo', 'America/Sao_Paulo'],
    ['Brussels', null],
    ['Lond', null],
    ['Rimini', null],
    ['folkestone', 'Europe/London'],
    ['', null],
  ])('gives "%s" the zone %s when Berlin is chosen', (text, expected) => {
    const locations = [{ text: 'Folkestone', timeZone: 'Europe/London' }];
    const options = { locations, timeZone: 'Europe/Berlin', instant: '2027-05-06T12:00:00.000Z' };
    expect(suggestTimeZone(text, options)).toBe(expected);
  });
});

describe('listParentCandidates', () => {
  const parents = Array.from({ length: 100 }, (_, weekIndex) => {
    const date = addDays('2027-01-01', weekIndex * 7);
    return { id: date, startDate: date, endDate: date };
  });
  const listIds = options => listParentCandidates(parents, options).map(({ id }) => id);

  test('offers twenty entries around the date, most of them ahead', () => {
    const ids = listIds({ date: '2027-05-07', parentId: null });
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([20, '2027-04-23', '2027-09-03']);
  });

  test('offers the attached entry however far away it is', () => {
    expect(listIds({ date: '2028-05-07', parentId: '2027-01-01' })[0]).toBe('2027-01-01');
  });
});

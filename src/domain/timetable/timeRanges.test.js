import { summarizeTimetable } from '../../../dev/testing/timetableSummary.js';

function summarizeSaturday(...lines) {
  return summarizeTimetable(['Saturday 8 May', ...lines]);
}

describe('time spellings', () => {
  it.each([
    '13:00-14:30 Race',
    '13:00 – 14:30 Race',
    '13:00—14:30\u00a0Race',
    '13:00 − 14:30 | Race',
    '13:00 -- 14:30: Race',
    '13:00 → 14:30 Race',
    '13:00 to 14:30 Race',
    '13:00 14:30 Race',
    '13:00:00 - 14:30:00 Race',
    '13.00 - 14.30 Race',
    '13.00 14.30 Race',
    '13,00 - 14,30 Race',
    '13h00 - 14h30 Race',
    '13H00/14H30 Race',
    '13 h 00 – 14 h 30 Race',
    '13h-14h30 : Race',
    'De 13h à 14h30 : Race',
    '13:00 Uhr - 14:30 Uhr Race',
    'von 13.00 bis 14.30 Uhr Race',
    '13 - 14.30 Uhr Race',
    'dalle ore 13.00 alle ore 14.30 Race',
    'dalle 13 alle 14:30 Race',
    'de 13:00 a 14:30 h Race',
    '13.00h - 14.30h Race',
    '1300-1430 Race',
    '1300 1430 Race',
    '1300 - 1430 hrs Race',
    '1-2:30pm Race',
    '1 pm - 2:30 pm Race',
    '1:00 PM – 2:30 PM Race',
    '1:00\u202fPM – 2:30\u202fPM Race',
    '01:00 PM 02:30 PM Race',
    '1.00pm-2.30pm Race',
    '1:00p-2:30p Race',
    '1:00 p. m. - 2:30 p. m. Race',
    '1pm-2:30 Race',
    '• 13:00-14:30 Race',
    '[13:00-14:30] Race',
    '**13:00-14:30** Race',
    'Race 13:00-14:30',
    '13:00¹ - 14:30¹ Race',
    '12 13.00 14.30 Race',
    'Race13:00-14:30',
    'Race: 13:00 - 14:30',
    'Race (13:00-14:30)',
    'Race ........ 13:00-14:30',
    'Race from 1pm until 2.30pm',
    'Race, 1-2:30 p.m.',
    '13:00 Race (90 min)',
    "13:00 Race 90'",
    '13:00 90 mins Race',
    '13h00 Race 1h30',
    '13:00 Race - 1.5 hours',
    '13:00 Race (1 hr 30 min)',
    '13:00 01:30 Race',
    '13:00 14:30 01:30 Race',
    '13:00 01:30 14:30 Race',
    '[07/05/2027, 19:42:10] Tom: 13:00-14:30 Race',
    '[7:42 PM, 5/7/2027] Tom: 13:00-14:30 Race',
    '13:00 14:30 1:30 Race 0:15',
    '13:00-14:30 Race (90 Minuten)',
    '13:00-14:30 CEST Race',
    '13:00-14:30 (local time) Race',
    '13:00-14:30 Race (12:00-13:30 BST)',
    '11:00-12:30 UTC Race',
  ])('reads %s', line => {
    expect(summarizeSaturday(line)).toEqual(['Sat 13:00-14:30 Race']);
  });

  it.each([
    ['9h Briefing', 'Sat 09:00 Briefing'],
    ['Briefing à 9h', 'Sat 09:00 Briefing'],
    ['9 Uhr Briefing', 'Sat 09:00 Briefing'],
    ['Ore 9 Briefing', 'Sat 09:00 Briefing'],
    ['9 Uhr 30 Briefing', 'Sat 09:30 Briefing'],
    ["9'30 h Briefing", 'Sat 09:30 Briefing'],
    ['von 9 bis 10 Uhr Briefing', 'Sat 09:00-10:00 Briefing'],
    ['0900 Briefing', 'Sat 09:00 Briefing'],
    ['12 a.m. Curfew', 'Sat 00:00 Curfew'],
    ['12 noon Lunch', 'Sat 12:00 Lunch'],
    ['Noon-1 p.m. Lunch', 'Sat 12:00-13:00 Lunch'],
    ['11 a.m.-noon Test', 'Sat 11:00-12:00 Test'],
    ['11-1 p.m. Test', 'Sat 11:00-13:00 Test'],
    ['11:30-12:15pm Test', 'Sat 11:30-12:15 Test'],
    ['22:00-24:00 Night practice', 'Sat 22:00-Sun 00:00 Night practice'],
    ['22:00-01:30 Night practice', 'Sat 22:00-Sun 01:30 Night practice'],
    ['22:00 00:45 Night practice', 'Sat 22:00-Sun 00:45 Night practice'],
    ['10 p.m.-midnight Night practice', 'Sat 22:00-Sun 00:00 Night practice'],
    ['16:00-16:00 Race', 'Sat 16:00-Sun 16:00 Race'],
    ['16:00 - 16:30 (+1) Race', 'Sat 16:00-Sun 16:30 Race'],
    ['16:00 - Sunday 15:00 Race', 'Sat 16:00-Sun 15:00 Race'],
    ['Sat 16:00 – Sun 16:00 Spa 24 Hours', 'Sat 16:00-Sun 16:00 Spa 24 Hours'],
    ['12:00 12:00 Pit lane closes', 'Sat 12:00 Pit lane closes'],
    ['14:00 Race (TBC)', 'Sat 14:00? Race'],
    ['14:00 tbc - Race', 'Sat 14:00? Race'],
    ['ca. 14:00 Uhr Rennen', 'Sat 14:00? Rennen'],
    ['14h00 Course (à confirmer)', 'Sat 14:00? Course'],
  ])('reads %s', (line, expected) => {
    expect(summarizeSaturday(line)).toEqual([expected]);
  });
});

describe('numbers and words in titles', () => {
  it.each([
    ['Practice 1 - 2:30 pm', 'Sat 14:30 Practice 1'],
    ['Race 2 - 14:00', 'Sat 14:00 Race 2'],
    ['Race 2 14:00-14:30', 'Sat 14:00-14:30 Race 2'],
    ['Practice 1 10-11am', 'Sat 10:00-11:00 Practice 1'],
    ['Group A 09:00', 'Sat 09:00 Group A'],
    ['09:00 - 1. Training', 'Sat 09:00 1. Training'],
    ['13:00 6 Hours of Spa', 'Sat 13:00 6 Hours of Spa'],
    ['13:00 Fuji 6 Hours', 'Sat 13:00 Fuji 6 Hours'],
    ['13h00 - 6h de Spa', 'Sat 13:00 6h de Spa'],
    ['6h de Spa 13h', 'Sat 13:00 6h de Spa'],
    ['14h00 - 24H Series Essais', 'Sat 14:00 24H Series Essais'],
    ['16:00 Uhr 24h-Rennen', 'Sat 16:00 24h-Rennen'],
    ['10:00 Race 1 (25 min + 1 lap)', 'Sat 10:00 Race 1 (25 min + 1 lap)'],
    ['10:00-10:45 Race 1 (30 min)', 'Sat 10:00-10:45 Race 1 (30 min)'],
    ['10:00-12:00 Race (44 laps or 120 mins)', 'Sat 10:00-12:00 Race (44 laps or 120 mins)'],
    ['10:00 Race (1/2)', 'Sat 10:00 Race (1/2)'],
    ['10:00 Formula Renault 2.0', 'Sat 10:00 Formula Renault 2.0'],
    ['10.00 Porsche 911 GT3 Cup', 'Sat 10:00 Porsche 911 GT3 Cup'],
    ['10:00 1950-1965 Sports Cars', 'Sat 10:00 1950-1965 Sports Cars'],
    ['10:00 Spa 1000 km', 'Sat 10:00 Spa 1000 km'],
    ['10:00 Briefing for Sunday', 'Sat 10:00 Briefing for Sunday'],
    ['10:00 Sunday race briefing', 'Sat 10:00 Sunday race briefing'],
    ['10:00 Sun Energy 1 test', 'Sat 10:00 Sun Energy 1 test'],
    ['10:00 Prove di partenza', 'Sat 10:00 Prove di partenza'],
    ['10:00 Local Heroes parade', 'Sat 10:00 Local Heroes parade'],
    ['10:00 Practice, Group B', 'Sat 10:00 Practice, Group B'],
    ['12:55 5 minute board', 'Sat 12:55 5 minute board'],
    ['9h Essais (8-12 ans)', 'Sat 09:00 Essais (8-12 ans)'],
    ['9 Uhr 20 Runden', 'Sat 09:00 20 Runden'],
    ['12:30 Am Qualifying', 'Sat 12:30 Am Qualifying'],
    ['14:00 Race (pit lane opens 13:30)', 'Sat 14:00 Race (pit lane opens 13:30)'],
    ['14:00 🏁 Finale «Coupe»', 'Sat 14:00 🏁 Finale «Coupe»'],
    ['14:00 決勝レース', 'Sat 14:00 決勝レース'],
  ])('keeps the title of %s', (line, expected) => {
    expect(summarizeSaturday(line)).toEqual([expected]);
  });
});

describe('readings that depend on the other lines', () => {
  it('keeps the driver class AM in a text on the 24-hour clock', () => {
    expect(summarizeSaturday('12:00-12:20 AM Qualifying', '14:00 Race')).toEqual([
      'Sat 12:00-12:20 AM Qualifying',
      'Sat 14:00 Race',
    ]);
  });

  it('reads a time after "ore" that is spelled unlike the others', () => {
    expect(summarizeSaturday('8.30 Prove', 'ore 9,15 Gara', '14.00 Podio')).toContain(
      'Sat 09:15 Gara',
    );
  });
});

describe('several sessions on one line', () => {
  it('reads each part of a list', () => {
    expect(summarizeTimetable(['Sun: warm-up 9:00, race 15:00'])).toEqual([
      'Sun 09:00 warm-up',
      'Sun 15:00 race',
    ]);
  });
});

describe('lines that are listed', () => {
  it.each([
    ['Paddock open all day', 'noTime'],
    ['2027 regulations apply', 'noTime'],
    ['TBC Drivers briefing', 'timeNotSet'],
    ['TBC - 12:00 Podium', 'noStart'],
    ['bis 18:00 Uhr Reifenausgabe', 'noStart'],
    ['25:00 Race', 'invalidTime'],
    ['09:75 Race', 'invalidTime'],
    ['9:0-10:00 Race', 'invalidTime'],
    ['Practice10-10:40 a.m.', 'invalidTime'],
    ['FP109:00-10:00', 'invalidTime'],
    ['15:00-14:00 Qualifying', 'endBeforeStart'],
    ['Entry fee €12.50', 'noTime'],
    ['09:00 Practice, 11:00 Qualifying (Sunday)', 'severalTimes'],
    ['Qualifying moved from 10:00 to 11:30', 'severalTimes'],
    ['Race 16:00 20:00 min', 'severalTimes'],
    ['09:00-10:00 Practice 11:00-12:00 Qualifying', 'severalTimes'],
    ['09:00-10:00', 'noTitle'],
    ['13:00 BST Race', 'otherTimeZone'],
    ['Version 3 - 03.05.2027 14:32', 'documentNote'],
  ])('lists %s', (line, reason) => {
    expect(summarizeSaturday(line)).toEqual([`line 2: ${reason}`]);
  });

  it('lists a line of more than 1,000 characters', () => {
    expect(summarizeSaturday(`09:00 ${'x'.repeat(1000)}`)).toEqual(['line 2: lineTooLong']);
  });
});

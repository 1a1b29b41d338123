import { SPA_EVENT, summarizeTimetable } from '../../../dev/testing/timetableSummary.js';
import { parseTimetable } from '../timetableParser.js';

const EXPECTED = ['Fri 09:00-10:00 Practice 1', 'Sat 14:30-15:00 Qualifying'];

describe('tables', () => {
  const rows = [
    ['Date', 'Start', 'End', 'Session'],
    ['07/05/2027', '09:00', '10:00', 'Practice 1'],
    ['08/05/2027', '14:30', '15:00', 'Qualifying'],
  ];
  const delimiters = ['\t', ',', ', ', ';', '|', ' | '];
  const columnOrders = [
    [0, 1, 2, 3],
    [3, 0, 1, 2],
    [1, 2, 3, 0],
    [1, 3, 2, 0],
    [3, 1, 0, 2],
  ];
  const layouts = delimiters.flatMap(delimiter => columnOrders.map(order => [delimiter, order]));

  function buildLines(sourceRows, delimiter, order) {
    return sourceRows.map(row => order.map(index => row[index]).join(delimiter));
  }

  it.each([...layouts, [';', [2, 1, 0, 3]]])('reads %j in column order %j', (delimiter, order) => {
    expect(summarizeTimetable(buildLines(rows, delimiter, order))).toEqual(EXPECTED);
  });

  it.each(layouts)('reads %j in column order %j without a header', (delimiter, order) => {
    expect(summarizeTimetable(buildLines(rows.slice(1), delimiter, order))).toEqual(EXPECTED);
  });

  it.each([
    [
      'a German spreadsheet with title and empty rows',
      '\ufeffZeitplan Spa;;;\r\n;;;\r\nTag;Beginn;Ende;Programmpunkt\r\nFr;9.00;10.00;Practice 1\r\n;;;\r\nSa;14.30;15.00;Qualifying',
    ],
    [
      'a French table with durations',
      'Jour\tHeure\tDurée\tSéance\nvendredi\t9h\t1h\tPractice 1\nsamedi\t14h30\t30 min\tQualifying',
    ],
    [
      'an Italian table with ranges',
      'Data;Orario;Sessione\n07/05;09:00-10:00;Practice 1\n08/05;14:30-15:00;Qualifying',
    ],
    [
      'a Spanish table with minutes',
      'Fecha,Hora,Duración (min),Sesión\n7 may,9:00,60,Practice 1\n8 may,14:30,30,Qualifying',
    ],
    [
      'durations as clock times',
      'Day\tStart\tLength\tSession\nFri\t09:00\t01:00\tPractice 1\nSat\t14:30\t0:30:00\tQualifying',
    ],
    [
      'durations in hours',
      'Day;Start;Duration (h);Session\nFri;09:00;1;Practice 1\nSat;14:30;0,5;Qualifying',
    ],
    ['minutes without a header', 'Fri,09:00,60,Practice 1\nSat,14:30,30,Qualifying'],
    [
      'a Markdown table',
      '| Day | Time | Session |\n|---|:-:|---|\n| Fri | 09:00–10:00 | Practice 1 |\n| Sat | 14:30–15:00 | Qualifying |',
    ],
    [
      'a calendar export',
      '"Subject","Start Date","Start Time","End Date","End Time"\n"Practice 1","5/7/2027","9:00:00 AM","5/7/2027","10:00:00 AM"\n"Qualifying","5/8/2027","2:30:00 PM","5/8/2027","3:00:00 PM"',
    ],
    [
      'date and time in one cell',
      'title,starts_at,ends_at\nPractice 1,2027-05-07 09:00,2027-05-07 10:00\nQualifying,2027-05-08 14:30,2027-05-08 15:00',
    ],
    [
      'a weekday column beside the date column',
      'Day\tDate\tFrom\tTo\tEvent\nFri\t07.05\t900\t1000\tPractice 1\nSat\t08.05\t1430\t1500\tQualifying',
    ],
    [
      'an unquoted date with a comma',
      'Date,Start,End,Session\nMay 7, 2027,09:00,10:00,Practice 1\nMay 8, 2027,14:30,15:00,Qualifying',
    ],
    [
      'a column for each time zone',
      'Session\tDay\tUK time\tLocal time\nPractice 1\tFri\t08:00-09:00\t09:00-10:00\nQualifying\tSat\t13:30-14:00\t14:30-15:00',
    ],
    [
      'times in UTC',
      'Day,Start (UTC),End (UTC),Session\nFri,07:00,08:00,Practice 1\nSat,12:30,13:00,Qualifying',
    ],
    [
      'a header under each day heading',
      'Friday 7 May\nStart\tEnd\tSession\n09:00\t10:00\tPractice 1\nSaturday 8 May\t\t\nStart\tEnd\tSession\n14:30\t15:00\tQualifying',
    ],
    [
      'the day as the first header cell',
      'Friday 7 May\tStart\tEnd\nPractice 1\t09:00\t10:00\nSaturday 8 May\tStart\tEnd\nQualifying\t14:30\t15:00',
    ],
    [
      'days as columns of titles',
      'Time\tFriday 7\tSaturday 8\n09:00-10:00\tPractice 1\t\n14:30-15:00\t-\tQualifying',
    ],
    [
      'days as columns of times',
      'Session;Fri;Sat\nPractice 1;09:00-10:00;\nQualifying;;14:30-15:00',
    ],
    [
      'days side by side',
      'Friday\t\tSaturday\t\nTime\tSession\tTime\tSession\n09:00-10:00\tPractice 1\t14:30-15:00\tQualifying',
    ],
    [
      'a line break inside a quoted cell',
      'Day,Start,End,Session\nFri,09:00,10:00,"Practice\n1"\nSat,14:30,15:00,Qualifying',
    ],
  ])('reads %s', (_, text) => {
    expect(summarizeTimetable([text])).toEqual(EXPECTED);
  });

  it.each([
    ['empty', '\t11:00\tB'],
    ['missing', '11:00\tB'],
  ])('carries the day over an %s date cell', (_, line) => {
    expect(summarizeTimetable(['Day\tTime\tSession', 'Sat\t09:00\tA', line])).toEqual([
      'Sat 09:00 A',
      'Sat 11:00 B',
    ]);
  });

  it('reads the series, location and note columns', () => {
    const text =
      'Day,Start,End,Series,Session,Location,Notes,Laps\n' +
      'Sun,15:00,Finish,GT4,"Race 2, ""reverse"" grid",Track,Rolling start,12';
    expect(parseTimetable(text, SPA_EVENT).sessions).toMatchObject([
      {
        title: 'GT4 - Race 2, "reverse" grid',
        location: 'Track',
        note: 'Rolling start, 12, Finish',
        endsAt: null,
      },
    ]);
  });

  it('keeps a stray quote in its cell', () => {
    expect(summarizeTimetable(['Session;Day;Time', '"Legends parade;Sun;12:00'])).toEqual([
      'Sun 12:00 "Legends parade',
    ]);
  });

  it.each([
    ['Sat\t\t10:00\tRace', 'noTime'],
    ['Sat\tTBC\tTBC\tRace', 'timeNotSet'],
    ['Sat\t0.375\t0.4167\tRace', 'noTime'],
    ['46515\t09:00\t10:00\tRace', 'unreadableDate'],
    ['Sat\t09:00\t10:0\tRace', 'invalidTime'],
    ['Sat\t09:00\t10:00\t', 'noTitle'],
  ])('lists the row %j', (line, reason) => {
    expect(
      summarizeTimetable(['Date\tStart\tEnd\tSession', 'Fri\t09:00\t10:00\tTest', line]),
    ).toEqual(['Fri 09:00-10:00 Test', `line 3: ${reason}`]);
  });
});

import fc from 'fast-check';
import { SPA_EVENT, summarizeTimetable } from '../../dev/testing/timetableSummary.js';
import { MAX_TIMETABLE_LENGTH, parseTimetable } from './timetableParser.js';

describe('parseTimetable', () => {
  it('returns instants in UTC, and null where the text has no end', () => {
    const text = 'Saturday 8 May\n09:00-09:45 Free practice\n14:00 Race';
    expect(parseTimetable(text, SPA_EVENT).sessions).toMatchObject([
      {
        title: 'Free practice',
        startsAt: '2027-05-08T07:00:00.000Z',
        endsAt: '2027-05-08T07:45:00.000Z',
        kind: 'practice',
      },
      { title: 'Race', startsAt: '2027-05-08T12:00:00.000Z', endsAt: null, kind: 'race' },
    ]);
  });

  it('uses the true offset on each side of a clock change', () => {
    const event = { ...SPA_EVENT, startDate: '2027-10-30', endDate: '2027-10-31' };
    expect(parseTimetable('Sat 22:00-06:00 Night race', event).sessions).toMatchObject([
      { startsAt: '2027-10-30T20:00:00.000Z', endsAt: '2027-10-31T05:00:00.000Z' },
    ]);
  });

  it("reads an organiser's PDF with page furniture", () => {
    const lines = [
      'SPA CLASSIC 7-9 May 2027',
      'Version 4 - 28/04/2027 17:05',
      'FRIDAY 7 MAY',
      'Start End Duration Series Session',
      '08:30 09:00 00:30 Formula 4 Free Practice 1',
      '09:10 10:10 01:00 GT Cup Free Practice',
      'LUNCH BREAK',
      'Page 1 of 2',
      '----------',
      '13:05 13:25 00:20 Formula 4 Qualifying',
      'SATURDAY 8 MAY',
      'Start End Duration Series Session',
      '10:00 10:32 00:32 Formula 4 Race 1',
    ];
    expect(summarizeTimetable(lines)).toEqual([
      'Fri 08:30-09:00 Formula 4 Free Practice 1',
      'Fri 09:10-10:10 GT Cup Free Practice',
      'Fri 13:05-13:25 Formula 4 Qualifying',
      'Sat 10:00-10:32 Formula 4 Race 1',
      'line 7: noTime',
      'line 8: noTime',
    ]);
  });

  it('reads a title line above dated rows as a heading', () => {
    expect(parseTimetable('Race timetable\nFri 09:00 Test', SPA_EVENT).headingLines).toEqual([
      { lineNumber: 1, text: 'Race timetable' },
    ]);
  });

  it('does not read a race name in a page header as a time', () => {
    expect(summarizeTimetable(['Friday', '09:00 A', '6H Spa', '10:00 B'])).toEqual([
      'Fri 09:00 A',
      'Fri 10:00 B',
      'line 3: noTime',
    ]);
  });

  it('lists a dated row without a time', () => {
    expect(summarizeTimetable(['Fri 09:00 Test', 'Sat Parade', 'Sun 14:00 Race'])).toEqual([
      'Fri 09:00 Test',
      'Sun 14:00 Race',
      'line 2: noTime',
    ]);
  });

  it('lists every row when a note puts all times in another zone', () => {
    expect(summarizeTimetable(['All times ET', 'Sunday', '8:00 a.m. Race'])).toEqual([
      'line 3: otherTimeZone',
    ]);
  });

  it('reads the small hours under an evening as the next day, and says so', () => {
    const { sessions } = parseTimetable('Saturday\n22:00 Stint 4\n01:30 Stint 5', SPA_EVENT);
    expect(sessions[1]).toMatchObject({
      startsAt: '2027-05-08T23:30:00.000Z',
      assumption: 'nextDay',
    });
  });

  it('keeps the rest of an overnight race on the next day', () => {
    expect(summarizeTimetable(['Saturday', '22:00 Dusk', '02:00 Stop', '16:30 Finish'])).toEqual([
      'Sat 22:00 Dusk',
      'Sun 02:00 Stop',
      'Sun 16:30 Finish',
    ]);
  });

  it.each([
    ['times start over below an unread line', 'Friday/16:00 A/Race day/09:30 B/13:00 C'],
    ['a morning follows the evening', 'Friday/22:00 A/07:00 B/09:00 C'],
    ['the small hours follow the morning', 'Sunday/11:30 A/01:30 B/03:00 C'],
    [
      'an earlier date may be the date of issue',
      'Saturday/09:00 A/Spa, 07.05.2027/14:00 B/16:00 C',
    ],
  ])('marks the rest of the day when %s', (_, text) => {
    const { sessions } = parseTimetable(text.replace(/\//g, '\n'), SPA_EVENT);
    expect(sessions.map(session => session.assumption)).toEqual([
      undefined,
      'sequence',
      'sequence',
    ]);
  });

  it.each([
    'Samstag / Saturday, 08.05.2027',
    'Samedi 8 mai - Saturday 8 May: Race day',
    'Hi all, plan for Saturday 👇',
  ])('reads the day heading %s', heading => {
    expect(summarizeTimetable([heading, '14:00 Race'])).toEqual(['Sat 14:00 Race']);
  });

  it('reads a table with one column for each session', () => {
    const lines = [
      'Saturday',
      'Class\tQualifying\tRace 1',
      'MX-5\t09:00\t13:00',
      'Fiesta\t-\t13:30',
    ];
    expect(summarizeTimetable(lines)).toEqual([
      'Sat 09:00 MX-5 - Qualifying',
      'Sat 13:00 MX-5 - Race 1',
      'Sat 13:30 Fiesta - Race 1',
    ]);
  });

  it('uses the winter offset before a clock change on the first night', () => {
    const event = { ...SPA_EVENT, startDate: '2027-03-28', endDate: '2027-03-28' };
    expect(parseTimetable('01:00 Gates open', event).sessions[0].startsAt).toBe(
      '2027-03-28T00:00:00.000Z',
    );
  });

  it('reads 12-hour times without p.m. as the afternoon, and says so', () => {
    const { sessions } = parseTimetable('Saturday\n11:30-12:15 Test\n1:30-2:00 Race', SPA_EVENT);
    expect(sessions[1]).toMatchObject({
      startsAt: '2027-05-08T11:30:00.000Z',
      endsAt: '2027-05-08T12:00:00.000Z',
      assumption: 'afternoon',
    });
  });

  it('refuses text past the length limit', () => {
    expect(summarizeTimetable(['x'.repeat(MAX_TIMETABLE_LENGTH + 1)])).toEqual([
      'line 1: textTooLong',
    ]);
  });
});

describe('parseTimetable properties', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...['Friday', 'Sa', '8 May', '07/05', '2027-05-09', '08.05', 'Day 2', 'mar', 'TBC', 'UTC'],
      ...['09:00', '9.30', '14h', '2pm', '24:00', '1430', 'noon', '45 min', '(+1)', '99:99', 'BST'],
      ...['Race', 'Start', 'End', 'Date', 'Session', 'Duration', 'Version', 'constructor', 'é🏁'],
      ...[' ', ' ', ' - ', '\t', '\t', ',', ';', '|', '"', '(', ')'],
    ),
    fc.constantFrom('\n', ' ', 'Saturday\n', '\n10:00-11:00 '),
    fc.constantFrom('\n07/05/2027, 19:42 - ', '\n[06/05, 19:42] ', 'Tom: ', '<Media omitted>'),
    fc.string({ maxLength: 3 }),
  );
  const timetableText = fc
    .array(fragment, { maxLength: 60, size: 'max' })
    .map(fragments => fragments.join(''));
  const runOptions = { seed: 7, numRuns: 1500 };

  function listReportedLineNumbers({ sessions, headingLines, unparsedLines }) {
    const lineNumbers = [
      ...sessions.flatMap(session => session.lineNumbers),
      ...[...headingLines, ...unparsedLines].map(line => line.lineNumber),
    ];
    return [...new Set(lineNumbers)].sort((first, second) => first - second);
  }

  function listNonBlankLineNumbers(text) {
    return text.split('\n').flatMap((line, index) => (line.trim() ? [index + 1] : []));
  }

  it('reports every non-blank line as a session, a heading or a listed line', () => {
    fc.assert(
      fc.property(timetableText, text => {
        expect(listReportedLineNumbers(parseTimetable(text, SPA_EVENT))).toEqual(
          listNonBlankLineNumbers(text),
        );
      }),
      runOptions,
    );
  });

  it('returns only sessions that have a title and end after they start', () => {
    fc.assert(
      fc.property(timetableText, text =>
        parseTimetable(text, SPA_EVENT).sessions.every(
          ({ title, startsAt, endsAt }) => title !== '' && (endsAt === null || endsAt > startsAt),
        ),
      ),
      runOptions,
    );
  });

  // A pattern that backtracks badly runs into Jest's timeout here.
  it.each([
    ['sessions', 'Sat 09:00-10:00 Free practice\n'],
    ['one line', '9:00 '],
    ['long lines of times', `${'9:00 '.repeat(199)}\n`],
    ['long lines of weekdays', `${'Sa 8 '.repeat(199)}\n`],
    ['long lines of punctuation', `x${' -'.repeat(490)}x\n`],
    ['long lines of brackets', `${'('.repeat(490)}${' '.repeat(490)}9:00\n`],
    ['long lines of cells', `${'1\t'.repeat(490)}\n`],
    ['chat messages', '07/05/2027, 19:42 - Tom: FP1 09:00-10:00\n'],
    ['one chat message', `07/05/2027, 19:42 - ${'a'.repeat(99000)}.`],
    ['open quotes', '"a\n'],
    ['stacked times', '9:00\na\n'],
  ])('reports every line of 100,000 characters of %s', (_, unit) => {
    const text = unit.repeat(Math.floor(MAX_TIMETABLE_LENGTH / unit.length));
    expect(listReportedLineNumbers(parseTimetable(text, SPA_EVENT))).toEqual(
      listNonBlankLineNumbers(text),
    );
  });
});

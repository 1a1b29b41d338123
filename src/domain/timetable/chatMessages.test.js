import { SPA_EVENT, summarizeTimetable } from '../../../dev/testing/timetableSummary.js';
import { parseTimetable } from '../timetableParser.js';

const ENCRYPTION_NOTICE = '06/05/2027, 19:30 - Messages and calls are end-to-end encrypted.';

const parseLines = lines => parseTimetable(lines.join('\n'), SPA_EVENT);

const listAssumptions = lines => parseLines(lines).sessions.map(session => session.assumption);

describe('an exported chat', () => {
  it.each([
    '07/05/2027, 19:42 - Tom: ',
    '07/05/2027 19:42 - Tom: ',
    '5/7/27, 7:42 PM - Tom: ',
    '5/7/27, 7:42\u202fPM - Tom: ',
    '7/5/27, 7:42 p.\u00a0m. - Tom: ',
    '07.05.27, 19:42 - Tom: ',
    '07.05.27, 7:42 abends - Tom: ',
    '7.5.2027 klo 19.42 - Tom: ',
    '07-05-2027 19:42 - Tom: ',
    '2027-05-07, 19:42 – Tom: ',
    '07/05/2027, 19:42 - +32 470 12 34 56: ',
    '07/05/2027, 19:42 - Tom Race Engineer: ',
    '\u200e[5/7/27, 7:42:10\u202fPM] Tom: ',
    '[7/5/27, 7:42:10 p. m.] Tom: ',
    '[07.05.2027 19:42] Tom: ',
  ])('reads messages that start with "%s" like the clean text', prefix => {
    const lines = ['Saturday', 'FP1 09:00-10:00', 'See you there', '14:00 Race'];
    expect(parseLines(lines.map(line => prefix + line))).toEqual(parseLines(lines));
  });

  it('does not take the day of a session from the date of its message', () => {
    expect(summarizeTimetable(['07/05/2027, 19:42 - Tom: FP1 09:00-10:00'])).toEqual([
      'line 1: noDay',
    ]);
  });

  it('reads a copied message from a sender whose name ends like a session', () => {
    expect(summarizeTimetable(['[06/05, 19:42] Tom Race: Sat 09:00 FP1'])).toEqual([
      'Sat 09:00 FP1',
    ]);
  });

  it('reads the further lines of a message', () => {
    expect(summarizeTimetable(['07/05/2027, 19:42 - Tom: Saturday', '09:00 FP1'])).toEqual([
      'Sat 09:00 FP1',
    ]);
  });

  it.each([
    ['[06/05, 19:42] Tom: Plan', '07/05/2027 09:00 - Practice 1'],
    [`${ENCRYPTION_NOTICE}\n06/05/2027, 19:42 - Tom: Plan`, '07/05 09:00 - Practice 1'],
  ])('reads a dated row inside the message "%s"', (message, row) => {
    expect(summarizeTimetable([message, row])).toContain('Fri 09:00 Practice 1');
  });

  it('reads a start and an end on separate lines of a message', () => {
    const lines = ['Saturday', '07/05/2027, 19:42 - Tom: 09:00', '10:00', 'FP1'];
    expect(summarizeTimetable(lines)).toEqual(['Sat 09:00-10:00 FP1']);
  });

  it.each([
    '07/05/2027, 19:50 - Tom added Jo',
    '07/05/2027, 19:50 - Tom changed the group name to "Spa Race"',
    '07/05/2027, 19:50 - Jo: <Media omitted>',
    '07/05/2027, 19:50 - Jo: ',
    '[07/05/2027, 19:50:02] Jo left',
  ])('lists "%s" as a notice', line => {
    expect(summarizeTimetable(['07/05/2027, 19:42 - Tom: Sat 09:00 FP1', line])).toEqual([
      'Sat 09:00 FP1',
      'line 2: chatNotice',
    ]);
  });

  it('finds no session in a chat that has no timetable', () => {
    const lines = [ENCRYPTION_NOTICE, '07/05/2027, 19:42 - Tom: Good luck in the race'];
    expect(summarizeTimetable(lines)).toEqual(['line 1: chatNotice', 'line 2: noTime']);
  });

  it('leaves the mark of an edited message out of the title', () => {
    expect(
      summarizeTimetable(['07/05/2027, 19:42 - Tom: Sat 09:00 FP1 <This message was edited>']),
    ).toEqual(['Sat 09:00 FP1']);
  });

  it("does not take the clock format from the messages' times", () => {
    expect(summarizeTimetable(['07/05/2027, 19:42 - Tom: Sat 9:00 AM Practice'])).toEqual([
      'Sat 09:00 Practice',
    ]);
  });
});

describe('a timetable whose rows look like messages', () => {
  const lines = [
    '07/05/2027, 09:00 - Practice 1: GT3',
    '07/05/2027, 12:00 - Lunch',
    '08/05/2027, 14:00 - 15:00 Race: GT3',
  ];

  it("keeps the rows' dates and times", () => {
    expect(summarizeTimetable(lines)).toEqual([
      'Fri 09:00 Practice 1: GT3',
      'Fri 12:00 Lunch',
      'Sat 14:00-15:00 Race: GT3',
    ]);
  });

  it('marks no row', () => {
    expect(listAssumptions(lines)).toEqual([undefined, undefined, undefined]);
  });

  it('marks no row whose date has no year', () => {
    const rows = ['07/05 09:00 - Sign on', '07/05 10:00 - Practice GT3'];
    expect(listAssumptions(rows)).toEqual([undefined, undefined]);
  });

  it.each(['07/05/2027 09:00 - ', '[07/05 09:00] '])(
    'keeps a row that starts with "%s" and has its series before the session',
    prefix => {
      expect(
        summarizeTimetable([
          `${prefix}GT3: Practice`,
          `${prefix}GT4: Practice`,
          'Sunday',
          '10:00 Race',
        ]),
      ).toEqual(['Fri 09:00 GT3: Practice', 'Fri 09:00 GT4: Practice', 'Sun 10:00 Race']);
    },
  );

  it('does not read the end of a dotted range as a sender', () => {
    expect(summarizeTimetable(['07.05.2027, 09.00 - 10.00 GT3: Test'])).toEqual([
      'Fri 09:00-10:00 GT3: Test',
    ]);
  });

  it('lists a row that has a second time', () => {
    const row = '07/05/2027, 13:00 - Pit walk: gates close 13:45';
    expect(summarizeTimetable([lines[0], row])).toEqual([
      'Fri 09:00 Practice 1: GT3',
      'line 2: severalTimes',
    ]);
  });
});

describe('text that could be a chat or a timetable', () => {
  it.each([
    '07/05/2027, 19:42 - Tom: See you there',
    '07/05/2027, 19:42 - Race Control: Delayed',
    '07/05/2027, 19:42 - Tom added Jo',
    '07/05/2027, 13:00 - Pit walk: gates close 13:45',
  ])('marks the session read from "%s"', line => {
    expect(listAssumptions(['Friday', line])).toEqual(['messageTime']);
  });

  it('marks the messages of a sender whose name ends like a session', () => {
    const lines = ['Sat 09:00-10:00 FP1', 'See you there'];
    const messages = lines.map(line => `07/05/2027, 19:42 - Jo Race: ${line}`);
    expect(new Set(listAssumptions(messages))).toEqual(new Set(['messageTime']));
  });

  it('marks a possible message and its further lines among timetable rows', () => {
    const lines = [
      '07/05/2027, 09:00 - Practice 1: GT3',
      '07/05/2027, 19:42 - Tom: Plan',
      '20:00 Dinner',
    ];
    expect(listAssumptions(lines)).toEqual([undefined, 'messageTime', 'messageTime']);
  });
});

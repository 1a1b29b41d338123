import { summarizeTimetable } from '../../../dev/testing/timetableSummary.js';

describe('sessions spread over several lines', () => {
  it.each([
    ['the time first', 'Friday/09:00 - 10:00/Practice/Saturday/14:30 - 15:00/Qualifying'],
    ['the title first', 'Friday/Practice/09:00 - 10:00/Saturday/Qualifying/14:30 - 15:00'],
    ['one cell a line', 'Friday/09:00/10:00/Practice/Saturday/14:30/15:00/Qualifying'],
    ['a dash line', 'Friday/09:00/–/10:00/Practice/Saturday/14:30/–/15:00/Qualifying'],
    [
      'header and duration cells',
      'Friday/Start/End/Duration/Session/09:00/10:00/01:00/Practice/Saturday/14:30/15:00/00:30/Qualifying',
    ],
    ['title, day and time', 'Practice/Fri 7 May/09:00 - 10:00/Qualifying/Sat 8 May/14:30 - 15:00'],
    ['day, time and title', 'Fri 7 May/09:00 - 10:00/Practice/Sat 8 May/14:30 - 15:00/Qualifying'],
    ['title, time and day', 'Practice/09:00 - 10:00/Fri 7 May/Qualifying/14:30 - 15:00/Sat 8 May'],
    ['time, day and title', '09:00 - 10:00/Fri 7 May/Practice/14:30 - 15:00/Sat 8 May/Qualifying'],
    ['day and time together', 'Practice/Fri 09:00 - 10:00/Qualifying/Sat 14:30 - 15:00'],
    ['a calendar tile', '07/May/Practice/09:00 - 10:00/08/May/Qualifying/14:30 - 15:00'],
    ['a duration line', 'Friday/09:00/Practice/60 min/Saturday/14:30/Qualifying/30 min'],
  ])('reads %s', (_, text) => {
    expect(summarizeTimetable(text.split('/'))).toEqual([
      'Fri 09:00-10:00 Practice',
      'Sat 14:30-15:00 Qualifying',
    ]);
  });

  it('joins a series line and a session line', () => {
    expect(summarizeTimetable('Friday/09:00/GT3/Practice/10:00/GT4/Race'.split('/'))).toEqual([
      'Fri 09:00 GT3 - Practice',
      'Fri 10:00 GT4 - Race',
    ]);
  });

  it('lists a stray line instead of joining it to a title', () => {
    expect(summarizeTimetable('Friday/09:00/Test/10:00/Race/Buy tickets'.split('/'))).toEqual([
      'Fri 09:00 Test',
      'Fri 10:00 Race',
      'line 6: noTime',
    ]);
  });

  it('lists the lines when a title could belong to either time', () => {
    expect(summarizeTimetable('Friday/Test/09:00/Race/10:00/Podium'.split('/'))).toEqual([
      'line 2: noTime',
      'line 3: noTitle',
      'line 4: noTime',
      'line 5: noTitle',
      'line 6: noTime',
    ]);
  });
});

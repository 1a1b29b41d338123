import { SPA_EVENT, summarizeTimetable } from '../../../dev/testing/timetableSummary.js';

const SATURDAY_SPELLINGS = [
  'Saturday',
  'SAT',
  'Sat 8',
  'Saturday 8th May 2027',
  'Saturday the 8th of May',
  'Saturday, May 8, 2027',
  'Sat. May 8th',
  '8 May (Saturday)',
  '08-May-27',
  '8-May',
  '2027-05-08',
  '2027/5/8',
  '08/05/2027',
  '5/8/2027',
  '5/8/27',
  '08-05-2027',
  '8/5',
  '08.05.2027',
  '8. 5. 2027',
  '08.05.',
  'Sa, 8.5.',
  'Sa 08.05',
  'Samstag, den 8. Mai 2027',
  'Sonnabend',
  'Samedi 08 mai',
  'sam. 8/05',
  'SABATO 8 MAGGIO',
  'sab 8 mag',
  'Sábado, 8 de mayo de 2027',
  'Sabado 8',
];

describe('day spellings', () => {
  it.each([
    ...SATURDAY_SPELLINGS,
    '08.05',
    'Day 2',
    'Day 2 – Saturday 8 May',
    'Day 2 - 8 May',
    'Race day: Saturday',
    'Saturday – Qualifying day',
    'Timetable for Saturday',
    '## Saturday 8 May',
    '=== SATURDAY ===',
    '📅 Saturday 8 May',
    'Saturday 8 May;;;',
    '"Saturday, May 8",,',
  ])('reads the heading %s', heading => {
    expect(summarizeTimetable([heading, '09:00 Race'])).toEqual(['Sat 09:00 Race']);
  });

  it.each(SATURDAY_SPELLINGS)('reads %s before a time', date => {
    expect(summarizeTimetable([`${date} 09:00-10:00 Race 1`])).toEqual(['Sat 09:00-10:00 Race 1']);
  });

  it.each(SATURDAY_SPELLINGS)('reads %s in the last cell', date => {
    expect(summarizeTimetable([`Race 1\t09:00\t${date}`])).toEqual(['Sat 09:00 Race 1']);
  });

  it.each([
    'Practice 1 May 8 09:00',
    'Practice 1 8 May 09:00',
    'Practice 1: Saturday, 9am',
    'Practice 1 - Saturday at 9 a.m.',
    'Practice 1 Sat 09:00',
    'May 8 - 9:00 am - Practice 1',
    '09:00 Practice 1 (Saturday)',
    '2027-05-08T09:00:00 Practice 1',
    '2027-05-08T07:00:00.000Z Practice 1',
    '2027-05-08T03:00:00-04:00 Practice 1',
  ])('reads the day of %s', line => {
    expect(summarizeTimetable([line])).toEqual(['Sat 09:00 Practice 1']);
  });
});

describe('resolving days against the event', () => {
  const longEvent = { ...SPA_EVENT, endDate: '2027-05-16' };

  it('applies one day and month order to the whole text', () => {
    expect(summarizeTimetable(['07/05 09:00 A', '08/05 09:00 B', '05/09 09:00 C'])).toEqual([
      'Fri 09:00 A',
      'Sat 09:00 B',
      'line 3: outsideEvent',
    ]);
  });

  it('lists the rows under a heading outside the event', () => {
    expect(summarizeTimetable(['Thursday 6 May', '09:00 Set-up', 'Friday', '10:00 Test'])).toEqual([
      'Fri 10:00 Test',
      'line 2: outsideEvent',
    ]);
  });

  it("lists last year's timetable", () => {
    expect(summarizeTimetable(['8 May 2026', '09:00 Race'])).toEqual(['line 2: outsideEvent']);
  });

  it('lists rows whose weekday contradicts their date', () => {
    expect(summarizeTimetable(['Friday 8 May', '09:00 Race'])).toEqual(['line 2: weekdayMismatch']);
  });

  it('lists rows without a day', () => {
    expect(summarizeTimetable(['09:00 Race'])).toEqual(['line 1: noDay']);
  });

  it('puts rows without a day on the default date', () => {
    expect(summarizeTimetable(['09:00 Race'], SPA_EVENT, { defaultDate: '2027-05-09' })).toEqual([
      'Sun 09:00 Race',
    ]);
  });

  it('needs no day for a one-day event', () => {
    const event = { ...SPA_EVENT, endDate: '2027-05-07' };
    expect(summarizeTimetable(['09:00 Test'], event)).toEqual(['Fri 09:00 Test']);
  });

  it('lists a weekday that a long event has twice', () => {
    expect(summarizeTimetable(['Saturday', '09:00 Race'], longEvent)).toEqual(['line 2: noDay']);
  });

  it('reads an event that spans the new year', () => {
    const event = { startDate: '2026-12-31', endDate: '2027-01-02', venueTz: 'Asia/Riyadh' };
    expect(summarizeTimetable(['31 Dec 09:00 Prologue', '1er janvier 8h Étape 1'], event)).toEqual([
      'Thu 09:00 Prologue',
      'Fri 08:00 Étape 1',
    ]);
  });

  it('tells martes from March', () => {
    const event = { ...SPA_EVENT, startDate: '2027-05-04' };
    expect(summarizeTimetable(['Mar 4 mayo', '09:00 A', 'mar. 4/5 10:00 B'], event)).toEqual([
      'Tue 09:00 A',
      'Tue 10:00 B',
    ]);
  });

  it.each([
    'Issued 7 May 2027',
    'Spa Classic 7-9 May 2027',
    '7. - 9. Mai 2027',
    'May 7-9, 2027',
    'Tyres must be returned by Sunday',
    'Sunday tickets are sold out at the gate',
    'Page 1/2',
  ])('keeps the day across the line %s', line => {
    expect(summarizeTimetable(['Saturday', '09:00 A', line, '10:00 B'])).toEqual([
      'Sat 09:00 A',
      'Sat 10:00 B',
      'line 3: noTime',
    ]);
  });

  it('lists the rows under a heading with two days', () => {
    expect(
      summarizeTimetable(['Friday', '09:00 A', 'Saturday 8 - Sunday 9 May', '10:00 B']),
    ).toEqual(['Fri 09:00 A', 'line 4: noDay']);
  });

  it('lists a time that the clock change skips', () => {
    const event = { ...SPA_EVENT, startDate: '2027-03-27', endDate: '2027-03-28' };
    expect(summarizeTimetable(['28 March 02:30 Stint 5'], event)).toEqual([
      'line 1: nonexistentTime',
    ]);
  });
});

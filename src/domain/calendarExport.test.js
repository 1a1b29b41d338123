import ICAL from 'ical.js';
import { buildEventDetail, buildMeal, buildSession } from '../../dev/testing/eventRows.js';
import { createCalendarFile, selectSeasonContent } from './calendarExport.js';

const LABELS = {
  getItemTitle: item => item.title ?? item.kind,
  getLegTitle: leg => `${leg.fromText} to ${leg.toText}`,
  unconfirmed: 'TBC',
  busy: 'Busy',
};
const updatedAt = '2026-04-01T12:00:00.000Z';
const block = {
  id: 'block',
  type: 'timeoff',
  reason: 'family',
  startDate: '2026-05-03',
  endDate: '2026-05-05',
  updatedAt,
};
const leg = {
  id: 'leg',
  fromText: 'Hamburg',
  toText: 'Brussels',
  departAt: '2027-05-06T05:15:00.000Z',
  arriveAt: '2027-05-06T06:30:00.000Z',
  bookingRef: 'K7Q2LM',
  note: 'Check in with K7Q2LM',
  updatedAt,
};

/** Reads the file back with ical.js, which shares no code with the writer. */
function readEntries(content) {
  const text = createCalendarFile({ eventDetails: [], ...content }, LABELS);
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

function readEventEntries(rows) {
  return readEntries({ eventDetails: [buildEventDetail(rows)] });
}

function readSessionEntry(fields, event) {
  const sessions = [buildSession('Race', '08 22:00', '09 02:30', fields)];
  return readEventEntries({ sessions, event })[1];
}

describe('createCalendarFile', () => {
  it('writes a session at its instants', () => {
    const { startDate, endDate } = readSessionEntry();
    expect([startDate.toString(), endDate.toString()]).toEqual([
      '2027-05-08T20:00:00Z',
      '2027-05-09T00:30:00Z',
    ]);
  });

  it('writes an event as whole days, with an exclusive end', () => {
    const [{ startDate, endDate }] = readEventEntries();
    expect([startDate.toString(), endDate.toString()]).toEqual(['2027-05-07', '2027-05-10']);
  });

  it('ends an all-day entry for 3–5 May on 6 May', () => {
    expect(createCalendarFile({ eventDetails: [], blocks: [block] }, LABELS)).toContain(
      'DTEND;VALUE=DATE:20260506',
    );
  });

  it('writes a meal without an end', () => {
    const [, meal] = readEventEntries({ meals: [buildMeal('lunch', '08 12:30')] });
    expect(meal.component.hasProperty('dtend')).toBe(false);
  });

  it.each([
    'Race 1, heat A; wet',
    'Race\nsecond line',
    'C:\\new "laps"',
    `${'é'.repeat(60)} 👩‍🔧🏁🇧🇪 ${'🏎️'.repeat(9)}`,
    'x\nEND:VEVENT\nBEGIN:VEVENT',
  ])('keeps the title %j', title => {
    expect(readSessionEntry({ title }).summary).toBe(title);
  });

  it('writes a lone carriage return as a line break', () => {
    expect(readSessionEntry({ title: 'a\rb' }).summary).toBe('a\nb');
  });

  it('keeps the UID and raises the sequence when a session changes', () => {
    const before = readSessionEntry();
    const after = readSessionEntry({ title: 'Final', updatedAt: '2027-04-01T12:01:00.000Z' });
    expect([after.uid, after.sequence - before.sequence]).toEqual(['Race@gridcall.app', 60]);
  });

  it('cancels the sessions of a cancelled event', () => {
    const { component } = readSessionEntry({}, { status: 'cancelled' });
    expect(component.getFirstPropertyValue('status')).toBe('CANCELLED');
  });

  it('marks an unconfirmed time', () => {
    expect(readSessionEntry({ isTimeConfirmed: false }).summary).toBe('Race (TBC)');
  });

  it("holds neither a block's type nor its reason", () => {
    const text = createCalendarFile({ eventDetails: [], blocks: [block] }, LABELS);
    expect(text).not.toMatch(/time ?off|family/i);
  });

  it('holds no booking reference, even from a note', () => {
    const hotels = [{ note: 'Booked under K7Q2LM' }];
    const eventDetails = [buildEventDetail({ hotels, travelLegs: [leg] })];
    expect(createCalendarFile({ eventDetails, travelLegs: [leg] }, LABELS)).not.toContain('K7Q2LM');
  });

  it('writes a leg with its route', () => {
    expect(readEntries({ travelLegs: [leg] })[0].summary).toBe('Hamburg to Brussels');
  });
});

describe('selectSeasonContent', () => {
  const rows = { events: [buildEventDetail().event], travelLegs: [leg], blocks: [block] };
  const clock = { now: '2027-05-09T21:00:00.000Z', deviceTimeZone: 'Asia/Tokyo' };

  it('keeps an event until it has finished at the venue, and drops what is past', () => {
    expect(selectSeasonContent(rows, false, clock)).toEqual({
      ...rows,
      travelLegs: [],
      blocks: [],
    });
  });

  it('keeps past rows on request', () => {
    expect(selectSeasonContent(rows, true, clock)).toEqual(rows);
  });
});

import nodeIcal from 'node-ical';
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

/** Reads the file back with node-ical, which shares no code with the writer. */
function readEntries(content) {
  const text = createCalendarFile({ eventDetails: [], ...content }, LABELS);
  return Object.values(nodeIcal.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');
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
    const { start, end } = readSessionEntry();
    expect([start.toISOString(), end.toISOString()]).toEqual([
      '2027-05-08T20:00:00.000Z',
      '2027-05-09T00:30:00.000Z',
    ]);
  });

  it('writes an event as whole days, with an exclusive end', () => {
    const [{ datetype, start, end }] = readEventEntries();
    expect([datetype, start.toDateString(), end.toDateString()]).toEqual([
      'date',
      'Fri May 07 2027',
      'Mon May 10 2027',
    ]);
  });

  it("writes the venue's pin", () => {
    const [{ geo }] = readEventEntries({ event: { venueLat: 50.4372, venueLng: -5.9714 } });
    expect(geo).toEqual({ lat: 50.4372, lon: -5.9714 });
  });

  it('ends an all-day entry for 3–5 May on 6 May', () => {
    expect(createCalendarFile({ eventDetails: [], blocks: [block] }, LABELS)).toContain(
      'DTEND;VALUE=DATE:20260506',
    );
  });

  it('writes a meal without an end', () => {
    const [, meal] = readEventEntries({ meals: [buildMeal('lunch', '08 12:30')] });
    expect(meal.end.toISOString()).toBe('2027-05-08T10:30:00.000Z');
  });

  it.each([
    'Race 1, heat A; wet',
    'Race\nsecond line',
    'C:\\old "laps"',
    `${'é'.repeat(60)} 👩‍🔧🏁🇧🇪 ${'🏎️'.repeat(9)}`,
    'x\nEND:VEVENT\nBEGIN:VEVENT',
  ])('keeps the title %j', title => {
    expect(readSessionEntry({ title }).summary).toBe(title);
  });

  // node-ical reads an escaped backslash before an n as a line break, so this checks the raw text.
  it('escapes a backslash before an n', () => {
    const eventDetails = [buildEventDetail({ event: { name: 'C:\\new' } })];
    expect(createCalendarFile({ eventDetails }, LABELS)).toContain('SUMMARY:C:\\\\new\r\n');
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
    expect(readSessionEntry({}, { status: 'cancelled' }).status).toBe('CANCELLED');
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

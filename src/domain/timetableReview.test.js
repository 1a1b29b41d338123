import { buildEventDetail, buildSession, getSpaInstant } from '../../dev/testing/eventRows.js';
import { parseTimetable } from './timetableParser.js';
import {
  buildReviewRows,
  createReviewChanges,
  filterReviewRows,
  getRowStatus,
  isRowSaved,
  listMissingSessions,
} from './timetableReview.js';

const { event } = buildEventDetail();

function reviewLines(lines, storedSessions = []) {
  const { sessions } = parseTimetable(lines.join('\n'), event);
  return buildReviewRows(sessions, storedSessions, event.venueTz);
}

function listMatchedIds(lines, storedSessions) {
  return reviewLines(lines, storedSessions).map(row => row.stored?.id);
}

describe('a first paste', () => {
  it('proposes the next start as the end, at most an hour later', () => {
    const rows = reviewLines(['Sat', '09:00 A', '09:00 B', '09:20 C', '14:00 D']);
    expect(rows.map(row => row.fields.endsAt)).toEqual(
      ['08 09:20', '08 09:20', '08 10:20', '08 15:00'].map(getSpaInstant),
    );
  });

  it('marks a proposed end', () => {
    const rows = reviewLines(['Sat', '09:00 A', '10:00-11:00 B']);
    expect(rows.map(row => row.remarks)).toEqual([['endProposed'], []]);
  });

  it('shortens a long title and keeps it whole in the note', () => {
    const title = '🏁'.repeat(81);
    expect(reviewLines([`Sat 09:00-10:00 ${title}`])).toMatchObject([
      { fields: { title: `${'🏁'.repeat(79)}…`, note: title }, remarks: ['shortened'] },
    ]);
  });

  it('unticks a row that repeats another', () => {
    const rows = reviewLines(['Sat 09:00-10:00 A', 'Sat 09:00-10:00 A']);
    expect(rows.map(row => row.isTicked)).toEqual([true, false]);
  });

  it('filters by any of several terms, ignoring case and accents', () => {
    const rows = reviewLines(['Sat', '09:00 GT3 Race', '10:00 GT4 Race', '11:00 Vérifications']);
    expect(filterReviewRows(rows, 'race gt3, verif').map(row => row.fields.title)).toEqual([
      'GT3 Race',
      'Vérifications',
    ]);
  });
});

describe('a revised paste', () => {
  const fridayPractice = buildSession('Practice', '07 09:00', '07 10:00', { id: 'friday' });
  const morningTest = buildSession('Test', '08 09:00', '08 10:00', { id: 'morning' });
  const afternoonTest = buildSession('Test', '08 14:00', '08 15:00', { id: 'afternoon' });
  const race = buildSession('GT3 Race 1', '09 14:00', '09 15:00', { id: 'race', kind: 'race' });

  it('changes nothing when the text is the same', () => {
    const rows = reviewLines(['Fri 09:00-10:00 Practice'], [fridayPractice]);
    expect(rows.map(getRowStatus)).toEqual(['unchanged']);
  });

  it('matches sessions of one name in order', () => {
    const lines = ['Sat', '13:00 Test', '18:00 Test'];
    expect(listMatchedIds(lines, [morningTest, afternoonTest])).toEqual(['morning', 'afternoon']);
  });

  it('matches the nearest session of that name when one was dropped', () => {
    expect(listMatchedIds(['Sat 14:30 Test'], [morningTest, afternoonTest])).toEqual(['afternoon']);
  });

  it('ignores case, punctuation and word order', () => {
    expect(listMatchedIds(['Sun 16:00 RACE 1 – gt3'], [{ ...race, title: 'Race 1 GT3' }])).toEqual([
      'race',
    ]);
  });

  it('does not match another series or another race', () => {
    expect(listMatchedIds(['Sun', '12:00 GT4 Race 1', '16:00 GT3 Race 2'], [race])).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('follows a session to another day', () => {
    const lines = ['Fri 09:00 Practice', 'Sat 16:00 GT3 Race 1'];
    expect(listMatchedIds(lines, [fridayPractice, race])).toEqual(['friday', 'race']);
  });

  it("does not move Friday's session when only Saturday is pasted", () => {
    expect(listMatchedIds(['Sat 09:00 Practice'], [fridayPractice])).toEqual([undefined]);
  });

  it('matches a renamed session in the same slot', () => {
    expect(listMatchedIds(['Sun 14:00-15:00 Feature race'], [race])).toEqual(['race']);
  });

  it('keeps the length, kind, location and note that the text does not give', () => {
    const stored = { ...race, kind: 'other', location: 'Grid', note: 'Wet' };
    const rows = reviewLines(['Sun 14:30 GT3 Race 1'], [stored]);
    expect(createReviewChanges(rows, [], buildEventDetail({ sessions: [stored] }))).toEqual([
      {
        entity: 'session',
        operation: 'update',
        entityId: 'race',
        fields: { startsAt: getSpaInstant('09 14:30'), endsAt: getSpaInstant('09 15:30') },
      },
    ]);
  });

  it('saves neither unchanged nor unticked rows', () => {
    const rows = reviewLines(['Fri 09:00 Practice', 'Fri 11:00 A'], [fridayPractice]);
    expect([rows[0], { ...rows[1], isTicked: false }].filter(isRowSaved)).toEqual([]);
  });

  it('lists the sessions that it lacks, on its own days only', () => {
    const stored = [fridayPractice, morningTest, afternoonTest];
    const rows = reviewLines(['Sat 09:00 Test'], stored);
    expect(listMissingSessions(rows, stored, event.venueTz)).toEqual([afternoonTest]);
  });

  it('creates a row whose session was deleted since the preview', () => {
    const rows = reviewLines(['Sun 14:30 GT3 Race 1'], [race]);
    expect(createReviewChanges(rows, [], buildEventDetail())).toMatchObject([
      { operation: 'create', fields: { eventId: 'spa', title: 'GT3 Race 1' } },
    ]);
  });
});

import {
  buildEventDetail,
  buildMeal,
  buildScheduleItem,
  buildSession,
} from '../../dev/testing/eventRows.js';
import { formatDaySheet } from './daySheet.js';

const LABELS = {
  getItemTitle: item => item.title ?? item.kind,
  formatZone: offsets => `Track time ${offsets}`,
  unconfirmed: 'TBC',
  unassigned: 'Nobody assigned',
  until: 'until',
  cancelled: 'CANCELLED',
  empty: 'Nothing planned',
};

function listSheetLines(rows, date = '2027-05-08') {
  return formatDaySheet(buildEventDetail(rows), date, LABELS).split('\n');
}

describe('formatDaySheet', () => {
  it("lists the day's items in time order, in track time", () => {
    const lines = listSheetLines({
      sessions: [
        buildSession('Practice', '07 09:00', '07 10:00'),
        buildSession('Qualifying', '08 14:00', '08 14:30'),
        buildSession('Parade', '08 18:00', '08 18:30', { isTimeConfirmed: false }),
      ],
      meals: [buildMeal('lunch', '08 12:30', { location: 'Hospitality', note: 'Pasta\nSalad' })],
    });
    expect(lines).toEqual([
      '6 Hours of Spa · Sat 8 May',
      'Spa-Francorchamps · Track time UTC+2',
      '',
      '12:30 lunch',
      '    Hospitality · Pasta Salad',
      '14:00–14:30 Qualifying',
      'TBC Parade',
    ]);
  });

  it('gives only the end of an item that started the day before', () => {
    const sessions = [buildSession('Race', '08 16:00', '09 16:00')];
    expect(listSheetLines({ sessions }, '2027-05-09')[3]).toBe('until 16:00 Race');
  });

  it("names assigned members, but never an invitee's address", () => {
    const lines = listSheetLines({
      memberships: [
        { id: 'ana', displayName: 'Ana Silva', status: 'active' },
        { id: 'ben', displayName: null, inviteEmail: 'ben@example.com', status: 'invited' },
      ],
      scheduleItems: [buildScheduleItem('Debrief', '08 16:00', { assigneeIds: ['ana', 'ben'] })],
    });
    expect(lines[4]).toBe('    Ana Silva');
  });

  it('says when an item has lost its assignees', () => {
    const scheduleItems = [buildScheduleItem('Debrief', '08 16:00', { needsAssignee: true })];
    expect(listSheetLines({ scheduleItems })[4]).toBe('    Nobody assigned');
  });

  it('holds no travel or hotel details', () => {
    const lines = listSheetLines({
      travelLegs: [{ departAt: '2027-05-08T07:00:00.000Z', bookingRef: 'K7Q2LM' }],
      hotels: [{ checkIn: '2027-05-08', note: 'Booking 4471' }],
    });
    expect(lines.slice(3)).toEqual(['Nothing planned']);
  });

  it('says first that an event is cancelled', () => {
    expect(listSheetLines({ event: { status: 'cancelled' } })[0]).toBe(
      'CANCELLED · 6 Hours of Spa · Sat 8 May',
    );
  });
});

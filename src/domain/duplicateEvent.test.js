import {
  buildEventDetail,
  buildMeal,
  buildScheduleItem,
  buildSession,
} from '../../dev/testing/eventRows.js';
import { duplicateEventRows } from './duplicateEvent.js';

const detail = buildEventDetail({
  memberships: ['ana', 'ben'].map(id => ({ id, displayName: id, status: 'active' })),
  assignments: [{ eventId: 'spa', membershipId: 'ana' }],
  sessions: [
    buildSession('Practice', '08 10:00', '08 11:00'),
    buildSession('Race', '09 10:00', '09 11:00'),
  ],
  scheduleItems: [buildScheduleItem('Debrief', '08 12:00', { assigneeIds: ['ana', 'ben'] })],
  meals: [buildMeal('lunch', '08 13:00')],
  hotels: [{ id: 'hotel' }],
});
// Melbourne's clocks go back on Sunday 4 April 2027.
const melbourne = { id: 'copy', startDate: '2027-04-02', venueTz: 'Australia/Melbourne' };

function listChanges(parts) {
  return duplicateEventRows(detail, melbourne, parts).changes;
}

describe('duplicateEventRows', () => {
  it('keeps wall times in the new zone, across its clock change', () => {
    expect(listChanges({ hasSessions: true }).map(change => change.fields.startsAt)).toEqual([
      '2027-04-02T23:00:00.000Z',
      '2027-04-04T00:00:00.000Z',
    ]);
  });

  it('copies only the chosen parts, into the new event', () => {
    expect(listChanges({ hasMeals: true, hasCrew: true })).toMatchObject([
      { entity: 'eventAssignment', fields: { eventId: 'copy', membershipId: 'ana' } },
      { entity: 'meal', operation: 'create', fields: { eventId: 'copy', kind: 'lunch' } },
    ]);
  });

  it('keeps only the assignees who are on the copied crew', () => {
    const [, item] = listChanges({ hasScheduleItems: true, hasCrew: true });
    expect(item.fields.assigneeIds).toEqual(['ana']);
  });

  it('leaves an item needing an assignee when the crew is not copied', () => {
    expect(listChanges({ hasScheduleItems: true })[0].fields).toMatchObject({
      assigneeIds: [],
      needsAssignee: true,
    });
  });
});

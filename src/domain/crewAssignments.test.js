import {
  createAssignmentChanges,
  createNewcomerAssignments,
  createUnassignmentChanges,
} from './crewAssignments.js';

const EVENT_DETAIL = {
  event: { id: 'spa' },
  assignments: [
    { id: 'adaAtSpa', eventId: 'spa', membershipId: 'ada' },
    { id: 'benAtMonza', eventId: 'monza', membershipId: 'ben' },
  ],
};

it('assigns only members who are not on the event yet', () => {
  expect(createAssignmentChanges(EVENT_DETAIL, ['ada', 'ben'])).toMatchObject([
    { operation: 'create', fields: { eventId: 'spa', membershipId: 'ben' } },
  ]);
});

it('unassigns members from this event only', () => {
  expect(createUnassignmentChanges(EVENT_DETAIL, ['ada', 'ben'])).toEqual([
    { entity: 'eventAssignment', operation: 'delete', entityId: 'adaAtSpa' },
  ]);
});

it('does not reassign a member who stayed in a room after being unassigned', () => {
  expect(createNewcomerAssignments(EVENT_DETAIL, ['ben', 'cy'], ['ben'])).toMatchObject([
    { fields: { membershipId: 'cy' } },
  ]);
});

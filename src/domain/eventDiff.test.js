import { computeEventDiff, isUpcoming } from './eventDiff';

const buildItem = fields => ({
  title: 'Briefing',
  startsAt: '2027-05-08T12:00:00.000Z',
  endsAt: null,
  location: 'Garage',
  assigneeIds: [],
  ...fields,
});

const compareItems = (previous, current) =>
  computeEventDiff({
    entity: 'scheduleItem',
    previous: buildItem(previous),
    current: buildItem(current),
    membershipId: 'own',
  });

test('reports a relocated item', () => {
  expect(compareItems({}, { location: 'Truck' })).toEqual({
    kind: 'updated',
    changedFields: ['location'],
  });
});

test('ignores a corrected title', () => {
  expect(compareItems({}, { title: 'Driver briefing' })).toBeNull();
});

test('ignores an item that is assigned only to others', () => {
  const assigneeIds = ['other'];

  expect(compareItems({ assigneeIds }, { assigneeIds, location: 'Truck' })).toBeNull();
});

test('reports an item that the member was added to', () => {
  expect(compareItems({ assigneeIds: ['other'] }, { assigneeIds: ['own'] }).kind).toBe('assigned');
});

test('reports a whole-crew item that was narrowed to others', () => {
  expect(compareItems({}, { assigneeIds: ['other'] }).kind).toBe('unassigned');
});

test('ignores an item whose last assignee left the team', () => {
  expect(compareItems({ assigneeIds: ['other'] }, { needsAssignee: true })).toBeNull();
});

test.each([
  ['2027-05-10T06:59:00.000Z', true],
  ['2027-05-10T07:00:00.000Z', false],
])('at %s, a Las Vegas hotel with check-out on 9 May is upcoming: %s', (now, expected) => {
  expect(isUpcoming({ checkOut: '2027-05-09' }, { now, venueTz: 'America/Los_Angeles' })).toBe(
    expected,
  );
});

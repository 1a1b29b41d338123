import { getHiddenReason, selectMemberView } from './memberView.js';

const MANAGER = { id: 'manager', role: 'manager', status: 'active' };
const MECHANIC = { id: 'mechanic', role: 'crew', status: 'active' };

function buildDetail(eventOverrides) {
  return {
    event: { id: 'spa', status: 'published', publishedAt: null, ...eventOverrides },
    membership: MANAGER,
    canEdit: true,
    assignments: [{ membershipId: 'mechanic' }],
    hotels: [
      { id: 'shared', isWholeCrew: true, memberIds: [] },
      { id: 'mechanicRoom', isWholeCrew: false, memberIds: ['mechanic'] },
      { id: 'emptyRoom', isWholeCrew: false, memberIds: [] },
    ],
    travelLegs: [
      { id: 'mechanicFlight', membershipId: 'mechanic' },
      { id: 'managerOwnTrain', membershipId: null },
    ],
    vehicles: [
      { id: 'truck', eventIds: ['spa'] },
      { id: 'spareCar', eventIds: [] },
    ],
  };
}

const listIds = rows => rows.map(row => row.id);

describe('selectMemberView', () => {
  it('keeps the member’s room and the whole crew’s', () => {
    const { hotels } = selectMemberView(buildDetail(), MECHANIC);
    expect(listIds(hotels)).toEqual(['shared', 'mechanicRoom']);
  });

  it('leaves the manager’s own travel out of another member’s view', () => {
    const { travelLegs } = selectMemberView(buildDetail(), MECHANIC);
    expect(listIds(travelLegs)).toEqual(['mechanicFlight']);
  });

  it('leaves the crew’s travel out of the manager’s own view', () => {
    const { travelLegs } = selectMemberView(buildDetail(), MANAGER);
    expect(listIds(travelLegs)).toEqual(['managerOwnTrain']);
  });

  it('keeps the vehicles of this event', () => {
    expect(listIds(selectMemberView(buildDetail(), MECHANIC).vehicles)).toEqual(['truck']);
  });

  it('has no edit controls in another member’s view', () => {
    expect(selectMemberView(buildDetail(), MECHANIC).canEdit).toBe(false);
  });
});

it.each([
  [{ status: 'published' }, MECHANIC, null],
  [{ status: 'draft' }, MECHANIC, 'unpublished'],
  [{ status: 'draft' }, MANAGER, null],
  [{ status: 'cancelled' }, MECHANIC, 'unpublished'],
  [{ status: 'cancelled', publishedAt: '2027-01-04T10:00:00.000Z' }, MECHANIC, null],
  [{ status: 'published' }, { ...MECHANIC, id: 'other' }, 'unassigned'],
  [{ status: 'published' }, { ...MECHANIC, status: 'invited' }, 'invited'],
])('getHiddenReason of event %j for %j is %s', (event, membership, expected) => {
  expect(getHiddenReason(buildDetail(event), membership)).toBe(expected);
});

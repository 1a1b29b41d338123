import {
  assignEventLanes,
  buildCrewRows,
  createColumnReader,
  getCellState,
  getGridRange,
  listCrewConflicts,
} from './availability.js';

const MIA = { id: 'mia', userId: 'mia-user', status: 'active' };
const JO = { id: 'jo', userId: 'jo-user', status: 'active' };
const INVITEE = { id: 'invitee', userId: null, status: 'invited' };
const SPA = { id: 'spa', startDate: '2027-05-07', endDate: '2027-05-09', status: 'published' };

const buildBusyRange = (member, startDate, endDate) => ({
  userId: member.userId,
  startDate,
  endDate,
});
const buildAssignment = (member, event) => ({ membershipId: member.id, eventId: event.id });

function buildRows(options) {
  return buildCrewRows({ members: [MIA, JO], busyRanges: [], assignments: [], ...options });
}

it('covers this year and the next', () => {
  expect(getGridRange('2027-04-27')).toEqual({ startDate: '2027-01-01', endDate: '2028-12-31' });
});

describe('cell states from 5 to 10 May', () => {
  const getColumn = createColumnReader({ startDate: '2027-05-05' }, [SPA]);
  const columns = [0, 1, 2, 3, 4, 5].map(getColumn);
  const listStates = row => columns.map(column => getCellState(row, column)).join(' ');
  const rows = buildRows({
    members: [MIA, JO, INVITEE],
    busyRanges: [buildBusyRange(MIA, '2027-05-06', '2027-05-07')],
    assignments: [buildAssignment(MIA, SPA), buildAssignment(INVITEE, SPA)],
  });

  it('marks a conflict only where a busy date is also assigned', () => {
    expect(listStates(rows[0])).toBe('free busy conflict assigned assigned free');
  });

  it('keeps one member’s dates out of another’s row', () => {
    expect(listStates(rows[1])).toBe('free free free free free free');
  });

  it('never calls an invitee free', () => {
    expect(listStates(rows[2])).toBe('unknown unknown assigned assigned assigned unknown');
  });
});

it('gives a column the event that began before the range', () => {
  const getColumn = createColumnReader({ startDate: '2027-05-08' }, [SPA]);
  expect(getColumn(1)).toEqual({ index: 1, date: '2027-05-09', label: 'Sun 9 May', events: [SPA] });
});

describe('listCrewConflicts', () => {
  const rows = buildRows({
    busyRanges: [
      buildBusyRange(MIA, '2027-05-09', '2027-05-12'),
      buildBusyRange(JO, '2027-05-01', '2027-05-07'),
      buildBusyRange(JO, '2027-05-09', '2027-05-09'),
    ],
    assignments: [buildAssignment(MIA, SPA), buildAssignment(JO, SPA)],
  });

  it('gives one conflict for each member and event, in date order', () => {
    expect(listCrewConflicts(rows, [SPA], '2027-04-27')).toEqual([
      { member: JO, rowIndex: 1, event: SPA, startDate: '2027-05-07', endDate: '2027-05-07' },
      { member: MIA, rowIndex: 0, event: SPA, startDate: '2027-05-09', endDate: '2027-05-09' },
    ]);
  });

  it('ignores dates that have passed', () => {
    expect(listCrewConflicts(rows, [SPA], '2027-05-10')).toEqual([]);
  });

  it('ignores a cancelled event', () => {
    expect(listCrewConflicts(rows, [{ ...SPA, status: 'cancelled' }], '2027-04-27')).toEqual([]);
  });
});

it('puts an event in a second lane only while the first is taken', () => {
  const lanes = assignEventLanes([
    SPA,
    { startDate: '2027-05-09', endDate: '2027-05-10' },
    { startDate: '2027-05-10', endDate: '2027-05-11' },
  ]);
  expect(lanes.map(lane => lane.laneIndex)).toEqual([0, 1, 0]);
});

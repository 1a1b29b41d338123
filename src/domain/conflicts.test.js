import { findConflicts } from './conflicts.js';

function buildEvent(overrides) {
  return {
    id: 'monza',
    status: 'published',
    isAssigned: true,
    startDate: '2027-05-28',
    endDate: '2027-05-30',
    ...overrides,
  };
}

const WORKSHOP = { id: 'workshop', startDate: '2027-05-27', endDate: '2027-05-28' };

it('reports the dates that a block shares with an assigned event', () => {
  expect(findConflicts({ events: [buildEvent()], blocks: [WORKSHOP] })).toMatchObject([
    { startDate: '2027-05-28', endDate: '2027-05-28', event: { id: 'monza' }, block: WORKSHOP },
  ]);
});

it('reports two overlapping events once', () => {
  const misano = buildEvent({ id: 'misano', startDate: '2027-05-30', endDate: '2027-06-01' });
  expect(findConflicts({ events: [misano, buildEvent()], blocks: [] })).toMatchObject([
    { startDate: '2027-05-30', event: { id: 'monza' }, otherEvent: { id: 'misano' } },
  ]);
});

it('reports every event inside a long block', () => {
  const block = { id: 'sabbatical', startDate: '2027-01-01', endDate: '2027-12-31' };
  const events = [
    buildEvent(),
    buildEvent({ id: 'spa', startDate: '2027-07-02', endDate: '2027-07-04' }),
  ];
  const conflicts = findConflicts({ events, blocks: [block] });
  expect(conflicts.map(conflict => conflict.event.id)).toEqual(['monza', 'spa']);
});

it.each([
  ['a cancelled event', { status: 'cancelled' }],
  ['an event that a manager does not attend', { isAssigned: false }],
  ['an event that starts the day after the block', { startDate: '2027-05-29' }],
])('ignores %s', (_, overrides) => {
  expect(findConflicts({ events: [buildEvent(overrides)], blocks: [WORKSHOP] })).toEqual([]);
});

it('ignores blocks that overlap each other', () => {
  expect(findConflicts({ events: [], blocks: [WORKSHOP, { ...WORKSHOP, id: 'b' }] })).toEqual([]);
});

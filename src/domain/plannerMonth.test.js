import { buildPlannerMonth, countHiddenBars } from './plannerMonth.js';

const getDates = (start, end) => ({ startDate: `2027-${start}`, endDate: `2027-${end}` });

function buildEvent(id, start, end, fields) {
  return { id, ...getDates(start, end), status: 'published', isAssigned: true, ...fields };
}

function buildBlock(id, start, end, type = 'timeoff') {
  return { id, ...getDates(start, end), type };
}

function buildMay(rows) {
  return buildPlannerMonth('2027-05', { events: [], blocks: [], legs: [], ...rows });
}

const getLaneIndexes = week =>
  Object.fromEntries(week.bars.map(bar => [bar.entry.key, bar.laneIndex]));

describe('the grid', () => {
  test('runs from the Monday before the month to the Sunday after it', () => {
    const dates = buildMay().weeks.flatMap(week => week.days.map(day => day.date));
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-04-26', '2027-06-06', 42]);
  });

  test('has four weeks for a February that starts on Monday', () => {
    expect(buildPlannerMonth('2027-02', { events: [], blocks: [], legs: [] }).weeks).toHaveLength(
      4,
    );
  });

  test('splits an entry at the end of a week', () => {
    const { weeks } = buildMay({ blocks: [buildBlock('holiday', '05-08', '05-11')] });
    expect([...weeks[1].bars, ...weeks[2].bars]).toMatchObject([
      { columnIndex: 5, columnCount: 2, isStart: true, isEnd: false },
      { columnIndex: 0, columnCount: 2, isStart: false, isEnd: true },
    ]);
  });

  test('gives lanes to attended events, then blocks, then other events', () => {
    const { weeks } = buildMay({
      events: [
        buildEvent('unassigned', '05-26', '05-28', { isAssigned: false }),
        buildEvent('monza', '05-28', '05-30'),
      ],
      blocks: [buildBlock('workshop', '05-27', '05-28')],
    });
    expect(getLaneIndexes(weeks[4])).toEqual({ monza: 0, workshop: 1, unassigned: 2 });
  });

  test('shares a lane between entries on consecutive days', () => {
    const { weeks } = buildMay({
      events: [buildEvent('spa', '05-07', '05-09')],
      blocks: [buildBlock('holiday', '05-03', '05-06')],
    });
    expect(weeks[1].laneCount).toBe(1);
  });

  test('counts the bars past the last lane on each day', () => {
    const blocks = ['05-03', '05-04', '05-05'].map(start => buildBlock(start, start, '05-06'));
    expect(countHiddenBars(buildMay({ blocks }).weeks[1], 1)).toEqual([0, 1, 2, 2, 0, 0, 0]);
  });

  test('marks only the shared days of a conflict', () => {
    const { weeks } = buildMay({
      events: [buildEvent('monza', '05-28', '05-30')],
      blocks: [buildBlock('workshop', '05-27', '05-28')],
    });
    const markedDays = weeks.flatMap(week => week.days).filter(day => day.hasConflict);
    expect(markedDays.map(day => day.date)).toEqual(['2027-05-28']);
  });
});

describe('the lists', () => {
  test('leave out what lies only in the neighbouring months', () => {
    const { entries, conflicts } = buildMay({
      events: [buildEvent('june', '06-04', '06-06')],
      blocks: [buildBlock('spanning', '04-20', '05-01'), buildBlock('later', '06-04', '06-04')],
    });
    expect([entries.map(entry => entry.key), conflicts]).toEqual([['spanning'], []]);
  });

  test('date a leg by the clocks where it departs', () => {
    const legs = [
      { id: 'april', departAt: '2027-05-01T02:00:00.000Z', departTz: 'America/Los_Angeles' },
      { id: 'may', departAt: '2027-04-30T21:00:00.000Z', departTz: 'Asia/Tokyo' },
    ];
    expect(buildMay({ legs }).entries).toMatchObject([{ key: 'may', startDate: '2027-05-01' }]);
  });
});

describe('the totals', () => {
  test('count each day of the month once', () => {
    const { totals } = buildMay({
      events: [buildEvent('first', '04-30', '05-02'), buildEvent('second', '05-02', '05-03')],
      blocks: [
        buildBlock('shop', '05-03', '05-04', 'workshop'),
        buildBlock('off', '05-31', '06-09'),
      ],
    });
    expect(totals).toEqual({ trackDayCount: 3, workshopDayCount: 2, freeDayCount: 26 });
  });

  test('count the days of cancelled and unassigned events as free', () => {
    const { totals } = buildMay({
      events: [
        buildEvent('cancelled', '05-07', '05-09', { status: 'cancelled' }),
        buildEvent('unassigned', '05-14', '05-16', { isAssigned: false }),
      ],
    });
    expect(totals).toMatchObject({ trackDayCount: 0, freeDayCount: 31 });
  });
});

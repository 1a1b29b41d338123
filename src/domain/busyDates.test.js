import fc from 'fast-check';
import { getBusyDates, mergeDateRanges } from './busyDates.js';
import { addDays, listDates } from './calendarDate.js';

const buildRange = (startDay, endDay) => ({
  startDate: `2027-05-${startDay}`,
  endDate: `2027-05-${endDay}`,
});

describe('mergeDateRanges', () => {
  test('joins overlapping, contained and adjacent ranges', () => {
    const ranges = [buildRange(16, 17), buildRange(10, 13), buildRange(11, 11), buildRange(13, 15)];
    expect(mergeDateRanges(ranges)).toEqual([buildRange(10, 17)]);
  });

  test('keeps ranges apart that have a free day between them', () => {
    const ranges = [buildRange(10, 11), buildRange(13, 14)];
    expect(mergeDateRanges(ranges)).toEqual([buildRange(10, 11), buildRange(13, 14)]);
  });

  test('keeps nothing of a block but its dates', () => {
    const block = { ...buildRange(10, 11), type: 'timeoff', reason: 'family' };
    expect(mergeDateRanges([block])).toEqual([buildRange(10, 11)]);
  });
});

describe('getBusyDates', () => {
  test('reports both ends of a queued move, and still shares the old dates', () => {
    expect(
      getBusyDates({ blocks: [buildRange(12, 16)], syncedBlocks: [buildRange(10, 14)] }),
    ).toEqual({
      sharedRanges: [buildRange(10, 14)],
      addedRanges: [buildRange(15, 16)],
      removedRanges: [buildRange(10, 11)],
    });
  });

  test('adds exactly the dates that only the queued blocks cover', () => {
    const blockList = fc.array(
      fc.tuple(fc.nat(40), fc.nat(6)).map(([offset, extraDayCount]) => ({
        startDate: addDays('2027-12-10', offset),
        endDate: addDays('2027-12-10', offset + extraDayCount),
      })),
    );
    const expandRanges = ranges =>
      ranges.flatMap(range => listDates(range.startDate, range.endDate));

    fc.assert(
      fc.property(blockList, blockList, (blocks, syncedBlocks) => {
        const syncedDates = new Set(expandRanges(syncedBlocks));
        const expected = [...new Set(expandRanges(blocks))].filter(date => !syncedDates.has(date));
        const { addedRanges } = getBusyDates({ blocks, syncedBlocks });
        expect(expandRanges(addedRanges)).toEqual(expected.sort());
      }),
      { seed: 1 },
    );
  });
});

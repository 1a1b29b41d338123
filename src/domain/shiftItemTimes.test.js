import {
  buildEventDetail,
  buildMeal,
  buildScheduleItem,
  buildSession,
  getSpaInstant,
} from '../../dev/testing/eventRows.js';
import { listDefaultShiftIds, listShiftCandidates, shiftItemTimes } from './shiftItemTimes.js';
import { buildTimeline } from './timeline.js';

const items = buildTimeline(
  buildEventDetail({
    sessions: [
      buildSession('Practice', '08 09:00', '08 10:00'),
      buildSession('Qualifying', '08 14:00', '08 14:30'),
      buildSession('Race', '09 11:00', '09 17:00'),
    ],
    scheduleItems: [
      buildScheduleItem('Stint 1', '08 23:00'),
      buildScheduleItem('Stint 2', '09 01:00'),
    ],
    meals: [buildMeal('dinner', '08 19:30')],
  }),
);
const listIds = rows => rows.map(row => row.id);
const selectItems = (...ids) => items.filter(item => ids.includes(item.id));

describe('listShiftCandidates', () => {
  it('offers the rest of the day, through the night', () => {
    const { sameDayItems, laterItems } = listShiftCandidates(items, 'Qualifying');
    expect([listIds(sameDayItems), listIds(laterItems)]).toEqual([
      ['Qualifying', 'dinner', 'Stint 1', 'Stint 2'],
      ['Race'],
    ]);
  });

  it('returns null for an item that is gone', () => {
    expect(listShiftCandidates(items, 'deleted')).toBeNull();
  });
});

describe('listDefaultShiftIds', () => {
  it('leaves later meals where they are', () => {
    expect(listDefaultShiftIds(selectItems('Qualifying', 'dinner'))).toEqual(['Qualifying']);
  });

  it('moves a meal that is itself late', () => {
    expect(listDefaultShiftIds(selectItems('dinner', 'Stint 1'))).toEqual(['dinner', 'Stint 1']);
  });
});

describe('shiftItemTimes', () => {
  it('moves the start and the end', () => {
    expect(shiftItemTimes(selectItems('Qualifying'), 25).changes).toEqual([
      {
        entity: 'session',
        operation: 'update',
        entityId: 'Qualifying',
        fields: { startsAt: getSpaInstant('08 14:25'), endsAt: getSpaInstant('08 14:55') },
      },
    ]);
  });

  it('moves an item without an end earlier, across midnight', () => {
    expect(shiftItemTimes(selectItems('Stint 2'), -90).changes[0].fields).toEqual({
      startsAt: getSpaInstant('08 23:30'),
    });
  });

  it('restores the times on undo', () => {
    expect(shiftItemTimes(selectItems('Qualifying'), 25).undoChanges[0].fields).toEqual({
      startsAt: getSpaInstant('08 14:00'),
      endsAt: getSpaInstant('08 14:30'),
    });
  });
});

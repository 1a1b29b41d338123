import { moveEventRows, moveRowTimes } from './moveEventRows';

const BRUSSELS = 'Europe/Brussels';
const NO_ROWS = { sessions: [], scheduleItems: [], meals: [], hotels: [] };

function buildMove(dayCount, toTimeZone = BRUSSELS) {
  return { dayCount, fromTimeZone: BRUSSELS, toTimeZone };
}

describe('moveRowTimes', () => {
  it('keeps wall times across a clock change', () => {
    const row = { startsAt: '2026-03-21T09:00:00.000Z', endsAt: '2026-03-21T10:00:00.000Z' };
    expect(moveRowTimes(row, buildMove(14))).toEqual({
      fields: { startsAt: '2026-04-04T08:00:00.000Z', endsAt: '2026-04-04T09:00:00.000Z' },
      isAdjusted: false,
    });
  });

  it('keeps wall times in another zone', () => {
    const row = { startsAt: '2026-05-08T07:00:00.000Z', endsAt: null };
    expect(moveRowTimes(row, buildMove(0, 'Asia/Tokyo')).fields).toEqual({
      startsAt: '2026-05-08T00:00:00.000Z',
    });
  });

  it('moves a skipped wall time past the gap and keeps the duration', () => {
    const row = { startsAt: '2026-03-22T01:30:00.000Z', endsAt: '2026-03-22T02:15:00.000Z' };
    expect(moveRowTimes(row, buildMove(7))).toEqual({
      fields: { startsAt: '2026-03-29T01:30:00.000Z', endsAt: '2026-03-29T02:15:00.000Z' },
      isAdjusted: true,
    });
  });

  it('takes the first occurrence of a repeated wall time', () => {
    const row = { startsAt: '2026-10-18T00:30:00.000Z' };
    expect(moveRowTimes(row, buildMove(7)).fields.startsAt).toBe('2026-10-25T00:30:00.000Z');
  });

  it('keeps a second occurrence when the target wall time repeats too', () => {
    const row = { startsAt: '2026-10-25T01:30:00.000Z' };
    expect(moveRowTimes(row, buildMove(0, 'Europe/Berlin')).fields.startsAt).toBe(row.startsAt);
  });
});

describe('moveEventRows', () => {
  const hotels = [{ id: 'hotel', checkIn: '2026-05-07', checkOut: '2026-05-10' }];

  it('updates timeline rows and hotel dates', () => {
    const meals = [{ id: 'lunch', startsAt: '2026-05-08T10:30:00.000Z' }];
    expect(moveEventRows({ ...NO_ROWS, meals, hotels }, buildMove(-7)).changes).toEqual([
      {
        entity: 'meal',
        operation: 'update',
        entityId: 'lunch',
        fields: { startsAt: '2026-05-01T10:30:00.000Z' },
      },
      {
        entity: 'hotel',
        operation: 'update',
        entityId: 'hotel',
        fields: { checkIn: '2026-04-30', checkOut: '2026-05-03' },
      },
    ]);
  });

  it('leaves hotels unchanged when only the zone changes', () => {
    expect(moveEventRows({ ...NO_ROWS, hotels }, buildMove(0, 'Asia/Tokyo')).changes).toEqual([]);
  });

  it('counts the rows whose wall time is skipped', () => {
    const meals = [{ id: 'snack', startsAt: '2026-03-22T01:30:00.000Z' }];
    expect(moveEventRows({ ...NO_ROWS, meals }, buildMove(7)).adjustedCount).toBe(1);
  });
});

import { z } from 'zod';
import {
  createWallTimeShape,
  getWallTimeValues,
  resolveWallTime,
  validateWallTime,
} from './wallTime.js';

const BRUSSELS = 'Europe/Brussels';

function buildValues(startDate, startTime, startInstant = '') {
  return { startDate, startTime, startInstant };
}

describe('resolveWallTime', () => {
  it('reads the wall time in the given zone', () => {
    const values = buildValues('2027-04-03', '09:00');
    expect(resolveWallTime(values, 'start', 'Australia/Sydney')).toBe('2027-04-02T22:00:00.000Z');
  });

  it('takes the first occurrence of a repeated time', () => {
    const values = buildValues('2026-10-25', '02:30');
    expect(resolveWallTime(values, 'start', BRUSSELS)).toBe('2026-10-25T00:30:00.000Z');
  });

  it.each(['2026-10-25T01:30:00.000Z', '2026-05-03T10:00:42.500Z'])(
    'keeps the stored instant %s while the time is unchanged',
    instant => {
      const values = getWallTimeValues('start', instant, BRUSSELS);
      expect(resolveWallTime(values, 'start', BRUSSELS)).toBe(instant);
    },
  );

  it('ignores the stored instant after the time changes', () => {
    const values = buildValues('2026-10-25', '02:45', '2026-10-25T01:30:00.000Z');
    expect(resolveWallTime(values, 'start', BRUSSELS)).toBe('2026-10-25T00:45:00.000Z');
  });

  it('ignores the stored instant after the zone changes', () => {
    const values = getWallTimeValues('start', '2026-05-03T10:00:00.000Z', BRUSSELS);
    expect(resolveWallTime(values, 'start', 'Europe/London')).toBe('2026-05-03T11:00:00.000Z');
  });

  it('returns null while the time is empty', () => {
    expect(resolveWallTime(buildValues('2026-05-03', ''), 'start', BRUSSELS)).toBeNull();
  });
});

describe('validateWallTime', () => {
  it('refuses a time that the clocks skip, with the reason', () => {
    const schema = z.object(createWallTimeShape('start')).superRefine((values, context) => {
      validateWallTime(values, 'start', BRUSSELS, context);
    });
    expect(schema.safeParse(buildValues('2026-03-29', '02:30')).error.issues).toMatchObject([
      {
        path: ['startTime'],
        params: { messageKey: 'validation.timeDoesNotExist', time: '02:30', city: 'Brussels' },
      },
    ]);
  });
});

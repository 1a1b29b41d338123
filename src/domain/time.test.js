import {
  formatOffset,
  formatTime,
  getLocalDate,
  getMinutesBetween,
  getWallTimeInstants,
  getZoneCity,
  hasDateEnded,
  isRepeatedWallTime,
} from './time.js';

describe('wall time of an instant', () => {
  it('puts the Las Vegas night race on the venue’s Saturday', () => {
    expect(getLocalDate('2026-11-22T04:00:00.000Z', 'America/Los_Angeles')).toBe('2026-11-21');
  });

  it.each([
    ['2026-03-29T00:59:00.000Z', 'Europe/Berlin', '01:59'],
    ['2026-03-29T01:00:00.000Z', 'Europe/Berlin', '03:00'],
    // Israel changes its clocks exactly at the start of a UTC day.
    ['2026-03-26T23:59:00.000Z', 'Asia/Jerusalem', '01:59'],
    ['2026-03-27T00:00:00.000Z', 'Asia/Jerusalem', '03:00'],
  ])('changes on the minute: %s in %s is %s', (instant, timeZone, expected) => {
    expect(formatTime(instant, timeZone)).toBe(expected);
  });

  it('shows true local time on both sides of a clock change', () => {
    expect(formatTime('2026-03-28T09:00:00.000Z', 'Europe/Berlin')).toBe('10:00');
    expect(formatTime('2026-03-29T08:00:00.000Z', 'Europe/Berlin')).toBe('10:00');
  });

  it('shows a Tokyo time that does not exist in Berlin that night', () => {
    expect(formatTime('2026-03-28T17:30:00.000Z', 'Asia/Tokyo')).toBe('02:30');
  });

  it('shows midnight as 00:00', () => {
    expect(formatTime('2027-05-07T22:00:00.000Z', 'Europe/Brussels')).toBe('00:00');
  });

  it('uses the legacy name of a zone that the phone rejects', () => {
    const { DateTimeFormat } = Intl;
    const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === 'Europe/Kyiv') {
        throw new RangeError('Invalid timezone name!');
      }
      return new DateTimeFormat(locale, options);
    });
    expect(formatTime('2027-05-08T09:00:00.000Z', 'Europe/Kyiv')).toBe('12:00');
    spy.mockRestore();
  });
});

describe('getWallTimeInstants', () => {
  it('gives one instant for an ordinary time', () => {
    expect(getWallTimeInstants('2027-05-08', '09:00', 'Australia/Sydney')).toEqual([
      '2027-05-07T23:00:00.000Z',
    ]);
  });

  it('gives none for a time that a clock change skips', () => {
    expect(getWallTimeInstants('2026-03-29', '02:30', 'Europe/Brussels')).toEqual([]);
  });

  it('gives both occurrences of a repeated time, earliest first', () => {
    expect(getWallTimeInstants('2026-10-25', '02:30', 'Europe/Brussels')).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
    ]);
  });

  it('makes Calais 12:20 to Folkestone 11:55 a 35-minute crossing', () => {
    const [departAt] = getWallTimeInstants('2027-05-08', '12:20', 'Europe/Paris');
    const [arriveAt] = getWallTimeInstants('2027-05-08', '11:55', 'Europe/London');
    expect(getMinutesBetween(departAt, arriveAt)).toBe(35);
  });
});

it.each([
  ['2026-10-25T00:30:00.000Z', true],
  ['2026-10-25T02:30:00.000Z', false],
])('isRepeatedWallTime of %s in Brussels is %s', (instant, expected) => {
  expect(isRepeatedWallTime(instant, 'Europe/Brussels')).toBe(expected);
});

it.each([
  ['Europe/Brussels', 'UTC+2'],
  ['Asia/Kolkata', 'UTC+5:30'],
  ['America/St_Johns', 'UTC−2:30'],
  ['Atlantic/Reykjavik', 'UTC'],
])('formats the May offset of %s as %s', (timeZone, expected) => {
  expect(formatOffset('2027-05-08T09:00:30.500Z', timeZone)).toBe(expected);
});

it('names a zone by its city', () => {
  expect(getZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

it.each([
  ['2027-05-01T00:00:00.000Z', 'Europe/Brussels', false],
  ['2027-05-09T09:59:00.000Z', 'Pacific/Kiritimati', false],
  ['2027-05-09T10:00:00.000Z', 'Pacific/Kiritimati', true],
  ['2027-05-10T10:59:00.000Z', 'Pacific/Pago_Pago', false],
  ['2027-05-10T11:00:00.000Z', 'Pacific/Pago_Pago', true],
  ['2027-06-01T00:00:00.000Z', 'Europe/Brussels', true],
])('at %s in %s, reports the end of 9 May as %s', (now, timeZone, expected) => {
  expect(hasDateEnded('2027-05-09', now, timeZone)).toBe(expected);
});

import {
  estimateArrival,
  getAdjustedArrivalDate,
  getDurationMinutes,
  getLegFields,
  getLegValues,
  getNewLegValues,
  getOvernightArrivalDate,
  getParentDefaults,
  getReturnValues,
  ownLegFormSchema,
  teamBookingFormSchema,
} from './travelLegForm.js';

const homeTimeZone = 'Europe/Paris';
const FUJI = { startDate: '2027-10-01', endDate: '2027-10-03', venueTz: 'Asia/Tokyo' };

/** Calais 12:20 to Folkestone 11:55 on 6 May 2027. */
function buildValues(values) {
  return {
    ...getNewLegValues({ homeTimeZone }),
    parentId: null,
    fromText: 'Calais',
    toText: 'Folkestone',
    departDate: '2027-05-06',
    departTime: '12:20',
    arriveDate: '2027-05-06',
    arriveTime: '11:55',
    arriveTz: 'Europe/London',
    ...values,
  };
}

function listIssues(values, schema = ownLegFormSchema) {
  const issues = schema.safeParse(buildValues(values)).error?.issues ?? [];
  return issues.map(({ path, params }) => [path[0], params?.messageKey]);
}

describe('validation', () => {
  test('accepts Calais 12:20 to Folkestone 11:55, which takes 35 minutes', () => {
    expect([listIssues(), getDurationMinutes(buildValues())]).toEqual([[], 35]);
  });

  test('accepts an arrival at the instant of departure', () => {
    expect(listIssues({ arriveTime: '11:20' })).toEqual([]);
  });

  test('accepts an arrival on the previous date, across the date line', () => {
    const values = { departTz: 'Pacific/Auckland', arriveTz: 'Pacific/Honolulu' };
    expect(listIssues({ ...values, arriveDate: '2027-05-05', arriveTime: '23:00' })).toEqual([]);
  });

  test('rejects an arrival before the departure', () => {
    expect(listIssues({ arriveTime: '11:19' })).toEqual([['arriveTime', 'travel.arrivalTooEarly']]);
  });

  test('rejects a departure at a time that the clocks skip', () => {
    const values = { departDate: '2026-03-29', departTime: '02:30', departTz: 'Europe/Brussels' };
    expect(listIssues(values)).toEqual([['departTime', 'validation.timeDoesNotExist']]);
  });

  test('rejects a team booking without travellers', () => {
    expect(listIssues({ membershipIds: [] }, teamBookingFormSchema)).toEqual([
      ['membershipIds', 'travel.travellerRequired'],
    ]);
  });
});

test('an unedited leg keeps its instants, also in the second occurrence of a repeated hour', () => {
  const leg = {
    ...getLegFields(buildValues()),
    departAt: '2027-10-31T01:30:00.000Z',
    arriveAt: '2027-10-31T02:05:00.000Z',
  };
  expect(getLegFields(getLegValues(leg))).toEqual(leg);
});

describe('defaults', () => {
  test('lead from home to the venue on the day before an event', () => {
    expect(getNewLegValues({ parent: FUJI, homeTimeZone })).toMatchObject({
      departDate: '2027-09-30',
      departTz: 'Europe/Paris',
      arriveTz: 'Asia/Tokyo',
    });
  });

  test('follow an event that is attached later', () => {
    const values = getNewLegValues({ homeTimeZone });
    expect(getParentDefaults(values, { parent: FUJI, homeTimeZone })).toEqual({
      departDate: '2027-09-30',
      arriveDate: '2027-09-30',
      arriveTz: 'Asia/Tokyo',
    });
  });

  test('never replace what the user has entered', () => {
    const values = buildValues({ departTime: '', arriveTime: '' });
    expect(getParentDefaults(values, { parent: FUJI, homeTimeZone })).toEqual({});
  });

  test('open the arrival picker after the departure, on the clocks of the destination', () => {
    expect(estimateArrival(buildValues())).toEqual({ date: '2027-05-06', time: '12:50' });
  });

  test('keep an overnight leg overnight when its departure date moves', () => {
    const values = { departDate: '2027-05-31', arriveDate: '2027-05-07' };
    expect(getAdjustedArrivalDate(values, '2027-05-06')).toBe('2027-06-01');
  });

  test('offer the next day for an arrival before the departure', () => {
    expect(getOvernightArrivalDate(buildValues({ arriveTime: '06:00' }))).toBe('2027-05-07');
  });

  test('offer no other day for a valid arrival', () => {
    expect(getOvernightArrivalDate(buildValues())).toBeNull();
  });
});

describe('getReturnValues', () => {
  test('swaps the ends, keeps the booking and leaves on the last day of the event', () => {
    expect(getReturnValues(buildValues({ bookingRef: 'K7Q', note: '14C' }), FUJI)).toMatchObject({
      fromText: 'Folkestone',
      departTz: 'Europe/London',
      departDate: '2027-10-03',
      departTime: '',
      toText: 'Calais',
      arriveTz: 'Europe/Paris',
      bookingRef: 'K7Q',
      note: '',
    });
  });

  test('leaves on the day of arrival when the leg is not attached', () => {
    expect(getReturnValues(buildValues()).departDate).toBe('2027-05-06');
  });
});

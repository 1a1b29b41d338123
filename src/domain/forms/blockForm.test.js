import {
  blockFormSchema,
  getAdjustedEndDate,
  getBlockFields,
  getNewBlockValues,
} from './blockForm.js';

const parseBlock = values =>
  blockFormSchema.safeParse({ ...getNewBlockValues('2027-05-03'), ...values });

const listInvalidFields = values =>
  parseBlock(values).error?.issues.map(({ path }) => path[0]) ?? [];

describe('blockFormSchema', () => {
  test.each([
    ['a single day', {}],
    ['366 days', { endDate: '2028-05-02' }],
    ['a reason of 200 emoji', { reason: '🏁'.repeat(200) }],
    [
      'a night shift',
      { endDate: '2027-05-04', allDay: false, startTime: '22:00', endTime: '06:00' },
    ],
    ['any times while all day', { startTime: '22:00', endTime: '06:00' }],
  ])('accepts %s', (_, values) => {
    expect(listInvalidFields(values)).toEqual([]);
  });

  test.each([
    ['an end date before the start', { endDate: '2027-05-01' }, 'endDate'],
    ['367 days', { endDate: '2028-05-03' }, 'endDate'],
    ['a reason of 201 characters', { reason: 'a'.repeat(201) }, 'reason'],
    ['equal times on one day', { allDay: false, endTime: '09:00' }, 'endTime'],
  ])('rejects %s', (_, values, fieldName) => {
    expect(listInvalidFields(values)).toEqual([fieldName]);
  });
});

describe('getBlockFields', () => {
  test('stores the tapped date, with no times and no blank reason', () => {
    expect(getBlockFields(parseBlock({ reason: '  ' }).data)).toEqual({
      type: 'timeoff',
      startDate: '2027-05-03',
      endDate: '2027-05-03',
      allDay: true,
      startTime: null,
      endTime: null,
      reason: null,
    });
  });

  test('stores the times of a block that is not all day', () => {
    expect(getBlockFields(parseBlock({ allDay: false }).data)).toMatchObject({
      startTime: '09:00',
      endTime: '17:00',
    });
  });
});

describe('getAdjustedEndDate', () => {
  test.each([
    ['keeps an end that is still valid', '2027-05-03', '2027-05-04', '2027-05-05'],
    ['keeps the length when the start passes the end', '2027-05-03', '2027-05-30', '2027-06-01'],
    ['makes one day of a range that was invalid', '2027-05-08', '2027-05-10', '2027-05-10'],
  ])('%s', (_, previousStartDate, startDate, expected) => {
    expect(getAdjustedEndDate({ startDate, endDate: '2027-05-05' }, previousStartDate)).toBe(
      expected,
    );
  });
});

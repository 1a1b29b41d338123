import {
  createItemChanges,
  createItemFormSchema,
  getItemFields,
  getItemValues,
} from './itemForm.js';

const BRUSSELS = 'Europe/Brussels';
const ITEM = {
  title: 'Race',
  kind: 'race',
  location: '',
  note: '',
  isTimeConfirmed: true,
  assigneeIds: [],
  needsAssignee: false,
  startsAt: '2027-05-08T14:00:00.000Z',
  endsAt: '2027-05-09T14:00:00.000Z',
};
const NO_END = { endDate: '', endTime: '', endInstant: '' };

function buildValues(entity, edits) {
  return { ...getItemValues(entity, ITEM, BRUSSELS), ...edits };
}

function listInvalidFields(entity, edits) {
  const { error } = createItemFormSchema(entity, BRUSSELS).safeParse(buildValues(entity, edits));
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

describe('createItemFormSchema', () => {
  it('accepts a 24-hour race', () => {
    expect(listInvalidFields('session')).toEqual([]);
  });

  it('refuses an end at the start', () => {
    expect(listInvalidFields('session', { endDate: '2027-05-08' })).toEqual(['endTime']);
  });

  it('reports an end on an earlier day at the end date', () => {
    expect(listInvalidFields('session', { endDate: '2027-05-07' })).toEqual(['endDate']);
  });

  it('refuses an end in the wrong year', () => {
    expect(listInvalidFields('session', { endDate: '2028-05-09' })).toEqual(['endDate']);
  });

  it('requires the end of a session', () => {
    expect(listInvalidFields('session', NO_END)).toEqual(['endDate', 'endTime']);
  });

  it('accepts a schedule item without an end', () => {
    expect(listInvalidFields('scheduleItem', NO_END)).toEqual([]);
  });

  it('refuses a note past 1,000 characters', () => {
    expect(listInvalidFields('session', { note: 'x'.repeat(1001) })).toEqual(['note']);
  });
});

describe('getItemFields', () => {
  it('gives a meal only the fields of a meal', () => {
    expect(getItemFields('meal', buildValues('meal', { kind: 'lunch' }), BRUSSELS)).toEqual({
      kind: 'lunch',
      location: '',
      note: '',
      startsAt: '2027-05-08T14:00:00.000Z',
    });
  });

  it('clears needsAssignee once an item has an assignee', () => {
    const values = buildValues('scheduleItem', { needsAssignee: true, assigneeIds: ['ada'] });
    expect(getItemFields('scheduleItem', values, BRUSSELS).needsAssignee).toBe(false);
  });
});

describe('createItemChanges', () => {
  const event = { id: 'event', venueTz: BRUSSELS, endDate: '2026-03-29' };
  const listStarts = (startsAt, isRepeatedDaily) =>
    createItemChanges('meal', { startsAt }, { event, isRepeatedDaily }).map(
      change => change.fields.startsAt,
    );

  it('repeats at the same wall time across a clock change', () => {
    expect(listStarts('2026-03-28T06:00:00.000Z', true)).toEqual([
      '2026-03-28T06:00:00.000Z',
      '2026-03-29T05:00:00.000Z',
    ]);
  });

  it('creates one item when it starts after the last event day', () => {
    expect(listStarts('2026-04-02T06:00:00.000Z', true)).toEqual(['2026-04-02T06:00:00.000Z']);
  });

  it('keeps the exact instant of a single item', () => {
    expect(listStarts('2026-10-25T01:30:00.000Z', false)).toEqual(['2026-10-25T01:30:00.000Z']);
  });
});

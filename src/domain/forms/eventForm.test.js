import {
  createEventChange,
  eventFormSchema,
  getEventUpdate,
  getEventValues,
  getFollowingEndDate,
} from './eventForm.js';

const EVENT = {
  id: 'event',
  name: '6 Hours of Spa',
  venueName: 'Spa',
  venueAddress: '',
  venueLat: 50.43721234,
  venueLng: 5.9714,
  venueTz: 'Europe/Brussels',
  startDate: '2027-05-07',
  endDate: '2027-05-09',
};
const MEAL = { id: 'meal', startsAt: '2027-05-08T10:30:00.000Z' };
const INITIAL_VALUES = getEventValues(EVENT);
const NEXT_WEEK = { startDate: '2027-05-14', endDate: '2027-05-16' };

function listIssues(edits) {
  const issues = eventFormSchema.safeParse({ ...INITIAL_VALUES, ...edits }).error?.issues ?? [];
  return issues.map(issue => [issue.path[0], issue.params?.messageKey ?? issue.code]);
}

function getFieldsByRowId(edits, storedEvent = EVENT) {
  const { changes } = getEventUpdate(
    { ...INITIAL_VALUES, ...edits },
    {
      initialValues: INITIAL_VALUES,
      eventDetail: {
        event: storedEvent,
        sessions: [],
        scheduleItems: [],
        meals: [MEAL],
        hotels: [],
      },
    },
  );
  return Object.fromEntries(changes.map(change => [change.entityId, change.fields]));
}

describe('eventFormSchema', () => {
  it('accepts 14 days', () => {
    expect(listIssues({ endDate: '2027-05-20' })).toEqual([]);
  });

  it('refuses 15 days', () => {
    expect(listIssues({ endDate: '2027-05-21' })).toEqual([['endDate', 'event.editor.tooLong']]);
  });

  it('reports an end before the start while the name is still empty', () => {
    expect(listIssues({ name: '', endDate: '2027-05-06' })).toEqual([
      ['name', 'too_small'],
      ['endDate', 'validation.endDateBeforeStart'],
    ]);
  });

  it('requires a zone', () => {
    expect(listIssues({ venueTz: '' })).toEqual([['venueTz', 'too_small']]);
  });

  it('refuses a pin that it cannot read', () => {
    expect(listIssues({ pinText: 'Eau Rouge' })).toEqual([['pinText', 'event.venue.pinInvalid']]);
  });
});

describe('getFollowingEndDate', () => {
  it.each([
    ['proposes a weekend at first', '', '', '2027-05-16'],
    ['keeps the length', '2027-05-07', '2027-05-10', '2027-05-17'],
    ['keeps an end date that was picked first', '', '2027-05-15', '2027-05-15'],
    ['keeps the end date when the start is corrected', '2027-06-14', '2027-05-15', '2027-05-15'],
  ])('%s', (_, previousStartDate, endDate, expectedDate) => {
    const values = { startDate: '2027-05-14', endDate };
    expect(getFollowingEndDate(values, previousStartDate)).toBe(expectedDate);
  });
});

describe('createEventChange', () => {
  it.each([
    ['team', 'draft'],
    [undefined, 'published'],
  ])('creates an event with teamId %s as %s', (teamId, expectedStatus) => {
    const change = createEventChange(INITIAL_VALUES, { eventId: 'event', teamId });
    expect(change.fields.status).toBe(expectedStatus);
  });
});

describe('getEventUpdate', () => {
  it('sends only the edited field when a sync has moved the event meanwhile', () => {
    const storedEvent = { ...EVENT, ...NEXT_WEEK, venueTz: 'Europe/London' };
    expect(getFieldsByRowId({ name: 'Spa' }, storedEvent)).toEqual({ event: { name: 'Spa' } });
  });

  it('moves the items with the dates', () => {
    expect(getFieldsByRowId(NEXT_WEEK).meal).toEqual({ startsAt: '2027-05-15T10:30:00.000Z' });
  });

  it('leaves the items when the user declines', () => {
    expect(getFieldsByRowId({ ...NEXT_WEEK, shouldMoveItems: false })).toEqual({
      event: NEXT_WEEK,
    });
  });

  it('leaves the items when the event only gains a day', () => {
    expect(getFieldsByRowId({ startDate: '2027-05-06' }).meal).toBeUndefined();
  });

  it.each([
    ['gains', { startDate: '2027-05-06', endDate: '2027-05-10' }],
    ['loses', { startDate: '2027-05-08', endDate: '2027-05-08' }],
  ])('leaves the items when the event %s a day at each end', (_, dates) => {
    expect(getFieldsByRowId(dates)).toEqual({ event: dates });
  });

  it('keeps wall times in a new zone', () => {
    expect(getFieldsByRowId({ venueTz: 'Europe/London' }).meal).toEqual({
      startsAt: '2027-05-08T11:30:00.000Z',
    });
  });

  it('keeps instants in a new zone when the user declines', () => {
    const edits = { venueTz: 'Europe/London', shouldKeepWallTimes: false };
    expect(getFieldsByRowId(edits)).toEqual({ event: { venueTz: 'Europe/London' } });
  });

  it('sends both coordinates when one changes', () => {
    expect(getFieldsByRowId({ pinText: '50.5, 5.9714' }).event).toEqual({
      venueLat: 50.5,
      venueLng: 5.9714,
    });
  });

  it('removes the pin', () => {
    expect(getFieldsByRowId({ pinText: '' }).event).toEqual({ venueLat: null, venueLng: null });
  });
});

import {
  buildTimeline,
  findNextItems,
  formatArrivalTime,
  formatTabTime,
  getDefaultDayTab,
  getLastItemBoundary,
  isItemRunning,
  listDayItems,
  listDayOffsets,
  listDayTabs,
} from './timeline.js';

const SPA = { venueTz: 'Europe/Brussels', startDate: '2027-05-07', endDate: '2027-05-09' };

function buildItems({ event = SPA, changes, ...rows }) {
  const detail = { sessions: [], scheduleItems: [], meals: [], ...rows };
  return buildTimeline({ ...detail, event, membership: { id: 'me' } }, changes);
}

/** Times are UTC, two hours behind Spa. */
function buildRow(id, start, end, overrides) {
  const toInstant = dayAndTime => dayAndTime && `2027-05-${dayAndTime}:00.000Z`;
  return { id, startsAt: toInstant(start), endsAt: toInstant(end), ...overrides };
}

const listIds = items => items.map(item => item.id);

describe('buildTimeline', () => {
  it('merges sessions, schedule items and meals in time order', () => {
    const items = buildItems({
      sessions: [buildRow('qualifying', '08T12:00', '08T12:30')],
      scheduleItems: [buildRow('briefing', '08T07:00', null, { assigneeIds: [] })],
      meals: [buildRow('lunch', '08T10:30')],
    });
    expect(listIds(items)).toEqual(['briefing', 'lunch', 'qualifying']);
  });

  it.each([
    [['me', 'other'], { isMine: true, isForOthers: false }],
    [['other'], { isMine: false, isForOthers: true }],
    [[], { isMine: false, isForOthers: false }],
  ])('classifies an item assigned to %j', (assigneeIds, expected) => {
    const scheduleItems = [buildRow('item', '08T07:00', null, { assigneeIds })];
    expect(buildItems({ scheduleItems })[0]).toMatchObject(expected);
  });

  it('does not give the whole crew an item whose last assignee left the team', () => {
    const row = buildRow('item', '08T07:00', null, { assigneeIds: [], needsAssignee: true });
    expect(buildItems({ scheduleItems: [row] })[0].isForOthers).toBe(true);
  });

  it('keeps a removed item until its change is acknowledged', () => {
    const previous = buildRow('warmUp', '08T07:00', '08T07:20');
    const changes = [{ entity: 'session', entityId: 'warmUp', kind: 'removed', previous }];
    expect(buildItems({ changes })).toMatchObject([{ id: 'warmUp', isRemoved: true }]);
  });
});

describe('days', () => {
  it('adds a tab for a date outside the event that has an item', () => {
    const items = buildItems({ meals: [buildRow('dinner', '05T18:00')] });
    expect(listDayTabs(SPA, items)).toEqual([
      '2027-05-05',
      '2027-05-07',
      '2027-05-08',
      '2027-05-09',
    ]);
  });

  it.each([
    ['2027-05-07T22:30:00.000Z', '2027-05-08'],
    ['2027-05-20T10:00:00.000Z', '2027-05-07'],
  ])('opens at %s on %s', (now, expected) => {
    expect(getDefaultDayTab(SPA, listDayTabs(SPA, []), now)).toBe(expected);
  });

  it.each(['2027-05-08', '2027-05-09'])('lists a 24-hour race on %s', date => {
    const items = buildItems({ sessions: [buildRow('race', '08T14:00', '09T14:00')] });
    expect(listIds(listDayItems(items, { date }))).toEqual(['race']);
  });

  it('does not list an item that ends at 00:00 on the next day', () => {
    const items = buildItems({ sessions: [buildRow('night', '08T20:00', '08T22:00')] });
    expect(listDayItems(items, { date: '2027-05-09' })).toEqual([]);
  });

  it('hides only the items of others under "Only mine"', () => {
    const items = buildItems({
      scheduleItems: [
        buildRow('wholeCrew', '08T07:00', null, { assigneeIds: [] }),
        buildRow('others', '08T08:00', null, { assigneeIds: ['other'] }),
        buildRow('mine', '08T09:00', null, { assigneeIds: ['me'] }),
      ],
    });
    const dayItems = listDayItems(items, { date: '2027-05-08', isOnlyMine: true });
    expect(listIds(dayItems)).toEqual(['wholeCrew', 'mine']);
  });

  it('gives both offsets on the day that the clocks change', () => {
    const zones = { venueTz: 'Australia/Melbourne', timeZone: 'Australia/Melbourne' };
    expect(listDayOffsets('2027-04-04', zones)).toEqual(['UTC+11', 'UTC+10']);
  });

  it.each([
    ['2027-03-27', ['UTC+1']],
    ['2027-03-28', ['UTC+1', 'UTC+2']],
    ['2027-03-29', ['UTC+2']],
  ])('gives the offsets of %s in Brussels', (date, expected) => {
    const zones = { venueTz: 'Europe/Brussels', timeZone: 'Europe/Brussels' };
    expect(listDayOffsets(date, zones)).toEqual(expected);
  });
});

describe('formatTabTime', () => {
  it.each([
    ['America/Los_Angeles', '20:00'],
    ['Europe/Brussels', '05:00 +1'],
  ])('shows the Las Vegas race on its Saturday tab in %s as %s', (timeZone, expected) => {
    const options = { timeZone, tabDate: '2026-11-21' };
    expect(formatTabTime('2026-11-22T04:00:00.000Z', options)).toBe(expected);
  });

  it('marks a home time on the previous date', () => {
    const options = { timeZone: 'America/Los_Angeles', tabDate: '2027-05-08' };
    expect(formatTabTime('2027-05-08T06:00:00.000Z', options)).toBe('23:00 −1');
  });

  it('adds the offset to a repeated time', () => {
    const options = { timeZone: 'Europe/Brussels', tabDate: '2026-10-25' };
    expect(formatTabTime('2026-10-25T01:30:00.000Z', options)).toBe('02:30 UTC+1');
  });
});

describe('what is next', () => {
  const items = buildItems({
    sessions: [buildRow('race', '08T14:00', '09T14:00')],
    scheduleItems: [
      buildRow('tyres', '08T13:00', '08T13:30', { assigneeIds: ['other'] }),
      buildRow('stint', '08T20:00', '08T22:00', { assigneeIds: ['me'] }),
    ],
    meals: [buildRow('breakfast', '09T05:00')],
  });

  it('shows a 24-hour race as running at 01:38', () => {
    expect(isItemRunning(items[1], '2027-05-08T23:38:00.000Z')).toBe(true);
  });

  it('skips the items of others and names the next assigned item too', () => {
    expect(findNextItems(items, '2027-05-08T12:00:00.000Z')).toMatchObject({
      primary: { id: 'race' },
      secondary: { id: 'stint' },
    });
  });

  it('stays on an assigned item while it runs', () => {
    expect(findNextItems(items, '2027-05-08T20:05:00.000Z')).toMatchObject({
      primary: { id: 'stint' },
      secondary: { id: 'breakfast' },
    });
  });

  it('falls back to the running session when nothing follows', () => {
    expect(findNextItems(items, '2027-05-09T10:00:00.000Z').primary.id).toBe('race');
  });

  it('has nothing after the last item', () => {
    expect(findNextItems(items, '2027-05-09T14:00:00.000Z').primary).toBeUndefined();
  });
});

describe('getLastItemBoundary', () => {
  const items = buildItems({
    sessions: [buildRow('race', '08T08:00', '08T14:00')],
    meals: [buildRow('lunch', '08T10:30', null)],
  });

  it.each([
    ['2027-05-08T07:59:00.000Z', ''],
    ['2027-05-08T08:00:00.000Z', '2027-05-08T08:00:00.000Z'],
    ['2027-05-08T13:59:00.000Z', '2027-05-08T10:30:00.000Z'],
    ['2027-05-08T18:00:00.000Z', '2027-05-08T14:00:00.000Z'],
  ])('at %s is "%s"', (now, expected) => {
    expect(getLastItemBoundary(items, now)).toBe(expected);
  });
});

it('dates an arrival from the local date of the departure', () => {
  const leg = {
    departAt: '2027-05-06T10:00:00.000Z',
    departTz: 'Europe/Berlin',
    arriveAt: '2027-05-06T22:30:00.000Z',
    arriveTz: 'Asia/Tokyo',
  };
  expect(formatArrivalTime(leg)).toBe('07:30 +1');
});

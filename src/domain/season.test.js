import { ALL_TEAMS_FILTER, buildSeason, PERSONAL_FILTER } from './season.js';

function buildEvent(id, startDate, endDate, overrides) {
  const defaults = { teamId: 'nordlicht', status: 'published', isAssigned: true };
  return { id, startDate, endDate, venueTz: 'Europe/Brussels', ...defaults, ...overrides };
}

function getSeason(overrides) {
  return buildSeason({
    events: [],
    blocks: [],
    filter: ALL_TEAMS_FILTER,
    isPastShown: false,
    clock: { now: '2027-04-27T10:00:00.000Z', deviceTimeZone: 'Europe/Berlin' },
    ...overrides,
  });
}

const listRowKeys = overrides => getSeason(overrides).rows.map(row => row.key);

const IMOLA = buildEvent('imola', '2027-04-16', '2027-04-18');
const SPA = buildEvent('spa', '2027-05-07', '2027-05-09');
const MISANO = buildEvent('misano', '2027-06-04', '2027-06-06', { teamId: 'corsa' });
const TIME_OFF = { id: 'timeOff', startDate: '2027-05-03', endDate: '2027-05-07' };

describe('rows', () => {
  it('groups events and blocks by month in date order', () => {
    expect(listRowKeys({ events: [SPA, MISANO], blocks: [TIME_OFF] })).toEqual([
      '2027-05',
      'timeOff',
      'spa',
      '2027-06',
      'misano',
    ]);
  });

  it('hides a finished event', () => {
    expect(listRowKeys({ events: [IMOLA, SPA] })).toEqual(['2027-05', 'spa']);
  });

  it('shows a finished event when the past is shown', () => {
    expect(listRowKeys({ events: [IMOLA], isPastShown: true })).toEqual(['2027-04', 'imola']);
  });

  it('keeps an event that is over on the device but not at the venue', () => {
    const event = buildEvent('vegas', '2027-04-24', '2027-04-26', {
      venueTz: 'America/Los_Angeles',
    });
    const clock = { now: '2027-04-27T04:00:00.000Z', deviceTimeZone: 'Europe/Berlin' };
    expect(listRowKeys({ events: [event], clock })).toContain('vegas');
  });

  it('shows only the chosen team', () => {
    const input = { events: [SPA, MISANO], blocks: [TIME_OFF], filter: 'corsa' };
    expect(listRowKeys(input)).toEqual(['2027-06', 'misano']);
  });

  it('shows blocks under the personal filter', () => {
    const input = { events: [SPA], blocks: [TIME_OFF], filter: PERSONAL_FILTER };
    expect(listRowKeys(input)).toEqual(['2027-05', 'timeOff']);
  });

  it('keeps the conflict with a block that the filter hides', () => {
    const { rows } = getSeason({ events: [SPA], blocks: [TIME_OFF], filter: 'nordlicht' });
    expect(rows[1].conflicts).toMatchObject([{ block: { id: 'timeOff' } }]);
  });

  it('counts a date with two events as one day at the track', () => {
    const events = [SPA, buildEvent('test', '2027-05-09', '2027-05-10')];
    expect(getSeason({ events }).rows[0].trackDayCount).toBe(4);
  });
});

describe('next event', () => {
  it.each(['cancelled', 'draft'])('skips a %s event, whose row stays', status => {
    const { nextEvent, rows } = getSeason({ events: [{ ...SPA, status }, MISANO] });
    expect(nextEvent.id).toBe('misano');
    expect(rows[1].key).toBe('spa');
  });

  it('prefers the live event that the user attends', () => {
    const events = [
      buildEvent('managed', '2027-04-26', '2027-04-28', { isAssigned: false }),
      buildEvent('attended', '2027-04-27', '2027-04-28'),
    ];
    expect(getSeason({ events }).nextEvent.id).toBe('attended');
  });
});

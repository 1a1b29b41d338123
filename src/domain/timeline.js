import { getDaysBetween, isDateInRange, listDates } from './calendarDate.js';
import {
  addMinutes,
  formatOffset,
  getLocalDate,
  getWallTime,
  getWallTimeInstants,
  isRepeatedWallTime,
} from './time.js';

/**
 * @typedef {object} TimelineItem A session, schedule item or meal row, with these additions.
 * @property {'session' | 'scheduleItem' | 'meal'} entity
 * @property {string} startDate First venue date that the item touches.
 * @property {string} endDate Last venue date that it touches.
 * @property {boolean} isMine Assigned to the member by name.
 * @property {boolean} isForOthers Not the member's, and not the whole crew's either.
 * @property {object} [change] Its change mark, from `useEventChanges`.
 * @property {boolean} isRemoved Deleted, and shown until the user acknowledges that.
 */

export const ROWS_KEY_BY_ENTITY = {
  session: 'sessions',
  scheduleItem: 'scheduleItems',
  meal: 'meals',
};

function createItem(entity, row, { venueTz, membershipId, change }) {
  const assigneeIds = row.assigneeIds ?? [];
  const isMine = assigneeIds.includes(membershipId);
  // An item that ends at 00:00 does not touch the next day.
  const lastMinute = row.endsAt ? addMinutes(row.endsAt, -1) : row.startsAt;
  return {
    ...row,
    entity,
    startDate: getLocalDate(row.startsAt, venueTz),
    endDate: getLocalDate(lastMinute > row.startsAt ? lastMinute : row.startsAt, venueTz),
    isTimeConfirmed: row.isTimeConfirmed ?? true,
    isMine,
    isForOthers: Boolean(row.needsAssignee) || (assigneeIds.length > 0 && !isMine),
    change,
    isRemoved: change?.kind === 'removed',
  };
}

/** @returns {TimelineItem[]} The three sources of an event's detail, merged in time order. */
export function buildTimeline(detail, changes = []) {
  const context = { venueTz: detail.event.venueTz, membershipId: detail.membership?.id };
  const changeById = new Map(changes.map(change => [change.entityId, change]));
  const items = Object.entries(ROWS_KEY_BY_ENTITY).flatMap(([entity, rowsKey]) => {
    const removedRows = changes
      .filter(change => change.entity === entity && change.kind === 'removed')
      .map(change => change.previous);
    return [...detail[rowsKey], ...removedRows].map(row =>
      createItem(entity, row, { ...context, change: changeById.get(row.id) }),
    );
  });
  return items.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

/** Every day of the event, and any other venue date that has an item. */
export function listDayTabs(event, items) {
  const dates = [event, ...items].flatMap(range => listDates(range.startDate, range.endDate));
  return [...new Set(dates)].sort();
}

/** The venue's today when it has a tab, otherwise the event's first day. */
export function getDefaultDayTab(event, dayTabs, now) {
  const venueDate = getLocalDate(now, event.venueTz);
  return dayTabs.includes(venueDate) ? venueDate : event.startDate;
}

export function listDayItems(items, { date, isOnlyMine }) {
  return items.filter(item => isDateInRange(date, item) && !(isOnlyMine && item.isForOthers));
}

export function isItemRunning(item, now) {
  return !item.isRemoved && Boolean(item.endsAt) && item.startsAt <= now && now < item.endsAt;
}

/**
 * The last instant up to `now` at which an item started or ended, or '' before the first. Each item
 * has the same state at that instant as at `now`.
 */
export function getLastItemBoundary(items, now) {
  return items
    .flatMap(item => [item.startsAt, item.endsAt])
    .reduce((last, instant) => (instant && instant <= now && instant > last ? instant : last), '');
}

/**
 * Where the member has to be. `primary` is their own running item, or else the next item that
 * concerns them; `secondary` keeps a nearer or an assigned item from being hidden by it.
 *
 * @returns {{ primary?: TimelineItem, secondary?: TimelineItem }}
 */
export function findNextItems(items, now) {
  const relevantItems = items.filter(item => !item.isForOthers && !item.isRemoved);
  const runningItems = relevantItems.filter(item => isItemRunning(item, now));
  const upcomingItems = relevantItems.filter(item => item.startsAt > now);
  const [nextItem] = upcomingItems;
  const ownRunningItem = runningItems.find(item => item.isMine);
  if (ownRunningItem || !nextItem) {
    return { primary: ownRunningItem ?? runningItems[0], secondary: nextItem };
  }
  const secondary = nextItem.isMine ? undefined : upcomingItems.find(item => item.isMine);
  return { primary: nextItem, secondary };
}

/**
 * An instant as it reads on the tab of the venue date `tabDate`.
 *
 * @returns {{ time: string, suffix: string }} `suffix` is `+1` or `−1` for a time on another date,
 *   followed by the offset where a clock change repeats the time.
 */
export function getTabTime(instant, { timeZone, tabDate }) {
  const { date, time } = getWallTime(instant, timeZone);
  const dayOffset = getDaysBetween(tabDate, date);
  const suffixParts = [
    dayOffset !== 0 && `${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`,
    isRepeatedWallTime(instant, timeZone) && formatOffset(instant, timeZone),
  ];
  return { time, suffix: suffixParts.filter(Boolean).join(' ') };
}

/** `getTabTime` as one string: `05:00 +1`. */
export function formatTabTime(instant, options) {
  const { time, suffix } = getTabTime(instant, options);
  return suffix ? `${time} ${suffix}` : time;
}

/** A leg's arrival in its own zone, relative to the date on which it departs: `07:30 +1`. */
export function formatArrivalTime({ departAt, departTz, arriveAt, arriveTz }) {
  return formatTabTime(arriveAt, { timeZone: arriveTz, tabDate: getLocalDate(departAt, departTz) });
}

/** The offsets of `timeZone` during the venue date `date`: two on the day that its clocks change. */
export function listDayOffsets(date, { venueTz, timeZone }) {
  // Some zones change their clocks at midnight, which then does not exist.
  const [firstInstant] = ['00:00', '01:00'].flatMap(time =>
    getWallTimeInstants(date, time, venueTz),
  );
  const lastInstant = ['22:59', '23:59']
    .flatMap(time => getWallTimeInstants(date, time, venueTz))
    .pop();
  return [...new Set([firstInstant, lastInstant].map(instant => formatOffset(instant, timeZone)))];
}

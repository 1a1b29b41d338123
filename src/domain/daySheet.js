import { formatDate } from './dateFormat.js';
import { getMemberName } from './members.js';
import { buildTimeline, formatTabTime, listDayItems, listDayOffsets } from './timeline.js';

/**
 * @typedef {object} DaySheetLabels The user-visible wording.
 * @property {(item: object) => string} getItemTitle
 * @property {(offsets: string) => string} formatZone
 * @property {string} unconfirmed
 * @property {string} unassigned
 * @property {string} until
 * @property {string} cancelled
 * @property {string} empty
 */

/** Starts the line of details under an item. */
export const DETAIL_INDENT = '    ';

function formatTimes({ startDate, startsAt, endsAt }, timeZone, tabDate, labels) {
  const times = [startsAt, endsAt]
    .filter(Boolean)
    .map(instant => formatTabTime(instant, { timeZone, tabDate }));
  return startDate < tabDate ? `${labels.until} ${times[1]}` : times.join('–');
}

function formatItem(item, { event, memberships }, date, labels) {
  const times = formatTimes(item, event.venueTz, date, labels);
  // An invitee is known only by an address, which is not the group chat's to see.
  const names = memberships
    .filter(member => member.status === 'active' && item.assigneeIds?.includes(member.id))
    .map(getMemberName);
  const heading = `${item.isTimeConfirmed ? times : labels.unconfirmed} ${labels.getItemTitle(item)}`;
  const details = [
    item.location,
    item.needsAssignee ? labels.unassigned : names.join(', '),
    item.note.replace(/\s*\n\s*/g, ' '),
  ];
  const detailText = details.filter(Boolean).join(' · ');
  return detailText ? `${heading}\n${DETAIL_INDENT}${detailText}` : heading;
}

/**
 * One venue day as plain text, in track time. It reads only sessions, schedule items and meals, so
 * no room, booking or personal entry can reach a group chat.
 *
 * @param {DaySheetLabels} labels
 */
export function formatDaySheet(eventDetail, date, labels) {
  const { name, venueName, venueTz, status } = eventDetail.event;
  const offsets = listDayOffsets(date, { venueTz, timeZone: venueTz }).join(' / ');
  const itemLines = listDayItems(buildTimeline(eventDetail), { date }).map(item =>
    formatItem(item, eventDetail, date, labels),
  );
  return [
    [status === 'cancelled' && labels.cancelled, name, formatDate(date, 'weekdayDayMonth')],
    [venueName, labels.formatZone(offsets)],
  ]
    .map(parts => parts.filter(Boolean).join(' · '))
    .concat('', itemLines.length > 0 ? itemLines : labels.empty)
    .join('\n');
}

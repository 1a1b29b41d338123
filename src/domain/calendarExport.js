import { createEvents } from 'ics';
import { addDays } from './calendarDate.js';
import { hasDateEnded } from './time.js';

/**
 * @typedef {object} CalendarLabels The user-visible wording.
 * @property {(item: object) => string} getItemTitle
 * @property {(leg: object) => string} getLegTitle
 * @property {string} unconfirmed
 * @property {string} busy
 */

const STATUS_BY_EVENT_STATUS = {
  draft: 'TENTATIVE',
  published: 'CONFIRMED',
  cancelled: 'CANCELLED',
};
// SEQUENCE is a 32-bit integer, so it counts seconds from here.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** `ics` escapes a line feed but would write any other control character as it is. */
function cleanText(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u00a0-\uffff]/g, '');
}

function joinTexts(texts, separator) {
  return cleanText(texts.filter(Boolean).join(separator));
}

/** A calendar replaces an imported entry that has the same UID and a lower SEQUENCE. */
function getIdentity(row, parent = row) {
  const updatedAtMs = Math.max(Date.parse(row.updatedAt), Date.parse(parent.updatedAt));
  return {
    uid: `${row.id}@gridcall.app`,
    timestamp: updatedAtMs,
    sequence: Math.max(Math.floor((updatedAtMs - SEQUENCE_EPOCH_MS) / 1000), 0),
  };
}

/** DTEND is exclusive. */
function getAllDayTimes({ startDate, endDate }) {
  const splitDate = date => date.split('-').map(Number);
  return { start: splitDate(startDate), end: splitDate(addDays(endDate, 1)) };
}

function getTimes(startsAt, endsAt) {
  return { start: Date.parse(startsAt), ...(endsAt > startsAt && { end: Date.parse(endsAt) }) };
}

function createEventEntry({ event, team }) {
  const hasPin = typeof event.venueLat === 'number';
  return {
    ...getIdentity(event),
    ...getAllDayTimes(event),
    ...(hasPin && { geo: { lat: event.venueLat, lon: event.venueLng } }),
    title: cleanText(event.name),
    location: joinTexts([event.venueName, event.venueAddress], ', '),
    description: joinTexts([team?.name]),
    status: STATUS_BY_EVENT_STATUS[event.status],
  };
}

function createItemEntry(item, event, labels) {
  const isUnconfirmed = item.isTimeConfirmed === false;
  const isTentative = isUnconfirmed && event.status !== 'cancelled';
  return {
    ...getIdentity(item, event),
    ...getTimes(item.startsAt, item.endsAt),
    title: joinTexts([labels.getItemTitle(item), isUnconfirmed && `(${labels.unconfirmed})`], ' '),
    location: joinTexts([item.location, event.venueName], ', '),
    description: joinTexts([event.name, item.note], '\n'),
    status: isTentative ? 'TENTATIVE' : STATUS_BY_EVENT_STATUS[event.status],
  };
}

/** The note stays out with the booking reference, because people copy references into it. */
function createLegEntry(leg, labels) {
  return {
    ...getIdentity(leg),
    ...getTimes(leg.departAt, leg.arriveAt),
    title: cleanText(labels.getLegTitle(leg)),
  };
}

/** Like a team, the file gets whole dates only: no type, reason or private times. */
function createBlockEntry(block, labels) {
  return { ...getIdentity(block), ...getAllDayTimes(block), title: labels.busy };
}

/**
 * The text of an .ics file. Each entry of `eventDetails` has `event` and `team`, and may have
 * `sessions`, `scheduleItems` and `meals`.
 *
 * @param {CalendarLabels} labels
 */
export function createCalendarFile({ eventDetails, travelLegs = [], blocks = [] }, labels) {
  const entries = [
    ...eventDetails.flatMap(({ event, team, sessions = [], scheduleItems = [], meals = [] }) => [
      createEventEntry({ event, team }),
      ...[...sessions, ...scheduleItems, ...meals].map(item =>
        createItemEntry(item, event, labels),
      ),
    ]),
    ...travelLegs.map(leg => createLegEntry(leg, labels)),
    ...blocks.map(block => createBlockEntry(block, labels)),
  ];
  const { error, value } = createEvents(entries, { productId: '-//Gridcall//Gridcall//EN' });
  if (error) {
    throw new Error(`ics rejected an entry at path ${error.inner?.[0]?.path}`);
  }
  return value;
}

/** The rows of a season's file: those that have not finished, or with `hasPast` all of them. */
export function selectSeasonContent(rows, hasPast, { now, deviceTimeZone }) {
  if (hasPast) {
    return rows;
  }
  return {
    events: rows.events.filter(event => !hasDateEnded(event.endDate, now, event.venueTz)),
    travelLegs: rows.travelLegs.filter(leg => leg.arriveAt >= now),
    blocks: rows.blocks.filter(block => !hasDateEnded(block.endDate, now, deviceTimeZone)),
  };
}

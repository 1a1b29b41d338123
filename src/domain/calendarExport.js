import ICAL from 'ical.js';
import { addDays } from './calendarDate.js';
import { getVenuePin, roundDegrees } from './coordinates.js';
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
const CALENDAR_PROPERTIES = [
  ['version', {}, 'text', '2.0'],
  ['prodid', {}, 'text', '-//Gridcall//Gridcall//EN'],
  ['method', {}, 'text', 'PUBLISH'],
];
const LINE_ENDING = '\r\n';
// A line is folded after 75 bytes.
const SHORT_ASCII_LINE_PATTERN = /^[ -~]{0,75}$/;
// SEQUENCE is a 32-bit integer, so it counts seconds from here.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** ical.js escapes a line feed but would write any other control character as it is. */
function cleanText(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u00a0-\uffff]/g, '');
}

// Properties are built as jCal (RFC 7265): [name, parameters, type, value].

/** None when `texts` are all empty. */
function createTextProperties(name, texts, separator) {
  const text = cleanText(texts.filter(Boolean).join(separator));
  return text ? [[name, {}, 'text', text]] : [];
}

function createInstantProperty(name, instant) {
  return [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
}

/** A calendar replaces an imported entry that has the same UID and a lower SEQUENCE. */
function createIdentityProperties(row, parent = row) {
  const updatedAt = row.updatedAt > parent.updatedAt ? row.updatedAt : parent.updatedAt;
  const sequence = Math.max(Math.floor((Date.parse(updatedAt) - SEQUENCE_EPOCH_MS) / 1000), 0);
  return [
    ['uid', {}, 'text', `${row.id}@gridcall.app`],
    createInstantProperty('dtstamp', updatedAt),
    ['sequence', {}, 'integer', sequence],
  ];
}

/** DTEND is exclusive. */
function createDateProperties({ startDate, endDate }) {
  return [
    ['dtstart', {}, 'date', startDate],
    ['dtend', {}, 'date', addDays(endDate, 1)],
  ];
}

function createTimeProperties(startsAt, endsAt) {
  const start = createInstantProperty('dtstart', startsAt);
  return endsAt > startsAt ? [start, createInstantProperty('dtend', endsAt)] : [start];
}

function createEventEntry({ event, team }) {
  const pin = getVenuePin(event);
  return [
    ...createIdentityProperties(event),
    ...createDateProperties(event),
    ...createTextProperties('summary', [event.name]),
    ...createTextProperties('location', [event.venueName, event.venueAddress], ', '),
    ...createTextProperties('description', [team?.name]),
    ...(pin ? [['geo', {}, 'float', [pin.latitude, pin.longitude].map(roundDegrees)]] : []),
    ['status', {}, 'text', STATUS_BY_EVENT_STATUS[event.status]],
  ];
}

function createItemEntry(item, event, labels) {
  const isUnconfirmed = item.isTimeConfirmed === false;
  const isTentative = isUnconfirmed && event.status !== 'cancelled';
  const titleParts = [labels.getItemTitle(item), isUnconfirmed && `(${labels.unconfirmed})`];
  return [
    ...createIdentityProperties(item, event),
    ...createTimeProperties(item.startsAt, item.endsAt),
    ...createTextProperties('summary', titleParts, ' '),
    ...createTextProperties('location', [item.location, event.venueName], ', '),
    ...createTextProperties('description', [event.name, item.note], '\n'),
    ['status', {}, 'text', isTentative ? 'TENTATIVE' : STATUS_BY_EVENT_STATUS[event.status]],
  ];
}

/** The note stays out with the booking reference, because people copy references into it. */
function createLegEntry(leg, labels) {
  return [
    ...createIdentityProperties(leg),
    ...createTimeProperties(leg.departAt, leg.arriveAt),
    ...createTextProperties('summary', [labels.getLegTitle(leg)]),
  ];
}

/** Like a team, the file gets whole dates only: no type, reason or private times. */
function createBlockEntry(block, labels) {
  return [
    ...createIdentityProperties(block),
    ...createDateProperties(block),
    ...createTextProperties('summary', [labels.busy]),
  ];
}

/** Folding visits each character, and most lines need none. */
function formatProperty(property) {
  const line = ICAL.stringify.property(property, ICAL.design.icalendar, true);
  return SHORT_ASCII_LINE_PATTERN.test(line) ? line : ICAL.helpers.foldline(line);
}

/** Each entry becomes text at once, so that a long export does not hold all of its jCal in memory. */
function formatEntry(properties) {
  return ['BEGIN:VEVENT', ...properties.map(formatProperty), 'END:VEVENT'].join(LINE_ENDING);
}

/**
 * The text of an .ics file. Each entry of `eventDetails` has `event` and `team`, and may have
 * `sessions`, `scheduleItems` and `meals`.
 *
 * @param {CalendarLabels} labels
 */
export function createCalendarFile({ eventDetails, travelLegs = [], blocks = [] }, labels) {
  return [
    'BEGIN:VCALENDAR',
    ...CALENDAR_PROPERTIES.map(formatProperty),
    ...eventDetails.flatMap(({ event, team, sessions = [], scheduleItems = [], meals = [] }) => [
      formatEntry(createEventEntry({ event, team })),
      ...[...sessions, ...scheduleItems, ...meals].map(item =>
        formatEntry(createItemEntry(item, event, labels)),
      ),
    ]),
    ...travelLegs.map(leg => formatEntry(createLegEntry(leg, labels))),
    ...blocks.map(block => formatEntry(createBlockEntry(block, labels))),
    'END:VCALENDAR',
    '',
  ].join(LINE_ENDING);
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

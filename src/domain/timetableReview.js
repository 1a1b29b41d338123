// The preview between pasting a timetable and saving it.

import { sessionFieldsSchema } from '../api/generated/schemas.js';
import { createId } from './createId.js';
import { pickChangedFields } from './rowChanges.js';
import { compareText, normalizeSearchText } from './text.js';
import { addMinutes, getLocalDate, getMinutesBetween } from './time.js';
import { matchSessions } from './timetable/sessionMatching.js';

/**
 * @typedef {object} ReviewRow
 * @property {string} key
 * @property {object} fields The session as it would be saved.
 * @property {object} [stored] The session that the row revises.
 * @property {boolean} isTicked
 * @property {boolean} [isCorrected]
 * @property {string[]} remarks What the user should check: a parser assumption, `endProposed`,
 *   `shortened` or `repeated`.
 */

const PROPOSED_DURATION_MINUTES = 60;
const TEXT_SCHEMAS = {
  title: sessionFieldsSchema.shape.title,
  location: sessionFieldsSchema.shape.location.unwrap(),
  note: sessionFieldsSchema.shape.note.unwrap(),
};

function compareByStart(first, second) {
  return compareText(first.startsAt, second.startsAt);
}

function shortenText(text, fieldName) {
  const { maxLength } = TEXT_SCHEMAS[fieldName].meta();
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** A title or location past its limit is shortened, and kept whole in the note. */
function fitTextFields({ title, location, note }) {
  const fitted = {
    title: shortenText(title, 'title'),
    location: shortenText(location, 'location'),
  };
  const overflows = [fitted.title !== title && title, fitted.location !== location && location];
  const fullNote = [...overflows, note].filter(Boolean).join('\n');
  return { ...fitted, note: shortenText(fullNote, 'note') };
}

/** Maps each start to the next start, at most an hour later. `sessions` are in time order. */
function proposeEnds(sessions) {
  const starts = [...new Set(sessions.map(session => session.startsAt))];
  return new Map(
    starts.map((startsAt, index) => {
      const latestEnd = addMinutes(startsAt, PROPOSED_DURATION_MINUTES);
      return [startsAt, starts[index + 1] < latestEnd ? starts[index + 1] : latestEnd];
    }),
  );
}

function removeRepeats(fieldsList) {
  const firstByContent = new Map();
  for (const fields of fieldsList) {
    const content = JSON.stringify(fields);
    firstByContent.set(content, firstByContent.get(content) ?? fields);
  }
  return [...firstByContent.values()];
}

/** What the text leaves out stays as stored, and so does a kind that the user may have corrected. */
function mergeStoredFields(fields, stored) {
  return {
    ...fields,
    kind: stored.kind,
    endsAt:
      fields.endsAt ??
      addMinutes(fields.startsAt, getMinutesBetween(stored.startsAt, stored.endsAt)),
    location: fields.location || stored.location,
    note: fields.note || stored.note,
  };
}

/**
 * @param {import('./timetableParser.js').ParsedSession[]} parsedSessions
 * @param {object[]} storedSessions In time order.
 * @returns {ReviewRow[]} In time order.
 */
export function buildReviewRows(parsedSessions, storedSessions, timeZone) {
  const sessions = [...parsedSessions].sort(compareByStart);
  const fieldsList = sessions.map(({ startsAt, endsAt, kind, isTimeConfirmed, ...texts }) => ({
    ...fitTextFields(texts),
    startsAt,
    endsAt,
    kind,
    isTimeConfirmed,
  }));
  const uniqueFields = removeRepeats(fieldsList);
  const storedByFields = new Map(
    matchSessions(uniqueFields, storedSessions, timeZone).map((stored, index) => [
      uniqueFields[index],
      stored,
    ]),
  );
  const proposedEndByStart = proposeEnds(sessions);

  return fieldsList.map((fields, index) => {
    const stored = storedByFields.get(fields);
    const isRepeated = !storedByFields.has(fields);
    const isEndProposed = !stored && !fields.endsAt;
    return {
      key: `pasted-${index}`,
      fields: stored
        ? mergeStoredFields(fields, stored)
        : { ...fields, endsAt: fields.endsAt ?? proposedEndByStart.get(fields.startsAt) },
      stored,
      isTicked: !isRepeated,
      remarks: [
        sessions[index].assumption,
        isEndProposed && 'endProposed',
        fields.title !== sessions[index].title && 'shortened',
        isRepeated && 'repeated',
      ].filter(Boolean),
    };
  });
}

/** @returns {'new' | 'changed' | 'unchanged'} */
export function getRowStatus({ fields, stored }) {
  if (!stored) {
    return 'new';
  }
  return Object.keys(pickChangedFields(fields, stored)).length > 0 ? 'changed' : 'unchanged';
}

export function isRowSaved(row) {
  return row.isTicked && getRowStatus(row) !== 'unchanged';
}

/**
 * Keeps the rows whose title has every word of one of the comma-separated terms in `query`. A row
 * that the user corrected stays, whatever its new title.
 */
export function filterReviewRows(rows, query) {
  const terms = normalizeSearchText(query)
    .split(',')
    .map(term => term.split(/\s+/).filter(Boolean))
    .filter(words => words.length > 0);
  if (terms.length === 0) {
    return rows;
  }
  return rows.filter(({ fields, isCorrected }) => {
    const title = normalizeSearchText(fields.title);
    return isCorrected || terms.some(words => words.every(word => title.includes(word)));
  });
}

/** @returns {{ date: string, rows: ReviewRow[] }[]} Days and rows in time order. */
export function groupRowsByDay(rows, timeZone) {
  const days = [];
  for (const row of [...rows].sort((first, second) =>
    compareByStart(first.fields, second.fields),
  )) {
    const date = getLocalDate(row.fields.startsAt, timeZone);
    if (days.at(-1)?.date !== date) {
      days.push({ date, rows: [] });
    }
    days.at(-1).rows.push(row);
  }
  return days;
}

/** The stored sessions that a revision no longer has, on the days that it covers. */
export function listMissingSessions(rows, storedSessions, timeZone) {
  const matchedIds = new Set(rows.map(row => row.stored?.id).filter(Boolean));
  const dates = new Set(rows.map(row => getLocalDate(row.fields.startsAt, timeZone)));
  const isMissing = ({ id, startsAt }) =>
    !matchedIds.has(id) && dates.has(getLocalDate(startsAt, timeZone));
  return matchedIds.size > 0 ? storedSessions.filter(isMissing) : [];
}

/**
 * The input for `saveChanges`. A row whose session a sync has deleted since the preview is created.
 *
 * @param {{ event: object, sessions: object[] }} eventDetail
 */
export function createReviewChanges(savedRows, removedIds, { event, sessions }) {
  const storedIds = new Set(sessions.map(session => session.id));
  const deletes = removedIds
    .filter(entityId => storedIds.has(entityId))
    .map(entityId => ({ operation: 'delete', entityId }));
  const writes = savedRows.map(({ fields, stored }) =>
    storedIds.has(stored?.id)
      ? { operation: 'update', entityId: stored.id, fields: pickChangedFields(fields, stored) }
      : { operation: 'create', entityId: createId(), fields: { ...fields, eventId: event.id } },
  );
  return [...deletes, ...writes].map(change => ({ entity: 'session', ...change }));
}

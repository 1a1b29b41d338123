import { getLocalDate } from '../time.js';
import { foldText } from './foldedText.js';

function splitWords(title) {
  return foldText(title)
    .split(/[^a-z\d\u0370-\u1fff\u2e80-\uffff]+|(?<=[a-z])(?=\d)/)
    .filter(Boolean);
}

function describeRow(row, index, timeZone) {
  const words = splitWords(row.title);
  // Word order differs between an organiser's PDF and their spreadsheet; the numbers' order counts.
  const titleKey = [
    ...words.filter(word => !/^\d/.test(word)).sort(),
    ...words.filter(word => /^\d/.test(word)),
  ].join(' ');
  const startMs = Date.parse(row.startsAt);
  return { ...row, index, words, titleKey, startMs, date: getLocalDate(row.startsAt, timeZone) };
}

function groupRows(rows, getKey) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const key = getKey(row);
    rowsByKey.set(key, rowsByKey.get(key) ?? []);
    rowsByKey.get(key).push(row);
  }
  return rowsByKey;
}

/** Rows of one title on one day: in order when there are as many, otherwise nearest first. */
function pairByTime(pastedRows, storedRows) {
  if (pastedRows.length === storedRows.length) {
    return pastedRows.map((pasted, index) => [pasted, storedRows[index]]);
  }
  return listPairs(pastedRows, storedRows)
    .map(pair => ({ pair, distance: Math.abs(pair[0].startMs - pair[1].startMs) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ pair }) => pair);
}

function listPairs(pastedRows, storedRows) {
  return pastedRows.flatMap(pasted => storedRows.map(stored => [pasted, stored]));
}

/** Two rows with one start: one title extends the other, or both fill the same track slot. */
function isRenamed([pasted, stored]) {
  const includesWords = (first, second) => second.words.every(word => first.words.includes(word));
  const isSameSlot =
    pasted.kind !== 'other' && pasted.kind === stored.kind && pasted.endsAt === stored.endsAt;
  return isSameSlot || includesWords(pasted, stored) || includesWords(stored, pasted);
}

/**
 * Finds the stored session that each pasted row revises. Both lists are in time order.
 *
 * @returns {(object | undefined)[]} One element of `storedSessions`, or undefined, for each row.
 */
export function matchSessions(pastedSessions, storedSessions, timeZone) {
  const pastedRows = pastedSessions.map((row, index) => describeRow(row, index, timeZone));
  const storedRows = storedSessions.map((row, index) => describeRow(row, index, timeZone));
  const matches = pastedRows.map(() => undefined);
  const matchedIds = new Set();

  function matchGroups(getKey, getPairs) {
    const storedGroups = groupRows(
      storedRows.filter(row => !matchedIds.has(row.id)),
      getKey,
    );
    const pastedGroups = groupRows(
      pastedRows.filter(row => !matches[row.index]),
      getKey,
    );
    for (const [key, group] of pastedGroups) {
      for (const [pasted, stored] of getPairs(group, storedGroups.get(key) ?? [])) {
        if (!matches[pasted.index] && !matchedIds.has(stored.id)) {
          matches[pasted.index] = storedSessions[stored.index];
          matchedIds.add(stored.id);
        }
      }
    }
  }

  matchGroups(row => `${row.date} ${row.titleKey}`, pairByTime);

  // Saturday's "Practice", pasted alone, is not Friday's "Practice" moved. A row changes day only
  // when the paste also covers its old day, or revises other rows and the title is unique.
  const pastedDates = new Set(pastedRows.map(row => row.date));
  const rowsByTitle = groupRows([...pastedRows, ...storedRows], row => row.titleKey);
  const isRevision = matchedIds.size > 0;
  const canMove = row =>
    pastedDates.has(row.date) || (isRevision && rowsByTitle.get(row.titleKey).length === 2);
  matchGroups(
    row => row.titleKey,
    (pasted, stored) => pairByTime(pasted, stored.filter(canMove)),
  );

  matchGroups(
    row => row.startsAt,
    (pasted, stored) => listPairs(pasted, stored).filter(isRenamed),
  );
  return matches;
}

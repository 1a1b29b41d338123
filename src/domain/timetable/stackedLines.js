// Text copied from a web page often has the time and the title of a session on separate lines.

import { isHeaderWord } from './columnRoles.js';
import { parseDurationCell } from './durationTokens.js';
import { foldText } from './foldedText.js';
import { readLine } from './lineReader.js';

const MAX_TITLE_LINE_COUNT = 3;
const MAX_TIME_LINE_COUNT = 4;
const MIN_HEADER_LINE_COUNT = 3;

function isTimeOnly(entry) {
  if (entry.isTableRow || entry.reason || entry.title) {
    return false;
  }
  return entry.type === 'timed' || (entry.type === 'text' && Boolean(entry.isUnconfirmed));
}

function isTitleOnly(entry) {
  return entry?.type === 'text' && Boolean(entry.title) && !entry.isTableRow;
}

/** Where day lines and time lines strictly alternate, each day belongs to one session. */
function mergeDayLines(entries) {
  const isDayOnly = entry => entry.type === 'day' && !entry.title && entry.dates.length > 0;
  const sequence = entries.filter(entry => isDayOnly(entry) || isTimeOnly(entry));
  const dayEntries = sequence.filter(isDayOnly);
  const isAlternating =
    dayEntries.length > 1 &&
    sequence.length === 2 * dayEntries.length &&
    sequence.every(
      (entry, index) => index === 0 || isDayOnly(entry) !== isDayOnly(sequence[index - 1]),
    );
  if (!isAlternating || entries.some(entry => entry.range && (entry.title || entry.dates.length))) {
    return entries;
  }
  const dayByTime = new Map(
    sequence.filter(isTimeOnly).map((entry, index) => [entry, dayEntries[index]]),
  );
  return entries
    .filter(entry => !isDayOnly(entry))
    .map(entry => {
      const day = dayByTime.get(entry);
      return day ? { ...entry, dates: day.dates, lines: [...day.lines, ...entry.lines] } : entry;
    });
}

/** Groups consecutive entries for which `isContinued(previous, entry)` holds. */
function groupRuns(entries, isContinued) {
  const runs = [];
  entries.forEach((entry, index) => {
    if (index === 0 || !isContinued(entries[index - 1], entry)) {
      runs.push([]);
    }
    runs[runs.length - 1].push(entry);
  });
  return runs;
}

/** A header row with one cell a line. Alone, "Start" or "Finish" is a title. */
function mergeHeaderLines(entries) {
  const isHeaderCell = entry => isTitleOnly(entry) && isHeaderWord(entry.title);
  return groupRuns(entries, (...pair) => pair.every(isHeaderCell)).flatMap(run =>
    run.length >= MIN_HEADER_LINE_COUNT
      ? { type: 'header', lines: run.flatMap(entry => entry.lines) }
      : run,
  );
}

/** A start, a dash, an end and a duration on consecutive lines are read as one line. */
function mergeTimeLines(entries, context) {
  const isDash = entry => /^\s*(?:-|to|bis)\s*$/.test(foldText(entry.lines[0].text));
  const isSingleTime = entry => entry.range && !entry.range.end && isTimeOnly(entry);
  const isContinued = (previous, entry) =>
    isDash(previous)
      ? isSingleTime(entry)
      : isSingleTime(previous) && (isSingleTime(entry) || isDash(entry));
  return groupRuns(entries, isContinued).flatMap(run => {
    if (run.length === 1 || run.length > MAX_TIME_LINE_COUNT) {
      return run;
    }
    const lines = run.flatMap(entry => entry.lines);
    const content = readLine(lines.map(line => line.text).join(' '), context);
    return content.range && !content.title ? { ...content, type: 'timed', lines } : run;
  });
}

/** The indexes of the title-only entries next to `index`, nearest first. `step` is 1 or -1. */
function listTitleIndexes(entries, index, step) {
  const indexes = [];
  for (let next = index + step; isTitleOnly(entries[next]); next += step) {
    indexes.push(next);
  }
  return indexes;
}

/** 1 when titles follow their times, -1 when they precede them, 0 when both readings fit. */
function getTitleDirection(entries, timeIndexes) {
  const countTitled = step =>
    timeIndexes.filter(index => isTitleOnly(entries[index + step])).length;
  const difference = countTitled(1) - countTitled(-1);
  if (difference !== 0) {
    return Math.sign(difference);
  }
  // Text at the very top of the paste is its title, so the last line decides.
  const isDocumentTitle = entries.slice(0, timeIndexes[0]).every(isTitleOnly);
  return isDocumentTitle && timeIndexes.length > 1 && !entries[timeIndexes[0]].dates.length ? 1 : 0;
}

function mergeTitles(timeEntry, titleEntries) {
  const getMinutes = ({ title }) => /^\d.*\D$/.test(title) && parseDurationCell(foldText(title));
  const durationEntry = titleEntries.length > 1 && titleEntries.find(getMinutes);
  return {
    ...timeEntry,
    title: titleEntries
      .filter(entry => entry !== durationEntry)
      .map(entry => entry.title)
      .join(' - '),
    durationMinutes: durationEntry ? getMinutes(durationEntry) : timeEntry.durationMinutes,
    isUnconfirmed: [timeEntry, ...titleEntries].some(entry => entry.isUnconfirmed),
    lines: [timeEntry, ...titleEntries]
      .flatMap(entry => entry.lines)
      .sort((first, second) => first.lineNumber - second.lineNumber),
  };
}

/**
 * Joins each line that holds only a time with its title lines. Every session takes as many lines as
 * the shortest one has, so a stray line is listed and never joins a title.
 *
 * @param {import('./entries.js').Entry[]} sourceEntries
 */
export function mergeStackedLines(sourceEntries, context) {
  const entries = mergeDayLines(mergeTimeLines(mergeHeaderLines(sourceEntries), context));
  const timeIndexes = entries.flatMap((entry, index) => (isTimeOnly(entry) ? [index] : []));
  const direction = getTitleDirection(entries, timeIndexes);
  if (direction === 0) {
    return entries;
  }
  const titleIndexLists = timeIndexes.map(index => listTitleIndexes(entries, index, direction));
  const titleLineCount = titleIndexLists.reduce(
    (minimum, { length }) => (length > 0 ? Math.min(minimum, length) : minimum),
    MAX_TITLE_LINE_COUNT,
  );
  const merged = [...entries];
  timeIndexes.forEach((timeIndex, listIndex) => {
    const indexes = titleIndexLists[listIndex].slice(0, titleLineCount).sort((a, b) => a - b);
    merged[timeIndex] = mergeTitles(
      entries[timeIndex],
      indexes.map(index => entries[index]),
    );
    indexes.forEach(index => {
      merged[index] = null;
    });
  });
  return merged.filter(Boolean);
}

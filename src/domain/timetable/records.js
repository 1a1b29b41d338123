import Papa from 'papaparse';
import { MONTHS_BY_NAME } from './calendarNames.js';
import { readHeaderColumns } from './columnRoles.js';
import { foldText } from './foldedText.js';

/**
 * @typedef {object} TextLine
 * @property {number} lineNumber
 * @property {string} text
 * @property {boolean} [isChatNotice] The chat app wrote it, and its time is no session's.
 * @property {boolean} [isPossibleMessage] It could be a chat message or a timetable row.
 */

/**
 * One line, or several that belong together, such as those of a quoted cell.
 *
 * @typedef {object} TextRecord
 * @property {TextLine[]} lines
 * @property {string[]} cells
 * @property {string | null} delimiter
 */

export const MAX_LINE_LENGTH = 1000;

const MAX_LINES_PER_RECORD = 10;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const FOOTNOTE_PATTERN = /(\d[:.h]\d\d)[¹²³⁴†*]+/g;
const OPEN_QUOTE_PATTERN = /(?:^|[\t,;|])"(?:[^"]|"")*$/;
const CLOSING_QUOTE_PATTERN = /^(?:[^"]|"")*"(?:$|[\t,;|])/;
const MARKDOWN_EDGE_PATTERN = /^ *\||\| *$/g;
const SPACE_BEFORE_QUOTE_PATTERN = /(^|[,;|]) +"(?!")/g;
const COMMA_BEFORE_YEAR_PATTERN = /([a-z]\.? \d\d?(?:st|nd|rd|th)?), (?=20\d\d\b)/g;

/** Web pages show a date as a tile, with the day above the month. */
function isDateTile(line, nextLine) {
  return (
    /^\s*\d\d?\s*$/.test(line.text) && MONTHS_BY_NAME.has(foldText(nextLine?.text.trim() ?? ''))
  );
}

/** @returns {TextLine[]} */
export function splitLines(text) {
  return text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/).map((line, index) => ({
    lineNumber: index + 1,
    text: line
      .normalize('NFC')
      .replace(INVISIBLE_PATTERN, '')
      .replace(FOOTNOTE_PATTERN, '$1')
      .replace(/[^\S\t]|[^\t -~\u00a0-\uffff]/g, ' '),
  }));
}

function countRecordLines(lines, lineIndex) {
  if (lines[lineIndex].text.length > MAX_LINE_LENGTH) {
    return 1;
  }
  if (isDateTile(lines[lineIndex], lines[lineIndex + 1])) {
    return 2;
  }
  const followingLines = OPEN_QUOTE_PATTERN.test(lines[lineIndex].text)
    ? lines.slice(lineIndex + 1, lineIndex + MAX_LINES_PER_RECORD)
    : [];
  const quoteIndex = followingLines.findIndex(({ text }) => text.replace(/""/g, '').includes('"'));
  const isClosed = quoteIndex >= 0 && CLOSING_QUOTE_PATTERN.test(followingLines[quoteIndex].text);
  return isClosed ? quoteIndex + 2 : 1;
}

function splitCells(text, delimiter) {
  if (!delimiter) {
    return [text];
  }
  const row = text
    .replace(MARKDOWN_EDGE_PATTERN, '')
    .replace(SPACE_BEFORE_QUOTE_PATTERN, '$1"')
    .replace(COMMA_BEFORE_YEAR_PATTERN, '$1 ');
  const { data, errors } = Papa.parse(row, { delimiter, newline: '\n' });
  // A stray quote is part of a title, and must not swallow the cells after it.
  return errors.length > 0 ? row.split(delimiter) : (data[0] ?? []);
}

/** In prose a comma has a space after it. It separates cells only in quoted or unspaced text. */
function detectDelimiter(text, headerDelimiter) {
  const unquotedText = text.replace(/"[^"]*"/g, '""');
  if (headerDelimiter && unquotedText.includes(headerDelimiter)) {
    return headerDelimiter;
  }
  const isCommaSeparated = /,(?:[^\s\d]|$)|(?<!(?:^|[\s-])\d\d?),\d|,\d\d?[:./]\d|", /.test(
    unquotedText,
  );
  const delimiter = ['\t', '|', ';'].find(candidate => unquotedText.includes(candidate));
  return delimiter ?? (isCommaSeparated ? ',' : null);
}

function findHeaderDelimiter(text) {
  return ['\t', '|', ';', ','].find(
    delimiter => text.includes(delimiter) && readHeaderColumns(splitCells(text, delimiter), []),
  );
}

/** @returns {TextRecord[]} Without blank lines. */
export function splitRecords(lines) {
  const records = [];
  let headerDelimiter;
  for (let lineIndex = 0; lineIndex < lines.length;) {
    const recordLines = lines.slice(lineIndex, lineIndex + countRecordLines(lines, lineIndex));
    lineIndex += recordLines.length;
    const recordText = recordLines.map(line => line.text).join(' ');
    if (recordText.trim() === '') {
      continue;
    }
    const isReadable = recordText.length <= MAX_LINE_LENGTH;
    headerDelimiter = (isReadable && findHeaderDelimiter(recordText)) || headerDelimiter;
    const delimiter = isReadable ? detectDelimiter(recordText, headerDelimiter) : null;
    const cells = splitCells(recordText, delimiter).map(cell =>
      isReadable ? cell.replace(/\s+/g, ' ').trim() : cell,
    );
    records.push({ lines: recordLines.filter(line => line.text.trim()), cells, delimiter });
  }
  return records;
}

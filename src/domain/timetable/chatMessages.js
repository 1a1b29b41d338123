// A chat puts a timestamp and a sender before each message: "07/05/2027, 19:42 - Tom: FP1 09:00".
// The row "07/05/2027, 09:00 - Practice 1: GT3" has the same form, so the whole text decides.

import { foldText } from './foldedText.js';
import { readLine } from './lineReader.js';
import { guessSessionKind } from './sessionKind.js';

/**
 * A line with a timestamp, and the lines without one that follow it.
 *
 * @typedef {object} Message
 * @property {import('./records.js').TextLine[]} lines
 * @property {string} [body] The first line without its prefix. Absent above the first timestamp.
 * @property {string} [sender] Absent in a notice such as "Tom added Jo".
 * @property {boolean} [isBracketed]
 */

const DATE = String.raw`\d{1,4}[./-]\d\d?(?:[./-]\d{2,4})?\.?`;
const DAY_PERIOD = String.raw`[ap]\.? ?m\.?|vorm\.|nachm\.|morgens|(?:nach)?mittags|abends|nachts`;
const TIME = String.raw`\d\d?[:.]\d\d(?:[:.]\d\d)?(?: ?(?:${DAY_PERIOD}))?`;
const DATE_TIME = `${DATE},? (?:(?:à|um|klo|kl\\.) )?${TIME}`;
// A time after the dash is the end of a range.
const DASHED_TIMESTAMP = String.raw`${DATE_TIME} [-–] (?!\d\d?(?:[:.h]\d\d| ?[ap]m\b))`;
const BRACKETED_TIMESTAMP = String.raw`\[(?:${DATE_TIME}|${TIME}, ${DATE})\] `;
const PREFIX_PATTERN = new RegExp(
  `^ *(?:${DASHED_TIMESTAMP}|(${BRACKETED_TIMESTAMP}))(?:([^:\\t]+):(?: |$))?`,
  'i',
);
// "<Media omitted>", "<This message was edited>".
const ANNOTATION_PATTERN = /<[^<>]+> *$/;
const ENCRYPTION_NOTICE_PATTERN =
  /end-to-end encrypt|crittograf|ende-zu-ende|de bout en bout|de extremo a extremo/;
const LAST_WORD_PATTERN = /(?:^| )([a-z-]+ ?\d*)$/;
const MAX_SAMPLE_LENGTH = 200;

/** @returns {Message[]} */
function groupMessages(lines) {
  const messages = [{ lines: [] }];
  for (const line of lines) {
    const match = line.text.match(PREFIX_PATTERN);
    if (match) {
      const [prefix, bracketedTimestamp, sender] = match;
      const body = line.text.slice(prefix.length);
      messages.push({ lines: [], body, sender, isBracketed: Boolean(bracketedTimestamp) });
    }
    messages[messages.length - 1].lines.push(line);
  }
  return messages;
}

/** "Practice 1" and "GT3 Race" name a session; "Race Control" and "Jo Race Engineer" do not. */
function isTimetableRow({ sender, body }) {
  const name = foldText(sender ?? body).trim();
  return guessSessionKind(name.match(LAST_WORD_PATTERN)?.[1] ?? '') !== 'other';
}

/** Whether `message` has a form or a wording that only a chat produces. */
function hasChatSignature(message) {
  return message.sender
    ? message.isBracketed && !isTimetableRow(message)
    : ENCRYPTION_NOTICE_PATTERN.test(foldText(message.body));
}

function readSample(text, context) {
  return readLine(text.slice(0, MAX_SAMPLE_LENGTH), context);
}

/** A day heading or a session, unlike the remark in "13:00 - Pit walk: gates close 13:45". */
function isTimetableContent({ range, dates, title }) {
  if (!range) {
    return dates.length > 0 && !title;
  }
  return Boolean(range.end) || dates.length > 0 || guessSessionKind(title) !== 'other';
}

/** @returns {'chat' | 'possibleChat' | 'timetable' | 'possibleTimetable'} */
function classifyText(messages, context) {
  if (messages.some(hasChatSignature)) {
    return 'chat';
  }
  const sentMessages = messages.filter(message => message.sender);
  if (messages.some(isTimetableRow)) {
    const hasNestedContent = sentMessages.some(({ body }) =>
      isTimetableContent(readSample(body, context)),
    );
    return hasNestedContent ? 'possibleTimetable' : 'timetable';
  }
  const contents = sentMessages
    .flatMap(({ body, lines }) => [body, ...lines.slice(1).map(line => line.text)])
    .map(text => readSample(text, context));
  if (contents.some(isTimetableContent)) {
    return 'chat';
  }
  return contents.some(content => content.range) ? 'possibleChat' : 'possibleTimetable';
}

/** A line with no text of its own stays whole, so that it can be listed. */
function removePrefix({ lines, sender, body }) {
  return lines.map((line, index) => {
    const text = (index === 0 ? body : line.text).replace(ANNOTATION_PATTERN, '');
    const isNotice = (index === 0 && !sender) || (text.trim() === '' && line.text.trim() !== '');
    return isNotice ? { ...line, isChatNotice: true } : { ...line, text };
  });
}

function readMessage(message, textType) {
  const isChat = textType === 'chat' || textType === 'possibleChat';
  const lines = isChat ? removePrefix(message) : message.lines;
  const isAmbiguous =
    textType === 'timetable' ? message.sender && !isTimetableRow(message) : textType !== 'chat';
  return isAmbiguous ? lines.map(line => ({ ...line, isPossibleMessage: true })) : lines;
}

/**
 * Removes the timestamps and senders if `lines` are a chat, and flags the lines that could be
 * either a message or a timetable row.
 *
 * @param {import('./records.js').TextLine[]} lines
 * @returns {import('./records.js').TextLine[]} One for each of `lines`.
 */
export function removeMessagePrefixes(lines, context) {
  const [preamble, ...messages] = groupMessages(lines);
  const textType = classifyText(messages, context);
  return [...preamble.lines, ...messages.flatMap(message => readMessage(message, textType))];
}

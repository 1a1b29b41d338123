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
const DATE_WITH_YEAR = String.raw`\d{1,4}[./-]\d\d?[./-]\d{2,4}\.?`;
const DAY_PERIOD = String.raw`[ap]\.? ?m\.?|vorm\.|nachm\.|morgens|(?:nach)?mittags|abends|nachts`;
const TIME = String.raw`\d\d?[:.]\d\d(?:[:.]\d\d)?(?: ?(?:${DAY_PERIOD}))?`;
const TIME_AFTER_DATE = `,? (?:(?:à|um|klo|kl\\.) )?${TIME}`;
const SENDER = String.raw`(?:([^:\t]+):(?: |$))?`;
// An export always has the year. A time after the dash is the end of a range.
const DASHED_PREFIX_PATTERN = new RegExp(
  String.raw`^ *${DATE_WITH_YEAR}${TIME_AFTER_DATE} [-–] (?!\d\d?(?:[:.h]\d\d| ?[ap]m\b))${SENDER}`,
  'i',
);
const BRACKETED_PREFIX_PATTERN = new RegExp(
  String.raw`^ *\[(?:${DATE}${TIME_AFTER_DATE}|${TIME}, ${DATE})\] ${SENDER}`,
  'i',
);
// "<Media omitted>", "<This message was edited>".
const ANNOTATION_PATTERN = /<[^<>]+> *$/;
const ENCRYPTION_NOTICE_PATTERN =
  /end-to-end encrypt|crittograf|ende-zu-ende|de bout en bout|de extremo a extremo/;
const LAST_WORD_PATTERN = /(?:^| )([a-z-]+ ?\d*)$/;
const SESSION_NAME_PATTERN = /^(?:free )?[a-z-]+ ?\d*$/;
const MAX_SAMPLE_LENGTH = 200;

/**
 * A chat has one form of timestamp, so among bracketed messages a dashed line is part of a message.
 *
 * @returns {Message[]}
 */
function groupMessages(lines) {
  const bracketedMatches = lines.map(line => line.text.match(BRACKETED_PREFIX_PATTERN));
  const hasBracketedSender = bracketedMatches.some(match => match?.[1]);
  const messages = [{ lines: [] }];
  lines.forEach((line, index) => {
    const isBracketed = bracketedMatches[index] !== null;
    const match =
      isBracketed || hasBracketedSender
        ? bracketedMatches[index]
        : line.text.match(DASHED_PREFIX_PATTERN);
    if (match) {
      const [prefix, sender] = match;
      messages.push({ lines: [], body: line.text.slice(prefix.length), sender, isBracketed });
    }
    messages[messages.length - 1].lines.push(line);
  });
  return messages;
}

/** "Practice 1" and "GT3 Race" name a session; "Race Control" and "Jo Race Engineer" do not. */
function isTimetableRow({ sender, body }) {
  const name = foldText(sender ?? body).trim();
  return guessSessionKind(name.match(LAST_WORD_PATTERN)?.[1] ?? '') !== 'other';
}

function isSessionName(text) {
  const name = foldText(text).trim();
  return SESSION_NAME_PATTERN.test(name) && guessSessionKind(name) !== 'other';
}

/** Whether `message` is only a session's name, as in "GT3: Practice", whose sender is a series. */
function isSeriesRow({ lines, body }) {
  return isSessionName(body) && lines.slice(1).every(line => line.text.trim() === '');
}

/** Whether `message` has a form or a wording that only a chat produces. */
function hasChatSignature(message) {
  return message.sender
    ? message.isBracketed && !isTimetableRow(message) && !isSessionName(message.body)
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
    const nestingMessages = sentMessages.filter(({ body }) =>
      isTimetableContent(readSample(body, context)),
    );
    if (nestingMessages.some(message => message.isBracketed)) {
      return 'chat';
    }
    return nestingMessages.length > 0 ? 'possibleTimetable' : 'timetable';
  }
  if (sentMessages.some(isSeriesRow)) {
    return 'possibleTimetable';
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

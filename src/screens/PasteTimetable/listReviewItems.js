import { groupRowsByDay } from '../../domain/timetableReview.js';

/**
 * The items of the preview's list, in order.
 *
 * @returns {({ type: string, key: string } & object)[]} `type` names a renderer in ReviewList.
 */
export function listReviewItems(review, shownRows, timeZone, { areLinesShown, areHeadingsShown }) {
  const { rows, unparsedLines, headingLines, missingSessions, defaultDate } = review;
  const createSingleItem = (type, isShown) => (isShown ? [{ type, key: type }] : []);
  const createLineItems = (type, lines) =>
    lines.map((line, index) => ({ type, key: `${type}-${index}`, line }));
  const needsDay = Boolean(defaultDate) || unparsedLines.some(line => line.reason === 'noDay');

  return [
    ...createSingleItem('dayQuestion', needsDay),
    ...createSingleItem('noSessions', rows.length === 0 && !needsDay),
    ...createSingleItem('unparsedNotice', unparsedLines.length > 0),
    ...createLineItems('unparsedLine', areLinesShown ? unparsedLines : []),
    ...createSingleItem('filter', rows.length > 0),
    ...createSingleItem('noMatches', rows.length > 0 && shownRows.length === 0),
    ...groupRowsByDay(shownRows, timeZone).flatMap(day => [
      { type: 'day', key: day.date, date: day.date, rowCount: day.rows.length },
      ...day.rows.map(row => ({ type: 'row', key: row.key, row })),
    ]),
    ...createSingleItem('missingHeading', missingSessions.length > 0),
    ...missingSessions.map(session => ({ type: 'missingSession', key: session.id, session })),
    ...createSingleItem('headingsToggle', headingLines.length > 0),
    ...createLineItems('headingLine', areHeadingsShown ? headingLines : []),
  ];
}

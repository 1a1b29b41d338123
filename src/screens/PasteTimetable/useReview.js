import { useState } from 'react';
import { parseTimetable } from '../../domain/timetableParser.js';
import { buildReviewRows, listMissingSessions } from '../../domain/timetableReview.js';
import { toggleIds } from '../../domain/toggleIds.js';

const EMPTY_REVIEW = {
  text: '',
  defaultDate: undefined,
  rows: [],
  unparsedLines: [],
  headingLines: [],
  missingSessions: [],
  removedIds: [],
  query: '',
  hasCorrections: false,
};

/** The state of the preview and the edits that the user can make to it. */
export function useReview({ event, sessions: storedSessions }) {
  const [review, setReview] = useState(EMPTY_REVIEW);
  const applyCorrection = getUpdate =>
    setReview(current => ({ ...current, ...getUpdate(current), hasCorrections: true }));

  function readText(text, defaultDate) {
    const { sessions, ...otherLines } = parseTimetable(text, event, { defaultDate });
    const rows = buildReviewRows(sessions, storedSessions, event.venueTz);
    const missingSessions = listMissingSessions(rows, storedSessions, event.venueTz);
    setReview({ ...EMPTY_REVIEW, ...otherLines, text, defaultDate, rows, missingSessions });
  }

  function setRowsTicked(changedRows, isTicked) {
    const keys = new Set(changedRows.map(row => row.key));
    applyCorrection(({ rows }) => ({
      rows: rows.map(row => (keys.has(row.key) ? { ...row, isTicked } : row)),
    }));
  }

  /** `line` is the listed line that a new row stands for. */
  function saveRow({ row, line }, fields) {
    applyCorrection(({ rows, unparsedLines }) => {
      const source = row ?? { key: `added-${rows.length}` };
      const saved = { ...source, fields, remarks: [], isTicked: true, isCorrected: true };
      return {
        rows: row ? rows.map(other => (other.key === row.key ? saved : other)) : [...rows, saved],
        unparsedLines: unparsedLines.filter(other => other !== line),
      };
    });
  }

  return {
    ...review,
    readText,
    setRowsTicked,
    saveRow,
    setQuery: query => setReview(current => ({ ...current, query })),
    toggleRemoval: sessionId =>
      applyCorrection(({ removedIds }) => ({ removedIds: toggleIds(removedIds, [sessionId]) })),
  };
}

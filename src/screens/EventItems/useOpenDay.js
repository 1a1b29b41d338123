import { useState } from 'react';
import { getLocalDate } from '../../domain/time.js';
import { getDefaultDayTab } from '../../domain/timeline.js';
import { useServices } from '../../hooks/useServices';

/** The open day tab and its setter. It follows a row that the user adds to, or moves to, a day. */
export function useOpenDay({ event, dayTabs, rows }) {
  const { clock } = useServices();
  const [selectedDate, setSelectedDate] = useState(null);
  const [previousRows, setPreviousRows] = useState(rows);

  if (rows !== previousRows) {
    const previousStartById = new Map(previousRows.map(row => [row.id, row.startsAt]));
    const savedRow = rows.find(
      row => row.isQueued && previousStartById.get(row.id) !== row.startsAt,
    );
    setPreviousRows(rows);
    if (savedRow) {
      setSelectedDate(getLocalDate(savedRow.startsAt, event.venueTz));
    }
  }

  const date = dayTabs.includes(selectedDate)
    ? selectedDate
    : getDefaultDayTab(event, dayTabs, clock.getNow());
  return [date, setSelectedDate];
}

import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { EmptyTab } from '../../components/team/EmptyTab';
import { assignEventLanes, createColumnReader, getGridRange } from '../../domain/availability.js';
import { addDays, countDays, getDaysBetween, getOverlap } from '../../domain/calendarDate.js';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useIsLargeText, useTeamColors } from '../../theme';
import { AvailabilityGrid } from './AvailabilityGrid';
import { ConflictSheet } from './ConflictSheet';
import { EventChoiceSheet } from './EventChoiceSheet';
import { getGridMetrics, MAX_LANE_COUNT } from './gridLayout';
import { GridLegend } from './GridLegend';
import { GridToolbar } from './GridToolbar';
import { MonthSheet } from './MonthSheet';
import { useAssignmentToggle } from './useAssignmentToggle';
import { useGridScroll } from './useGridScroll';

// A jump leaves this many rows and days in view before its target.
const JUMP_MARGIN = 1;

function buildCalendar(today, teamEvents) {
  const range = getGridRange(today);
  const events = teamEvents.filter(
    event => event.status !== 'cancelled' && getOverlap(event, range),
  );
  const eventBars = assignEventLanes(events).filter(bar => bar.laneIndex < MAX_LANE_COUNT);
  const laneCount = Math.max(0, ...eventBars.map(bar => bar.laneIndex)) + 1;
  return { range, events, eventBars, laneCount, getColumn: createColumnReader(range, events) };
}

export function AvailabilityTab({ teamDetail, schedule, onAdd }) {
  const syncNow = useSyncNow();

  // The grid has no pull-to-refresh, and crew change their busy dates at any time.
  useEffect(() => {
    syncNow();
  }, [syncNow]);

  return schedule.rows.length > 1 ? (
    // The first column changes with the year, so the scroll position starts afresh.
    <CrewAvailability
      key={getGridRange(schedule.today).startDate}
      team={teamDetail.team}
      schedule={schedule}
    />
  ) : (
    <EmptyTab tab="availability" icon={CalendarRange} onAdd={onAdd} />
  );
}

function CrewAvailability({ team, schedule }) {
  const { t } = useTranslation();
  const { today, rows, conflicts } = schedule;
  const teamColors = useTeamColors(team.colour);
  const screenWidth = useWindowDimensions().width;
  const isLargeText = useIsLargeText();
  const { range, events, eventBars, laneCount, getColumn } = useMemo(
    () => buildCalendar(today, schedule.events),
    [today, schedule.events],
  );
  const metrics = getGridMetrics({ screenWidth, isLargeText, laneCount });
  const getColumnIndex = date => getDaysBetween(range.startDate, date);
  const scroll = useGridScroll({
    initialColumnIndex: getColumnIndex(today),
    rowHeight: metrics.rowHeight,
  });
  const toggleAssignment = useAssignmentToggle(rows);
  const [openSheet, setOpenSheet] = useState(null);
  const [highlightedMemberId, setHighlightedMemberId] = useState(null);

  // Its identity is stable, so that scrolling and saving re-render only the cells that change.
  const handlePressCell = useCallback(
    (memberId, column) => {
      setHighlightedMemberId(null);
      if (column.events.length > 1) {
        setOpenSheet({ name: 'events', memberId, columnIndex: column.index });
      } else {
        toggleAssignment(memberId, column.events[0], { hasToast: true });
      }
    },
    [toggleAssignment],
  );

  const firstDate = addDays(range.startDate, scroll.columnIndex);
  const anchorDate = addDays(firstDate, JUMP_MARGIN);
  const previousEvent = events.filter(event => event.startDate < firstDate).pop();
  const nextEvent = events.find(event => event.startDate > anchorDate);
  const chosenRow = openSheet?.memberId && rows.find(row => row.member.id === openSheet.memberId);
  const closeSheet = () => setOpenSheet(null);

  const showDate = date => {
    closeSheet();
    scroll.scrollToColumn(getColumnIndex(date));
  };
  const showEvent = event => showDate(addDays(event.startDate, -JUMP_MARGIN));
  const showConflict = ({ member, rowIndex, startDate }) => {
    showDate(addDays(startDate, -JUMP_MARGIN));
    scroll.scrollToRow(rowIndex - JUMP_MARGIN);
    setHighlightedMemberId(member.id);
  };
  const handlePressConflicts = () =>
    conflicts.length === 1 ? showConflict(conflicts[0]) : setOpenSheet({ name: 'conflicts' });

  const corner = events.length > 0 && (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('availability.previousEvent')}
        isDisabled={!previousEvent}
        onPress={() => showEvent(previousEvent)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('availability.nextEvent')}
        isDisabled={!nextEvent}
        onPress={() => showEvent(nextEvent)}
      />
    </>
  );
  const hintKey = events.length > 0 ? 'assign' : 'noEvents';

  return (
    <>
      <GridToolbar
        date={anchorDate}
        conflictCount={conflicts.length}
        onPressMonth={() => setOpenSheet({ name: 'months' })}
        onPressToday={() => showDate(today)}
        onPressConflicts={handlePressConflicts}
      />
      <AvailabilityGrid
        rows={rows}
        getColumn={getColumn}
        columnCount={countDays(range)}
        eventBars={eventBars}
        today={today}
        teamColors={teamColors}
        metrics={metrics}
        scroll={scroll}
        corner={corner}
        highlightedMemberId={highlightedMemberId}
        onPressCell={handlePressCell}
      />
      <GridLegend teamColors={teamColors} hint={t(`availability.hint.${hintKey}`)} />
      {openSheet?.name === 'months' && (
        <MonthSheet
          range={range}
          events={events}
          selectedDate={anchorDate}
          onSelect={showDate}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'conflicts' && (
        <ConflictSheet conflicts={conflicts} onSelect={showConflict} onClose={closeSheet} />
      )}
      {chosenRow && (
        <EventChoiceSheet
          row={chosenRow}
          column={getColumn(openSheet.columnIndex)}
          onToggle={event => toggleAssignment(openSheet.memberId, event, { hasToast: false })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

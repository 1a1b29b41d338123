import { useLayoutEffect, useMemo, useRef } from 'react';
import { showToast } from '../../components/Toast';
import { findAssignment, findBusyOverlap } from '../../domain/availability.js';
import {
  createAssignmentChanges,
  createUnassignmentChanges,
} from '../../domain/crewAssignments.js';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getMemberName } from '../../domain/members.js';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useServices } from '../../hooks/useServices';
import { i18n } from '../../i18n/i18n';
import { getErrorMessage } from '../../i18n/messages';

function createAssignmentToggle({ getRows, saveChanges, haptics }) {
  // A second tap before the first is stored would create the same assignment twice.
  const savingKeys = new Set();
  const findRow = memberId => getRows().find(row => row.member.id === memberId);

  async function saveAssignment(memberId, event, isAssigned) {
    const key = `${memberId}:${event.id}`;
    const row = findRow(memberId);
    if (!row || savingKeys.has(key)) {
      return false;
    }
    const createChanges = isAssigned ? createAssignmentChanges : createUnassignmentChanges;
    savingKeys.add(key);
    try {
      await saveChanges(createChanges({ event, assignments: row.assignments }, [memberId]));
      haptics.notifySelection();
      return true;
    } catch (error) {
      showToast({ isError: true, message: getErrorMessage(error) });
      return false;
    } finally {
      savingKeys.delete(key);
    }
  }

  return async function toggleAssignment(memberId, event, { hasToast }) {
    const row = findRow(memberId);
    const isAssigned = !findAssignment(row, event.id);
    if (!(await saveAssignment(memberId, event, isAssigned)) || !hasToast) {
      return;
    }
    const busyDates = isAssigned && findBusyOverlap(row, event);
    const assignedKey = busyDates ? 'assignedBusy' : 'assigned';
    showToast({
      isError: Boolean(busyDates),
      message: i18n.t(`availability.toast.${isAssigned ? assignedKey : 'unassigned'}`, {
        name: getMemberName(row.member),
        eventName: event.name,
        dates: busyDates && formatDateRange(busyDates),
      }),
      action: {
        label: i18n.t('availability.toast.undo'),
        onPress: () => saveAssignment(memberId, event, !isAssigned),
      },
    });
  };
}

/** Returns a stable `toggleAssignment(memberId, event, { hasToast })` for the members of `rows`. */
export function useAssignmentToggle(rows) {
  const { haptics } = useServices();
  const saveChanges = useSaveChanges();
  // Undo runs seconds later, and must act on the rows as they are by then.
  const rowsRef = useRef(rows);

  useLayoutEffect(() => {
    rowsRef.current = rows;
  }, [rows]);

  return useMemo(
    () => createAssignmentToggle({ getRows: () => rowsRef.current, saveChanges, haptics }),
    [saveChanges, haptics],
  );
}

import { useLayoutEffect, useRef, useState } from 'react';
import { showToast } from '../../components/Toast';
import { useImmediateSave } from '../../components/useImmediateSave';
import { findAssignment, findBusyOverlap } from '../../domain/availability.js';
import {
  createAssignmentChanges,
  createUnassignmentChanges,
} from '../../domain/crewAssignments.js';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getMemberName } from '../../domain/members.js';
import { i18n } from '../../i18n/i18n';

function createAssignmentToggle(latestRef) {
  // A second tap before the first is stored would create the same assignment twice.
  const savingKeys = new Set();
  const findRow = memberId => latestRef.current.rows.find(row => row.member.id === memberId);

  async function saveAssignment(memberId, event, isAssigned) {
    const key = `${memberId}:${event.id}`;
    const row = findRow(memberId);
    if (!row || savingKeys.has(key)) {
      return false;
    }
    const createChanges = isAssigned ? createAssignmentChanges : createUnassignmentChanges;
    const changes = createChanges({ event, assignments: row.assignments }, [memberId]);
    savingKeys.add(key);
    const isSaved = await latestRef.current.saveImmediately(changes);
    savingKeys.delete(key);
    return isSaved;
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
        label: i18n.t('common.undo'),
        onPress: () => saveAssignment(memberId, event, !isAssigned),
      },
    });
  };
}

/** Returns a stable `toggleAssignment(memberId, event, { hasToast })` for the members of `rows`. */
export function useAssignmentToggle(rows) {
  const saveImmediately = useImmediateSave();
  // Undo runs seconds later, and must act on the rows as they are by then.
  const latestRef = useRef(null);
  const [toggleAssignment] = useState(() => createAssignmentToggle(latestRef));

  useLayoutEffect(() => {
    latestRef.current = { rows, saveImmediately };
  });

  return toggleAssignment;
}

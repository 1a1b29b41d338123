import { getOverlap } from './calendarDate.js';
import { createId } from './createId.js';
import { pickChangedFields } from './rowChanges.js';

/** The rows of `events` that `eventIds` names, in the order of `events`. */
export function selectEvents(events, eventIds) {
  const selectedIds = new Set(eventIds);
  return events.filter(event => selectedIds.has(event.id));
}

/** The `events` that are not cancelled and have not ended before `fromDate`. */
export function listOpenEvents(events, fromDate) {
  return events.filter(({ status, endDate }) => status !== 'cancelled' && endDate >= fromDate);
}

/**
 * Finds the first dates, from `fromDate` on, on which a vehicle is due at two events. Cancelled
 * events do not count.
 *
 * @param {object[]} events The vehicle's events, ordered by start date.
 * @returns {{ events: [object, object], startDate: string, endDate: string } | null}
 */
export function findVehicleOverlap(events, fromDate) {
  const openEvents = listOpenEvents(events, fromDate);
  // In start date order, the first overlap is always between neighbours.
  for (let index = 1; index < openEvents.length; index += 1) {
    const pair = [openEvents[index - 1], openEvents[index]];
    const overlap = getOverlap(...pair);
    if (overlap) {
      return { events: pair, ...overlap };
    }
  }
  return null;
}

/** The form values of `vehicle`, or of a new race car that starts on the event `eventId`. */
export function getVehicleValues(vehicle, eventId) {
  const {
    kind = 'racecar',
    label = '',
    plateOrNumber = '',
    driverMembershipId = null,
    eventIds = eventId ? [eventId] : [],
  } = vehicle ?? {};
  return { kind, label, plateOrNumber, driverMembershipId, eventIds };
}

/** The change that saves the form's `values`, as an update when there is a `vehicle`. */
export function createVehicleChange(values, { teamId, vehicle, initialValues }) {
  return {
    entity: 'vehicle',
    operation: vehicle ? 'update' : 'create',
    entityId: vehicle?.id ?? createId(),
    fields: vehicle ? pickChangedFields(values, initialValues) : { teamId, ...values },
  };
}

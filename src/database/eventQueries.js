import { getCountdown } from '../domain/countdown.js';
import { getEventScopeKey } from '../domain/scopes.js';
import { compareText } from '../domain/text.js';
import { listChangeMarks } from './changeMarkRepository.js';
import { parseRow, selectRow, selectRows, selectScopeRows } from './selectRows.js';
import {
  getOwnMemberships,
  getTeamDetail,
  IS_OWN_MEMBERSHIP,
  listTeamRows,
} from './teamQueries.js';

const PERSONAL_EVENT_CONTEXT = { team: null, membership: null, memberships: [], vehicles: [] };

const canEditEvent = (event, membership) => !event.teamId || membership?.role === 'manager';

const EVENTS_SQL = `
  SELECT data, is_queued,
    scope_key IN (SELECT scope_key FROM records WHERE entity = 'eventAssignment'
      AND membership_id IN (SELECT entity_id FROM records WHERE ${IS_OWN_MEMBERSHIP})) AS is_assigned,
    (SELECT count(*) FROM records
      WHERE scope_key = event.scope_key AND entity = 'eventAssignment') AS crew_count,
    (SELECT count(*) FROM change_marks WHERE scope_key = event.scope_key) AS change_count
  FROM records AS event WHERE entity = 'event'
  ORDER BY data ->> 'startDate', data ->> 'endDate', data ->> 'name', entity_id`;

/** Reads the events and their counts from indexes; the events' other rows are never visited. */
export async function listEvents(execute, { userId }) {
  const [ownMemberships, teamRows, results] = await Promise.all([
    getOwnMemberships(execute, { userId }),
    listTeamRows(execute),
    execute(EVENTS_SQL, [userId]),
  ]);
  const teams = new Map(teamRows.map(({ id, name, colour }) => [id, { id, name, colour }]));
  return results
    .map(result => {
      const event = parseRow(result);
      return Object.assign(event, {
        team: teams.get(event.teamId) ?? null,
        isAssigned: !event.teamId || result.is_assigned === 1,
        canEdit: canEditEvent(event, ownMemberships.get(event.teamId)),
        crewCount: result.crew_count,
        changeCount: result.change_count,
      });
    })
    .filter(event => !event.teamId || ownMemberships.has(event.teamId));
}

async function getTimetable(execute, eventId) {
  const scopeKey = getEventScopeKey(eventId);
  const listRows = entity =>
    selectScopeRows(execute, { scopeKey, entity, order: "data ->> 'startsAt'" });
  const [sessions, scheduleItems, meals] = await Promise.all(
    ['session', 'scheduleItem', 'meal'].map(listRows),
  );
  return { sessions, scheduleItems, meals };
}

/** Unlike `getEventDetail`, reads no members. `events` are rows of `listEvents`. */
export async function listEventTimetables(execute, { events }) {
  const timetables = [];
  for (const event of events) {
    timetables.push({ event, team: event.team, ...(await getTimetable(execute, event.id)) });
  }
  return timetables;
}

export async function getEventDetail(execute, { userId, eventId }) {
  const event = await selectRow(execute, 'event', eventId);
  if (!event) {
    return null;
  }
  const scopeKey = getEventScopeKey(eventId);
  const listRows = (entity, order) => selectScopeRows(execute, { scopeKey, entity, order });
  // Sent together, because each awaited statement costs a round trip to the database's thread.
  const [teamDetail, assignments, timetable, hotels, travelLegs] = await Promise.all([
    event.teamId
      ? getTeamDetail(execute, { userId, teamId: event.teamId })
      : PERSONAL_EVENT_CONTEXT,
    listRows('eventAssignment', 'membership_id'),
    getTimetable(execute, eventId),
    listRows('hotel', "data ->> 'checkIn', data ->> 'name', data ->> 'note'"),
    selectRows(
      execute,
      "entity = 'travelLeg' AND data ->> 'eventId' = ? ORDER BY data ->> 'departAt', entity_id",
      [eventId],
    ),
  ]);
  if (!teamDetail) {
    return null;
  }
  const membershipIds = new Set(teamDetail.memberships.map(({ id }) => id));
  return {
    ...teamDetail,
    ...timetable,
    event,
    canEdit: canEditEvent(event, teamDetail.membership),
    assignments: assignments.filter(({ membershipId }) => membershipIds.has(membershipId)),
    hotels,
    travelLegs,
  };
}

function getMarkSortKey({ entity, current, previous }) {
  const row = current ?? previous;
  return entity === 'event' ? '' : (row.startsAt ?? row.departAt ?? row.checkIn);
}

/** Returns an event's change marks: the event's own first, then in time order. */
export async function listEventChanges(execute, { eventId }) {
  const marks = await listChangeMarks(execute, [getEventScopeKey(eventId)]);
  return marks
    .map(({ entity, entityId, kind, changedFields, previous, current }) => ({
      id: entityId,
      entity,
      entityId,
      kind,
      changedFields,
      previous,
      current,
    }))
    .sort((first, second) => compareText(getMarkSortKey(first), getMarkSortKey(second)));
}

export async function hasLiveEvent(execute, { now, deviceTimeZone }) {
  // A venue's date is at most one day from the UTC date.
  const candidates = await selectRows(
    execute,
    `entity = 'event'
     AND data ->> 'startDate' <= date(?, '+1 day') AND data ->> 'endDate' >= date(?, '-1 day')`,
    [now, now],
  );
  return candidates.some(event => getCountdown(event, { now, deviceTimeZone }).state === 'live');
}

import { queryPrepared } from '../database/queryPrepared.js';
import { ENTITIES } from '../entities.js';
import { busyRangeSchema, inviteSchema } from '../schemas/team.js';
import { buildSelectList } from './columns.js';

// These queries name the rows of a scope. The row policies decide which of them the user receives.

const selectRows = (rowSchema, source) =>
  `ARRAY(SELECT to_json(wire_row) FROM (SELECT ${buildSelectList(rowSchema)} FROM ${source}) AS wire_row)`;

function selectEntityRows(entity, condition) {
  const { schemas, table } = ENTITIES[entity];
  return selectRows(schemas.row, `${table} WHERE ${condition} ORDER BY id`);
}

/** Returns a subquery for the JSON text of an object with one array for each of `collections`. */
function selectScopeJson(collections) {
  const columns = Object.entries(collections).map(([name, query]) => `${query} AS "${name}"`);
  return `(SELECT to_json(scope_rows)::text FROM (SELECT ${columns.join(', ')}) AS scope_rows)`;
}

const SCOPE_JSON_QUERIES = {
  user: selectScopeJson({
    users: selectEntityRows('user', 'id = get_current_user_id()'),
    personalBlocks: selectEntityRows(
      'personalBlock',
      'user_id = get_current_user_id() AND deleted_at IS NULL',
    ),
    travelLegs: selectEntityRows('travelLeg', 'owner_user_id = get_current_user_id()'),
    invites: selectRows(inviteSchema, 'pending_invites ORDER BY id'),
  }),
  team: selectScopeJson({
    teams: selectEntityRows('team', 'id = $1'),
    // The address comes from the table, whose policy shows it to managers and to its owner.
    memberships: selectRows(
      ENTITIES.membership.schemas.row,
      `team_members
       LEFT JOIN (SELECT id, invite_email FROM memberships WHERE team_id = $1) AS addresses USING (id)
       WHERE team_id = $1 ORDER BY id`,
    ),
    vehicles: selectRows(
      ENTITIES.vehicle.schemas.row,
      'visible_vehicles WHERE team_id = $1 ORDER BY id',
    ),
  }),
  availability: selectScopeJson({
    busyRanges: selectRows(
      busyRangeSchema,
      'list_busy_ranges($1, $2) ORDER BY user_id, start_date',
    ),
  }),
};

const EVENT_JSON_QUERY = selectScopeJson({
  events: selectEntityRows('event', 'id = scope_event_id'),
  eventAssignments: selectEntityRows('eventAssignment', 'event_id = scope_event_id'),
  sessions: selectEntityRows('session', 'event_id = scope_event_id'),
  scheduleItems: selectEntityRows('scheduleItem', 'event_id = scope_event_id'),
  meals: selectEntityRows('meal', 'event_id = scope_event_id'),
  hotels: selectEntityRows('hotel', 'event_id = scope_event_id'),
  travelLegs: selectEntityRows('travelLeg', 'event_id = scope_event_id AND team_id IS NOT NULL'),
});

/** Returns the rows of a user, team or availability scope as JSON text. */
export async function readScopeJson(client, scopeKey) {
  const [kind, ...values] = scopeKey.split(':');
  const { rows } = await queryPrepared(
    client,
    `SELECT ${SCOPE_JSON_QUERIES[kind]} AS json`,
    values,
  );
  return rows[0].json;
}

/**
 * Returns a Map from scope key to the rows as JSON text. One statement reads all the events, so the
 * policies list the user's visible events once and not once for each event.
 */
export async function readEventScopesJson(client, scopeKeys) {
  const { rows } = await queryPrepared(
    client,
    `SELECT 'event:' || scope_event_id AS key, ${EVENT_JSON_QUERY} AS json
     FROM unnest($1::uuid[]) AS scope_event_id`,
    [scopeKeys.map(key => key.split(':')[1])],
  );
  return new Map(rows.map(({ key, json }) => [key, json]));
}

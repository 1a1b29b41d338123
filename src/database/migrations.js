/**
 * Each element holds the statements of one schema version; `PRAGMA user_version` counts those
 * applied. Append only, and never drop `outbox` rows: they exist nowhere else.
 */
export const MIGRATIONS = [
  [
    // The rows as the user sees them: the server's state with the waiting changes applied.
    `CREATE TABLE records (
      entity TEXT NOT NULL,
      entity_id TEXT NOT NULL,
      scope_key TEXT NOT NULL,
      data TEXT NOT NULL,
      is_queued INTEGER NOT NULL DEFAULT 0,
      membership_id TEXT AS (data ->> 'membershipId'),
      UNIQUE (entity, entity_id)
    )`,
    'CREATE INDEX records_by_scope ON records (scope_key, entity)',
    `CREATE INDEX records_by_membership ON records (membership_id, entity, scope_key)
      WHERE membership_id IS NOT NULL`,
    `CREATE INDEX travel_legs_by_event ON records (data ->> 'eventId')
      WHERE entity = 'travelLeg'`,
    // The last server state of each row with a waiting change; `data` is null if there is none.
    `CREATE TABLE server_snapshots (
      entity TEXT NOT NULL,
      entity_id TEXT NOT NULL,
      scope_key TEXT NOT NULL,
      data TEXT,
      PRIMARY KEY (entity, entity_id)
    )`,
    // A null version makes the next pull request the scope again, or delete it.
    'CREATE TABLE scopes (scope_key TEXT PRIMARY KEY, version TEXT)',
    `CREATE TABLE outbox (
      sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
      change_id TEXT NOT NULL UNIQUE,
      entity TEXT NOT NULL,
      entity_id TEXT NOT NULL,
      scope_key TEXT NOT NULL,
      operation TEXT NOT NULL CHECK (operation IN ('create', 'update', 'delete')),
      fields TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      summary TEXT NOT NULL,
      status TEXT NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'rejected', 'superseded')),
      error_code TEXT,
      parent_change_id TEXT,
      attempt_count INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX outbox_by_record ON outbox (entity, entity_id)',
    `CREATE TABLE change_marks (
      scope_key TEXT NOT NULL,
      entity TEXT NOT NULL,
      entity_id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (scope_key, entity, entity_id)
    )`,
    'CREATE TABLE sync_state (name TEXT PRIMARY KEY, value TEXT)',
  ],
  [
    // A pull stores each event among its own rows, so without these indexes the Season list reads
    // three pages for every event. The leading `entity` makes the planner prefer them to the unique key.
    `CREATE INDEX events_by_date ON records
      (entity, data ->> 'startDate', data ->> 'endDate', data ->> 'name', entity_id,
        scope_key, is_queued, data)
      WHERE entity = 'event'`,
    `CREATE INDEX assignments_by_event ON records (entity, scope_key)
      WHERE entity = 'eventAssignment'`,
    `CREATE INDEX memberships_by_user ON records (entity, data ->> 'userId')
      WHERE entity = 'membership'`,
  ],
];

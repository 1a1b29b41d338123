import { queryPrepared } from '../database/queryPrepared.js';

// Increment when the rows of a scope change shape, so that every device pulls them again.
const SCHEMA_VERSION = 1;

// Versions are built in SQL, because a JavaScript Date truncates the microseconds of scope_version.
// Each branch starts from the user's own rows, so its cost is independent of the database's size.
const MANIFEST_SQL = `
  WITH own_memberships AS MATERIALIZED (
    SELECT team_id, role, concat(id, role) AS fingerprint FROM memberships
    WHERE user_id = get_current_user_id() AND status = 'active'
  ),
  scopes (key, changed_at, fingerprint, start_date, end_date, is_cancelled) AS (
    SELECT 'user', greatest(scope_version, invites.changed_at),
      concat(extract(epoch FROM scope_version), invites.fingerprint),
      NULL::date, NULL::date, false
    FROM users, (
      SELECT max(changed_at) AS changed_at,
        string_agg((id, team_name, team_colour, role, job_title)::text, '' ORDER BY id) AS fingerprint
      FROM pending_invites
    ) AS invites
    WHERE id = get_current_user_id()
    UNION ALL
    SELECT 'team:' || id, scope_version,
      concat(extract(epoch FROM scope_version), fingerprint,
        -- The visible events decide which vehicles crew see, and which of their events.
        CASE role WHEN 'crew' THEN ARRAY(
          SELECT concat(id, event_ids) FROM visible_vehicles WHERE team_id = teams.id ORDER BY id
        ) END),
      NULL, NULL, false
    FROM own_memberships JOIN teams ON teams.id = team_id
    UNION ALL
    SELECT concat('availability:', team_id, ':', year), changed_at,
      concat(dates_hash, fingerprint), make_date(year, 1, 1), make_date(year, 12, 31), false
    FROM list_availability_versions() JOIN own_memberships USING (team_id)
    UNION ALL
    SELECT 'event:' || id, scope_version, concat(extract(epoch FROM scope_version), fingerprint),
      start_date, end_date, status = 'cancelled'
    FROM events LEFT JOIN own_memberships USING (team_id)
  )
  SELECT key, left(md5(concat(${SCHEMA_VERSION}, ':', fingerprint)), 16) AS version,
    changed_at >= $1 AS "hasChanged", is_cancelled AS "isCancelled",
    start_date - current_date AS "daysUntilStart", end_date - current_date AS "daysUntilEnd",
    (extract(epoch FROM now()) * 1000)::float8 AS "readAtMs"
  FROM scopes ORDER BY key COLLATE "C"`;

/**
 * @typedef {object} ManifestEntry
 * @property {string} key
 * @property {string} version
 * @property {boolean | null} hasChanged Whether the scope changed at or after `since`; a hint only.
 * @property {boolean} isCancelled
 * @property {number | null} daysUntilStart From the UTC date; null for a scope without dates.
 * @property {number | null} daysUntilEnd
 * @property {number} readAtMs The start of the transaction on the database's clock.
 */

/** @returns {Promise<ManifestEntry[]>} Every scope that the user may see, by key. */
export async function listManifestEntries(client, since) {
  const { rows } = await queryPrepared(client, MANIFEST_SQL, [since]);
  return rows;
}

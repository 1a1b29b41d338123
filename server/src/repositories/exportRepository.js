import { withOwnerRole } from '../database/transactions.js';

const USER_ID = '(SELECT get_current_user_id())';
const EMAIL = `(SELECT email FROM users WHERE id = ${USER_ID})`;
const MEMBERSHIP_IDS = 'ARRAY(SELECT id FROM list_own_memberships())';
const IN_PERSONAL_EVENT = `event_id IN (SELECT id FROM events WHERE owner_user_id = ${USER_ID})`;

// Sync bookkeeping, and id lists that name other members.
const OMITTED_COLUMNS = new Set(['scope_version', 'row_count', 'assignee_ids', 'member_ids']);

/** Read under the row policies, so a team's unpublished plans stay hidden from its crew. */
const VISIBLE_SECTIONS = {
  personalBlocks: `SELECT * FROM personal_blocks WHERE user_id = ${USER_ID} ORDER BY start_date`,
  personalEvents: `SELECT * FROM events WHERE owner_user_id = ${USER_ID} ORDER BY start_date`,
  sessions: `SELECT * FROM sessions WHERE ${IN_PERSONAL_EVENT} ORDER BY starts_at`,
  meals: `SELECT * FROM meals WHERE ${IN_PERSONAL_EVENT} ORDER BY starts_at`,
  scheduleItems: `
    SELECT * FROM schedule_items WHERE ${IN_PERSONAL_EVENT} OR assignee_ids && ${MEMBERSHIP_IDS}
    ORDER BY starts_at`,
  hotels: `
    SELECT * FROM hotels WHERE ${IN_PERSONAL_EVENT} OR member_ids && ${MEMBERSHIP_IDS}
    ORDER BY check_in`,
  travelLegs: `
    SELECT * FROM travel_legs
    WHERE owner_user_id = ${USER_ID} OR membership_id = ANY (${MEMBERSHIP_IDS})
    ORDER BY depart_at`,
  eventAssignments: `
    SELECT event_id, membership_id, name AS event_name, venue_name, start_date, end_date
    FROM event_assignments JOIN events ON events.id = event_id
    WHERE membership_id = ANY (${MEMBERSHIP_IDS}) ORDER BY start_date`,
  vehicles: `
    SELECT * FROM visible_vehicles WHERE driver_membership_id = ANY (${MEMBERSHIP_IDS})
    ORDER BY label`,
  syncRecords: `SELECT id, outcome FROM change_records WHERE user_id = ${USER_ID}`,
};

/** Rows about the user that their role cannot read. No query selects a hash, token or code. */
const RESTRICTED_SECTIONS = {
  memberships: `
    SELECT memberships.id, team_id, teams.name AS team_name, invite_email, role, job_title, status,
      memberships.updated_at
    FROM memberships JOIN teams ON teams.id = team_id
    WHERE user_id = ${USER_ID} OR invite_email = ${EMAIL} ORDER BY teams.name`,
  createdTeams: `SELECT id, name, created_at FROM teams WHERE created_by = ${USER_ID} ORDER BY name`,
  busyYears: `
    SELECT year, changed_at FROM availability_versions WHERE user_id = ${USER_ID} ORDER BY year`,
  credentials: `
    SELECT email_verified_at, password_set_at FROM credentials WHERE user_id = ${USER_ID}`,
  signIns: `
    SELECT created_at, revoked_at,
      (SELECT max(expires_at) FROM refresh_tokens WHERE family_id = token_families.id) AS expires_at
    FROM token_families WHERE user_id = ${USER_ID} ORDER BY created_at`,
  pendingCodes: `
    SELECT purpose, attempt_count, expires_at FROM email_codes WHERE user_id = ${USER_ID}`,
  queuedMails: `
    SELECT template, created_at FROM queued_mails
    WHERE recipient = ${EMAIL} OR sender_user_id = ${USER_ID} ORDER BY created_at`,
};

const convertToCamelCase = column =>
  column.replaceAll(/_(.)/g, (_, letter) => letter.toUpperCase());

function formatRow(row) {
  // On a team's row, the device that edited it last is another person's.
  const isOmitted = column =>
    OMITTED_COLUMNS.has(column) || (column === 'updated_device_id' && row.team_id);
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !isOmitted(column))
      .map(([column, value]) => [convertToCamelCase(column), value]),
  );
}

async function selectSections(client, sections) {
  const rowsBySection = {};
  for (const [section, sql] of Object.entries(sections)) {
    rowsBySection[section] = (await client.query(sql)).rows.map(formatRow);
  }
  return rowsBySection;
}

/** Returns the signed-in user's rows by section. `client` must be in a user transaction. */
export async function listExportSections(client) {
  return {
    ...(await selectSections(client, VISIBLE_SECTIONS)),
    ...(await withOwnerRole(client, () => selectSections(client, RESTRICTED_SECTIONS))),
  };
}

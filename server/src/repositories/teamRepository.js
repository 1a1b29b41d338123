import { teamSchemas } from '../schemas/team.js';
import { buildSelectList } from './columns.js';

/** Returns false when `id` is taken by a team that the user does not manage. */
export async function insertTeam(client, { id, name, colour }) {
  const { rows } = await client.query('SELECT create_team($1, $2, $3) AS "isStored"', [
    id,
    name,
    colour,
  ]);
  return rows[0].isStored;
}

/** Returns undefined unless the user is an active member. */
export async function findTeam(client, teamId) {
  const { rows } = await client.query(
    `SELECT ${buildSelectList(teamSchemas.row)} FROM teams WHERE id = $1`,
    [teamId],
  );
  return rows[0];
}

/** Takes the lock that orders all writes to a team. Later statements see every earlier write. */
export async function lockTeam(client, teamId) {
  await client.query('SELECT lock_teams(ARRAY[$1::uuid])', [teamId]);
}

/** Returns whether the team was deleted, which requires a manager. */
export async function deleteManagedTeam(client, teamId) {
  const { rowCount } = await client.query('DELETE FROM teams WHERE id = $1', [teamId]);
  return rowCount === 1;
}

export async function endOwnMembership(client, teamId) {
  await client.query('SELECT leave_team($1)', [teamId]);
}

/** Returns whether the user's invite has `status` afterwards, so a repeated answer succeeds. */
export async function updateInviteStatus(client, membershipId, status) {
  const { rows } = await client.query('SELECT answer_invite($1, $2) AS "isAnswered"', [
    membershipId,
    status,
  ]);
  return rows[0].isAnswered;
}

/**
 * Returns undefined unless the user manages the membership's team. The lock orders the invite's
 * mail against a concurrent withdrawal.
 */
export async function lockManagedMembership(client, membershipId) {
  const { rows } = await client.query(
    `SELECT status, invite_email AS "inviteEmail", job_title AS "jobTitle",
       teams.name AS "teamName",
       (SELECT display_name FROM users WHERE id = get_current_user_id()) AS "inviterName"
     FROM memberships JOIN teams ON teams.id = team_id
     WHERE memberships.id = $1 FOR SHARE OF memberships`,
    [membershipId],
  );
  return rows[0];
}

import { PURGE_DELAY_DAYS } from '../retention.js';

/** Locks in id order, so that two deletions with common teams cannot deadlock. */
export async function lockTeamsOfUser(client, userId) {
  await client.query(
    `SELECT FROM teams
     WHERE id IN (SELECT team_id FROM memberships WHERE user_id = $1 AND status = 'active')
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function listSolelyManagedTeams(client, userId) {
  const { rows } = await client.query(
    `SELECT teams.id, teams.name
     FROM teams JOIN memberships ON memberships.team_id = teams.id
     WHERE role = 'manager' AND status = 'active'
       AND teams.id IN (SELECT team_id FROM memberships WHERE user_id = $1)
     GROUP BY teams.id HAVING bool_and(user_id = $1)
     ORDER BY teams.name`,
    [userId],
  );
  return rows;
}

export async function markDeletionRequested(client, userId) {
  await client.query('UPDATE users SET deletion_requested_at = now() WHERE id = $1', [userId]);
}

export async function endMemberships(client, userId) {
  await client.query(
    `UPDATE memberships SET status = 'removed', updated_at = now(), updated_device_id = NULL
     WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
}

export async function listUsersDueForPurge(database) {
  const { rows } = await database.query(
    'SELECT id, email FROM users WHERE deletion_requested_at < now() - make_interval(days => $1)',
    [PURGE_DELAY_DAYS],
  );
  return rows;
}

/** Rows that refer to the user by id follow through their foreign keys' ON DELETE actions. */
export async function deleteUserRows(client, { id, email }) {
  await client.query('DELETE FROM queued_mails WHERE recipient = $1', [email]);
  // The status change fires the trigger that takes an invitee out of rooms and schedule items. As
  // in every write to a team's rows, the team locks come first.
  await client.query(
    `SELECT FROM teams WHERE id IN (SELECT team_id FROM memberships WHERE invite_email = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [email],
  );
  await client.query(`UPDATE memberships SET status = 'removed' WHERE invite_email = $1`, [email]);
  await client.query('DELETE FROM memberships WHERE invite_email = $1', [email]);
  await client.query('DELETE FROM users WHERE id = $1', [id]);
}

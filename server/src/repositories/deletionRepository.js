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
    `UPDATE memberships SET status = 'removed', updated_at = now()
     WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
}

export async function insertQueuedMail(client, { to, template, parameters = {}, membershipId }) {
  const { rows } = await client.query(
    `INSERT INTO queued_mails (recipient, sender_user_id, membership_id, template, parameters)
     VALUES ($1, get_current_user_id(), $2, $3, $4)
     RETURNING id`,
    [to, membershipId, template, parameters],
  );
  return rows[0].id;
}

/** Returns undefined for a mail that is already sent, withdrawn or purged. */
export async function findQueuedMail(database, mailId) {
  const { rows } = await database.query(
    'SELECT recipient, template, parameters FROM queued_mails WHERE id = $1',
    [mailId],
  );
  return rows[0];
}

export async function deleteQueuedMail(database, mailId) {
  await database.query('DELETE FROM queued_mails WHERE id = $1', [mailId]);
}

export async function deleteQueuedMailsByTemplate(client, recipient, template) {
  await client.query('DELETE FROM queued_mails WHERE recipient = $1 AND template = $2', [
    recipient,
    template,
  ]);
}

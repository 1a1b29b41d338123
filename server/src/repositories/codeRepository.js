import { CODE_LIFETIME_MINUTES } from '../retention.js';

export async function replaceCode(client, { userId, purpose, codeHash }) {
  await client.query(
    `INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (user_id, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [userId, purpose, codeHash, CODE_LIFETIME_MINUTES],
  );
}

/** Counts one attempt. Returns the code's hash, or undefined when no usable code exists. */
export async function recordCodeAttempt(client, { userId, purpose, maxAttemptCount }) {
  const { rows } = await client.query(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND purpose = $2 AND attempt_count < $3 AND expires_at > now()
     RETURNING code_hash`,
    [userId, purpose, maxAttemptCount],
  );
  return rows[0]?.code_hash;
}

export async function deleteCodes(client, userId) {
  await client.query('DELETE FROM email_codes WHERE user_id = $1', [userId]);
}

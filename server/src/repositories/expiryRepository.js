import {
  DELETED_BLOCK_RETENTION_DAYS,
  QUEUED_MAIL_RETENTION_DAYS,
  UNVERIFIED_ACCOUNT_RETENTION_DAYS,
} from '../retention.js';

const formatCutoff = dayCount => `now() - interval '${dayCount} days'`;

const DELETE_STATEMENTS = [
  'DELETE FROM email_codes WHERE expires_at < now()',
  'DELETE FROM refresh_tokens WHERE expires_at < now()',
  `DELETE FROM token_families
   WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE family_id = token_families.id)`,
  'DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000',
  `DELETE FROM queued_mails WHERE created_at < ${formatCutoff(QUEUED_MAIL_RETENTION_DAYS)}`,
  `DELETE FROM personal_blocks WHERE deleted_at < ${formatCutoff(DELETED_BLOCK_RETENTION_DAYS)}`,
  // The lock and the code check spare an account that is being verified at this moment.
  `DELETE FROM users WHERE id IN (
     SELECT user_id FROM credentials
     WHERE email_verified_at IS NULL
       AND password_set_at < ${formatCutoff(UNVERIFIED_ACCOUNT_RETENTION_DAYS)}
       AND NOT EXISTS (SELECT FROM email_codes WHERE email_codes.user_id = credentials.user_id)
     FOR UPDATE SKIP LOCKED
   )`,
];

/** Returns the number of deleted rows. */
export async function deleteExpiredRows(pool) {
  let deletedCount = 0;
  for (const statement of DELETE_STATEMENTS) {
    deletedCount += (await pool.query(statement)).rowCount;
  }
  return deletedCount;
}

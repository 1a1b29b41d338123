/**
 * A user with their credentials. These queries run as the database owner.
 *
 * @typedef {object} Account
 * @property {{ id, email, displayName, homeTz, createdAt, updatedAt }} user
 * @property {string} passwordHash
 * @property {boolean} isVerified
 * @property {boolean} isPendingDeletion
 */

const SELECT_ACCOUNT_SQL = `
  SELECT users.id, email, display_name AS "displayName", home_tz AS "homeTz",
         created_at AS "createdAt", updated_at AS "updatedAt",
         password_hash AS "passwordHash",
         email_verified_at IS NOT NULL AS "isVerified",
         deletion_requested_at IS NOT NULL AS "isPendingDeletion"
  FROM users JOIN credentials ON credentials.user_id = users.id`;

async function selectAccount(database, condition, value) {
  const { rows } = await database.query(`${SELECT_ACCOUNT_SQL} WHERE ${condition}`, [value]);
  if (rows.length === 0) return undefined;
  const { passwordHash, isVerified, isPendingDeletion, ...user } = rows[0];
  return { user, passwordHash, isVerified, isPendingDeletion };
}

/** @returns {Promise<Account | undefined>} */
export function findAccountByEmail(database, email) {
  return selectAccount(database, 'email = $1', email);
}

/** @returns {Promise<Account | undefined>} */
export function findAccountById(database, userId) {
  return selectAccount(database, 'users.id = $1', userId);
}

/**
 * Reads an account and locks its credentials until the transaction ends, which serializes
 * sign-ins, codes and password changes of one account.
 *
 * @returns {Promise<Account | undefined>}
 */
export function lockAccountByEmail(client, email) {
  return selectAccount(client, 'email = $1 FOR UPDATE OF credentials', email);
}

/** Does nothing when the address has an account. */
export async function insertAccount(client, { email, displayName, homeTz, passwordHash }) {
  await client.query(
    `WITH new_user AS (
       INSERT INTO users (email, display_name, home_tz) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO NOTHING
       RETURNING id
     )
     INSERT INTO credentials (user_id, password_hash) SELECT id, $4 FROM new_user`,
    [email, displayName, homeTz, passwordHash],
  );
}

export async function updateProfile(client, userId, { displayName, homeTz }) {
  await client.query(
    'UPDATE users SET display_name = $2, home_tz = $3, updated_at = now() WHERE id = $1',
    [userId, displayName, homeTz],
  );
}

export async function updatePasswordHash(client, userId, passwordHash) {
  await client.query(
    'UPDATE credentials SET password_hash = $2, password_set_at = now() WHERE user_id = $1',
    [userId, passwordHash],
  );
}

export async function markEmailVerified(client, userId) {
  await client.query(
    'UPDATE credentials SET email_verified_at = coalesce(email_verified_at, now()) WHERE user_id = $1',
    [userId],
  );
}

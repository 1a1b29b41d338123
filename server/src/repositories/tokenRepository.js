import { REFRESH_TOKEN_LIFETIME_DAYS } from '../retention.js';

const EXPIRY_SQL = `now() + interval '${REFRESH_TOKEN_LIFETIME_DAYS} days'`;

export async function insertTokenFamily(client, { userId, tokenHash }) {
  const { rows } = await client.query(
    'INSERT INTO token_families (user_id, current_token_hash) VALUES ($1, $2) RETURNING id',
    [userId, tokenHash],
  );
  return rows[0].id;
}

export async function insertRefreshToken(client, { tokenHash, familyId, parentTokenHash }) {
  await client.query(
    `INSERT INTO refresh_tokens (token_hash, family_id, parent_token_hash, expires_at)
     VALUES ($1, $2, $3, ${EXPIRY_SQL})`,
    [tokenHash, familyId, parentTokenHash],
  );
}

/** Locks the family of an unexpired refresh token. `isUsable` is false after reuse or revocation. */
export async function lockTokenFamily(client, tokenHash) {
  const { rows } = await client.query(
    `SELECT family.id, family.user_id AS "userId",
            users.id IS NULL OR users.deletion_requested_at IS NOT NULL AS "isAccountDeleted",
            family.revoked_at IS NULL
              AND family.current_token_hash IN (token.token_hash, token.parent_token_hash) IS TRUE
              AS "isUsable"
     FROM refresh_tokens token
     JOIN token_families family ON family.id = token.family_id
     LEFT JOIN users ON users.id = family.user_id
     WHERE token.token_hash = $1 AND token.expires_at > now()
     FOR UPDATE OF family`,
    [tokenHash],
  );
  return rows[0];
}

/** Makes the token its family's current one, and restarts its lifetime. */
export async function markTokenPresented(client, { familyId, tokenHash }) {
  await client.query(
    `WITH family AS (UPDATE token_families SET current_token_hash = $2 WHERE id = $1)
     UPDATE refresh_tokens SET expires_at = ${EXPIRY_SQL} WHERE token_hash = $2`,
    [familyId, tokenHash],
  );
}

export async function revokeFamilyOfToken(database, tokenHash) {
  await database.query(
    `UPDATE token_families SET revoked_at = now()
     WHERE revoked_at IS NULL AND id = (SELECT family_id FROM refresh_tokens WHERE token_hash = $1)`,
    [tokenHash],
  );
}

export async function revokeFamiliesOfUser(client, userId) {
  await client.query(
    'UPDATE token_families SET revoked_at = now() WHERE user_id = $1 AND revoked_at IS NULL',
    [userId],
  );
}

export async function isTokenFamilyActive(database, { familyId, userId }) {
  const { rowCount } = await database.query(
    'SELECT FROM token_families WHERE id = $1 AND user_id = $2 AND revoked_at IS NULL',
    [familyId, userId],
  );
  return rowCount === 1;
}

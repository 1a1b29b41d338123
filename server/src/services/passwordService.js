import { hash, verify } from '@node-rs/argon2';
import { withOwnerTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import { findAccountByEmail, lockAccountByEmail } from '../repositories/accountRepository.js';

// Keyboards differ in whether they send "é" as one code point or two.
const normalizePassword = password => password.normalize('NFKC');

/** Argon2id with the library's defaults. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

async function isPasswordCorrect(account, password) {
  if (account) return verify(account.passwordHash, normalizePassword(password));
  // Takes as long as a verification, so the response time does not reveal an unknown address.
  await hashPassword(password);
  return false;
}

/**
 * Checks the password, then runs `operation(client, account)` in an owner transaction that holds
 * the account's lock. Throws `errorCode` for an unknown address or a wrong password.
 */
export async function withVerifiedPassword(context, { email, password, errorCode }, operation) {
  const { pool, rateLimiter } = context;
  const passwordError = new ApiError(errorCode, 'The e-mail address or password is incorrect');

  await rateLimiter.consume('passwordAttempt', email);
  // Hashing is slow, so it runs before the transaction takes a connection.
  const account = await findAccountByEmail(pool, email);
  if (!(await isPasswordCorrect(account, password))) throw passwordError;
  await rateLimiter.reset('passwordAttempt', email);

  return withOwnerTransaction(pool, async client => {
    const lockedAccount = await lockAccountByEmail(client, email);
    if (lockedAccount?.passwordHash !== account.passwordHash) throw passwordError;
    if (lockedAccount.isPendingDeletion) {
      throw new ApiError('ACCOUNT_PENDING_DELETION', 'The account is scheduled for deletion');
    }
    return operation(client, lockedAccount);
  });
}

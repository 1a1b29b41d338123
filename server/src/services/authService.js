import { withOwnerTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import {
  insertAccount,
  lockAccountByEmail,
  markEmailVerified,
  updatePasswordHash,
  updateProfile,
} from '../repositories/accountRepository.js';
import { revokeFamiliesOfUser } from '../repositories/tokenRepository.js';
import { consumeCode, sendCode } from './codeService.js';
import { hashPassword, withVerifiedPassword } from './passwordService.js';
import { issueTokenPair } from './tokenService.js';

function createCodeError() {
  return new ApiError('INVALID_CODE', 'code is incorrect, expired, used, or out of attempts');
}

async function createLoginResponse(context, client, user) {
  return { ...(await issueTokenPair(context, client, user.id)), user };
}

// Only the mail tells the account's state, so only the owner of the address learns it.
function sendCodeOrNotice(context, client, account, purpose) {
  const to = account.user.email;
  if (account.isPendingDeletion) {
    return context.mailQueue.enqueue(client, { to, template: 'accountPendingDeletion' });
  }
  if (account.isVerified && purpose === 'verification') {
    return context.mailQueue.enqueue(client, { to, template: 'accountExists' });
  }
  return sendCode(context, client, account.user, purpose);
}

async function requestCode(context, email, purpose) {
  await context.rateLimiter.consume('codeRequest', email);
  await withOwnerTransaction(context.pool, async client => {
    const account = await lockAccountByEmail(client, email);
    if (account) await sendCodeOrNotice(context, client, account, purpose);
  });
}

export async function signUp(context, { email, password, displayName, homeTz }) {
  await context.rateLimiter.consume('codeRequest', email);
  const passwordHash = await hashPassword(password);
  await withOwnerTransaction(context.pool, async client => {
    await insertAccount(client, { email, displayName, homeTz, passwordHash });
    const account = await lockAccountByEmail(client, email);
    // An unverified account belongs to nobody yet, so the latest sign-up replaces it.
    if (!account.isVerified && account.passwordHash !== passwordHash) {
      await updateProfile(client, account.user.id, { displayName, homeTz });
      await updatePasswordHash(client, account.user.id, passwordHash);
    }
    await sendCodeOrNotice(context, client, account, 'verification');
  });
}

export function resendVerificationCode(context, email) {
  return requestCode(context, email, 'verification');
}

export function requestPasswordReset(context, email) {
  return requestCode(context, email, 'passwordReset');
}

export async function verifyEmail(context, { email, password, code }) {
  await context.rateLimiter.consume('codeAttempt', email);
  const credentials = { email, password, errorCode: 'INVALID_CREDENTIALS' };
  const response = await withVerifiedPassword(context, credentials, async (client, { user }) => {
    const attempt = { userId: user.id, purpose: 'verification', code };
    if (!(await consumeCode(context, client, attempt))) return undefined;
    await markEmailVerified(client, user.id);
    return createLoginResponse(context, client, user);
  });
  if (!response) throw createCodeError();
  return response;
}

export function logIn(context, { email, password }) {
  const credentials = { email, password, errorCode: 'INVALID_CREDENTIALS' };
  return withVerifiedPassword(context, credentials, (client, account) => {
    if (!account.isVerified) {
      throw new ApiError('EMAIL_NOT_VERIFIED', 'The e-mail address is not verified');
    }
    return createLoginResponse(context, client, account.user);
  });
}

export async function confirmPasswordReset(context, { email, code, newPassword }) {
  await context.rateLimiter.consume('codeAttempt', email);
  const passwordHash = await hashPassword(newPassword);
  const isReset = await withOwnerTransaction(context.pool, async client => {
    const account = await lockAccountByEmail(client, email);
    if (!account) return false;
    const userId = account.user.id;
    if (!(await consumeCode(context, client, { userId, purpose: 'passwordReset', code }))) {
      return false;
    }
    await updatePasswordHash(client, userId, passwordHash);
    // The code proves ownership of the address, as a verification code does.
    await markEmailVerified(client, userId);
    await revokeFamiliesOfUser(client, userId);
    return true;
  });
  if (!isReset) throw createCodeError();
  await context.rateLimiter.reset('passwordAttempt', email);
}

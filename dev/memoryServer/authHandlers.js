import { randomInt, randomUUID } from 'node:crypto';
import { ApiError } from '../../server/src/errors';
import { isLastManager } from './store';

const getAccount = (store, email) => store.accounts.get(email.toLowerCase());

function issueCode(account) {
  account.code = String(randomInt(100_000, 1_000_000));
}

function consumeCode(account, code) {
  if (account?.code !== code) {
    throw new ApiError('INVALID_CODE', 'code is incorrect or used');
  }
  Object.assign(account, { code: undefined, isVerified: true });
}

function issueTokenPair(store, userId) {
  const tokenPair = { accessToken: randomUUID(), refreshToken: randomUUID() };
  store.tokenPairs.push({ ...tokenPair, userId, isRevoked: false });
  return tokenPair;
}

function revokeTokenPairs(store, isMatch) {
  store.tokenPairs.filter(isMatch).forEach(pair => Object.assign(pair, { isRevoked: true }));
}

function setPassword(store, account, password) {
  account.password = password;
  revokeTokenPairs(store, pair => pair.userId === account.userId);
}

function checkPassword(store, { email, password }, errorCode) {
  const account = getAccount(store, email);
  if (account?.password !== password) {
    throw new ApiError(errorCode, 'email or password is incorrect');
  }
  if (account.isDeleted) {
    throw new ApiError('ACCOUNT_PENDING_DELETION', 'The account is pending deletion');
  }
  return account;
}

function logIn(store, { body }) {
  const { userId, isVerified } = checkPassword(store, body, 'INVALID_CREDENTIALS');
  if (!isVerified) {
    throw new ApiError('EMAIL_NOT_VERIFIED', 'The e-mail address is not verified');
  }
  return { ...issueTokenPair(store, userId), user: store.find('user', { id: userId }) };
}

function sendCode(store, { body }) {
  const account = getAccount(store, body.email);
  if (account) {
    issueCode(account);
  }
}

/** Returns the user row for an Authorization header. */
export function authenticate(store, authorization) {
  const pair = store.tokenPairs.find(
    ({ accessToken }) => authorization === `Bearer ${accessToken}`,
  );
  if (!pair || pair.isRevoked) {
    throw new ApiError('UNAUTHORIZED', 'The access token is missing, unknown or revoked');
  }
  return store.find('user', { id: pair.userId });
}

export const authHandlers = {
  'POST /auth/signup'(store, { body: { password, ...profile } }) {
    const email = profile.email.toLowerCase();
    if (!getAccount(store, email)?.isVerified) {
      const createdAt = new Date().toISOString();
      const user = store.insert('user', { id: randomUUID(), ...profile, email, createdAt });
      store.accounts.set(email, { userId: user.id, password });
      issueCode(getAccount(store, email));
    }
  },
  'POST /auth/verify'(store, { body }) {
    consumeCode(checkPassword(store, body, 'INVALID_CREDENTIALS'), body.code);
    return logIn(store, { body });
  },
  'POST /auth/login': logIn,
  'POST /auth/refresh'(store, { body }) {
    const pair = store.tokenPairs.find(({ refreshToken }) => refreshToken === body.refreshToken);
    if (pair && getAccount(store, store.find('user', { id: pair.userId }).email).isDeleted) {
      throw new ApiError('ACCOUNT_DELETED', 'The account was deleted');
    }
    if (!pair || pair.isRevoked) {
      throw new ApiError('INVALID_REFRESH_TOKEN', 'refreshToken is unknown or revoked');
    }
    return issueTokenPair(store, pair.userId);
  },
  'POST /auth/logout': (store, { body }) =>
    revokeTokenPairs(store, pair => pair.refreshToken === body.refreshToken),
  'POST /auth/resend-code': sendCode,
  'POST /auth/password-reset': sendCode,
  'POST /auth/password-reset/confirm'(store, { body }) {
    const account = getAccount(store, body.email);
    consumeCode(account, body.code);
    setPassword(store, account, body.newPassword);
  },
  'POST /account/password'(store, { user, body }) {
    const credentials = { email: user.email, password: body.currentPassword };
    setPassword(store, checkPassword(store, credentials, 'INVALID_PASSWORD'), body.newPassword);
    return issueTokenPair(store, user.id);
  },
  'POST /account/export': (store, { user }) => ({
    exportedAt: new Date().toISOString(),
    user,
    data: {
      memberships: store.list('membership', { userId: user.id }),
      personalBlocks: store.list('personalBlock', { userId: user.id }),
    },
  }),
  'POST /account/delete'(store, { user, body }) {
    const account = checkPassword(store, { ...body, email: user.email }, 'INVALID_PASSWORD');
    const memberships = store.list('membership', { userId: user.id, status: 'active' });
    const teams = memberships
      .filter(membership => isLastManager(store, membership))
      .map(({ teamId }) => ({ id: teamId, name: store.find('team', { id: teamId }).name }));
    if (teams.length > 0) {
      throw new ApiError('LAST_MANAGER', 'The user is the only manager of these teams', teams);
    }
    memberships.forEach(membership => store.update(membership, { status: 'removed' }));
    account.isDeleted = true;
    revokeTokenPairs(store, pair => pair.userId === user.id);
  },
};

import { createHash, randomBytes } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';
import { withOwnerTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import {
  insertRefreshToken,
  insertTokenFamily,
  isTokenFamilyActive,
  lockTokenFamily,
  markTokenPresented,
  revokeFamilyOfToken,
} from '../repositories/tokenRepository.js';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '../retention.js';

const ALGORITHM = 'HS256';
const REFRESH_TOKEN_BYTES = 32;

const getSigningKey = config => Buffer.from(config.jwtSecret);
const generateRefreshToken = () => randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
const hashToken = token => createHash('sha256').update(token).digest();

function signAccessToken(config, { userId, familyId }) {
  return new SignJWT({ sid: familyId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(`${ACCESS_TOKEN_LIFETIME_MINUTES} minutes`)
    .sign(getSigningKey(config));
}

/** Returns the token's user id, or undefined when the token is invalid, expired or revoked. */
export async function verifyAccessToken({ config, pool }, accessToken) {
  try {
    const { payload } = await jwtVerify(accessToken, getSigningKey(config), {
      algorithms: [ALGORITHM],
    });
    const isActive = await isTokenFamilyActive(pool, {
      familyId: payload.sid,
      userId: payload.sub,
    });
    return isActive ? payload.sub : undefined;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Starts a new token family in the open transaction of `client`. */
export async function issueTokenPair({ config }, client, userId) {
  const refreshToken = generateRefreshToken();
  const tokenHash = hashToken(refreshToken);
  const familyId = await insertTokenFamily(client, { userId, tokenHash });
  await insertRefreshToken(client, { tokenHash, familyId, parentTokenHash: null });
  return { accessToken: await signAccessToken(config, { userId, familyId }), refreshToken };
}

/**
 * A refresh token and all of its successors stay valid until one successor is presented, so a lost
 * response signs nobody out. Presenting any other token of the family after that revokes it.
 */
export async function rotateRefreshToken({ config, pool }, presentedToken) {
  const presentedHash = hashToken(presentedToken);
  const tokenPair = await withOwnerTransaction(pool, async client => {
    const family = await lockTokenFamily(client, presentedHash);
    if (family?.isAccountDeleted) throw new ApiError('ACCOUNT_DELETED', 'The account was deleted');
    if (!family?.isUsable) {
      // Returning instead of throwing commits the revocation.
      await revokeFamilyOfToken(client, presentedHash);
      return undefined;
    }
    const { id: familyId, userId } = family;
    const refreshToken = generateRefreshToken();
    await markTokenPresented(client, { familyId, tokenHash: presentedHash });
    await insertRefreshToken(client, {
      tokenHash: hashToken(refreshToken),
      familyId,
      parentTokenHash: presentedHash,
    });
    return { accessToken: await signAccessToken(config, { userId, familyId }), refreshToken };
  });
  if (!tokenPair) {
    throw new ApiError('INVALID_REFRESH_TOKEN', 'refreshToken is unknown, expired or revoked');
  }
  return tokenPair;
}

export function revokeRefreshToken({ pool }, refreshToken) {
  return revokeFamilyOfToken(pool, hashToken(refreshToken));
}

import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** `points` requests in `duration` seconds. */
const RATE_LIMITS = {
  // Per IP address. High, because a whole paddock can share one address.
  authByIp: { points: 3000, duration: 10 * MINUTE_SECONDS },
  refreshByIp: { points: 3000, duration: MINUTE_SECONDS },
  // Per e-mail address, whether or not it has an account.
  passwordAttempt: { points: 20, duration: 15 * MINUTE_SECONDS },
  codeRequest: { points: 5, duration: 15 * MINUTE_SECONDS },
  codeAttempt: { points: 30, duration: DAY_SECONDS },
  // Per user.
  sync: { points: 600, duration: MINUTE_SECONDS },
  team: { points: 120, duration: HOUR_SECONDS },
  invite: { points: 1000, duration: DAY_SECONDS },
  account: { points: 20, duration: HOUR_SECONDS },
  // Per membership.
  inviteResend: { points: 3, duration: HOUR_SECONDS },
};

/** Counts in PostgreSQL, so that all instances share the limits. */
export function createRateLimiter({ pool, secret }) {
  const limiters = new Map(
    Object.entries(RATE_LIMITS).map(([limitName, limit]) => [
      limitName,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: limitName,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        // The clean-up job deletes expired counters.
        clearExpiredByTimeout: false,
      }),
    ]),
  );

  // A keyed hash keeps e-mail addresses, IP addresses and user ids out of the table.
  const hashSubject = subject =>
    createHmac('sha256', secret).update(`rate-limit:${subject}`).digest('base64url');

  return {
    /** Counts one request by `subject`, and throws RATE_LIMITED past the limit. */
    async consume(limitName, subject) {
      try {
        await limiters.get(limitName).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { points, duration } = RATE_LIMITS[limitName];
        throw new ApiError(
          'RATE_LIMITED',
          `The ${limitName} limit is ${points} requests in ${duration} seconds`,
          [{ retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) }],
        );
      }
    },

    async reset(limitName, subject) {
      await limiters.get(limitName).delete(hashSubject(subject));
    },
  };
}

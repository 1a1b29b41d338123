import { createPool } from './database/pool.js';
import { createJobQueue } from './jobs/jobQueue.js';
import { createMailQueue } from './mail/mailQueue.js';
import { createRateLimiter } from './services/rateLimiter.js';

const RATE_LIMIT_POOL_SIZE = 3;
const JOB_POOL_SIZE = 2;

/**
 * The dependencies that routes, services and jobs receive.
 *
 * @typedef {Awaited<ReturnType<typeof createContext>>} Context
 */

export async function createContext(config, logger) {
  const openPool = size => createPool({ databaseUrl: config.databaseUrl, size, logger });
  const pool = openPool(config.databasePoolSize);
  // Limits are also counted inside open transactions, which would deadlock an exhausted `pool`.
  const rateLimitPool = openPool(RATE_LIMIT_POOL_SIZE);
  const jobPool = openPool(JOB_POOL_SIZE);

  const jobQueue = await createJobQueue({ pool: jobPool, logger });
  const mailQueue = createMailQueue({ config, pool, jobQueue, logger });
  const rateLimiter = createRateLimiter({ pool: rateLimitPool, secret: config.jwtSecret });

  /** Waits for running jobs, then closes every connection. */
  async function close() {
    await jobQueue.stop({ timeout: 10_000 });
    mailQueue.close();
    await Promise.all([pool.end(), rateLimitPool.end(), jobPool.end()]);
  }

  return { config, logger, pool, jobQueue, mailQueue, rateLimiter, close };
}

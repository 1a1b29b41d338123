import PgBoss from 'pg-boss';
import { StartupError } from '../config.js';

export const QUEUE_NAMES = {
  sendMail: 'send-mail',
  purgeAccounts: 'purge-accounts',
  deleteExpiredRows: 'delete-expired-rows',
};

/** Adapts a pg pool or client to pg-boss's `db` option. */
export function createJobDatabase(database) {
  return { executeSql: (sql, values) => database.query(sql, values) };
}

/** Creates or upgrades the `pgboss` schema and its queues. */
export async function installJobQueues(databaseUrl) {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 1,
    supervise: false,
    schedule: false,
  });
  await jobQueue.start();
  try {
    for (const queueName of Object.values(QUEUE_NAMES)) {
      await jobQueue.createQueue(queueName);
    }
  } finally {
    await jobQueue.stop();
  }
}

/** Connects to the installed job queue. Workers are registered by `startJobs`. */
export async function createJobQueue({ pool, logger }) {
  const jobQueue = new PgBoss({ db: createJobDatabase(pool), migrate: false });
  jobQueue.on('error', error => logger.error({ error }, 'Job queue failed'));
  try {
    return await jobQueue.start();
  } catch (error) {
    throw new StartupError(
      `The database at DATABASE_URL is unreachable or needs "npm run migrate": ${error.message || error.code}`,
    );
  }
}

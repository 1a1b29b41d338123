import { deleteExpiredRows } from '../repositories/expiryRepository.js';
import { QUEUE_NAMES } from './jobQueue.js';
import { purgeAccounts } from './purgeAccounts.js';

const POLLING_INTERVAL_SECONDS = 10;

const SCHEDULED_JOBS = [
  { queueName: QUEUE_NAMES.purgeAccounts, cron: '10 * * * *', run: purgeAccounts },
  { queueName: QUEUE_NAMES.deleteExpiredRows, cron: '40 * * * *', run: deleteExpiredRows },
];

function createWorker({ pool, logger }, { queueName, run }) {
  return async ([job]) => {
    try {
      const deletedCount = await run(pool);
      logger.info({ queueName, jobId: job.id, deletedCount }, 'Job completed');
    } catch (error) {
      logger.error({ queueName, jobId: job.id, error }, 'Job failed');
      // pg-boss stores the thrown error, and the original can quote row values.
      throw new Error(`${queueName} failed; the log has the details`);
    }
  };
}

/** Every instance registers the same schedules; pg-boss creates each job once, for one worker. */
export async function startJobs(context) {
  const { jobQueue, mailQueue } = context;
  await mailQueue.startWorker();
  for (const scheduledJob of SCHEDULED_JOBS) {
    await jobQueue.schedule(scheduledJob.queueName, scheduledJob.cron);
    await jobQueue.work(
      scheduledJob.queueName,
      { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS },
      createWorker(context, scheduledJob),
    );
  }
}

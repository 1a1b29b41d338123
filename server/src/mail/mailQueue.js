import nodemailer from 'nodemailer';
import { runAfterCommit, withOwnerRole } from '../database/transactions.js';
import { QUEUE_NAMES, createJobDatabase } from '../jobs/jobQueue.js';
import {
  deleteQueuedMail,
  findQueuedMail,
  insertQueuedMail,
} from '../repositories/queuedMailRepository.js';
import { renderMail } from './templates.js';

const BATCH_SIZE = 20;
const SMTP_TIMEOUT_MS = 15_000;
// The delay doubles from 2 seconds, so the attempts span at least three days.
const RETRY_OPTIONS = { retryLimit: 18, retryDelay: 2, retryBackoff: true, expireInSeconds: 300 };

// A 5xx reply to RCPT TO is permanent. Other 5xx replies, such as a refused login, are the
// operator's to correct, so those mails stay queued.
function isRecipientRejected(error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500;
}

export function createMailQueue({ config, pool, jobQueue, logger }) {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  let workerId;

  function notifyWorker() {
    if (workerId) jobQueue.notifyWorker(workerId);
  }

  /** Returns false when the mail needs another attempt. */
  async function deliverMail(mailId) {
    try {
      const mail = await findQueuedMail(pool, mailId);
      if (!mail) return true;
      await transport.sendMail({
        from: config.mailFrom,
        to: { address: mail.recipient },
        ...renderMail(mail.template, mail.parameters),
      });
    } catch (error) {
      logger.warn({ error, mailId }, 'Mail delivery failed');
      if (!isRecipientRejected(error)) return false;
    }
    await deleteQueuedMail(pool, mailId);
    return true;
  }

  // pg-boss retries a failed batch whole. Its delivered mails have no row, so none is sent twice.
  async function deliverBatch(jobs) {
    const results = await Promise.all(jobs.map(job => deliverMail(job.data.mailId)));
    if (jobs.length === BATCH_SIZE) notifyWorker();
    // pg-boss stores the thrown error, so it must not be the SMTP error, which quotes the address.
    if (results.includes(false)) {
      throw new Error('At least one mail of the batch was not delivered');
    }
  }

  return {
    /**
     * Queues a mail in the open transaction of `client`; it is sent only if that commits.
     *
     * @param {{ to: string, template: string, parameters?: object, membershipId?: string }} mail
     *   See templates.js. The mail of an invite is deleted when `membershipId` is withdrawn.
     */
    async enqueue(client, mail) {
      await withOwnerRole(client, async () => {
        const mailId = await insertQueuedMail(client, mail);
        // A user is waiting for every other kind of mail, so a large crew's invites go last.
        const priority = mail.template === 'invite' ? 0 : 1;
        const options = { ...RETRY_OPTIONS, priority, db: createJobDatabase(client) };
        await jobQueue.send(QUEUE_NAMES.sendMail, { mailId }, options);
      });
      runAfterCommit(client, notifyWorker);
    },

    async startWorker() {
      workerId = await jobQueue.work(QUEUE_NAMES.sendMail, { batchSize: BATCH_SIZE }, deliverBatch);
    },

    close: () => transport.close(),
  };
}

import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { deleteCodes, recordCodeAttempt, replaceCode } from '../repositories/codeRepository.js';
import { deleteQueuedMailsByTemplate } from '../repositories/queuedMailRepository.js';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

// Keyed, because an unkeyed hash of six digits is reversed by trying all of them.
function hashCode(config, { userId, purpose, code }) {
  return createHmac('sha256', config.jwtSecret).update(`${purpose}:${userId}:${code}`).digest();
}

/**
 * Replaces the user's code for `purpose` and queues its mail.
 *
 * @param {'verification' | 'passwordReset'} purpose Also the name of the mail template.
 */
export async function sendCode({ config, mailQueue }, client, user, purpose) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashCode(config, { userId: user.id, purpose, code });
  await replaceCode(client, { userId: user.id, purpose, codeHash });
  // After an SMTP outage the mail with the replaced code could arrive last.
  await deleteQueuedMailsByTemplate(client, user.email, purpose);
  await mailQueue.enqueue(client, { to: user.email, template: purpose, parameters: { code } });
}

/** Returns whether the code is correct. The caller must commit either way, to count the attempt. */
export async function consumeCode({ config }, client, { userId, purpose, code }) {
  const storedHash = await recordCodeAttempt(client, {
    userId,
    purpose,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  if (!storedHash || !timingSafeEqual(storedHash, hashCode(config, { userId, purpose, code }))) {
    return false;
  }
  await deleteCodes(client, userId);
  return true;
}

import {
  chainUserTransaction,
  waitForTasks,
  withUserTransaction,
} from '../database/transactions.js';
import { ApiError } from '../errors.js';
import {
  claimChange,
  flushChanges,
  updateChangeOutcome,
} from '../repositories/changeRepository.js';
import { compareEditableRow, hasRow, writeRow } from '../repositories/entityRepository.js';
import { idSchema } from '../schemas/primitives.js';
import {
  APPLIED,
  FORBIDDEN,
  NOT_FOUND,
  SUPERSEDED,
  createRejection,
  getErrorOutcome,
} from './changeOutcomes.js';
import { enqueueInviteMail } from './inviteService.js';
import { parseChange } from './parseChange.js';

const isInvite = write => write.entity === 'membership' && write.operation === 'create';

const isDeletion = write => write.operation === 'delete' || write.fields.status === 'removed';

/** Returns the outcome of an update or delete that matched no row. */
async function getUnmatchedOutcome(client, write) {
  const row = await compareEditableRow(client, write);
  const isForbidden = row ? !row.hasSameImmutableFields : await hasRow(client, write);
  if (isForbidden) return FORBIDDEN;
  if (!row?.isLive) return isDeletion(write) ? APPLIED : NOT_FOUND;
  // Nothing is lost when the later write stored the same values.
  return write.operation === 'update' && row.hasSameFields ? APPLIED : SUPERSEDED;
}

/** Records `outcome` for a change that writes nothing. A replay returns its first outcome. */
async function recordOutcome(client, changeId, outcome) {
  const firstOutcome = await claimChange(client, changeId);
  if (firstOutcome) return firstOutcome;
  await updateChangeOutcome(client, changeId, outcome);
  return outcome;
}

/**
 * A refusal rolls back the transaction and its claim, so the change is claimed again in a new one.
 * A replay can claim it in between, and then its outcome is the first. A savepoint would avoid that,
 * at the cost of a subtransaction for every change.
 */
async function refuseChange(client, { userId, changeId }, outcome) {
  await chainUserTransaction(client, userId, 'ROLLBACK');
  return recordOutcome(client, changeId, outcome);
}

/** Counts a stored invite against the user's limit, and queues its mail. */
async function completeInvite(context, client, change) {
  try {
    await context.rateLimiter.consume('invite', change.userId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return refuseChange(client, change, createRejection(error.code, error.message));
  }
  await enqueueInviteMail(context, client, change.write.entityId);
  return APPLIED;
}

/** Sends the claim and the write in one round trip, which is all that most changes need. */
async function executeWrite(client, { changeId, write }) {
  const [firstOutcome, isWritten] = await waitForTasks([
    claimChange(client, changeId, write),
    writeRow(client, write),
  ]);
  if (firstOutcome) return { outcome: firstOutcome };
  if (isWritten) return { outcome: APPLIED, isWritten };
  const outcome = await getUnmatchedOutcome(client, write);
  await updateChangeOutcome(client, changeId, outcome);
  return { outcome };
}

async function applyWrite(context, client, change) {
  const { outcome, isWritten } = await executeWrite(client, change).catch(async error => {
    const errorOutcome = getErrorOutcome(error);
    if (!errorOutcome) throw error;
    return { outcome: await refuseChange(client, change, errorOutcome) };
  });
  return isWritten && isInvite(change.write) ? completeInvite(context, client, change) : outcome;
}

async function pushChange(context, client, { push, input }) {
  const { changeId } = input;
  const { write, rejection } = parseChange(input, push);
  // Without a valid changeId there is no key under which to record the outcome.
  if (!idSchema.safeParse(changeId).success) return rejection;
  if (rejection) return recordOutcome(client, changeId, rejection);
  return applyWrite(context, client, { userId: push.userId, changeId, write });
}

/**
 * Makes the request's last commit wait for the disk, before any result is sent. A database crash
 * before that can lose committed changes; the request then fails, and the client sends them again.
 */
async function requireDurableChanges(client, changes) {
  const changeIds = new Set(
    changes.flatMap(input => idSchema.safeParse(input.changeId).data ?? []),
  );
  const recordCount = await flushChanges(client, [...changeIds]);
  if (recordCount !== changeIds.size) {
    throw new Error(`${recordCount} of ${changeIds.size} pushed changes have a record`);
  }
}

/** Applies the changes in order, one transaction each: a batch would deadlock on parent rows. */
export function pushChanges(context, userId, { deviceId, sentAt, changes }) {
  const push = { userId, deviceId, sentAt, receivedAtMs: Date.now() };
  return withUserTransaction(context.pool, userId, async client => {
    const results = [];
    // Each COMMIT shares a round trip with the next change.
    let previousCommit;
    for (const input of changes) {
      const [, outcome] = await waitForTasks([
        previousCommit,
        pushChange(context, client, { push, input }),
      ]);
      results.push({ changeId: input.changeId, ...outcome });
      previousCommit = chainUserTransaction(client, userId, 'COMMIT');
    }
    await previousCommit;
    await requireDurableChanges(client, changes);
    return { results };
  });
}

import { chainUserTransaction, withUserTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import {
  claimChange,
  flushChanges,
  updateChangeOutcome,
} from '../repositories/changeRepository.js';
import {
  compareEditableRow,
  deleteRow,
  hasRow,
  insertRow,
  updateRow,
} from '../repositories/entityRepository.js';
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

async function executeWrite(client, write) {
  if (write.operation === 'create') {
    await insertRow(client, write);
    return APPLIED;
  }
  const writeRow = write.operation === 'update' ? updateRow : deleteRow;
  return (await writeRow(client, write)) ? APPLIED : getUnmatchedOutcome(client, write);
}

/**
 * A refusal aborts the transaction and its claim, so the change is claimed again in a new one. A
 * replay can claim it in between, and then its outcome is the first. A savepoint would avoid that,
 * at the cost of a round trip for every change.
 */
async function applyWrite(client, { userId, changeId, write }) {
  try {
    return await executeWrite(client, write);
  } catch (error) {
    const outcome = getErrorOutcome(error);
    if (!outcome) throw error;
    await chainUserTransaction(client, userId, 'ROLLBACK');
    return (await claimChange(client, changeId)) ?? outcome;
  }
}

/** Counts the invite against the user's limit, and queues its mail if it is applied. */
async function applyInvite(context, client, change) {
  try {
    await context.rateLimiter.consume('invite', change.userId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createRejection(error.code, error.message);
  }
  const outcome = await applyWrite(client, change);
  if (outcome === APPLIED) await enqueueInviteMail(context, client, change.write.entityId);
  return outcome;
}

async function pushChange(context, client, { push, input }) {
  const { changeId } = input;
  const { write, rejection } = parseChange(input, push);
  // Without a valid changeId there is no key under which to record the outcome.
  if (!idSchema.safeParse(changeId).success) return rejection;

  function applyChange() {
    if (rejection) return rejection;
    const change = { userId: push.userId, changeId, write };
    return isInvite(write) ? applyInvite(context, client, change) : applyWrite(client, change);
  }

  const firstOutcome = await claimChange(client, changeId, write);
  if (firstOutcome) return firstOutcome;
  const outcome = await applyChange();
  if (outcome !== APPLIED) await updateChangeOutcome(client, changeId, outcome);
  return outcome;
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
    for (const input of changes) {
      const outcome = await pushChange(context, client, { push, input });
      await chainUserTransaction(client, userId, 'COMMIT');
      results.push({ changeId: input.changeId, ...outcome });
    }
    await requireDurableChanges(client, changes);
    return { results };
  });
}

import { withUserTransaction } from '../database/transactions.js';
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

/** The savepoint keeps the transaction usable after a refusal, so that it can be recorded. */
async function applyWrite(client, write) {
  await client.query('SAVEPOINT change');
  try {
    return await executeWrite(client, write);
  } catch (error) {
    const outcome = getErrorOutcome(error);
    if (!outcome) throw error;
    await client.query('ROLLBACK TO SAVEPOINT change');
    return outcome;
  }
}

/** Counts the invite against the user's limit, and queues its mail if it is applied. */
async function applyInvite(context, client, { userId, write }) {
  try {
    await context.rateLimiter.consume('invite', userId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createRejection(error.code, error.message);
  }
  const outcome = await applyWrite(client, write);
  if (outcome === APPLIED) await enqueueInviteMail(context, client, write.entityId);
  return outcome;
}

async function pushChange(context, push, input) {
  const { userId } = push;
  const { write, rejection } = parseChange(input, push);
  // Without a valid changeId there is no key under which to record the outcome.
  if (!idSchema.safeParse(input.changeId).success) return rejection;

  function applyChange(client) {
    if (rejection) return rejection;
    if (isInvite(write)) return applyInvite(context, client, { userId, write });
    return applyWrite(client, write);
  }

  return withUserTransaction(context.pool, userId, async client => {
    const firstOutcome = await claimChange(client, input.changeId, write);
    if (firstOutcome) return firstOutcome;
    const outcome = await applyChange(client);
    if (outcome !== APPLIED) await updateChangeOutcome(client, input.changeId, outcome);
    return outcome;
  });
}

/**
 * Waits for the disk once for the whole request, before any result is sent. A database crash before
 * that can lose committed changes; the request then fails, and the client sends them again.
 */
async function requireDurableChanges({ pool }, userId, changes) {
  const changeIds = new Set(
    changes.flatMap(input => idSchema.safeParse(input.changeId).data ?? []),
  );
  const recordCount = await withUserTransaction(pool, userId, client =>
    flushChanges(client, [...changeIds]),
  );
  if (recordCount !== changeIds.size) {
    throw new Error(`${recordCount} of ${changeIds.size} pushed changes have a record`);
  }
}

/** Applies the changes in order, one transaction each: a batch would deadlock on parent rows. */
export async function pushChanges(context, userId, { deviceId, sentAt, changes }) {
  const push = { userId, deviceId, sentAt, receivedAtMs: Date.now() };
  const results = [];
  for (const input of changes) {
    results.push({ changeId: input.changeId, ...(await pushChange(context, push, input)) });
  }
  await requireDurableChanges(context, userId, changes);
  return { results };
}

import { withUserTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import { compareEditableRow, hasRow } from '../repositories/entityRepository.js';
import { findManagedInvite, updateInviteStatus } from '../repositories/teamRepository.js';

const createNotFoundError = () => new ApiError('NOT_FOUND', 'membershipId is not a pending invite');

function answerInvite({ pool }, { userId, membershipId, status }) {
  return withUserTransaction(pool, userId, async client => {
    const isAnswered = await updateInviteStatus(client, membershipId, status);
    if (!isAnswered) throw createNotFoundError();
  });
}

export const acceptInvite = (context, userId, membershipId) =>
  answerInvite(context, { userId, membershipId, status: 'active' });

export const declineInvite = (context, userId, membershipId) =>
  answerInvite(context, { userId, membershipId, status: 'declined' });

async function getManagedInvite(client, membershipId) {
  const invite = await findManagedInvite(client, membershipId);
  if (invite) return invite;
  const target = { entity: 'membership', entityId: membershipId, fields: {} };
  const isForbidden = !(await compareEditableRow(client, target)) && (await hasRow(client, target));
  if (isForbidden) throw new ApiError('FORBIDDEN', 'Only a manager of the team can send an invite');
  throw createNotFoundError();
}

/** Queues the mail in the open transaction of `client`. */
export async function enqueueInviteMail({ mailQueue }, client, membershipId) {
  const { inviteEmail, ...parameters } = await getManagedInvite(client, membershipId);
  await mailQueue.enqueue(client, { to: inviteEmail, template: 'invite', parameters });
}

export async function resendInvite(context, userId, membershipId) {
  const { pool, rateLimiter } = context;
  // Authorized first, so that nobody else can use up the limit of this invite.
  await withUserTransaction(pool, userId, client => getManagedInvite(client, membershipId));
  await rateLimiter.consume('inviteResend', membershipId);
  await withUserTransaction(pool, userId, client =>
    enqueueInviteMail(context, client, membershipId),
  );
}

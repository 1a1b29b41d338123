import { withUserTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import { hasRow } from '../repositories/entityRepository.js';
import { lockManagedMembership, updateInviteStatus } from '../repositories/teamRepository.js';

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

async function lockPendingInvite(client, membershipId) {
  const membership = await lockManagedMembership(client, membershipId);
  if (!membership && (await hasRow(client, { entity: 'membership', entityId: membershipId }))) {
    throw new ApiError('FORBIDDEN', 'Only a manager of the team can send an invite');
  }
  if (membership?.status !== 'invited') throw createNotFoundError();
  return membership;
}

/** Queues the mail in the open transaction of `client`. */
export async function enqueueInviteMail({ mailQueue }, client, membershipId) {
  const invite = await lockPendingInvite(client, membershipId);
  const { inviteEmail, teamName, inviterName, jobTitle } = invite;
  await mailQueue.enqueue(client, {
    to: inviteEmail,
    membershipId,
    template: 'invite',
    parameters: { teamName, inviterName, jobTitle },
  });
}

export function resendInvite(context, userId, membershipId) {
  return withUserTransaction(context.pool, userId, async client => {
    await enqueueInviteMail(context, client, membershipId);
    // Counted last, so that only a manager can exhaust the limit. A refusal rolls the mail back.
    await context.rateLimiter.consume('inviteResend', membershipId);
  });
}

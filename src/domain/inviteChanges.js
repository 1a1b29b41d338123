import { createId } from './createId.js';

export function createRemovalChange(member) {
  const fields = { status: 'removed' };
  return { entity: 'membership', operation: 'update', entityId: member.id, fields };
}

/**
 * The changes that invite each of `emails` with `fields` (role and job title). A new invite
 * replaces a declined one for the same address, so that the address is listed once.
 */
export function createInviteChanges({ team, memberships }, emails, fields) {
  const invitedEmails = new Set(emails);
  const declinedMembers = memberships.filter(
    ({ status, inviteEmail }) => status === 'declined' && invitedEmails.has(inviteEmail),
  );
  return [
    ...declinedMembers.map(createRemovalChange),
    ...emails.map(inviteEmail => ({
      entity: 'membership',
      operation: 'create',
      entityId: createId(),
      fields: { teamId: team.id, inviteEmail, ...fields },
    })),
  ];
}

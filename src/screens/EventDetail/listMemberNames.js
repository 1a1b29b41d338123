import { getMemberName } from '../../domain/members.js';

/** Every name in full, separated by commas. */
export function listMemberNames(memberships, membershipIds) {
  return memberships
    .filter(({ id }) => membershipIds.includes(id))
    .map(getMemberName)
    .join(', ');
}

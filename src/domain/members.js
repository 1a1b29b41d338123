import { compareText, normalizeSearchText } from './text.js';

/** A list gets a search field from this length on. */
export const MIN_SEARCHABLE_COUNT = 8;

/** An invitee has no name until they accept, so their address stands in for it. */
export function getMemberName(member) {
  return member.displayName ?? member.inviteEmail ?? '';
}

/** `Alex Lindqvist` gives `A. Lindqvist`, for a narrow column. */
export function getShortMemberName(member) {
  const [firstWord, ...otherWords] = getMemberName(member).split(/\s+/);
  return otherWords.length > 0 ? `${[...firstWord][0]}. ${otherWords.join(' ')}` : firstWord;
}

/** Orders members by name, ignoring case and accents, with active members before the others. */
export function sortMembers(members) {
  return members
    .map(member => ({
      member,
      sortKey: `${member.status === 'active' ? 0 : 1}${normalizeSearchText(getMemberName(member))}`,
    }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ member }) => member);
}

/** The members whom a manager can plan with, which are the active and the invited ones, sorted. */
export function listCurrentMembers(memberships) {
  return sortMembers(memberships.filter(({ status }) => ['active', 'invited'].includes(status)));
}

/** Keeps the members whose name, address or job title contains every word of `query`. */
export function searchMembers(members, query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return members;
  }
  return members.filter(({ displayName, inviteEmail, jobTitle }) => {
    const text = normalizeSearchText([displayName, inviteEmail, jobTitle].join(' '));
    return words.every(word => text.includes(word));
  });
}

/** An invited manager does not count: they may never accept. */
export function isLastManager(member, memberships) {
  const managers = memberships.filter(
    ({ role, status }) => role === 'manager' && status === 'active',
  );
  return managers.length === 1 && managers[0].id === member.id;
}

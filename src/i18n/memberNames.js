import { getMemberName } from '../domain/members.js';
import { i18n } from './i18n.js';

const DEFAULT_MAX_NAME_COUNT = 3;

/** `Ada, Ben`, or `Ada, Ben and 4 more`; `''` when no membership has one of `membershipIds`. */
export function formatMemberNames(
  memberships,
  membershipIds,
  maxNameCount = DEFAULT_MAX_NAME_COUNT,
) {
  const ids = new Set(membershipIds);
  const names = memberships.filter(({ id }) => ids.has(id)).map(getMemberName);
  if (names.length <= maxNameCount) {
    return names.join(', ');
  }
  const shownNames = names.slice(0, maxNameCount - 1);
  return i18n.t('event.crew.namesAndMore', {
    names: shownNames.join(', '),
    count: names.length - shownNames.length,
  });
}

/** Names those of `membershipIds` who are not on the event's crew, and so cannot see their row. */
export function formatAbsentCrew({ memberships, assignments }, membershipIds) {
  const crewIds = new Set(assignments.map(({ membershipId }) => membershipId));
  const names = formatMemberNames(
    memberships,
    membershipIds.filter(id => !crewIds.has(id)),
  );
  return names && i18n.t('event.crew.absent', { names });
}

import { getMemberName } from '../../domain/members.js';
import { i18n } from '../../i18n/i18n.js';

const MAX_NAME_COUNT = 3;

/** `Ada, Ben`, or `Ada, Ben and 4 more`; `''` when no membership has one of `membershipIds`. */
export function formatMemberNames(memberships, membershipIds) {
  const ids = new Set(membershipIds);
  const names = memberships.filter(({ id }) => ids.has(id)).map(getMemberName);
  if (names.length <= MAX_NAME_COUNT) {
    return names.join(', ');
  }
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  return i18n.t('event.crew.namesAndMore', {
    names: shownNames.join(', '),
    count: names.length - shownNames.length,
  });
}

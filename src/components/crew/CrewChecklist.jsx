import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getBusyRangesByUserId, groupByJobTitle } from '../../domain/eventCrew.js';
import { getMemberName, MIN_SEARCHABLE_COUNT, searchMembers } from '../../domain/members.js';
import { toggleIds } from '../../domain/toggleIds.js';
import { useBusyRanges } from '../../hooks/useBusyRanges';
import { Badge, QueuedBadge } from '../Badge';
import { Chip, ChipRow } from '../Chip';
import { CheckRow } from '../ListRow';
import { SearchableList } from '../SearchableList';

/**
 * A searchable list of `memberships` to tick, which fills a sheet. It marks invitees, and members
 * who are busy within `dateRange`. Chips tick everyone or a job title among `shortcutMembers`.
 *
 * @param {object} props
 * @param {{ label: string, membershipIds: string[] }[]} [props.extraShortcuts]
 * @param {string[]} [props.queuedIds] Memberships whose assignment the server has not yet accepted.
 * @param {(membership: object) => string | undefined} [props.getRemark] Follows the job title.
 */
export function CrewChecklist({
  teamId,
  dateRange,
  memberships,
  shortcutMembers = memberships,
  extraShortcuts = [],
  getRemark,
  queuedIds = [],
  selectedIds,
  onChange,
  footer,
}) {
  const { t } = useTranslation();
  const busyRangesByUserId = getBusyRangesByUserId(useBusyRanges(teamId).data ?? [], dateRange);
  const selection = new Set(selectedIds);
  const shortcuts = [
    { label: t('event.crew.everyone'), membershipIds: shortcutMembers.map(({ id }) => id) },
    ...extraShortcuts,
    ...groupByJobTitle(shortcutMembers),
  ].filter(({ membershipIds }) => membershipIds.length > 0);

  const renderMember = ({ item: membership }) => {
    const busyDates = busyRangesByUserId.get(membership.userId)?.map(formatDateRange).join(', ');
    const details = [
      membership.jobTitle,
      busyDates && t('event.crew.busyOn', { dates: busyDates }),
      getRemark?.(membership),
    ];
    return (
      <CheckRow
        title={getMemberName(membership)}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={
          <>
            {Boolean(busyDates) && <Badge tone="danger" label={t('event.crew.busy')} />}
            {membership.status === 'invited' && <Badge label={t('teams.members.invited')} />}
            {queuedIds.includes(membership.id) && <QueuedBadge />}
          </>
        }
        isChecked={selection.has(membership.id)}
        onPress={() => onChange(toggleIds(selectedIds, [membership.id]))}
      />
    );
  };

  return (
    <SearchableList
      isSearchShown={memberships.length >= MIN_SEARCHABLE_COUNT}
      searchLabel={t('teams.members.search')}
      noResultsMessage={t('teams.members.noResults')}
      searchItems={query => searchMembers(memberships, query)}
      shortcuts={
        <ChipRow>
          {shortcuts.map(({ label, membershipIds }, shortcutIndex) => (
            <Chip
              key={shortcutIndex}
              label={label}
              isSelected={membershipIds.every(id => selection.has(id))}
              onPress={() => onChange(toggleIds(selectedIds, membershipIds))}
            />
          ))}
        </ChipRow>
      }
      keyExtractor={membership => membership.id}
      renderItem={renderMember}
      ListFooterComponent={footer}
    />
  );
}

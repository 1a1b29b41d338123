import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getBusyRangesByUserId, groupByJobTitle } from '../../domain/eventCrew.js';
import { getMemberName, MIN_SEARCHABLE_COUNT, searchMembers } from '../../domain/members.js';
import { toggleIds } from '../../domain/toggleIds.js';
import { useBusyRanges } from '../../hooks/useBusyRanges';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Chip, ChipRow } from '../Chip';
import { CheckRow } from '../ListRow';
import { SearchInput } from '../SearchInput';
import { Text } from '../Text';

/**
 * A searchable list of `memberships` to tick, which fills a sheet. It marks invitees, and members
 * who are busy within `dateRange`. Chips tick everyone or a job title among `shortcutMembers`.
 *
 * @param {object} props
 * @param {{ label: string, membershipIds: string[] }[]} [props.extraShortcuts]
 * @param {(membership: object) => string | undefined} [props.getRemark] Follows the job title.
 */
export function CrewChecklist({
  teamId,
  dateRange,
  memberships,
  shortcutMembers = memberships,
  extraShortcuts = [],
  getRemark,
  selectedIds,
  onChange,
  footer,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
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
          busyDates ? (
            <Badge tone="danger" label={t('event.crew.busy')} />
          ) : (
            membership.status === 'invited' && <Badge label={t('event.crew.invited')} />
          )
        }
        isChecked={selection.has(membership.id)}
        onPress={() => onChange(toggleIds(selectedIds, [membership.id]))}
      />
    );
  };

  return (
    <>
      <View style={styles.controls}>
        {memberships.length >= MIN_SEARCHABLE_COUNT && (
          <SearchInput label={t('event.crew.search')} value={query} onChangeText={setQuery} />
        )}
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
      </View>
      <FlashList
        key={query}
        data={searchMembers(memberships, query)}
        keyExtractor={membership => membership.id}
        renderItem={renderMember}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.noResults}>
            {t('event.crew.noResults')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.edge, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.edge },
  noResults: { paddingVertical: spacing.xl, textAlign: 'center' },
});

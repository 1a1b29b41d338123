import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_SEARCHABLE_COUNT, searchMembers, sortMembers } from '../../domain/members.js';
import { spacing } from '../../theme';
import { List } from '../List';
import { useListContentStyle } from '../Screen';
import { SearchInput } from '../SearchInput';
import { SectionHeading } from '../SectionHeading';
import { SyncRefreshControl } from '../SyncRefreshControl';
import { Text } from '../Text';
import { MemberRow } from './MemberRow';

const STATUSES = ['active', 'invited', 'declined'];

function buildListItems(members) {
  return STATUSES.flatMap(status => {
    const group = members.filter(member => member.status === status);
    return group.length > 0 ? [{ id: status, memberCount: group.length }, ...group] : [];
  });
}

/** A team's members by status, searchable. Rows can be pressed only with `onSelectMember`. */
export function MemberList({ teamDetail, header, footer, onSelectMember }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const { membership, memberships } = teamDetail;
  const members = useMemo(() => sortMembers(memberships), [memberships]);
  const items = useMemo(() => buildListItems(searchMembers(members, query)), [members, query]);
  const isSearchShown = members.length >= MIN_SEARCHABLE_COUNT || query !== '';

  const renderItem = ({ item }) =>
    item.memberCount ? (
      <SectionHeading
        title={t(`teams.members.${item.id}`)}
        detail={t('teams.members.count', { count: item.memberCount })}
        style={styles.heading}
      />
    ) : (
      <MemberRow
        member={item}
        isOwn={item.id === membership.id}
        onPress={onSelectMember && (() => onSelectMember(item))}
      />
    );

  return (
    <>
      {isSearchShown && (
        <View style={styles.search}>
          <SearchInput label={t('teams.members.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <List
        key={query}
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => (item.memberCount ? 'heading' : 'member')}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listContentStyle}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={query === '' ? header : null}
        ListFooterComponent={query === '' ? footer : null}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.noResults}>
            {t('teams.members.noResults')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.edge, paddingVertical: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  noResults: { paddingVertical: spacing.xl, textAlign: 'center' },
});

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useListContentStyle } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { ModalSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useModalDismissal } from '../../components/useModalDismissal';
import { listEventCrew } from '../../domain/eventCrew.js';
import { getMemberName, searchMembers } from '../../domain/members.js';
import { spacing } from '../../theme';

/** Picks the member of the event's crew whose weekend the manager previews. */
export function ViewAsPicker({ eventDetail, onSelect, onClose }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const { modalProps, runAfterDismissal } = useModalDismissal();
  const crew = listEventCrew(eventDetail);

  const renderMember = ({ item: member }) => (
    <ListRow
      leading={<Avatar name={getMemberName(member)} isMuted />}
      title={getMemberName(member)}
      subtitle={member.jobTitle}
      badge={member.status === 'invited' && <Badge label={t('event.crew.invited')} />}
      onPress={() => runAfterDismissal(() => onSelect(member.id))}
    />
  );

  if (crew.length === 0) {
    return (
      <ModalSheet title={t('event.overview.viewAs')} onClose={onClose}>
        <Text color="textMuted">{t('event.overview.viewAsEmpty')}</Text>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      {...modalProps}
      title={t('event.overview.viewAs')}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchInput label={t('event.crew.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        key={query}
        data={searchMembers(crew, query)}
        keyExtractor={member => member.id}
        renderItem={renderMember}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={<Text color="textMuted">{t('event.crew.noResults')}</Text>}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.edge, paddingBottom: spacing.sm },
});

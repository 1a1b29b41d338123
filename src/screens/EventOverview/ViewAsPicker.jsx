import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SearchableList } from '../../components/SearchableList';
import { ModalSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useModalDismissal } from '../../components/useModalDismissal';
import { listEventCrew } from '../../domain/eventCrew.js';
import { getMemberName, searchMembers } from '../../domain/members.js';

/** Picks the member of the event's crew whose weekend the manager previews. */
export function ViewAsPicker({ eventDetail, onSelect, onClose }) {
  const { t } = useTranslation();
  const { modalProps, runAfterDismissal } = useModalDismissal();
  const crew = listEventCrew(eventDetail);

  const renderMember = ({ item: member }) => (
    <ListRow
      leading={<Avatar name={getMemberName(member)} isMuted />}
      title={getMemberName(member)}
      subtitle={member.jobTitle}
      badge={member.status === 'invited' && <Badge label={t('teams.members.invited')} />}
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
      <SearchableList
        searchLabel={t('teams.members.search')}
        noResultsMessage={t('teams.members.noResults')}
        searchItems={query => searchMembers(crew, query)}
        keyExtractor={member => member.id}
        renderItem={renderMember}
      />
    </ModalSheet>
  );
}

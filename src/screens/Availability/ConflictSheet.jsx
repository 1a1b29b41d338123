import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { List } from '../../components/List';
import { useListContentStyle } from '../../components/Screen';
import { ModalSheet } from '../../components/Sheet';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getMemberName } from '../../domain/members.js';

// A longer list is virtualized, which takes the sheet's full height.
const MAX_SHORT_LIST_LENGTH = 10;

const getConflictKey = ({ member, event }) => `${member.id}:${event.id}`;

export function ConflictSheet({ conflicts, onSelect, onClose }) {
  const { t } = useTranslation();
  const isShort = conflicts.length <= MAX_SHORT_LIST_LENGTH;
  return (
    <ModalSheet
      isScrollable={isShort}
      eyebrow={t('availability.conflictEyebrow')}
      title={t('availability.conflictCount', { count: conflicts.length })}
      onClose={onClose}
    >
      {isShort ? (
        <ListGroup>
          {conflicts.map(conflict => (
            <ConflictRow key={getConflictKey(conflict)} conflict={conflict} onSelect={onSelect} />
          ))}
        </ListGroup>
      ) : (
        <LongConflictList conflicts={conflicts} onSelect={onSelect} />
      )}
    </ModalSheet>
  );
}

function LongConflictList({ conflicts, onSelect }) {
  const listContentStyle = useListContentStyle();
  return (
    <List
      data={conflicts}
      keyExtractor={getConflictKey}
      renderItem={({ item }) => <ConflictRow conflict={item} onSelect={onSelect} />}
      contentContainerStyle={listContentStyle}
    />
  );
}

function ConflictRow({ conflict, onSelect }) {
  const { t } = useTranslation();
  const name = getMemberName(conflict.member);
  return (
    <ListRow
      leading={<Avatar isMuted name={name} />}
      title={name}
      subtitle={t('availability.conflictDetail', {
        eventName: conflict.event.name,
        dates: formatDateRange(conflict),
      })}
      onPress={() => onSelect(conflict)}
    />
  );
}

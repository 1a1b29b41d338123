import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useListContentStyle } from '../../components/Screen';
import { ModalSheet } from '../../components/Sheet';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getMemberName } from '../../domain/members.js';

export function ConflictSheet({ conflicts, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet
      isScrollable={false}
      eyebrow={t('availability.conflictEyebrow')}
      title={t('availability.conflictCount', { count: conflicts.length })}
      onClose={onClose}
    >
      <ConflictList conflicts={conflicts} onSelect={onSelect} />
    </ModalSheet>
  );
}

function ConflictList({ conflicts, onSelect }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();

  const renderConflict = ({ item: conflict }) => (
    <ListRow
      leading={<Avatar isMuted name={getMemberName(conflict.member)} />}
      title={getMemberName(conflict.member)}
      subtitle={t('availability.conflictDetail', {
        eventName: conflict.event.name,
        dates: formatDateRange(conflict),
      })}
      onPress={() => onSelect(conflict)}
    />
  );

  return (
    <FlashList
      data={conflicts}
      keyExtractor={({ member, event }) => `${member.id}:${event.id}`}
      renderItem={renderConflict}
      contentContainerStyle={listContentStyle}
    />
  );
}

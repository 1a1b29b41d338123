import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueuedBadge } from '../../components/Badge';
import { formatAbsentCrew, formatMemberNames } from '../../components/crew/formatMemberNames';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../domain/dateFormat.js';
import { spacing } from '../../theme';

const MAX_NOTE_PREVIEW_LENGTH = 60;

function getNotePreview(note) {
  const characters = [...note.split('\n')[0]];
  const preview = characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('');
  return characters.length > MAX_NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}

/** One hotel and its `rooms`. `onOpenEditor` receives the params of the hotel editor. */
export function HotelGroup({ rooms, eventDetail, onOpenEditor }) {
  const { t } = useTranslation();
  const { team, memberships } = eventDetail;
  const [{ name, address }] = rooms;

  const renderRoom = room => {
    const dates = formatDateRange({ startDate: room.checkIn, endDate: room.checkOut });
    const occupants = room.isWholeCrew
      ? t('event.crew.whole')
      : formatMemberNames(memberships, room.memberIds) || t('event.hotel.nobody');
    const details = [
      getNotePreview(room.note),
      team && dates,
      formatAbsentCrew(eventDetail, room.memberIds),
    ];
    return (
      <ListRow
        key={room.id}
        title={team ? occupants : dates}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={room.isQueued && <QueuedBadge />}
        onPress={() => onOpenEditor({ hotelId: room.id })}
      />
    );
  };

  return (
    <View style={styles.container}>
      <View>
        <SectionHeading
          title={name}
          detail={rooms.length > 1 && t('event.hotel.roomCount', { count: rooms.length })}
        />
        {address !== '' && (
          <Text variant="caption" color="textMuted">
            {address}
          </Text>
        )}
      </View>
      <ListGroup>
        {rooms.map(renderRoom)}
        {team && (
          <ListRow
            icon={Plus}
            color="accent"
            title={t('event.hotel.addRoom')}
            onPress={() => onOpenEditor({ templateId: rooms.at(-1).id })}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
});

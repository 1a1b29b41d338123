import { useTranslation } from 'react-i18next';
import { Badge, QueuedBadge } from '../../components/Badge';
import { CardRow } from '../../components/CardRow';
import { formatDateRange } from '../../domain/dateFormat.js';
import { formatAbsentCrew, formatMemberNames } from '../../i18n/memberNames';

/** A room, headed by its guests; in a personal event, by its dates. */
export function RoomCard({ room, eventDetail, onPress }) {
  const { t } = useTranslation();
  const { team, memberships } = eventDetail;
  const dates = formatDateRange({ startDate: room.checkIn, endDate: room.checkOut });
  const occupants = room.isWholeCrew
    ? t('event.crew.whole')
    : formatMemberNames(memberships, room.memberIds) || t('event.hotel.nobody');
  const absentCrew = formatAbsentCrew(eventDetail, room.memberIds);

  return (
    <CardRow
      title={team ? occupants : dates}
      subtitle={[team && dates, room.note.split('\n')[0]].filter(Boolean).join(' · ')}
      badges={[
        absentCrew && <Badge key="absent" tone="warning" label={absentCrew} />,
        room.isQueued && <QueuedBadge key="queued" />,
      ]}
      onPress={onPress}
    />
  );
}

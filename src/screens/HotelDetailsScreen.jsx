import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { AddressRow, DetailRow, DetailSheet } from '../components/DetailSheet';
import { ListGroup } from '../components/ListGroup';
import { MissingSheet } from '../components/MissingContent';
import { formatDate } from '../domain/dateFormat.js';
import { useEventRow } from '../hooks/useEventRow';
import { formatMemberNames } from '../i18n/memberNames';

/** Params: `eventId`, `hotelId`. */
export function HotelDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId, hotelId } = route.params;
  const { detail, row: hotel } = useEventRow(eventId, ({ hotels }) =>
    hotels.find(({ id }) => id === hotelId),
  );

  if (!hotel) {
    return hotel === null ? <MissingSheet /> : null;
  }

  const guestNames = hotel.isWholeCrew
    ? t('event.crew.whole')
    : formatMemberNames(detail.memberships, hotel.memberIds, Infinity);
  const footer = detail.canEdit && (
    <Button
      variant="secondary"
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.replace('HotelEditor', { eventId, hotelId })}
    />
  );

  return (
    <DetailSheet eyebrow={t('weekend.hotel.label')} title={hotel.name} footer={footer}>
      <ListGroup>
        {Boolean(hotel.address) && <AddressRow location={{ address: hotel.address }} />}
        <DetailRow label={t('weekend.hotel.checkIn')} value={formatDate(hotel.checkIn, 'full')} />
        <DetailRow label={t('weekend.hotel.checkOut')} value={formatDate(hotel.checkOut, 'full')} />
        {Boolean(hotel.note) && <DetailRow label={t('weekend.hotel.room')} value={hotel.note} />}
        {Boolean(detail.team && guestNames) && (
          <DetailRow label={t('weekend.hotel.guests')} value={guestNames} />
        )}
      </ListGroup>
    </DetailSheet>
  );
}

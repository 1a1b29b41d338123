import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { DetailRow, DetailSheet } from '../components/DetailSheet';
import { ListGroup } from '../components/ListGroup';
import { MissingSheet } from '../components/MissingContent';
import { Notice } from '../components/Notice';
import { formatDateTime, formatDuration } from '../domain/dateFormat.js';
import { formatOffset, getMinutesBetween, getZoneCity } from '../domain/time.js';
import { useEventRow } from '../hooks/useEventRow';
import { getLegTitle } from '../i18n/rowTitles';

/** A leg that is attached to an event. Params: `eventId`, `legId`. */
export function TravelLegDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId, legId } = route.params;
  const { detail, row: leg } = useEventRow(eventId, ({ travelLegs }) =>
    travelLegs.find(({ id }) => id === legId),
  );

  if (!leg) {
    return leg === null ? <MissingSheet /> : null;
  }

  const canEdit = !leg.teamId || detail.canEdit;
  const duration = formatDuration(getMinutesBetween(leg.departAt, leg.arriveAt));
  const footer = canEdit && (
    <Button
      variant="secondary"
      icon={Pencil}
      label={t('common.edit')}
      onPress={() =>
        navigation.replace('TravelLegEditor', {
          legId,
          eventId,
          isTeamBooking: Boolean(leg.teamId),
        })
      }
    />
  );

  return (
    <DetailSheet
      eyebrow={`${t(`common.travelMode.${leg.mode}`)} · ${duration}`}
      title={getLegTitle(leg)}
      footer={footer}
    >
      <ListGroup>
        <LegEndRow
          label={t('weekend.leg.departure', { location: leg.fromText })}
          instant={leg.departAt}
          timeZone={leg.departTz}
        />
        <LegEndRow
          label={t('weekend.leg.arrival', { location: leg.toText })}
          instant={leg.arriveAt}
          timeZone={leg.arriveTz}
        />
        {Boolean(leg.bookingRef) && (
          <DetailRow label={t('weekend.leg.bookingRef')} value={leg.bookingRef} />
        )}
        {Boolean(leg.note) && <DetailRow label={t('weekend.item.note')} value={leg.note} />}
      </ListGroup>
      {!canEdit && <Notice icon={Lock} message={t('weekend.leg.bookedByTeam')} />}
    </DetailSheet>
  );
}

function LegEndRow({ label, instant, timeZone }) {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={label}
      value={formatDateTime(instant, timeZone, 'weekdayDayMonth')}
      hint={t('weekend.leg.zone', {
        city: getZoneCity(timeZone),
        offset: formatOffset(instant, timeZone),
      })}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { ICON_BY_TRAVEL_MODE } from '../../components/entityIcons';
import { TimedCard } from '../../components/TimedCard';
import { formatDuration } from '../../domain/dateFormat.js';
import { getMinutesBetween, getOffsetMinutes, getZoneCity } from '../../domain/time.js';
import { formatArrivalTime, formatTabTime } from '../../domain/timeline.js';
import { formatAbsentCrew, formatMemberNames } from '../../i18n/memberNames';
import { getLegTitle } from '../../i18n/rowTitles';

/** The legs of everyone on one journey. Each end is in its own zone, named unless it is track time. */
export function JourneyCard({ journey: { date, legs }, eventDetail, onPress }) {
  const { t } = useTranslation();
  const [leg] = legs;
  const travellerIds = legs.map(({ membershipId }) => membershipId);
  const { venueTz } = eventDetail.event;
  const zoneNotes = [
    ['depart', leg.departAt, leg.departTz],
    ['arrive', leg.arriveAt, leg.arriveTz],
  ]
    .filter(
      ([, instant, timeZone]) =>
        getOffsetMinutes(instant, timeZone) !== getOffsetMinutes(instant, venueTz),
    )
    .map(([end, , timeZone]) => t(`travel.${end}.zoneNote`, { city: getZoneCity(timeZone) }));
  const facts = [
    t(`common.travelMode.${leg.mode}`),
    formatDuration(getMinutesBetween(leg.departAt, leg.arriveAt)),
    legs.every(({ bookingRef }) => bookingRef === leg.bookingRef) && leg.bookingRef,
  ];

  return (
    <TimedCard
      startText={formatTabTime(leg.departAt, { timeZone: leg.departTz, tabDate: date })}
      endText={formatArrivalTime(leg)}
      icon={ICON_BY_TRAVEL_MODE[leg.mode]}
      title={getLegTitle(leg)}
      details={[
        formatMemberNames(eventDetail.memberships, travellerIds),
        facts.filter(Boolean).join(' · '),
        zoneNotes.join(' · '),
      ]}
      warning={formatAbsentCrew(eventDetail, travellerIds)}
      isQueued={legs.some(({ isQueued }) => isQueued)}
      onPress={onPress}
    />
  );
}

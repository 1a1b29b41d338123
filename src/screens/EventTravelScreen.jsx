import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMemberNames } from '../components/crew/formatMemberNames';
import { EditableEvent } from '../components/EditableEvent';
import { EmptyState } from '../components/EmptyState';
import { ICON_BY_TRAVEL_MODE } from '../components/entityIcons';
import { ListScreen } from '../components/ListScreen';
import { BackHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { TimedCard } from '../components/TimedCard';
import { formatDate, formatDuration } from '../domain/dateFormat.js';
import { addDepartureHeadings, listPlannedLegs } from '../domain/eventTravel.js';
import { getLocalDate, getMinutesBetween } from '../domain/time.js';
import { formatTabTime } from '../domain/timeline.js';
import { getLegTitle } from '../i18n/rowTitles';
import { spacing } from '../theme';

/** The legs that a team has booked for an event, or a personal event's own. Params: `eventId`. */
export function EventTravelScreen({ route }) {
  return (
    <EditableEvent eventId={route.params.eventId}>
      {eventDetail => <EventTravel eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function EventTravel({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, team } = eventDetail;
  const context = team ? 'team' : 'personal';

  const openEditor = params =>
    navigation.navigate('TravelLegEditor', {
      eventId: event.id,
      isTeamBooking: Boolean(team),
      ...params,
    });

  const renderLeg = ({ item: { leg, headingDate } }) => (
    <>
      {headingDate && (
        <SectionHeading title={formatDate(headingDate, 'weekdayDayMonth')} style={styles.heading} />
      )}
      <LegCard leg={leg} eventDetail={eventDetail} onPress={() => openEditor({ legId: leg.id })} />
    </>
  );

  return (
    <ListScreen
      header={<BackHeader eyebrow={event.name} title={t('event.travel.title')} />}
      emptyState={
        <EmptyState
          icon={Plane}
          title={t('event.travel.emptyTitle')}
          message={t('event.travel.emptyMessage', { context })}
        />
      }
      addLabel={t('event.travel.add', { context })}
      onAdd={() => openEditor()}
      data={addDepartureHeadings(listPlannedLegs(eventDetail))}
      keyExtractor={({ leg }) => leg.id}
      renderItem={renderLeg}
    />
  );
}

/** Each end shows in its own zone. */
function LegCard({ leg, eventDetail: { memberships, assignments }, onPress }) {
  const { t } = useTranslation();
  const tabDate = getLocalDate(leg.departAt, leg.departTz);
  const isTravellerAbsent =
    leg.membershipId && !assignments.some(row => row.membershipId === leg.membershipId);
  const facts = [
    t(`common.travelMode.${leg.mode}`),
    formatDuration(getMinutesBetween(leg.departAt, leg.arriveAt)),
    leg.bookingRef,
  ];

  return (
    <TimedCard
      startText={formatTabTime(leg.departAt, { timeZone: leg.departTz, tabDate })}
      endText={formatTabTime(leg.arriveAt, { timeZone: leg.arriveTz, tabDate })}
      icon={ICON_BY_TRAVEL_MODE[leg.mode]}
      title={getLegTitle(leg)}
      details={[
        formatMemberNames(memberships, [leg.membershipId]),
        facts.filter(Boolean).join(' · '),
      ]}
      warning={isTravellerAbsent && t('event.crew.notOnEvent')}
      isQueued={leg.isQueued}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});

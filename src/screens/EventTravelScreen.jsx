import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EditableEvent } from '../components/EditableEvent';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/ListScreen';
import { BackHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { formatDate } from '../domain/dateFormat.js';
import { groupLegsByJourney, listPlannedLegs } from '../domain/eventTravel.js';
import { spacing } from '../theme';
import { JourneyCard } from './EventTravel/JourneyCard';
import { TravellerPicker } from './EventTravel/TravellerPicker';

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
  const [openJourneyKey, setOpenJourneyKey] = useState(null);
  const { event, team, memberships } = eventDetail;
  const journeys = groupLegsByJourney(listPlannedLegs(eventDetail));
  const openJourney = journeys.find(({ key }) => key === openJourneyKey);
  const context = team ? 'team' : 'personal';

  const openEditor = leg => {
    setOpenJourneyKey(null);
    const params = { eventId: event.id, isTeamBooking: Boolean(team), legId: leg?.id };
    navigation.navigate('TravelLegEditor', params);
  };

  const handleJourneyPress = ({ key, legs }) =>
    legs.length === 1 ? openEditor(legs[0]) : setOpenJourneyKey(key);

  const renderJourney = ({ item: journey }) => (
    <>
      {journey.isFirstOfDate && (
        <SectionHeading
          title={formatDate(journey.date, 'weekdayDayMonth')}
          style={styles.heading}
        />
      )}
      <JourneyCard
        journey={journey}
        eventDetail={eventDetail}
        onPress={() => handleJourneyPress(journey)}
      />
    </>
  );

  return (
    <>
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
        data={journeys}
        keyExtractor={({ key }) => key}
        renderItem={renderJourney}
      />
      {openJourney && (
        <TravellerPicker
          legs={openJourney.legs}
          memberships={memberships}
          onSelect={openEditor}
          onClose={() => setOpenJourneyKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});

import { EditableEvent } from '../components/EditableEvent';
import { useBlocks } from '../hooks/useBlocks';
import { useEvents } from '../hooks/useEvents';
import { useProfile } from '../hooks/useProfile';
import { useTravelLegs } from '../hooks/useTravelLegs';
import { OwnLegEditor } from './TravelLegEditor/OwnLegEditor';
import { TeamBookingEditor } from './TravelLegEditor/TeamBookingEditor';

/**
 * Params: `legId` to edit a leg. A new leg takes the `eventId` or `blockId` that it is attached to,
 * or else the `date` on which its pickers open; `returnValues` fill in a return trip. With
 * `isTeamBooking` and `eventId`, a manager books or edits travel for that event's crew.
 */
export function TravelLegEditorScreen({ route }) {
  const { isTeamBooking, ...params } = route.params ?? {};
  const { data: profile } = useProfile();
  const { data: legs } = useTravelLegs();
  const { data: events } = useEvents();
  const { data: blocks } = useBlocks();

  if (!profile || !legs || !events || !blocks) {
    return null;
  }
  const editorProps = { ...params, homeTimeZone: profile.homeTz };
  if (isTeamBooking) {
    return (
      <EditableEvent isSheet eventId={params.eventId}>
        {eventDetail => <TeamBookingEditor eventDetail={eventDetail} {...editorProps} />}
      </EditableEvent>
    );
  }
  return <OwnLegEditor legs={legs} events={events} blocks={blocks} {...editorProps} />;
}

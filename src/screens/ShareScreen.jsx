import { MissingSheet } from '../components/MissingContent';
import { useEventDetail } from '../hooks/useEventDetail';
import { EventShareSheet } from './Share/EventShareSheet';
import { SeasonShareSheet } from './Share/SeasonShareSheet';

/** Params: `eventId`, and `date` for the day sheet. Without an event it shares the season. */
export function ShareScreen({ route }) {
  const { eventId, date } = route.params ?? {};
  const { data: detail } = useEventDetail(eventId);

  if (!eventId) {
    return <SeasonShareSheet />;
  }
  if (!detail) {
    return detail === null ? <MissingSheet /> : null;
  }
  return <EventShareSheet detail={detail} initialDate={date} />;
}

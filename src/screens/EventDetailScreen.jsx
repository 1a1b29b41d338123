import { useMemo } from 'react';
import { MissingScreen } from '../components/MissingContent';
import { selectMemberView } from '../domain/memberView.js';
import { useEventChanges } from '../hooks/useEventChanges';
import { useEventDetail } from '../hooks/useEventDetail';
import { Weekend } from './EventDetail/Weekend';

const NO_CHANGES = [];

/** Params: `eventId`; optionally the `date` to open on, and a manager's `viewAsMembershipId`. */
export function EventDetailScreen({ route }) {
  const { eventId, date, viewAsMembershipId } = route.params;
  const { data: changes } = useEventChanges(eventId);
  const { data: detail } = useEventDetail(eventId);
  const viewedMember = detail?.memberships.find(({ id }) => id === viewAsMembershipId);
  const view = useMemo(
    () => detail && selectMemberView(detail, viewedMember ?? detail.membership),
    [detail, viewedMember],
  );

  if (view === undefined || changes === undefined) {
    return null;
  }
  if (view === null) {
    return <MissingScreen />;
  }
  return (
    <Weekend
      view={view}
      changes={viewedMember ? NO_CHANGES : changes}
      isViewAs={Boolean(viewedMember)}
      initialDate={date}
    />
  );
}

import { EditableEvent } from '../components/EditableEvent';
import { MissingSheet } from '../components/MissingContent';
import { listShiftCandidates } from '../domain/shiftItemTimes.js';
import { buildTimeline } from '../domain/timeline.js';
import { ShiftSheet } from './ShiftItems/ShiftSheet';

/** Moves an item and the chosen later ones by some minutes. Params: `eventId`, `itemId`. */
export function ShiftItemsScreen({ route }) {
  const { eventId, itemId } = route.params;
  return (
    <EditableEvent isSheet eventId={eventId}>
      {detail => {
        const candidates = listShiftCandidates(buildTimeline(detail), itemId);
        return candidates ? <ShiftSheet event={detail.event} {...candidates} /> : <MissingSheet />;
      }}
    </EditableEvent>
  );
}

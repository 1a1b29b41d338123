import { createId } from './createId.js';
import { pickChangedFields } from './rowChanges.js';

const JOURNEY_FIELD_NAMES = ['mode', 'fromText', 'toText', 'departAt', 'arriveAt'];

/**
 * `editedLeg` as it now is in `travelLegs`, where a sync can have changed it, then the team's legs
 * that put other members on the same journey.
 */
export function listJourneyLegs(editedLeg, travelLegs) {
  const leg = travelLegs.find(({ id }) => id === editedLeg.id) ?? editedLeg;
  const isCompanionLeg = otherLeg =>
    otherLeg.teamId &&
    otherLeg.membershipId !== leg.membershipId &&
    JOURNEY_FIELD_NAMES.every(name => otherLeg[name] === leg[name]);
  return [leg, ...travelLegs.filter(isCompanionLeg)];
}

/**
 * The changes that give each of `membershipIds` one leg with `fields`. When `leg` is being edited,
 * a member who is already on its journey receives only the edited fields, and so keeps their own
 * booking reference. If the traveller of `leg` is no longer chosen, `leg` is deleted.
 */
export function createBookingChanges({ event, travelLegs }, { leg, fields, membershipIds }) {
  const journeyLegs = leg ? listJourneyLegs(leg, travelLegs) : [];
  const editedFields = leg ? pickChangedFields(fields, leg) : fields;
  const storedFields =
    leg && Object.fromEntries(Object.keys(fields).map(name => [name, journeyLegs[0][name]]));
  const newLegFields = {
    ...storedFields,
    ...editedFields,
    teamId: event.teamId,
    eventId: event.id,
  };
  const changes = membershipIds.map(membershipId => {
    const bookedLeg = journeyLegs.find(journeyLeg => journeyLeg.membershipId === membershipId);
    return bookedLeg
      ? { operation: 'update', entityId: bookedLeg.id, fields: editedFields }
      : { operation: 'create', entityId: createId(), fields: { ...newLegFields, membershipId } };
  });
  if (leg && !membershipIds.includes(leg.membershipId)) {
    changes.push({ operation: 'delete', entityId: leg.id });
  }
  return changes.map(change => ({ entity: 'travelLeg', ...change }));
}

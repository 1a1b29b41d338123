/** Whether a hotel row is the room of the member. Every hotel of a personal event is its owner's. */
function isMemberHotel(hotel, membership) {
  return !membership || hotel.isWholeCrew || hotel.memberIds.includes(membership.id);
}

/**
 * Why a member does not see an event, or null when they do.
 *
 * @returns {'invited' | 'unassigned' | 'unpublished' | null}
 */
export function getHiddenReason({ event, assignments }, membership) {
  if (membership.status !== 'active') {
    return 'invited';
  }
  if (membership.role === 'manager') {
    return null;
  }
  if (!assignments.some(assignment => assignment.membershipId === membership.id)) {
    return 'unassigned';
  }
  const wasPublished = event.status === 'cancelled' && Boolean(event.publishedAt);
  return event.status === 'published' || wasPublished ? null : 'unpublished';
}

/**
 * Narrows an event's rows to one person's weekend: their rooms, travel and vehicles. A manager's
 * device holds everyone's. `membership` is null for a personal event.
 */
export function selectMemberView(detail, membership) {
  const isOwnView = membership?.id === detail.membership?.id;
  return {
    ...detail,
    membership,
    canEdit: isOwnView && detail.canEdit,
    hotels: detail.hotels.filter(hotel => isMemberHotel(hotel, membership)),
    travelLegs: detail.travelLegs.filter(leg =>
      leg.membershipId ? leg.membershipId === membership.id : isOwnView,
    ),
    vehicles: detail.vehicles.filter(vehicle => vehicle.eventIds.includes(detail.event.id)),
  };
}

const CREATE_DEFAULTS = {
  membership: { userId: null, displayName: null, role: 'crew', jobTitle: '', status: 'invited' },
  event: {
    teamId: null,
    ownerUserId: null,
    venueName: '',
    venueAddress: '',
    venueLat: null,
    venueLng: null,
    status: 'draft',
    publishedAt: null,
  },
  session: { location: '', note: '', isTimeConfirmed: true },
  scheduleItem: {
    endsAt: null,
    location: '',
    note: '',
    assigneeIds: [],
    needsAssignee: false,
    isTimeConfirmed: true,
  },
  meal: { location: '', note: '' },
  hotel: { address: '', note: '', memberIds: [] },
  travelLeg: {
    ownerUserId: null,
    teamId: null,
    membershipId: null,
    eventId: null,
    blockId: null,
    bookingRef: '',
    note: '',
  },
  vehicle: { plateOrNumber: '', driverMembershipId: null, eventIds: [] },
  personalBlock: { allDay: true, startTime: null, endTime: null, reason: null },
};

function getDerivedDefaults(entity, fields, userId) {
  switch (entity) {
    case 'personalBlock':
      return { userId };
    case 'event':
      return fields.teamId ? {} : { ownerUserId: userId, status: 'published' };
    case 'travelLeg':
      return fields.teamId ? {} : { ownerUserId: userId };
    case 'hotel':
      return { isWholeCrew: !fields.memberIds?.length };
    default:
      return {};
  }
}

/**
 * Returns the row that the server is expected to hold after `change`; null means no row.
 * A create keeps an existing row: a pull can deliver it before the create's result arrives.
 */
export function applyChange(row, change, userId) {
  const { entity, entityId, operation, fields, updatedAt } = change;
  if (operation === 'delete') {
    return null;
  }
  if (operation === 'update') {
    return row && { ...row, ...fields, updatedAt };
  }
  return (
    row ?? {
      ...CREATE_DEFAULTS[entity],
      ...getDerivedDefaults(entity, fields, userId),
      ...fields,
      id: entityId,
      updatedAt,
    }
  );
}

/** Compares two field values: scalars, or id arrays, whose order has no meaning. */
export function isEqualValue(first, second) {
  if (Array.isArray(first) && Array.isArray(second)) {
    const secondIds = new Set(second);
    return first.length === second.length && first.every(id => secondIds.has(id));
  }
  return first === second;
}

/** Returns the defined entries of `fields` whose value differs from that in `row`. */
export function pickChangedFields(fields, row) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && !isEqualValue(value, row[name]),
    ),
  );
}

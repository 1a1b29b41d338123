import { randomUUID } from 'node:crypto';

const MORNING = '2027-05-08T08:00:00.000Z';
const LATER_MORNING = '2027-05-08T09:00:00.000Z';

/** Valid values for the fields that a caller leaves out. References such as eventId have none. */
const DEFAULT_FIELDS = {
  event: {
    teamId: null,
    name: '6 Hours of Spa',
    venueName: 'Spa-Francorchamps',
    venueAddress: 'Route du Circuit 55, 4970 Stavelot, Belgium',
    venueTz: 'Europe/Brussels',
    startDate: '2027-05-07',
    endDate: '2027-05-09',
    status: 'published',
  },
  hotel: {
    name: 'Hôtel des Sources',
    address: 'Avenue Reine Astrid 12, 4900 Spa, Belgium',
    checkIn: '2027-05-06',
    checkOut: '2027-05-09',
    note: '',
    memberIds: [],
  },
  meal: { kind: 'lunch', startsAt: '2027-05-08T10:30:00.000Z', location: 'Team hospitality' },
  membership: { role: 'crew', jobTitle: 'Mechanic' },
  personalBlock: {
    type: 'timeoff',
    startDate: '2027-05-03',
    endDate: '2027-05-05',
    allDay: true,
    reason: null,
  },
  scheduleItem: {
    title: 'Pit stop practice',
    startsAt: MORNING,
    endsAt: null,
    location: '',
    note: '',
    assigneeIds: [],
  },
  session: { title: 'Free Practice', kind: 'practice', startsAt: MORNING, endsAt: LATER_MORNING },
  travelLeg: {
    mode: 'flight',
    fromText: 'Munich',
    toText: 'Brussels',
    departAt: '2027-05-06T07:00:00.000Z',
    departTz: 'Europe/Berlin',
    arriveAt: '2027-05-06T08:20:00.000Z',
    arriveTz: 'Europe/Brussels',
    bookingRef: '',
    note: '',
  },
  vehicle: {
    kind: 'racecar',
    label: 'GT3 car',
    plateOrNumber: '27',
    driverMembershipId: null,
    eventIds: [],
  },
};

export function buildCreate(entity, fields) {
  return {
    entity,
    operation: 'create',
    entityId: randomUUID(),
    fields: { ...DEFAULT_FIELDS[entity], ...fields },
  };
}

/** A push body that gives each of `changes` a changeId and the current time. */
export function buildPushBody(deviceId, changes) {
  const now = new Date().toISOString();
  return {
    deviceId,
    sentAt: now,
    changes: changes.map(change => ({ changeId: randomUUID(), updatedAt: now, ...change })),
  };
}

// Builders of stored rows at Spa on 7–9 May 2027, for the tests of pure rules.

const UPDATED_AT = '2027-04-01T12:00:00.000Z';

/** `'08 14:00'` is 8 May at 14:00 track time, which is UTC+2. */
export function getSpaInstant(dayAndTime) {
  return new Date(`2027-05-${dayAndTime.replace(' ', 'T')}:00+02:00`).toISOString();
}

function buildItem(id, start, end, fields) {
  return {
    id,
    eventId: 'spa',
    startsAt: getSpaInstant(start),
    location: '',
    note: '',
    updatedAt: UPDATED_AT,
    ...(end !== undefined && { endsAt: end && getSpaInstant(end), isTimeConfirmed: true }),
    ...fields,
  };
}

export function buildSession(title, start, end, fields) {
  return buildItem(title, start, end, { title, kind: 'practice', ...fields });
}

export function buildScheduleItem(title, start, fields) {
  return buildItem(title, start, null, { title, assigneeIds: [], ...fields });
}

export function buildMeal(kind, start, fields) {
  return buildItem(kind, start, undefined, { kind, ...fields });
}

export function buildEventDetail({ event, ...rows } = {}) {
  return {
    event: {
      id: 'spa',
      name: '6 Hours of Spa',
      venueName: 'Spa-Francorchamps',
      venueAddress: '',
      venueLat: null,
      venueLng: null,
      venueTz: 'Europe/Brussels',
      startDate: '2027-05-07',
      endDate: '2027-05-09',
      status: 'published',
      updatedAt: UPDATED_AT,
      ...event,
    },
    team: null,
    memberships: [],
    assignments: [],
    sessions: [],
    scheduleItems: [],
    meals: [],
    hotels: [],
    travelLegs: [],
    ...rows,
  };
}

import { randomUUID } from 'node:crypto';

const DEFAULT_FIELDS = {
  membership: { role: 'crew', jobTitle: 'Mechanic' },
  vehicle: { kind: 'truck', label: 'Truck 1' },
  event: {
    name: 'Spa 24 Hours',
    venueName: 'Spa-Francorchamps',
    venueTz: 'Europe/Brussels',
    startDate: '2027-06-24',
    endDate: '2027-06-27',
    status: 'published',
  },
  session: {
    title: 'Free Practice',
    kind: 'practice',
    startsAt: '2027-06-24T09:00:00.000Z',
    endsAt: '2027-06-24T10:30:00.000Z',
  },
  scheduleItem: { title: 'Briefing', startsAt: '2027-06-24T07:00:00.000Z' },
  meal: { kind: 'lunch', startsAt: '2027-06-24T11:00:00.000Z' },
  hotel: { name: 'Hotel de la Source', checkIn: '2027-06-23', checkOut: '2027-06-28' },
  travelLeg: {
    mode: 'flight',
    fromText: 'London',
    toText: 'Brussels',
    departAt: '2027-06-23T08:00:00.000Z',
    departTz: 'Europe/London',
    arriveAt: '2027-06-23T09:10:00.000Z',
    arriveTz: 'Europe/Brussels',
  },
  personalBlock: { type: 'timeoff', startDate: '2027-05-03', endDate: '2027-05-05' },
};

/** `updatedAt` is absent, so that `push` can default it to the time of sending. */
const buildChange = (operation, entity, entityId, fields) => ({
  changeId: randomUUID(),
  entity,
  entityId,
  operation,
  fields,
});

export const buildCreate = (entity, fields) =>
  buildChange('create', entity, randomUUID(), { ...DEFAULT_FIELDS[entity], ...fields });

export const buildUpdate = (entity, entityId, fields) =>
  buildChange('update', entity, entityId, fields);

export const buildDelete = (entity, entityId) => buildChange('delete', entity, entityId, {});

import { createPrivateText } from './invariants.mjs';

/**
 * @typedef {object} EditContext What one device shows its user, and the step's random choices.
 * @property {object} user
 * @property {object[]} users
 * @property {<T>(values: T[]) => T} pick Throws NoCandidateError for an empty list.
 * @property {<T>(values: T[]) => T[]} pickSome
 * @property {(entity: string, fields?: object) => object[]} list The rows that the user can edit.
 * @property {(entity: string) => object[]} listVisible
 * @property {() => string} createId
 * @property {string} text Unique to this edit.
 */

// The dates cross a year's end, where availability scopes split.
const DATES = ['2027-12-27', '2027-12-29', '2027-12-31', '2028-01-01', '2028-01-04'];
const INSTANTS = [8, 9, 10, 11].map(hour => new Date(Date.UTC(2027, 11, 29, hour)).toISOString());
const ZONE = 'Europe/Brussels';

const listIds = rows => rows.map(row => row.id);

function pickRange({ pick }, values, [startName, endName]) {
  const start = pick(values.slice(0, -1));
  return { [startName]: start, [endName]: pick(values.filter(value => value > start)) };
}

const pickDates = context => pickRange(context, DATES, ['startDate', 'endDate']);
const pickTimes = context => pickRange(context, INSTANTS, ['startsAt', 'endsAt']);
const listMembers = ({ list }, teamId) =>
  list('membership', { teamId }).filter(({ status }) => ['invited', 'active'].includes(status));
const pickMemberIds = (context, teamId) => context.pickSome(listIds(listMembers(context, teamId)));
const pickTeamEvent = ({ pick, list }) => pick(list('event').filter(event => event.teamId));
const pickOptionalId = ({ pick }, rows) => pick([null, ...listIds(rows)]);

/** `teamId` is null for a row that only the user may receive. */
const getText = ({ user, text }, teamId) => (teamId ? text : createPrivateText(user, text));

const getEventTeamId = ({ listVisible }, { eventId }) =>
  listVisible('event').find(event => event.id === eventId)?.teamId ?? null;

const create = (entity, getFields) => context => ({
  entity,
  operation: 'create',
  fields: getFields(context),
  entityId: context.createId(),
});

const update = (entity, getFields, rowFields) => context => {
  const row = context.pick(context.list(entity, rowFields));
  return { entity, operation: 'update', entityId: row.id, fields: getFields(context, row) };
};

const remove =
  entity =>
  ({ pick, list }) => ({ entity, operation: 'delete', entityId: pick(list(entity)).id });

const createInEvent = (entity, getFields) =>
  create(entity, context => {
    const { id: eventId, teamId } = context.pick(context.list('event'));
    return { eventId, note: getText(context, teamId), ...getFields(context, teamId) };
  });

const buildEvent = (context, teamId) => ({
  teamId,
  name: getText(context, teamId),
  venueName: 'Spa',
  venueAddress: '',
  venueLat: null,
  venueLng: null,
  venueTz: ZONE,
  ...pickDates(context),
  status: teamId ? context.pick(['draft', 'published']) : 'published',
});

const buildLeg = (context, references) => ({
  teamId: null,
  membershipId: null,
  blockId: null,
  mode: 'flight',
  fromText: 'Munich',
  toText: 'Brussels',
  departAt: INSTANTS[0],
  departTz: ZONE,
  arriveAt: INSTANTS[1],
  arriveTz: ZONE,
  bookingRef: getText(context, references.teamId),
  note: '',
  ...references,
});

const pickVehicleUse = (context, { teamId }) => ({
  driverMembershipId: pickOptionalId(context, listMembers(context, teamId)),
  eventIds: context.pickSome(listIds(context.list('event', { teamId }))),
});

function buildInvite(context) {
  const { pick, list, users, text } = context;
  const teamId = pick(list('team')).id;
  const memberEmails = listMembers(context, teamId).map(member => member.inviteEmail);
  const inviteEmail = pick(users.filter(({ email }) => !memberEmails.includes(email))).email;
  return { teamId, inviteEmail, role: pick(['crew', 'manager']), jobTitle: text };
}

/** Every queued edit, by name. Each returns one change for `saveChanges`. */
export const EDITS = {
  renameUser: update('user', ({ text }) => ({ displayName: text })),
  createBlock: create('personalBlock', context => ({
    type: 'timeoff',
    ...pickDates(context),
    allDay: true,
    startTime: null,
    endTime: null,
    reason: getText(context, null),
  })),
  moveBlock: update('personalBlock', pickDates),
  changeBlockReason: update('personalBlock', context => ({ reason: getText(context, null) })),
  deleteBlock: remove('personalBlock'),
  createOwnLeg: create('travelLeg', context =>
    buildLeg(context, {
      eventId: pickOptionalId(context, context.listVisible('event')),
      blockId: pickOptionalId(context, context.list('personalBlock')),
    }),
  ),
  bookLeg: create('travelLeg', context => {
    const { id: eventId, teamId } = pickTeamEvent(context);
    const membershipId = context.pick(listMembers(context, teamId)).id;
    return buildLeg(context, { eventId, teamId, membershipId });
  }),
  moveLeg: update('travelLeg', ({ pick, list }, { teamId }) => ({
    eventId: pick(list('event', { teamId })).id,
  })),
  changeTraveller: update('travelLeg', (context, { teamId }) => ({
    membershipId: context.pick(listMembers(context, teamId)).id,
  })),
  deleteLeg: remove('travelLeg'),

  renameTeam: update('team', ({ text }) => ({ name: text })),
  invite: create('membership', buildInvite),
  promote: update('membership', () => ({ role: 'manager' }), { role: 'crew' }),
  demote: update('membership', () => ({ role: 'crew' }), { role: 'manager' }),
  changeJobTitle: update('membership', ({ text }) => ({ jobTitle: text })),
  removeMember: update('membership', () => ({ status: 'removed' })),
  createVehicle: create('vehicle', context => {
    const teamId = context.pick(context.list('team')).id;
    const fields = { teamId, kind: 'truck', label: context.text, plateOrNumber: '' };
    return { ...fields, ...pickVehicleUse(context, fields) };
  }),
  changeVehicleUse: update('vehicle', pickVehicleUse),
  deleteVehicle: remove('vehicle'),

  createPersonalEvent: create('event', context => buildEvent(context, null)),
  createTeamEvent: create('event', context =>
    buildEvent(context, context.pick(context.list('team')).id),
  ),
  moveEvent: update('event', pickDates),
  publish: update('event', () => ({ status: 'published' }), { status: 'draft' }),
  unpublish: update('event', () => ({ status: 'draft' }), { ownerUserId: null }),
  cancel: update('event', () => ({ status: 'cancelled' })),
  deleteEvent: remove('event'),
  assign: create('eventAssignment', context => {
    const { id: eventId, teamId } = pickTeamEvent(context);
    const assignedIds = context.list('eventAssignment', { eventId }).map(row => row.membershipId);
    const members = listMembers(context, teamId).filter(({ id }) => !assignedIds.includes(id));
    return { eventId, membershipId: context.pick(members).id };
  }),
  unassign: remove('eventAssignment'),

  createSession: createInEvent('session', context => ({
    title: 'Practice',
    kind: 'practice',
    ...pickTimes(context),
    location: '',
    isTimeConfirmed: true,
  })),
  moveSession: update('session', pickTimes),
  changeSessionNote: update('session', (context, row) => ({
    note: getText(context, getEventTeamId(context, row)),
  })),
  deleteSession: remove('session'),
  createScheduleItem: createInEvent('scheduleItem', (context, teamId) => ({
    title: 'Briefing',
    ...pickTimes(context),
    location: '',
    isTimeConfirmed: true,
    assigneeIds: pickMemberIds(context, teamId),
    needsAssignee: false,
  })),
  changeAssignees: update('scheduleItem', (context, row) => ({
    assigneeIds: pickMemberIds(context, getEventTeamId(context, row)),
    needsAssignee: false,
  })),
  deleteScheduleItem: remove('scheduleItem'),
  createMeal: createInEvent('meal', () => ({ kind: 'lunch', startsAt: INSTANTS[0], location: '' })),
  moveMeal: update('meal', ({ pick }) => ({ startsAt: pick(INSTANTS) })),
  deleteMeal: remove('meal'),
  createHotel: createInEvent('hotel', (context, teamId) => ({
    name: 'Hotel',
    address: '',
    checkIn: DATES[0],
    checkOut: DATES[1],
    memberIds: pickMemberIds(context, teamId),
  })),
  changeRoom: update('hotel', (context, row) => ({
    memberIds: pickMemberIds(context, getEventTeamId(context, row)),
    isWholeCrew: context.pick([false, false, true]),
  })),
  deleteHotel: remove('hotel'),
};

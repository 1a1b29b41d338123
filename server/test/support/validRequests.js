import { randomUUID } from 'node:crypto';
import { buildSignUp } from './apiClient.js';
import { buildCreate, buildUpdate } from './builders.js';

/**
 * Creates a team, and returns its manager with one well-formed request for each operation of
 * openapi.json, by operationId. No request ends the manager's sign-in.
 */
export async function createValidRequests(server) {
  const team = await server.createTeam();
  const { teamId, manager } = team;
  const { email, password, refreshToken } = manager;
  const { membershipId } = await server.addMember(team, { answer: null });
  const code = '123456';
  const requests = {
    signUp: { body: buildSignUp() },
    verifyEmail: { body: { email, password, code } },
    logIn: { body: { email, password } },
    refreshTokens: { body: { refreshToken } },
    logOut: { body: { refreshToken: 'unknown' } },
    resendCode: { body: { email } },
    requestPasswordReset: { body: { email } },
    confirmPasswordReset: { body: { email, code, newPassword: password } },
    exportAccount: { body: {} },
    deleteAccount: { body: { password } },
    changePassword: { body: { currentPassword: 'incorrect', newPassword: password } },
    pushChanges: { body: buildPush(buildCreate('personalBlock')) },
    pullScopes: { query: { since: '2027-05-08T08:00:00.000Z', manifestHash: 'a', scopes: 'user' } },
    createTeam: { body: { name: 'Nordlys', colour: '#0055FF' } },
    deleteTeam: { params: { teamId: randomUUID() }, body: {} },
    leaveTeam: { params: { teamId }, body: {} },
    acceptInvite: { params: { membershipId }, body: {} },
    declineInvite: { params: { membershipId }, body: {} },
    resendInvite: { params: { membershipId }, body: {} },
    getHealth: { query: { unused: '' } },
  };
  return { manager, requests };
}

export function buildPush(change) {
  const sentAt = new Date().toISOString();
  return { deviceId: randomUUID(), sentAt, changes: [{ updatedAt: sentAt, ...change }] };
}

/** Creates a row of each entity. Returns the manager, and a create and an update for each row. */
export async function createValidChanges(server) {
  const { teamId, manager } = await server.createTeam();
  const { membershipId } = manager;
  const eventId = await manager.create('event', { teamId });
  const item = { eventId, location: 'Garage', note: 'Note' };
  const fieldsByEntity = {
    membership: { teamId, inviteEmail: 'invitee@example.com' },
    event: { teamId, venueAddress: 'Stavelot', venueLat: 50.44, venueLng: 5.97 },
    eventAssignment: { eventId, membershipId },
    session: { ...item, isTimeConfirmed: true },
    scheduleItem: { ...item, endsAt: null, assigneeIds: [membershipId], needsAssignee: false },
    meal: item,
    hotel: { eventId, address: 'Spa', note: '', memberIds: [membershipId], isWholeCrew: false },
    travelLeg: { eventId, teamId, membershipId, blockId: null, bookingRef: 'X1', note: '' },
    vehicle: { teamId, plateOrNumber: '7', driverMembershipId: membershipId, eventIds: [eventId] },
    personalBlock: { allDay: false, startTime: '08:00', endTime: '12:00', reason: 'family' },
  };
  const changes = [
    buildUpdate('user', manager.id, { displayName: 'Mara', homeTz: 'Europe/Oslo' }),
    buildUpdate('team', teamId, { name: 'Nordlys', colour: '#0055FF' }),
  ];
  for (const [entity, fields] of Object.entries(fieldsByEntity)) {
    const create = buildCreate(entity, fields);
    changes.push(create, buildUpdate(entity, await manager.create(entity, fields), create.fields));
  }
  return { manager, changes };
}

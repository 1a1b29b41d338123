import assert from 'node:assert/strict';
import { TEST_PASSWORD } from '../dev/testLogins.mjs';
import { ApiError } from '../src/api/ApiError.js';
import { buildFirstPossibleEdit, createEditContext } from './editContext.mjs';

async function createDeviceContext(world, device, choices) {
  const unsortedRows = (await device.listScopes()).flatMap(([, rows]) => rows);
  return createEditContext({ world, user: device.user, unsortedRows, choices });
}

/** Starts to track the outbox's untracked changes under `editName`. Resolves with their count. */
export async function trackNewChanges(device, editName) {
  const rows = await device.query('SELECT change_id FROM outbox');
  const newIds = rows.map(row => row.change_id).filter(id => !device.editNamesByChangeId.has(id));
  newIds.forEach(id => device.editNamesByChangeId.set(id, editName));
  return newIds.length;
}

export async function saveEdit(world, device, { editNames, choices }) {
  const context = await createDeviceContext(world, device, choices);
  const { editName, change } = buildFirstPossibleEdit(editNames, context) ?? {};
  if (!change) {
    return;
  }
  await device.account.saveChanges([change]);
  const queuedCount = await trackNewChanges(device, editName);
  // An update that repeats the stored values queues nothing.
  assert.ok(queuedCount === 1 || change.operation === 'update', `${editName} was not queued`);
}

/** Whether discarding the create of an event or a membership may also discard this entry. */
const canHaveParent = ({ entity, fields }) =>
  !['user', 'team', 'membership', 'vehicle', 'event', 'personalBlock'].includes(entity) &&
  fields.teamId !== null;

/** Presses "Apply again" or "Discard" on an entry of "Changes to send". */
export async function runOutboxAction(world, device, { name, choice }) {
  const entries = (await device.listOutbox()).filter(
    entry => name === 'discard' || entry.canApplyAgain,
  );
  if (entries.length === 0) {
    return;
  }
  const entry = entries[choice % entries.length];
  // Forgotten first, because a crash can follow the commit. Those that remain are added back.
  const isWaitingCreate = entry.status === 'waiting' && entry.operation === 'create';
  const affectedEntries = isWaitingCreate
    ? entries.filter(other => other.entityId === entry.entityId || canHaveParent(other))
    : [entry, ...entry.dependents];
  affectedEntries.forEach(({ id }) => device.editNamesByChangeId.delete(id));

  await device.account[name](entry.id);
  const queuedCount = await trackNewChanges(device, 'other');
  assert.ok(name === 'discard' || queuedCount === affectedEntries.length, 'A group was not queued');
  world.counters.increment('actions', name);
}

export async function runTeamAction(world, device, { name, choice }) {
  const { list, listVisible, text } = await createDeviceContext(world, device, [choice]);
  const listIds = rows => rows.map(row => row.id);
  const parameters = {
    createTeam: [{ name: text, colour: '#2E6BE8' }],
    deleteTeam: listIds(list('team')),
    leaveTeam: listIds(listVisible('team')),
    acceptInvite: listIds(listVisible('invite')),
    declineInvite: listIds(listVisible('invite')),
  }[name];
  if (parameters.length === 0) {
    return;
  }
  try {
    await device.client.teamActions[name](parameters[choice % parameters.length]);
    world.counters.increment('actions', name);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}

/** Revokes the device's tokens, as a password change on another phone does. */
export async function revokeTokens({ server, counters }, device) {
  const { refreshToken } = await device.account.api.getTokenPair();
  const { user } = device;
  await server.sendRequest({ user, method: 'POST', path: '/auth/logout', body: { refreshToken } });
  device.canBeRefused = true;
  counters.increment('faults', 'revokedToken');
}

/** Signs in if the app asks for it, which only a revoked or reused refresh token may cause. */
export async function signInIfRequired(world, device) {
  if (device.client.state.getState().isReauthenticationRequired) {
    assert.ok(device.canBeRefused, `${device.name} asks for a sign-in with a valid token`);
    await device.client.authActions.signIn({ email: device.user.email, password: TEST_PASSWORD });
    world.counters.increment('actions', 'signInAgain');
  }
}

import assert from 'node:assert/strict';
import { TEST_PASSWORD } from '../dev/testLogins.mjs';
import { ApiError } from '../src/api/ApiError.js';
import { buildFirstPossibleEdit, createEditContext } from './editContext.mjs';

async function createDeviceContext(world, device, choices) {
  const unsortedRows = (await device.listScopes()).flatMap(([, rows]) => rows);
  return createEditContext({ world, user: device.user, unsortedRows, choices });
}

const listChangeIds = async device =>
  (await device.query('SELECT change_id FROM outbox')).map(row => row.change_id);

/** Runs `write`, and records the changes that it queued. Resolves with their count. */
async function recordQueuedChanges(device, editName, write) {
  const previousIds = await listChangeIds(device);
  await write();
  const newIds = (await listChangeIds(device)).filter(id => !previousIds.includes(id));
  newIds.forEach(id => device.editNamesByChangeId.set(id, editName));
  return newIds.length;
}

export async function saveEdit(world, device, { editNames, choices }) {
  const context = await createDeviceContext(world, device, choices);
  const { editName, change } = buildFirstPossibleEdit(editNames, context) ?? {};
  if (!change) {
    return;
  }
  const queuedCount = await recordQueuedChanges(device, editName, () =>
    device.account.saveChanges([change]),
  );
  // An update that repeats the stored values queues nothing.
  assert.ok(queuedCount === 1 || change.operation === 'update', `${editName} was not queued`);
}

/** Presses "Apply again" or "Discard" on an entry of "Changes to send". */
export async function runOutboxAction(world, device, { name, choice }) {
  const entries = (await device.listOutbox()).filter(
    entry => name === 'discard' || entry.canApplyAgain,
  );
  if (entries.length === 0) {
    return;
  }
  const entry = entries[choice % entries.length];
  // Forgotten first, because a crash can follow the commit. Discarding a waiting create also
  // discards the changes that need its row, so all later waiting changes are read again.
  const affectedEntries =
    entry.status === 'waiting' && entry.operation === 'create'
      ? entries.slice(entries.indexOf(entry))
      : [entry, ...entry.dependents];
  const previousNames = new Map(device.editNamesByChangeId);
  affectedEntries.forEach(({ id }) => device.editNamesByChangeId.delete(id));

  const queuedCount = await recordQueuedChanges(device, name, () => device.account[name](entry.id));
  assert.equal(queuedCount, name === 'applyAgain' ? affectedEntries.length : 0);
  for (const id of await listChangeIds(device)) {
    device.editNamesByChangeId.set(id, previousNames.get(id) ?? name);
  }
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

/** Signs in if the app asks for it, which only the reuse of a refresh token may cause. */
export async function signInIfRequired(world, device) {
  if (device.client.state.getState().isReauthenticationRequired) {
    assert.ok(device.hasReplayedRefresh, `${device.name} asks for a sign-in without token reuse`);
    await device.client.authActions.signIn({ email: device.user.email, password: TEST_PASSWORD });
    world.counters.increment('actions', 'signInAgain');
  }
}

import { randomUUID } from 'node:crypto';
import { buildPushBody } from '../dev/api/changes.mjs';
import { getTestEmail } from '../dev/testLogins.mjs';
import { createCheckedServer } from './checkedServer.mjs';
import { Device } from './Device.mjs';
import { buildFirstPossibleEdit, createEditContext } from './editContext.mjs';
import { getVisibleScopes } from './model/visibility.mjs';
import { DEVICE_USER_INDEXES } from './scenario.mjs';

const INITIAL_TEAMS = [
  {
    managerIndex: 0,
    rolesByUserIndex: { 1: 'manager', 2: 'crew', 3: 'crew' },
    editNames: [
      ...['createTeamEvent', 'createTeamEvent', 'assign', 'assign', 'assign', 'assign', 'assign'],
      ...['createSession', 'createScheduleItem', 'createHotel', 'createVehicle', 'bookLeg'],
    ],
  },
  {
    managerIndex: 2,
    rolesByUserIndex: { 3: 'crew' },
    editNames: ['createTeamEvent', 'assign', 'createMeal', 'createBlock', 'invite'],
  },
];

/** Sends a request outside any device, and resolves with the response body. */
export async function sendAsUser({ server, backend }, user, { method = 'POST', path, body }) {
  const { accessToken } = await backend.issueTokenPair(user.id);
  const { text } = await server.sendRequest({ user, method, path, accessToken, body });
  return text && JSON.parse(text);
}

async function createInitialTeam(world, { managerIndex, rolesByUserIndex, editNames }, choices) {
  const { server, users } = world;
  const user = users[managerIndex];
  const push = changes =>
    sendAsUser(world, user, { path: '/sync/push', body: buildPushBody(randomUUID(), changes) });
  const { id: teamId } = await sendAsUser(world, user, {
    path: '/teams',
    body: { name: world.createText(), colour: '#E8442E' },
  });
  for (const [userIndex, role] of Object.entries(rolesByUserIndex)) {
    const entityId = world.createId();
    const fields = { teamId, inviteEmail: users[userIndex].email, role, jobTitle: '' };
    await push([{ entity: 'membership', operation: 'create', entityId, fields }]);
    await sendAsUser(world, users[userIndex], { path: `/invites/${entityId}/accept` });
  }

  const unsortedRows = [...getVisibleScopes(server.state, user.id).values()].flat();
  const changes = editNames.flatMap((editName, index) => {
    const context = createEditContext({ world, user, unsortedRows, choices: choices.slice(index) });
    const { change } = buildFirstPossibleEdit([editName], context) ?? {};
    if (!change) {
      return [];
    }
    unsortedRows.push({ entity: change.entity, id: change.entityId, ...change.fields });
    return change;
  });
  await push(changes);
}

function createUser(index) {
  return {
    entity: 'user',
    id: randomUUID(),
    email: getTestEmail(`user-${index}`),
    displayName: `User ${index}`,
    homeTz: 'Europe/Berlin',
  };
}

/** Resets the database to four users and two teams, and launches six signed-in devices. */
export async function createWorld({ backend, time, counters }, { clockOffsetsMs, setUpChoices }) {
  const server = createCheckedServer({ backend, counters });
  const idIndexes = new Map();
  let textCount = 0;
  const registerId = id => idIndexes.set(id, idIndexes.get(id) ?? idIndexes.size);
  const world = {
    backend,
    time,
    counters,
    server,
    users: [...new Set(DEVICE_USER_INDEXES)].map(createUser),
    devices: [],
    delayedRequests: [],
    /** Errors from inside a client, which the running step cannot catch. */
    errors: [],
    createText: () => `text ${textCount++}`,
    createId() {
      const id = randomUUID();
      registerId(id);
      return id;
    },
    getIdIndex(id) {
      if (!idIndexes.has(id)) {
        [...server.state.rowsById.keys()].forEach(registerId);
      }
      return idIndexes.get(id);
    },
  };

  time.reset();
  await backend.deleteData();
  for (const user of world.users) {
    await backend.insertUser(user);
    server.state.set({ ...user });
  }
  for (const team of INITIAL_TEAMS) {
    await createInitialTeam(world, team, setUpChoices);
  }
  for (const [index, userIndex] of DEVICE_USER_INDEXES.entries()) {
    const device = new Device({
      name: `Device ${index}`,
      user: world.users[userIndex],
      clockOffsetMs: clockOffsetsMs[index],
      time,
      onError: error => world.errors.push(error),
    });
    await device.storeSignIn(await backend.issueTokenPair(device.user.id));
    await device.launch();
    world.devices.push(device);
  }
  return world;
}

import assert from 'node:assert/strict';
import {
  assertDeviceMatchesModel,
  assertDeviceMatchesPull,
  assertWaitingChangesShown,
  assertWritesAccountedFor,
} from './invariants.mjs';
import { canApplyFault, FAULTS, losePush } from './network.mjs';
import {
  revokeTokens,
  runOutboxAction,
  runTeamAction,
  saveEdit,
  signInIfRequired,
  trackNewChanges,
} from './userActions.mjs';
import { createWorld, sendAsUser } from './world.mjs';

const STEP_DURATION_MS = 10_000;
const TOKEN_EXPIRY_MS = 16 * 60_000;

function throwClientError({ errors }) {
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Syncs with `handleRequest` as the network; by default one without faults. */
function syncDevice(world, device, handleRequest = world.server.sendRequest) {
  device.handleRequest = handleRequest;
  return device.account.sync();
}

function applyFault(world, device, request, { name, otherDeviceIndex, edit }) {
  const { server, devices, counters } = world;
  const otherDevices = devices.filter(other => other !== device);
  const otherDevice = otherDevices[otherDeviceIndex % otherDevices.length];
  counters.increment('faults', name);
  return FAULTS[name]({
    server,
    request,
    delayRequest() {
      device.canBeRefused ||= request.path === '/auth/refresh';
      world.delayedRequests.push(request);
    },
    pullOnOtherDevice: () => syncDevice(world, otherDevice, next => losePush(server, next)),
    async editOnSameDevice() {
      // A crash inside the edit would leave this request's handler pending.
      const { remainingCallCount } = device;
      device.remainingCallCount = Infinity;
      await saveEdit(world, device, edit);
      device.remainingCallCount = remainingCallCount;
    },
    async editAndSyncOnOtherDevice() {
      await saveEdit(world, otherDevice, edit);
      await syncDevice(world, otherDevice);
    },
  });
}

async function runDeviceTurn(world, device, step) {
  const faults = [...step.faults];
  let hasFault = false;
  async function handleRequest(request) {
    const fault = faults.shift();
    if (request.path === '/auth/refresh') {
      world.counters.increment('faults', 'expiredToken');
    }
    if (!fault || !canApplyFault(fault.name, request)) {
      return world.server.sendRequest(request);
    }
    hasFault = true;
    return applyFault(world, device, request, fault);
  }

  device.handleRequest = handleRequest;
  if (step.outboxAction) {
    await runOutboxAction(world, device, step.outboxAction);
  }
  for (const edit of step.edits) {
    await saveEdit(world, device, edit);
  }
  if (step.teamAction) {
    await runTeamAction(world, device, step.teamAction);
  }
  if (step.isSynced) {
    hasFault = false;
    const { error } = await syncDevice(world, device, handleRequest);
    throwClientError(world);
    if (!hasFault && !device.account.api.isRefused()) {
      assert.ifError(error);
      await assertDeviceMatchesModel(device, world.server.state);
    }
  }
}

async function runStep(world, step) {
  const { time, server, counters, delayedRequests } = world;
  const device = world.devices[step.deviceIndex];
  time.advance(step.hasExpiredTokens ? TOKEN_EXPIRY_MS : STEP_DURATION_MS);
  if (step.deliversDelayedRequest && delayedRequests.length > 0) {
    await server.sendRequest(delayedRequests.shift());
  }
  if (step.clockOffsetMs !== null && step.clockOffsetMs !== device.clockOffsetMs) {
    device.clockOffsetMs = step.clockOffsetMs;
    counters.increment('faults', 'clockChange');
  }
  device.handleRequest = server.sendRequest;
  await signInIfRequired(world, device);
  if (step.hasRevokedTokens) {
    await revokeTokens(world, device);
  }

  const turn = () => runDeviceTurn(world, device, step);
  if (await device.runUntilCrash(step.callCountUntilCrash, turn)) {
    counters.increment('faults', 'crash');
    await trackNewChanges(device, 'other');
  }
  throwClientError(world);
  await assertWaitingChangesShown(device);
  await assertWritesAccountedFor(device, server.writeModel);
}

async function syncWithoutFaults(world, device) {
  let { error } = await syncDevice(world, device);
  if (device.account.api.isRefused()) {
    await signInIfRequired(world, device);
    ({ error } = await syncDevice(world, device));
  }
  throwClientError(world);
  assert.ifError(error);
  const { waitingCount } = device.account.status.getState();
  assert.equal(waitingCount, 0, `${device.name} has waiting changes after a sync without faults`);
}

/** Returns every scope of `user`, pulled without the client. */
async function pullAllScopes(world, user) {
  const pull = query => sendAsUser(world, user, { method: 'GET', path: `/sync/pull?${query}` });
  const { manifest, scopes } = await pull('');
  const keys = Object.keys(manifest);
  while (scopes.length < keys.length) {
    const missingKeys = keys.filter(key => !scopes.some(scope => scope.key === key));
    scopes.push(...(await pull(`scopes=${missingKeys}`)).scopes);
  }
  return scopes;
}

/** Ends all faults, lets each device push and then pull once, and checks the end state. */
async function checkConvergence(world) {
  const { server, devices, counters } = world;
  for (const request of world.delayedRequests) {
    await server.sendRequest(request);
  }
  const waitingDevices = devices.filter(({ account }) => account.status.getState().waitingCount);
  for (const device of [...waitingDevices, ...devices]) {
    await syncWithoutFaults(world, device);
  }
  for (const user of world.users) {
    const scopes = await pullAllScopes(world, user);
    for (const device of devices.filter(candidate => candidate.user === user)) {
      await assertDeviceMatchesPull(device, scopes);
      await assertWritesAccountedFor(device, server.writeModel);
      for (const [changeId, editName] of device.editNamesByChangeId) {
        if (server.writeModel.getStatus(changeId) === 'applied') {
          counters.increment('applied edits', editName);
        }
      }
    }
  }
}

/** Runs one value of `scenarioArbitrary`, and throws if an invariant does not hold. */
export async function runScenario(environment, scenario) {
  const world = await createWorld(environment, scenario);
  try {
    // The last device starts without data, so that faults also hit a first sync.
    for (const device of world.devices.slice(0, -1)) {
      await syncWithoutFaults(world, device);
    }
    for (const step of scenario.steps.filter(Boolean)) {
      await runStep(world, step);
    }
    await checkConvergence(world);
  } finally {
    await Promise.all(world.devices.map(device => device.deleteDatabases()));
  }
}

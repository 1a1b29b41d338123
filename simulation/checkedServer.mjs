import assert from 'node:assert/strict';
import { assertNoPrivateText, assertPullMatchesModel } from './invariants.mjs';
import { ModelState } from './model/state.mjs';
import { addTeam, applyTeamRequest } from './model/teamRequests.mjs';
import { createWriteModel } from './model/writes.mjs';

/**
 * @typedef {{ user: object, method: string, path: string, accessToken?: string, body?: object }}
 *   SimulatedRequest
 */

export const isPush = request => request.path === '/sync/push';

/** Sends each request to the real server and to the model, and throws when they disagree. */
export function createCheckedServer({ backend, counters }) {
  const state = new ModelState();
  const writeModel = createWriteModel(state);

  function pushToModel({ user, body }, change) {
    return writeModel.pushChange(change, { userId: user.id, ...body });
  }

  function checkPush(request, { results }) {
    request.body.changes.forEach((change, index) => {
      const { status, code } = results[index];
      const isReplay = writeModel.getStatus(change.changeId) !== undefined;
      const expectedStatus = pushToModel(request, change);
      assert.equal(
        status,
        expectedStatus,
        `The server answered ${code ?? status} and the model ${expectedStatus} to the ` +
          `${isReplay ? 'replayed' : 'new'} change ${JSON.stringify(change)}`,
      );
      counters.increment('results', isReplay ? 'replayed' : (code ?? status));
    });
  }

  async function addCreatedTeam({ user, body }, { id }) {
    const [membership] = await backend.query('SELECT id FROM memberships WHERE team_id = $1', [id]);
    addTeam(state, user.id, { ...body, id, membershipId: membership.id });
  }

  async function checkResponse(request, { status, text }) {
    const { user, method, path } = request;
    const description = `${method} ${path} returned ${status} ${text}`;
    assertNoPrivateText(text, user);
    assert.ok(status < 500, description);
    if (status === 401 || path.startsWith('/auth/')) {
      return;
    }
    if (/^\/(teams|invites)\//.test(path)) {
      assert.equal(status === 204, applyTeamRequest(state, user.id, path), description);
      return;
    }
    assert.ok(status < 300, description);
    const body = JSON.parse(text);
    if (isPush(request)) {
      checkPush(request, body);
    } else if (path === '/teams') {
      await addCreatedTeam(request, body);
    } else {
      assertPullMatchesModel(body, state, user);
    }
  }

  /** @param {SimulatedRequest} request */
  async function sendRequest(request) {
    const response = await backend.sendRequest(request);
    await checkResponse(request, response);
    return response;
  }

  /** Fails the COMMIT of the change at `failingIndex`, after the earlier changes have committed. */
  async function pushWithFailedCommit(request, failingIndex) {
    let commitCount = 0;
    backend.beforeCommit = () => {
      commitCount += 1;
      if (commitCount > failingIndex) {
        throw new Error('Connection terminated unexpectedly');
      }
    };
    const response = await backend.sendRequest(request);
    backend.beforeCommit = null;
    if (response.status !== 401) {
      assert.equal(response.status, 503, `A failed COMMIT returned ${response.text}`);
      request.body.changes.slice(0, failingIndex).forEach(change => pushToModel(request, change));
    }
    return response;
  }

  /**
   * Holds the first change's COMMIT while `task` runs and a duplicate of the request starts. The
   * held transaction has locks, so `task` must not write to the server.
   */
  async function pushWithLateCommit(request, task) {
    let duplicateResponse;
    let taskPromise;
    backend.beforeCommit = async () => {
      backend.beforeCommit = null;
      duplicateResponse = backend.sendRequest(request);
      taskPromise = task();
      await Promise.allSettled([taskPromise]);
    };
    const response = await backend.sendRequest(request);
    backend.beforeCommit = null;
    const responses = await Promise.all([response, duplicateResponse]);
    await taskPromise;
    for (const receivedResponse of responses.filter(Boolean)) {
      await checkResponse(request, receivedResponse);
    }
    return response;
  }

  return { state, writeModel, sendRequest, pushWithFailedCommit, pushWithLateCommit };
}

import { isPush } from './checkedServer.mjs';

const LOGIN_PAGE = '<!doctype html><title>Paddock Wi-Fi</title><form>Accept the terms</form>';

const createErrorResponse = (status, code, details = []) => ({
  status,
  text: JSON.stringify({ code, message: code, details }),
});

const CONNECTION_FAILURE = { isConnectionFailure: true };
const TIMEOUT = { isTimeout: true };

const respondAfterServer =
  getResponse =>
  async ({ server, request }) =>
    getResponse(await server.sendRequest(request));

/** Each fault handles one request, and resolves with what the device receives. */
export const FAULTS = {
  lostRequest: () => CONNECTION_FAILURE,
  lostResponse: respondAfterServer(() => CONNECTION_FAILURE),
  stalledResponse: respondAfterServer(() => TIMEOUT),
  truncatedResponse: respondAfterServer(({ status, text }) => ({
    status,
    text: text.slice(0, -9),
  })),
  loginPage: () => ({ status: 200, text: LOGIN_PAGE }),
  rateLimit: () => createErrorResponse(429, 'RATE_LIMITED', [{ retryAfterSeconds: 5 }]),
  serverError: () => createErrorResponse(500, 'INTERNAL_ERROR'),
  gatewayError: respondAfterServer(() => ({ status: 502, text: '<h1>Bad Gateway</h1>' })),
  delayedRequest({ request, delayRequest }) {
    delayRequest(request);
    return TIMEOUT;
  },
  replayedRequest({ server, request, delayRequest }) {
    delayRequest(request);
    return server.sendRequest(request);
  },
  failedCommit: ({ server, request }) =>
    server.pushWithFailedCommit(request, Math.floor(request.body.changes.length / 2)),
  lateCommit: ({ server, request, pullOnOtherDevice }) =>
    server.pushWithLateCommit(request, pullOnOtherDevice),
  async editInFlight({ server, request, editOnSameDevice }) {
    const response = await server.sendRequest(request);
    await editOnSameDevice();
    return response;
  },
  async concurrentSync({ server, request, editAndSyncOnOtherDevice }) {
    const response = await server.sendRequest(request);
    await editAndSyncOnOtherDevice();
    return response;
  },
};

const PUSH_FAULT_NAMES = ['failedCommit', 'lateCommit'];

export const canApplyFault = (name, request) => isPush(request) || !PUSH_FAULT_NAMES.includes(name);

/** Loses the request if it is a push, so that a sync only reads. */
export const losePush = (server, request) =>
  isPush(request) ? CONNECTION_FAILURE : server.sendRequest(request);

/** Returns a `fetch` that passes a SimulatedRequest to `handleRequest` and delivers its outcome. */
export function createFetch({ user, time, handleRequest }) {
  return async fetchRequest => {
    const expireRequest = time.getRequestExpiry();
    const { pathname, search } = new URL(fetchRequest.url);
    const bodyText = await fetchRequest.text();
    const { status, text, isConnectionFailure, isTimeout } = await handleRequest({
      user,
      method: fetchRequest.method,
      path: pathname + search,
      accessToken: fetchRequest.headers.get('Authorization')?.split(' ')[1],
      body: bodyText ? JSON.parse(bodyText) : undefined,
    });
    if (isTimeout) {
      expireRequest();
    }
    if (isTimeout || isConnectionFailure) {
      throw new TypeError('Network request failed');
    }
    return new Response(text || null, { status });
  };
}

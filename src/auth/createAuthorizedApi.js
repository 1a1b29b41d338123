import { ApiError } from '../api/ApiError.js';
import { createApiClient } from '../api/createApiClient.js';
import { createTaskQueue } from '../domain/createTaskQueue.js';
import { readTokenPair, writeTokenPair } from './authStorage.js';

const REFRESH_REFUSAL_CODES = ['INVALID_REFRESH_TOKEN', 'ACCOUNT_DELETED'];

/**
 * The HTTP client of one account: adds the access token, and answers a 401 with one shared refresh
 * and one retry. `onRefusal(code)` is called only when the refresh token is refused or missing,
 * never for a network or server failure.
 */
export function createAuthorizedApi({ services, userId, onRefusal }) {
  const api = createApiClient(services);
  // Token reads and writes are serialized, so a slow refresh cannot overwrite a newer sign-in.
  const enqueueTask = createTaskQueue();
  let tokenPair = null;
  let pendingRefresh = null;
  let isRefused = false;
  let isClosed = false;

  const getTokenPair = () =>
    enqueueTask(async () => {
      tokenPair ??= await readTokenPair(services, userId);
      return tokenPair;
    });

  // A pair is used only once it is stored: presenting an unstored successor would make the stored
  // token a reuse after a restart, which revokes the sign-in.
  async function storeTokenPair(nextPair) {
    if (!isClosed) {
      await writeTokenPair(services, userId, nextPair);
      tokenPair = nextPair;
      isRefused = false;
    }
  }

  function reportRefusal(code) {
    isRefused = true;
    return onRefusal(code);
  }

  async function refreshTokenPair(expiredPair) {
    try {
      const body = { refreshToken: expiredPair.refreshToken };
      const nextPair = await api.sendRequest('POST /auth/refresh', { body });
      await enqueueTask(() => tokenPair === expiredPair && storeTokenPair(nextPair));
    } catch (error) {
      if ((await getTokenPair()) !== expiredPair) {
        return;
      }
      if (REFRESH_REFUSAL_CODES.includes(error.code)) {
        await reportRefusal(error.code);
      }
      throw error;
    }
  }

  /** @type {import('../api/createApiClient.js').SendRequest} */
  async function sendRequest(route, options) {
    const sentPair = await getTokenPair();
    if (!sentPair) {
      const code = 'INVALID_REFRESH_TOKEN';
      await reportRefusal(code);
      throw new ApiError({ code, status: 401, message: `${route} requires a stored token pair` });
    }
    try {
      return await api.sendRequest(route, { ...options, accessToken: sentPair.accessToken });
    } catch (error) {
      if (error.code !== 'UNAUTHORIZED') {
        throw error;
      }
    }
    if (tokenPair === sentPair) {
      pendingRefresh ??= refreshTokenPair(sentPair).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return api.sendRequest(route, { ...options, accessToken: tokenPair.accessToken });
  }

  return {
    sendRequest,
    getTokenPair,
    /** Whether the current refresh token was refused since this client was created. */
    isRefused: () => isRefused,
    setTokenPair: nextPair => enqueueTask(() => storeTokenPair(nextPair)),
    /** Fails pending requests. No token is written after the returned promise resolves. */
    close() {
      isClosed = true;
      api.close();
      return enqueueTask(() => {});
    },
  };
}

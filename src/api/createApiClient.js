import createFetchClient from 'openapi-fetch';
import { ApiError, createNetworkError } from './ApiError.js';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {(route: string, options?: { body?: object, params?: object, accessToken?: string })
 *   => Promise<any>} SendRequest `route` is a method and an OpenAPI path: `GET /sync/pull`.
 */

/**
 * Creates the HTTP client. `sendRequest` resolves with a validated body or throws ApiError.
 *
 * @returns {{ sendRequest: SendRequest, close: () => void }}
 */
export function createApiClient(services) {
  /** @type {import('openapi-fetch').Client<import('./generated/types').paths>} */
  const fetchClient = createFetchClient({
    baseUrl: services.apiUrl,
    fetch: request => services.fetch(request),
  });
  const pendingCancellations = new Set();
  let isClosed = false;

  async function fetchWithTimeout(route, { body, params, accessToken }) {
    if (isClosed) {
      throw createNetworkError(`${route} was not sent: the client is closed`);
    }
    const [method, path] = route.split(' ');
    const controller = new AbortController();
    let cancelRequest;
    // Racing, and not only aborting, also bounds a response whose body stalls after the headers.
    const cancellation = new Promise((resolve, reject) => {
      cancelRequest = ({ isTimeout }) => {
        const reason = isTimeout ? `timed out after ${REQUEST_TIMEOUT_MS} ms` : 'was cancelled';
        reject(createNetworkError(`${route} ${reason}`, { isTimeout }));
        controller.abort();
      };
    });
    const timer = setTimeout(() => cancelRequest({ isTimeout: true }), REQUEST_TIMEOUT_MS);
    pendingCancellations.add(cancelRequest);
    try {
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      return await Promise.race([
        cancellation,
        fetchClient.request(method, path, { body, params, headers, signal: controller.signal }),
      ]);
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : createNetworkError(`${route} failed: ${error.name}`);
    } finally {
      clearTimeout(timer);
      pendingCancellations.delete(cancelRequest);
    }
  }

  return {
    async sendRequest(route, options = {}) {
      const result = await fetchWithTimeout(route, options);
      // Imported on first use, which keeps zod and the schemas off the start path.
      const { validateResponse } = await import('./validateResponse.js');
      return validateResponse(route, result);
    },
    /** Fails the pending requests and every later one. */
    close() {
      isClosed = true;
      pendingCancellations.forEach(cancelRequest => cancelRequest({ isTimeout: false }));
    },
  };
}

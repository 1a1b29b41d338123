/**
 * A failed request. `code` is the server's error code, or `NETWORK_ERROR` when there was no
 * connection, the request timed out or the response did not come from the API.
 */
export class ApiError extends Error {
  constructor({ code, message, status = null, details = [], isTimeout = false }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.isTimeout = isTimeout;
  }
}

export function createNetworkError(message, { status, isTimeout } = {}) {
  return new ApiError({ code: 'NETWORK_ERROR', message, status, isTimeout });
}

/** Every error code of the API, with its HTTP status. The app chooses its wording from the code. */
export const ERROR_STATUSES = {
  MALFORMED_REQUEST: 400,
  UNAUTHORIZED: 401,
  INVALID_CREDENTIALS: 401,
  INVALID_REFRESH_TOKEN: 401,
  ACCOUNT_DELETED: 401,
  FORBIDDEN: 403,
  // Not 401: the app answers a 401 on a signed-in route with a token refresh.
  INVALID_PASSWORD: 403,
  EMAIL_NOT_VERIFIED: 403,
  ACCOUNT_PENDING_DELETION: 403,
  NOT_FOUND: 404,
  LAST_MANAGER: 409,
  PAYLOAD_TOO_LARGE: 413,
  VALIDATION_FAILED: 422,
  INVALID_CODE: 422,
  LIMIT_EXCEEDED: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
};

/** A refusal that the error middleware sends as `{ code, message, details }`. */
export class ApiError extends Error {
  name = 'ApiError';

  /**
   * @param {keyof typeof ERROR_STATUSES} code
   * @param {string} message Technical description; never contains a value from the request.
   * @param {object[]} [details] Items of the `ErrorDetail` schema.
   */
  constructor(code, message, details = []) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

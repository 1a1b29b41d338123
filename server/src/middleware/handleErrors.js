import { ApiError } from '../errors.js';

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and socket errors.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// pg reports these failures without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|timeout|not queryable/;

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError('PAYLOAD_TOO_LARGE', `The request body exceeds ${error.limit} bytes`);
  }
  // Express and its body parser set a 4xx status on invalid JSON, encodings and URL escapes.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('MALFORMED_REQUEST', 'The request URL or JSON body cannot be parsed');
  }
  if (
    UNAVAILABLE_CODE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  ) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable; retry the request');
  }
  return new ApiError('INTERNAL_ERROR', 'The request failed on the server');
}

export function rejectUnknownRoute() {
  throw new ApiError('NOT_FOUND', 'No route matches the method and path');
}

/** Sends every error as `{ code, message, details }`. */
export function handleErrors(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = convertToApiError(error);
  response.locals.errorCode = code;
  if (status >= 500) request.log.error({ error }, 'Request failed');
  if (code === 'RATE_LIMITED') response.set('Retry-After', details[0].retryAfterSeconds);
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).json({ code, message, details });
}

import { ApiError, createNetworkError } from './ApiError.js';
import { errorResponseSchema, successResponses } from './generated/schemas.js';

const ROWS_PER_TASK = 250;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/** Splits a scope into copies that each hold at most ROWS_PER_TASK rows of every collection. */
function splitScope(scope) {
  const collections = Object.entries(scope?.rows ?? {}).filter(([, rows]) => Array.isArray(rows));
  const rowCount = Math.max(0, ...collections.map(([, rows]) => rows.length));
  if (rowCount <= ROWS_PER_TASK) {
    return [scope];
  }
  return Array.from({ length: Math.ceil(rowCount / ROWS_PER_TASK) }, (_, index) => {
    const start = index * ROWS_PER_TASK;
    const slices = collections.map(([name, rows]) => [
      name,
      rows.length > ROWS_PER_TASK ? rows.slice(start, start + ROWS_PER_TASK) : rows,
    ]);
    return { ...scope, rows: { ...scope.rows, ...Object.fromEntries(slices) } };
  });
}

/** Validates a page in parts, because thousands of rows would block the JavaScript thread. */
async function isValidPullResponse(schema, body) {
  if (!Array.isArray(body?.scopes)) {
    return schema.safeParse(body).success;
  }
  const { pulledAt, manifestHash } = body;
  let rowCount = 0;
  for (const scope of body.scopes.flatMap(splitScope)) {
    if (rowCount >= ROWS_PER_TASK) {
      await yieldToEventLoop();
      rowCount = 0;
    }
    if (!schema.safeParse({ pulledAt, manifestHash, scopes: [scope] }).success) {
      return false;
    }
    rowCount += Object.values(scope.rows).flat().length;
  }
  return schema.safeParse({ ...body, scopes: [] }).success;
}

function isValidBody(route, body) {
  const { schema } = successResponses[route];
  if (route === 'GET /sync/pull') {
    return isValidPullResponse(schema, body);
  }
  return !schema || schema.safeParse(body).success;
}

/** Returns the body of a success response that matches the contract; otherwise throws ApiError. */
export async function validateResponse(route, { response, data, error }) {
  const { status } = response;
  if (status === successResponses[route].status && (await isValidBody(route, data))) {
    return data;
  }
  if (!response.ok && errorResponseSchema.safeParse(error).success) {
    throw new ApiError({ ...error, status });
  }
  throw createNetworkError(`${route} returned an invalid response with status ${status}`, {
    status,
  });
}

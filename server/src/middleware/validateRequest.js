import { ApiError } from '../errors.js';

const MAX_DETAIL_COUNT = 20;

/** Parses `value`, or throws VALIDATION_FAILED with the path and rule of each invalid field. */
function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const details = result.error.issues
    .slice(0, MAX_DETAIL_COUNT)
    .map(issue => ({ path: issue.path.join('.'), message: issue.message }));
  throw new ApiError('VALIDATION_FAILED', 'The request has invalid fields', details);
}

/** Stores the parsed parts of the request in `response.locals.input`. */
export function validateRequest(route) {
  return (request, response, next) => {
    response.locals.input = {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
    };
    next();
  };
}

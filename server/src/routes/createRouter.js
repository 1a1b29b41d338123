import express from 'express';
import { authenticate } from '../middleware/authenticate.js';
import { limitRate } from '../middleware/limitRate.js';
import { validateRequest } from '../middleware/validateRequest.js';

const MAX_BODY_BYTES = 1024 * 1024;

/**
 * One definition gives both the Express handler and the operation in openapi.json.
 *
 * @typedef {object} Route
 * @property {'get' | 'post' | 'delete'} method
 * @property {string} path OpenAPI path, such as `/teams/{teamId}`.
 * @property {string} operationId
 * @property {string} summary
 * @property {boolean} [isPublic] Without it, the route requires an access token.
 * @property {string} [rateLimit] Name of a limit in services/rateLimiter.js.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body]
 * @property {{ status: number, schema?: import('zod').ZodType }} response
 * @property {string[]} [errorCodes] Codes that `handle` throws.
 * @property {(input: { userId, params, query, body }, context) => Promise<object | void>} handle
 */

function createHandler(route, context) {
  return async (request, response) => {
    const { userId, input } = response.locals;
    const result = await route.handle({ userId, ...input }, context);
    response.status(route.response.status);
    if (route.response.schema) response.json(result);
    else response.end();
  };
}

/** @param {Route[]} routes */
export function createRouter(routes, context) {
  const router = express.Router();
  const parseJson = express.json({ limit: MAX_BODY_BYTES });
  for (const route of routes) {
    const handlers = [
      !route.isPublic && authenticate(context),
      route.rateLimit && limitRate(context.rateLimiter, route.rateLimit),
      route.body && parseJson,
      validateRequest(route),
      createHandler(route, context),
    ];
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, handlers.filter(Boolean));
  }
  return router;
}

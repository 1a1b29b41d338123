import { STATUS_CODES } from 'node:http';
import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { ERROR_STATUSES } from '../errors.js';
import { errorResponseSchema } from '../schemas/error.js';

const describeJson = schema => ({ 'application/json': { schema } });

/** The route's own error codes, and those of the middleware that it passes through. */
function listErrorCodes(route) {
  const hasInput = route.params || route.query || route.body;
  return new Set([
    ...(hasInput ? ['MALFORMED_REQUEST', 'VALIDATION_FAILED'] : []),
    ...(route.body ? ['PAYLOAD_TOO_LARGE'] : []),
    ...(route.isPublic ? [] : ['UNAUTHORIZED']),
    ...(route.rateLimit ? ['RATE_LIMITED'] : []),
    ...(route.errorCodes ?? []),
    'INTERNAL_ERROR',
    'SERVICE_UNAVAILABLE',
  ]);
}

function describeResponses(route) {
  const { status, schema } = route.response;
  const responses = {
    [status]: { description: STATUS_CODES[status], content: schema && describeJson(schema) },
  };
  for (const code of listErrorCodes(route)) {
    const errorStatus = ERROR_STATUSES[code];
    responses[errorStatus] = {
      description: [responses[errorStatus]?.description, code].filter(Boolean).join(', '),
      content: describeJson(errorResponseSchema),
    };
  }
  return responses;
}

/**
 * Builds the content of openapi.json. A schema with `.meta({ id })` becomes a named component.
 *
 * @param {import('./createRouter.js').Route[]} routes A route's optional `components` lists named
 *   schemas that the document needs although no request or response schema references them.
 */
export function createOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      operationId: route.operationId,
      summary: route.summary,
      security: route.isPublic ? [] : [{ accessToken: [] }],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && { required: true, content: describeJson(route.body) },
      },
      responses: describeResponses(route),
    });
  }
  const components = routes.flatMap(route => route.components ?? []);
  return new OpenApiGeneratorV31([...registry.definitions, ...components]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Gridcall API', version: '1.0.0' },
  });
}

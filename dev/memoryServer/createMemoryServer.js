import { ApiError } from '../../server/src/errors';
import { findRoute } from '../api/routes';
import { authenticate, authHandlers } from './authHandlers';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { createStore } from './store';
import { teamHandlers } from './teamHandlers';
import { getSchema, validate } from './validation';

const HANDLERS = {
  ...authHandlers,
  ...teamHandlers,
  'GET /health': () => ({ status: 'ok' }),
  'GET /sync/pull': pullChanges,
  'POST /sync/push': pushChanges,
};

async function readBody(request, schemaName) {
  const body = await request.json().catch(() => {
    throw new ApiError('MALFORMED_REQUEST', 'The JSON body cannot be parsed');
  });
  return validate(getSchema(schemaName), body);
}

async function handleRequest(store, request) {
  const url = new URL(request.url);
  const route = findRoute(request.method, url.pathname);
  if (!route) {
    throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${url.pathname}`);
  }
  const result = HANDLERS[route.name](store, {
    user: route.isPublic ? null : authenticate(store, request.headers.get('Authorization')),
    body: route.bodySchemaName && (await readBody(request, route.bodySchemaName)),
    params: url.pathname.match(route.pathPattern).groups,
    query: Object.fromEntries(url.searchParams),
  });
  const responseOptions = { status: route.statuses.find(status => status < 300) };
  return result ? Response.json(result, responseOptions) : new Response(null, responseOptions);
}

/**
 * A stand-in for the server in screen tests, with the same routes and error codes (dev/contract
 * checks that) and the same visibility of rows. It has no rate limits, expiry, paging or conflict
 * resolution. The result is a Backend for the helpers in dev/api.
 */
export function createMemoryServer() {
  const store = createStore();
  return {
    apiUrl: 'http://api.gridcall.test',
    async fetch(input, options) {
      try {
        return await handleRequest(store, new Request(input, options));
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        const { code, message, details, status } = error;
        return Response.json({ code, message, details }, { status });
      }
    },
    mailSink: { waitForCode: async address => store.accounts.get(address.toLowerCase()).code },
  };
}

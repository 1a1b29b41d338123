import { describe, expect, it } from 'vitest';
import { createApp } from '../src/app.js';
import { createOpenApiDocument } from '../src/routes/createOpenApiDocument.js';
import { routes } from '../src/routes/index.js';
import { openApiDocument, operations } from './support/openApi.js';
import { useTestServer } from './support/server.js';

const ID = '11111111-1111-4111-8111-111111111111';

const server = useTestServer();

function listMountedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map(method => `${method} ${route.path}`);
    return handle.stack ? listMountedRoutes(handle) : [];
  });
}

describe('openapi.json', () => {
  it('equals the output of "npm run generate:openapi"', () => {
    expect(openApiDocument).toEqual(JSON.parse(JSON.stringify(createOpenApiDocument(routes))));
  });

  it('lists exactly the routes that Express serves', () => {
    const documentedRoutes = operations.map(
      ({ method, path }) => `${method} ${path.replaceAll(/\{(\w+)\}/g, ':$1')}`,
    );

    const mountedRoutes = listMountedRoutes(createApp(server.context).router);

    expect(mountedRoutes.toSorted()).toEqual(documentedRoutes.toSorted());
  });
});

describe('authentication', () => {
  it.each(operations.filter(({ path }) => !/^\/(auth\/|health$)/.test(path)))(
    'refuses $method $path without a token',
    async ({ method, path }) => {
      const { body } = await server.request(method, path.replaceAll(/\{\w+\}/g, ID)).expect(401);

      expect(body.code).toBe('UNAUTHORIZED');
    },
  );
});

describe('error responses', () => {
  it('answers an unknown route with NOT_FOUND', async () => {
    const { body } = await server.get('/unknown').expect(404);

    expect(body.code).toBe('NOT_FOUND');
  });

  it('answers invalid JSON with MALFORMED_REQUEST', async () => {
    const { body } = await server.post('/auth/login', '{"email":').type('json').expect(400);

    expect(body.code).toBe('MALFORMED_REQUEST');
  });

  it('answers an invalid URL escape with MALFORMED_REQUEST', async () => {
    const { body } = await server.post('/teams/%E0%A4%A/leave').expect(400);

    expect(body.code).toBe('MALFORMED_REQUEST');
  });

  it('answers a corrupt gzip body with MALFORMED_REQUEST', async () => {
    const request = server.post('/auth/login', '{}').type('json').set('Content-Encoding', 'gzip');

    const { body } = await request.expect(400);

    expect(body.code).toBe('MALFORMED_REQUEST');
  });

  it('names the limit for a body over 1 MB', async () => {
    const { body } = await server.post('/auth/login', { email: 'a'.repeat(1_048_576) }).expect(413);

    expect(body).toEqual({
      code: 'PAYLOAD_TOO_LARGE',
      message: 'The request body exceeds 1048576 bytes',
      details: [],
    });
  });
});

describe('database settings', () => {
  it('cancels statements after 10 seconds and disables JIT', async () => {
    const { rows } = await server.context.pool.query(
      `SELECT current_setting('statement_timeout') AS timeout, current_setting('jit') AS jit`,
    );

    expect(rows).toEqual([{ timeout: '10s', jit: 'off' }]);
  });
});

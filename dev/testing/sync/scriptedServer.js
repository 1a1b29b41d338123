import { createHash, randomUUID } from 'node:crypto';
import { applyChange } from '../../../src/domain/rowChanges';
import { getRowScopeKey, getScopeCollections } from '../../../src/domain/scopes';
import { buildCreate } from '../../api/changes.mjs';

const SERVER_TIME = '2027-05-01T08:00:00.000Z';

const getHash = value => createHash('sha1').update(JSON.stringify(value)).digest('hex');

export const createErrorResponse = (status, code, details = []) =>
  Response.json({ code, message: code, details }, { status });

/**
 * One user's view of the API, for tests of the client's reaction to exact responses. It checks no
 * permissions: a test edits the rows and decides each push result and each fault.
 */
export function createScriptedServer({ email = 'alex@gridcall.test' } = {}) {
  const user = {
    id: randomUUID(),
    email,
    displayName: 'Alex Morgan',
    homeTz: 'Europe/Berlin',
    createdAt: SERVER_TIME,
    updatedAt: SERVER_TIME,
  };
  const records = new Map([[user.id, { entity: 'user', scopeKey: 'user', row: user }]]);
  const resultsByChangeId = new Map();
  const interceptors = [];
  let tokenSerial = 0;
  let oldestValidSerial = 0;

  function storeChange(change) {
    const { entity, entityId } = change;
    const previousRow = records.get(entityId)?.row ?? null;
    const row = applyChange(previousRow, { ...change, updatedAt: SERVER_TIME }, user.id);
    if (row) {
      records.set(entityId, { entity, scopeKey: getRowScopeKey(entity, row), row });
    } else if (entity === 'event') {
      server.removeScope(`event:${entityId}`);
    } else {
      records.delete(entityId);
    }
    return row;
  }

  function listScopes() {
    const allRecords = [...records.values()];
    return [...new Set(allRecords.map(record => record.scopeKey))].map(key => {
      const rows = Object.fromEntries(
        getScopeCollections(key).map(([name, entity]) => [
          name,
          allRecords
            .filter(record => record.scopeKey === key && record.entity === entity)
            .map(record => record.row),
        ]),
      );
      return { key, version: getHash(rows), rows };
    });
  }

  function pull({ query }) {
    const scopes = listScopes();
    const manifest = Object.fromEntries(scopes.map(({ key, version }) => [key, version]));
    const response = { pulledAt: SERVER_TIME, manifestHash: getHash(manifest) };
    const isManifestKnown = query.manifestHash === response.manifestHash;
    const keys = query.scopes?.split(',') ?? (isManifestKnown ? [] : ['user']);
    return {
      ...response,
      manifest: isManifestKnown ? undefined : manifest,
      scopes: scopes.filter(({ key }) => keys.includes(key)),
    };
  }

  function getPushResult(change) {
    if (!resultsByChangeId.has(change.changeId)) {
      const result = server.decideResult(change) ?? { status: 'applied' };
      if (result.status === 'applied') {
        storeChange(change);
      }
      resultsByChangeId.set(change.changeId, { changeId: change.changeId, ...result });
    }
    return resultsByChangeId.get(change.changeId);
  }

  function issueTokens() {
    tokenSerial += 1;
    return { accessToken: `access-${tokenSerial}`, refreshToken: `refresh-${tokenSerial}` };
  }

  const handlers = {
    'POST /auth/login': () => ({ ...issueTokens(), user }),
    'POST /auth/refresh': issueTokens,
    'POST /account/password': issueTokens,
    'POST /sync/push': ({ body }) => ({ results: body.changes.map(getPushResult) }),
    'GET /sync/pull': pull,
  };

  function respond(request) {
    const isAuthorized = Number(request.accessToken?.split('-')[1]) >= oldestValidSerial;
    if (!request.route.includes('/auth/') && !isAuthorized) {
      return createErrorResponse(401, 'UNAUTHORIZED');
    }
    const handler = handlers[request.route];
    return handler ? Response.json(handler(request)) : new Response(null, { status: 204 });
  }

  const server = {
    user,
    /** Each `{ route, query, body, accessToken }` received. */
    requests: [],
    /** Replace it to return `{ status, statusCode, code }` for a change; undefined applies it. */
    decideResult: () => undefined,
    async fetch(fetchRequest) {
      const url = new URL(fetchRequest.url);
      const text = await fetchRequest.text();
      const request = {
        route: `${fetchRequest.method} ${url.pathname}`,
        query: Object.fromEntries(url.searchParams),
        body: text ? JSON.parse(text) : undefined,
        accessToken: fetchRequest.headers.get('Authorization')?.replace('Bearer ', ''),
      };
      server.requests.push(request);
      const interceptor = interceptors.find(
        ({ route, remainingCount }) => route === request.route && remainingCount > 0,
      );
      if (!interceptor) {
        return respond(request);
      }
      interceptor.remainingCount -= 1;
      return interceptor.handle({ ...request, respond: () => respond(request) });
    },
    /** Answers the next `count` requests with `handle(request)`; `request.respond()` is the default. */
    intercept(route, handle, count = 1) {
      interceptors.push({ route, handle, remainingCount: count });
    },
    clearInterceptors: () => interceptors.splice(0),
    listRequests: route => server.requests.filter(request => request.route === route),
    expireAccessTokens() {
      oldestValidSerial = tokenSerial + 1;
    },
    create: (entity, fields) => storeChange(buildCreate(entity, fields)),
    update: (entity, entityId, fields) =>
      storeChange({ entity, entityId, operation: 'update', fields }),
    delete: (entity, entityId) => storeChange({ entity, entityId, operation: 'delete' }),
    getRow: entityId => records.get(entityId)?.row,
    removeScope(scopeKey) {
      records.forEach((record, id) => record.scopeKey === scopeKey && records.delete(id));
    },
    /** Returns a team with the user's `membership`, and one published `event`. */
    createTeamWithEvent({ role = 'manager', ...eventFields } = {}) {
      const team = server.create('team', {
        name: 'Nordkamm Racing',
        colour: '#E8442E',
        createdBy: user.id,
        createdAt: SERVER_TIME,
      });
      const membership = server.create('membership', {
        teamId: team.id,
        userId: user.id,
        displayName: user.displayName,
        inviteEmail: user.email,
        status: 'active',
        role,
      });
      const event = server.create('event', { teamId: team.id, ...eventFields });
      return { team, membership, event };
    },
  };
  return server;
}

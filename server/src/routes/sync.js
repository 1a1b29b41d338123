import { ENTITIES } from '../entities.js';
import {
  changeSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../schemas/sync.js';
import { pullScopes } from '../services/pullService.js';
import { pushChanges } from '../services/pushService.js';

export const syncRoutes = [
  {
    method: 'post',
    path: '/sync/push',
    operationId: 'pushChanges',
    summary: 'Apply queued changes in order, each at most once',
    rateLimit: 'sync',
    body: pushRequestSchema,
    response: { status: 200, schema: pushResponseSchema },
    components: [changeSchema, ...Object.values(ENTITIES).map(entity => entity.schemas.fields)],
    handle: ({ userId, body }, context) => pushChanges(context, userId, body),
  },
  {
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullScopes',
    summary: 'Return the manifest and one page of scopes',
    rateLimit: 'sync',
    query: pullQuerySchema,
    response: { status: 200, schema: pullResponseSchema },
    handle: ({ userId, query }, context) => pullScopes(context, userId, query),
  },
];

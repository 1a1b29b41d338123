import openApiDocument from '../../server/openapi.json';

/** Every operation of openapi.json. `name` is a method and a path: 'POST /teams/{teamId}/leave'. */
export const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { requestBody, responses, security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    pathPattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    bodySchemaName: requestBody?.content['application/json'].schema.$ref.split('/').at(-1),
    isPublic: !(security ?? openApiDocument.security)?.length,
    statuses: Object.keys(responses).map(Number),
  })),
);

export function findRoute(method, pathname) {
  return ROUTES.find(route => route.method === method && route.pathPattern.test(pathname));
}

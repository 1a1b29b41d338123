import { readFileSync } from 'node:fs';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url)),
);

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({ method, path, operationId })),
);

import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/routes/createOpenApiDocument.js';
import { routes } from '../src/routes/index.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);

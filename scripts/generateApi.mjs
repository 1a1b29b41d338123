// Writes src/api/generated/ from server/openapi.json. With --check, writes nothing and exits with
// status 1 if a generated file is stale.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseSchema } from 'json-schema-to-zod';
import openapiTypescript, { astToString } from 'openapi-typescript';
import prettier from 'prettier';

const DOCUMENT_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const FORMAT_EXPRESSIONS = {
  date: 'z.iso.date()',
  'date-time': 'z.iso.datetime()',
  email: 'z.string().trim().check(z.email())',
  uuid: 'z.uuid()',
};

const getComponentName = reference => reference.split('/').at(-1);
const getSchemaName = name => `${name[0].toLowerCase()}${name.slice(1)}Schema`;

function convertString({ format, pattern, minLength, maxLength }, path) {
  // The server trims every length-limited text except passwords.
  const isTrimmed = maxLength !== undefined && !path.some(name => /password/i.test(name));
  const patternCheck = pattern ? `.regex(new RegExp(${JSON.stringify(pattern)}))` : '';
  const expression =
    FORMAT_EXPRESSIONS[format] ?? `z.string()${isTrimmed ? '.trim()' : ''}${patternCheck}`;
  return minLength === undefined && maxLength === undefined
    ? expression
    : `limitCodePoints(${expression}, ${JSON.stringify({ minLength, maxLength })})`;
}

/** Returns the zod expression for `schema`, and calls `onReference` with each component it uses. */
function convertSchema(schema, onReference) {
  const parserOverride = (node, references) => {
    if (node.$ref) {
      onReference(getComponentName(node.$ref));
      return getSchemaName(getComponentName(node.$ref));
    }
    if (node.type === 'string' && !node.enum && node.const === undefined) {
      return convertString(node, references.path);
    }
    if (Array.isArray(node.type) && node.type.length === 2 && node.type.includes('null')) {
      const type = node.type.find(name => name !== 'null');
      const nonNullNode = { ...node, type, enum: node.enum?.filter(value => value !== null) };
      return `${parseSchema(nonNullNode, references, true)}.nullable()`;
    }
    if (node.additionalProperties === false) {
      // An installed app must accept the fields that a later server adds.
      return parseSchema({ ...node, additionalProperties: undefined }, references, true);
    }
    return undefined;
  };
  const options = { parserOverride, withoutDescribes: true, zodVersion: 4 };
  return parseSchema(schema, { ...options, seen: new Map(), path: [] });
}

function generateSchemas(document) {
  // Insertion order puts each component after those that it references.
  const declarations = new Map();
  function declareComponent(name) {
    if (!declarations.has(name)) {
      const expression = convertSchema(document.components.schemas[name], declareComponent);
      declarations.set(name, `export const ${getSchemaName(name)} = ${expression};`);
    }
  }
  Object.keys(document.components.schemas).forEach(declareComponent);

  const successResponses = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses }]) => {
      const status = Object.keys(responses).find(code => code.startsWith('2'));
      const schema = responses[status].content?.['application/json'].schema;
      const expression = schema ? convertSchema(schema, declareComponent) : 'null';
      return `'${method.toUpperCase()} ${path}': { status: ${status}, schema: ${expression} },`;
    }),
  );
  return [
    "import { z } from 'zod';\nimport { limitCodePoints } from '../limitCodePoints.js';",
    ...declarations.values(),
    `export const successResponses = {\n${successResponses.join('\n')}\n};`,
  ].join('\n\n');
}

const document = JSON.parse(await readFile(DOCUMENT_URL, 'utf8'));
const sources = {
  'schemas.js': generateSchemas(document),
  'types.d.ts': astToString(await openapiTypescript(document)),
};

await mkdir(OUTPUT_DIRECTORY_URL, { recursive: true });
for (const [fileName, source] of Object.entries(sources)) {
  const filepath = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY_URL));
  const options = await prettier.resolveConfig(filepath);
  const content = await prettier.format(HEADER + source, { ...options, filepath });
  if (!process.argv.includes('--check')) {
    await writeFile(filepath, content);
  } else if (content !== (await readFile(filepath, 'utf8'))) {
    console.error(`src/api/generated/${fileName} is stale. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}

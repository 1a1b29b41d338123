import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from './i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const translation = i18n.getResourceBundle('en', 'translation');
const KEY_LITERAL = new RegExp(
  String.raw`(['\`])((?:${Object.keys(translation).join('|')})\.(?:[\w.]|\$\{[^}]*\})+)\1`,
  'g',
);

/** The key of each string or array under `node`, without its plural or context suffix. */
function listDefinedKeys(node, parentKeys = []) {
  if (typeof node === 'string' || Array.isArray(node)) {
    return [parentKeys.join('.').replace(/_[a-z]\w*$/, '')];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listDefinedKeys(child, [...parentKeys, key]),
  );
}

/** Each string or template literal in the app's source that starts with a namespace. */
function listKeyLiterals() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .map(source => source.replace(/^\s*(\/\/|\/?\*).*$/gm, ''))
    .flatMap(source => [...source.matchAll(KEY_LITERAL)].map(match => match[2]));
}

/** A placeholder stands for one key segment. A constant literal can name a whole object. */
function createKeyPattern(literal) {
  const parts = literal.split(/\$\{[^}]*\}/).map(part => part.replaceAll('.', '\\.'));
  return new RegExp(parts.length > 1 ? `^${parts.join('\\w+')}$` : `^${parts[0]}(\\.|$)`);
}

const definedKeys = [...new Set(listDefinedKeys(translation))];
const keyLiterals = [...new Set(listKeyLiterals())];

test('every key that the source names is defined', () => {
  const undefinedLiterals = keyLiterals.filter(literal => {
    const pattern = createKeyPattern(literal);
    return !definedKeys.some(key => pattern.test(key));
  });
  expect(undefinedLiterals).toEqual([]);
});

test('every defined key is named in the source', () => {
  const patterns = keyLiterals.map(createKeyPattern);
  const unusedKeys = definedKeys.filter(key => !patterns.some(pattern => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});

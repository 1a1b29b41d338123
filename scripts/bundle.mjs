// Builds both release bundles into build/, compiles them to Hermes bytecode and checks their content.
// Arguments go to `react-native bundle`, for example `npm run bundle -- --max-workers 2`.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { getTestEmail, TEST_PASSWORD } from '../dev/testLogins.mjs';
import { runReactNative } from './runReactNative.mjs';

const BYTECODE_BUDGET_MB = 6;
const BYTES_PER_MB = 1_000_000;
const TOOLING_PATH_PATTERN = /^(bench|dev|e2e|scripts|server)\/|^src\/.*\.test\.jsx?$/;
const TEST_LOGIN_VALUES = [TEST_PASSWORD, getTestEmail('')];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runReactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    // As in the native builds, which leave minification to hermesc.
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.dirname(bundlePath)],
    ...process.argv.slice(2),
  );
}

function checkBundleContent(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  assert.ok(modulePaths.includes('src/App.jsx'), `${bundlePath}.map does not list src/App.jsx`);
  const toolingPaths = modulePaths.filter(modulePath => TOOLING_PATH_PATTERN.test(modulePath));
  assert.deepEqual(toolingPaths, [], `${bundlePath} contains development modules`);

  const code = readFileSync(bundlePath, 'utf8');
  const leakedValues = TEST_LOGIN_VALUES.filter(value => code.includes(value));
  assert.deepEqual(leakedValues, [], `${bundlePath} contains a test login`);
}

async function compileBytecode(bundlePath) {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await promisify(execFile)(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size / BYTES_PER_MB;
}

// hermesc uses one core, so it compiles one bundle while Metro builds the next.
const compilations = ['android', 'ios'].map(platform => {
  const bundlePath = `build/${platform}/index.bundle`;
  buildBundle(platform, bundlePath);
  checkBundleContent(bundlePath);
  return { platform, sizePromise: compileBytecode(bundlePath) };
});

for (const { platform, sizePromise } of compilations) {
  const sizeMb = await sizePromise;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode (budget ${BYTECODE_BUDGET_MB} MB)`);
  assert.ok(sizeMb <= BYTECODE_BUDGET_MB, `The ${platform} bytecode exceeds its budget`);
}

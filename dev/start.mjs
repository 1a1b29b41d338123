// `npm run dev`. With `-- --reset`, the development database is dropped and seeded again.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLocalDate } from '../src/domain/time.js';
import { migrateDatabase, startApiProcess } from './apiProcess.mjs';
import { seedDemo } from './demo/seedDemo.mjs';
import { VENUES } from './demo/venues.mjs';
import { startMailSink } from './mailSink.mjs';
import { ROOT_DIRECTORY } from './paths.cjs';
import { DATABASE_URL, prepareDevelopmentDatabase, queryAsOwner } from './postgres.mjs';
import { exitWithMessage, requirePostgres, requireServerPackages } from './prerequisites.mjs';
import { startPreviewServer, watchPreview } from './previewServer.mjs';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from './testLogins.mjs';

const API_PORT = Number(process.env.PORT ?? 3000);
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const PREVIEW_PORT = 5173;
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

function startMetro() {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native');
  const metro = spawn(cliPath, ['start', '--no-interactive', '--port', METRO_PORT], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  metro.once('exit', () => console.error('Metro stopped. The preview and the API do not need it.'));
}

async function seedDemoIfMissing(backend) {
  const rows = await queryAsOwner(DATABASE_URL, 'SELECT 1 FROM users LIMIT 1');
  if (rows.length === 0) {
    await seedDemo(backend, { today: getLocalDate(new Date().toISOString(), VENUES.spa.venueTz) });
  }
}

function printSummary({ previewUrl, apiUrl }) {
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([personKey, description]) => `  ${getTestEmail(personKey).padEnd(26)} ${description}`,
  );
  console.log(`
Preview  ${previewUrl}  (reload it after an edit)
API      ${apiUrl}
Metro    http://localhost:${METRO_PORT}

Test logins, all with the password ${TEST_PASSWORD}
${loginLines.join('\n')}

Mail and codes appear here. Ctrl-C stops everything.
\`npm run dev -- --reset\` erases the development database and seeds it again for today.`);
}

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });

// The child processes are stopped by 'exit' listeners, which a signal alone would not run.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit(0));
}

requireServerPackages();
await requirePostgres();

console.log('Preparing the database…');
await prepareDevelopmentDatabase({ isReset: options.reset });
await migrateDatabase(DATABASE_URL);

let isMailPrinted = false;
const mailSink = await startMailSink({
  onMessage: ({ to, subject, code }) =>
    isMailPrinted && console.log(`Mail to ${to}: ${subject}${code ? ` (code ${code})` : ''}`),
});
const api = await startApiProcess({
  databaseUrl: DATABASE_URL,
  smtpUrl: mailSink.url,
  port: API_PORT,
}).catch(() => exitWithMessage(`The API did not start. If port ${API_PORT} is in use, set PORT.`));
api.exitPromise.then(() => console.error('The API stopped. The preview now shows cached data.'));

await seedDemoIfMissing({ apiUrl: api.url, fetch, mailSink });

console.log('Building the preview…');
startMetro();
await watchPreview(PREVIEW_DIRECTORY);
const preview = await startPreviewServer({
  outputDirectory: PREVIEW_DIRECTORY,
  apiUrl: api.url,
  port: PREVIEW_PORT,
});
isMailPrinted = true;
printSummary({ previewUrl: preview.url, apiUrl: api.url });

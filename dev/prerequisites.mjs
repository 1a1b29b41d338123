import { existsSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './paths.cjs';
import { DATABASE_URL, queryMaintenanceDatabase } from './postgres.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/express'))) {
    exitWithMessage("The server's packages are missing: run `npm ci --prefix server`.");
  }
}

export async function requirePostgres() {
  if (!URL.canParse(DATABASE_URL)) {
    exitWithMessage('DATABASE_URL must have the form postgres://user:password@host:5432/database.');
  }
  try {
    await queryMaintenanceDatabase('SELECT 1');
  } catch (error) {
    exitWithMessage(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  }
}

/** Returns the path of the Chromium executable. */
export function requireChromium() {
  const pathDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap(name => pathDirectories.map(directory => path.join(directory, name)));
  return (
    candidatePaths.find(existsSync) ??
    exitWithMessage('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.')
  );
}

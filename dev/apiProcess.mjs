import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './paths.cjs';

// Shared by every server that this process starts. Clients of an earlier run refresh their tokens.
const JWT_SECRET = randomBytes(32).toString('base64url');
const PROBLEM_LOG_PATTERN = /"level":(50|60|"error"|"fatal")/;

export async function migrateDatabase(databaseUrl) {
  await promisify(execFile)(process.execPath, ['src/migrate.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/**
 * Starts the real server as a child process and resolves once it listens. Port 0 is any free port.
 * Its error logs go to stderr. `stop('SIGKILL')` skips the graceful shutdown.
 */
export async function startApiProcess({ databaseUrl, smtpUrl, port = 0 }) {
  const child = spawn(process.execPath, ['src/server.js'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET,
      LOG_LEVEL: 'info',
      MAIL_FROM: 'Gridcall <hello@gridcall.test>',
      PORT: String(port),
      SMTP_URL: smtpUrl,
    },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitPromise = once(child, 'exit').finally(() => process.off('exit', killChild));

  const listeningPort = await new Promise((resolve, reject) => {
    exitPromise.then(([exitCode]) => reject(new Error(`The API exited with code ${exitCode}.`)));
    createInterface({ input: child.stdout }).on('line', line => {
      if (line.includes('Server listening')) {
        resolve(JSON.parse(line).port);
      } else if (PROBLEM_LOG_PATTERN.test(line)) {
        process.stderr.write(`[api] ${line}\n`);
      }
    });
  });

  return {
    url: `http://127.0.0.1:${listeningPort}`,
    port: listeningPort,
    pid: child.pid,
    exitPromise,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitPromise;
    },
  };
}

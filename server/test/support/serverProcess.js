import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { buildEnvironment } from './server.js';
import { waitUntil } from './waitUntil.js';

/** Runs a script of src/ as production does. `output` collects stdout and stderr. */
export function spawnScript(fileName, environmentOverrides) {
  const scriptPath = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [scriptPath], {
    env: buildEnvironment(environmentOverrides),
  });
  const script = {
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    /** Sends SIGTERM, and resolves with the exit code. */
    stop() {
      child.kill('SIGTERM');
      return script.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      script.output += chunk;
    });
  }
  return script;
}

/** Starts src/server.js on a free port, and adds `url` to the result of `spawnScript`. */
export async function startServerProcess(environmentOverrides) {
  const script = spawnScript('server.js', environmentOverrides);
  const port = await waitUntil(() => {
    const match = /"port":(\d+),"msg":"Server listening"/.exec(script.output);
    if (!match) throw new Error(`The server is not listening. Output: ${script.output}`);
    return match[1];
  }).catch(async error => {
    await script.stop();
    throw error;
  });
  return Object.assign(script, { url: `http://127.0.0.1:${port}` });
}

import { execFileSync } from 'node:child_process';

/** Runs React Native's CLI in the working directory and returns its standard output. */
export function runReactNative(...cliArguments) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Starts the Expo CLI. Duemap uses none of Expo's hosted services, so the CLI runs offline. */
export function spawnExpo(
  cliArguments: string[],
  projectDirectory: string,
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
    },
  });
}

/** Sends the CLI's output to stderr, so that the caller's stdout stays machine-readable. */
export async function runExpo(cliArguments: string[], projectDirectory: string): Promise<void> {
  // Metro leaves a core free by default, which on two cores leaves it a single worker.
  const expo = spawnExpo(
    [...cliArguments, '--max-workers', String(availableParallelism())],
    projectDirectory,
    ['ignore', process.stderr, process.stderr],
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
  }
}

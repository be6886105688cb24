import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { bundleFunctions } from '../../functions/bundleFunctions';
import { PORTS, PROJECT_ID } from './addresses';
import { NO_METADATA_SERVER } from './adminApp';

const READY_MESSAGE = 'Running script';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const RUN_DIRECTORY = path.join(__dirname, 'dist', String(PORTS.controls));
const LOG_FILE = path.join(RUN_DIRECTORY, 'emulators.log');
const POLL_INTERVAL_MS = 200;

const CLI_ARGUMENTS = [
  'emulators:exec',
  '--only=auth,firestore,functions',
  `--project=${PROJECT_ID}`,
  // This script ends with its input, so the emulators stop even when this process is killed.
  'node --eval "process.stdin.resume()"',
];

const CLI_ENVIRONMENT = {
  ...NO_METADATA_SERVER,
  NO_UPDATE_NOTIFIER: '1',
  // In seconds. A busy computer exceeds the default of 10.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

/** firebase.json takes no variables and no path outside its directory, so it is generated. */
async function writeRunDirectory(host: string): Promise<void> {
  const entryFile = path.join(__dirname, 'functionsEntry.ts');
  await bundleFunctions(entryFile, path.join(RUN_DIRECTORY, 'functions'));
  await copyFile(
    path.join(__dirname, '../../firestore.rules'),
    path.join(RUN_DIRECTORY, 'firestore.rules'),
  );
  const config = {
    functions: { source: 'functions' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
      functions: { host, port: PORTS.functions },
      hub: { port: PORTS.hub },
      logging: { port: PORTS.logging },
      eventarc: { port: PORTS.eventarc },
      tasks: { port: PORTS.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(RUN_DIRECTORY, 'firebase.json'), JSON.stringify(config));
}

/** Resolves to `false` if the CLI exits first or cannot load the functions. */
async function waitUntilReady(cli: ChildProcess): Promise<boolean> {
  while (cli.exitCode === null && cli.signalCode === null) {
    const log = await readFile(LOG_FILE, 'utf8');
    if (log.includes(READY_MESSAGE)) return !log.includes(LOAD_FAILURE_MESSAGE);
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts Auth, Firestore and Functions with empty data. */
export async function startEmulators(hosts: {
  listenHost: string;
  connectHost: string;
}): Promise<{ stop(): Promise<void> }> {
  await writeRunDirectory(hosts.listenHost);
  const logDescriptor = openSync(LOG_FILE, 'w');
  const cli = spawn('firebase', CLI_ARGUMENTS, {
    cwd: RUN_DIRECTORY,
    env: { ...process.env, ...CLI_ENVIRONMENT, DEV_BACKEND_HOST: hosts.connectHost },
    stdio: ['pipe', logDescriptor, logDescriptor],
    // A signal to this process's group would end the CLI before it has stopped Java.
    detached: true,
  });
  closeSync(logDescriptor);
  // A missing Java is reported by the CLI itself.
  await once(cli, 'spawn').catch((cause: unknown) => {
    throw new Error('The emulators need the Firebase CLI 14 (`firebase`) on PATH.', { cause });
  });
  const exit = once(cli, 'exit');

  async function stop(): Promise<void> {
    cli.stdin?.destroy();
    await exit;
  }

  if (await waitUntilReady(cli)) return { stop };
  await stop();
  throw new Error(`The Firebase emulators did not start:\n${await readFile(LOG_FILE, 'utf8')}`);
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../../functions/bundleFunctions';
import { PORTS, PROJECT_ID } from './addresses';
import { NO_METADATA_SERVER } from './adminApp';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const RUN_DIRECTORY = path.join(__dirname, 'dist', String(PORTS.controls));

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

/** Starts Auth, Firestore and Functions with empty data. Their log is in `RUN_DIRECTORY`. */
export async function startEmulators(hosts: {
  listenHost: string;
  connectHost: string;
}): Promise<{ stop(): Promise<void> }> {
  await writeRunDirectory(hosts.listenHost);
  const child = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: RUN_DIRECTORY,
      env: { ...process.env, ...CLI_ENVIRONMENT, DEV_BACKEND_HOST: hosts.connectHost },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Ctrl+C must reach the CLI once, through `stop`: a second signal makes it orphan Java.
      detached: true,
    },
  );
  // A missing Java is reported by the CLI itself.
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error('The emulators need the Firebase CLI 14 (`firebase`) on PATH.', { cause });
  });
  const exit = once(child, 'exit');
  const interrupt = (): void => void child.kill('SIGINT');
  process.once('exit', interrupt);

  async function stop(): Promise<void> {
    process.off('exit', interrupt);
    interrupt();
    await exit;
  }

  let output = '';
  await new Promise<void>((resolve) => {
    function collectOutput(chunk: Buffer): void {
      if (output.includes(READY_MESSAGE)) return;
      output += chunk.toString();
      if (output.includes(READY_MESSAGE)) resolve();
    }
    child.stdout.on('data', collectOutput);
    child.stderr.on('data', collectOutput);
    child.once('close', resolve);
  });
  if (!output.includes(READY_MESSAGE) || output.includes(LOAD_FAILURE_MESSAGE)) {
    await stop();
    throw new Error(`The Firebase emulators did not start:\n${output}`);
  }
  return { stop };
}

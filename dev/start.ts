// `npm run dev`: the local backend and Expo. With --lan the backend also accepts phones.
import { once } from 'node:events';
import { DEV_DIRECTORY, spawnExpo } from '../scripts/expoCli';
import { LOOPBACK_HOST } from './backend/addresses';
import { startBackend, type Backend } from './backend/startBackend';

const ALL_INTERFACES = '0.0.0.0';

async function tryStartBackend(host: string): Promise<Backend | null> {
  console.log('Starting the Firebase emulators and seeding the feed…');
  try {
    return await startBackend({ host });
  } catch (error) {
    console.warn(`The backend did not start, so online features stay offline. ${String(error)}`);
    return null;
  }
}

async function startDevelopment(): Promise<void> {
  const cliArguments = process.argv.slice(2);
  const interruption = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const backend = await tryStartBackend(
    cliArguments.includes('--lan') ? ALL_INTERFACES : LOOPBACK_HOST,
  );

  // Offline mode already serves the local network, and rejects the --lan flag.
  const expo = spawnExpo(
    ['start', ...cliArguments.filter((name) => name !== '--lan')],
    DEV_DIRECTORY,
  );
  await Promise.race([interruption, once(expo, 'exit')]);
  expo.kill();
  await backend?.stop();
  process.exit(expo.exitCode ?? 0);
}

void startDevelopment();

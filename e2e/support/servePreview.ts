// Serves a production-mode export of the browser preview, with the local backend behind it.
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '@dev/backend/addresses';
import { startBackend } from '@dev/backend/startBackend';
import { DEV_DIRECTORY, runExpo } from '../../scripts/expoCli';

async function servePreview(port: number): Promise<void> {
  await runExpo(['export', '--platform', 'web'], DEV_DIRECTORY);
  const backend = await startBackend({ runsSchedules: false });
  process.on('SIGTERM', () => void backend.stop().then(() => process.exit()));
  createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true })).listen(
    port,
    LOOPBACK_HOST,
  );
}

void servePreview(Number(process.argv[2]));

// Runs the backend without the app: `npx tsx dev/backend/serve.ts`.
import { getControlsUrl, LOOPBACK_HOST } from './addresses';
import { startBackend } from './startBackend';

async function main(): Promise<void> {
  const startup = startBackend();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void startup.then((backend) => backend.stop()));
  }
  await startup;
  console.log(`Backend ready. Received mail: ${getControlsUrl(LOOPBACK_HOST)}/mail`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

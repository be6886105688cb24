import { startBackend } from '../../../dev/backend/startBackend';

export default async function globalSetup() {
  globalThis.backend = await startBackend({ runsSchedules: false });
}

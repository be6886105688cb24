import { randomUUID } from 'node:crypto';
import { initializeApp, type App } from 'firebase-admin/app';
import { PORTS, PROJECT_ID } from './addresses';

/** Without this, Google's libraries look for credentials at a cloud metadata server. */
export const NO_METADATA_SERVER = { METADATA_SERVER_DETECTION: 'none' };

/** Points this process's Admin SDK at the emulators, which only the environment can do. */
export function createAdminApp(host: string): App {
  Object.assign(process.env, NO_METADATA_SERVER, {
    FIRESTORE_EMULATOR_HOST: `${host}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${PORTS.auth}`,
  });
  return initializeApp({ projectId: PROJECT_ID }, randomUUID());
}

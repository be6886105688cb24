import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createServerClient } from '@/services/device/server/createServerClient';
import { getEmulatorConfig, LOOPBACK_HOST } from '@dev/backend/addresses';
import { createBackendControls } from '@dev/backend/controls';
import { createEmulatorConnection } from '@dev/backend/emulatorConnection';

export const controls = createBackendControls();

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The app's real client, as on a freshly installed phone. */
export function createClient(connectionOverrides = {}) {
  const connection = createEmulatorConnection({
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return {
    ...createServerClient({ ...connection, ...connectionOverrides }),
    getIdToken: () => connection.auth.currentUser.getIdToken(),
  };
}

export async function signIn(client, email) {
  await client.requestSignInCode({ email, language: 'en' });
  return client.verifySignInCode({ email, code: await controls.findSignInCode(email) });
}

export function fetchFunction(path, init) {
  return fetch(`${getEmulatorConfig(LOOPBACK_HOST).functionsUrl}/${path}`, init);
}

export function postToFunction(name, body, idToken) {
  return fetchFunction(name, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
}

import type { ServerConfig } from '../../src/services/device/server/connection';

export const LOOPBACK_HOST = '127.0.0.1';

/** The `demo-` prefix keeps the emulators from reaching any real Firebase project. */
export const PROJECT_ID = 'demo-duemap';

/** Shifts every port, so that several checkouts can run side by side. */
const FIRST_PORT = 9400 + Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const PORTS = {
  controls: FIRST_PORT,
  auth: FIRST_PORT + 1,
  firestore: FIRST_PORT + 2,
  functions: FIRST_PORT + 3,
  smtp: FIRST_PORT + 4,
  firestoreWebSocket: FIRST_PORT + 5,
  hub: FIRST_PORT + 6,
  logging: FIRST_PORT + 7,
  eventarc: FIRST_PORT + 8,
  tasks: FIRST_PORT + 9,
};

export function getEmulatorConfig(host: string): ServerConfig {
  return {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    functionsUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
  };
}

export function getControlsUrl(host: string): string {
  return `http://${host}:${PORTS.controls}`;
}

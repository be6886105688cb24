import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import {
  createServerConnection,
  type ServerConnection,
} from '../../src/services/device/server/connection';
import { getEmulatorConfig, PORTS } from './addresses';

export function createEmulatorConnection(options: {
  host: string;
  persistence: Persistence;
  /** Tells the connections of one process apart. */
  appName?: string;
}): ServerConnection {
  const { host, persistence, appName } = options;
  const connection = createServerConnection(getEmulatorConfig(host), persistence, appName);
  connectAuthEmulator(connection.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, PORTS.firestore);
  return connection;
}

import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence, type User } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { ServerError } from '@/services/server';

export interface ServerConfig {
  apiKey: string;
  projectId: string;
  /** The URL to which a function's name is appended, with no trailing slash. */
  functionsUrl: string;
}

export interface ServerConnection {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
}

export function createServerConnection(
  { functionsUrl, ...options }: ServerConfig,
  persistence: Persistence,
  appName?: string,
): ServerConnection {
  const app = initializeApp(options, appName);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functionsUrl };
}

export async function getCurrentUser({ auth }: ServerConnection): Promise<User | null> {
  await auth.authStateReady();
  return auth.currentUser;
}

export async function requireUser(connection: ServerConnection): Promise<User> {
  const user = await getCurrentUser(connection);
  if (!user) throw new ServerError('unauthenticated');
  return user;
}

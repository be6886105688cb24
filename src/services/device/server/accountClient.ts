import {
  CLIENT_PATHS,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getActiveEntitlement,
  reminderUploadResultSchema,
  signInResultSchema,
} from '@duemap/contracts';
import { signInAnonymously, signInWithCustomToken, type User } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { ServerError, type AccountClient, type Session } from '@/services/server';
import { getCurrentUser, type ServerConnection } from './connection';
import { fetchJson, runRequest } from './requests';

function toSession(user: User): Session {
  return { userId: user.uid, email: user.emailVerified ? user.email : null };
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ServerError && error.kind === 'unauthenticated';
}

export function createAccountClient(getConnection: () => ServerConnection): AccountClient {
  let anonymousSignIn: Promise<User> | null = null;

  async function callFunction(name: string, body: object): Promise<unknown> {
    const connection = getConnection();
    try {
      return await runRequest(async (signal) => {
        const idToken = await (await getCurrentUser(connection))?.getIdToken();
        return fetchJson(`${connection.functionsUrl}/${name}`, {
          signal,
          method: 'POST',
          headers: {
            'Content-Type': 'application/json',
            ...(idToken && { Authorization: `Bearer ${idToken}` }),
          },
          body: JSON.stringify(body),
        });
      });
    } catch (error) {
      // The account was deleted or disabled, so the stored session can never work again.
      if (isUnauthenticated(error)) await connection.auth.signOut();
      throw error;
    }
  }

  /** Concurrent callers share one sign-in; two would create two accounts. */
  function startAnonymousSession(): Promise<User> {
    anonymousSignIn ??= signInAnonymously(getConnection().auth)
      .then(({ user }) => user)
      .finally(() => {
        anonymousSignIn = null;
      });
    return anonymousSignIn;
  }

  const signOut = (): Promise<void> => runRequest(() => getConnection().auth.signOut());

  return {
    getSession: () =>
      runRequest(async () => {
        const user = await getCurrentUser(getConnection());
        return user && toSession(user);
      }),
    ensureSession: () =>
      runRequest(async () =>
        toSession((await getCurrentUser(getConnection())) ?? (await startAnonymousSession())),
      ),
    async requestSignInCode(request) {
      await callFunction('requestSignInCode', request);
    },
    async verifySignInCode(attempt) {
      const result = await callFunction('verifySignInCode', attempt);
      return runRequest(async () => {
        const { customToken } = signInResultSchema.parse(result);
        return toSession((await signInWithCustomToken(getConnection().auth, customToken)).user);
      });
    },
    signOut,
    async deleteAccount() {
      if (!(await runRequest(() => getCurrentUser(getConnection())))) return;
      await callFunction('deleteAccount', {}).catch((error: unknown) => {
        // A retry after a lost response finds the account already deleted.
        if (!isUnauthenticated(error)) throw error;
      });
      await signOut();
    },
    getEntitlement: () =>
      runRequest(async () => {
        const connection = getConnection();
        const user = await getCurrentUser(connection);
        if (!user) return FREE_ENTITLEMENT;
        const stored = await getDoc(doc(connection.firestore, CLIENT_PATHS.entitlement(user.uid)));
        return getActiveEntitlement(entitlementSchema.optional().parse(stored.data()), Date.now());
      }),
    submitReceipt: (receipt) =>
      runRequest(async () =>
        entitlementSchema.parse(await callFunction('submitReceipt', { receipt })),
      ),
    replaceReminderRows: (upload) =>
      runRequest(async () =>
        reminderUploadResultSchema.parse(await callFunction('replaceReminderRows', upload)),
      ),
  };
}

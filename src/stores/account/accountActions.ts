import type { SignInAttempt } from '@duemap/contracts';
import type { Stores } from '@/stores/createStores';
import { withdrawServerAlerts } from '@/stores/deals/serverAlerts';
import { clearAccountState, refreshSession } from './session';
import { uploadReminderRows } from './uploadReminderRows';

export function requestSignInCode({ services, settings }: Stores, email: string): Promise<void> {
  return services.server.requestSignInCode({ email, language: settings.getState().language });
}

/** Signing in again with the same address also undoes an unsubscribe. */
export async function signIn(stores: Stores, attempt: SignInAttempt): Promise<void> {
  await stores.account.runExclusively(async () => {
    await stores.services.server.verifySignInCode(attempt);
    await stores.account.saveUploadRecord(null);
    await refreshSession(stores);
  });
  await uploadReminderRows(stores);
}

/** Rejects while the server is unreachable, because the mail would go on with no way to stop it. */
export function signOut(stores: Stores): Promise<void> {
  const { account, settings, services } = stores;
  return account.runExclusively(async () => {
    const { language, region, privacyMode } = settings.getState();
    await account.saveUploadRecord(null);
    try {
      await services.server.replaceReminderRows({ language, region, privacyMode, rows: [] });
      await withdrawServerAlerts(stores);
    } catch (error) {
      // A session that has already ended leaves nothing to withdraw.
      if (await services.server.getSession()) {
        account.setState({ isUploadPending: true });
        throw error;
      }
    }
    await services.server.signOut();
    await clearAccountState(stores);
  });
}

/** Deletes everything on the server. The records on the device stay. */
export function deleteAccount(stores: Stores): Promise<void> {
  return stores.account.runExclusively(async () => {
    await stores.services.server.deleteAccount();
    // The opt-in would otherwise upload the targets again under a new anonymous account.
    await stores.settings.update({ serverPriceAlerts: false });
    await clearAccountState(stores);
  });
}

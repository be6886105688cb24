import type { Stores } from '@/stores/createStores';
import { showToast } from '@/stores/toasts/toastStore';

/** On a device whose passcode was removed, this opens the app and turns App Lock off. */
export async function unlockApp(stores: Stores): Promise<void> {
  const { services, i18n } = stores;
  const result = await services.deviceLock.authenticate(i18n.t('privacy:lock.prompt'));
  if (result === 'failed') return;
  stores.lock.setState({ isLocked: false });
  if (result === 'success') return;
  await stores.settings.update({ appLock: false });
  showToast(stores, { message: i18n.t('privacy:lock.turnedOff'), tone: 'info' });
}

/** Changes nothing when authentication fails. */
export async function setAppLock(stores: Stores, isEnabled: boolean): Promise<void> {
  const result = await stores.services.deviceLock.authenticate(
    stores.i18n.t('privacy:lock.confirmPrompt'),
  );
  if (result === 'failed') return;
  await stores.settings.update({ appLock: isEnabled && result === 'success' });
}

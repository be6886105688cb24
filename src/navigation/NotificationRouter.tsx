import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import type { NotificationResponse } from '@/services/push';
import { waitUntilUnlocked } from '@/stores/lock/lockStore';
import { markDueItemPaid } from '@/stores/reminders/markDueItemPaid';
import { showErrorToast } from '@/stores/toasts/toastStore';
import { getLinkAction } from './linking';

/** Opens what a tapped notification links to, and runs its action, once the app is unlocked. */
export function NotificationRouter(): null {
  const stores = useStores();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function handleResponse({ url, action, dueItemId }: NotificationResponse): Promise<void> {
      await waitUntilUnlocked(stores);
      const linkAction = getLinkAction(url);
      if (linkAction) navigation.dispatch(linkAction);
      if (action === 'markPaid' && dueItemId) await markDueItemPaid(stores, dueItemId);
    }

    return stores.services.push.onResponse((response) => {
      handleResponse(response).catch((error: unknown) => showErrorToast(stores, error));
    });
  }, [stores, navigation]);

  return null;
}

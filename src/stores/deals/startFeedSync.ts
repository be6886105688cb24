import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';
import { refreshFeed } from './refreshFeed';
import { syncServerAlerts } from './serverAlerts';

/** The opt-in, the push registration's fields, and the address that changes with the session. */
const UPLOAD_SETTINGS = ['serverPriceAlerts', 'language', 'privacyMode', 'email'] as const;

/** Keeps the feed and the uploaded targets current. Returns the function that stops it. */
export function startFeedSync(stores: Stores): () => void {
  const { services, settings, deals } = stores;
  const refresh = (): void => void refreshFeed(stores);
  const upload = (): void => void syncServerAlerts(stores);

  const stopFunctions = [
    services.activity.onForeground(refresh),
    services.activity.onReconnect(refresh),
    deals.watches.subscribe(upload),
    settings.subscribe((current, previous) => {
      if (current.region !== previous.region) refresh();
      if (UPLOAD_SETTINGS.some((key) => current[key] !== previous[key])) upload();
    }),
  ];
  refresh();
  return combineStopFunctions(stopFunctions);
}

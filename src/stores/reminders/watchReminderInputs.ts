import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';

/** Lets the tap that caused a change render first, and joins the changes of one action. */
const CHANGE_DELAY_MS = 150;

/** React Native reports no event for a change of time zone. */
const TIME_ZONE_POLL_INTERVAL_MS = 60_000;

const WATCHED_SETTINGS = ['language', 'region', 'privacyMode', 'tier', 'email'] as const;

/**
 * Calls `listener` shortly after the start, and after anything that can change what a reminder says
 * or when it fires. Returns the function that stops it.
 */
export function watchReminderInputs(stores: Stores, listener: () => void): () => void {
  const { reminders, cards, loans, subscriptions, rewards, today, settings, services } = stores;
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let timeZoneOffset = services.clock.now().getTimezoneOffset();

  function reportChange(): void {
    clearTimeout(delayTimer);
    delayTimer = setTimeout(listener, CHANGE_DELAY_MS);
  }

  const pollTimer = setInterval(() => {
    const previousOffset = timeZoneOffset;
    timeZoneOffset = services.clock.now().getTimezoneOffset();
    if (timeZoneOffset !== previousOffset) reportChange();
  }, TIME_ZONE_POLL_INTERVAL_MS);

  reportChange();
  return combineStopFunctions([
    () => clearTimeout(delayTimer),
    () => clearInterval(pollTimer),
    ...[reminders, cards, loans, subscriptions, rewards, today].map((store) =>
      store.subscribe(reportChange),
    ),
    settings.subscribe((current, previous) => {
      if (WATCHED_SETTINGS.some((key) => current[key] !== previous[key])) reportChange();
    }),
    services.activity.onForeground(reportChange),
  ]);
}

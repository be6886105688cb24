import { shouldLock, type ClockReading } from '@/domain/appLock';
import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';

/** Covers the app in the background, and locks it after a long enough absence. */
export function startAppLock({ services, settings, lock }: Stores): () => void {
  const { activity, clock, deviceLock } = services;
  let backgroundTime: ClockReading | null = null;

  function readClock(): ClockReading {
    return { wallMs: clock.now().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  function coverApp(): void {
    if (!settings.getState().appLock) return;
    backgroundTime = readClock();
    lock.setState({ isCovered: true });
  }

  function uncoverApp(): void {
    if (!backgroundTime) return;
    const isLocked = lock.getState().isLocked || shouldLock(backgroundTime, readClock());
    backgroundTime = null;
    lock.setState({ isLocked, isCovered: false });
  }

  void deviceLock.setSwitcherProtection(settings.getState().appLock);
  return combineStopFunctions([
    activity.onBackground(coverApp),
    activity.onForeground(uncoverApp),
    settings.subscribe(({ appLock }, previous) => {
      if (appLock !== previous.appLock) void deviceLock.setSwitcherProtection(appLock);
    }),
  ]);
}

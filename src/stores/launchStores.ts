import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { AppServices } from '@/services/services';
import { createStores, type Stores } from './createStores';
import { loadSettings } from './settings/settingsStore';
import { updateToCurrentDate } from './startBackgroundWork';

export interface LaunchFailure {
  status: 'failed';
  unreadableData: 'settings' | 'database';
  /** The stored settings, or the device's defaults when those are unreadable. */
  settings: Settings;
}

export type LaunchResult = { status: 'ready'; stores: Stores } | LaunchFailure;

async function describeFailure(services: AppServices): Promise<LaunchFailure> {
  const settings = await loadSettings(services).catch(() => null);
  return {
    status: 'failed',
    unreadableData: settings ? 'database' : 'settings',
    settings: settings ?? createDefaultSettings(services.deviceLocales),
  };
}

/** Opens the stored data and brings it up to today. `beforeOpen` runs while the database is closed. */
export async function launchStores(
  services: AppServices,
  beforeOpen?: () => Promise<void>,
): Promise<LaunchResult> {
  try {
    await beforeOpen?.();
    const stores = await createStores(services);
    await updateToCurrentDate(stores);
    // Files left by an interrupted import or export. A failure must not keep the app from opening.
    await services.mediaStore.clear().catch(() => undefined);
    return { status: 'ready', stores };
  } catch {
    return describeFailure(services);
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { toLocalDate } from '@/domain/dates';
import { createSerialQueue } from '@/domain/serialQueue';
import {
  applySettingsChanges,
  createDefaultSettings,
  settingsSchema,
  type Settings,
} from '@/domain/settings';
import type { AppServices } from '@/services/services';

export const SETTINGS_KEY = 'settings';

export interface SettingsStore extends StoreApi<Settings> {
  /** Saves `changes`, then publishes them. */
  update(changes: Partial<Settings>): Promise<void>;
}

/** Rejects when the stored settings are unreadable, so that they are never replaced silently. */
export async function loadSettings(services: AppServices): Promise<Settings> {
  const json = await services.keyValueStore.getItem(SETTINGS_KEY);
  if (json === null) return createDefaultSettings(services.deviceLocales);
  return settingsSchema.parse(JSON.parse(json));
}

export async function createSettingsStore(services: AppServices): Promise<SettingsStore> {
  const initialSettings = await loadSettings(services);
  const store = createStore(() => initialSettings);
  const enqueueTask = createSerialQueue();

  async function saveAndPublish(changes: Partial<Settings>): Promise<void> {
    const today = toLocalDate(services.clock.now());
    const settings = applySettingsChanges(store.getState(), changes, today);
    await services.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
    store.setState(settings);
  }

  return {
    ...store,
    update: (changes) => enqueueTask(() => saveAndPublish(changes)),
  };
}

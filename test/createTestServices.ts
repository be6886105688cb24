import { createHash, randomUUID } from 'node:crypto';
import { FakeActivityMonitor } from '@dev/fakes/fakeActivity';
import { FakeBillingService } from '@dev/fakes/fakeBilling';
import { FakeDeviceLock } from '@dev/fakes/fakeDeviceLock';
import { FakePushService } from '@dev/fakes/fakePush';
import { FakeServerClient } from '@dev/fakes/fakeServer';
import { FaultyDatabaseFile } from '@dev/fakes/faultyDatabaseFile';
import type { IsoDate } from '@/domain/dates';
import type { Settings } from '@/domain/settings';
import type { AppServices } from '@/services/services';
import { SETTINGS_KEY } from '@/stores/settings/settingsStore';
import { FakeClock } from './fakes/fakeClock';
import { FakeFilePicker, FakeFileSharer } from './fakes/fakeFileDialogs';
import { MemoryKeyValueStore } from './fakes/memoryKeyValueStore';
import { MemoryMediaStore } from './fakes/memoryMediaStore';
import { createNodeDatabaseFile } from './nodeDatabaseFile';

/** A Tuesday. */
export const TEST_TODAY = '2027-01-12';

const ENGLISH_US_SETTINGS: Partial<Settings> = {
  language: 'en',
  region: 'US',
  homeCurrency: 'USD',
  isFirstRunComplete: true,
};

export interface TestOptions {
  today?: IsoDate;
  /** Overrides of a finished first run in English, US and USD. `null` gives a fresh install. */
  settings?: Partial<Settings> | null;
  databasePath?: string;
}

export function createTestServices({
  today = TEST_TODAY,
  settings,
  databasePath,
}: TestOptions = {}) {
  const clock = new FakeClock(today);
  const server = new FakeServerClient(clock);
  const mediaStore = new MemoryMediaStore();
  const keyValueStore = new MemoryKeyValueStore();
  if (settings !== null) {
    keyValueStore.items.set(SETTINGS_KEY, JSON.stringify({ ...ENGLISH_US_SETTINGS, ...settings }));
  }
  return {
    activity: new FakeActivityMonitor(),
    billing: new FakeBillingService(server),
    clock,
    crypto: {
      createId: () => randomUUID(),
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    databaseFile: new FaultyDatabaseFile(createNodeDatabaseFile(databasePath)),
    deviceLocales: [{ languageCode: 'en', regionCode: 'US' }],
    deviceLock: new FakeDeviceLock(),
    filePicker: new FakeFilePicker(mediaStore),
    fileSharer: new FakeFileSharer(mediaStore),
    keyValueStore,
    layoutDirection: { apply: async () => {} },
    mediaStore,
    push: new FakePushService(),
    server,
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createTestServices>;

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { browserLocalPersistence } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { createEmulatorConnection } from '@dev/backend/emulatorConnection';
import { FakeActivityMonitor } from '@dev/fakes/fakeActivity';
import { FakeBillingService } from '@dev/fakes/fakeBilling';
import { FakeDeviceLock } from '@dev/fakes/fakeDeviceLock';
import { FakePushService } from '@dev/fakes/fakePush';
import { FakeServerClient } from '@dev/fakes/fakeServer';
import { FaultyDatabaseFile } from '@dev/fakes/faultyDatabaseFile';
import { MemoryMediaStore } from '@test/fakes/memoryMediaStore';
import { createServerClient } from '@/services/device/server/createServerClient';
import { deviceActivity, deviceCrypto } from '@/services/device/system';
import type { ServerClient } from '@/services/server';
import type { AppServices } from '@/services/services';
import { PreviewClock } from './previewClock';
import { previewDatabaseFile } from './previewDatabaseFile';
import { createPreviewFilePicker, createPreviewFileSharer } from './previewFileDialogs';

export interface PreviewServices extends AppServices {
  activity: FakeActivityMonitor;
  billing: FakeBillingService;
  clock: PreviewClock;
  databaseFile: FaultyDatabaseFile;
  deviceLock: FakeDeviceLock;
  mediaStore: MemoryMediaStore;
  push: FakePushService;
}

export const directionStore = createStore(() => ({ isRightToLeft: false }));

function createPreviewServer(clock: PreviewClock): ServerClient {
  if (window.fakeServerState)
    return Object.assign(new FakeServerClient(clock), window.fakeServerState);
  const host = window.location.hostname;
  return createServerClient(
    createEmulatorConnection({ host, persistence: browserLocalPersistence }),
  );
}

export function createPreviewServices(): PreviewServices {
  const clock = new PreviewClock();
  const server = createPreviewServer(clock);
  const mediaStore = new MemoryMediaStore();
  const activity = new FakeActivityMonitor();
  deviceActivity.onForeground(() => activity.emitForeground());
  deviceActivity.onBackground(() => activity.emitBackground());
  deviceActivity.onReconnect(() => activity.emitReconnect());

  return {
    activity,
    billing: new FakeBillingService(server),
    clock,
    crypto: deviceCrypto,
    databaseFile: new FaultyDatabaseFile(previewDatabaseFile),
    deviceLocales: getLocales(),
    deviceLock: new FakeDeviceLock(),
    filePicker: createPreviewFilePicker(mediaStore),
    fileSharer: createPreviewFileSharer(mediaStore),
    keyValueStore: AsyncStorage,
    layoutDirection: { apply: async (isRightToLeft) => directionStore.setState({ isRightToLeft }) },
    mediaStore,
    push: new FakePushService(),
    server,
  };
}

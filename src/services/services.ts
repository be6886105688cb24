import type { DeviceLocale } from '@/domain/settings';
import type { BillingService } from './billing';
import type { DatabaseFile } from './databaseFile';
import type { DeviceLock } from './deviceLock';
import type { FilePicker, FileSharer, MediaStore } from './files';
import type { PushService } from './push';
import type { ServerClient } from './server';
import type {
  ActivityMonitor,
  CryptoService,
  KeyValueStore,
  LayoutDirectionService,
  SystemClock,
} from './system';

/** Everything outside the app's own code. Only an entry point chooses the implementations. */
export interface AppServices {
  activity: ActivityMonitor;
  billing: BillingService;
  clock: SystemClock;
  crypto: CryptoService;
  databaseFile: DatabaseFile;
  deviceLocales: readonly DeviceLocale[];
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  keyValueStore: KeyValueStore;
  layoutDirection: LayoutDirectionService;
  mediaStore: MediaStore;
  push: PushService;
  server: ServerClient;
}

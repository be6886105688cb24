import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import type { ServerClient } from '@/services/server';
import type { AppServices } from '@/services/services';
import { createDeviceBilling } from './billing';
import { createDeviceDatabaseFile } from './databaseFile';
import { deviceLock } from './deviceLock';
import { deviceFilePicker, deviceFileSharer, deviceMediaStore } from './files';
import { devicePush } from './push';
import { deviceActivity, deviceClock, deviceCrypto, deviceLayoutDirection } from './system';

export function createDeviceServices(server: ServerClient): AppServices {
  return {
    activity: deviceActivity,
    billing: createDeviceBilling(server),
    clock: deviceClock,
    crypto: deviceCrypto,
    databaseFile: createDeviceDatabaseFile(),
    deviceLocales: getLocales(),
    deviceLock,
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    keyValueStore: AsyncStorage,
    layoutDirection: deviceLayoutDirection,
    mediaStore: deviceMediaStore,
    push: devicePush,
    server,
  };
}

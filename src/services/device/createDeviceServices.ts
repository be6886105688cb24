import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import type { AppServices } from '@/services/services';
import { createDeviceDatabaseFile } from './databaseFile';
import { deviceLock } from './deviceLock';
import { deviceFilePicker, deviceFileSharer, deviceMediaStore } from './files';
import { devicePush } from './push';
import { deviceActivity, deviceClock, deviceCrypto, deviceLayoutDirection } from './system';

export function createDeviceServices(): AppServices {
  return {
    activity: deviceActivity,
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
  };
}

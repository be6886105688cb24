import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createServerClient } from '@/services/device/server/createServerClient';
import { createEmulatorConnection } from './backend/emulatorConnection';
import { FakeBillingService } from './fakes/fakeBilling';

// The emulators run on the computer that serves this bundle. @expo/metro-runtime sets `location` to
// its address, both in Expo Go and in a debug build.
const host = location.hostname;
const server = createServerClient(
  createEmulatorConnection({ host, persistence: getReactNativePersistence(AsyncStorage) }),
);
const services = { ...createDeviceServices(server), billing: new FakeBillingService(server) };

export function PhoneApp(): ReactElement {
  return <App services={services} />;
}

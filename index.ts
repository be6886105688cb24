import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createServerConnection } from './src/services/device/server/connection';
import { createServerClient } from './src/services/device/server/createServerClient';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const functionsUrl = process.env.EXPO_PUBLIC_FUNCTIONS_URL;

// With no Firebase configuration the app runs with its online features in their offline state.
const connection =
  apiKey && projectId && functionsUrl
    ? createServerConnection(
        { apiKey, projectId, functionsUrl },
        getReactNativePersistence(AsyncStorage),
      )
    : null;

const services = createDeviceServices(createServerClient(connection));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));

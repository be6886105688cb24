import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState, I18nManager, type AppStateStatus } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type {
  ActivityMonitor,
  CryptoService,
  LayoutDirectionService,
  SystemClock,
} from '@/services/system';

const UUID_BYTE_COUNT = 16;
const APPLIED_DIRECTION_KEY = 'device:isRightToLeft';

export const deviceClock: SystemClock = {
  now: () => new Date(),
  getMonotonicMs: () => performance.now(),
};

export const deviceCrypto: CryptoService = {
  // Hermes has no global `crypto`, so uuid gets its random bytes from expo-crypto.
  createId: () => createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

export const deviceLayoutDirection: LayoutDirectionService = {
  async apply(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // A host that resets these flags, as Expo Go does, must not cause a reload loop.
    if ((await AsyncStorage.getItem(APPLIED_DIRECTION_KEY)) === String(isRightToLeft)) return;
    await AsyncStorage.setItem(APPLIED_DIRECTION_KEY, String(isRightToLeft));
    if (I18nManager.isRTL !== isRightToLeft) await reloadAppAsync('The layout direction changed');
  },
};

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export const deviceActivity: ActivityMonitor = {
  onForeground: (listener) => subscribeToAppState('active', listener),
  onBackground: (listener) => subscribeToAppState('background', listener),
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

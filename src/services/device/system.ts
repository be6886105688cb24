import { reloadAppAsync } from 'expo';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState, I18nManager } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type {
  ActivityMonitor,
  Clock,
  CryptoService,
  LayoutDirectionService,
} from '@/services/system';

const UUID_BYTE_COUNT = 16;

export const deviceClock: Clock = { now: () => new Date() };

export const deviceCrypto: CryptoService = {
  // Hermes has no global `crypto`, so uuid gets its random bytes from expo-crypto.
  createId: () => createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

export const deviceLayoutDirection: LayoutDirectionService = {
  async apply(isRightToLeft) {
    if (I18nManager.isRTL === isRightToLeft) return;
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync('The layout direction changed');
  },
};

export const deviceActivity: ActivityMonitor = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '@/services/deviceLock';

const FULL_BLUR = 1;

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceLock: DeviceLock = {
  isAvailable,
  async authenticate(promptMessage) {
    if (!(await isAvailable())) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'failed';
  },
  setSwitcherProtection(isEnabled) {
    // Android blanks the switcher's preview only for a window that also refuses screenshots.
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};

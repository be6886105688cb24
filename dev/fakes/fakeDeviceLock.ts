import type { AuthenticationResult, DeviceLock } from '@/services/deviceLock';

export class FakeDeviceLock implements DeviceLock {
  /** The outcome of every authentication. `unavailable` stands for a device with no passcode. */
  result: AuthenticationResult = 'success';
  isSwitcherProtected = false;

  async isAvailable(): Promise<boolean> {
    return this.result !== 'unavailable';
  }

  async authenticate(): Promise<AuthenticationResult> {
    return this.result;
  }

  async setSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isSwitcherProtected = isEnabled;
  }
}

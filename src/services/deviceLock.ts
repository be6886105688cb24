/** `unavailable`: the device has no biometrics and no passcode. */
export type AuthenticationResult = 'success' | 'failed' | 'unavailable';

export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the app switcher. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

// Small platform capabilities that the stores use without importing React Native.

export interface Clock {
  now(): Date;
}

export interface SystemClock extends Clock {
  /** A monotonic time in milliseconds, which changing the device's clock does not affect. */
  getMonotonicMs(): number;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface CryptoService {
  createId(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
}

export interface LayoutDirectionService {
  /** Mirrors the layout. On a phone, a change of direction reloads the app. */
  apply(isRightToLeft: boolean): Promise<void>;
}

export interface ActivityMonitor {
  /** Calls `listener` on return to the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
  /** Calls `listener` when the app leaves the screen. Returns the unsubscribe function. */
  onBackground(listener: () => void): () => void;
  /** Calls `listener` when the network returns. Returns the unsubscribe function. */
  onReconnect(listener: () => void): () => void;
}

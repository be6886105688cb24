import type { KeyValueStore } from '@/services/system';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  isDiskFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isDiskFull) throw new Error('SQLITE_FULL: database or disk is full');
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}

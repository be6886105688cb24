import type { MediaStore } from '@/services/files';

export class MemoryMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();
  isDiskFull = false;

  async put(name: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) throw new Error('ENOSPC: no space left on device');
    this.files.set(name, bytes);
  }

  async get(name: string): Promise<Uint8Array | null> {
    return this.files.get(name) ?? null;
  }

  async remove(name: string): Promise<void> {
    this.files.delete(name);
  }

  async clear(): Promise<void> {
    this.files.clear();
  }
}

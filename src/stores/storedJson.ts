import type { z } from 'zod';
import type { KeyValueStore } from '@/services/system';

/** Resolves to `null` for a missing or invalid value. Use it only for what a sync can recreate. */
export async function readStoredJson<Value>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

import { pushRegistrationSchema } from '@duemap/contracts';
import { z } from 'zod';
import type { KeyValueStore } from '@/services/system';
import { readStoredJson } from '@/stores/storedJson';

const UPLOAD_RECORD_KEY = 'priceAlerts:upload';

const uploadRecordSchema = z.object({
  userId: z.string(),
  registration: pushRegistrationSchema,
  /** Target prices by product id. */
  targets: z.record(z.string(), z.number()),
});

/** What the server holds for this device. */
export type UploadRecord = z.infer<typeof uploadRecordSchema>;

export function readUploadRecord(storage: KeyValueStore): Promise<UploadRecord | null> {
  return readStoredJson(storage, UPLOAD_RECORD_KEY, uploadRecordSchema);
}

export function writeUploadRecord(
  storage: KeyValueStore,
  record: UploadRecord | null,
): Promise<void> {
  return record
    ? storage.setItem(UPLOAD_RECORD_KEY, JSON.stringify(record))
    : storage.removeItem(UPLOAD_RECORD_KEY);
}

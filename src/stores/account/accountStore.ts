import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from '@/stores/createStores';
import { readStoredJson } from '@/stores/storedJson';
import { createSerialQueue } from '@/domain/serialQueue';

const UPLOAD_RECORD_KEY = 'emailReminders:upload';

const uploadRecordSchema = z.object({
  /** Of the address and the rows, to recognize an upload that would change nothing. */
  hash: z.string(),
  isUnsubscribed: z.boolean(),
});

/** What the server holds for this device. */
type UploadRecord = z.infer<typeof uploadRecordSchema>;

interface AccountState {
  upload: UploadRecord | null;
  /** The last upload failed, so the server's rows are out of date until a retry succeeds. */
  isUploadPending: boolean;
}

interface AccountStore extends StoreApi<AccountState> {
  saveUploadRecord(record: UploadRecord | null): Promise<void>;
  /** Runs one task at a time, so that a slow refresh cannot undo a later sign-out or purchase. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
}

export async function createAccountStore({ services }: CoreStores): Promise<AccountStore> {
  const { keyValueStore } = services;
  const upload = await readStoredJson(keyValueStore, UPLOAD_RECORD_KEY, uploadRecordSchema);
  const store = createStore<AccountState>(() => ({ upload, isUploadPending: false }));

  return {
    ...store,
    async saveUploadRecord(record) {
      if (record) await keyValueStore.setItem(UPLOAD_RECORD_KEY, JSON.stringify(record));
      else await keyValueStore.removeItem(UPLOAD_RECORD_KEY);
      store.setState({ upload: record });
    },
    runExclusively: createSerialQueue(),
  };
}

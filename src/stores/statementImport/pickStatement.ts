import { assertByteCount } from '@/domain/statements/fileFormat';
import { readStatement } from '@/domain/statements/readStatement';
import { createRefusal, type Statement } from '@/domain/statements/statement';
import type { Stores } from '@/stores/createStores';

export interface StatementFile {
  /** Becomes the id of the import, so that confirming twice imports once. */
  importId: string;
  name: string;
  statement: Statement;
}

/** Resolves to `null` when the user cancels. No copy of the file stays on the device. */
export async function pickStatement({ services }: Stores): Promise<StatementFile | null> {
  const file = await services.filePicker.pickFile();
  if (!file) return null;
  try {
    assertByteCount(file.byteCount);
    const bytes = await services.mediaStore.get(file.mediaName);
    if (!bytes) throw createRefusal('noTransactions');
    return {
      importId: services.crypto.createId(),
      name: file.name,
      statement: readStatement(bytes),
    };
  } finally {
    await services.mediaStore.remove(file.mediaName);
  }
}

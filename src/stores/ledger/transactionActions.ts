import {
  createTransactionRecord,
  findTransaction,
  upsertTransaction,
} from '@/database/repositories/transactions';
import type { IsoDate } from '@/domain/dates';
import { createTemplate, type EntryInput } from '@/domain/ledger/transactions';
import type { Stores } from '@/stores/createStores';
import { requireAccount } from './ledgerSelectors';

export interface TransactionInput extends EntryInput {
  id: string;
  date: IsoDate;
}

export function saveTransaction(stores: Stores, input: TransactionInput): Promise<void> {
  return stores.database.write(async (db) => {
    const record = createTransactionRecord({
      createdAt: stores.services.clock.now().getTime(),
      ...(await findTransaction(db, input.id)),
      ...createTemplate(input),
      id: input.id,
      date: input.date,
      isDemo: requireAccount(stores, input.accountId).isDemo,
    });
    await upsertTransaction(db, record);
  });
}

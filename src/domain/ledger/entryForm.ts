import type { Region } from '@duemap/contracts';
import { z } from 'zod';
import type { IsoDate } from '@/domain/dates';
import { createPositiveAmountField } from '@/domain/fieldSchemas';
import { UserError } from '@/domain/userError';
import type { Account } from './accounts';
import { ENTRY_KINDS, type EntryInput, type EntryKind } from './transactions';

export const MAX_NOTE_LENGTH = 500;

/** The `destinationId` of a transfer whose destination is not chosen yet. */
export const NO_DESTINATION = '';

/** An account, card or loan that a transfer can involve. */
export type TransferParty = Pick<Account, 'id' | 'currency' | 'isDemo'>;

/** The fields that the transaction form and the recurring form share. */
export interface EntryFormValues {
  kind: EntryKind;
  amount: string;
  accountId: string;
  categoryId: string | null;
  /** `null` for a destination that the app does not track. */
  destinationId: string | null;
  toAmount: string;
  note: string;
  date: IsoDate;
}

/** Demo and real records stay apart, so that Clear demo changes no real balance. */
export function canTransfer(source: TransferParty, destination: TransferParty): boolean {
  return source.id !== destination.id && source.isDemo === destination.isDemo;
}

/** Throws unless `item` can transfer to `account`, or be paid from it or billed to it. */
export function assertLinkable(item: TransferParty, account: TransferParty): void {
  if (!canTransfer(item, account)) throw new UserError('ledger:entry.destinationRequired');
}

export function createEntrySchema(
  region: Region,
  parties: readonly TransferParty[],
): z.ZodType<EntryInput & { date: IsoDate }, EntryFormValues> {
  const amountField = createPositiveAmountField(region);
  return z
    .object({
      kind: z.enum(ENTRY_KINDS),
      amount: amountField,
      accountId: z.string(),
      categoryId: z.string().nullable(),
      destinationId: z.string().nullable(),
      toAmount: z.string(),
      note: z.string().trim(),
      date: z.string(),
    })
    .transform((values, context) => {
      if (values.kind !== 'transfer' || values.destinationId === null) {
        return { ...values, toAmount: null };
      }
      const source = parties.find(({ id }) => id === values.accountId);
      const destination = parties.find(({ id }) => id === values.destinationId);
      if (!source || !destination || !canTransfer(source, destination)) {
        const message = 'ledger:entry.destinationRequired';
        context.addIssue({ code: 'custom', path: ['destinationId'], message });
        return z.NEVER;
      }
      if (source.currency === destination.currency) return { ...values, toAmount: null };

      const { data: toAmount, error } = amountField.safeParse(values.toAmount);
      if (toAmount !== undefined) return { ...values, toAmount };
      context.addIssue({ code: 'custom', path: ['toAmount'], message: error?.issues[0]?.message });
      return z.NEVER;
    });
}

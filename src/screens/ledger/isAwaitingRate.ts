import type { Transaction } from '@/domain/ledger/transactions';

/** An autopay from an account in another currency has no amount until a rate is known. */
export function isAwaitingRate({ paymentId, amount }: Transaction): boolean {
  return paymentId !== null && amount === 0;
}

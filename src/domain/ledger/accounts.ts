import type { Currency, MinorUnits } from '@/domain/money';

export const ASSET_ACCOUNT_TYPES = ['checking', 'savings', 'cash', 'other'] as const;
export const ACCOUNT_TYPES = [...ASSET_ACCOUNT_TYPES, 'card'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface Account {
  /** For type `card`, this is also the id of the tracked card. */
  id: string;
  name: string;
  type: AccountType;
  currency: Currency;
  openingBalance: MinorUnits;
  createdAt: number;
  isDemo: boolean;
}

export interface AccountWithBalance extends Account {
  /** Negative for money that is owed. */
  balance: MinorUnits;
}

/** True for the accounts that bills are paid from. `other` holds assets such as investments. */
export function isCashAccount({ type }: Account): boolean {
  return type !== 'card' && type !== 'other';
}

/** Returns the account that a new entry starts on. The user's own accounts precede the demo's. */
export function getDefaultAccount(
  accounts: readonly Account[],
  preferredId?: string | null,
): Account | undefined {
  return accounts.find(({ id }) => id === preferredId) ?? accounts[0];
}

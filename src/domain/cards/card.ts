import type { IsoDate, YearMonth } from '@/domain/dates';
import type { Currency, MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';

export const AUTOPAY_MODES = ['off', 'minimum', 'full'] as const;
export type AutopayMode = (typeof AUTOPAY_MODES)[number];

export type PaymentMode = 'full' | 'minimum';

/** The fields that the user sets in the card form. */
export interface CardTerms {
  name: string;
  last4: string | null;
  currency: Currency;
  creditLimit: MinorUnits;
  minimumDue: MinorUnits;
  statementDay: number;
  dueDay: number;
  aprPercent: number | null;
  shiftsToBusinessDay: boolean;
  autopay: AutopayMode;
  paymentAccountId: string | null;
  colorIndex: number;
}

export interface Card extends CardTerms {
  id: string;
  /** The last balance that the user entered, as of the start of `balanceDate`. */
  baseBalance: MinorUnits;
  balanceDate: IsoDate;
  /** The closing month of the first cycle that has no statement yet. */
  openCycleKey: YearMonth;
  /** Autopay acts on due dates from this date on. It advances with each one that it handles. */
  autopayFromDate: IsoDate;
  /** The cycle that the user marked overdue by hand. */
  overdueMarkedCycleKey: YearMonth | null;
  /** Cycles up to this one were cleared by hand and are no longer overdue. */
  overdueClearedCycleKey: YearMonth | null;
  createdAt: number;
  isDemo: boolean;
}

export interface Statement {
  cardId: string;
  /** The closing month. */
  cycleKey: YearMonth;
  closingDate: IsoDate;
  nominalDueDate: IsoDate;
  balance: MinorUnits;
  minimum: MinorUnits;
  /** The part of `balance` that was still unpaid when the card's whole balance reached zero. */
  creditedAmount: MinorUnits;
  isConfirmed: boolean;
  isDemo: boolean;
}

/** One day's ledger transactions on a card. Purchases are positive and refunds negative. */
export interface DailyCharge {
  date: IsoDate;
  enteredAmount: MinorUnits;
  importedAmount: MinorUnits;
}

export interface CashBackRate {
  categoryId: string;
  percent: number;
}

export interface CardInput extends CardTerms {
  id: string;
  balance: MinorUnits;
  cashBackRates: readonly CashBackRate[];
}

/** A card with everything that its balance and status derive from. Lists are oldest first. */
export interface CardRecord {
  card: Card;
  statements: readonly Statement[];
  payments: readonly Payment[];
  /** From `card.balanceDate` on. */
  dailyCharges: readonly DailyCharge[];
  cashBackRates: readonly CashBackRate[];
}

export interface CardsState {
  /** In creation order. */
  records: readonly CardRecord[];
}

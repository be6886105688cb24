import type { IsoDate } from './dates';
import type { MinorUnits } from './money';

export const PAYMENT_KINDS = ['full', 'minimum', 'other', 'extra'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_TARGET_TYPES = ['card', 'loan'] as const;
export type PaymentTargetType = (typeof PAYMENT_TARGET_TYPES)[number];

export interface Payment {
  id: string;
  targetType: PaymentTargetType;
  targetId: string;
  date: IsoDate;
  /** Positive, in the target's currency. */
  amount: MinorUnits;
  kind: PaymentKind;
  /** Identifies the statement or installment that the payment was logged for; `null` for none. */
  cycleKey: string | null;
  isAutomatic: boolean;
  createdAt: number;
  isDemo: boolean;
}

/** The history that the health score's on-time factor reads. */
export interface PaymentOutcome {
  /** Identifies the statement or installment: `<card or loan id>:<cycle>`. */
  id: string;
  dueDate: IsoDate;
  isOnTime: boolean;
}

import type { Region } from '@duemap/contracts';
import { z } from 'zod';
import {
  allowBlank,
  createAmountField,
  createIntegerField,
  createPositiveAmountField,
  ratePercentField,
} from '@/domain/fieldSchemas';
import type { MinorUnits } from '@/domain/money';
import {
  buildAmortizationSchedule,
  calculateLevelPayment,
  LOAN_FREQUENCIES,
  MAX_PROJECTION_YEARS,
  PERIODS_PER_YEAR,
  type LoanFrequency,
} from './amortization';
import { toRepaymentTerms, type LoanKind } from './loan';
import type { LoanInput } from './loanInput';

const MAX_PAYMENT_COUNT = MAX_PROJECTION_YEARS * PERIODS_PER_YEAR.weekly;

export interface LoanFormContext {
  kind: LoanKind;
  region: Region;
  isNew: boolean;
}

/** The text of the fields that determine a loan's schedule. */
export interface LoanFigureValues {
  principal: string;
  /** Blank on a new loan: what the prior payments leave of the principal. */
  balance: string;
  priorPaymentCount: string;
  annualRatePercent: string;
  frequency: LoanFrequency;
  /** The term. It only computes `paymentAmount`, and is not stored. */
  paymentCount: string;
  paymentAmount: string;
}

type LoanFigures = Pick<LoanInput, Exclude<keyof LoanFigureValues, 'paymentCount'>>;

const paymentCountField = createIntegerField(1, MAX_PAYMENT_COUNT, 'loans:errors.paymentCount');

/** Returns the payment for the typed term, or `null` while a figure that it needs is missing. */
export function calculateTermPayment(
  values: LoanFigureValues,
  { region, isNew }: LoanFormContext,
): MinorUnits | null {
  const { data } = z
    .object({
      amount: createPositiveAmountField(region),
      annualRatePercent: allowBlank(ratePercentField),
      paymentCount: paymentCountField,
    })
    .safeParse({ ...values, amount: isNew ? values.principal : values.balance });
  if (!data) return null;
  const terms = { annualRatePercent: data.annualRatePercent ?? 0, frequency: values.frequency };
  return calculateLevelPayment(data.amount, terms, data.paymentCount);
}

function getScheduledBalance(figures: Omit<LoanFigures, 'balance'>): MinorUnits {
  const { principal, priorPaymentCount } = figures;
  const schedule = buildAmortizationSchedule({ ...toRepaymentTerms(figures), balance: principal });
  if (priorPaymentCount === 0 || schedule.outcome !== 'paidOff') return principal;
  return schedule.rows[priorPaymentCount - 1]?.balance ?? 0;
}

export function createLoanFiguresSchema({
  kind,
  region,
  isNew,
}: LoanFormContext): z.ZodType<LoanFigures, LoanFigureValues> {
  const amountField = createAmountField(region);
  return z
    .object({
      principal: createPositiveAmountField(region),
      balance: isNew ? allowBlank(amountField) : amountField,
      priorPaymentCount: allowBlank(
        createIntegerField(0, MAX_PAYMENT_COUNT, 'loans:errors.paymentCount'),
      ),
      annualRatePercent: allowBlank(ratePercentField),
      frequency: z.enum(LOAN_FREQUENCIES),
      paymentCount: allowBlank(paymentCountField),
      paymentAmount: createPositiveAmountField(region),
    })
    .transform(({ paymentCount, balance: typedBalance, ...typed }, context) => {
      const figures = { ...typed, priorPaymentCount: typed.priorPaymentCount ?? 0 };
      const balance = typedBalance ?? (kind === 'line' ? 0 : getScheduledBalance(figures));
      if (isNew && kind !== 'line' && balance === 0) {
        const path = [typedBalance === null ? 'priorPaymentCount' : 'balance'];
        context.addIssue({ code: 'custom', path, message: 'loans:errors.nothingLeft' });
      }
      return { ...figures, balance };
    });
}

import { useEffect, useEffectEvent, useMemo } from 'react';
import { useReminderDefaults } from '@/components/reminders/useReminderDefaults';
import { calculateTermPayment, type LoanFormContext } from '@/domain/loans/loanFigures';
import {
  createLoanSchema,
  getPayInFourValues,
  type LoanFormOutput,
  type LoanFormValues,
} from '@/domain/loans/loanForm';
import { toLoanInput } from '@/domain/loans/loanInput';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { useUsualPaymentAccountId } from '@/hooks/useUsualPaymentAccountId';
import { useZodForm, type ZodForm } from '@/hooks/useZodForm';

export type LoanForm = ZodForm<LoanFormValues, LoanFormOutput>;

const TERM_FIELDS = [
  'principal',
  'balance',
  'annualRatePercent',
  'frequency',
  'paymentCount',
] as const;

function useDefaultValues(
  { kind }: LoanFormContext,
  saved: TrackedLoan | undefined,
): Omit<LoanFormValues, 'reminder'> {
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const paymentAccountId = useUsualPaymentAccountId();
  if (saved) {
    const input = toLoanInput(saved, today);
    const { annualRatePercent } = input;
    return {
      ...input,
      principal: format.amountInput(input.principal),
      balance: format.amountInput(input.balance),
      priorPaymentCount: String(input.priorPaymentCount),
      annualRatePercent: annualRatePercent === null ? '' : format.numberInput(annualRatePercent),
      paymentCount: '',
      paymentAmount: format.amountInput(input.paymentAmount),
    };
  }
  return {
    name: '',
    currency,
    principal: '',
    balance: '',
    priorPaymentCount: '',
    annualRatePercent: '',
    frequency: 'monthly',
    paymentCount: '',
    paymentAmount: '',
    nextDueDate: null,
    shiftsToBusinessDay: kind !== 'plan',
    isAutopay: false,
    paymentAccountId,
    ...(kind === 'plan' && getPayInFourValues(today)),
  };
}

/** While the form has a term, its payment follows the other figures. */
export function useLoanForm(
  context: LoanFormContext,
  saved: TrackedLoan | undefined,
  target: ReminderTarget,
): LoanForm {
  const format = useFormat();
  const schema = useMemo(() => createLoanSchema(context), [context]);
  const form = useZodForm(schema, {
    ...useDefaultValues(context, saved),
    reminder: useReminderDefaults(target),
  });

  const updatePayment = useEffectEvent(() => {
    const values = form.getValues();
    if (values.paymentCount === '') return;
    const payment = calculateTermPayment(values, context);
    const text = payment === null ? '' : format.amountInput(payment);
    if (text === values.paymentAmount) return;
    form.setValue('paymentAmount', text, { shouldValidate: payment !== null });
  });
  useEffect(
    () =>
      form.subscribe({
        name: TERM_FIELDS,
        formState: { values: true },
        callback: () => updatePayment(),
      }),
    [form],
  );

  return form;
}

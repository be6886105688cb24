import { useMemo } from 'react';
import { useReminderDefaults } from '@/components/reminders/useReminderDefaults';
import { ITEM_COLORS } from '@/constants/theme';
import {
  createCardSchema,
  type CardFormOutput,
  type CardFormValues,
} from '@/domain/cards/cardForm';
import type { CardSummary } from '@/domain/cards/cardSummary';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useUsualPaymentAccountId } from '@/hooks/useUsualPaymentAccountId';
import { useZodForm, type ZodForm } from '@/hooks/useZodForm';
import type { Formatter } from '@/i18n/formatter';

export type CardForm = ZodForm<CardFormValues, CardFormOutput>;

const EMPTY_VALUES = {
  name: '',
  last4: '',
  creditLimit: '',
  balance: '',
  minimumDue: '',
  statementDay: '',
  dueDay: '',
  aprPercent: '',
  shiftsToBusinessDay: true,
  autopay: 'off',
  cashBackRates: [],
} satisfies Partial<CardFormValues>;

function toFormValues(
  { card, balance, cashBackRates }: CardSummary,
  format: Formatter,
): Omit<CardFormValues, 'reminder'> {
  return {
    name: card.name,
    last4: card.last4 ?? '',
    currency: card.currency,
    creditLimit: format.amountInput(card.creditLimit),
    balance: format.amountInput(Math.max(0, balance)),
    minimumDue: format.amountInput(card.minimumDue),
    statementDay: String(card.statementDay),
    dueDay: String(card.dueDay),
    aprPercent: card.aprPercent === null ? '' : format.numberInput(card.aprPercent),
    shiftsToBusinessDay: card.shiftsToBusinessDay,
    autopay: card.autopay,
    paymentAccountId: card.paymentAccountId,
    colorIndex: card.colorIndex,
    cashBackRates: cashBackRates.map(({ categoryId, percent }) => ({
      categoryId,
      percent: format.numberInput(percent),
    })),
  };
}

/** `summary` is the card being edited, or `undefined` for a new one. */
export function useCardForm(summary: CardSummary | undefined, target: ReminderTarget): CardForm {
  const format = useFormat();
  const region = useSetting('region');
  const currency = useSetting('homeCurrency');
  const colorIndex = useCardSummaries().length % ITEM_COLORS.length;
  const paymentAccountId = useUsualPaymentAccountId();
  const schema = useMemo(() => createCardSchema(region), [region]);
  const values = summary
    ? toFormValues(summary, format)
    : { ...EMPTY_VALUES, currency, colorIndex, paymentAccountId };
  return useZodForm(schema, { ...values, reminder: useReminderDefaults(target) });
}

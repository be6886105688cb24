import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { Footnote } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { getMissingAmount } from '@/domain/cards/cardPayments';
import { useCardSummary } from '@/hooks/useCardSummaries';
import { useFormId } from '@/hooks/useFormId';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import { logCardPayment } from '@/stores/cards/cardPaymentActions';
import { AmountPreset } from './AmountPreset';

interface CardPaymentSheetProps {
  cardId: string;
  onClose: () => void;
}

/** Logs a payment of any amount. */
export function CardPaymentSheet({ cardId, onClose }: CardPaymentSheetProps): ReactElement | null {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const summary = useCardSummary(cardId);
  const id = useFormId();
  if (!summary) return null;

  const { card, currentCycle, balance } = summary;
  const presets = [
    { label: t('minimum'), amount: getMissingAmount(summary, currentCycle, 'minimum') },
    {
      label: t('statement.title'),
      amount: currentCycle.statement ? currentCycle.remainingAmount : 0,
    },
    { label: t('balance'), amount: balance },
  ].filter(
    ({ amount }, index, all) =>
      amount > 0 && all.findIndex((other) => other.amount === amount) === index,
  );

  return (
    <PaymentSheet
      title={t('payments.payCard', { name: card.name })}
      currency={card.currency}
      isDemo={card.isDemo}
      defaults={{ amount: 0, date: today, sourceAccountId: card.paymentAccountId }}
      renderHeader={(draft, setAmount) => (
        <HStack wraps>
          {presets.map(({ label, amount }) => (
            <AmountPreset
              key={label}
              label={label}
              amount={amount}
              currency={card.currency}
              isSelected={amount === draft.amount}
              onPress={() => setAmount(amount)}
            />
          ))}
        </HStack>
      )}
      renderPreview={({ amount, date }) =>
        amount !== null && (
          <Footnote>
            {date < card.balanceDate
              ? t('payments.beforeBalanceEntry', { date: format.monthDay(card.balanceDate) })
              : t('statement.balanceAfter', {
                  amount: format.amount(balance - amount, card.currency),
                })}
          </Footnote>
        )
      }
      onSave={(values) => logCardPayment(stores, { ...values, id, cardId })}
      onClose={onClose}
    />
  );
}

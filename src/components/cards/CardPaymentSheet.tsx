import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { getMissingAmount } from '@/domain/cards/cardPayments';
import { useCardSummary } from '@/hooks/useCardSummaries';
import { useStores, useToday } from '@/hooks/useStores';
import { logCardPayment } from '@/stores/cards/cardPaymentActions';

interface CardPaymentSheetProps {
  cardId: string;
  onClose: () => void;
}

/** Logs a payment of any amount. */
export function CardPaymentSheet({ cardId, onClose }: CardPaymentSheetProps): ReactElement | null {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const today = useToday();
  const summary = useCardSummary(cardId);
  const [id] = useState(() => stores.services.crypto.createId());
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
      presets={presets}
      onSave={(values) => logCardPayment(stores, { ...values, id, cardId })}
      onClose={onClose}
    />
  );
}

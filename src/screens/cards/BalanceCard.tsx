import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPaymentSheet } from '@/components/cards/CardPaymentSheet';
import { CardStatusBadge } from '@/components/cards/CardStatusBadge';
import { CreditUsage } from '@/components/debts/DebtProgress';
import { DetailHero } from '@/components/debts/DetailHero';
import { Amount } from '@/components/ui/Amount';
import { getItemColor } from '@/constants/theme';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { BalanceSheet } from './BalanceSheet';

interface BalanceCardProps {
  summary: CardSummary;
  isReadOnly: boolean;
}

export function BalanceCard({ summary, isReadOnly }: BalanceCardProps): ReactElement {
  const { t } = useTranslation('cards');
  const [openSheet, setOpenSheet] = useState<'payment' | 'balance' | null>(null);
  const { card, balance } = summary;
  const { currency } = card;
  const label = t(balance < 0 ? 'detail.inCredit' : 'balance');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <DetailHero
      tint={getItemColor(card.colorIndex)}
      label={card.last4 === null ? label : `${label} ·· ${card.last4}`}
      badge={<CardStatusBadge summary={summary} />}
      figure={<Amount amount={balance} currency={currency} variant="hero" />}
      actions={[
        { label: t('payments.log'), onPress: () => setOpenSheet('payment') },
        !isReadOnly && {
          label: t('detail.updateBalance'),
          variant: 'secondary',
          onPress: () => setOpenSheet('balance'),
        },
      ]}
    >
      <CreditUsage balance={balance} creditLimit={card.creditLimit} currency={currency} />
      {openSheet === 'payment' && <CardPaymentSheet cardId={card.id} onClose={closeSheet} />}
      {openSheet === 'balance' && <BalanceSheet summary={summary} onClose={closeSheet} />}
    </DetailHero>
  );
}

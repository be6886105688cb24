import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPaymentSheet } from '@/components/cards/CardPaymentSheet';
import { CardStatusBadge } from '@/components/cards/CardStatusBadge';
import { DetailHero } from '@/components/debts/DetailHero';
import { Amount } from '@/components/ui/Amount';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat, StatRow } from '@/components/ui/Stat';
import { getUtilizationColor } from '@/constants/statusColors';
import { getItemColor } from '@/constants/theme';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useFormat } from '@/hooks/useStores';
import { BalanceSheet } from './BalanceSheet';

interface BalanceCardProps {
  summary: CardSummary;
  isReadOnly: boolean;
}

export function BalanceCard({ summary, isReadOnly }: BalanceCardProps): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<'payment' | 'balance' | null>(null);
  const { card, balance, availableCredit, utilization } = summary;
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
      <ProgressBar
        ratio={utilization}
        label={t('utilization')}
        color={getUtilizationColor(utilization)}
      />
      <StatRow>
        <Stat label={t('available')}>
          <Amount
            amount={availableCredit}
            currency={currency}
            color={availableCredit < 0 ? 'negative' : 'text'}
          />
        </Stat>
        <Stat label={t('limit')}>
          <Amount amount={card.creditLimit} currency={currency} />
        </Stat>
        <Stat label={t('utilization')}>{format.percent(utilization)}</Stat>
      </StatRow>
      {openSheet === 'payment' && <CardPaymentSheet cardId={card.id} onClose={closeSheet} />}
      {openSheet === 'balance' && <BalanceSheet summary={summary} onClose={closeSheet} />}
    </DetailHero>
  );
}

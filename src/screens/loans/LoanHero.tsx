import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHero } from '@/components/debts/DetailHero';
import { LoanPaymentSheet } from '@/components/loans/LoanPaymentSheet';
import { LoanProgress } from '@/components/loans/LoanProgress';
import { LoanStatusBadge } from '@/components/loans/LoanStatusBadge';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { Stat, StatRow } from '@/components/ui/Stat';
import { getRemainingTotals } from '@/domain/loans/installments';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { sumBy } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';
import { DrawSheet } from './DrawSheet';

function LoanOutlook({ summary }: { summary: LoanSummary }): ReactElement | null {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { loan, status, endDate, terms, history } = summary;
  if (status === 'unused' || endDate === null) return null;

  const isFinished = status === 'finished';
  const remaining = getRemainingTotals(summary);
  const interest = isFinished ? sumBy(history, (entry) => entry.interest) : remaining.interest;
  return (
    <StatRow>
      <Stat label={t(isFinished ? 'status.finished' : 'projectedEnd')}>{format.date(endDate)}</Stat>
      <Stat label={t(isFinished ? 'interestPaid' : 'interestLeft')} align="flex-end">
        {terms.annualRatePercent === null ? (
          t('unknown')
        ) : (
          <Amount amount={interest} currency={loan.currency} />
        )}
      </Stat>
    </StatRow>
  );
}

export function LoanHero({ summary }: { summary: LoanSummary }): ReactElement {
  const { t } = useTranslation(['loans', 'cards']);
  const [openSheet, setOpenSheet] = useState<'payment' | 'draw' | null>(null);
  const { loan, status, balance } = summary;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <DetailHero
      tint={KIND_APPEARANCES[loan.kind].iconColor}
      label={t('remainingBalance')}
      badge={<LoanStatusBadge status={status} />}
      figure={<Amount amount={balance} currency={loan.currency} variant="hero" />}
      actions={[
        balance > 0 && { label: t('cards:payments.log'), onPress: () => setOpenSheet('payment') },
        loan.kind === 'line' && {
          label: t('draw.action'),
          variant: 'secondary',
          onPress: () => setOpenSheet('draw'),
        },
      ]}
    >
      <LoanProgress summary={summary} />
      <LoanOutlook summary={summary} />
      {openSheet === 'payment' && <LoanPaymentSheet loanId={loan.id} onClose={closeSheet} />}
      {openSheet === 'draw' && <DrawSheet line={summary} onClose={closeSheet} />}
    </DetailHero>
  );
}

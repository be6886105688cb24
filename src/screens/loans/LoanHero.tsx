import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanProgress } from '@/components/loans/LoanProgress';
import { LoanStatusBadge } from '@/components/loans/LoanStatusBadge';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { getRemainingTotals } from '@/domain/loans/installments';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { sumBy } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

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
  const { t } = useTranslation('loans');
  const { loan, status, balance } = summary;
  return (
    <Card tint={KIND_APPEARANCES[loan.kind].iconColor}>
      <VStack gap="none">
        <HStack justify="space-between" wraps>
          <Text variant="subtitle" color="textSecondary">
            {t('remainingBalance')}
          </Text>
          <LoanStatusBadge status={status} />
        </HStack>
        <Amount amount={balance} currency={loan.currency} variant="hero" />
      </VStack>
      <LoanProgress summary={summary} />
      <LoanOutlook summary={summary} />
    </Card>
  );
}

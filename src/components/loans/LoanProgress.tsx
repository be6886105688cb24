import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getUtilizationColor } from '@/constants/statusColors';
import { getRepaidRatio, type LoanSummary } from '@/domain/loans/loanSummary';
import { getUtilization } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

/** How much of a loan or plan is repaid, or how much of a line is used. */
export function LoanProgress({ summary }: { summary: LoanSummary }): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { loan, balance, terms } = summary;
  const isLine = loan.kind === 'line';
  const ratio = isLine ? getUtilization(balance, loan.principal) : getRepaidRatio(summary);
  const ratioLabel = t(isLine ? 'used' : 'repaid', { percent: format.percent(ratio) });

  function describeAmount(): string {
    if (isLine) {
      const amount = format.amount(Math.abs(loan.principal - balance), loan.currency);
      return t(balance > loan.principal ? 'overLimit' : 'available', { amount });
    }
    if (balance === 0)
      return t('borrowed', { amount: format.amount(loan.principal, loan.currency) });
    return t(`per.${terms.frequency}`, {
      amount: format.amount(terms.paymentAmount, loan.currency),
    });
  }

  return (
    <VStack>
      <ProgressBar
        ratio={ratio}
        label={ratioLabel}
        color={isLine ? getUtilizationColor(ratio) : 'accent'}
      />
      <HStack justify="space-between" wraps>
        <Text variant="subtitle" color="textSecondary">
          {describeAmount()}
        </Text>
        <Text variant="subtitle" color="textSecondary">
          {ratioLabel}
        </Text>
      </HStack>
    </VStack>
  );
}

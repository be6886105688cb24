import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '@/components/notices/StatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getPaymentNumber, getTermsAt } from '@/domain/loans/loan';
import { getInstallmentStatus } from '@/domain/loans/loanSchedule';
import { addDueDate, type LoanSummary } from '@/domain/loans/loanSummary';
import type { Installment } from '@/domain/loans/trackLoan';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';

interface InstallmentRowProps {
  summary: LoanSummary;
  installment: Installment;
}

export function InstallmentRow({ summary, installment }: InstallmentRowProps): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const { kind, currency } = summary.loan;
  const { index, date, interest, paidAmount, remainingAmount, balance } = addDueDate(
    summary,
    installment,
    useSetting('region'),
  );
  const status = getInstallmentStatus(installment, date, useToday());
  const statusBadge = status !== 'unpaid' && <StatusBadge status={status} />;
  const isNext = index === summary.nextInstallment?.index;
  const amount = paidAmount + remainingAmount;

  function describeSplit(): string {
    const { annualRatePercent } = getTermsAt(summary, index);
    if (annualRatePercent === null) return t('schedule.interestUnknown');
    if (annualRatePercent === 0) return t('interestFree');
    return t('schedule.split', {
      principal: format.amount(amount - interest, currency),
      interest: format.amount(interest, currency),
    });
  }

  return (
    <VStack accessible gap="xs" style={styles.row}>
      <HStack>
        {kind !== 'line' && (
          <Badge
            label={String(getPaymentNumber(summary.loan, index))}
            color={isNext ? 'accent' : 'gray'}
          />
        )}
        <HStack isFlexible wraps>
          <Text weight="medium">{format.date(date)}</Text>
          {!isNarrow && statusBadge}
        </HStack>
        <Amount amount={amount} currency={currency} />
      </HStack>
      <HStack justify="space-between" wraps style={styles.wrapping}>
        <Text variant="caption" color="textSecondary">
          {describeSplit()}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('schedule.left', { amount: format.amount(balance, currency) })}
        </Text>
        {isNarrow && statusBadge}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  wrapping: { rowGap: 2 },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { LoanProgress } from '@/components/loans/LoanProgress';
import { LoanStatusBadge } from '@/components/loans/LoanStatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useStores';

interface LoanTileProps {
  summary: LoanSummary;
  isReadOnly: boolean;
}

export const LoanTile = memo(function LoanTile({
  summary,
  isReadOnly,
}: LoanTileProps): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { loan, status, balance, nextInstallment, endDate } = summary;

  function describeDate(): string | null {
    if (status === 'finished' && endDate) return t('paidOffOn', { date: format.date(endDate) });
    if (!nextInstallment) return null;
    const date = format.monthDay(nextInstallment.date);
    return t(status === 'overdue' ? 'wasDue' : 'due', { date });
  }

  return (
    <Card
      tint={status === 'finished' ? undefined : KIND_APPEARANCES[loan.kind].iconColor}
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
      style={styles.card}
    >
      <HStack>
        <Text weight="medium" numberOfLines={2} style={styles.name}>
          {loan.name}
        </Text>
        {isReadOnly && <Badge label={t('common:readOnly.badge')} color="gray" />}
        <LoanStatusBadge status={status} />
      </HStack>
      <HStack justify="space-between" align="baseline" wraps>
        <Amount amount={balance} currency={loan.currency} variant="figure" />
        <Text variant="subtitle" color="textSecondary">
          {describeDate()}
        </Text>
      </HStack>
      <LoanProgress summary={summary} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, name: { flex: 1 } });

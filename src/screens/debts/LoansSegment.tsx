import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LoanKind } from '@/domain/loans/loan';
import { compareByNextDueDate, sumLoanTotals } from '@/domain/loans/loanTotals';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { usePlanUsage } from '@/hooks/usePlanUsage';
import { useRates } from '@/hooks/useStores';
import { LoanTile } from './LoanTile';
import { SegmentList, type SegmentProps } from './SegmentList';
import { SegmentTotal } from './SegmentTotal';

export function LoansSegment({
  kind,
  header,
  onAdd,
}: SegmentProps & { kind: LoanKind }): ReactElement {
  const { t } = useTranslation('debts');
  const rates = useRates();
  const allSummaries = useLoanSummaries();
  const { readOnlyIds } = usePlanUsage();

  const { groups, totals } = useMemo(() => {
    const summaries = allSummaries
      .filter(({ loan }) => loan.kind === kind)
      .sort(compareByNextDueDate);
    return {
      totals: sumLoanTotals(summaries, rates),
      groups: [
        { items: summaries.filter(({ status }) => status !== 'finished') },
        { title: t('finished'), items: summaries.filter(({ status }) => status === 'finished') },
      ],
    };
  }, [allSummaries, kind, rates, t]);

  const secondTotal =
    kind === 'line'
      ? { ...totals.availableCredit, label: t('totals.available') }
      : { ...totals.monthlyPayment, label: t('totals.monthly') };

  return (
    <SegmentList
      header={header}
      layout="cards"
      groups={groups}
      total={
        <SegmentTotal totals={[{ ...totals.balance, label: t('totals.owed') }, secondTotal]} />
      }
      emptyState={
        <EmptyState
          {...KIND_APPEARANCES[kind]}
          title={t(`empty.${kind}.title`)}
          message={t(`empty.${kind}.message`)}
          action={{ label: t(`empty.${kind}.action`), onPress: onAdd }}
        />
      }
      getItemId={({ loan }) => loan.id}
      renderItem={(summary) => (
        <LoanTile summary={summary} isReadOnly={readOnlyIds.has(summary.loan.id)} />
      )}
    />
  );
}

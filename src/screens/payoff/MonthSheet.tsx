import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Footnote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { MinorUnits } from '@/domain/money';
import { getPlanMonth } from '@/domain/payoff/payoffChoice';
import type { NamedDebt } from '@/domain/payoff/payoffDebts';
import type { PayoffPlan, PlannedDebt } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';

/** Enough for a usual household to see every payment of the month at once. */
const COLLAPSED_ROW_COUNT = 10;

interface MonthSheetProps {
  plan: PayoffPlan<NamedDebt>;
  monthNumber: number;
  onClose: () => void;
}

export function MonthSheet({ plan, monthNumber, onClose }: MonthSheetProps): ReactElement | null {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const month = plan.months[monthNumber - 1];
  if (!month) return null;

  function describePayment({ debt, monthCount }: PlannedDebt, payment: MinorUnits): string {
    if (monthCount === monthNumber) return t('monthly.last');
    const extra = payment - debt.minimumPayment;
    return extra > 0
      ? t('monthly.withExtra', { amount: format.amount(extra, currency) })
      : t('monthly.minimum');
  }

  const rows = plan.debts.flatMap((planned, index) => {
    const payment = month.payments[index] ?? 0;
    if (payment === 0) return [];
    return (
      <Row
        {...KIND_APPEARANCES[planned.debt.kind]}
        key={planned.debt.id}
        title={planned.debt.name}
        subtitle={describePayment(planned, payment)}
        subtitleColor={payment === planned.debt.minimumPayment ? undefined : 'positive'}
        trailing={<Amount amount={payment} currency={currency} />}
      />
    );
  });

  return (
    <Sheet title={format.monthYear(getPlanMonth(today, monthNumber))} onClose={onClose}>
      <CollapsibleRows rows={rows} collapsedRowCount={COLLAPSED_ROW_COUNT} />
      <Footnote>
        {t('monthly.summary', {
          interest: format.amount(month.interest, currency),
          balance: format.amount(month.balance, currency),
        })}
      </Footnote>
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { getYearMonth, isValidDate } from '@/domain/dates';
import { useToday } from '@/hooks/useStores';
import { CashFlowSection } from './CashFlowSection';
import { SavingsRateSection } from './SavingsRateSection';
import { SpendingSection } from './SpendingSection';
import { useCashFlows } from './useCashFlows';

const CASH_FLOW_MONTH_COUNT = 6;

/** The sections that follow the chosen month. It starts as `linkedMonth`, if that is a past one. */
export function MonthSections({ linkedMonth }: { linkedMonth: string | undefined }): ReactElement {
  const currentMonth = getYearMonth(useToday());
  const [month, setMonth] = useState(
    linkedMonth && isValidDate(`${linkedMonth}-01`) && linkedMonth < currentMonth
      ? linkedMonth
      : currentMonth,
  );
  const cashFlows = useCashFlows(month, CASH_FLOW_MONTH_COUNT);
  const monthCashFlow = cashFlows?.at(-1);

  return (
    <>
      <SpendingSection month={month} maxMonth={currentMonth} onMonthChange={setMonth} />
      {cashFlows && <CashFlowSection cashFlows={cashFlows} />}
      {monthCashFlow && <SavingsRateSection {...monthCashFlow} />}
    </>
  );
}

import { useMemo } from 'react';
import type { LiveQuery } from '@/database/database';
import { addMonths, getMonthRange, listMonths, type YearMonth } from '@/domain/dates';
import { getCashFlow, type CashFlow, type MonthlyTotal } from '@/domain/ledger/totals';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRates } from '@/hooks/useStores';
import { createMonthlyTotalsQuery } from '@/stores/ledger/ledgerQueries';

export interface MonthlyCashFlow extends CashFlow {
  month: YearMonth;
}

/** The result names its months, so that the previous one stays consistent while the next loads. */
function createQuery(
  endMonth: YearMonth,
  monthCount: number,
): LiveQuery<{ months: YearMonth[]; totals: MonthlyTotal[] }> {
  const startMonth = addMonths(endMonth, 1 - monthCount);
  const range = { startDate: `${startMonth}-01`, endDate: getMonthRange(endMonth).endDate };
  const { tables, load } = createMonthlyTotalsQuery({ range });
  const months = listMonths(startMonth, monthCount);
  return { tables, load: async (db) => ({ months, totals: await load(db) }) };
}

/** Returns the `monthCount` months through `endMonth`, earliest first, once they have loaded. */
export function useCashFlows(
  endMonth: YearMonth,
  monthCount: number,
): MonthlyCashFlow[] | undefined {
  const rates = useRates();
  const result = useLiveQuery(
    useMemo(() => createQuery(endMonth, monthCount), [endMonth, monthCount]),
  );
  return useMemo(
    () =>
      result?.months.map((month) => {
        const totals = result.totals.filter((total) => total.month === month);
        return { month, ...getCashFlow(totals, rates) };
      }),
    [result, rates],
  );
}

import { projectCash, type CashProjection } from '@/domain/calendar/cashProjection';
import type { AmountMode } from '@/domain/calendar/dueAmounts';
import type { Currency } from '@/domain/money';
import type { Stores } from '@/stores/createStores';
import { getCashBalance } from '@/stores/ledger/ledgerSelectors';
import { getOutlook, getOutlookRange, listOverdueItems } from '@/stores/schedule/schedule';
import type { ScheduleSources } from '@/stores/schedule/scheduleSources';

export interface CashOutlook extends CashProjection {
  /** The currencies of the accounts that the starting balance leaves out. */
  missingCurrencies: Currency[];
}

/** Projects cash from today to the end of the outlook. Returns `null` with no cash account. */
export function getCashOutlook(
  stores: Stores,
  sources: ScheduleSources,
  amountMode: AmountMode,
): CashOutlook | null {
  const cashBalance = getCashBalance(stores);
  if (!cashBalance) return null;
  const { today, rates } = sources;
  const { dueItems, milestones } = getOutlook(sources);
  const projection = projectCash({
    cashBalance: cashBalance.total,
    schedule: {
      dueItems: [
        ...listOverdueItems(sources).filter(({ date }) => date < today),
        ...dueItems.filter(({ date }) => date >= today),
      ],
      milestones,
    },
    range: { ...getOutlookRange(today), startDate: today },
    amountMode,
    rates,
  });
  return { ...projection, missingCurrencies: cashBalance.missingCurrencies };
}

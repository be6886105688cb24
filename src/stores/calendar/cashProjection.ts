import { projectCash, type CashProjection } from '@/domain/calendar/cashProjection';
import type { AmountMode } from '@/domain/calendar/dueAmounts';
import type { Stores } from '@/stores/createStores';
import { getCashBalance } from '@/stores/ledger/ledgerSelectors';
import { getOutlook, getOutlookRange, listOverdueItems } from '@/stores/schedule/schedule';
import type { ScheduleSources } from '@/stores/schedule/scheduleSources';

/** Projects cash from today to the end of the outlook. Returns `null` with no cash account. */
export function getCashProjection(
  stores: Stores,
  sources: ScheduleSources,
  amountMode: AmountMode,
): CashProjection | null {
  const cashBalance = getCashBalance(stores);
  if (!cashBalance) return null;
  const { today, rates } = sources;
  const { dueItems, milestones } = getOutlook(sources);
  return projectCash({
    cashBalance,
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
}

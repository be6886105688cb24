import type { LiveQuery } from '@/database/database';
import { listSnapshots, replaceSnapshots } from '@/database/repositories/snapshots';
import { netWorthSnapshots } from '@/database/schema';
import { getYearMonth, type YearMonth } from '@/domain/dates';
import { createSnapshots, listHoldings, type NetWorthSnapshot } from '@/domain/insights/netWorth';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import type { Stores } from '@/stores/createStores';
import { showErrorToast } from '@/stores/toasts/toastStore';

function serializeSnapshots(snapshots: readonly NetWorthSnapshot[]): string {
  return JSON.stringify(snapshots, ['value', 'currency', 'isDemo']);
}

/** Brings the current month's snapshot up to date from balances that are already in memory. */
export function recordNetWorth(stores: Stores): Promise<void> {
  return stores.database.write(async (db) => {
    const month = getYearMonth(stores.today.getState().today);
    const holdings = listHoldings(
      stores.ledger.getState().assetAccounts,
      getCardSummaries(stores),
      stores.loans.getState().loans,
    );
    const snapshots = createSnapshots(month, holdings, stores.rates.getState());
    const storedSnapshots = await listSnapshots(db, month, month);
    if (serializeSnapshots(snapshots) === serializeSnapshots(storedSnapshots)) return;
    await replaceSnapshots(db, month, snapshots);
  });
}

/** Records on leaving the app, so that a month's snapshot includes its last edits. */
export function startNetWorthRecording(stores: Stores): () => void {
  return stores.services.activity.onBackground(() => {
    recordNetWorth(stores).catch((error: unknown) => showErrorToast(stores, error));
  });
}

export function createSnapshotsQuery(
  startMonth: YearMonth,
  endMonth: YearMonth,
): LiveQuery<NetWorthSnapshot[]> {
  return { tables: [netWorthSnapshots], load: (db) => listSnapshots(db, startMonth, endMonth) };
}

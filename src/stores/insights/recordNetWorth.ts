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

function getCurrentSnapshots(stores: Stores, month: YearMonth): NetWorthSnapshot[] {
  const holdings = listHoldings(
    stores.ledger.getState().assetAccounts,
    getCardSummaries(stores),
    stores.loans.getState().loans,
  );
  return createSnapshots(month, holdings, stores.rates.getState());
}

/** Brings the current month's snapshot up to date from balances that are already in memory. */
export async function recordNetWorth(stores: Stores): Promise<void> {
  const month = getYearMonth(stores.today.getState().today);
  const storedSnapshots = await stores.database.read((db) => listSnapshots(db, month, month));
  const currentSnapshots = getCurrentSnapshots(stores, month);
  if (serializeSnapshots(currentSnapshots) === serializeSnapshots(storedSnapshots)) return;
  // Another write, such as Clear demo, can commit before this one starts.
  await stores.database.write((db) =>
    replaceSnapshots(db, month, getCurrentSnapshots(stores, month)),
  );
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

import { between, eq } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { insertRows } from '@/database/insertRows';
import { netWorthSnapshots } from '@/database/schema';
import type { YearMonth } from '@/domain/dates';
import type { NetWorthSnapshot } from '@/domain/insights/netWorth';

/** Earliest first, and the user's own row before the demo's. */
export function listSnapshots(
  db: Sql,
  startMonth: YearMonth,
  endMonth: YearMonth,
): Promise<NetWorthSnapshot[]> {
  return db
    .select()
    .from(netWorthSnapshots)
    .where(between(netWorthSnapshots.month, startMonth, endMonth))
    .orderBy(netWorthSnapshots.month, netWorthSnapshots.isDemo);
}

export async function replaceSnapshots(
  db: Sql,
  month: YearMonth,
  snapshots: readonly NetWorthSnapshot[],
): Promise<void> {
  await db.delete(netWorthSnapshots).where(eq(netWorthSnapshots.month, month));
  await insertRows(db, netWorthSnapshots, snapshots);
}

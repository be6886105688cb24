import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { accounts, categories, transactions } from '@/database/schema';
import type { YearMonth } from '@/domain/dates';
import type { CategorySum, MonthlyTotal } from '@/domain/ledger/totals';
import type { Currency } from '@/domain/money';
import { createFilterCondition, type TransactionFilter } from './transactions';

/** The `tables` of a live query that reads transactions. */
export const LEDGER_TABLES = [transactions, accounts, categories];

/** Returns a row for each month and currency with income or spending, earliest first. */
export function sumMonthlyTotals(db: Sql, filter: TransactionFilter): Promise<MonthlyTotal[]> {
  const { date, type, amount } = transactions;
  const month = sql<YearMonth>`substr(${date}, 1, 7)`;
  return db
    .select({
      month,
      currency: accounts.currency,
      income: sql<number>`sum(iif(${type} = 'income', ${amount}, 0))`,
      expense: sql<number>`sum(iif(${type} = 'expense', -${amount}, 0))`,
    })
    .from(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(and(inArray(type, ['income', 'expense']), createFilterCondition(filter)))
    .groupBy(month, accounts.currency)
    .orderBy(month);
}

type CategorySumRow = [YearMonth, string | null, Currency, number, number | null];

/**
 * Returns the spending in each of `months` by category and currency. Reading one index range per
 * month, category and account is several times faster than grouping, which sorts every transaction.
 */
export async function sumCategories(db: Sql, months: readonly YearMonth[]): Promise<CategorySum[]> {
  const rows = await db.values<CategorySumRow>(sql`
    select month.value, category.id, accounts.currency, accounts.is_demo, sum((
      select -sum(amount) from transactions
      where category_id is category.id and account_id = accounts.id and type = 'expense'
        and date between month.value || '-01' and month.value || '-31'
    ))
    from json_each(${JSON.stringify(months)}) as month,
      (select id from categories union all select null) as category,
      accounts
    group by month.value, category.id, accounts.currency, accounts.is_demo`);
  // A `having` clause would run each subquery a second time.
  return rows.flatMap(([month, categoryId, currency, isDemo, amount]) =>
    amount === null ? [] : { month, categoryId, currency, amount, isDemo: isDemo === 1 },
  );
}

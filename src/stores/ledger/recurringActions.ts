import { eq } from 'drizzle-orm';
import { captureRows } from '@/database/captureRows';
import { postOccurrences } from '@/database/repositories/recurringRules';
import { recurringRules } from '@/database/schema';
import { getMonthlyDay, type RecurringInput, type RecurringRule } from '@/domain/ledger/recurring';
import { createTemplate } from '@/domain/ledger/transactions';
import type { Stores } from '@/stores/createStores';
import { writeWithUndo, type Undo } from '@/stores/undo';
import { assertLinkedAccount, requireAccount } from './ledgerSelectors';
import { writeLedger } from './writeLedger';

function findRule({ ledger }: Stores, ruleId: string): RecurringRule | undefined {
  return ledger.getState().recurringRules.find(({ id }) => id === ruleId);
}

/** Saves a rule and posts its occurrences up to today. Posted transactions do not change. */
export function saveRecurringRule(stores: Stores, input: RecurringInput): Promise<void> {
  const { id, intervalUnit, intervalCount, nextDate, endDate } = input;
  return writeLedger(stores, async (db) => {
    const nowMs = stores.services.clock.now().getTime();
    const existing = findRule(stores, id);
    const account = requireAccount(stores, input.accountId);
    const rule: RecurringRule = {
      ...createTemplate(input),
      id,
      intervalUnit,
      intervalCount,
      monthlyDay: getMonthlyDay(nextDate, existing),
      nextDate,
      endDate,
      createdAt: existing?.createdAt ?? nowMs,
      isDemo: account.isDemo,
    };
    assertLinkedAccount(stores, account, rule.toAccountId);
    await db
      .insert(recurringRules)
      .values(rule)
      .onConflictDoUpdate({ target: recurringRules.id, set: rule });
    await postOccurrences(db, rule, stores.today.getState().today, nowMs);
  });
}

/** Stops a rule and keeps what it posted. */
export function deleteRecurringRule(stores: Stores, ruleId: string): Promise<Undo> {
  return writeWithUndo(stores, async (db) => {
    const isRule = eq(recurringRules.id, ruleId);
    const revert = await captureRows(db, [[recurringRules, isRule]]);
    await db.delete(recurringRules).where(isRule);
    return revert;
  });
}

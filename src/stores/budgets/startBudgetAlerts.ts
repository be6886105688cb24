import { eq } from 'drizzle-orm';
import { createLink } from '@/constants/links';
import { budgets } from '@/database/schema';
import { isAlertDue, type BudgetProgress } from '@/domain/budgets/budgets';
import { getYearMonth, type YearMonth } from '@/domain/dates';
import { getFormatter } from '@/i18n/formatter';
import type { NotificationBody } from '@/services/push';
import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';
import { getCategoryName } from '@/stores/ledger/categoryNames';
import { queueToast, showErrorToast } from '@/stores/toasts/toastStore';
import { loadOwnProgress } from './budgetActions';

/** Records the due alerts as announced, in the transaction that finds them, so each fires once. */
function claimDueAlerts(stores: Stores, month: YearMonth): Promise<BudgetProgress[]> {
  return stores.database.write(async (db) => {
    const ownBudgets = stores.budgets.getState().budgets.filter(({ isDemo }) => !isDemo);
    const allProgress = await loadOwnProgress(db, stores, ownBudgets, month);
    const alerts = allProgress.filter((progress) => isAlertDue(progress, month));
    for (const { budget, level } of alerts) {
      await db
        .update(budgets)
        .set({ alertedLevel: level, alertedMonth: month })
        .where(eq(budgets.categoryId, budget.categoryId));
    }
    return alerts;
  });
}

function describeAlert(stores: Stores, { budget, spent, level }: BudgetProgress): NotificationBody {
  const { i18n, ledger, settings } = stores;
  const format = getFormatter(settings.getState());
  const category = ledger.getState().categories.find(({ id }) => id === budget.categoryId);
  return {
    title: i18n.t(level === 'limit' ? 'budgets:alert.limit' : 'budgets:alert.threshold', {
      category: getCategoryName(i18n, category),
    }),
    text: i18n.t('budgets:alert.text', {
      spent: format.amount(spent, budget.currency),
      limit: format.amount(budget.monthlyLimit, budget.currency),
    }),
    channel: 'budgets',
    url: createLink('Budgets'),
  };
}

async function sendDueAlerts(stores: Stores): Promise<void> {
  if (stores.budgets.getState().budgets.every(({ isDemo }) => isDemo)) return;
  const month = getYearMonth(stores.today.getState().today);
  const notifications = (await claimDueAlerts(stores, month)).map((alert) => ({
    id: `budget:${alert.budget.categoryId}:${month}:${alert.level}`,
    body: describeAlert(stores, alert),
  }));
  if (notifications.length === 0) return;
  const message = notifications.map(({ body }) => body.title).join('\n');
  queueToast(stores, { message, tone: 'info' });
  for (const { id, body } of notifications)
    await stores.services.push.scheduleLocal(id, null, body);
}

/** Checks the budgets now and whenever spending, a limit, a rate or the date changes. */
export function startBudgetAlerts(stores: Stores): () => void {
  function checkBudgets(): void {
    sendDueAlerts(stores).catch((error: unknown) => showErrorToast(stores, error));
  }

  checkBudgets();
  const sources = [stores.ledger, stores.budgets, stores.rates, stores.today];
  return combineStopFunctions(sources.map((store) => store.subscribe(checkBudgets)));
}

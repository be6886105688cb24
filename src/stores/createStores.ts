import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openDatabase, type Database } from '@/database/database';
import { toLocalDate, type IsoDate } from '@/domain/dates';
import { createI18n } from '@/i18n/createI18n';
import type { AppServices } from '@/services/services';
import { createAccountStore } from './account/accountStore';
import { createBudgetsStore } from './budgets/budgetsStore';
import { createCardsStore } from './cards/cardsStore';
import { createDealsStore } from './deals/dealsStore';
import { createDeletionStore } from './deletion/accountDeletion';
import { createDemoStore } from './demo/demoStore';
import { createLedgerStore } from './ledger/ledgerStore';
import { createLoansStore } from './loans/loansStore';
import { createLockStore } from './lock/lockStore';
import { createPayoffStore } from './payoff/payoffStore';
import { createRatesStore, type RatesStore } from './rates/ratesStore';
import { createRemindersStore } from './reminders/remindersStore';
import { createRewardsStore } from './rewards/rewardsStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createSubscriptionsStore } from './subscriptions/subscriptionsStore';
import { createToastStore } from './toasts/toastStore';

/** What every subject's store is built from. */
export interface CoreStores {
  services: AppServices;
  database: Database;
  i18n: I18n;
  settings: SettingsStore;
  today: StoreApi<{ today: IsoDate }>;
  rates: RatesStore;
  toasts: ReturnType<typeof createToastStore>;
}

type Created<Factory extends (...parameters: never[]) => unknown> = Awaited<ReturnType<Factory>>;

export interface Stores extends CoreStores {
  account: Created<typeof createAccountStore>;
  budgets: Created<typeof createBudgetsStore>;
  cards: Created<typeof createCardsStore>;
  deals: Created<typeof createDealsStore>;
  deletion: Created<typeof createDeletionStore>;
  demo: Created<typeof createDemoStore>;
  ledger: Created<typeof createLedgerStore>;
  loans: Created<typeof createLoansStore>;
  lock: Created<typeof createLockStore>;
  payoff: Created<typeof createPayoffStore>;
  reminders: Created<typeof createRemindersStore>;
  rewards: Created<typeof createRewardsStore>;
  subscriptions: Created<typeof createSubscriptionsStore>;
}

async function createCoreStores(services: AppServices, database: Database): Promise<CoreStores> {
  const settings = await createSettingsStore(services);
  const i18n = createI18n(settings.getState().language);
  settings.subscribe(({ language }, previous) => {
    if (language !== previous.language) void i18n.changeLanguage(language);
  });
  return {
    services,
    database,
    i18n,
    settings,
    today: createStore(() => ({ today: toLocalDate(services.clock.now()) })),
    rates: await createRatesStore(database, settings),
    toasts: createToastStore(),
  };
}

/** Opens and migrates the database, then loads every store. Rejects when stored data is unreadable. */
export async function createStores(services: AppServices): Promise<Stores> {
  const connection = await services.databaseFile.open();
  try {
    const core = await createCoreStores(services, await openDatabase(connection));
    return {
      ...core,
      account: await createAccountStore(core),
      budgets: await createBudgetsStore(core),
      cards: await createCardsStore(core),
      deals: await createDealsStore(core),
      deletion: await createDeletionStore(core),
      demo: await createDemoStore(core.database),
      ledger: await createLedgerStore(core),
      loans: await createLoansStore(core),
      lock: createLockStore(core),
      payoff: await createPayoffStore(core),
      reminders: await createRemindersStore(core),
      rewards: await createRewardsStore(core),
      subscriptions: await createSubscriptionsStore(core),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

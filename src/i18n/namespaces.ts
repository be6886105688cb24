import { account } from './translations/account';
import { budgets } from './translations/budgets';
import { calendar } from './translations/calendar';
import { cards } from './translations/cards';
import { common } from './translations/common';
import { deals } from './translations/deals';
import { debts } from './translations/debts';
import { decisions } from './translations/decisions';
import { home } from './translations/home';
import { insights } from './translations/insights';
import { ledger } from './translations/ledger';
import { loans } from './translations/loans';
import { onboarding } from './translations/onboarding';
import { payoff } from './translations/payoff';
import { privacy } from './translations/privacy';
import { reminders } from './translations/reminders';
import { rewards } from './translations/rewards';
import { settings } from './translations/settings';
import { statementImport } from './translations/statementImport';
import { subscriptions } from './translations/subscriptions';
import { tiers } from './translations/tiers';
import { validation } from './translations/validation';

/** Each namespace's translations by language. */
export const NAMESPACES = {
  account,
  budgets,
  calendar,
  cards,
  common,
  deals,
  debts,
  decisions,
  home,
  insights,
  ledger,
  loans,
  onboarding,
  payoff,
  privacy,
  reminders,
  rewards,
  settings,
  statementImport,
  subscriptions,
  tiers,
  validation,
};

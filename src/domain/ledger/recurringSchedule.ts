import { isDateInRange, type IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import {
  getAutomaticChargeFields,
  type DueItem,
  type Milestone,
  type Schedule,
  type ScheduleQuery,
} from '@/domain/schedule';
import type { Account } from './accounts';
import { getOccurrenceId, listPendingDates, type RecurringRule } from './recurring';
import { getEntryKind } from './transactions';

/** A transaction that a rule posted, with any later edits. */
export interface PostedOccurrence {
  id: string;
  recurringId: string | null;
  accountId: string;
  date: IsoDate;
  amount: MinorUnits;
}

export interface RecurringState {
  accounts: readonly Account[];
  recurringRules: readonly RecurringRule[];
  postedOccurrences: readonly PostedOccurrence[];
}

interface Occurrence {
  id: string;
  rule: RecurringRule;
  account: Account;
  date: IsoDate;
  /** Positive. */
  amount: MinorUnits;
  isPosted: boolean;
}

function listOccurrences(state: RecurringState, { range }: ScheduleQuery): Occurrence[] {
  const postedInRange = state.postedOccurrences.filter(({ date }) => isDateInRange(date, range));
  return state.recurringRules.flatMap((rule) => {
    const posted = postedInRange
      .filter(({ recurringId }) => recurringId === rule.id)
      .map((occurrence) => ({ ...occurrence, isPosted: true }));
    const pending = listPendingDates(rule, range).map((date) => ({
      ...rule,
      id: getOccurrenceId(rule, date),
      date,
      isPosted: false,
    }));
    return [...posted, ...pending].flatMap(({ id, accountId, date, amount, isPosted }) => {
      const account = state.accounts.find((item) => item.id === accountId);
      return account ? { id, rule, account, date, amount: Math.abs(amount), isPosted } : [];
    });
  });
}

function createBill({ id, rule, account, date, amount, isPosted }: Occurrence): DueItem {
  return {
    id: `bill:${id}`,
    kind: 'bill',
    targetId: rule.id,
    name: rule.note,
    isDemo: rule.isDemo,
    cycleKey: date,
    nominalDate: date,
    date,
    currency: account.currency,
    ...getAutomaticChargeFields(amount, isPosted),
    billedToCardId: account.type === 'card' ? account.id : null,
  };
}

function createPayday({ id, rule, account, date, amount }: Occurrence): Milestone {
  return {
    id: `payday:${id}`,
    kind: 'payday',
    targetId: rule.id,
    name: rule.note,
    isDemo: rule.isDemo,
    date,
    amount,
    currency: account.currency,
  };
}

/** Reports recurring expenses as bills and recurring income as paydays. Transfers are left out. */
export function getRecurringSchedule(state: RecurringState, query: ScheduleQuery): Schedule {
  const occurrences = listOccurrences(state, query);
  return {
    dueItems: occurrences.filter(({ rule }) => getEntryKind(rule) === 'expense').map(createBill),
    milestones: occurrences.filter(({ rule }) => rule.type === 'income').map(createPayday),
  };
}

import type { DateContext } from '@/domain/dateContext';
import { toLocalDate, type YearMonth } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { Card, CardRecord, CardTerms, Statement } from './card';
import { enterBalance, getCardBalance } from './cardBalance';
import { settleIfNothingOwed } from './cardPayments';
import { findFirstCycle } from './cycleDates';
import { processElapsedCycles } from './elapsedCycles';

type NewCard = CardTerms & Pick<Card, 'id' | 'createdAt' | 'isDemo'>;

export function createCardRecord(
  newCard: NewCard,
  balance: MinorUnits,
  context: DateContext,
): CardRecord {
  const card: Card = {
    ...newCard,
    baseBalance: balance,
    balanceDate: context.today,
    openCycleKey: findFirstCycle(newCard, context).cycleKey,
    autopayFromDate: context.today,
    overdueMarkedCycleKey: null,
    overdueClearedCycleKey: null,
  };
  const record = { card, statements: [], payments: [], dailyCharges: [], cashBackRates: [] };
  return processElapsedCycles(record, context);
}

/** Issued statements keep their dates and amounts: new terms apply to future cycles. */
export function changeCardTerms(
  record: CardRecord,
  changes: Partial<CardTerms>,
  context: DateContext,
): CardRecord {
  const previous = record.card;
  const card = { ...previous, ...changes };
  if (card.statementDay !== previous.statementDay || card.dueDay !== previous.dueDay) {
    card.openCycleKey = findFirstCycle(card, context, record.statements.at(-1)).cycleKey;
  }
  if (previous.autopay === 'off' && card.autopayFromDate < context.today) {
    card.autopayFromDate = context.today;
  }
  return processElapsedCycles({ ...record, card }, context);
}

export function changeCardBalance(
  record: CardRecord,
  balance: MinorUnits,
  context: DateContext,
): CardRecord {
  return settleIfNothingOwed(enterBalance(record, balance, context.today), context);
}

/** True while the only statement holds nothing but the figures that the user typed today. */
function isNewlyEntered({ card, statements, payments }: CardRecord, today: string): boolean {
  const isCreatedToday = toLocalDate(new Date(card.createdAt)) === today;
  return isCreatedToday && payments.length === 0 && statements.length === 1;
}

/** Applies the card form. On the day a card is added, this also corrects its first statement. */
export function editCard(
  record: CardRecord,
  terms: CardTerms,
  balance: MinorUnits,
  context: DateContext,
): CardRecord {
  // The form has no minus sign, so it shows a balance in credit as 0.
  const isBalanceChanged = balance !== Math.max(0, getCardBalance(record, context.today));
  const areFiguresChanged = isBalanceChanged || terms.minimumDue !== record.card.minimumDue;
  let result = record;
  if (areFiguresChanged && isNewlyEntered(record, context.today)) {
    const figures = { balance, minimum: Math.min(terms.minimumDue, balance), creditedAmount: 0 };
    const statements = record.statements.map((statement) =>
      statement.isConfirmed ? statement : { ...statement, ...figures },
    );
    result = { ...result, statements };
  }
  if (isBalanceChanged) result = changeCardBalance(result, balance, context);
  return changeCardTerms(result, terms, context);
}

export type StatementFigures = Pick<Statement, 'balance' | 'minimum'>;

/**
 * Stores the issuer's figures. A corrected balance of the latest statement is also the card's
 * balance at its closing, unless the user has entered a later one.
 */
export function confirmStatement(
  record: CardRecord,
  cycleKey: YearMonth,
  { balance, minimum }: StatementFigures,
): CardRecord {
  const figures = { balance, minimum: Math.min(minimum, balance), isConfirmed: true };
  const statements = record.statements.map((statement) => {
    if (statement.cycleKey !== cycleKey) return statement;
    const creditedAmount = balance === statement.balance ? statement.creditedAmount : 0;
    return { ...statement, ...figures, creditedAmount };
  });
  const latest = record.statements.at(-1);
  if (latest?.cycleKey !== cycleKey) return { ...record, statements };

  const minimumDue = minimum > 0 && minimum < balance ? minimum : record.card.minimumDue;
  const result = { ...record, statements, card: { ...record.card, minimumDue } };
  const isBalanceEntry =
    balance !== latest.balance && latest.closingDate >= record.card.balanceDate;
  return isBalanceEntry ? enterBalance(result, balance, latest.closingDate) : result;
}

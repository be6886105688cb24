import type { DateContext } from '@/domain/dateContext';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import type { CardRecord, Statement } from './card';
import { getCardBalance, sumPayments } from './cardBalance';
import { countsToward } from './cardCycles';

/** True for an unconfirmed statement that is not yet due and that closed after the entered balance. */
function isStatementOpen(
  { card }: CardRecord,
  { isConfirmed, closingDate, nominalDueDate }: Statement,
  { today, region }: DateContext,
): boolean {
  if (isConfirmed || closingDate < card.balanceDate) return false;
  return today < shiftDueDate(nominalDueDate, region, card.shiftsToBusinessDay).date;
}

function restateStatement(record: CardRecord, statement: Statement): Statement {
  const { card, payments } = record;
  // The card's balance already lacks the payments that count toward the statement.
  const countedPayments = payments.filter(
    (payment) => payment.date >= card.balanceDate && countsToward(payment, statement),
  );
  const balance = Math.max(
    0,
    getCardBalance(record, statement.closingDate) + sumPayments(countedPayments),
  );
  if (balance === statement.balance) return statement;
  return { ...statement, balance, minimum: Math.min(card.minimumDue, balance) };
}

/**
 * Recalculates the open statements, so that they include the rows added or changed since they closed.
 * Returns `record` itself when none changes.
 */
export function restateOpenStatements(record: CardRecord, context: DateContext): CardRecord {
  const statements = record.statements.map((statement) =>
    isStatementOpen(record, statement, context) ? restateStatement(record, statement) : statement,
  );
  const isChanged = statements.some((statement, index) => statement !== record.statements[index]);
  return isChanged ? { ...record, statements } : record;
}

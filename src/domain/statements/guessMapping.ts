import type { Region } from '@duemap/contracts';
import { REGION_PROFILES } from '@/domain/regions';
import { findDecimalSeparator } from './amountCells';
import { findConventionalOrder, guessDateOrder } from './dateCells';
import { isBalanceHeader } from './headerTerms';
import {
  listValues,
  type ColumnIndexes,
  type ColumnRole,
  type Statement,
  type StatementMapping,
} from './statement';

type Notation = Pick<StatementMapping, 'dateOrder' | 'decimalSeparator'>;

interface NotationGuess extends Notation {
  /** The file does not settle the setting, and the other choice would change its values. */
  isDateOrderAssumed: boolean;
  isDecimalSeparatorAssumed: boolean;
}

/** Lists the amounts that could be read differently with the other separator. */
function listSeparatedAmounts(statement: Statement, indexes: (number | undefined)[]): string[] {
  return indexes
    .flatMap((index) => listValues(statement.rows, index))
    .filter((cell) => /[.,][\d٠-٩]/.test(cell));
}

/** Decides each setting for its whole column, and takes `fallback` where the file cannot tell. */
export function guessNotation(
  statement: Statement,
  columns: ColumnIndexes,
  fallback: Notation,
): NotationGuess {
  const dates = listValues(statement.rows, columns.date);
  const dateGuess = guessDateOrder(dates, fallback.dateOrder);
  const amounts = listSeparatedAmounts(statement, [columns.amount, columns.debit, columns.credit]);
  const balanceColumn = statement.headers.findIndex(isBalanceHeader);
  const separator =
    findDecimalSeparator(amounts) ??
    findDecimalSeparator(listSeparatedAmounts(statement, [balanceColumn])) ??
    (statement.format === 'ofx' ? '.' : null);
  return {
    dateOrder: dateGuess.dateOrder,
    decimalSeparator: separator ?? fallback.decimalSeparator,
    isDateOrderAssumed: dateGuess.isAmbiguous && !findConventionalOrder(dates),
    isDecimalSeparatorAssumed: separator === null && amounts.length > 0,
  };
}

/** The mapping that reads amounts with the signs that the file gives them. */
export function guessMapping(statement: Statement, region: Region): StatementMapping {
  const { columns } = statement;
  const { dateOrder, decimalSeparator } = guessNotation(
    statement,
    columns,
    REGION_PROFILES[region],
  );
  return { columns, dateOrder, decimalSeparator, invertsSigns: false };
}

/** One amount column excludes a debit and a credit column, and the reverse. */
const CONFLICTING_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount', 'direction'],
  credit: ['amount', 'direction'],
};

/** Gives `role` the column at `index`, or none, and guesses the notation of a new column. */
export function assignColumn(
  statement: Statement,
  mapping: StatementMapping,
  role: ColumnRole,
  index: number | null,
): StatementMapping {
  const columns = { ...mapping.columns, [role]: index ?? undefined };
  if (index === null) return { ...mapping, columns };
  const conflictingRoles = CONFLICTING_ROLES[role];
  for (const conflictingRole of conflictingRoles ?? []) delete columns[conflictingRole];

  const { dateOrder, decimalSeparator } = guessNotation(statement, columns, mapping);
  if (role === 'date') return { ...mapping, columns, dateOrder };
  return conflictingRoles ? { ...mapping, columns, decimalSeparator } : { ...mapping, columns };
}

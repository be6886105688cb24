import type { Region } from '@duemap/contracts';
import { parseAmountCell } from './amountCells';
import { guessDateOrder } from './dateCells';
import { guessMapping, guessNotation } from './guessMapping';
import { parseRows } from './parseRows';
import { countMatches } from './ranking';
import { isCardPaymentLabel } from './rowTerms';
import { countColumns, listValues, type Statement, type StatementMapping } from './statement';

/** Whether the file itself says which rows are debits, so that its signs need no guess. */
function hasDirections({ format, columns, rows }: Statement): boolean {
  if (format === 'ofx' || columns.amount === undefined || columns.direction !== undefined) {
    return true;
  }
  return listValues(rows, columns.amount)
    .filter((cell) => /[a-zء-ي]/i.test(cell))
    .some((cell) => (parseAmountCell(cell, '.') ?? parseAmountCell(cell, ','))?.direction);
}

/** Files with one key can share a mapping. */
export function getLayoutKey(statement: Statement): string {
  const { format, headers } = statement;
  const columnKey = headers.length > 0 ? headers : countColumns(statement);
  return JSON.stringify([format, columnKey, hasDirections(statement)]);
}

/** Most rows of a card statement are purchases, and its payments have the opposite sign. */
function listsPurchasesAsPositive(statement: Statement, mapping: StatementMapping): boolean {
  if (hasDirections(statement)) return false;
  const purchaseSigns = parseRows(statement, mapping).transactions.map(({ amount, description }) =>
    isCardPaymentLabel(description) ? -amount : amount,
  );
  return (
    countMatches(purchaseSigns, (sign) => sign > 0) >
    countMatches(purchaseSigns, (sign) => sign < 0)
  );
}

interface MappingContext {
  region: Region;
  isCard: boolean;
  /** The mapping of the account's last import of this layout. */
  savedMapping: StatementMapping | null;
}

/** A saved date order or decimal separator yields to a file that proves another. */
export function chooseMapping(
  statement: Statement,
  { region, isCard, savedMapping }: MappingContext,
): StatementMapping {
  if (savedMapping) {
    const { columns } = savedMapping;
    const dateGuess = guessDateOrder(
      listValues(statement.rows, columns.date),
      savedMapping.dateOrder,
    );
    return {
      ...savedMapping,
      dateOrder: dateGuess.isAmbiguous ? savedMapping.dateOrder : dateGuess.dateOrder,
      decimalSeparator: guessNotation(statement, columns, savedMapping).decimalSeparator,
    };
  }
  const mapping = guessMapping(statement, region);
  return { ...mapping, invertsSigns: isCard && listsPurchasesAsPositive(statement, mapping) };
}

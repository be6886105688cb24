import { listCurrencyCodes } from './currencyCodes';
import { getCell, listValues, type Statement } from './statement';

const CURRENCIES_BY_SYMBOL = { '€': 'EUR', '£': 'GBP', '₺': 'TRY' };

/** Returns the names or numbers of the accounts that the file's rows belong to. */
export function listFileAccounts({ rows, columns }: Statement): string[] {
  return [...new Set(listValues(rows, columns.account))];
}

/** Returns the ISO codes that the file states for its amounts, if it states any. */
export function listFileCurrencies(statement: Statement, account: string | undefined): string[] {
  const { headers, columns } = statement;
  const rows = statement.rows.filter(
    (row) => account === undefined || getCell(row, columns.account) === account,
  );
  const amountColumns = [columns.amount, columns.debit, columns.credit];
  const text = [
    ...amountColumns.map((index) => headers[index ?? -1]),
    ...[...amountColumns, columns.currency].flatMap((index) => listValues(rows, index)),
  ].join(' ');
  const symbolCodes = Object.entries(CURRENCIES_BY_SYMBOL).flatMap(([symbol, code]) =>
    text.includes(symbol) ? [code] : [],
  );
  return [...new Set([...symbolCodes, ...listCurrencyCodes(text.replace(/\bTL\b/g, 'TRY'))])];
}

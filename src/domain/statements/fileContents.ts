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
  const amountColumn = columns.amount ?? columns.debit ?? -1;
  const text = [
    headers[amountColumn],
    listValues(rows, amountColumn)[0],
    ...new Set(listValues(rows, columns.currency)),
  ].join(' ');
  const symbolCodes = Object.entries(CURRENCIES_BY_SYMBOL).flatMap(([symbol, code]) =>
    text.includes(symbol) ? [code] : [],
  );
  const codes = text.replace(/\bTL\b/g, 'TRY').match(/\b(USD|EUR|GBP|TRY|AED|CAD|AUD|CHF|SAR)\b/g);
  return [...new Set([...symbolCodes, ...(codes ?? [])])];
}

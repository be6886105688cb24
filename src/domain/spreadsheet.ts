import type { Region } from '@duemap/contracts';
import Papa from 'papaparse';
import { REGION_PROFILES } from './regions';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would evaluate. A negative amount is only a number. */
const FORMULA_START = /^(?!-\d+[.,]\d+$)[=+\-@\t\r]/;

/** Writes CSV that opens in the region's spreadsheets: semicolons where the comma is the decimal. */
export function formatSpreadsheet(rows: readonly string[][], region: Region): string {
  const delimiter = REGION_PROFILES[region].decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse([...rows], { delimiter, escapeFormulae: FORMULA_START });
}

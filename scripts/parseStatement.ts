// Usage: npm run --silent statement:parse -- FILE [--region DE]
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { REGIONS } from '@duemap/contracts';
import { guessMapping } from '@/domain/statements/guessMapping';
import { parseRows } from '@/domain/statements/parseRows';
import { readStatement } from '@/domain/statements/readStatement';
import { UserError } from '@/domain/userError';
import { createI18n } from '@/i18n/createI18n';
import { describeError } from '@/i18n/describeError';

const USAGE = `Usage: statement:parse -- FILE [--region ${REGIONS.join('|')}]`;

const i18n = createI18n('en');

function printStatement(): void {
  const { values, positionals } = parseArgs({
    options: { region: { type: 'string', default: 'US' } },
    allowPositionals: true,
  });
  const region = REGIONS.find((candidate) => candidate === values.region.toUpperCase());
  const [filePath] = positionals;
  if (!region || !filePath || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const statement = readStatement(readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath)));
  const { transactions, rejectedRows } = parseRows(statement, guessMapping(statement, region));
  const output = {
    transactions: transactions.map(({ date, amount, description }) => ({
      date,
      amount,
      description,
    })),
    rejectedRows: rejectedRows.map(({ lineNumber, reason, value }) => ({
      lineNumber,
      reason: [i18n.t(`statementImport:rejections.${reason}`), value].filter(Boolean).join(': '),
    })),
  };
  console.log(JSON.stringify(output, null, 2));
}

try {
  printStatement();
} catch (error) {
  console.error(error instanceof UserError ? describeError(i18n, error) : String(error));
  process.exitCode = 1;
}

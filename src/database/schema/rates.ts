import { CURRENCIES } from '@duemap/contracts';
import { primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { currencyColumn } from './columns';

export const manualRates = sqliteTable(
  'manual_rates',
  {
    ...currencyColumn,
    quoteCurrency: text('quote_currency', { enum: CURRENCIES }).notNull(),
    rate: real('rate').notNull(),
    date: text('date').notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.quoteCurrency] })],
);

import { CURRENCIES } from '@duemap/contracts';
import { integer, text } from 'drizzle-orm/sqlite-core';

export const idColumn = { id: text('id').primaryKey() };

export const currencyColumn = { currency: text('currency', { enum: CURRENCIES }).notNull() };

/** Milliseconds since the Unix epoch. */
export const createdAtColumn = { createdAt: integer('created_at').notNull() };

/** Clear demo deletes the flagged rows of every table that has this column. */
export const isDemoColumn = { isDemo: integer('is_demo', { mode: 'boolean' }).notNull() };

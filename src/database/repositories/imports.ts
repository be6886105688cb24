import { and, desc, eq, isNotNull, like, or, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { accounts, importMappings, imports, payments, transactions } from '@/database/schema';
import type { MinorUnits } from '@/domain/money';
import { statementMappingSchema, type StatementMapping } from '@/domain/statements/statement';
import { deletePayment } from './payments';

export type ImportRecord = typeof imports.$inferSelect;

/** The id of an imported transaction or payment. Its prefix lets an undo find the payments. */
export function getImportedRowId(importId: string, index: number | '%'): string {
  return `${importId}-${index}`;
}

/** Newest first. */
export function listImports(db: Sql): Promise<ImportRecord[]> {
  return db
    .select()
    .from(imports)
    .orderBy(desc(imports.createdAt), sql`rowid desc`);
}

export async function findImport(db: Sql, importId: string): Promise<ImportRecord | null> {
  const [record] = await db.select().from(imports).where(eq(imports.id, importId));
  return record ?? null;
}

async function offsetOpeningBalance(db: Sql, accountId: string, offset: MinorUnits): Promise<void> {
  if (offset === 0) return;
  await db
    .update(accounts)
    .set({ openingBalance: sql`${accounts.openingBalance} + ${offset}` })
    .where(eq(accounts.id, accountId));
}

export async function insertImport(db: Sql, record: ImportRecord): Promise<void> {
  await db.insert(imports).values(record);
  await offsetOpeningBalance(db, record.accountId, record.balanceOffset);
}

/**
 * Deletes an import with its transactions and payments, and reverts its balance offset. A row that
 * a payment or a recurring rule has adopted since stays with it.
 */
export async function deleteImport(db: Sql, record: ImportRecord): Promise<void> {
  const importedPayments = await db
    .select({ id: payments.id })
    .from(payments)
    .where(like(payments.id, getImportedRowId(record.id, '%')));
  for (const { id } of importedPayments) await deletePayment(db, id);
  const isImported = eq(transactions.importId, record.id);
  await db
    .update(transactions)
    .set({ importId: null, importHash: null })
    .where(
      and(isImported, or(isNotNull(transactions.paymentId), isNotNull(transactions.recurringId))),
    );
  await db.delete(transactions).where(isImported);
  await offsetOpeningBalance(db, record.accountId, -record.balanceOffset);
  await db.delete(imports).where(eq(imports.id, record.id));
}

export async function findMapping(
  db: Sql,
  accountId: string,
  layoutKey: string,
): Promise<StatementMapping | null> {
  const [row] = await db
    .select()
    .from(importMappings)
    .where(and(eq(importMappings.accountId, accountId), eq(importMappings.layoutKey, layoutKey)));
  return row ? statementMappingSchema.parse(JSON.parse(row.mapping)) : null;
}

export async function saveMapping(
  db: Sql,
  fields: Omit<typeof importMappings.$inferSelect, 'mapping'>,
  mapping: StatementMapping,
): Promise<void> {
  const row = { ...fields, mapping: JSON.stringify(mapping) };
  await db
    .insert(importMappings)
    .values(row)
    .onConflictDoUpdate({ target: [importMappings.accountId, importMappings.layoutKey], set: row });
}

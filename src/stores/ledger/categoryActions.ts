import { eq } from 'drizzle-orm';
import { categories, recurringRules, transactions } from '@/database/schema';
import type { Category } from '@/domain/ledger/categories';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { getCategoryName } from './categoryNames';

/** A built-in category that keeps its translated name goes on following the language. */
export function saveCategory(stores: Stores, input: Category & { name: string }): Promise<void> {
  const translatedName = getCategoryName(stores.i18n, { id: input.id, name: null });
  const name = input.name === translatedName ? null : input.name;
  const { icon, colorIndex } = input;
  return stores.database.write(async (db) => {
    await db
      .insert(categories)
      .values(input)
      .onConflictDoUpdate({ target: categories.id, set: { name, icon, colorIndex } });
  });
}

/** Deletes a category and its budget. Its transactions and rules move to `replacementId`. */
export function deleteCategory(
  stores: Stores,
  category: Category,
  replacementId: string | null,
): Promise<void> {
  return stores.database.write(async (db) => {
    const hasSibling = stores.ledger
      .getState()
      .categories.some(({ id, kind }) => kind === category.kind && id !== category.id);
    if (!hasSibling) throw new UserError('ledger:categories.lastOfKind');
    for (const table of [transactions, recurringRules]) {
      await db
        .update(table)
        .set({ categoryId: replacementId })
        .where(eq(table.categoryId, category.id));
    }
    await db.delete(categories).where(eq(categories.id, category.id));
  });
}

import { sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { categories } from '@/database/schema';
import { BUILT_IN_CATEGORIES, type Category } from '@/domain/ledger/categories';

export function listCategories(db: Sql): Promise<Category[]> {
  return db
    .select()
    .from(categories)
    .orderBy(sql`rowid`);
}

export async function insertBuiltInCategories(db: Sql): Promise<void> {
  await db.insert(categories).values([...BUILT_IN_CATEGORIES]);
}

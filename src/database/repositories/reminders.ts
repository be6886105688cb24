import { eq, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { reminders } from '@/database/schema';
import { reminderChoicesSchema, type Reminder } from '@/domain/reminders/reminder';

/** Rejects when a row is out of range, which rolls back the restore of a damaged backup. */
export async function listReminders(db: Sql): Promise<Reminder[]> {
  const rows = await db
    .select()
    .from(reminders)
    .orderBy(sql`rowid`);
  return rows.map((row) => ({ ...row, ...reminderChoicesSchema.parse(row) }));
}

export async function upsertReminder(db: Sql, reminder: Reminder): Promise<void> {
  await db
    .insert(reminders)
    .values(reminder)
    .onConflictDoUpdate({ target: reminders.targetId, set: reminder });
}

/** Returns the deleted reminder, which an undo can pass to `upsertReminder`. */
export async function deleteReminder(db: Sql, targetId: string): Promise<Reminder | undefined> {
  const [reminder] = await db.delete(reminders).where(eq(reminders.targetId, targetId)).returning();
  return reminder;
}

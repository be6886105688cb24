import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  REMINDER_TARGET_TYPES,
  type ReminderChannel,
  type ReminderOffset,
} from '@/domain/reminders/reminder';
import { createdAtColumn, isDemoColumn } from './columns';

export const reminders = sqliteTable('reminders', {
  targetId: text('target_id').primaryKey(),
  targetType: text('target_type', { enum: REMINDER_TARGET_TYPES }).notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  offsetDays: text('offset_days', { mode: 'json' }).$type<ReminderOffset[]>().notNull(),
  repeatEveryDays: integer('repeat_every_days'),
  channels: text('channels', { mode: 'json' }).$type<ReminderChannel[]>().notNull(),
  ...createdAtColumn,
  ...isDemoColumn,
});

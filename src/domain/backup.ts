import { z } from 'zod';
import { settingsSchema } from './settings';

export const BACKUP_FORMAT = 'duemap-backup';
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** The tier, the sign-in, the lock and Privacy Mode belong to a device and are never restored. */
export const backupSettingsSchema = settingsSchema.pick({
  language: true,
  homeCurrency: true,
  region: true,
  formerRegions: true,
  appearance: true,
  calendarHiddenKinds: true,
  calendarAmountMode: true,
});

const tableDumpSchema = z.object({
  columns: z.array(z.string()),
  // The checksum covers the cells, so tens of thousands of rows need no second pass.
  rows: z.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
});

export const backupContentSchema = z.object({
  createdAt: z.iso.datetime(),
  settings: backupSettingsSchema,
  tables: z.record(z.string(), tableDumpSchema),
});

export const backupEnvelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  /** The database schema version that `content.tables` follows. */
  version: z.int().positive(),
  /** The SHA-256 digest of `JSON.stringify(content)`. */
  checksum: z.string(),
  content: z.unknown(),
});

export type BackupContent = z.infer<typeof backupContentSchema>;
export type TableDumps = BackupContent['tables'];

export function countBackupRows(tables: TableDumps, tableName: string): number {
  return tables[tableName]?.rows.length ?? 0;
}

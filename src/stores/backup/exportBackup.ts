import { SCHEMA_VERSION } from '@/database/migrate';
import { dumpTables } from '@/database/repositories/backup';
import {
  BACKUP_FORMAT,
  backupSettingsSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type BackupContent,
} from '@/domain/backup';
import type { ProgressListener } from '@/domain/progress';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { shareExport } from '@/stores/shareExport';

/** Writes every record and the preferences to one file, and opens the share sheet. */
export async function exportBackup(stores: Stores, onProgress?: ProgressListener): Promise<void> {
  const { services, database, settings } = stores;
  const now = services.clock.now();
  const content: BackupContent = {
    createdAt: now.toISOString(),
    settings: backupSettingsSchema.parse(settings.getState()),
    tables: await database.read((db) => dumpTables(db, onProgress)),
  };
  const checksum = await services.crypto.hashText(JSON.stringify(content));
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: SCHEMA_VERSION,
    checksum,
    content,
  });
  const bytes = new TextEncoder().encode(json);
  // A backup that Restore would refuse must not look like a safe copy.
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new UserError('privacy:backup.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
  }

  const name = `duemap-backup-${stores.today.getState().today}.json`;
  await shareExport(services, { name, mimeType: 'application/json', bytes });
  await settings.update({ lastBackupAt: now.getTime() });
}

import { replaceTables } from '@/database/repositories/backup';
import type { BackupContent } from '@/domain/backup';
import type { ProgressListener } from '@/domain/progress';
import { UserError } from '@/domain/userError';
import type { AppServices } from '@/services/services';
import { createStores, type Stores } from '@/stores/createStores';
import { updateToCurrentDate } from '@/stores/startBackgroundWork';

/** Replaces every record in one transaction. The reminders follow the stores by themselves. */
export async function restoreBackup(
  stores: Stores,
  backup: BackupContent,
  onProgress?: ProgressListener,
): Promise<void> {
  await stores.database.write((db) => replaceTables(db, backup.tables, onProgress));
  // The preferences follow the records, because a change of layout direction reloads the app.
  await stores.settings.update({ ...backup.settings, isFirstRunComplete: true }).catch(() => {
    throw new UserError('privacy:restore.errors.preferences');
  });
  // The elapsed days need the restored region's holidays and home currency's rates.
  await updateToCurrentDate(stores);
}

/** Replaces a database that does not open with a new one that holds `backup`. */
export async function recoverFromBackup(
  services: AppServices,
  backup: BackupContent,
  onProgress?: ProgressListener,
): Promise<void> {
  await services.databaseFile.remove();
  const stores = await createStores(services);
  try {
    await restoreBackup(stores, backup, onProgress);
  } finally {
    await stores.database.close();
  }
}

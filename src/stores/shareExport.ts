import type { AppServices } from '@/services/services';

interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/**
 * Opens the share sheet for `file`. On Android the receiving app may read the file after the sheet
 * has closed, so it is removed when the user next leaves the app, or else at the next launch.
 */
export async function shareExport(services: AppServices, file: ExportFile): Promise<void> {
  await services.mediaStore.put(file.name, file.bytes);
  await services.fileSharer.shareFile(file.name, file.mimeType);
  const unsubscribe = services.activity.onBackground(() => {
    unsubscribe();
    services.mediaStore.remove(file.name).catch(() => undefined);
  });
}

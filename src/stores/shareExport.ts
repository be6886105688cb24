import type { AppServices } from '@/services/services';

export interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/**
 * Opens the share sheet for `file`. The file stays in the media store until the next launch clears
 * it, because on Android the receiving app reads it after the sheet has closed.
 */
export async function shareExport(services: AppServices, file: ExportFile): Promise<void> {
  await services.mediaStore.put(file.name, file.bytes);
  await services.fileSharer.shareFile(file.name, file.mimeType);
}

import { SCHEMA_VERSION } from '@/database/migrate';
import {
  BACKUP_FORMAT,
  backupContentSchema,
  backupEnvelopeSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type BackupContent,
} from '@/domain/backup';
import { UserError } from '@/domain/userError';
import type { AppServices } from '@/services/services';

const HEADER_LENGTH = 200;
const DAMAGED_MESSAGE_KEY = 'privacy:restore.errors.damaged';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UserError(DAMAGED_MESSAGE_KEY);
  }
}

async function parseBackup({ crypto }: AppServices, text: string): Promise<BackupContent> {
  // The header alone tells a truncated backup from a file of another kind.
  if (!text.slice(0, HEADER_LENGTH).includes(`"${BACKUP_FORMAT}"`)) {
    throw new UserError('privacy:restore.errors.foreign');
  }
  const envelope = backupEnvelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) throw new UserError(DAMAGED_MESSAGE_KEY);
  if (envelope.version > SCHEMA_VERSION) throw new UserError('privacy:restore.errors.newer');

  const content = backupContentSchema.safeParse(envelope.content).data;
  const isIntact =
    content && envelope.checksum === (await crypto.hashText(JSON.stringify(envelope.content)));
  if (!isIntact) throw new UserError(DAMAGED_MESSAGE_KEY);
  return content;
}

/** Lets the user pick a backup and validates it. Resolves to `null` when the user cancels. */
export async function pickBackup(services: AppServices): Promise<BackupContent | null> {
  const file = await services.filePicker.pickFile();
  if (!file) return null;
  try {
    if (file.byteCount > MAX_BACKUP_BYTES) {
      throw new UserError('privacy:restore.errors.oversized', { megabytes: MAX_BACKUP_MEGABYTES });
    }
    const bytes = await services.mediaStore.get(file.mediaName);
    return await parseBackup(services, new TextDecoder().decode(bytes ?? undefined));
  } finally {
    await services.mediaStore.remove(file.mediaName);
  }
}

import type { i18n as I18n } from 'i18next';
import { UserError } from '@/domain/userError';

const DISK_FULL_MESSAGE = /SQLITE_FULL|ENOSPC|disk is full|no space left|enough space/i;

function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return DISK_FULL_MESSAGE.test(error.message) || isDiskFullError(error.cause);
}

/** Returns the message that the user sees for a failed action. */
export function describeError(i18n: I18n, error: unknown): string {
  const defaultValue = i18n.t('errors.unexpected');
  if (error instanceof UserError) {
    return i18n.t(error.messageKey, { ...error.messageValues, defaultValue });
  }
  return isDiskFullError(error) ? i18n.t('errors.diskFull') : defaultValue;
}

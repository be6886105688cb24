import type { i18n as I18n } from 'i18next';
import { describeError } from '@/i18n/describeError';
import { ServerError, type ServerErrorKind } from '@/services/server';

const MESSAGE_KEYS = {
  unreachable: 'unreachable',
  timeout: 'unreachable',
  rateLimited: 'rateLimited',
  wrongCode: 'wrongCode',
  expiredCode: 'expiredCode',
  refused: 'refused',
  malformed: 'refused',
  limit: 'refused',
  unauthenticated: 'refused',
} as const satisfies Record<ServerErrorKind, string>;

export function describeServerError(i18n: I18n, error: unknown): string {
  if (!(error instanceof ServerError)) return describeError(i18n, error);
  return i18n.t(`account:errors.${MESSAGE_KEYS[error.kind]}`);
}

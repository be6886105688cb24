import type { Settings } from '@/domain/settings';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export type Formatter = NumberFormatter & DateFormatter;

const formatters = new Map<string, Formatter>();

/** Returns the one formatter of these settings. Every amount that a user sees goes through it. */
export function getFormatter(
  settings: Pick<Settings, 'language' | 'region' | 'privacyMode'>,
): Formatter {
  const key = `${settings.language}:${settings.region}:${settings.privacyMode}`;
  const formatter = formatters.get(key) ?? {
    ...createNumberFormatter(settings),
    ...createDateFormatter(settings),
  };
  formatters.set(key, formatter);
  return formatter;
}

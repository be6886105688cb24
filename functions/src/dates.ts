import type { IsoDate } from '@duemap/contracts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

import type { Currency, Region } from '@duemap/contracts';

export type DateOrder = 'MDY' | 'DMY' | 'YMD';

interface RegionProfile {
  currency: Currency;
  dateOrder: DateOrder;
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: 0 | 1;
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  currencyPosition: 'before' | 'after';
  uses12HourClock: boolean;
}

const POINT_DECIMAL = { decimalSeparator: '.', groupSeparator: ',' } as const;
const COMMA_DECIMAL = { decimalSeparator: ',', groupSeparator: '.' } as const;
const DAY_FIRST = { dateOrder: 'DMY', firstWeekday: 1, uses12HourClock: false } as const;
const EURO = {
  ...DAY_FIRST,
  ...COMMA_DECIMAL,
  currency: 'EUR',
  currencyPosition: 'after',
} as const;

export const REGION_PROFILES: Record<Region, RegionProfile> = {
  US: {
    ...POINT_DECIMAL,
    currency: 'USD',
    currencyPosition: 'before',
    dateOrder: 'MDY',
    firstWeekday: 0,
    uses12HourClock: true,
  },
  GB: { ...DAY_FIRST, ...POINT_DECIMAL, currency: 'GBP', currencyPosition: 'before' },
  DE: EURO,
  FR: { ...EURO, groupSeparator: '\u00a0' },
  ES: EURO,
  TR: { ...DAY_FIRST, ...COMMA_DECIMAL, currency: 'TRY', currencyPosition: 'before' },
  AE: {
    ...DAY_FIRST,
    ...POINT_DECIMAL,
    currency: 'AED',
    currencyPosition: 'before',
    uses12HourClock: true,
  },
};

import type { Language } from '@duemap/contracts';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { tr } from 'date-fns/locale/tr';
import { toLocalInstant, type IsoDate, type YearMonth } from '@/domain/dates';
import { REGION_PROFILES } from '@/domain/regions';
import type { Settings } from '@/domain/settings';

const LOCALES: Record<Language, Locale> = { en: enUS, tr, de, fr, es, ar };

const NOON = 12;

/** French and Spanish write month and weekday names in lowercase, except at the start of a heading. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export interface DateFormatter {
  /** `Jan 15` */
  monthDay(date: IsoDate): string;
  /** `Jan 15, 2027` */
  date(date: IsoDate): string;
  /** `Fri, Jan 15` */
  shortWeekdayDate(date: IsoDate): string;
  /** `Friday, Jan 15`, capitalized */
  weekdayDate(date: IsoDate): string;
  /** `Fri` */
  shortWeekday(date: IsoDate): string;
  /** `F` */
  narrowWeekday(date: IsoDate): string;
  /** `January 2027`, capitalized */
  monthYear(yearMonth: YearMonth): string;
  /** `January 2027`, inside a sentence */
  inlineMonthYear(yearMonth: YearMonth): string;
  /** `Jan 2027` */
  shortMonthYear(yearMonth: YearMonth): string;
  /** `January` */
  month(yearMonth: YearMonth): string;
  /** `Jan` */
  shortMonth(yearMonth: YearMonth): string;
  /** `8:40 AM` or `08:40` */
  time(instant: Date): string;
}

/** Takes names from the language, and the English day order and the clock from the region. */
export function createDateFormatter({
  language,
  region,
}: Pick<Settings, 'language' | 'region'>): DateFormatter {
  const locale = LOCALES[language];
  const { dateOrder, uses12HourClock } = REGION_PROFILES[region];
  const isMonthFirst = language === 'en' && dateOrder === 'MDY';
  // Arabic does not abbreviate month names, nor a weekday beside a date.
  const shortMonth = language === 'ar' ? 'MMMM' : 'MMM';
  const shortWeekday = language === 'ar' ? 'EEEE' : 'EEE';
  const day = language === 'de' ? 'd.' : 'd';
  const monthDay = isMonthFirst ? `${shortMonth} d` : `${day} ${shortMonth}`;

  function joinWeekday(weekday: string): string {
    if (language === 'tr') return `${monthDay} ${weekday}`;
    if (language === 'fr') return `${weekday} ${monthDay}`;
    return `${weekday}${language === 'ar' ? '،' : ','} ${monthDay}`;
  }

  function createDatePattern(pattern: string): (date: IsoDate) => string {
    const cache = new Map<IsoDate, string>();
    return (date) => {
      const text = cache.get(date) ?? format(toLocalInstant(date, NOON), pattern, { locale });
      cache.set(date, text);
      return text;
    };
  }

  function createMonthPattern(pattern: string): (yearMonth: YearMonth) => string {
    const formatDate = createDatePattern(pattern);
    return (yearMonth) => formatDate(`${yearMonth}-01`);
  }

  const formatWeekdayDate = createDatePattern(joinWeekday('EEEE'));
  const formatNarrowWeekday = createDatePattern('ccccc');
  const inlineMonthYear = createMonthPattern('LLLL y');
  return {
    monthDay: createDatePattern(monthDay),
    date: createDatePattern(`${monthDay}${isMonthFirst ? ',' : ''} y`),
    shortWeekdayDate: createDatePattern(joinWeekday(shortWeekday)),
    weekdayDate: (date) => capitalize(formatWeekdayDate(date)),
    shortWeekday: createDatePattern('ccc'),
    narrowWeekday: (date) => capitalize(formatNarrowWeekday(date)),
    monthYear: (yearMonth) => capitalize(inlineMonthYear(yearMonth)),
    inlineMonthYear,
    shortMonthYear: createMonthPattern(`${shortMonth} y`),
    month: createMonthPattern('LLLL'),
    shortMonth: createMonthPattern(shortMonth),
    time: (instant) => format(instant, uses12HourClock ? 'h:mm a' : 'HH:mm', { locale }),
  };
}

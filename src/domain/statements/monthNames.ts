import type { Month } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { tr } from 'date-fns/locale/tr';
import { MONTHS_PER_YEAR } from '@/domain/dates';
import { toWords } from './terms';

const MIN_ABBREVIATION_LENGTH = 3;

/** A weekday, a month, and fillers such as `de` or `th`. */
const MAX_WORD_COUNT = 4;

/** The Arabic names of the Levant, which date-fns lacks. Names of two words are joined. */
const LEVANTINE_NAMES =
  'كانونالثاني شباط آذار نيسان أيار حزيران تموز آب أيلول تشرينالأول تشرينالثاني كانونالأول';

function buildMonthsByName(): Map<string, number> {
  const monthsByName = new Map([['mrz', 3]]);
  for (const locale of [enUS, tr, de, fr, es, ar]) {
    for (let monthIndex = 0; monthIndex < MONTHS_PER_YEAR; monthIndex += 1) {
      const name = toWords(locale.localize.month(monthIndex as Month, { width: 'wide' }));
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
        monthsByName.set(name.slice(0, length), monthIndex + 1);
      }
    }
  }
  toWords(LEVANTINE_NAMES)
    .split(' ')
    .forEach((name, monthIndex) => monthsByName.set(name, monthIndex + 1));
  // French for both June and July.
  monthsByName.delete('jui');
  return monthsByName;
}

let monthsByName: Map<string, number> | undefined;

/** Returns 1 to 12 for the month that a date names or abbreviates, in any of the app's languages. */
export function findMonth(dateText: string): number | undefined {
  const months = (monthsByName ??= buildMonthsByName());
  const words = toWords(dateText)
    .replace(/(كانون|تشرين) /, '$1')
    .split(' ');
  if (words.length > MAX_WORD_COUNT) return undefined;
  // The last match wins, because a leading weekday such as `mar.` can look like a month.
  return words.flatMap((word) => months.get(word) ?? []).at(-1);
}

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
  // French for both June and July.
  monthsByName.delete('jui');
  return monthsByName;
}

let monthsByName: Map<string, number> | undefined;

/** Returns 1 to 12 for a normalized month name or abbreviation in any of the app's languages. */
export function findMonth(word: string): number | undefined {
  monthsByName ??= buildMonthsByName();
  return monthsByName.get(word);
}

const PRINTABLE_ASCII = /^[ -~]*$/;
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;

/** Letters that Unicode normalization leaves distinct from the letters people type for them. */
const LETTER_FOLDS: Record<string, string> = { ı: 'i', ß: 'ss', œ: 'oe', æ: 'ae', ى: 'ي', ة: 'ه' };

/** Removes case and diacritics, so that `istanbul` matches `İSTANBUL`. */
export function normalizeSearchText(text: string): string {
  // Most descriptions need no normalization, which is slow over the thousands of rows of an import.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ıßœæىة]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

const MAX_LISTED_NAME_COUNT = 3;

/** Joins the parts of a subtitle with a middle dot, and skips the empty ones. */
export function joinLabels(labels: readonly (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Returns `A, B, C`, or `A, B, C +4` for a longer list. */
export function joinNames(names: readonly string[]): string {
  const text = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${text} +${omittedCount}` : text;
}

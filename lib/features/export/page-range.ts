/** Hyphens, dashes, the minus sign, and the tildes and long vowel mark that East Asian keyboards give. */
const DASH_PATTERN = /\s*[-\u2010-\u2015\u2212~\u301c\u30fc]\s*/g;
const SEPARATOR_PATTERN = /[\s,;\u3001]+/;
const PART_PATTERN = /^(?:(\d+)|(\d+)-(\d*)|-(\d+))$/;

export type PageRangeError =
  | { code: 'malformed'; part: string }
  | { code: 'outOfRange'; page: string }
  | { code: 'reversed'; first: number; last: number };

export type PageRange = { isValid: true; pageIndexes: number[] } | { isValid: false; error: PageRangeError };

/**
 * Parses page numbers such as `1-3, 7`, `5-` (to the end) and `-4` (from the start) into ascending, distinct,
 * zero-based indexes. Text that names no page selects all `pageCount` pages.
 */
export function parsePageRange(text: string, pageCount: number): PageRange {
  // NFKC turns full-width digits and punctuation into ASCII.
  const parts = text.normalize('NFKC').replace(DASH_PATTERN, '-').split(SEPARATOR_PATTERN).filter(Boolean);
  const isSelected: boolean[] = Array(pageCount).fill(parts.length === 0);
  for (const part of parts) {
    const match = PART_PATTERN.exec(part);
    if (!match) return { isValid: false, error: { code: 'malformed', part } };
    const [, single, start, end, endOnly] = match;
    const bounds = [single || start || '1', single || end || endOnly || String(pageCount)];
    const page = bounds.find((bound) => Number(bound) < 1 || Number(bound) > pageCount);
    if (page) return { isValid: false, error: { code: 'outOfRange', page } };
    const [first, last] = bounds.map(Number);
    if (first > last) return { isValid: false, error: { code: 'reversed', first, last } };
    isSelected.fill(true, first - 1, last);
  }
  return { isValid: true, pageIndexes: isSelected.flatMap((selected, index) => (selected ? [index] : [])) };
}

/** Formats ascending, zero-based `pageIndexes` as page numbers, such as `1–3, 7`. */
export function formatPageRange(pageIndexes: number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const index of pageIndexes) {
    const run = runs[runs.length - 1];
    if (run?.last === index - 1) run.last = index;
    else runs.push({ first: index, last: index });
  }
  return runs.map(({ first, last }) => (first === last ? first + 1 : `${first + 1}–${last + 1}`)).join(', ');
}

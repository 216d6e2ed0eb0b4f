/** A range of a text in UTF-16 code units; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/** Letters and punctuation that Unicode does not decompose to what people type instead. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
};
const FOLDED_CHARACTER = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');
/** Accents, soft hyphens, zero-width characters and NUL. Hindi and Japanese marks are not accents, and stay. */
const IGNORED_CHARACTER = /[\u0300-\u036f\u00ad\u200b-\u200d\ufeff\0]/g;
/** A hyphen after a letter is dropped with its line break, so "nega-/tive" and "great-/uncle" both match. */
const WORD_HYPHEN = /([^\s\d-])-+(?:[^\S\n]*\n\s*)?/g;
/** Chinese and Japanese lines join without a space. */
const SPACE_AFTER_IDEOGRAPH = /([\u3001-\u30ff\u3400-\u9fff])\s+/g;
/** A character with the marks, hyphens and spaces after it, which `foldText` folds independently of the rest. */
const FOLD_SEGMENT = /[^][\u0300-\u036f\u3099\u309a]*[-‐]*\s*/gu;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .normalize('NFC')
    .replace(FOLDED_CHARACTER, (character) => CHARACTER_FOLDS[character])
    .replace(WORD_HYPHEN, '$1')
    .replace(SPACE_AFTER_IDEOGRAPH, '$1')
    .replace(/\s+/g, ' ');
}

/** Folds case, accents, quotes, hyphenation and whitespace. Stored text and queries both pass through it. */
export function normalizeForSearch(text: string): string {
  return foldText(text).trim();
}

/** Returns the ranges of `text` that match `query` under `normalizeForSearch`, in order. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') return [];

  const foldedSegments = new Map<string, string>();
  const sourceRanges: MatchRange[] = [];
  let foldedText = '';
  let offset = 0;
  for (const segment of text.match(FOLD_SEGMENT) ?? []) {
    const foldedSegment = foldedSegments.get(segment) ?? foldText(segment);
    foldedSegments.set(segment, foldedSegment);
    const range = { start: offset, end: offset + segment.trimEnd().length };
    for (let index = 0; index < foldedSegment.length; index++) sourceRanges.push(range);
    foldedText += foldedSegment;
    offset += segment.length;
  }

  const matches: MatchRange[] = [];
  let matchIndex = foldedText.indexOf(normalizedQuery);
  while (matchIndex >= 0) {
    const endIndex = matchIndex + normalizedQuery.length;
    matches.push({ start: sourceRanges[matchIndex].start, end: sourceRanges[endIndex - 1].end });
    matchIndex = foldedText.indexOf(normalizedQuery, endIndex);
  }
  return matches;
}

import type { OcrLanguage } from './languages';

export const BULLET = '•';

type Replacement = [pattern: RegExp, replace: (match: string) => string];

const FULL_WIDTH_OFFSET = 0xfee0;
const convertToFullWidth = (mark: string) => String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_OFFSET);

/** Punctuation is full-width beside Han characters and kana, but the networks emit ASCII. */
const FULL_WIDTH_PUNCTUATION: Replacement[] = [
  [/[\u3040-\u9fff][,;:?!)]/g, (pair) => pair[0] + convertToFullWidth(pair[1])],
  [/\((?=[\u3040-\u9fff])/g, convertToFullWidth],
];

/** Each network's habitual confusions of characters that look the same. */
const REPLACEMENTS: Partial<Record<OcrLanguage, Replacement[]>> = {
  // The pronoun "I", alone or in a contraction.
  en: [[/^["“‘']?[|\]](?=$|['’](?:m|d|ll|ve)\b)/, (match) => `${match.slice(0, -1)}I`]],
  // The micro sign and the symbol forms of beta, phi and rho.
  el: [[/[\u00b5\u03d0\u03d5\u03f1]/g, (symbol) => symbol.normalize('NFKC')]],
  // The Icelandic eth.
  vi: [
    [/\u00d0/g, () => 'Đ'],
    [/\u00f0/g, () => 'đ'],
  ],
  // Zero-width joiners.
  hi: [[/[\u200c\u200d]/g, () => '']],
  ja: FULL_WIDTH_PUNCTUATION,
  'zh-Hans': FULL_WIDTH_PUNCTUATION,
};

/** No network knows the bullet. */
const MISREAD_BULLET = /^[¢©®°]$/;
/** The networks read a wide space as an underscore. */
const MISREAD_SPACE = /^_+|_+$/g;
/** A network that wavers between the straight and the curly form of one quotation mark emits both. */
const DOUBLED_QUOTE = /([‘’])'|'([‘’])|([“”])"|"([“”])/g;

/** Returns a recognized word as a user would type it, so that search and speech match it. It may be empty. */
export function normalizeWord(text: string, language: OcrLanguage, startsLine: boolean): string {
  if (startsLine && MISREAD_BULLET.test(text)) return BULLET;
  return (REPLACEMENTS[language] ?? []).reduce(
    (result, [pattern, replace]) => result.replace(pattern, replace),
    text.replace(MISREAD_SPACE, '').replace(DOUBLED_QUOTE, '$1$2$3$4'),
  );
}

/** Makes a line's last word end in a hyphen. The networks often drop it, or read it as a full stop. */
export function restoreHyphen(text: string): string {
  return text.replace(/([a-zß-ÿĀ-žά-ώа-џ])[.:]?$/, '$1-');
}

const CURLY_QUOTES = /[‘’“”]/g;
const STRAIGHT_QUOTES = /['"]/g;
/** Between two Latin, Greek or Cyrillic letters. */
const STRAIGHT_APOSTROPHE = /([A-Za-zÀ-ӿ])'(?=[A-Za-zÀ-ӿ])/g;

/** A page is set in one style of quotation marks, but the networks read some curly ones as straight. */
export function isSetInCurlyQuotes(pageText: string): boolean {
  const countMatches = (pattern: RegExp) => pageText.match(pattern)?.length ?? 0;
  return countMatches(CURLY_QUOTES) > countMatches(STRAIGHT_QUOTES);
}

export function curlApostrophes(text: string): string {
  return text.replace(STRAIGHT_APOSTROPHE, '$1’');
}

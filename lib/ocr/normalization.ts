/** Characters that a network emits in place of the ordinary letter that looks the same. */
const REPLACEMENTS: [RegExp, string][] = [
  [/\u00b5/g, 'μ'], // Micro sign
  [/\u03d0/g, 'β'], // Beta symbol
  [/\u03d5/g, 'φ'], // Phi symbol
  [/\u03f1/g, 'ρ'], // Rho symbol
  [/\u00d0/g, 'Đ'], // Eth, in Vietnamese
  [/\u00f0/g, 'đ'],
  [/[\u200c\u200d]/g, ''], // Joiners, in Hindi
];

const ASCII_TEXT = /^[ -~]*$/;

/** Returns `text` as a user would type it, so that search and speech match it. */
export function normalizeWord(text: string): string {
  if (ASCII_TEXT.test(text)) return text;
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).normalize('NFC');
}

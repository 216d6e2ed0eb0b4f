import { curlApostrophes, isSetInCurlyQuotes, normalizeWord, restoreHyphen } from './normalization';

it.each([
  ['el', 'ψω\u00b5ί', 'ψω\u03bcί'],
  ['vi', '\u00d0i', '\u0110i'],
  ['hi', 'क्\u200dया', 'क्या'],
  ['zh-Hans', '你好,世界', '你好，世界'],
  ['zh-Hans', '1,000', '1,000'],
  ['en', '“|’ll', '“I’ll'],
  ['en', "You’'ll", 'You’ll'],
  ['fr', "l'’eau", 'l’eau'],
  ['en', '"“Yes', '“Yes'],
  ['en', 'no.’”', 'no.’”'],
  ['en', '[sic]', '[sic]'],
  ['en', 'sea_', 'sea'],
  ['en', 'row_count', 'row_count'],
])('in %s, normalizes %s to %s', (language, text, expectedText) => {
  expect(normalizeWord(text, language, false)).toBe(expectedText);
});

it('reads a cent sign as a bullet only at the start of a line', () => {
  expect([normalizeWord('¢', 'en', true), normalizeWord('¢', 'en', false)]).toEqual(['•', '¢']);
});

it.each([
  ['hun', 'hun-'],
  ['hun.', 'hun-'],
  ['hun-', 'hun-'],
  ['then—', 'then—'],
])('restores the hyphen of %s as %s', (text, expectedText) => {
  expect(restoreHyphen(text)).toBe(expectedText);
});

it.each([
  ["“You'll see,” she said.", true],
  ['"You’ll see," she said.', false],
  ["It's late.", false],
])('tells whether %s is set in curly quotes', (pageText, expected) => {
  expect(isSetInCurlyQuotes(pageText)).toBe(expected);
});

it.each([
  ["shouldn't've", 'shouldn’t’ve'],
  ["l'été", 'l’été'],
  ["5'10", "5'10"],
])('curls the apostrophes of %s as %s', (text, expectedText) => {
  expect(curlApostrophes(text)).toBe(expectedText);
});

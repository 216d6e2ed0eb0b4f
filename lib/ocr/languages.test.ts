import { resolveOcrLanguage } from './languages';

it.each([
  ['pt-BR', 'pt'],
  ['pt_PT', 'pt'],
  ['zh-Hans-CN', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['DE-at', 'de'],
])('resolves the tag %s to %s', (languageTag, expectedLanguage) => {
  expect(resolveOcrLanguage(languageTag)).toBe(expectedLanguage);
});

it.each(['fi-FI', ''])('resolves the unsupported tag "%s" to English', (languageTag) => {
  expect(resolveOcrLanguage(languageTag)).toBe('en');
});

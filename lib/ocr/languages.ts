/** The languages with a bundled recognition model, by BCP-47 tag, each named in its own language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  bg: 'Български',
  ru: 'Русский',
  uk: 'Українська',
  hi: 'हिन्दी',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
} as const;

export type OcrLanguage = keyof typeof LANGUAGE_NAMES;

export const OCR_LANGUAGES = Object.keys(LANGUAGE_NAMES) as OcrLanguage[];

/** Returns the lower-case primary subtag of `languageTag`: `pt` for `pt-BR` or `pt_BR`. */
export function getPrimarySubtag(languageTag: string): string {
  return languageTag.split(/[-_]/)[0].toLowerCase();
}

/** Returns the bundled language for `languageTag`, or English when there is no model for it. */
export function resolveOcrLanguage(languageTag: string): OcrLanguage {
  const primarySubtag = getPrimarySubtag(languageTag);
  return OCR_LANGUAGES.find((language) => getPrimarySubtag(language) === primarySubtag) ?? 'en';
}

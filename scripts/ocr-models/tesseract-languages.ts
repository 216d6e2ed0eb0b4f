import type { OcrLanguage } from '../../lib/ocr/languages';

/** The base name of each language's .traineddata file. */
export const TESSERACT_LANGUAGES: Record<OcrLanguage, string> = {
  en: 'eng',
  de: 'deu',
  es: 'spa',
  fr: 'fra',
  it: 'ita',
  nl: 'nld',
  pl: 'pol',
  pt: 'por',
  vi: 'vie',
  tr: 'tur',
  el: 'ell',
  bg: 'bul',
  ru: 'rus',
  uk: 'ukr',
  hi: 'hin',
  ko: 'kor',
  ja: 'jpn',
  'zh-Hans': 'chi_sim',
};

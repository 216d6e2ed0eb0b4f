import type { OcrLanguage } from './languages';

/** Writing systems, grouped by the shape of their lines. Han, kana and Hangul characters fill a square. */
export type ScriptShape = 'alphabetic' | 'devanagari' | 'square';

const SCRIPT_SHAPES: Partial<Record<OcrLanguage, ScriptShape>> = {
  hi: 'devanagari',
  ja: 'square',
  ko: 'square',
  'zh-Hans': 'square',
};

export function getScriptShape(language: OcrLanguage): ScriptShape {
  return SCRIPT_SHAPES[language] ?? 'alphabetic';
}

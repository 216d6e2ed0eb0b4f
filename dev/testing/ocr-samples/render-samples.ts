// Renders the sample images in this directory. It needs the Noto fonts; the tests need only the images.
// Usage: npx tsx dev/testing/ocr-samples/render-samples.ts
import { writeFileSync } from 'node:fs';

import { OCR_LANGUAGES, type OcrLanguage } from '@/lib/ocr/languages';

import { createPrintedPage } from '../printed-page';
import { getSampleImagePath, SAMPLE_LINES } from './samples';

const FONT_FAMILIES: Partial<Record<OcrLanguage, string>> = {
  hi: 'Noto Serif Devanagari',
  ko: 'Noto Serif CJK KR',
  ja: 'Noto Serif CJK JP',
  'zh-Hans': 'Noto Serif CJK SC',
};

for (const language of OCR_LANGUAGES) {
  const page = createPrintedPage({ width: 960, height: 220 });
  page.printLines(SAMPLE_LINES[language], {
    x: 40,
    y: 70,
    fontFamily: FONT_FAMILIES[language] ?? 'Noto Serif',
  });
  writeFileSync(getSampleImagePath(language), page.encodePng());
}

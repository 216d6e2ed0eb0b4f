/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset for each static require. */
import { Asset } from 'expo-asset';

import type { OcrLanguage } from '@/lib/ocr/languages';

const MODEL_MODULES: Record<OcrLanguage, number> = {
  en: require('../../../assets/ocr/en.onnx'),
  de: require('../../../assets/ocr/de.onnx'),
  es: require('../../../assets/ocr/es.onnx'),
  fr: require('../../../assets/ocr/fr.onnx'),
  it: require('../../../assets/ocr/it.onnx'),
  nl: require('../../../assets/ocr/nl.onnx'),
  pl: require('../../../assets/ocr/pl.onnx'),
  pt: require('../../../assets/ocr/pt.onnx'),
  vi: require('../../../assets/ocr/vi.onnx'),
  tr: require('../../../assets/ocr/tr.onnx'),
  el: require('../../../assets/ocr/el.onnx'),
  bg: require('../../../assets/ocr/bg.onnx'),
  ru: require('../../../assets/ocr/ru.onnx'),
  uk: require('../../../assets/ocr/uk.onnx'),
  hi: require('../../../assets/ocr/hi.onnx'),
  ko: require('../../../assets/ocr/ko.onnx'),
  ja: require('../../../assets/ocr/ja.onnx'),
  'zh-Hans': require('../../../assets/ocr/zh-Hans.onnx'),
};

export function getOcrModelAsset(language: OcrLanguage): Asset {
  return Asset.fromModule(MODEL_MODULES[language]);
}

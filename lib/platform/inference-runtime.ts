import type { OcrLanguage } from '@/lib/ocr/languages';

/** Runs the bundled OCR networks. */
export interface InferenceRuntime {
  loadModel(language: OcrLanguage): Promise<unknown>;
}

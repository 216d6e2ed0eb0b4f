export interface PageTexts {
  ocrText: string | null;
  correctedText: string | null;
}

/** Returns the text that search, speech, reflow, PDF and EPUB use. A correction wins even when it is empty. */
export function getEffectiveText({ ocrText, correctedText }: PageTexts): string {
  return correctedText ?? ocrText ?? '';
}

import type { Box } from '../vision/geometry/types';

/** A word of a line: its text, and its horizontal extent normalized (0 to 1) to the page image. */
export interface RecognizedWord {
  text: string;
  x: number;
  width: number;
}

/** One printed line. `box` is normalized (0 to 1) to the page image. */
export interface RecognizedBlock {
  text: string;
  box: Box;
  words: RecognizedWord[];
  /** True for a paragraph's first line: an indented or spaced line, or a heading. */
  startsParagraph: boolean;
}

export interface RecognitionResult {
  /** In reading order. */
  blocks: RecognizedBlock[];
  /** Calibrated, from 0 to 1. A blank page scores 1. */
  confidence: number;
}

/** A page under this confidence is flagged "check text". */
export const MIN_TRUSTED_CONFIDENCE = 0.5;

/** Returns a page's ocrText: one line for each block, and a blank line between paragraphs. */
export function joinBlockText(blocks: Pick<RecognizedBlock, 'text' | 'startsParagraph'>[]): string {
  return blocks
    .map(({ text, startsParagraph }, index) => (startsParagraph && index > 0 ? `\n${text}` : text))
    .join('\n');
}

import type { TextLine } from './layout/types';
import { computeConfidence, joinWords, type ReadLine } from './words';

/** A line of this many letters on a common baseline is print, however badly it reads. */
const MIN_PRINT_LETTER_COUNT = 12;
const MIN_PRINT_ALIGNMENT = 0.6;

const MIN_PRINT_CONFIDENCE = 0.45;
const MIN_FRAGMENT_CONFIDENCE = 0.8;
const MIN_PICTURE_CONFIDENCE = 0.9;
const MIN_PICTURE_LETTER_COUNT = 3;
/** In x-heights of the body text. */
const MIN_FRAGMENT_HEIGHT = 0.7;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

export function isPrintedLine({ letterCount, alignment, isInPicture }: TextLine): boolean {
  return !isInPicture && letterCount >= MIN_PRINT_LETTER_COUNT && alignment >= MIN_PRINT_ALIGNMENT;
}

/** Tells whether `line` is worth the cost of recognition. */
export function isTextCandidate(line: TextLine, bodyXHeight: number): boolean {
  if (line.isInPicture)
    return line.letterCount >= MIN_PICTURE_LETTER_COUNT && line.alignment >= MIN_PRINT_ALIGNMENT;
  return line.letterCount >= MIN_PICTURE_LETTER_COUNT || line.ascent >= MIN_FRAGMENT_HEIGHT * bodyXHeight;
}

/** The less a line looks like print, the better it must read to count as text. */
export function isText(line: ReadLine): boolean {
  const confidence = computeConfidence(line.words);
  const letterCount = joinWords(line.words).match(LETTER_OR_DIGIT)?.length ?? 0;
  if (isPrintedLine(line)) return letterCount > 0 && confidence >= MIN_PRINT_CONFIDENCE;
  if (line.isInPicture)
    return letterCount >= MIN_PICTURE_LETTER_COUNT && confidence >= MIN_PICTURE_CONFIDENCE;
  return letterCount > 0 && confidence >= MIN_FRAGMENT_CONFIDENCE;
}

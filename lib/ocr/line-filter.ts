import { LETTERS, startsWithLowerCase } from '../text/characters';
import type { TextLine } from './layout/types';
import { joinWords, type RecognizedLine } from './words';

/** A line with this many letters on a common baseline is print, however badly it reads. */
const PRINT_LIMITS = { letterCount: 12, alignment: 0.6 };
const PRINT_IN_PICTURE_LIMITS = { letterCount: 24, alignment: 0.8 };

/** Another script has no baseline where the layout expects it, but no drawing gives a line this long. */
const MIN_UNALIGNED_PRINT_LETTER_COUNT = 26;

/** The mean character probability that each kind of line needs to count as text. */
const MIN_CONFIDENCES = { print: 0.5, besidePrint: 0.7, number: 0.55, isolated: 0.92, inPicture: 0.95 };

/** A line under this confidence is read a second time. */
const MIN_FIRST_PASS_CONFIDENCE = 0.95;
const MAX_SECOND_PASS_LINE_COUNT = 16;

const MIN_WORD_LENGTH = 3;
/** In x-heights of the body text. */
const MIN_GLYPH_HEIGHT = 0.7;
const MAX_GLYPH_HEIGHT = 24;
/** In ascents. Anything narrower is a vertical rule, and anything wider a row of halftone dots. */
const MIN_LINE_WIDTH = 0.09;
const MAX_LINE_WIDTH = 170;
/** In ascents. It reaches the next line of double-spaced text. */
const NEIGHBOR_DISTANCE = 3.5;
const MAX_NEIGHBOR_SIZE_RATIO = 1.5;

const LETTER_OR_DIGIT = new RegExp(`[0-9${LETTERS}]`, 'g');
/** A page, chapter or list number. */
const NUMBER = /^[-—([]? ?(\d{1,4}|[IVXLC]{1,7}|[ivx]{2,5}) ?[-—.)\]]?$/;

export function isPrintedLine({ letterCount, alignment, isInPicture }: TextLine): boolean {
  if (!isInPicture && letterCount >= MIN_UNALIGNED_PRINT_LETTER_COUNT) return true;
  const limits = isInPicture ? PRINT_IN_PICTURE_LIMITS : PRINT_LIMITS;
  return letterCount >= limits.letterCount && alignment >= limits.alignment;
}

/** Tells whether `line` is worth the cost of recognition. */
export function isTextCandidate(line: TextLine, bodyXHeight: number): boolean {
  const width = (line.right - line.left) / line.ascent;
  if (width < MIN_LINE_WIDTH || width > MAX_LINE_WIDTH) return false;
  if (bodyXHeight > 0 && line.xHeight > MAX_GLYPH_HEIGHT * bodyXHeight) return false;
  const isWordSized = line.letterCount >= MIN_WORD_LENGTH;
  if (line.isInPicture) return isWordSized && line.alignment >= PRINT_LIMITS.alignment;
  return isWordSized || line.ascent >= MIN_GLYPH_HEIGHT * bodyXHeight;
}

/** Returns the low-confidence `lines` that a second reading may improve. Their count is limited, to bound the cost. */
export function selectLowConfidenceLines(lines: RecognizedLine[]): RecognizedLine[] {
  return lines
    .filter((line) => !line.isInPicture && line.confidence < MIN_FIRST_PASS_CONFIDENCE)
    .slice(0, MAX_SECOND_PASS_LINE_COUNT);
}

function isNear(line: TextLine, other: TextLine, ascent: number): boolean {
  const reach = NEIGHBOR_DISTANCE * ascent;
  if (line.left > other.right + reach || line.right < other.left - reach) return false;
  return other.baseline.knots.some((y) => Math.abs(y - line.baseline.knots[0]) <= reach);
}

function isBesidePrint(line: TextLine, printedLines: TextLine[]): boolean {
  return printedLines.some(
    (printed) =>
      printed.isInverted === line.isInverted &&
      line.ascent <= MAX_NEIGHBOR_SIZE_RATIO * printed.ascent &&
      isNear(line, printed, printed.ascent),
  );
}

function countLetters({ words }: RecognizedLine): number {
  return joinWords(words).match(LETTER_OR_DIGIT)?.length ?? 0;
}

/** A short line with no print beside it may be a heading, a label or a page number, or else part of a picture. */
function isStandaloneText(line: RecognizedLine, lines: RecognizedLine[]): boolean {
  const { confidence } = line;
  const letterCount = countLetters(line);
  if (line.isInPicture) return letterCount >= MIN_WORD_LENGTH && confidence >= MIN_CONFIDENCES.inPicture;
  const text = joinWords(line.words);
  const isNumber = NUMBER.test(text);
  if (confidence < (isNumber ? MIN_CONFIDENCES.number : MIN_CONFIDENCES.isolated)) return false;
  if (letterCount > MIN_WORD_LENGTH) return true;
  const hasLowConfidenceNeighbor = lines.some(
    (other) =>
      other !== line &&
      other.confidence < MIN_CONFIDENCES.besidePrint &&
      isNear(line, other, Math.min(line.ascent, other.ascent)),
  );
  return !hasLowConfidenceNeighbor && (isNumber || !startsWithLowerCase(text));
}

/** Returns the `lines` that are text. The less a line looks like print, the better it must read. */
export function selectTextLines(lines: RecognizedLine[]): RecognizedLine[] {
  const legibleLines = lines.filter(
    (line) => countLetters(line) > 0 && line.confidence >= MIN_CONFIDENCES.print,
  );
  const printedLines = legibleLines.filter(isPrintedLine);
  const textLines = legibleLines.filter((line) => {
    if (isPrintedLine(line)) return true;
    if (isBesidePrint(line, printedLines)) return line.confidence >= MIN_CONFIDENCES.besidePrint;
    return isStandaloneText(line, lines);
  });
  // Among a picture's many fragments, a few read as a letter or a digit by chance.
  const hasWord = textLines.some((line) => countLetters(line) > MIN_WORD_LENGTH);
  return hasWord || lines.length - textLines.length <= textLines.length ? textLines : [];
}

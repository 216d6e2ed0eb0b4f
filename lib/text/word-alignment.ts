import { diffArrays } from 'diff';

import type { RecognizedWord } from '@/lib/ocr/types';
import { clamp } from '@/lib/vision/geometry/statistics';
import type { Box } from '@/lib/vision/geometry/types';

import { hasSpaceBetween, tokenizeWords, type WordToken } from './word-tokens';

/** A diff costs the square of its edit count. Beyond this count, the whole page is one replacement. */
const MAX_EDIT_COUNT = 200;
/** A line is laid out anew when one of its words has under this fraction of the mean character width. */
const MIN_CHARACTER_WIDTH_RATIO = 0.3;
/** A text that is this many times as long as the recognized one no longer fits the printed lines. */
const MAX_GROWTH_RATIO = 3;
const TYPED_TEXT_MARGIN = 0.08;
const TYPED_LINE_TOKEN_COUNT = 12;
const MAX_TYPED_LINE_PITCH = 0.03;
const TYPED_LINE_HEIGHT_RATIO = 0.7;

/** The columns of a text block that alignment reads. Coordinates are normalized (0 to 1) to the page image. */
export interface PrintedLine {
  boxX: number;
  boxY: number;
  boxW: number;
  boxH: number;
  words: RecognizedWord[];
}

interface Extent {
  x: number;
  width: number;
}

export interface AlignedWord extends WordToken, Extent {}

export interface AlignedLine {
  box: Box;
  /** From left to right; never empty. */
  words: AlignedWord[];
}

type OnLine<T> = T & { lineIndex: number };
type PrintedToken = OnLine<RecognizedWord>;

/**
 * Gives each word of `text`, a page's effective text, a position on the page image. An unchanged word keeps
 * its recognized position, and a corrected word takes that of the words which it replaces.
 */
export function alignTextToBlocks(text: string, printedLines: PrintedLine[]): AlignedLine[] {
  const tokens = tokenizeWords(text);
  const printedTokens = printedLines.flatMap(splitPrintedLine);
  if (tokens.length > printedTokens.length * MAX_GROWTH_RATIO) return layOutTypedText(tokens);

  const wordsByLine = printedLines.map((): AlignedWord[] => []);
  for (const { lineIndex, text, offset, x, width } of alignTokens(tokens, printedTokens, printedLines)) {
    wordsByLine[lineIndex].push({ text, offset, x, width });
  }
  return printedLines.flatMap(({ boxX, boxY, boxW, boxH }, lineIndex) => {
    const box = { x: boxX, y: boxY, width: boxW, height: boxH };
    const words = wordsByLine[lineIndex];
    if (words.length === 0) return [];
    return { box, words: isCrowded(words) ? spreadTokens(words, box) : words };
  });
}

/** Returns a box on each line that holds part of the aligned text from `startOffset` up to `endOffset`. */
export function findTextBoxes(lines: AlignedLine[], startOffset: number, endOffset: number): Box[] {
  const getX = ({ text, offset, x, width }: AlignedWord, textOffset: number) =>
    x + width * clamp((textOffset - offset) / text.length, 0, 1);

  return lines.flatMap(({ box, words }) => {
    const matches = words.filter(
      ({ text, offset }) => offset < endOffset && offset + text.length > startOffset,
    );
    if (matches.length === 0) return [];
    const x = getX(matches[0], startOffset);
    return { ...box, x, width: getX(matches[matches.length - 1], endOffset) - x };
  });
}

function splitPrintedLine({ words }: PrintedLine, lineIndex: number): PrintedToken[] {
  const printedTokens: PrintedToken[] = [];
  for (const word of words) {
    const tokens = tokenizeWords(word.text);
    // Only Chinese and Japanese words have several tokens.
    for (const { text, x, width } of tokens.length === 1 ? [word] : spreadTokens(tokens, word)) {
      printedTokens.push({ text, x, width, lineIndex });
    }
  }
  return printedTokens;
}

function alignTokens(
  tokens: WordToken[],
  printedTokens: PrintedToken[],
  printedLines: PrintedLine[],
): OnLine<AlignedWord>[] {
  const changes = diffArrays(
    printedTokens.map(({ text }) => text),
    tokens.map(({ text }) => text),
    { maxEditLength: MAX_EDIT_COUNT },
  );
  if (!changes) return replaceTokens(tokens, printedTokens);

  let tokenIndex = 0;
  let printedIndex = 0;
  // The diff lists a replacement as a removal followed by an addition.
  return changes.flatMap(({ added, removed, count }, changeIndex) => {
    if (!added) printedIndex += count;
    if (removed) return [];
    tokenIndex += count;
    const changeTokens = tokens.slice(tokenIndex - count, tokenIndex);
    const previousChange = changes[changeIndex - 1];
    const replacedCount = !added ? count : previousChange?.removed ? previousChange.count : 0;
    if (replacedCount > 0) {
      return replaceTokens(changeTokens, printedTokens.slice(printedIndex - replacedCount, printedIndex));
    }
    const gap = findGap(printedTokens[printedIndex - 1], printedTokens[printedIndex], printedLines);
    return replaceTokens(changeTokens, [gap]);
  });
}

/** Returns the free space after `previous`, or before `next` at the start of a page. */
function findGap(
  previous: PrintedToken | undefined,
  next: PrintedToken | undefined,
  printedLines: PrintedLine[],
): OnLine<Extent> {
  const lineIndex = previous?.lineIndex ?? next?.lineIndex ?? 0;
  const { boxX, boxW } = printedLines[lineIndex];
  const left = previous ? previous.x + previous.width : boxX;
  const right = next?.lineIndex === lineIndex ? next.x : boxX + boxW;
  return { lineIndex, x: left, width: right - left };
}

/** Puts `tokens` where the `replaced` ones are: pairwise for equal counts, else shared out over their lines. */
function replaceTokens(tokens: WordToken[], replaced: OnLine<Extent>[]): OnLine<AlignedWord>[] {
  if (tokens.length === replaced.length) {
    return tokens.map(({ text, offset }, index) => {
      const { lineIndex, x, width } = replaced[index];
      return { text, offset, lineIndex, x, width };
    });
  }
  const toTokenIndex = (replacedIndex: number) =>
    Math.ceil((replacedIndex * tokens.length) / replaced.length);
  let startIndex = 0;
  return replaced.flatMap(({ lineIndex, x, width }, index) => {
    if (replaced[index + 1]?.lineIndex === lineIndex) return [];
    const lineTokens = tokens.slice(toTokenIndex(startIndex), toTokenIndex(index + 1));
    const left = replaced[startIndex].x;
    startIndex = index + 1;
    return spreadTokens(lineTokens, { x: left, width: x + width - left }).map((word) => ({
      ...word,
      lineIndex,
    }));
  });
}

/** Returns the length of the text that `tokens` span, with one character for each run of whitespace. */
function countCharacters(tokens: WordToken[]): number {
  return tokens.reduce(
    (total, token, index) => total + countCharactersWithSpace(token, tokens[index + 1]),
    0,
  );
}

function countCharactersWithSpace(token: WordToken, next: WordToken | undefined): number {
  return token.text.length + (next && hasSpaceBetween(token, next) ? 1 : 0);
}

/** Lays `tokens` out over `extent`, with the same width for every character. */
function spreadTokens(tokens: WordToken[], extent: Extent): AlignedWord[] {
  const characterWidth = extent.width / countCharacters(tokens);
  let characterIndex = 0;
  return tokens.map((token, index) => {
    const x = extent.x + characterIndex * characterWidth;
    characterIndex += countCharactersWithSpace(token, tokens[index + 1]);
    return { text: token.text, offset: token.offset, x, width: token.text.length * characterWidth };
  });
}

function isCrowded(words: AlignedWord[]): boolean {
  const meanCharacterWidth = words.reduce((total, { width }) => total + width, 0) / countCharacters(words);
  return words.some(
    ({ text, width }) => width / text.length <= meanCharacterWidth * MIN_CHARACTER_WIDTH_RATIO,
  );
}

/** Lays out text that the user typed for a page where little or nothing was recognized. */
function layOutTypedText(tokens: WordToken[]): AlignedLine[] {
  const contentSize = 1 - 2 * TYPED_TEXT_MARGIN;
  const lineCount = Math.ceil(tokens.length / TYPED_LINE_TOKEN_COUNT);
  const linePitch = Math.min(MAX_TYPED_LINE_PITCH, contentSize / lineCount);
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const lineTokens = tokens.slice(
      lineIndex * TYPED_LINE_TOKEN_COUNT,
      (lineIndex + 1) * TYPED_LINE_TOKEN_COUNT,
    );
    const box = {
      x: TYPED_TEXT_MARGIN,
      y: TYPED_TEXT_MARGIN + lineIndex * linePitch,
      width: (contentSize * lineTokens.length) / TYPED_LINE_TOKEN_COUNT,
      height: linePitch * TYPED_LINE_HEIGHT_RATIO,
    };
    return { box, words: spreadTokens(lineTokens, box) };
  });
}

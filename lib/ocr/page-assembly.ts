import { clamp } from '../vision/geometry/statistics';
import type { Size } from '../vision/geometry/types';
import { computePageConfidence } from './confidence';
import { selectTextLines } from './line-filter';
import { curlApostrophes, isSetInCurlyQuotes } from './normalization';
import { findParagraphStarts } from './paragraphs';
import { orderLines } from './reading-order';
import type { Row } from './rows';
import type { RecognitionResult, RecognizedBlock } from './types';
import { joinWords, type RecognizedLine } from './words';

/** The depth of a block's box below its baseline, in ascents. */
const DESCENT = 0.3;

function buildBlock(
  { words, baselineY, ascent }: Row,
  startsParagraph: boolean,
  page: Size,
): RecognizedBlock {
  const normalizeX = (x: number) => clamp(x / page.width, 0, 1);
  const normalizeY = (y: number) => clamp(y / page.height, 0, 1);
  const x = normalizeX(words[0].left);
  const y = normalizeY(baselineY - ascent);
  const width = normalizeX(Math.max(...words.map(({ right }) => right))) - x;
  return {
    text: joinWords(words),
    box: { x, y, width, height: normalizeY(baselineY + DESCENT * ascent) - y },
    words: words.map(({ text, left, right }) => ({
      text,
      x: normalizeX(left),
      width: normalizeX(right) - normalizeX(left),
    })),
    startsParagraph,
  };
}

function unifyApostrophes(lines: RecognizedLine[]): RecognizedLine[] {
  if (!isSetInCurlyQuotes(lines.map(({ words }) => joinWords(words)).join('\n'))) return lines;
  return lines.map((line) => ({
    ...line,
    words: line.words.map((word) =>
      word.text.includes("'") ? { ...word, text: curlApostrophes(word.text) } : word,
    ),
  }));
}

/** Drops the `lines` that are not text, and returns the rest as blocks in reading order. */
export function assemblePage(lines: RecognizedLine[], page: Size): RecognitionResult {
  const textLines = selectTextLines(lines);
  const columns = orderLines(unifyApostrophes(textLines));
  const paragraphStarts = findParagraphStarts(columns);
  return {
    blocks: columns.flat().map((row, index) => buildBlock(row, paragraphStarts[index], page)),
    confidence: computePageConfidence(lines, textLines),
  };
}

import type { Size } from '../vision/geometry/types';
import { computePageConfidence } from './confidence';
import { isText } from './line-filter';
import { findParagraphStarts } from './paragraphs';
import { orderLines, type Row } from './reading-order';
import { getMedian } from './statistics';
import type { RecognitionResult, RecognizedBlock } from './types';
import { joinWords, type ReadLine } from './words';

/** The depth of a block's box below its baseline, in ascents. */
const DESCENT = 0.3;

function buildBlock({ fragments, ascent }: Row, startsParagraph: boolean, page: Size): RecognizedBlock {
  const normalizeX = (x: number) => Math.min(1, Math.max(0, x / page.width));
  const normalizeY = (y: number) => Math.min(1, Math.max(0, y / page.height));
  const words = fragments.flatMap((fragment) => fragment.words);
  const baselineY = getMedian(fragments.flatMap(({ baseline }) => baseline.knots));
  const x = normalizeX(words[0].left);
  const y = normalizeY(baselineY - ascent);
  return {
    text: joinWords(words),
    box: {
      x,
      y,
      width: normalizeX(Math.max(...words.map(({ right }) => right))) - x,
      height: normalizeY(baselineY + DESCENT * ascent) - y,
    },
    words: words.map(({ text, left, right }) => ({
      text,
      x: normalizeX(left),
      width: normalizeX(right) - normalizeX(left),
    })),
    startsParagraph,
  };
}

/** Drops the `lines` that are not text, and returns the rest as blocks in reading order. */
export function assemblePage(lines: ReadLine[], page: Size): RecognitionResult {
  const blocks = orderLines(lines.filter(isText)).flatMap((rows) =>
    findParagraphStarts(rows).map((startsParagraph, index) => buildBlock(rows[index], startsParagraph, page)),
  );
  return { blocks, confidence: computePageConfidence(lines) };
}

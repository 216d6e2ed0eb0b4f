import { getBaselineY } from './layout/baseline';
import { getCenterX } from './layout/glyph-index';
import type { Span, TextLine } from './layout/types';
import { computeMedian } from './statistics';
import type { RecognizedLine, Word } from './words';

// Distances are in ascents.
const MAX_ROW_OFFSET = 0.6;
const MAX_ADJACENT_GAP = 7;
const MIN_SLOPE_LINE_WIDTH = 10;

/** A line's position on the page after removing the page's skew. */
export interface DeskewedLine extends Span {
  line: RecognizedLine;
  y: number;
}

/** One printed line of a column. `left`, `right` and `y` are without skew; `baselineY` is in the page image. */
export interface Row extends Span, Pick<TextLine, 'xHeight' | 'ascent' | 'dropCap'> {
  words: Word[];
  y: number;
  baselineY: number;
}

function measureSlope(lines: RecognizedLine[]): number {
  const slopes = lines
    .filter(({ baseline, ascent }) => baseline.right - baseline.left >= MIN_SLOPE_LINE_WIDTH * ascent)
    .map(({ baseline: { left, right, knots } }) => (knots[knots.length - 1] - knots[0]) / (right - left));
  return slopes.length > 0 ? computeMedian(slopes) : 0;
}

/** Removes the page's skew, and sorts `lines` from top to bottom. */
export function deskewLines(lines: RecognizedLine[]): DeskewedLine[] {
  const slope = measureSlope(lines);
  const deskewedLines = lines.map((line) => {
    const x = getCenterX(line);
    const y = getBaselineY(line.baseline, x);
    return { line, left: line.left + slope * y, right: line.right + slope * y, y: y - slope * x };
  });
  return deskewedLines.sort((a, b) => a.y - b.y);
}

function isSameRow(first: DeskewedLine, second: DeskewedLine): boolean {
  const [left, right] = first.left < second.left ? [first, second] : [second, first];
  const ascent = Math.min(left.line.ascent, right.line.ascent);
  const gap = right.left - left.right;
  if (gap < -ascent) return false;
  // Adjacent lines are compared at their facing ends, which follows a row that is still curved.
  const endOffset = getBaselineY(left.line.baseline, Infinity) - right.line.baseline.knots[0];
  return Math.abs(gap < MAX_ADJACENT_GAP * ascent ? endOffset : left.y - right.y) <= MAX_ROW_OFFSET * ascent;
}

/** Groups `lines`, sorted from top to bottom, by the baseline that they share. */
export function groupRows(lines: DeskewedLine[]): DeskewedLine[][] {
  const rows: DeskewedLine[][] = [];
  for (const line of lines) {
    const row = rows.slice(-2).findLast((members) => members.some((member) => isSameRow(member, line)));
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

export function mergeRow(lines: DeskewedLine[]): Row {
  const sortedLines = [...lines].sort((a, b) => a.left - b.left);
  const { line, y } = lines.reduce((best, next) =>
    next.line.letterCount > best.line.letterCount ? next : best,
  );
  return {
    words: sortedLines.flatMap((member) => member.line.words),
    left: sortedLines[0].left,
    right: Math.max(...lines.map(({ right }) => right)),
    y,
    baselineY: computeMedian(line.baseline.knots),
    xHeight: line.xHeight,
    ascent: line.ascent,
    dropCap: sortedLines[0].line.dropCap,
  };
}

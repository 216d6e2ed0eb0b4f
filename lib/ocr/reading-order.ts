import { getBaselineY } from './layout/baseline';
import { getCenterX } from './layout/glyph-index';
import type { Span } from './layout/types';
import { getMedian } from './statistics';
import { joinWords, type ReadLine } from './words';

// Distances are in ascents.
const MAX_ROW_OFFSET = 0.6;
/** How far a line may reach over a gutter, for what skew remains. */
const GUTTER_TOLERANCE = 0.7;
/** A narrower strip holds list markers or page numbers, which belong to the rows beside them. */
const MIN_COLUMN_WIDTH = 7;
const MIN_HEADER_DISTANCE = 2.2;
const MIN_SLOPE_LINE_WIDTH = 10;

const MIN_COLUMN_LINE_COUNT = 2;
const PAGE_NUMBER = /^\d{1,4}\b|\b\d{1,4}$/;

/** A line's position on the page after removing the page's skew. */
interface PlacedLine extends Span {
  line: ReadLine;
  y: number;
}

/** One printed line of a column: its fragments from left to right, and its position without skew. */
export interface Row extends Span {
  fragments: ReadLine[];
  y: number;
  ascent: number;
}

function measureSlope(lines: ReadLine[]): number {
  const slopes = lines
    .filter(({ left, right, ascent }) => right - left >= MIN_SLOPE_LINE_WIDTH * ascent)
    .map(
      ({ baseline: { left, right, knots } }) =>
        (knots[knots.length - 1] - knots[0]) / Math.max(1, right - left),
    );
  return slopes.length > 0 ? getMedian(slopes) : 0;
}

function placeLines(lines: ReadLine[]): PlacedLine[] {
  const slope = measureSlope(lines);
  const placedLines = lines.map((line) => {
    const x = getCenterX(line);
    const y = getBaselineY(line.baseline, x);
    return { line, left: line.left + slope * y, right: line.right + slope * y, y: y - slope * x };
  });
  return placedLines.sort((a, b) => a.y - b.y);
}

function isSameRow(first: PlacedLine, second: PlacedLine): boolean {
  const [left, right] = first.left < second.left ? [first, second] : [second, first];
  const ascent = Math.min(left.line.ascent, right.line.ascent);
  if (left.right - right.left > ascent) return false;
  // The second measure follows a line that is still curved.
  const endOffset = getBaselineY(left.line.baseline, Infinity) - right.line.baseline.knots[0];
  const isAdjacent = right.left - left.right < MIN_COLUMN_WIDTH * ascent;
  return Math.abs(isAdjacent ? endOffset : left.y - right.y) <= MAX_ROW_OFFSET * ascent;
}

function groupRows(lines: PlacedLine[]): PlacedLine[][] {
  const rows: PlacedLine[][] = [];
  for (const line of lines) {
    const row = rows[rows.length - 1];
    if (row?.some((other) => isSameRow(other, line))) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

function describeRow(lines: PlacedLine[]): Row {
  const sortedLines = [...lines].sort((a, b) => a.left - b.left);
  const longest = lines.reduce((best, next) => (next.line.letterCount > best.line.letterCount ? next : best));
  return {
    fragments: sortedLines.map(({ line }) => line),
    left: sortedLines[0].left,
    right: Math.max(...lines.map(({ right }) => right)),
    y: longest.y,
    ascent: longest.line.ascent,
  };
}

/** Scores two sides as columns: the count of wide lines on the side that has fewer beside the other. */
function scoreColumns(left: PlacedLine[], right: PlacedLine[]): number {
  const countWideLines = (side: PlacedLine[], other: PlacedLine[]) =>
    side.filter(
      ({ line, y }) =>
        line.right - line.left >= MIN_COLUMN_WIDTH * line.ascent &&
        y >= other[0].y - 2 * line.ascent &&
        y <= other[other.length - 1].y + 2 * line.ascent,
    ).length;
  if (left.length === 0 || right.length === 0) return 0;
  return Math.min(countWideLines(left, right), countWideLines(right, left));
}

/** Returns the parts above, left of, right of and below the longest gutter, or null for a single column. */
function splitAtGutter(lines: PlacedLine[]): PlacedLine[][] | null {
  let bestParts = null;
  let bestScore = MIN_COLUMN_LINE_COUNT - 1;
  const minRight = Math.min(...lines.map(({ right }) => right));
  const columnStarts = lines.filter(({ left }) => left > minRight);
  for (const { left: columnLeft, line } of columnStarts) {
    const x = columnLeft - GUTTER_TOLERANCE * line.ascent;
    let start = 0;
    for (let end = 0; end <= lines.length; end++) {
      if (end < lines.length && (lines[end].left >= x || lines[end].right <= columnLeft)) continue;
      if (end - start > 2 * bestScore) {
        const section = lines.slice(start, end);
        const left = section.filter((other) => other.left < x);
        const right = section.filter((other) => other.left >= x);
        const score = scoreColumns(left, right);
        if (score > bestScore) {
          bestParts = [lines.slice(0, start), left, right, lines.slice(end)];
          bestScore = score;
        }
      }
      start = end + 1;
    }
  }
  return bestParts;
}

function splitColumns(lines: PlacedLine[]): PlacedLine[][] {
  return splitAtGutter(lines)?.flatMap(splitColumns) ?? [lines];
}

/** A header or footer is set apart from the text, and is either one piece or includes the page number. */
function isMarginRow(row: PlacedLine[], neighbour: PlacedLine[]): boolean {
  const isSetApart = Math.abs(row[0].y - neighbour[0].y) >= MIN_HEADER_DISTANCE * neighbour[0].line.ascent;
  return isSetApart && (row.length === 1 || row.some(({ line }) => PAGE_NUMBER.test(joinWords(line.words))));
}

/** Returns the page's columns in reading order, each with its rows from top to bottom. */
export function orderLines(lines: ReadLine[]): Row[][] {
  const rows = groupRows(placeLines(lines));
  const header = rows.length > 1 && isMarginRow(rows[0], rows[1]) ? rows.splice(0, 1) : [];
  const footer =
    rows.length > 1 && isMarginRow(rows[rows.length - 1], rows[rows.length - 2]) ? rows.splice(-1) : [];
  return [header, ...splitColumns(rows.flat()).map(groupRows), footer]
    .filter((column) => column.length > 0)
    .map((column) => column.map(describeRow));
}

import { groupRows, mergeRow, deskewLines, type DeskewedLine, type Row } from './rows';
import { joinWords, type RecognizedLine } from './words';

// Distances are in ascents.
/** How far a line may start before its column, for the skew that remains. */
const GUTTER_TOLERANCE = 0.7;
/** A narrower strip holds list markers or page numbers, which belong to the rows beside them. */
const MIN_COLUMN_WIDTH = 7;
const MAX_NEIGHBOR_DISTANCE = 2;
const MIN_MARGIN_ROW_DISTANCE = 2.2;

const MIN_COLUMN_LINE_COUNT = 2;
const PAGE_NUMBER = /^\d{1,4}\b|\b\d{1,4}$/;

/** A range of lines, in top-to-bottom order, that no line crosses at `x`. */
interface Gutter {
  x: number;
  start: number;
  end: number;
}

function splitSides(lines: DeskewedLine[], { x, start, end }: Gutter): DeskewedLine[][] {
  const section = lines.slice(start, end);
  return [section.filter(({ left }) => left < x), section.filter(({ left }) => left >= x)];
}

function countWideLinesBeside(side: DeskewedLine[], otherSide: DeskewedLine[]): number {
  if (otherSide.length === 0) return 0;
  return side.filter(({ line: { left, right, ascent }, y }) => {
    const reach = MAX_NEIGHBOR_DISTANCE * ascent;
    const isBeside = y >= otherSide[0].y - reach && y <= otherSide[otherSide.length - 1].y + reach;
    return isBeside && right - left >= MIN_COLUMN_WIDTH * ascent;
  }).length;
}

/** Follows the white strip to the left of `lines[index]` up and down, until a line crosses it. */
function traceGutter(lines: DeskewedLine[], index: number): Gutter {
  const columnLeft = lines[index].left;
  const x = columnLeft - GUTTER_TOLERANCE * lines[index].line.ascent;
  const isClear = ({ left, right }: DeskewedLine) => left >= x || right <= columnLeft;
  let start = index;
  let end = index + 1;
  while (start > 0 && isClear(lines[start - 1])) start--;
  while (end < lines.length && isClear(lines[end])) end++;
  // A short heading under the columns does not cross the gutter, but belongs to the nearer text below it.
  const hasNeighbors = end < lines.length && end - start > 1;
  const isHeading = hasNeighbors && lines[end].y - lines[end - 1].y < lines[end - 1].y - lines[end - 2].y;
  return { x, start, end: isHeading ? end - 1 : end };
}

/** Returns the gutter with the most wide lines on both sides, or null for a single column. */
function findLongestGutter(lines: DeskewedLine[]): Gutter | null {
  const minRight = Math.min(...lines.map(({ right }) => right));
  let longestGutter = null;
  let maxLineCount = MIN_COLUMN_LINE_COUNT - 1;
  for (let index = 0; index < lines.length; index++) {
    if (lines[index].left <= minRight) continue;
    const gutter = traceGutter(lines, index);
    if (gutter.end - gutter.start <= 2 * maxLineCount + 1) continue;
    const [left, right] = splitSides(lines, gutter);
    const lineCount = Math.min(countWideLinesBeside(left, right), countWideLinesBeside(right, left));
    if (lineCount > maxLineCount) {
      longestGutter = gutter;
      maxLineCount = lineCount;
    }
  }
  return longestGutter;
}

/** Recursively cuts `lines` into the parts above, left of, right of and below the longest gutter. */
function splitColumns(lines: DeskewedLine[]): DeskewedLine[][] {
  const gutter = findLongestGutter(lines);
  if (!gutter) return [lines];
  return [lines.slice(0, gutter.start), ...splitSides(lines, gutter), lines.slice(gutter.end)].flatMap(
    splitColumns,
  );
}

/** A header or footer is set apart from the text, and is either one piece or includes the page number. */
function isMarginRow(row?: DeskewedLine[], neighbor?: DeskewedLine[]): boolean {
  if (!row || !neighbor) return false;
  const isSetApart = Math.abs(row[0].y - neighbor[0].y) >= MIN_MARGIN_ROW_DISTANCE * neighbor[0].line.ascent;
  return isSetApart && (row.length === 1 || row.some(({ line }) => PAGE_NUMBER.test(joinWords(line.words))));
}

/** Returns the page's columns in reading order, each with its rows from top to bottom. */
export function orderLines(lines: RecognizedLine[]): Row[][] {
  const deskewedLines = deskewLines(lines);
  const rows = groupRows(deskewedLines);
  const header = isMarginRow(rows[0], rows[1]) ? rows[0] : [];
  const [secondLastRow, lastRow] = rows.slice(1).slice(-2);
  const footer = isMarginRow(lastRow, secondLastRow) ? lastRow : [];
  const columns = splitColumns(
    deskewedLines.filter((line) => !header.includes(line) && !footer.includes(line)),
  );
  // A single column keeps its first and last row, which may be ordinary text with generous leading.
  const parts = columns.length > 1 ? [header, ...columns, footer] : [deskewedLines];
  return parts.filter((part) => part.length > 0).map((part) => groupRows(part).map(mergeRow));
}

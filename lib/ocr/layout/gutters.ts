import type { GlyphQuery } from './glyph-index';
import type { Span } from './types';

// Distances are in letter heights.
const MIN_GUTTER_WIDTH = 1.1;
const SEARCH_HEIGHT = 20;
const MAX_EDGE_DISTANCE = 1.5;
/** About the distance between two lines. */
const SEARCH_STEP = 2.2;

/** Word spaces of a few successive lines can align by chance. */
const MIN_BORDERING_ROW_COUNT = 5;

/** Follows `gap` from `y` up (`direction` -1) or down (1), and counts the rows that start right after it. */
function countBorderingRows(
  queryLetters: GlyphQuery,
  gap: Span,
  y: number,
  letterHeight: number,
  direction: 1 | -1,
): number {
  const searchRight = gap.right + MAX_EDGE_DISTANCE * letterHeight;
  const halfStep = (SEARCH_STEP * letterHeight) / 2;
  let { left, right } = gap;
  let rowCount = 0;
  for (
    let distance = SEARCH_STEP;
    distance <= SEARCH_HEIGHT && rowCount < MIN_BORDERING_ROW_COUNT;
    distance += SEARCH_STEP
  ) {
    const rowY = y + direction * distance * letterHeight;
    let isBordered = false;
    for (const letter of queryLetters({
      left,
      right: searchRight,
      top: rowY - halfStep,
      bottom: rowY + halfStep,
    })) {
      if (letter.left < right && letter.right > left) {
        if (letter.left - left > right - letter.right) right = letter.left;
        else left = letter.right;
      }
      isBordered ||= letter.left >= right;
    }
    if (right - left < MIN_GUTTER_WIDTH * letterHeight) break;
    if (isBordered) rowCount++;
  }
  return rowCount;
}

/** Tells whether `gap`, in the line at `y`, is part of the white strip between two columns. */
export function isGutter(queryLetters: GlyphQuery, gap: Span, y: number, letterHeight: number): boolean {
  if (gap.right - gap.left < MIN_GUTTER_WIDTH * letterHeight) return false;
  const rowCountAbove = countBorderingRows(queryLetters, gap, y, letterHeight, -1);
  if (rowCountAbove >= MIN_BORDERING_ROW_COUNT) return true;
  return rowCountAbove + countBorderingRows(queryLetters, gap, y, letterHeight, 1) >= MIN_BORDERING_ROW_COUNT;
}

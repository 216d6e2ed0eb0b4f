import { getCenterY, type GlyphQuery } from './glyph-index';
import type { Glyph, Span } from './types';

// Distances are in letter heights.
const MIN_GUTTER_WIDTH = 1.1;
const SEARCH_HEIGHT = 16;
const MAX_EDGE_DISTANCE = 1.5;
const MIN_ROW_PITCH = 1.2;

/** Word spaces of a few successive lines can align by chance. */
const MIN_BORDERING_ROW_COUNT = 5;

/** Follows `gap` through `glyphs`, nearest first, and counts the rows that start right after it. */
function countBorderingRows(gap: Span, glyphs: Glyph[], startY: number, letterHeight: number): number {
  let { left, right } = gap;
  let previousRowY = startY;
  let rowCount = 0;
  for (const glyph of glyphs) {
    if (glyph.left < right && glyph.right > left) {
      if (glyph.left - left > right - glyph.right) right = glyph.left;
      else left = glyph.right;
      if (right - left < MIN_GUTTER_WIDTH * letterHeight) break;
    }
    const y = getCenterY(glyph);
    if (glyph.left >= right && Math.abs(y - previousRowY) >= MIN_ROW_PITCH * letterHeight) {
      previousRowY = y;
      rowCount++;
    }
  }
  return rowCount;
}

/** Tells whether `gap`, in the line at `y`, is part of the white strip between two columns. */
export function isGutter(queryLetters: GlyphQuery, gap: Span, y: number, letterHeight: number): boolean {
  if (gap.right - gap.left < MIN_GUTTER_WIDTH * letterHeight) return false;
  const { left } = gap;
  const right = gap.right + MAX_EDGE_DISTANCE * letterHeight;
  const reach = SEARCH_HEIGHT * letterHeight;
  const above = queryLetters({ left, right, top: y - reach, bottom: y }).sort((a, b) => b.top - a.top);
  const below = queryLetters({ left, right, top: y, bottom: y + reach }).sort((a, b) => a.top - b.top);
  const rowCount =
    countBorderingRows(gap, above, y, letterHeight) + countBorderingRows(gap, below, y, letterHeight);
  return rowCount >= MIN_BORDERING_ROW_COUNT;
}

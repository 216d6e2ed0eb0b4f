import { MAX_MARGIN_CROP, NO_MARGIN_CROP } from '../geometry/quad';
import { clamp } from '../geometry/statistics';
import type { Box, MarginCrop, Size } from '../geometry/types';
import { countCells, findRegions, type Mask } from './masks';

/** A bordering row or column is trimmed when less than this fraction of it is ink. */
const MIN_INK_DENSITY = 0.01;
/** The margin that is left around the content, as a fraction of the page. */
const TRIM_PADDING = 0.03;
/** A mark of this many cells, or of dark ink, may be a page number, and is kept however empty its row is. */
const MIN_GLYPH_CELL_COUNT = 2;
/** A page with less ink than this fraction of its cells is blank but for specks. */
const MIN_CONTENT_FRACTION = 0.003;
/** About this fraction of a cell with ink is dark. */
const CELL_INK_COVERAGE = 0.25;

/** Returns the margins before and after the marked entries of `hasContent`, less the padding. */
function measureMargins(hasContent: boolean[]): [number, number] {
  const toCrop = (emptyCount: number) =>
    clamp(emptyCount / hasContent.length - TRIM_PADDING, 0, MAX_MARGIN_CROP);
  return [toCrop(hasContent.indexOf(true)), toCrop(hasContent.length - 1 - hasContent.lastIndexOf(true))];
}

/**
 * Returns the trim for a page with the `ink` cells and the `pictures`. A blank page is not trimmed.
 * `isDarkInk` tells whether a cell's ink is too dark to be a speck.
 */
export function computeMarginTrim(
  ink: Mask,
  pictures: Box[],
  size: Size,
  isDarkInk: (cell: number) => boolean,
): MarginCrop {
  if (pictures.length === 0 && countCells(ink) < MIN_CONTENT_FRACTION * ink.length) return NO_MARGIN_CROP;
  const rowCounts = new Array<number>(size.height).fill(0);
  const columnCounts = new Array<number>(size.width).fill(0);
  for (let row = 0, cell = 0; row < size.height; row++) {
    for (let column = 0, end = size.width; column < end; column++, cell++) {
      if (!ink[cell]) continue;
      rowCounts[row]++;
      columnCounts[column]++;
    }
  }
  const rows = rowCounts.map((count) => count * CELL_INK_COVERAGE >= MIN_INK_DENSITY * size.width);
  const columns = columnCounts.map((count) => count * CELL_INK_COVERAGE >= MIN_INK_DENSITY * size.height);
  const glyphs = findRegions(ink, size).filter(
    ({ cells }) => cells.length >= MIN_GLYPH_CELL_COUNT || isDarkInk(cells[0]),
  );
  for (const box of [...pictures, ...glyphs.map((glyph) => glyph.box)]) {
    rows.fill(true, box.y, box.y + box.height);
    columns.fill(true, box.x, box.x + box.width);
  }
  if (!rows.includes(true) || !columns.includes(true)) return NO_MARGIN_CROP;
  const [top, bottom] = measureMargins(rows);
  const [left, right] = measureMargins(columns);
  return { top, right, bottom, left };
}

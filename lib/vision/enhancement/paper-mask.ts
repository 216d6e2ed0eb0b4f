import type { Point, Size } from '../geometry/types';
import type { CellGrid } from './cell-grid';
import { countCellsInMask, fillBox, fillRegion, findRegions, type Mask, type Region } from './masks';

/**
 * The largest relative change of brightness between a cell's two neighbours that counts as shading.
 * Shadows have soft edges; pictures and objects have sharp ones. The gutter's shadow is the steepest.
 */
const MAX_HORIZONTAL_SHADING = 0.22;
const MAX_VERTICAL_SHADING = 0.15;
/** Keeps the noise of dark areas from counting as contrast. */
const DARK_OFFSET = 12;
/** A smooth region besides the main one is paper when this much of it is text: a tinted box or a hard shadow. */
const MIN_TEXT_CELL_COUNT = 60;
const MIN_TEXT_FRACTION = 0.25;
/** A traced line with less of its length on paper is a pattern in a picture. */
const MIN_LINE_PAPER_FRACTION = 0.6;
/** A line's letters reach this many cells beyond its polyline. */
const LINE_END_REACH = 3;
const LINE_HALF_HEIGHT = 1;

export interface PaperMasks {
  paper: Mask;
  /** The cells around text lines on paper. They are part of `paper`. */
  text: Mask;
}

function findSmoothCells({ width, background, outside }: CellGrid): Mask {
  const smooth = new Uint8Array(background.length);
  for (let cell = 0; cell < smooth.length; cell++) {
    const column = cell % width;
    const value = background[cell];
    const left = column > 0 ? background[cell - 1] : value;
    const right = column < width - 1 ? background[cell + 1] : value;
    const above = cell >= width ? background[cell - width] : value;
    const below = cell + width < smooth.length ? background[cell + width] : value;
    const isSmooth =
      (left > right ? left - right : right - left) <= MAX_HORIZONTAL_SHADING * (value + DARK_OFFSET) &&
      (above > below ? above - below : below - above) <= MAX_VERTICAL_SHADING * (value + DARK_OFFSET);
    if (isSmooth && !outside[cell]) smooth[cell] = 1;
  }
  return smooth;
}

/** `lines` are in whole cells. */
function drawTextMask(lines: Point[][], size: Size): Mask {
  const mask = new Uint8Array(size.width * size.height);
  for (const line of lines) {
    const left = line[0].x - LINE_END_REACH;
    const right = line[line.length - 1].x + LINE_END_REACH;
    const y = line[line.length >> 1].y - LINE_HALF_HEIGHT;
    fillBox(mask, size, { x: left, y, width: right + 1 - left, height: 2 * LINE_HALF_HEIGHT + 1 }, 1);
  }
  return mask;
}

/** Returns the region that reflects the most light. Squaring favours a white margin over a larger picture. */
function findMainRegion(regions: Region[], { background }: CellGrid): Region {
  const scores = regions.map(({ cells }) => {
    let score = 0;
    for (let index = 0; index < cells.length; index++)
      score += background[cells[index]] * background[cells[index]];
    return score;
  });
  return regions[scores.indexOf(Math.max(...scores))];
}

/** Finds the cells that show paper, lit or shaded. `textLines` are in page coordinates (0 to 1). */
export function findPaper(grid: CellGrid, textLines: Point[][]): PaperMasks {
  const lines = textLines.map((line) =>
    line.map(({ x, y }) => ({ x: Math.floor(x * grid.width), y: Math.floor(y * grid.height) })),
  );
  const tracedText = drawTextMask(lines, grid);
  const regions = findRegions(findSmoothCells(grid), grid);
  const mainRegion = findMainRegion(regions, grid);
  const paper = new Uint8Array(tracedText.length);
  for (const region of regions) {
    const minTextCellCount = Math.max(MIN_TEXT_CELL_COUNT, MIN_TEXT_FRACTION * region.cells.length);
    if (region === mainRegion || countCellsInMask(region, tracedText) >= minTextCellCount)
      fillRegion(paper, region, 1);
  }
  const linesOnPaper = lines.filter(
    (line) =>
      line.filter(({ x, y }) => paper[y * grid.width + x]).length >= MIN_LINE_PAPER_FRACTION * line.length,
  );
  const text = drawTextMask(linesOnPaper, grid);
  for (let cell = 0; cell < text.length; cell++) if (text[cell] && !grid.outside[cell]) paper[cell] = 1;
  return { paper, text };
}

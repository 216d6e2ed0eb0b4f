import { computeQuantile } from '../geometry/statistics';
import type { Point, Size } from '../geometry/types';
import type { CellGrid } from './cell-grid';
import { fillGaps } from './interpolation';
import {
  countCellsInMask,
  drawBoxes,
  uniteMasks,
  fillBox,
  fillRegion,
  findRegions,
  invertMask,
  subtractMask,
  type Mask,
  type Region,
} from './masks';

/**
 * Shadows have soft edges; pictures and objects have sharp ones. A relative change of brightness across two
 * cells is an edge when it exceeds the minimum and makes up this share of the change across six cells.
 */
const MIN_EDGE_CONTRAST = 0.05;
const MIN_EDGE_CONCENTRATION = 0.6;
const WIDE_CHANGE_RADIUS = 3;
/** Not even the gutter's shadow changes faster than this across two cells. */
const MAX_SHADING_CONTRAST = 0.3;
/** Keeps the noise of dark areas from counting as contrast. */
const DARK_OFFSET = 12;
/** A smooth region besides the main one is paper when this much of it is text: a tinted box or a hard shadow. */
const MIN_TEXT_CELL_COUNT = 60;
const MIN_TEXT_FRACTION = 0.25;
/** A traced line with less of its length on paper is a pattern in a picture. */
const MIN_LINE_PAPER_FRACTION = 0.6;
/** A cell whose background is in this range, relative to the surrounding paper, is paper whatever its edges. */
const HALO_BRIGHTNESS_RANGE = { min: 0.97, max: 1.2 };
/** A line's letters reach this many cells beyond its polyline. */
const LINE_END_REACH = 3;
const LINE_HALF_HEIGHT = 1;
/** The share of lines that may reach beyond the print area at each side. */
const OVERHANGING_LINE_FRACTION = 0.1;
/** Fewer lines do not show how wide the print area is. */
const MIN_PRINT_AREA_LINE_COUNT = 10;
/** Running headers and page numbers keep at least this fraction of the page from its border. */
const MIN_PRINT_MARGIN = 0.04;

export interface PaperEstimate {
  paper: Mask;
  /** The cells around text lines on paper. They are part of `paper`. */
  text: Mask;
  /** The rectangle in which print is expected, with or without traced lines: nothing small is erased there. */
  printArea: Mask;
  /** The paper's brightness in every cell. Pale parts of pictures may still distort it. */
  paperBrightness: Float32Array;
}

/** Removes from `smooth` the edges along one row or column: the cells `stride` apart from `first` to `last`. */
function removeEdges(
  smooth: Mask,
  background: Uint8Array,
  first: number,
  last: number,
  stride: number,
): void {
  for (let cell = first; cell <= last; cell += stride) {
    const before = cell > first ? cell - stride : cell;
    const after = cell < last ? cell + stride : cell;

    const change = background[after] - background[before];
    const contrast = (change < 0 ? -change : change) / (background[cell] + DARK_OFFSET);
    if (contrast > MAX_SHADING_CONTRAST) {
      smooth[cell] = 0;
    } else if (contrast > MIN_EDGE_CONTRAST) {
      const wideChange =
        background[Math.min(last, cell + WIDE_CHANGE_RADIUS * stride)] -
        background[Math.max(first, cell - WIDE_CHANGE_RADIUS * stride)];
      if (wideChange / change < 1 / MIN_EDGE_CONCENTRATION) smooth[cell] = 0;
    }
  }
}

function findSmoothCells(grid: CellGrid): Mask {
  const { width, height, background } = grid;

  const smooth = invertMask(grid.outside);
  for (let row = 0; row < height; row++)
    removeEdges(smooth, background, row * width, (row + 1) * width - 1, 1);
  for (let column = 0; column < width; column++)
    removeEdges(smooth, background, column, (height - 1) * width + column, width);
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

function drawPrintArea(lines: Point[][], size: Size): Mask {
  const y = Math.round(MIN_PRINT_MARGIN * size.height);
  let left = Math.round(MIN_PRINT_MARGIN * size.width);
  let right = size.width - left;
  if (lines.length >= MIN_PRINT_AREA_LINE_COUNT) {
    left =
      computeQuantile(
        lines.map((line) => line[0].x),
        OVERHANGING_LINE_FRACTION,
      ) - LINE_END_REACH;
    right =
      computeQuantile(
        lines.map((line) => line[line.length - 1].x),
        1 - OVERHANGING_LINE_FRACTION,
      ) +
      LINE_END_REACH +
      1;
  }
  return drawBoxes([{ x: left, y, width: right - left, height: size.height - 2 * y }], size);
}

/** Returns the region that reflects the most light. Squaring favours a white margin over a larger picture. */
function findMainRegion(regions: Region[], { background }: CellGrid): Region {
  const scores: number[] = [];
  for (const { cells } of regions) {
    let score = 0;
    for (let index = 0; index < cells.length; index++)
      score += background[cells[index]] * background[cells[index]];
    scores.push(score);
  }
  return regions[scores.indexOf(Math.max(...scores))];
}

/** Returns the background on the `paper` cells, which must not be empty, interpolated across the others. */
export function interpolatePaper(grid: CellGrid, paper: Mask): Float32Array {
  const brightness = new Float32Array(grid.background);
  fillGaps(brightness, paper, grid);
  return brightness;
}

/** Returns the main smooth region and those that hold text. */
function findPaperRegions(grid: CellGrid, tracedText: Mask): Mask {
  const regions = findRegions(findSmoothCells(grid), grid);
  const mainRegion = findMainRegion(regions, grid);
  const paper = new Uint8Array(tracedText.length);
  for (const region of regions) {
    const minTextCellCount = Math.max(MIN_TEXT_CELL_COUNT, MIN_TEXT_FRACTION * region.cells.length);
    if (region === mainRegion || countCellsInMask(region, tracedText) >= minTextCellCount)
      fillRegion(paper, region, 1);
  }
  return paper;
}

/** Finds the cells that show paper, lit or shaded. `textLines` are in page coordinates (0 to 1). */
export function findPaper(grid: CellGrid, textLines: Point[][]): PaperEstimate | null {
  const lines = textLines.map((line) =>
    line.map(({ x, y }) => ({ x: Math.floor(x * grid.width), y: Math.floor(y * grid.height) })),
  );
  const paper = findPaperRegions(grid, drawTextMask(lines, grid));
  if (!paper.includes(1)) return null;
  // A camera's sharpening leaves bright halos around print, and their edges cut patches off the paper.
  const paperBrightness = interpolatePaper(grid, paper);
  for (let cell = paper.indexOf(0); cell >= 0; cell = paper.indexOf(0, cell + 1)) {
    const ratio = grid.background[cell] / paperBrightness[cell];
    if (ratio >= HALO_BRIGHTNESS_RANGE.min && ratio <= HALO_BRIGHTNESS_RANGE.max) paper[cell] = 1;
  }
  const linesOnPaper = lines.filter(
    (line) =>
      line.filter(({ x, y }) => paper[y * grid.width + x]).length >= MIN_LINE_PAPER_FRACTION * line.length,
  );
  const text = subtractMask(drawTextMask(linesOnPaper, grid), grid.outside);
  const printArea = uniteMasks(drawPrintArea(linesOnPaper, grid), text);
  return { paper: uniteMasks(paper, text), text, printArea, paperBrightness };
}

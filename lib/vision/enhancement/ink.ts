import type { CellGrid } from './cell-grid';
import {
  countCellsInMask,
  dilateMask,
  drawBorderBand,
  fillRegion,
  findRegions,
  measureBorderDepth,
  subtractMask,
  uniteMasks,
  type Mask,
  type Region,
} from './masks';

/** A cell is dark below this fraction of the paper's brightness. Show-through stays above it. */
const DARK_BRIGHTNESS_RATIO = 0.86;
/** Marks that reach further into the page than this fraction of it are always print. */
const MAX_BORDER_MARK_DEPTH = 0.14;
/** A mark of at least this many rows, and this slender, is the edge of a sheet. */
const MIN_EDGE_LINE_HEIGHT = 4;
const MIN_EDGE_LINE_SLENDERNESS = 3;

function isEdgeLine({ box, cells }: Region): boolean {
  const meanWidth = cells.length / box.height;
  return box.height >= Math.max(MIN_EDGE_LINE_HEIGHT, MIN_EDGE_LINE_SLENDERNESS * meanWidth);
}

export function findDarkCells(
  brightness: Uint8Array,
  paperBrightness: Float32Array,
  maxRatio = DARK_BRIGHTNESS_RATIO,
): Mask {
  const mask = new Uint8Array(brightness.length);
  for (let cell = 0, end = mask.length; cell < end; cell++) {
    if (brightness[cell] < maxRatio * paperBrightness[cell]) mask[cell] = 1;
  }
  return mask;
}

/** Returns `darkCells` without `intruders` and without sheet edges, the crease and the facing page. */
export function removeBorderMarks(grid: CellGrid, darkCells: Mask, intruders: Mask, printArea: Mask): Mask {
  const ink = subtractMask(subtractMask(darkCells, intruders), grid.outside);
  const border = uniteMasks(
    drawBorderBand(grid, 1),
    dilateMask(uniteMasks(intruders, grid.outside), grid, 1),
  );
  for (const region of findRegions(subtractMask(ink, printArea), grid)) {
    const isSuspect = countCellsInMask(region, border) > 0 || isEdgeLine(region);
    if (isSuspect && measureBorderDepth(region, grid) <= MAX_BORDER_MARK_DEPTH) fillRegion(ink, region, 0);
  }
  return ink;
}

import type { Box } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { CELL_SIZE, type CellGrid } from './cell-grid';
import {
  countCellsInMask,
  dilateMask,
  drawBorderBand,
  drawBoxes,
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

/** The crease is searched for in this many cells at each side, where no table's rule is expected. */
const CREASE_ZONE_WIDTH = 3;
const CREASE_BRIGHTNESS_RATIO = 0.9;
/** No letter is dark in this many consecutive rows of pixels. */
const MIN_CREASE_LENGTH = 20;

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

/** Returns the cells from each unbroken vertical line beside the left or right border outward, even amid text. */
export function findCreases(image: RgbaImage, { width, height, background }: CellGrid): Mask {
  const { pixels } = image;
  const creases: Box[] = [];
  for (let depth = 1; depth <= CREASE_ZONE_WIDTH; depth++) {
    for (const [column, left] of [
      [depth - 1, 0],
      [width - depth, width - depth],
    ]) {
      let start = 0;
      for (
        let y = 0, offset = column * CELL_SIZE * 4 + 1;
        y <= image.height;
        y++, offset += image.width * 4
      ) {
        const isDark =
          y < image.height &&
          Math.min(pixels[offset], pixels[offset + 4], pixels[offset + 8], pixels[offset + 12]) <
            CREASE_BRIGHTNESS_RATIO * background[((y / CELL_SIZE) | 0) * width + column];
        if (isDark) continue;
        if (y - start >= MIN_CREASE_LENGTH) {
          const top = Math.floor(start / CELL_SIZE);
          creases.push({ x: left, y: top, width: depth, height: Math.ceil(y / CELL_SIZE) - top });
        }
        start = y + 1;
      }
    }
  }
  return drawBoxes(creases, { width, height });
}

/** Returns `darkCells` without `occlusions` and without sheet edges, the crease and the facing page. */
export function removeBorderMarks(grid: CellGrid, darkCells: Mask, occlusions: Mask, printArea: Mask): Mask {
  const ink = subtractMask(subtractMask(darkCells, occlusions), grid.outside);
  const border = uniteMasks(
    drawBorderBand(grid, 1),
    dilateMask(uniteMasks(occlusions, grid.outside), grid, 1),
  );
  for (const region of findRegions(subtractMask(ink, printArea), grid)) {
    const isBorderCandidate = countCellsInMask(region, border) > 0 || isEdgeLine(region);
    if (isBorderCandidate && measureBorderDepth(region, grid) <= MAX_BORDER_MARK_DEPTH)
      fillRegion(ink, region, 0);
  }
  return ink;
}

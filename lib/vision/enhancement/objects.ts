import type { Box, Size } from '../geometry/types';
import type { CellGrid } from './cell-grid';
import {
  dilateMask,
  fillBox,
  fillRegion,
  findRegions,
  growBox,
  subtractMask,
  type Mask,
  type Region,
} from './masks';
import type { PaperMasks } from './paper-mask';

/** The width in cells of the band along the border in which slivers of desk and page stack appear. */
const BORDER_BAND_WIDTH = 4;
/** A region that enters from the border is a finger or the desk if it is this small and has this little detail. */
const MAX_INTRUDER_AREA_FRACTION = 0.08;
const MAX_INTRUDER_DETAIL_FRACTION = 0.2;
/** A cell has detail when its darkest pixel is below this fraction of its background, less the noise. */
const DETAIL_BRIGHTNESS_RATIO = 0.65;
const DETAIL_NOISE_LEVEL = 10;
/** The erased area is grown by this many cells to take an object's outline and contact shadow too. */
const ERASURE_PADDING = 1;
/** Smaller regions are bold print. */
const MIN_PICTURE_CELL_COUNT = 40;

export interface PageObjects {
  /** The bounding boxes of pictures, in cells. */
  pictures: Box[];
  /** The cells that show something other than the page: fingers, desk, or nothing at all. */
  intruders: Mask;
}

/** Extends `box` to the grid's border on each side where it reaches the border band. */
function extendToBorder(box: Box, { width, height }: Size): Box {
  const left = box.x <= BORDER_BAND_WIDTH ? 0 : box.x;
  const top = box.y <= BORDER_BAND_WIDTH ? 0 : box.y;
  const right = box.x + box.width >= width - BORDER_BAND_WIDTH ? width : box.x + box.width;
  const bottom = box.y + box.height >= height - BORDER_BAND_WIDTH ? height : box.y + box.height;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the share of the region's inner cells that have detail. Cells on its outline always do. */
function measureDetail({ cells }: Region, grid: CellGrid, nearPaper: Mask): number {
  let innerCount = 0;
  let detailCount = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (nearPaper[cell]) continue;
    innerCount++;
    if (grid.darkest[cell] < DETAIL_BRIGHTNESS_RATIO * grid.background[cell] - DETAIL_NOISE_LEVEL)
      detailCount++;
  }
  return detailCount / Math.max(1, innerCount);
}

/** Sorts everything that is not paper into pictures, which are kept, and intruders, which are erased. */
export function findObjects(grid: CellGrid, { paper, text }: PaperMasks): PageObjects {
  const cellCount = paper.length;
  const interiorBox = growBox({ x: 0, y: 0, width: grid.width, height: grid.height }, -BORDER_BAND_WIDTH);
  const intruders = subtractMask(new Uint8Array(cellCount).fill(1), paper);
  const interior = new Uint8Array(cellCount);
  fillBox(interior, grid, interiorBox, 1);
  const nearPaper = dilateMask(paper, grid, 2);
  const nearOutside = dilateMask(grid.outside, grid, 2);

  const pictures: Box[] = [];
  for (const region of findRegions(subtractMask(subtractMask(interior, paper), grid.outside), grid)) {
    const box = extendToBorder(region.box, grid);
    const entersFromBorder =
      box.width !== region.box.width ||
      box.height !== region.box.height ||
      region.cells.some((cell) => nearOutside[cell]);
    const isIntruder =
      entersFromBorder &&
      region.cells.length <= MAX_INTRUDER_AREA_FRACTION * cellCount &&
      measureDetail(region, grid, nearPaper) <= MAX_INTRUDER_DETAIL_FRACTION;
    if (isIntruder) continue;
    fillRegion(intruders, region, 0);
    if (region.cells.length >= MIN_PICTURE_CELL_COUNT) pictures.push(box);
  }

  const erased = subtractMask(dilateMask(intruders, grid, ERASURE_PADDING), text);
  for (const picture of pictures) fillBox(erased, grid, picture, 0);
  for (let cell = 0; cell < cellCount; cell++) erased[cell] |= grid.outside[cell];
  return { pictures, intruders: erased };
}

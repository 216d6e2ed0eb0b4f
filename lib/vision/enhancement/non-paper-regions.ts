import type { Box, Size } from '../geometry/types';
import type { CellGrid } from './cell-grid';
import { findDarkCells } from './ink';
import {
  countCellsInMask,
  dilateMask,
  drawBorderBand,
  drawBoxes,
  measureBorderDepth,
  fillRegion,
  findRegions,
  findSolidAreas,
  growBox,
  invertMask,
  subtractMask,
  uniteMasks,
  type Mask,
  type Region,
} from './masks';
import type { PaperEstimate } from './paper-mask';

/** The width in cells of the band along the border in which slivers of desk and page stack appear. */
const BORDER_BAND_WIDTH = 4;
/** A region that enters from the border is a finger or the desk if it is this small and has this little detail. */
const MAX_OCCLUSION_AREA_FRACTION = 0.12;
const MAX_OCCLUSION_DEPTH = 0.25;
const MAX_OCCLUSION_DETAIL_FRACTION = 0.2;
/** Detail does not matter in a region that stays within this fraction of the page from its border. */
const MAX_SHALLOW_DEPTH = 0.12;
const MAX_FINGERTIP_AREA_FRACTION = 0.025;
/** A region with more cells than this that are classified as paper may be dense print. */
const MAX_OCCLUSION_PAPER_FRACTION = 0.3;
/** A cell has detail when its darkest pixel is below this fraction of its background, less the noise. */
const DETAIL_BRIGHTNESS_RATIO = 0.65;
const DETAIL_NOISE_LEVEL = 10;
/** Cells this near to paper lie on an object's outline. */
const OUTLINE_WIDTH = 2;
/** The erased area is grown by this many cells to take an object's contact shadow too. */
const ERASURE_PADDING = 1;
/** Smaller or thinner regions are bold print. */
const MIN_OBJECT_CELL_COUNT = 40;
const MIN_OBJECT_SIDE = 4;
const MIN_SOLID_SIDE = 6;
/** A picture extends over each neighbouring row and column that is this densely marked. */
const MIN_PICTURE_LINE_DENSITY = 0.8;

export interface NonPaperRegions {
  /** The bounding boxes of pictures, in cells. */
  pictureBoxes: Box[];
  /** The cells that show something other than the page, such as fingers and the desk. */
  occlusions: Mask;
}

/** Extends `box` to the grid's border on each side where it reaches the border band. */
function extendToBorder(box: Box, { width, height }: Size): Box {
  const left = box.x <= BORDER_BAND_WIDTH ? 0 : box.x;
  const top = box.y <= BORDER_BAND_WIDTH ? 0 : box.y;
  const right = box.x + box.width >= width - BORDER_BAND_WIDTH ? width : box.x + box.width;
  const bottom = box.y + box.height >= height - BORDER_BAND_WIDTH ? height : box.y + box.height;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Grows `box` until it meets blank paper or text. Bright, finely textured parts of a picture are classified as paper. */
function growPictureBox(box: Box, marks: Mask, { width, height }: Size): Box {
  const isDense = (firstCell: number, stride: number, count: number) => {
    let markCount = 0;
    for (let index = 0; index < count; index++) markCount += marks[firstCell + index * stride];
    return markCount >= MIN_PICTURE_LINE_DENSITY * count;
  };
  let { x: left, y: top } = box;
  let right = left + box.width;
  let bottom = top + box.height;
  while (left > 0 && isDense(top * width + left - 1, width, bottom - top)) left--;
  while (right < width && isDense(top * width + right, width, bottom - top)) right++;
  while (top > 0 && isDense((top - 1) * width + left, 1, right - left)) top--;
  while (bottom < height && isDense(bottom * width + left, 1, right - left)) bottom++;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the share of the region's cells that have detail, apart from those on its outline, which always do. */
function measureDetail({ cells }: Region, grid: CellGrid, paper: Mask): number {
  const rowStep = OUTLINE_WIDTH * grid.width;
  let innerCount = 0;
  let detailCount = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (
      paper[cell - OUTLINE_WIDTH] ||
      paper[cell + OUTLINE_WIDTH] ||
      paper[cell - rowStep] ||
      paper[cell + rowStep]
    )
      continue;
    innerCount++;
    if (grid.darkest[cell] < DETAIL_BRIGHTNESS_RATIO * grid.background[cell] - DETAIL_NOISE_LEVEL)
      detailCount++;
  }
  return detailCount / Math.max(1, innerCount);
}

/** Returns whether `region`, which enters from the border, is a finger, the desk or the page stack. */
function isOcclusion(region: Region, grid: CellGrid, paper: Mask): boolean {
  const { box, cells } = region;
  const areaFraction = cells.length / paper.length;
  const depth = measureBorderDepth(region, grid);
  if (areaFraction > MAX_OCCLUSION_AREA_FRACTION || depth > MAX_OCCLUSION_DEPTH) return false;
  if (countCellsInMask(region, paper) > MAX_OCCLUSION_PAPER_FRACTION * cells.length) return false;
  // A wide band at the top or bottom may be a printed header.
  const isSmallOrAtSide = areaFraction <= MAX_FINGERTIP_AREA_FRACTION || box.height > box.width;
  if (isSmallOrAtSide && depth <= MAX_SHALLOW_DEPTH) return true;
  return measureDetail(region, grid, paper) <= MAX_OCCLUSION_DETAIL_FRACTION;
}

/** Returns whether `box` is one end of a band that is printed across the page, clear of its top and bottom. */
function isEndOfPrintedBand(box: Box, darkCells: Mask, { width, height }: Size): boolean {
  if (box.y <= BORDER_BAND_WIDTH || box.y + box.height >= height - BORDER_BAND_WIDTH) return false;
  // The middle half of the rows: a rule is dark across the page too, but only in one row.
  const inset = box.height >> 2;
  return !darkCells.subarray((box.y + inset) * width, (box.y + box.height - inset) * width).includes(0);
}

/** Returns whether `box` touches `picture` and continues it to one side, as a part cut off by a pale stripe does. */
function continuesPicture(box: Box, picture: Box): boolean {
  const { x, y, width, height } = growBox(picture, 1);
  const isAdjacent =
    box.x <= x + width && box.x + box.width >= x && box.y <= y + height && box.y + box.height >= y;
  const isWithinRows = box.y >= y && box.y + box.height <= y + height;
  const isWithinColumns = box.x >= x && box.x + box.width <= x + width;
  return isAdjacent && (isWithinRows || isWithinColumns);
}

/** Sorts what is not paper into pictures, which are kept, and occlusions, which are erased. */
export function classifyNonPaperRegions(
  grid: CellGrid,
  { paper, text, printArea, paperBrightness }: PaperEstimate,
): NonPaperRegions {
  const darkCells = findDarkCells(grid.darkest, paperBrightness);
  const marks = subtractMask(darkCells, text);
  const borderBand = uniteMasks(
    drawBorderBand(grid, BORDER_BAND_WIDTH),
    dilateMask(grid.outside, grid, BORDER_BAND_WIDTH),
  );
  const borderBandEdge = uniteMasks(
    drawBorderBand(grid, BORDER_BAND_WIDTH + 1),
    dilateMask(grid.outside, grid, BORDER_BAND_WIDTH + 1),
  );
  const occlusions = subtractMask(
    subtractMask(findDarkCells(grid.background, paperBrightness), paper),
    printArea,
  );
  for (const region of findRegions(occlusions, grid)) {
    if (countCellsInMask(region, borderBand) === 0) fillRegion(occlusions, region, 0);
  }

  // A picture with highlights all over is classified as paper, but has no blank cell.
  const texturedPictures = findSolidAreas(subtractMask(marks, invertMask(printArea)), grid, MIN_SOLID_SIDE);
  const objects = uniteMasks(subtractMask(marks, paper), texturedPictures);
  // Without the border band, a finger and a picture are separate regions even when a sliver of desk joins them.
  const regions = findRegions(subtractMask(objects, borderBand), grid).filter(
    ({ box, cells }) =>
      cells.length >= MIN_OBJECT_CELL_COUNT && Math.min(box.width, box.height) >= MIN_OBJECT_SIDE,
  );
  const occlusionCandidates = regions.filter(
    (region) => countCellsInMask(region, borderBandEdge) > 0 && isOcclusion(region, grid, paper),
  );
  const getPictureBox = ({ box }: Region) => extendToBorder(growPictureBox(box, marks, grid), grid);
  const confirmedPictureBoxes = regions
    .filter((region) => !occlusionCandidates.includes(region))
    .map(getPictureBox);
  const pictureBoxes = [...confirmedPictureBoxes];
  for (const region of occlusionCandidates) {
    const { box } = region;
    if (isEndOfPrintedBand(box, darkCells, grid)) pictureBoxes.push({ ...box, x: 0, width: grid.width });
    else if (confirmedPictureBoxes.some((picture) => continuesPicture(box, picture)))
      pictureBoxes.push(getPictureBox(region));
    else fillRegion(occlusions, region, 1);
  }
  const keptCells = uniteMasks(text, drawBoxes(pictureBoxes, grid));
  return { pictureBoxes, occlusions: subtractMask(dilateMask(occlusions, grid, ERASURE_PADDING), keptCells) };
}

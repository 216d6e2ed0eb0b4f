import { NO_MARGIN_CROP } from '../geometry/quad';

import type { Point, Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { CELL_SIZE, convertToLuminance, createCellGrid, type CellGrid } from './cell-grid';

import { findCreases, findDarkCells, removeBorderMarks } from './ink';

import { computeMarginTrim } from './margin-trim';
import {
  countCells,
  dilateMask,
  drawBorderBand,
  drawBoxes,
  invertMask,
  subtractMask,
  uniteMasks,
  type Mask,
} from './masks';
import { classifyNonPaperRegions } from './non-paper-regions';
import { findPaper, interpolatePaper } from './paper-mask';
import { PICTURE_WHITE_POINT } from './tone-levels';
import type { PageAnalysis } from './types';

const ANALYSIS_CELL_COUNT = 11_000;
/** With less paper than this fraction, a page is a picture as a whole. */
const MIN_PAPER_FRACTION = 0.15;
/** On a page without text, paper must fill this share of the page's margins, or it may be a pale sky. */
const MIN_MARGIN_PAPER_FRACTION = 0.55;
/** The margins in which that is measured, in cells from the border. */
const MARGIN_RANGE = { outer: 3, inner: 7 };
/** Paper is the brightest thing on a page. A ground with this many cells this much brighter is a dark cover. */
const MAX_BRIGHTER_CELL_FRACTION = 0.015;
const BRIGHTER_CELL_RATIO = 1.25;
/** The fraction of each side that is left out of that count, because a white desk may show there. */
const BORDER_FRACTION = 0.1;
/** The share of the brightest cells that define white. */
const WHITE_CELL_FRACTION = 0.02;
/** Limits how much a page without white is brightened. */
const MIN_WHITE_LEVEL = 170;
const UNCHANGED_WHITE_LEVEL = 255 / PICTURE_WHITE_POINT;

/** Paper of this brightness was rendered or already cleaned, and has no shading to remove. */
const MIN_CLEAN_PAPER_LEVEL = 250;
/** On such paper, anything below this fraction of its brightness is print. A hairline is hardly darker. */
const CLEAN_PAPER_INK_RATIO = 0.97;
/** A single cell of a photo below this fraction of the paper's brightness is print, not a speck. */
const DARK_INK_RATIO = 0.72;

/** Returns the size of the image to analyze for a page with `aspect` (height over width). */
export function getAnalysisSize(aspect: number): Size {
  // Masks need a cell count that is a multiple of 4.
  const columnCount = 4 * Math.ceil(Math.sqrt(ANALYSIS_CELL_COUNT / aspect) / 4);
  return { width: columnCount * CELL_SIZE, height: Math.ceil(columnCount * aspect) * CELL_SIZE };
}

function hasLightPrint({ width, height, brightest }: CellGrid, paperBrightness: Float32Array): boolean {
  const left = Math.ceil(BORDER_FRACTION * width);
  const top = Math.ceil(BORDER_FRACTION * height);
  let brighterCount = 0;
  for (let row = top; row < height - top; row++) {
    for (let cell = row * width + left, end = (row + 1) * width - left; cell < end; cell++) {
      if (brightest[cell] > BRIGHTER_CELL_RATIO * paperBrightness[cell]) brighterCount++;
    }
  }
  return brighterCount > MAX_BRIGHTER_CELL_FRACTION * width * height;
}

function isPrintOnPaper(grid: CellGrid, paper: Mask, hasText: boolean): boolean {
  if (countCells(paper) < MIN_PAPER_FRACTION * paper.length) return false;
  if (hasText) return true;
  const margins = subtractMask(
    drawBorderBand(grid, MARGIN_RANGE.inner),
    drawBorderBand(grid, MARGIN_RANGE.outer),
  );
  return countCells(subtractMask(margins, paper)) <= (1 - MIN_MARGIN_PAPER_FRACTION) * countCells(margins);
}

/** Returns null for a page that is not print on paper, such as a dark cover or a full-page picture. */
function segmentPage(image: RgbaImage, grid: CellGrid, textLines: Point[][]) {
  const masks = findPaper(grid, textLines);
  if (!masks) return null;
  const { paper, text, printArea } = masks;
  const { pictureBoxes, occlusions } = classifyNonPaperRegions(grid, masks);
  // Pale parts of a picture can be classified as paper, so only text counts as paper within its box.
  const pictures = subtractMask(drawBoxes(pictureBoxes, grid), text);
  const visiblePaper = subtractMask(paper, pictures);
  if (!isPrintOnPaper(grid, visiblePaper, textLines.length > 0)) return null;
  const brightness = interpolatePaper(grid, visiblePaper);
  if (hasLightPrint(grid, brightness)) return null;
  return {
    text,
    printArea,
    pictureBoxes,
    pictures,
    occlusions: uniteMasks(occlusions, subtractMask(findCreases(image, grid), pictures)),
    darkCells: findDarkCells(grid.darkest, brightness),
    paperLuminance: convertToLuminance(image, brightness, visiblePaper),
  };
}

function measureWhiteLevel({ background }: CellGrid): number {
  const histogram = new Int32Array(256);
  for (let cell = background.length - 1; cell >= 0; cell--) histogram[background[cell]]++;
  let level = 255;
  for (
    let count = histogram[level];
    count < WHITE_CELL_FRACTION * background.length;
    count += histogram[level]
  )
    level--;
  return level;
}

/** Treats the whole page as one evenly lit picture: nothing is flattened, erased or trimmed. */
function analyzeAsPicture({ width, height, background }: CellGrid, whiteLevel: number): PageAnalysis {
  return {
    gridSize: { width, height },
    paperLuminance: new Float32Array(background.length).fill(whiteLevel),
    pictures: new Uint8Array(background.length).fill(1),
    erasures: new Uint8Array(background.length),
    print: new Uint8Array(background.length),
    marginCrop: NO_MARGIN_CROP,
  };
}

/** Analyzes a flattened photo of a page. `textLines` are in page coordinates (0 to 1). */
export function analyzePhotographedPage(image: RgbaImage, textLines: Point[][]): PageAnalysis {
  const grid = createCellGrid(image);
  const segmentation = segmentPage(image, grid, textLines);
  if (!segmentation) return analyzeAsPicture(grid, Math.max(MIN_WHITE_LEVEL, measureWhiteLevel(grid)));
  const { text, printArea, pictureBoxes, pictures, occlusions, darkCells, paperLuminance } = segmentation;
  const ink = removeBorderMarks(grid, subtractMask(darkCells, pictures), occlusions, printArea);
  const print = uniteMasks(ink, text);
  // Outside the print area, all but the print turns white, which takes faint sheet edges too.
  const content = uniteMasks(
    dilateMask(subtractMask(ink, printArea), grid, 1),
    uniteMasks(printArea, pictures),
  );
  const blankMargins = invertMask(content);
  return {
    gridSize: { width: grid.width, height: grid.height },
    paperLuminance,
    pictures,
    erasures: uniteMasks(occlusions, blankMargins),
    print,
    marginCrop: computeMarginTrim(
      print,
      pictureBoxes,
      grid,
      (cell) => grid.darkest[cell] < DARK_INK_RATIO * grid.background[cell],
    ),
  };
}

/** Analyzes a flat scan or a rendered document. All of it is content, so nothing is erased. */
export function analyzeFlatPage(image: RgbaImage, textLines: Point[][]): PageAnalysis {
  const grid = createCellGrid(image);
  const unchanged = analyzeAsPicture(grid, UNCHANGED_WHITE_LEVEL);
  const whiteLevel = measureWhiteLevel(grid);
  if (whiteLevel >= MIN_CLEAN_PAPER_LEVEL) {
    const paperBrightness = new Float32Array(grid.darkest.length).fill(whiteLevel);
    const ink = findDarkCells(grid.darkest, paperBrightness, CLEAN_PAPER_INK_RATIO);
    return { ...unchanged, marginCrop: computeMarginTrim(ink, [], grid, () => true) };
  }
  const segmentation = textLines.length > 0 ? segmentPage(image, grid, textLines) : null;
  if (!segmentation) return unchanged;
  const { pictureBoxes, pictures, darkCells, paperLuminance } = segmentation;
  return {
    ...unchanged,
    paperLuminance,
    pictures,
    print: subtractMask(darkCells, pictures),
    marginCrop: computeMarginTrim(darkCells, pictureBoxes, grid, () => true),
  };
}

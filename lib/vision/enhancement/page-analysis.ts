import { NO_MARGIN_CROP } from '../geometry/quad';
import { computeQuantile } from '../geometry/statistics';
import type { Box, MarginCrop, Point, Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { CELL_SIZE, createCellGrid, type CellGrid } from './cell-grid';
import { estimateIllumination, type Illumination } from './illumination';
import { findDarkCells, separateInk } from './ink';
import { computeMarginTrim } from './margin-trim';
import { fillBox, findRuns, type Mask } from './masks';
import { findObjects } from './objects';
import { findPaper } from './paper-mask';

const ANALYSIS_CELL_COUNT = 12_000;
/** With less paper than this fraction, a page is a picture as a whole. */
const MIN_PAPER_FRACTION = 0.15;
/** Paper is the brightest thing on a page. A ground with this many cells this much brighter is a dark cover. */
const MAX_BRIGHTER_CELL_FRACTION = 0.015;
const BRIGHTER_CELL_RATIO = 1.25;
/** The fraction of each side that is left out of that count, because a white desk may show there. */
const BORDER_FRACTION = 0.1;
/** The share of the cells that lie below white on a page with even light. */
const WHITE_LEVEL_QUANTILE = 0.98;
/** Limits how much a page without white is brightened. */
const MIN_WHITE_LEVEL = 170;

/** What enhancement and the trim need to know about a flat page. Boxes and masks are in cells. */
export interface PageAnalysis {
  gridSize: Size;
  illumination: Illumination;
  /** The areas that keep their tones. */
  pictures: Box[];
  /** The areas to paint white. */
  erasures: Box[];
  ink: Mask;
  marginCrop: MarginCrop;
}

/** Returns the size of the image to analyze for a page with `aspect` (height over width). */
export function getAnalysisSize(aspect: number): Size {
  const columnCount = Math.sqrt(ANALYSIS_CELL_COUNT / aspect);
  return { width: Math.ceil(columnCount) * CELL_SIZE, height: Math.ceil(columnCount * aspect) * CELL_SIZE };
}

function hasLightPrint({ width, height, brightestColors }: CellGrid, { brightness }: Illumination): boolean {
  const left = Math.ceil(BORDER_FRACTION * width);
  const top = Math.ceil(BORDER_FRACTION * height);
  let brighterCount = 0;
  for (let row = top; row < height - top; row++) {
    for (let cell = row * width + left, end = (row + 1) * width - left; cell < end; cell++) {
      if (brightestColors[cell * 3 + 1] > BRIGHTER_CELL_RATIO * brightness[cell]) brighterCount++;
    }
  }
  return brighterCount > MAX_BRIGHTER_CELL_FRACTION * width * height;
}

/** Treats the whole page as one evenly lit picture: nothing is flattened, erased or trimmed. */
function analyzeAsPicture(grid: CellGrid): PageAnalysis {
  const gridSize = { width: grid.width, height: grid.height };
  const whiteLevel = Math.max(MIN_WHITE_LEVEL, computeQuantile(grid.background, WHITE_LEVEL_QUANTILE));
  return {
    gridSize,
    illumination: {
      brightness: new Float32Array(grid.background.length).fill(whiteLevel),
      redRatio: 1,
      blueRatio: 1,
    },
    pictures: [{ x: 0, y: 0, ...gridSize }],
    erasures: findRuns(grid.outside, grid),
    ink: new Uint8Array(grid.background.length),
    marginCrop: NO_MARGIN_CROP,
  };
}

/** Analyzes a flattened photo of a page. `textLines` are in page coordinates (0 to 1). */
export function analyzePhotographedPage(image: RgbaImage, textLines: Point[][]): PageAnalysis {
  const grid = createCellGrid(image);
  const masks = findPaper(grid, textLines);
  const { pictures, intruders } = findObjects(grid, masks);
  // Pale parts of a picture can pass for paper, so only text counts as paper within its box.
  const litPaper = masks.paper.slice();
  for (const picture of pictures) fillBox(litPaper, grid, picture, 0);
  let paperCount = 0;
  for (let cell = 0; cell < litPaper.length; cell++)
    paperCount += litPaper[cell] |= masks.text[cell] & masks.paper[cell];
  if (paperCount < MIN_PAPER_FRACTION * litPaper.length) return analyzeAsPicture(grid);
  const illumination = estimateIllumination(grid, litPaper);
  if (hasLightPrint(grid, illumination)) return analyzeAsPicture(grid);

  const { ink, artifacts } = separateInk(
    grid,
    findDarkCells(grid, illumination.brightness),
    intruders,
    masks.text,
  );
  for (const picture of pictures) fillBox(artifacts, grid, picture, 0);
  return {
    gridSize: { width: grid.width, height: grid.height },
    illumination,
    pictures,
    erasures: [...findRuns(intruders, grid), ...findRuns(artifacts, grid)],
    ink,
    marginCrop: computeMarginTrim(ink, pictures, grid),
  };
}

/** Analyzes a flat scan or a rendered document. All of it is content, so only blank margins go. */
export function analyzeFlatPage(image: RgbaImage): PageAnalysis {
  const grid = createCellGrid(image);
  const analysis = analyzeAsPicture(grid);
  const ink = findDarkCells(grid, analysis.illumination.brightness);
  return { ...analysis, ink, marginCrop: computeMarginTrim(ink, [], grid) };
}

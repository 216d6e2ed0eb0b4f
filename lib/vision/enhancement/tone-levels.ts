import { clamp, computeQuantile } from '../geometry/statistics';
import type { Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { readLuminance } from './cell-grid';
import { fillGaps } from './interpolation';
import type { PageAnalysis } from './types';

/** The cells that share one ink level. Glare and blur follow the page's curve, so they vary most across it. */
export const BLOCK_WIDTH = 5;
export const BLOCK_HEIGHT = 12;
/** A block needs this much print. Print too faint for the analysis image still has dark samples. */
const MIN_PRINT_CELL_COUNT = 20;
const MIN_DARK_SAMPLE_COUNT = 6;

// Levels as fractions of the paper's luminance.
/** Keeps the ramp from amplifying noise where the print is very faint. */
const MAX_BLACK_POINT = 0.68;
const MAX_DARK_SAMPLE_LEVEL = 0.83;

const BLANK_PAGE_BLACK_POINT = 0.3;
const MAX_WHITE_POINT = 0.9;
export const PICTURE_BLACK_POINT = 0.03;
export const PICTURE_WHITE_POINT = 0.96;
/** Marks with less than this share of the ink's contrast turn white: grain, show-through, leftover shading. */
const WHITE_CONTRAST_FRACTION = 0.2;
/** Noise raises that share up to this, but no further: faint text matters more than clean paper. */
const MAX_WHITE_CONTRAST_FRACTION = 0.35;
/** White lies this many times the spread of the paper's samples below the paper. */
const NOISE_MARGIN = 4;
/** The quantiles that measure the spread. The darker samples may be print. */
const NOISE_QUANTILES = [0.6, 0.9];
const NOISE_SAMPLE_STRIDE = 23;

/** The levels that become black and white in each row-major block, as fractions of the paper's luminance. */
export interface ToneLevels extends Size {
  blackPoints: Float32Array;
  whitePoints: Float32Array;
}

/** Returns the highest white point that still turns the paper's noise white. */
function measureMaxWhitePoint(
  { pixels }: RgbaImage,
  { erasures, pictures, paperLuminance }: PageAnalysis,
): number {
  const levels: number[] = [];
  for (let cell = 0; cell < pictures.length; cell += NOISE_SAMPLE_STRIDE) {
    if (!erasures[cell] && !pictures[cell])
      levels.push(readLuminance(pixels, cell) / (paperLuminance[cell] || 1));
  }
  if (levels.length === 0) return MAX_WHITE_POINT;
  const [typicalLevel, brightLevel] = NOISE_QUANTILES.map((fraction) => computeQuantile(levels, fraction));
  return Math.min(MAX_WHITE_POINT, typicalLevel - NOISE_MARGIN * (brightLevel - typicalLevel));
}

function chooseWhitePoint(inkLevel: number, maxWhitePoint: number): number {
  const inkContrast = 1 - inkLevel;
  return clamp(
    maxWhitePoint,
    1 - MAX_WHITE_CONTRAST_FRACTION * inkContrast,
    1 - WHITE_CONTRAST_FRACTION * inkContrast,
  );
}

/** Returns the second darkest sample of a block as a fraction of the paper, or null for too little print. */
function measureInkLevel(
  { pixels }: RgbaImage,
  analysis: PageAnalysis,
  left: number,
  top: number,
): number | null {
  const { gridSize, print, pictures, erasures, paperLuminance } = analysis;
  const columnCount = Math.min(BLOCK_WIDTH, gridSize.width - left);
  const bottom = Math.min(gridSize.height, top + BLOCK_HEIGHT);
  let printCount = 0;
  let darkCount = 0;
  let darkest = MAX_BLACK_POINT;
  let secondDarkest = MAX_BLACK_POINT;
  for (let row = top; row < bottom; row++) {
    for (let cell = row * gridSize.width + left, end = cell + columnCount; cell < end; cell++) {
      if (pictures[cell] || erasures[cell]) continue;
      printCount += print[cell];
      const level = readLuminance(pixels, cell) / paperLuminance[cell];
      if (level >= MAX_DARK_SAMPLE_LEVEL) continue;
      darkCount++;
      secondDarkest = Math.min(secondDarkest, Math.max(level, darkest));
      darkest = Math.min(level, darkest);
    }
  }
  return printCount >= MIN_PRINT_CELL_COUNT || darkCount >= MIN_DARK_SAMPLE_COUNT ? secondDarkest : null;
}

/** Replaces each value by the mean of the 3×3 values around it. */
function blurBlocks(values: Float32Array, { width, height }: Size): Float32Array {
  return values.map((_, index) => {
    const row = Math.floor(index / width);
    const left = Math.max(0, (index % width) - 1);
    const right = Math.min(width - 1, (index % width) + 1);
    let sum = 0;
    let count = 0;
    for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y++) {
      for (let x = left; x <= right; x++, count++) sum += values[y * width + x];
    }
    return sum / count;
  });
}

/** Returns the ink's level in each block. Glare and blur make it vary across a page. */
function measureInkLevels(inkSamples: RgbaImage, analysis: PageAnalysis, blocks: Size): Float32Array {
  const levels = new Float32Array(blocks.width * blocks.height).fill(BLANK_PAGE_BLACK_POINT);
  const isMeasured = new Uint8Array(levels.length);
  for (let block = 0; block < levels.length; block++) {
    const left = (block % blocks.width) * BLOCK_WIDTH;
    const level = measureInkLevel(
      inkSamples,
      analysis,
      left,
      Math.floor(block / blocks.width) * BLOCK_HEIGHT,
    );
    if (level === null) continue;
    levels[block] = level;
    isMeasured[block] = 1;
  }
  if (!isMeasured.includes(1)) return levels;
  fillGaps(levels, isMeasured, blocks);
  return blurBlocks(levels, blocks);
}

/** `inkSamples` has one point sample of the photo a cell. */
export function computeToneLevels(analysis: PageAnalysis, inkSamples: RgbaImage): ToneLevels {
  const { gridSize } = analysis;
  const blocks = {
    width: Math.ceil(gridSize.width / BLOCK_WIDTH),
    height: Math.ceil(gridSize.height / BLOCK_HEIGHT),
  };
  const inkLevels = measureInkLevels(inkSamples, analysis, blocks);
  const maxWhitePoint = measureMaxWhitePoint(inkSamples, analysis);
  const whitePoints = inkLevels.map((inkLevel) => chooseWhitePoint(inkLevel, maxWhitePoint));
  return { ...blocks, blackPoints: inkLevels, whitePoints };
}

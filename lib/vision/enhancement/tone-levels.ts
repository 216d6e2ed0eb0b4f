import { clamp, computeQuantile } from '../geometry/statistics';
import type { Box, Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { readLuminance } from './cell-grid';
import { fillGaps } from './interpolation';
import { findMaskRuns } from './masks';
import type { PageAnalysis } from './types';

/** The cells that share one ink level. Glare and blur follow the page's curve, so they vary most across it. */
const BLOCK_WIDTH = 5;
const BLOCK_HEIGHT = 12;
/** A block needs this much print. Print too faint for the analysis image still has dark samples. */
const MIN_PRINT_CELL_COUNT = 20;
const MIN_DARK_SAMPLE_COUNT = 6;

// Levels as fractions of the paper's luminance.
/** Keeps the ramp from amplifying noise where the print is very faint. */
const MAX_BLACK_POINT = 0.68;
const MAX_DARK_SAMPLE_LEVEL = 0.83;

const BLANK_PAGE_BLACK_POINT = 0.3;
const MAX_WHITE_POINT = 0.9;
const PICTURE_BLACK_POINT = 0.03;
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

/** Black levels are rounded to multiples of this, so that a page has few zones. A step is invisible in print. */
const BLACK_LEVEL_STEP = 0.04;
/** An 8-bit gain is precise enough for white levels down to this fraction of the page's highest. */
const MIN_WHITE_LEVEL_FRACTION = 0.125;

/** A part of the page with one ramp from black to white. */
export interface ToneZone {
  /** In cells. */
  boxes: Box[];
  /** The level that becomes black, as a fraction of the level that becomes white. */
  blackLevel: number;
}

export interface ToneLevels {
  /** A gray pixel a cell. The photo multiplied by it is evenly lit. */
  gains: RgbaImage;
  /** The luminance of the evenly lit photo that becomes white, from 0 to 1. */
  whiteLevel: number;
  pictureZone: ToneZone;
  /** They cover the whole page, and apply where `pictureZone` does not. */
  printZones: ToneZone[];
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

/** Returns the luminance that becomes white in each cell, from 0 to 255. */
function computeWhiteLevels(
  { gridSize, paperLuminance, pictures }: PageAnalysis,
  whitePoints: Float32Array,
  blocks: Size,
): Float32Array {
  const whiteLevels = new Float32Array(pictures.length);
  for (let row = 0, cell = 0; row < gridSize.height; row++) {
    const rowStart = Math.floor(row / BLOCK_HEIGHT) * blocks.width;
    for (let column = 0; column < gridSize.width; column++, cell++) {
      const block = rowStart + ((column / BLOCK_WIDTH) | 0);
      whiteLevels[cell] = paperLuminance[cell] * (pictures[cell] ? PICTURE_WHITE_POINT : whitePoints[block]);
    }
  }
  return whiteLevels;
}

/** Returns the gains that dim every cell's white level to the lowest on the page. */
function computeGains(whiteLevels: Float32Array, { gridSize, erasures }: PageAnalysis) {
  let lowestLevel = 255;
  let highestLevel = 1;
  for (let cell = whiteLevels.length - 1; cell >= 0; cell--) {
    if (erasures[cell]) continue;
    const level = whiteLevels[cell];
    if (level < lowestLevel) lowestLevel = level;
    if (level > highestLevel) highestLevel = level;
  }
  const whiteLevel = Math.max(lowestLevel, MIN_WHITE_LEVEL_FRACTION * highestLevel);
  const pixels = new Uint8ClampedArray(whiteLevels.length * 4).fill(255);
  for (let cell = whiteLevels.length - 1, offset = cell * 4; cell >= 0; cell--, offset -= 4) {
    pixels[offset] = pixels[offset + 1] = pixels[offset + 2] = (255 * whiteLevel) / whiteLevels[cell];
  }
  return { gains: { ...gridSize, pixels: new Uint8Array(pixels.buffer) }, whiteLevel: whiteLevel / 255 };
}

/** Groups the blocks whose black levels round to the same value. */
function groupIntoZones(blackLevels: Float32Array, blocks: Size): ToneZone[] {
  const steps = new Uint8Array(blackLevels.map((level) => Math.round(level / BLACK_LEVEL_STEP)));
  return [...new Set(steps)].map((step) => ({
    blackLevel: step * BLACK_LEVEL_STEP,
    boxes: findMaskRuns(
      steps.map((blockStep) => Number(blockStep === step)),
      blocks,
    ).map(({ x, y, width }) => ({
      x: x * BLOCK_WIDTH,
      y: y * BLOCK_HEIGHT,
      width: width * BLOCK_WIDTH,
      height: BLOCK_HEIGHT,
    })),
  }));
}

/** `inkSamples` has one point sample of the photo a cell. */
export function computeToneLevels(analysis: PageAnalysis, inkSamples: RgbaImage): ToneLevels {
  const { gridSize, pictures } = analysis;
  const blocks = {
    width: Math.ceil(gridSize.width / BLOCK_WIDTH),
    height: Math.ceil(gridSize.height / BLOCK_HEIGHT),
  };
  const inkLevels = measureInkLevels(inkSamples, analysis, blocks);
  const maxWhitePoint = measureMaxWhitePoint(inkSamples, analysis);
  const whitePoints = inkLevels.map((inkLevel) => chooseWhitePoint(inkLevel, maxWhitePoint));
  const blackLevels = inkLevels.map((inkLevel, block) => inkLevel / whitePoints[block]);
  return {
    ...computeGains(computeWhiteLevels(analysis, whitePoints, blocks), analysis),
    pictureZone: {
      boxes: findMaskRuns(pictures, gridSize),
      blackLevel: PICTURE_BLACK_POINT / PICTURE_WHITE_POINT,
    },
    printZones: groupIntoZones(blackLevels, blocks),
  };
}

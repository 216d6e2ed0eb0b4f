import { clamp, computeQuantile } from '../geometry/statistics';
import type { Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { LUMINANCE_WEIGHTS } from './cell-grid';
import { fillGaps } from './interpolation';
import type { PageAnalysis } from './page-analysis';

/** The cells that share one ink level. Glare and blur follow the page's curve, so they vary most across it. */
const BLOCK_WIDTH = 5;
const BLOCK_HEIGHT = 12;
const MIN_BLOCK_SAMPLE_COUNT = 20;

// Levels as fractions of the paper's luminance.
/** Keeps the ramp from amplifying noise where the print is very faint. */
const MAX_BLACK_POINT = 0.68;
const MIN_RAMP_WIDTH = 0.2;
const BLANK_PAGE_BLACK_POINT = 0.3;
const MAX_WHITE_POINT = 0.9;
const PICTURE_BLACK_POINT = 0.03;
export const PICTURE_WHITE_POINT = 0.96;
/** Marks with less than this share of the ink's contrast turn white: grain, show-through, leftover shading. */
const WHITE_CONTRAST_FRACTION = 0.2;
/** In a noisy photo, white also lies this many interquartile half-ranges below the paper, down to the minimum. */
const NOISE_MARGIN = 4;
const MIN_WHITE_POINT = 0.76;
const NOISE_SAMPLE_STRIDE = 23;

function readLuminance(pixels: Uint8Array, index: number): number {
  const { red, green, blue } = LUMINANCE_WEIGHTS;
  return red * pixels[index * 4] + green * pixels[index * 4 + 1] + blue * pixels[index * 4 + 2];
}

/** Returns the highest white point that still turns the paper's noise white. */
function measureMaxWhitePoint(
  { pixels }: RgbaImage,
  { print, pictures, paperLuminance }: PageAnalysis,
): number {
  const levels: number[] = [];
  for (let cell = 0; cell < print.length; cell += NOISE_SAMPLE_STRIDE) {
    const level = readLuminance(pixels, cell) / paperLuminance[cell];
    if (!print[cell] && !pictures[cell] && level > MIN_WHITE_POINT) levels.push(level);
  }
  if (levels.length === 0) return MAX_WHITE_POINT;
  const median = computeQuantile(levels, 0.5);
  return clamp(
    median - NOISE_MARGIN * (median - computeQuantile(levels, 0.25)),
    MIN_WHITE_POINT,
    MAX_WHITE_POINT,
  );
}

/** Returns the second darkest sample of the block's print as a fraction of the paper, or null for too little print. */
function measureInkLevel(
  { pixels }: RgbaImage,
  analysis: PageAnalysis,
  left: number,
  top: number,
): number | null {
  const { gridSize, print, paperLuminance } = analysis;
  const columnCount = Math.min(BLOCK_WIDTH, gridSize.width - left);
  const bottom = Math.min(gridSize.height, top + BLOCK_HEIGHT);
  let sampleCount = 0;
  let darkest = MAX_BLACK_POINT;
  let secondDarkest = MAX_BLACK_POINT;
  for (let row = top; row < bottom; row++) {
    for (let cell = row * gridSize.width + left, end = cell + columnCount; cell < end; cell++) {
      if (!print[cell]) continue;
      sampleCount++;
      const level = readLuminance(pixels, cell) / paperLuminance[cell];
      if (level < secondDarkest) {
        secondDarkest = Math.max(level, darkest);
        darkest = Math.min(level, darkest);
      }
    }
  }
  return sampleCount >= MIN_BLOCK_SAMPLE_COUNT ? secondDarkest : null;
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

/**
 * Returns an image with a pixel a cell: red is the luminance that becomes black, green the one that becomes white.
 * `inkSamples` has one point sample of the photo a cell.
 */
export function computeToneLevels(analysis: PageAnalysis, inkSamples: RgbaImage): RgbaImage {
  const { gridSize, paperLuminance, pictures } = analysis;
  const blocks = {
    width: Math.ceil(gridSize.width / BLOCK_WIDTH),
    height: Math.ceil(gridSize.height / BLOCK_HEIGHT),
  };
  const inkLevels = measureInkLevels(inkSamples, analysis, blocks);
  const maxWhitePoint = measureMaxWhitePoint(inkSamples, analysis);
  const whitePoints = inkLevels.map((inkLevel) =>
    Math.min(maxWhitePoint, 1 - WHITE_CONTRAST_FRACTION * (1 - inkLevel)),
  );
  const blackPoints = inkLevels.map((inkLevel, block) =>
    Math.min(inkLevel, whitePoints[block] - MIN_RAMP_WIDTH),
  );
  const pixels = new Uint8ClampedArray(pictures.length * 4).fill(255);
  for (let row = 0, cell = 0; row < gridSize.height; row++) {
    const rowStart = Math.floor(row / BLOCK_HEIGHT) * blocks.width;
    for (let column = 0; column < gridSize.width; column++, cell++) {
      const block = rowStart + ((column / BLOCK_WIDTH) | 0);
      pixels[cell * 4] = paperLuminance[cell] * (pictures[cell] ? PICTURE_BLACK_POINT : blackPoints[block]);
      pixels[cell * 4 + 1] =
        paperLuminance[cell] * (pictures[cell] ? PICTURE_WHITE_POINT : whitePoints[block]);
    }
  }
  return { ...gridSize, pixels: new Uint8Array(pixels.buffer) };
}

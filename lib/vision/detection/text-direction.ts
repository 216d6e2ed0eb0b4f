import type { PageEdges, Point } from '../geometry/types';
import { getDirection, interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { DARK_OFFSET } from './cell-image';
import { getRuling } from './outline';

const GRID_SIZE = 8;
/** A patch has closely spaced lines of widely spaced samples, which average out the letters on a line. */
const LINE_COUNT = 12;
const SAMPLE_COUNT = 7;
const SAMPLE_SPACING_RATIO = 2;
/** The distances between a patch's lines, in pixels: one for small type and one for large. */
const LINE_SPACINGS = [1.8, 4.2];
const PATCH_RADIUS_PIXELS = 36;
/** The oscillation under which a patch is blank. */
const MIN_OSCILLATION = 0.1;
/** Lines of text make a patch oscillate at least this many times as much across them as along them. */
const MIN_ANISOTROPY = 1.6;

/** The fractions of an outline's area that hold print. */
export interface TextMeasures {
  /** Lines that run from side to side, less those that run from top to bottom: from -1 to 1. */
  acrossFraction: number;
  /** Text, pictures and anything else that is not blank. */
  printedFraction: number;
}

/** Measures how brightness rises and falls across lines in the direction `along`. One step has no oscillation. */
function measureOscillation(
  { width, pixels }: RgbaImage,
  center: Point,
  along: Point,
  lineSpacing: number,
): number {
  const stepX = along.x * lineSpacing * SAMPLE_SPACING_RATIO;
  const stepY = along.y * lineSpacing * SAMPLE_SPACING_RATIO;
  let [total, variation, previousSum, lowestSum, highestSum] = [0, 0, 0, Infinity, 0];
  for (let line = 0; line < LINE_COUNT; line++) {
    const lineOffset = (line - (LINE_COUNT - 1) / 2) * lineSpacing;
    let x = center.x - along.y * lineOffset - (stepX * (SAMPLE_COUNT - 1)) / 2;
    let y = center.y + along.x * lineOffset - (stepY * (SAMPLE_COUNT - 1)) / 2;
    let sum = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++, x += stepX, y += stepY) {
      sum += pixels[((y | 0) * width + (x | 0)) * 4 + 1];
    }
    if (line > 0) variation += sum > previousSum ? sum - previousSum : previousSum - sum;
    if (sum < lowestSum) lowestSum = sum;
    if (sum > highestSum) highestSum = sum;
    previousSum = sum;
    total += sum;
  }
  return (variation - (highestSum - lowestSum)) / (total / LINE_COUNT + DARK_OFFSET * SAMPLE_COUNT);
}

/** Samples a grid of small patches inside `outline`, each along both of the outline's axes. */
export function measureTextDirection(frame: RgbaImage, outline: PageEdges): TextMeasures {
  const getFraction = (index: number) => (index + 1) / (GRID_SIZE + 1);
  const getOscillation = (center: Point, along: Point) =>
    Math.max(...LINE_SPACINGS.map((spacing) => measureOscillation(frame, center, along, spacing)));
  let [patchCount, printedCount, acrossCount] = [0, 0, 0];
  for (let column = 0; column < GRID_SIZE; column++) {
    const [before, middle, after] = [-0.5, 0, 0.5].map((shift) =>
      getRuling(outline, getFraction(column + shift)),
    );
    for (let row = 0; row < GRID_SIZE; row++) {
      const [start, center, end] = [before, middle, after].map(({ top, bottom }) =>
        interpolatePoints(top, bottom, getFraction(row)),
      );
      if (Math.min(center.x, center.y, frame.width - center.x, frame.height - center.y) < PATCH_RADIUS_PIXELS)
        continue;
      patchCount++;
      const across = getOscillation(center, getDirection(start, end));
      const down = getOscillation(center, getDirection(middle.top, middle.bottom));
      if (Math.max(across, down) < MIN_OSCILLATION) continue;
      printedCount++;
      if (across > MIN_ANISOTROPY * down) acrossCount++;
      if (down > MIN_ANISOTROPY * across) acrossCount--;
    }
  }
  return {
    acrossFraction: acrossCount / Math.max(1, patchCount),
    printedFraction: printedCount / Math.max(1, patchCount),
  };
}

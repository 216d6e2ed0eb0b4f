import {
  computeDistance,
  computeDotProduct,
  getDirection,
  interpolatePoints,
  offsetPoint,
  subtractPoints,
} from '../geometry/vector';
import type { Point } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { DARK_OFFSET } from './cell-image';
import type { Ruling } from './ruling';

/** The coarse outline may bridge a notch, so the paper is sought this many steps inside it. */
const STEP_COUNT = 16;
const STEP_PIXELS = 2.5;
/** The paper begins where the brightness stays at this share of the greatest for several steps. */
const PAPER_SHARE = 0.7;
const MIN_PAPER_STEP_COUNT = 4;
/** A notch is measured against the edge this many rulings to either side. */
export const NOTCH_RADIUS_RULINGS = 14;
/** The slope of a notch's flanks at which it scores 0.5. */
const HALF_NOTCH_SLOPE = 0.15;

function findPaperStart({ width, height, pixels }: RgbaImage, start: Point, inward: Point): Point {
  const greens: number[] = [];
  let brightest = 0;
  for (let step = 0; step < STEP_COUNT; step++) {
    const x = start.x + inward.x * step * STEP_PIXELS;
    const y = start.y + inward.y * step * STEP_PIXELS;
    // Where the frame cuts the book, its border stands for the edge.
    const green =
      x >= 0 && y >= 0 && x < width && y < height ? pixels[((y | 0) * width + (x | 0)) * 4 + 1] : 0;
    greens.push(green);
    if (green > brightest) brightest = green;
  }
  let runStart = 0;
  for (let step = 0; step < runStart + MIN_PAPER_STEP_COUNT; step++) {
    if (step === STEP_COUNT) return start;
    if (greens[step] + DARK_OFFSET < PAPER_SHARE * (brightest + DARK_OFFSET)) runStart = step + 1;
  }
  return offsetPoint(start, inward, runStart * STEP_PIXELS);
}

/**
 * Returns from 0 to 1, for each of the evenly spaced `rulings`, how far the book's edge dips at its `end`.
 * The first and the last `NOTCH_RADIUS_RULINGS` rulings only serve for comparison, and get no score.
 */
export function scoreNotches(frame: RgbaImage, rulings: Ruling[], end: keyof Ruling): number[] {
  const middle = rulings[Math.floor(rulings.length / 2)];
  const inward = getDirection(middle[end], middle[end === 'top' ? 'bottom' : 'top']);
  const points = rulings.map((ruling) => findPaperStart(frame, ruling[end], inward));
  const scores = points.slice(NOTCH_RADIUS_RULINGS, -NOTCH_RADIUS_RULINGS).map((point, index) => {
    const [before, after] = [points[index], points[index + 2 * NOTCH_RADIUS_RULINGS]];
    const depth = computeDotProduct(subtractPoints(point, interpolatePoints(before, after, 0.5)), inward);
    const slope = (2 * depth) / computeDistance(before, after);
    return slope > 0 ? slope / (slope + HALF_NOTCH_SLOPE) : 0;
  });
  // A notch spans several rulings, while a letter or noise near the edge touches one.
  return scores.map((score, index) =>
    Math.min(scores[index - 1] ?? score, score, scores[index + 1] ?? score),
  );
}

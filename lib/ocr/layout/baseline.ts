import { clamp } from '../../vision/geometry/statistics';
import { computeTrimmedMean, computeMedian } from '../statistics';
import { getCenterX } from './glyph-index';
import type { Baseline, Glyph, LineShape } from './types';

// Distances are in letter heights.
const KNOT_SPACING = 7;
const FIT_RADIUS = 10;
/** A glyph whose bottom is this far from the baseline gets half of the weight. Descenders get almost none. */
const BASELINE_TOLERANCE = 0.16;
/** It pulls the slope of a short line towards 0. */
const SLOPE_DAMPING = 8;
const FIT_ITERATION_COUNT = 3;

/** The baseline keeps its slope for this many knot intervals beyond each end, under the final punctuation. */
const MAX_EXTRAPOLATION = 0.3;
/** The ranges of a line's sorted letter heights that hold its short letters and its tall letters. */
const X_HEIGHT_QUANTILES = { start: 0.15, end: 0.45 };
const ASCENT_QUANTILES = { start: 0.88, end: 0.97 };

/** Returns the baseline's y coordinate at `x`. */
export function getBaselineY({ left, right, knots }: Baseline, x: number): number {
  if (left === right) return knots[0];
  const intervalCount = knots.length - 1;
  const position = clamp(
    ((x - left) / (right - left)) * intervalCount,
    -MAX_EXTRAPOLATION,
    intervalCount + MAX_EXTRAPOLATION,
  );
  const index = clamp(position | 0, 0, intervalCount - 1);
  return knots[index] + (position - index) * (knots[index + 1] - knots[index]);
}

/** Fits a straight line to the points by reweighted least squares, and returns its y coordinate at offset 0. */
function fitIntercept(offsets: number[], ys: number[]): number {
  let intercept = 0;
  let slope = 0;
  for (let iteration = 0; iteration <= FIT_ITERATION_COUNT; iteration++) {
    let weightSum = 0;
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumXY = 0;
    for (let index = 0; index < offsets.length; index++) {
      const x = offsets[index];
      const y = ys[index];
      const residual = iteration === 0 ? 0 : (y - intercept - slope * x) / BASELINE_TOLERANCE;
      const weight = 1 / (1 + residual * residual * residual * residual);
      weightSum += weight;
      sumX += weight * x;
      sumY += weight * y;
      sumXX += weight * x * x;
      sumXY += weight * x * y;
    }
    slope = (weightSum * sumXY - sumX * sumY) / (weightSum * (sumXX + SLOPE_DAMPING) - sumX * sumX);
    intercept = (sumY - slope * sumX) / weightSum;
  }
  return intercept;
}

function fitBaseline(letters: Glyph[]): Baseline {
  const letterHeight = computeMedian(letters.map(({ height }) => height));
  const centers = letters.map(getCenterX);
  const left = Math.min(...centers);
  const right = Math.max(...centers);
  const intervalCount = Math.max(1, Math.round((right - left) / (KNOT_SPACING * letterHeight)));
  const knots: number[] = [];
  for (let knot = 0; knot <= intervalCount; knot++) {
    const x = left + (knot * (right - left)) / intervalCount;
    const offsets: number[] = [];
    const ys: number[] = [];
    for (let index = 0; index < letters.length; index++) {
      const offset = (centers[index] - x) / letterHeight;
      if (offset < -FIT_RADIUS || offset > FIT_RADIUS) continue;
      offsets.push(offset);
      ys.push(letters[index].bottom / letterHeight);
    }
    knots.push(offsets.length > 0 ? fitIntercept(offsets, ys) * letterHeight : knots[knot - 1]);
  }
  return { left, right, knots };
}

/** Fits a smooth baseline to the bottoms of `letters`, and measures their heights above it. */
export function fitLineShape(letters: Glyph[]): LineShape {
  const baseline = fitBaseline(letters);
  const heights = letters
    .map((letter) => Math.max(1, getBaselineY(baseline, getCenterX(letter)) - letter.top))
    .sort((a, b) => a - b);
  return {
    baseline,
    xHeight: computeTrimmedMean(heights, X_HEIGHT_QUANTILES.start, X_HEIGHT_QUANTILES.end),
    ascent: computeTrimmedMean(heights, ASCENT_QUANTILES.start, ASCENT_QUANTILES.end),
  };
}

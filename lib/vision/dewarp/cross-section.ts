import type { Camera } from './camera';
import type { PageMapping } from './types';

const KNOT_COUNT = 20;
/** The expected change of the depth gradient between two knots. Smaller values give a stiffer page. */
const GRADIENT_STEP_DEVIATION = 0.3;
/** Keeps the equations solvable when no sample constrains the gradient. */
const GRADIENT_PRIOR_WEIGHT = 1e-3;
const INTEGRATION_STEP_COUNT = 96;

/**
 * The page's cross-section as `g(a) = -d(ln depth)/da`, piecewise linear from `minA` to `maxA`.
 * A horizontal line of the page has `b × depth` constant, so its slope is `db/da = b × g(a)`.
 */
export interface DepthGradient {
  minA: number;
  maxA: number;
  knots: Float64Array;
}

/** Parallel arrays of observations `slope = coefficient × g(a)`, each with its inverse variance in `weights`. */
export interface SlopeSamples {
  a: Float64Array;
  coefficients: Float64Array;
  slopes: Float64Array;
  weights: Float64Array;
}

/** Interpolates `table` at a fractional `position`, and extrapolates linearly beyond its ends. */
function interpolateTable(table: Float64Array, position: number): number {
  const lastIndex = table.length - 2;
  const index = position < 0 ? 0 : position > lastIndex ? lastIndex : position | 0;
  return table[index] + (table[index + 1] - table[index]) * (position - index);
}

function getKnotPosition({ minA, maxA }: DepthGradient, a: number): number {
  const fraction = (a - minA) / (maxA - minA);
  return (fraction < 0 ? 0 : fraction < 1 ? fraction : 1) * (KNOT_COUNT - 1);
}

export function evaluateDepthGradient(gradient: DepthGradient, a: number): number {
  return interpolateTable(gradient.knots, getKnotPosition(gradient, a));
}

/** Solves a symmetric tridiagonal system. `values` holds the right-hand side and receives the solution. */
function solveTridiagonal(diagonal: Float64Array, upper: Float64Array, values: Float64Array): void {
  const lastIndex = values.length - 1;
  for (let index = 1; index <= lastIndex; index++) {
    const factor = upper[index - 1] / diagonal[index - 1];
    diagonal[index] -= factor * upper[index - 1];
    values[index] -= factor * values[index - 1];
  }
  values[lastIndex] /= diagonal[lastIndex];
  for (let index = lastIndex - 1; index >= 0; index--) {
    values[index] = (values[index] - upper[index] * values[index + 1]) / diagonal[index];
  }
}

/** Fits the depth gradient to `samples` by weighted least squares with a smoothness penalty. */
export function fitDepthGradient(samples: SlopeSamples, minA: number, maxA: number): DepthGradient {
  const { a, coefficients, slopes, weights } = samples;
  const knots = new Float64Array(KNOT_COUNT);
  const gradient = { minA, maxA, knots };
  const smoothnessWeight = 1 / GRADIENT_STEP_DEVIATION ** 2;
  const upper = new Float64Array(KNOT_COUNT).fill(-smoothnessWeight);
  const diagonal = new Float64Array(KNOT_COUNT).fill(2 * smoothnessWeight + GRADIENT_PRIOR_WEIGHT);
  diagonal[0] -= smoothnessWeight;
  diagonal[KNOT_COUNT - 1] -= smoothnessWeight;
  for (let index = 0; index < a.length; index++) {
    const position = getKnotPosition(gradient, a[index]);
    const knotIndex = position < KNOT_COUNT - 1 ? position | 0 : KNOT_COUNT - 2;
    const right = (position - knotIndex) * coefficients[index];
    const left = coefficients[index] - right;
    const weight = weights[index];
    diagonal[knotIndex] += weight * left * left;
    diagonal[knotIndex + 1] += weight * right * right;
    upper[knotIndex] += weight * left * right;
    knots[knotIndex] += weight * left * slopes[index];
    knots[knotIndex + 1] += weight * right * slopes[index];
  }
  solveTridiagonal(diagonal, upper, knots);
  return gradient;
}

/** Returns the fractional index at which the increasing `table` reaches `value`. */
function findTablePosition(table: Float64Array, value: number): number {
  let low = 0;
  let high = table.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (table[middle] > value) high = middle;
    else low = middle;
  }
  return low + (value - table[low]) / (table[high] - table[low]);
}

/** Unrolls the cylinder: the page's x is the arc length along the cross-section, and its y is `b × depth`. */
export function createCylinderMapping(camera: Camera, gradient: DepthGradient): PageMapping {
  const { minA, maxA } = gradient;
  const step = (maxA - minA) / INTEGRATION_STEP_COUNT;
  const depths = new Float64Array(INTEGRATION_STEP_COUNT + 1).fill(1);
  const arcLengths = new Float64Array(INTEGRATION_STEP_COUNT + 1);
  for (let index = 1; index <= INTEGRATION_STEP_COUNT; index++) {
    const a = minA + index * step;
    const previousDepth = depths[index - 1];
    const depth = previousDepth * Math.exp(-evaluateDepthGradient(gradient, a - step / 2) * step);
    depths[index] = depth;
    arcLengths[index] =
      arcLengths[index - 1] + Math.hypot(a * depth - (a - step) * previousDepth, depth - previousDepth);
  }
  return {
    mapToPage(photoPoint) {
      const { a, b } = camera.castRay(photoPoint);
      const position = (a - minA) / step;
      return { x: interpolateTable(arcLengths, position), y: b * interpolateTable(depths, position) };
    },
    mapToPhoto({ x, y }) {
      const position = findTablePosition(arcLengths, x);
      return camera.projectRay(minA + position * step, y / interpolateTable(depths, position));
    },
  };
}

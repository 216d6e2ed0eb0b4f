import type { PageEdges, Point } from '../geometry/types';
import { computeDotProduct, getDirection, offsetPoint, subtractPoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { INWARD_RANGE_PIXELS, measureStrengths, OFFSET_COUNT } from './edge-profile';
import { clipRuling } from './outline';
import { createRulingInterpolator, intersectCurve, type Ruling } from './ruling';
import { fitSmoothingSpline } from './smoothing';

const CURVE_POINT_COUNT = 25;
/** The cost, against a strength of at most 1, of moving one pixel between adjacent curve points. */
const SHIFT_COST = 0.08;
/** The cost of each pixel from the coarse outline. */
const DISTANCE_COST = 0.008;
/** Keeps a curve with no edge at all near the coarse outline. */
const MIN_WEIGHT = 0.001;
/** The robust fit goes from high stiffness and tolerance to low, so that it bridges a finger. */
const FIT_PASSES = [
  { stiffness: 60, tolerancePixels: 6 },
  { stiffness: 20, tolerancePixels: 3 },
  { stiffness: 4, tolerancePixels: 2 },
  { stiffness: 2, tolerancePixels: 1.5 },
];
/** A page bends most beside the spine, so the fit is this much less stiff there. */
const SPINE_STIFFNESS_RATIO = 0.03;
/** The coarse outline is smoothed this much before the search. */
const GUIDE_STIFFNESS = 4;

export interface PageBounds {
  left: Ruling;
  right: Ruling;
  spineSide: 'left' | 'right' | null;
  /** False for what may be a cover, whose own edge can be dark. */
  isPaper: boolean;
}

/** A position on the chord between two corners. The edge lies at some height along `outward` from it. */
interface ChordPoint {
  base: Point;
  outward: Point;
}

/** Returns one offset a curve point: the strongest path that shifts little, by dynamic programming. */
function findStrongestPath(strengths: Float32Array[]): number[] {
  const totals: Float32Array[] = [];
  let reachable = new Float32Array(OFFSET_COUNT);
  for (const pointStrengths of strengths) {
    const pointTotals = reachable.map(
      (total, offset) =>
        total + pointStrengths[offset] - DISTANCE_COST * Math.abs(offset - INWARD_RANGE_PIXELS),
    );
    totals.push(pointTotals);
    reachable = pointTotals.slice();
    for (let offset = 1; offset < OFFSET_COUNT; offset++)
      reachable[offset] = Math.max(reachable[offset], reachable[offset - 1] - SHIFT_COST);
    for (let offset = OFFSET_COUNT - 2; offset >= 0; offset--)
      reachable[offset] = Math.max(reachable[offset], reachable[offset + 1] - SHIFT_COST);
  }
  const path: number[] = [];
  for (const pointTotals of totals.reverse()) {
    const scores = pointTotals.map(
      (total, offset) => total - SHIFT_COST * Math.abs(offset - (path[0] ?? offset)),
    );
    path.unshift(scores.indexOf(Math.max(...scores)));
  }
  return path;
}

function fitRobustly(heights: number[], weights: number[], stiffnessRatios: number[]): number[] {
  const fit = (stiffness: number, passWeights: number[]) =>
    fitSmoothingSpline(
      heights,
      passWeights.map((weight) => weight + MIN_WEIGHT),
      stiffnessRatios.map((ratio) => ratio * stiffness),
    );
  let fitted = fit(FIT_PASSES[0].stiffness, weights);
  for (const { stiffness, tolerancePixels } of FIT_PASSES) {
    const residuals = fitted.map((height, index) => (height - heights[index]) / tolerancePixels);
    fitted = fit(
      stiffness,
      weights.map((weight, index) => weight / (1 + residuals[index] ** 2) ** 2),
    );
  }
  return fitted;
}

function refineCurve(
  frame: RgbaImage,
  coarseCurve: Point[],
  rulings: Ruling[],
  end: 'top' | 'bottom',
  stiffnessRatios: number[],
  isPaper: boolean,
): Point[] {
  const chordPoints = rulings.map((ruling): ChordPoint => ({
    base: ruling[end],
    outward: getDirection(ruling[end === 'top' ? 'bottom' : 'top'], ruling[end]),
  }));
  const getPoints = (heights: number[]) =>
    chordPoints.map(({ base, outward }, index) => offsetPoint(base, outward, heights[index]));
  const coarseHeights = chordPoints.map(({ base, outward }, index) =>
    computeDotProduct(subtractPoints(intersectCurve(coarseCurve, rulings[index]), base), outward),
  );
  const guideHeights = fitSmoothingSpline(
    coarseHeights,
    coarseHeights.map(() => 1),
    stiffnessRatios.map((ratio) => GUIDE_STIFFNESS * ratio),
  );
  const guide = getPoints(guideHeights);
  const strengths = guide.map((point, index) => {
    const tangent = getDirection(guide[index - 1] ?? point, guide[index + 1] ?? point);
    return measureStrengths(frame, { center: point, outward: chordPoints[index].outward, tangent }, isPaper);
  });
  const path = findStrongestPath(strengths);
  const heights = path.map((offset, index) => guideHeights[index] + offset - INWARD_RANGE_PIXELS);
  const weights = path.map((offset, index) => strengths[index][offset]);
  return getPoints(fitRobustly(heights, weights, stiffnessRatios));
}

/** Returns the smooth top and bottom edges, near those of `outline`, of the page between two rulings. */
export function refineCurves(
  frame: RgbaImage,
  outline: PageEdges,
  { left, right, spineSide, isPaper }: PageBounds,
): PageEdges {
  const [first, last] = [clipRuling(outline, left), clipRuling(outline, right)];
  const fractions = Array.from({ length: CURVE_POINT_COUNT }, (_, index) => index / (CURVE_POINT_COUNT - 1));
  const rulings = fractions.map(createRulingInterpolator(first, last));
  const stiffnessRatios = fractions.map((fraction) => {
    const spineDistance =
      spineSide === 'left'
        ? fraction
        : spineSide === 'right'
          ? 1 - fraction
          : Math.min(fraction, 1 - fraction);
    return Math.min(1, SPINE_STIFFNESS_RATIO + (2 * spineDistance) ** 2);
  });
  return {
    top: refineCurve(frame, outline.top, rulings, 'top', stiffnessRatios, isPaper),
    bottom: refineCurve(frame, outline.bottom, rulings, 'bottom', stiffnessRatios, isPaper),
  };
}

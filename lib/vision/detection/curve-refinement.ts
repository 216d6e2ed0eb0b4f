import type { PageEdges, Point } from '../geometry/types';
import { computeDotProduct, getDirection, offsetPoint, subtractPoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { LOGARITHMS } from './cell-image';
import { clipRuling, createRulingInterpolator, intersectCurve, type Ruling } from './outline';
import { smoothSeries } from './smoothing';

const STATION_COUNT = 25;
/** The edge is sought from this far inside the coarse outline, which may follow the cover, to this far outside. */
const INWARD_REACH_PIXELS = 18;
const OUTWARD_REACH_PIXELS = 8;
const OFFSET_COUNT = INWARD_REACH_PIXELS + OUTWARD_REACH_PIXELS + 1;
/** Each profile is averaged over these distances along the edge, in pixels. */
const TANGENT_OFFSETS = [-2, 0, 2];
const HALF_STRENGTH_CONTRAST = 0.15;
const DARK_INTERIOR_WEIGHT = 0.6;
/** The cost, against a strength of at most 1, of moving one pixel between adjacent stations. */
const SHIFT_COST = 0.08;
/** The cost of each pixel from the coarse outline. */
const DISTANCE_COST = 0.008;
/** An edge loses its strength as its inside gets this much darker than the paper before it, as a cover is. */
const MAX_INNER_DARKENING = 0.7;
const MIN_PAPER_WEIGHT = 0.4;
const MIN_WEIGHT = 0.001;
/** The robust fit goes from stiff and tolerant to supple and strict, so that it bridges a finger. */
const FIT_PASSES = [
  { stiffness: 60, tolerancePixels: 6 },
  { stiffness: 20, tolerancePixels: 3 },
  { stiffness: 4, tolerancePixels: 2 },
  { stiffness: 2, tolerancePixels: 1.5 },
];
/** A page bends most beside the spine, so the fit is this much less stiff there. */
const SPINE_STIFFNESS_RATIO = 0.03;

export interface PageBounds {
  left: Ruling;
  right: Ruling;
  spineSide: 'left' | 'right' | null;
  /** False for what may be a cover, whose own edge can be dark. */
  isPaper: boolean;
}

/** A position on the chord between two corners. The edge lies at some height along `outward` from it. */
interface Station {
  base: Point;
  outward: Point;
}

/** Returns the strength, from 0 to 1, of an edge at each offset along `outward` from `center`. */
function measureStrengths(
  { width, height, pixels }: RgbaImage,
  center: Point,
  outward: Point,
  tangent: Point,
  isPaper: boolean,
): Float32Array {
  const sampleCount = OFFSET_COUNT + 2;
  const profile = new Float32Array(sampleCount * 3);
  for (const tangentOffset of TANGENT_OFFSETS) {
    let { x, y } = offsetPoint(
      offsetPoint(center, tangent, tangentOffset),
      outward,
      -INWARD_REACH_PIXELS - 1,
    );
    for (let index = 0; index < sampleCount * 3; index += 3, x += outward.x, y += outward.y) {
      const pixelX = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
      const pixelY = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
      const pixelIndex = (pixelY * width + pixelX) * 4;
      profile[index] += LOGARITHMS[pixels[pixelIndex]];
      profile[index + 1] += LOGARITHMS[pixels[pixelIndex + 1]];
      profile[index + 2] += LOGARITHMS[pixels[pixelIndex + 2]];
    }
  }
  let paper = 0;
  return new Float32Array(OFFSET_COUNT).map((_, offset) => {
    const inner = profile[offset * 3 + 1] / TANGENT_OFFSETS.length;
    paper = Math.max(paper, inner);
    const paperWeight = isPaper ? Math.max(MIN_PAPER_WEIGHT, 1 - (paper - inner) / MAX_INNER_DARKENING) : 1;
    const red = profile[offset * 3] - profile[offset * 3 + 6];
    const green = profile[offset * 3 + 1] - profile[offset * 3 + 7];
    const blue = profile[offset * 3 + 2] - profile[offset * 3 + 8];
    const contrast =
      Math.sqrt(green * green + 4 * ((red - green) ** 2 + (blue - green) ** 2)) / TANGENT_OFFSETS.length;
    return (
      (paperWeight * (green > 0 ? 1 : DARK_INTERIOR_WEIGHT) * contrast) / (contrast + HALF_STRENGTH_CONTRAST)
    );
  });
}

/** Returns one offset a station: the strongest path that shifts little, by dynamic programming. */
function findStrongestPath(strengths: Float32Array[]): number[] {
  const totals: Float32Array[] = [];
  let reachable = new Float32Array(OFFSET_COUNT);
  for (const stationStrengths of strengths) {
    const stationTotals = reachable.map(
      (total, offset) =>
        total + stationStrengths[offset] - DISTANCE_COST * Math.abs(offset - INWARD_REACH_PIXELS),
    );
    totals.push(stationTotals);
    reachable = stationTotals.slice();
    for (let offset = 1; offset < OFFSET_COUNT; offset++)
      reachable[offset] = Math.max(reachable[offset], reachable[offset - 1] - SHIFT_COST);
    for (let offset = OFFSET_COUNT - 2; offset >= 0; offset--)
      reachable[offset] = Math.max(reachable[offset], reachable[offset + 1] - SHIFT_COST);
  }
  const path: number[] = [];
  for (const stationTotals of totals.reverse()) {
    const scores = stationTotals.map(
      (total, offset) => total - SHIFT_COST * Math.abs(offset - (path[0] ?? offset)),
    );
    path.unshift(scores.indexOf(Math.max(...scores)));
  }
  return path;
}

function fitRobustly(heights: number[], weights: number[], stiffnessRatios: number[]): number[] {
  const fit = (stiffness: number, passWeights: number[]) =>
    smoothSeries(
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
  const stations = rulings.map((ruling): Station => ({
    base: ruling[end],
    outward: getDirection(ruling[end === 'top' ? 'bottom' : 'top'], ruling[end]),
  }));
  const getPoints = (heights: number[]) =>
    stations.map(({ base, outward }, index) => offsetPoint(base, outward, heights[index]));
  const coarseHeights = stations.map(({ base, outward }, index) =>
    computeDotProduct(subtractPoints(intersectCurve(coarseCurve, rulings[index]), base), outward),
  );
  const guideHeights = smoothSeries(
    coarseHeights,
    coarseHeights.map(() => 1),
    stiffnessRatios.map((ratio) => 4 * ratio),
  );
  const guide = getPoints(guideHeights);
  const strengths = guide.map((point, index) => {
    const tangent = getDirection(guide[index - 1] ?? point, guide[index + 1] ?? point);
    return measureStrengths(frame, point, stations[index].outward, tangent, isPaper);
  });
  const path = findStrongestPath(strengths);
  const heights = path.map((offset, index) => guideHeights[index] + offset - INWARD_REACH_PIXELS);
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
  const fractions = Array.from({ length: STATION_COUNT }, (_, index) => index / (STATION_COUNT - 1));
  const rulings = fractions.map(createRulingInterpolator(first, last));
  const stiffnessRatios = fractions.map((fraction) => {
    const spineDistance =
      spineSide === 'left'
        ? fraction
        : spineSide === 'right'
          ? 1 - fraction
          : Math.min(fraction, 1 - fraction);
    return Math.min(1, SPINE_STIFFNESS_RATIO + 4 * spineDistance ** 2);
  });
  return {
    top: refineCurve(frame, outline.top, rulings, 'top', stiffnessRatios, isPaper),
    bottom: refineCurve(frame, outline.bottom, rulings, 'bottom', stiffnessRatios, isPaper),
  };
}

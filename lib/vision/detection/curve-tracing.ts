// Finds the best-scoring curve across a corridor by dynamic programming. A state is the depth at a strip's
// right end and the slope across that strip, indexed as depth × SLOPE_COUNT + slope + MAX_SLOPE.
import type { PageEdges } from '../geometry/types';
import { getCorridorPoint, getCorridorWidth, type Corridor } from './corridor';
import type { EdgePoint } from './edge-map';
import { addAreaScores, addSideScores, LENGTH_COST, type AreaScores } from './outline-score';
import { MAX_SLOPE, scoreSegments, SLOPE_COUNT, type CorridorHalf } from './segment-scores';

const STRIP_WIDTH_CELLS = 5;
/** A curve may lie this many rows beyond the frame. */
const OVERSHOOT_ROW_COUNT = 3;
/** The cost of changing slope by one row a strip, and of any sharper bend, such as the notch at the spine. */
const BEND_COST = 1;
const KINK_COST = 3.5;
/** The cost of a strip, times its squared slope: a page's edges are roughly square to its sides. */
const SLOPE_COST = 0.2;
/** A partial curve that scores this much less than the best one is not continued. */
const BEAM_WIDTH = 20;

const SLOPE_COSTS = Array.from({ length: SLOPE_COUNT }, (_, index) => SLOPE_COST * (index - MAX_SLOPE) ** 2);

export interface TracedOutline extends PageEdges {
  score: number;
}

/** The rows of a corridor that are known to lie inside the outline. */
interface RowRange {
  first: number;
  last: number;
}

/** What each row adds to an outline that includes it: along either side, and inside each strip. */
interface RowScores {
  left: Float32Array;
  right: Float32Array;
  strips: Float32Array[];
}

/** The best curves from the left side to the right end of one strip. */
interface Frontier {
  /** The score of the best curve into each state, and its slope index in the strip before. */
  totals: Float32Array;
  previousSlopes: Uint8Array;
  /** The best of `totals` at each depth, and its slope index. */
  depthTotals: Float32Array;
  depthSlopes: Uint8Array;
  bestTotal: number;
}

function createFrontier(depthCount: number): Frontier {
  return {
    totals: new Float32Array(depthCount * SLOPE_COUNT).fill(-Infinity),
    previousSlopes: new Uint8Array(depthCount * SLOPE_COUNT),
    depthTotals: new Float32Array(depthCount).fill(-Infinity),
    depthSlopes: new Uint8Array(depthCount),
    bestTotal: -Infinity,
  };
}

/** Returns, for each depth, the sum of `rowScores` between the inner row and that depth. */
function accumulateOutward({ innerRow, direction, depthCount }: CorridorHalf, rowScores: Float32Array) {
  const sums = new Float32Array(depthCount);
  const firstRow = direction > 0 ? innerRow : innerRow - 1;
  for (let depth = 1, sum = 0; depth < depthCount; depth++) {
    sum += rowScores[firstRow + (depth - 1) * direction] ?? 0;
    sums[depth] = sum;
  }
  return sums;
}

/** Extends the curves of `frontier` across one strip. `segmentScores` and `areaScores` are that strip's. */
function crossStrip(
  half: CorridorHalf,
  frontier: Frontier,
  segmentScores: Float32Array,
  areaScores: Float32Array,
): Frontier {
  const { corridor, stripCount, innerRow, direction, minDepth, depthCount } = half;
  const { totals, depthTotals, depthSlopes } = frontier;
  const next = createFrontier(depthCount);
  const { totals: nextTotals, depthTotals: nextDepthTotals, previousSlopes } = next;
  const minTotal = frontier.bestTotal - BEAM_WIDTH;
  for (let depth = minDepth; depth < depthCount; depth++) {
    if (depthTotals[depth] <= minTotal) continue;
    const stripWidth = getCorridorWidth(corridor, innerRow + depth * direction) / stripCount;
    const stripScore = areaScores[depth] - LENGTH_COST * stripWidth;
    const kinkTotal = depthTotals[depth] - KINK_COST;
    const kinkSlope = depthSlopes[depth];
    const firstSlope = Math.max(0, minDepth - depth + MAX_SLOPE);
    const slopeEnd = Math.min(SLOPE_COUNT, depthCount - depth + MAX_SLOPE);
    for (let slope = firstSlope, state = depth * SLOPE_COUNT + slope; slope < slopeEnd; slope++, state++) {
      // The curve arrives straight, with a bend from either neighbouring slope, or with a kink from the best.
      const fromLower = slope > 0 ? totals[state - 1] - BEND_COST : kinkTotal;
      const fromHigher = slope < SLOPE_COUNT - 1 ? totals[state + 1] - BEND_COST : kinkTotal;
      const straight = totals[state];
      let total = straight > kinkTotal ? straight : kinkTotal;
      let previousSlope = straight > kinkTotal ? slope : kinkSlope;
      if (fromLower > total || fromHigher > total) {
        total = fromLower > fromHigher ? fromLower : fromHigher;
        previousSlope = fromLower > fromHigher ? slope - 1 : slope + 1;
      }
      total += stripScore + segmentScores[state] - SLOPE_COSTS[slope];
      const nextDepth = depth + slope - MAX_SLOPE;
      nextTotals[nextDepth * SLOPE_COUNT + slope] = total;
      previousSlopes[nextDepth * SLOPE_COUNT + slope] = previousSlope;
      if (total > nextDepthTotals[nextDepth]) {
        nextDepthTotals[nextDepth] = total;
        next.depthSlopes[nextDepth] = slope;
        if (total > next.bestTotal) next.bestTotal = total;
      }
    }
  }
  return next;
}

/** Returns the depths, from left to right, of the best curve that ends at `lastDepth`. */
function backtrack(frontiers: Frontier[], lastDepth: number): number[] {
  const depths = [lastDepth];
  let slope = frontiers[frontiers.length - 1].depthSlopes[lastDepth];
  for (const { previousSlopes } of frontiers.slice(1).reverse()) {
    const depth = depths[0];
    depths.unshift(depth - (slope - MAX_SLOPE));
    slope = previousSlopes[depth * SLOPE_COUNT + slope];
  }
  return depths;
}

function traceHalf(half: CorridorHalf, points: EdgePoint[], rowScores: RowScores) {
  const { corridor, stripCount, innerRow, direction, depthCount } = half;
  const stateCount = depthCount * SLOPE_COUNT;
  const segmentScores = scoreSegments(half, points);
  const start = createFrontier(depthCount);
  start.depthTotals = accumulateOutward(half, rowScores.left);
  start.depthTotals.forEach((total, depth) =>
    start.totals.fill(total, depth * SLOPE_COUNT, (depth + 1) * SLOPE_COUNT),
  );
  const frontiers = [start];
  for (let strip = 0; strip < stripCount; strip++) {
    const stripSegmentScores = segmentScores.subarray(strip * stateCount, (strip + 1) * stateCount);
    frontiers.push(
      crossStrip(
        half,
        frontiers[strip],
        stripSegmentScores,
        accumulateOutward(half, rowScores.strips[strip]),
      ),
    );
  }
  const totals = accumulateOutward(half, rowScores.right).map(
    (sideScore, depth) => sideScore + frontiers[stripCount].depthTotals[depth],
  );
  const score = Math.max(...totals);
  const depths = backtrack(frontiers, totals.indexOf(score));
  return {
    score,
    points: depths.map((depth, index) =>
      getCorridorPoint(corridor, index / stripCount, innerRow + depth * direction),
    ),
  };
}

/** Traces the top and the bottom edge across `corridor`, above and below `innerRows`, in cells. */
export function traceCurves(
  corridor: Corridor,
  innerRows: RowRange,
  points: EdgePoint[],
  areaScores: AreaScores,
): TracedOutline {
  const { rowCount } = corridor;
  const middleRow = Math.round((innerRows.first + innerRows.last) / 2);
  const minDepth = Math.max(1, Math.round(innerRows.last - middleRow));
  const stripCount = Math.max(1, Math.round(getCorridorWidth(corridor, middleRow) / STRIP_WIDTH_CELLS));
  const [left, right] = [corridor.left, corridor.right].map((side) => {
    const scores = new Float32Array(rowCount);
    addSideScores(scores, corridor, side, 1);
    return scores;
  });
  const strips = Array.from({ length: stripCount }, (_, index) => {
    const scores = new Float32Array(rowCount);
    addAreaScores(scores, areaScores, corridor, { index, count: stripCount }, 1);
    return scores;
  });
  const [top, bottom] = ([-1, 1] as const).map((direction) => {
    const depthCount =
      Math.max(minDepth, direction < 0 ? middleRow : rowCount - middleRow) + OVERSHOOT_ROW_COUNT;
    const half = { corridor, stripCount, innerRow: middleRow, direction, minDepth, depthCount };
    return traceHalf(half, points, { left, right, strips });
  });
  return { top: top.points, bottom: bottom.points, score: top.score + bottom.score };
}

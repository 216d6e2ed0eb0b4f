import type { Point } from '../geometry/types';

import { getCorridorPoint, getCorridorRow, getCorridorWidth, type Corridor } from './corridor';
import type { EdgePoint } from './edge-map';
import { addAreaScores, addSideScores, LENGTH_COST, scoreEdgePoint, type AreaScores } from './outline-score';

const STRIP_WIDTH_CELLS = 5;
/** The most rows that a curve rises or falls across one strip. */
const MAX_SLOPE = 4;
const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
/** The cost of changing slope by one row a strip, and of any sharper bend, such as the notch at the spine. */
const BEND_COST = 1;
const KINK_COST = 3.5;
/** The cost of a strip, times its squared slope: a page's edges are roughly square to its sides. */
const SLOPE_COST = 0.12;
/** An edge point supports the segments within these distances, in rows and in rows a strip. */
const ROW_TOLERANCE = 1.6;
const SLOPE_TOLERANCE = 2.5;
/** A partial curve that scores this much less than the best one is not continued. */
const BEAM_WIDTH = 45;

export interface TracedCurve {
  /** From the left line to the right line, in cells. */
  points: Point[];
  score: number;
}

/** The rows from `innerRow` to the frame's end: upwards for `direction` -1, downwards for 1. */
interface CorridorHalf {
  corridor: Corridor;
  stripCount: number;
  innerRow: number;
  direction: 1 | -1;
  /** A depth is a distance in rows from `innerRow`. */
  depthCount: number;
}

/** Returns the edge score of each segment, indexed by strip, then by its starting depth, then by slope. */
function scoreSegments(half: CorridorHalf, points: EdgePoint[]): Float32Array {
  const { corridor, stripCount, innerRow, direction, depthCount } = half;
  const { down, left } = corridor;
  const scores = new Float32Array(stripCount * depthCount * SLOPE_COUNT);
  const leftSlope = left.step.x * down.y - left.step.y * down.x;
  for (const point of points) {
    const normalDown = point.normalX * down.x + point.normalY * down.y;
    if (normalDown * normalDown < 0.4) continue;
    const row = getCorridorRow(corridor, point);
    const depth = (row - innerRow) * direction;
    if (depth < 0) continue;
    const stripWidth = getCorridorWidth(corridor, row) / stripCount;
    const position =
      ((point.x - left.start.x) * down.y - (point.y - left.start.y) * down.x - leftSlope * row) / stripWidth;
    if (stripWidth <= 0 || position < 0 || position >= stripCount) continue;

    const strip = position | 0;
    const pointSlope =
      (-direction * stripWidth * (point.normalX * down.y - point.normalY * down.x)) / normalDown;
    const score = scoreEdgePoint(point, -direction * normalDown);
    const lastSlope = Math.min(MAX_SLOPE, pointSlope + SLOPE_TOLERANCE);
    for (
      let slope = Math.max(-MAX_SLOPE, Math.ceil(pointSlope - SLOPE_TOLERANCE));
      slope <= lastSlope;
      slope++
    ) {
      const slopeError = (slope - pointSlope) / SLOPE_TOLERANCE;
      const slopeScore = score * (1 - slopeError * slopeError);
      const startDepth = depth - slope * (position - strip);
      const nearestDepth = (startDepth + 0.5) | 0;
      if (nearestDepth < 1 || nearestDepth >= depthCount - 1) continue;
      for (let candidate = nearestDepth - 1; candidate <= nearestDepth + 1; candidate++) {
        const rowError = (candidate - startDepth) / ROW_TOLERANCE;
        scores[(strip * depthCount + candidate) * SLOPE_COUNT + slope + MAX_SLOPE] +=
          slopeScore * (1 - rowError * rowError);
      }
    }
  }
  return scores;
}

/** Returns, for each depth, the sum of `rowScores` between the inner row and that depth. */
function accumulateOutward({ innerRow, direction, depthCount }: CorridorHalf, rowScores: Float32Array) {
  const sums = new Float32Array(depthCount);
  const firstRow = direction > 0 ? innerRow : innerRow - 1;
  for (let depth = 1; depth < depthCount; depth++) {
    sums[depth] = sums[depth - 1] + (rowScores[firstRow + (depth - 1) * direction] ?? 0);
  }
  return sums;
}

/** Finds the best curve by dynamic programming over depth and slope, strip by strip. */
function traceHalf(half: CorridorHalf, points: EdgePoint[], rowScores: RowScores): TracedCurve {
  const { corridor, stripCount, innerRow, direction, depthCount } = half;
  const stateCount = depthCount * SLOPE_COUNT;
  const segmentScores = scoreSegments(half, points);
  const previousSlopes = new Uint8Array(stripCount * stateCount);
  const leftScores = accumulateOutward(half, rowScores.left);
  let totals = new Float32Array(stateCount).map((_, state) => leftScores[(state / SLOPE_COUNT) | 0]);

  let leadingTotal = -Infinity;
  for (let strip = 0; strip < stripCount; strip++) {
    const minTotal = leadingTotal - BEAM_WIDTH;
    leadingTotal = -Infinity;
    const areaScores = accumulateOutward(half, rowScores.strips[strip]);
    const nextTotals = new Float32Array(stateCount).fill(-Infinity);
    for (let depth = 0; depth < depthCount; depth++) {
      const first = depth * SLOPE_COUNT;
      let bestSlope = 0;
      for (let slope = 1; slope < SLOPE_COUNT; slope++) {
        if (totals[first + slope] > totals[first + bestSlope]) bestSlope = slope;
      }
      if (totals[first + bestSlope] <= minTotal) continue;
      const kinkTotal = totals[first + bestSlope] - KINK_COST;
      const stripScore =
        areaScores[depth] -
        (LENGTH_COST * getCorridorWidth(corridor, innerRow + depth * direction)) / stripCount;
      for (let slope = 0; slope < SLOPE_COUNT; slope++) {
        const nextDepth = depth + slope - MAX_SLOPE;
        if (nextDepth < 0 || nextDepth >= depthCount) continue;
        let total = totals[first + slope];
        let previousSlope = slope;
        if (kinkTotal > total) {
          total = kinkTotal;
          previousSlope = bestSlope;
        }
        if (slope > 0 && totals[first + slope - 1] - BEND_COST > total) {
          total = totals[first + slope - 1] - BEND_COST;
          previousSlope = slope - 1;
        }
        if (slope < SLOPE_COUNT - 1 && totals[first + slope + 1] - BEND_COST > total) {
          total = totals[first + slope + 1] - BEND_COST;
          previousSlope = slope + 1;
        }
        const nextState = nextDepth * SLOPE_COUNT + slope;
        total +=
          stripScore +
          segmentScores[strip * stateCount + first + slope] -
          SLOPE_COST * (slope - MAX_SLOPE) * (slope - MAX_SLOPE);
        nextTotals[nextState] = total;
        if (total > leadingTotal) leadingTotal = total;
        previousSlopes[strip * stateCount + nextState] = previousSlope;
      }
    }
    totals = nextTotals;
  }

  const rightScores = accumulateOutward(half, rowScores.right);
  totals = totals.map((total, state) => total + rightScores[(state / SLOPE_COUNT) | 0]);
  const lastState = totals.reduce((best, total, state) => (total > totals[best] ? state : best), 0);
  const depths = [Math.floor(lastState / SLOPE_COUNT)];
  for (let strip = stripCount - 1, slope = lastState % SLOPE_COUNT; strip >= 0; strip--) {
    const depth = depths[0];
    depths.unshift(depth - (slope - MAX_SLOPE));
    slope = previousSlopes[strip * stateCount + depth * SLOPE_COUNT + slope];
  }
  return {
    points: depths.map((depth, index) =>
      getCorridorPoint(corridor, index / stripCount, innerRow + depth * direction),
    ),
    score: totals[lastState],
  };
}

interface RowScores {
  left: Float32Array;
  right: Float32Array;
  strips: Float32Array[];
}

/** Traces the top and the bottom edge across `corridor`, above and below `middleRow`. */
export function traceCurves(
  corridor: Corridor,
  middleRow: number,
  points: EdgePoint[],
  areaScores: AreaScores,
) {
  const { rowCount } = corridor;
  const stripCount = Math.round(getCorridorWidth(corridor, middleRow) / STRIP_WIDTH_CELLS);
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
  const trace = (direction: 1 | -1, depthCount: number) =>
    traceHalf({ corridor, stripCount, innerRow: middleRow, direction, depthCount }, points, {
      left,
      right,
      strips,
    });
  const top = trace(-1, middleRow + 3);
  const bottom = trace(1, rowCount - middleRow + 3);
  return { top: top.points, bottom: bottom.points, score: top.score + bottom.score };
}

import { getCorridorWidth, type Corridor } from './corridor';
import type { EdgePoint } from './edge-map';
import { scoreEdgePoint } from './outline-score';

/** The most rows that a curve rises or falls across one strip. */
export const MAX_SLOPE = 4;
export const SLOPE_COUNT = 2 * MAX_SLOPE + 1;
/** An edge point supports the segments within these distances, in rows and in rows a strip. */
const ROW_TOLERANCE = 1.6;
const SLOPE_TOLERANCE = 2.5;
/** The cosine of the angle beyond which an edge point is too steep for any segment. */
const MIN_NORMAL_DOWN = 0.63;

/**
 * The part of a corridor above (`direction` -1) or below (1) `innerRow`, divided into strips from left to
 * right. A depth is a distance in rows from `innerRow`.
 */
export interface CorridorHalf {
  corridor: Corridor;
  stripCount: number;
  innerRow: number;
  direction: 1 | -1;
  /** The book's edge is sought at the depths from `minDepth` to below `depthCount`. */
  minDepth: number;
  depthCount: number;
}

/** Returns the edge score of each straight segment across a strip, by strip, starting depth and slope. */
export function scoreSegments(half: CorridorHalf, points: EdgePoint[]): Float32Array {
  const { corridor, stripCount, innerRow, direction, minDepth, depthCount } = half;
  const { x: downX, y: downY } = corridor.down;
  const { x: startX, y: startY } = corridor.left.start;
  const leftSlope = corridor.left.step.x * downY - corridor.left.step.y * downX;
  const firstStripWidth = getCorridorWidth(corridor, 0) / stripCount;
  const stripWidthStep = getCorridorWidth(corridor, 1) / stripCount - firstStripWidth;
  const scores = new Float32Array(stripCount * depthCount * SLOPE_COUNT);

  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const row = (point.x - startX) * downX + (point.y - startY) * downY;
    const depth = (row - innerRow) * direction;
    if (depth < minDepth) continue;
    const normalDown = point.normalX * downX + point.normalY * downY;
    if (normalDown < MIN_NORMAL_DOWN && normalDown > -MIN_NORMAL_DOWN) continue;
    const stripWidth = firstStripWidth + stripWidthStep * row;
    const position = ((point.x - startX) * downY - (point.y - startY) * downX - leftSlope * row) / stripWidth;
    if (stripWidth <= 0 || position < 0 || position >= stripCount) continue;

    const strip = position | 0;
    const pointSlope =
      (-direction * stripWidth * (point.normalX * downY - point.normalY * downX)) / normalDown;
    const pointScore = scoreEdgePoint(point, -direction * normalDown);
    for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope++) {
      const slopeError = (slope - pointSlope) / SLOPE_TOLERANCE;
      if (slopeError <= -1) continue;
      if (slopeError >= 1) break;
      const startDepth = depth - slope * (position - strip);
      const nearestDepth = (startDepth + 0.5) | 0;
      if (nearestDepth < 1 || nearestDepth >= depthCount - 1) continue;
      const score = pointScore * (1 - slopeError * slopeError);
      const nearestIndex = (strip * depthCount + nearestDepth) * SLOPE_COUNT + slope + MAX_SLOPE;
      for (let step = -1; step <= 1; step++) {
        const rowError = (nearestDepth + step - startDepth) / ROW_TOLERANCE;
        scores[nearestIndex + step * SLOPE_COUNT] += score * (1 - rowError * rowError);
      }
    }
  }
  return scores;
}

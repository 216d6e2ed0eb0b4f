import type { Point } from '../geometry/types';
import type { EdgeMap, EdgePoint } from './edge-map';

const ANGLE_COUNT = 90;
/** An edge point votes for this many angles on either side of its own. */
const ANGLE_SPREAD = 3;
const OFFSET_STEP_CELLS = 1.5;
/** The summed strength under which a line is too short or too faint to be a page's side. */
const MIN_SUPPORT = 9;
const MAX_PEAK_COUNT = 60;
const MAX_LINE_COUNT = 24;
/** The cosine of the largest angle between a line and an edge point that supports it. */
const MIN_ALIGNMENT = 0.95;

/** A straight line in cells. */
export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
  /** The edge points that lie on the line. */
  points: EdgePoint[];
}

type UnsupportedLine = Omit<Line, 'points'>;

/** Returns the signed distance of `point` from `line`. */
export function getLineOffset({ origin, direction }: Line, { x, y }: Point): number {
  return (x - origin.x) * direction.y - (y - origin.y) * direction.x;
}

const NORMALS = Array.from({ length: ANGLE_COUNT }, (_, index) => {
  const angle = (index * Math.PI) / ANGLE_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

/** Returns the local maxima of a Hough transform, the strongest first. */
function findHoughPeaks({ width, height, points }: EdgeMap): UnsupportedLine[] {
  const centerIndex = Math.ceil(Math.hypot(width, height) / 2 / OFFSET_STEP_CELLS) + 1;
  const offsetCount = 2 * centerIndex + 1;
  const votes = new Float32Array(ANGLE_COUNT * offsetCount);
  const supportedBins: number[] = [];
  for (const point of points) {
    const x = (point.x - width / 2) / OFFSET_STEP_CELLS;
    const y = (point.y - height / 2) / OFFSET_STEP_CELLS;
    const ownAngle = Math.round((Math.atan2(point.normalY, point.normalX) / Math.PI + 2) * ANGLE_COUNT);
    for (let angle = ownAngle - ANGLE_SPREAD; angle <= ownAngle + ANGLE_SPREAD; angle++) {
      const normal = NORMALS[angle % ANGLE_COUNT];
      const bin =
        (angle % ANGLE_COUNT) * offsetCount + ((x * normal.x + y * normal.y + centerIndex + 0.5) | 0);
      const previous = votes[bin];
      votes[bin] = previous + point.strength;
      if (previous < MIN_SUPPORT && votes[bin] >= MIN_SUPPORT) supportedBins.push(bin);
    }
  }
  const neighborSteps = [1, offsetCount - 1, offsetCount, offsetCount + 1];
  return supportedBins
    .filter(
      (bin) =>
        !neighborSteps.some((step) => votes[bin - step] > votes[bin] || votes[bin + step] > votes[bin]),
    )
    .sort((a, b) => votes[b] - votes[a])
    .slice(0, MAX_PEAK_COUNT)
    .map((bin) => {
      const normal = NORMALS[Math.floor(bin / offsetCount)];
      const offset = ((bin % offsetCount) - centerIndex) * OFFSET_STEP_CELLS;
      return {
        origin: { x: width / 2 + normal.x * offset, y: height / 2 + normal.y * offset },
        direction: { x: -normal.y, y: normal.x },
      };
    });
}

/** Returns the edge points that lie within a cell of `line` and run along it. */
export function findSupportingPoints(
  { width, height, pointsByCell }: EdgeMap,
  { origin, direction }: UnsupportedLine,
) {
  const isSteep = Math.abs(direction.y) > Math.abs(direction.x);
  const [stepCount, crossCount, stepStride, crossStride] = isSteep
    ? [height, width, width, 1]
    : [width, height, 1, width];
  const slope = isSteep ? direction.x / direction.y : direction.y / direction.x;
  const intercept = isSteep ? origin.x + (0.5 - origin.y) * slope : origin.y + (0.5 - origin.x) * slope;
  const supportingPoints: EdgePoint[] = [];
  for (let step = 0; step < stepCount; step++) {
    const cross = intercept + step * slope;
    if (cross < 1 || cross >= crossCount - 1) continue;
    const index = step * stepStride + (cross | 0) * crossStride;
    const point =
      pointsByCell[index] ?? pointsByCell[index - crossStride] ?? pointsByCell[index + crossStride];
    if (!point) continue;
    const alignment = point.normalX * direction.y - point.normalY * direction.x;
    if (alignment > MIN_ALIGNMENT || alignment < -MIN_ALIGNMENT) supportingPoints.push(point);
  }
  return supportingPoints;
}

/** Fits a line by total least squares, weighted by strength. */
function fitLine(points: EdgePoint[]): UnsupportedLine {
  let [weight, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { x, y, strength } of points) {
    weight += strength;
    sumX += strength * x;
    sumY += strength * y;
    sumXX += strength * x * x;
    sumXY += strength * x * y;
    sumYY += strength * y * y;
  }
  const origin = { x: sumX / weight, y: sumY / weight };
  const angle =
    Math.atan2(2 * (sumXY - sumX * origin.y), sumXX - sumX * origin.x - sumYY + sumY * origin.y) / 2;
  return { origin, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}

/** Returns the longest straight edges. Each edge point supports at most one of them. */
export function findLineCandidates(edges: EdgeMap): Line[] {
  const usedPoints = new Set<EdgePoint>();
  const lines: Line[] = [];
  for (const peak of findHoughPeaks(edges)) {
    const points = findSupportingPoints(edges, peak).filter((point) => !usedPoints.has(point));
    if (points.reduce((sum, point) => sum + point.strength, 0) < MIN_SUPPORT) continue;
    points.forEach((point) => usedPoints.add(point));
    const line = fitLine(points);
    lines.push({ ...line, points: findSupportingPoints(edges, line) });
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}

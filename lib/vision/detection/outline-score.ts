// An outline's score is the sum of these terms along its edges and over its area. The unit is one cell of
// perfect edge.
import { interpolatePoints } from '../geometry/vector';
import { BACKGROUND_STRIDE, type BackgroundMap } from './background-map';
import { getCorridorRow, getCorridorWidth, type Corridor, type CorridorSide } from './corridor';
import type { EdgePoint } from './edge-map';

/** Each cell of outline costs this much, so that a stretch without an edge lowers the score. */
export const LENGTH_COST = 0.35;
/** A book may leave the frame, so the frame's border counts as a faint edge. */
export const BORDER_STRENGTH = 0.25;
/** Paper is usually lighter than what lies around it, and a picture is darker than its margin. */
const DARK_INTERIOR_WEIGHT = 0.7;

/** The score of a cell inside the outline: always, if joined to the centre, and if joined to the border. */
const AREA_SCORE = 0.01;
const FOREGROUND_SCORE = 0.02;
const BACKGROUND_SCORE = -0.07;

/** `inwardNormal` is the component of the point's normal that points into the outline. */
export function scoreEdgePoint(point: EdgePoint, inwardNormal: number): number {
  return inwardNormal > 0 ? point.strength : point.strength * DARK_INTERIOR_WEIGHT;
}

export function computeAreaScores({ width, height, values }: BackgroundMap): BackgroundMap {
  const scores = values.map(
    (value) => AREA_SCORE + (value > 0 ? value * BACKGROUND_SCORE : -value * FOREGROUND_SCORE),
  );
  return { width, height, values: scores };
}

/** Adds to `rowScores`, for every `rowStep`th row, the score of the area in a strip of `corridor`. */
export function addAreaScores(
  rowScores: Float32Array,
  { width, height, values }: BackgroundMap,
  corridor: Corridor,
  strip: { index: number; count: number },
  rowStep: number,
): void {
  const fraction = (strip.index + 0.5) / strip.count;
  const start = interpolatePoints(corridor.left.start, corridor.right.start, fraction);
  const step = interpolatePoints(corridor.left.step, corridor.right.step, fraction);
  const firstArea = (getCorridorWidth(corridor, 0) * rowStep) / strip.count;
  const areaStep = (getCorridorWidth(corridor, rowStep) * rowStep) / strip.count - firstArea;
  const stepX = (step.x * rowStep) / BACKGROUND_STRIDE;
  const stepY = (step.y * rowStep) / BACKGROUND_STRIDE;
  let x = start.x / BACKGROUND_STRIDE + stepX / 2;
  let y = start.y / BACKGROUND_STRIDE + stepY / 2;
  for (let index = 0, count = rowScores.length; index < count; index++, x += stepX, y += stepY) {
    const score = x >= 0 && y >= 0 && x < width && y < height ? values[(y | 0) * width + (x | 0)] : 0;
    rowScores[index] += score * (firstArea + areaStep * index);
  }
}

/** Adds to `rowScores`, for every `rowStep`th row, the score of one side of `corridor`. */
export function addSideScores(
  rowScores: Float32Array,
  corridor: Corridor,
  side: CorridorSide,
  rowStep: number,
): void {
  const { down } = corridor;
  const inwardSign = side === corridor.left ? 1 : -1;
  for (let index = 0; index < rowScores.length; index++) rowScores[index] -= LENGTH_COST * rowStep;
  for (const point of side.line.points) {
    const inwardNormal = inwardSign * (point.normalX * down.y - point.normalY * down.x);
    rowScores[(getCorridorRow(corridor, point) / rowStep) | 0] += scoreEdgePoint(point, inwardNormal);
  }
}

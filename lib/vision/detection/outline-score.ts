// An outline's score is the sum of these terms along its edges and over its area. The unit is one cell of
// perfect edge.
import type { Size } from '../geometry/types';
import { interpolatePoints } from '../geometry/vector';

import { getCorridorRow, getCorridorWidth, type Corridor, type CorridorSide } from './corridor';
import type { EdgePoint } from './edge-map';
import { REGION_STRIDE, type RegionMap } from './region-map';

/** Each cell of outline costs this much, so that a stretch without an edge lowers the score. */
export const LENGTH_COST = 0.3;
/** A book may leave the frame, so the frame's border counts as a faint edge. */
export const BORDER_STRENGTH = 0.2;

/** The score of a cell inside the outline: always, if joined to the centre, and if joined to the border. */
const AREA_SCORE = 0.002;
const FOREGROUND_SCORE = 0.02;
const BACKGROUND_SCORE = -0.09;
/** Print belongs inside the outline, unless it is the texture of the background. */
const PRINT_SCORE = 0.06;

/** `inwardNormal` is the component of the point's normal that points into the outline. */
export function scoreEdgePoint(point: EdgePoint, inwardNormal: number): number {
  return inwardNormal > 0 ? point.strengthAlong : point.strengthAgainst;
}

/** The score of a cell at each entry of the region map. */
export interface AreaScores extends Size {
  values: Float32Array;
}

export function computeAreaScores({ width, height, background, print }: RegionMap): AreaScores {
  const values = background.map((value, index) =>
    value > 0
      ? AREA_SCORE + value * BACKGROUND_SCORE + print[index] * PRINT_SCORE * (1 - value)
      : AREA_SCORE - value * FOREGROUND_SCORE + print[index] * PRINT_SCORE,
  );
  return { width, height, values };
}

/** Adds to `rowScores`, for every `rowStep`th row, the score of the area in a strip of `corridor`. */
export function addAreaScores(
  rowScores: Float32Array,
  { width, height, values }: AreaScores,
  corridor: Corridor,
  strip: { index: number; count: number },
  rowStep: number,
): void {
  const fraction = (strip.index + 0.5) / strip.count;
  const start = interpolatePoints(corridor.left.start, corridor.right.start, fraction);
  const step = interpolatePoints(corridor.left.step, corridor.right.step, fraction);
  const firstArea = (getCorridorWidth(corridor, 0) * rowStep) / strip.count;
  const areaStep = (getCorridorWidth(corridor, rowStep) * rowStep) / strip.count - firstArea;
  const stepX = (step.x * rowStep) / REGION_STRIDE;
  const stepY = (step.y * rowStep) / REGION_STRIDE;
  let x = start.x / REGION_STRIDE + stepX / 2;
  let y = start.y / REGION_STRIDE + stepY / 2;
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

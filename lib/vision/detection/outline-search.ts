import type { PageEdges, Point, Size } from '../geometry/types';
import { computeDotProduct, getDirection } from '../geometry/vector';

import { createCorridor, getCorridorWidth, type Corridor } from './corridor';
import { traceCurves } from './curve-tracing';
import type { EdgeMap, EdgePoint } from './edge-map';
import { findLines, findSupportingPoints, getLineOffset, type Line } from './line-candidates';
import {
  addAreaScores,
  addSideScores,
  BORDER_STRENGTH,
  computeAreaScores,
  type AreaScores,
} from './outline-score';
import type { RegionMap } from './region-map';

/** The cosine of the largest angle that perspective makes between a book's sides. */
const MIN_PARALLELISM = Math.cos((48 * Math.PI) / 180);
/** The narrowest book, as a fraction of the frame's shorter side. */
const MIN_WIDTH_FRACTION = 0.3;
/** The book covers the frame's centre, so its sides are at least this fraction of the shorter side from it. */
const MIN_CENTER_DISTANCE_FRACTION = 0.12;
const MAX_SIDE_DEVIATION_CELLS = 1.5;
const RANKING_ROW_STEP = 5;
const RANKING_STRIP_COUNT = 10;
const TRACED_CORRIDOR_COUNT = 5;

export function getBorderLines({ width, height }: Size): Line[] {
  const createLine = (
    x: number,
    y: number,
    directionX: number,
    directionY: number,
    length: number,
  ): Line => ({
    origin: { x, y },
    direction: { x: directionX, y: directionY },
    points: Array.from({ length }, (_, index) => ({
      x: x + directionX * (index + 0.5),
      y: y + directionY * (index + 0.5),
      normalX: -directionY,
      normalY: directionX,
      strengthAlong: BORDER_STRENGTH,
      strengthAgainst: 0,
      strength: BORDER_STRENGTH,
    })),
  });
  return [
    createLine(0, 0, 1, 0, width),
    createLine(width, 0, 0, 1, height),
    createLine(width, height, -1, 0, width),
    createLine(0, height, 0, -1, height),
  ];
}

/** Scores the best run of rows by its sides and its area alone, which is far cheaper than tracing it. */
function rankCorridor(corridor: Corridor, areaScores: AreaScores) {
  const rowScores = new Float32Array(Math.ceil(corridor.rowCount / RANKING_ROW_STEP));
  addSideScores(rowScores, corridor, corridor.left, RANKING_ROW_STEP);
  addSideScores(rowScores, corridor, corridor.right, RANKING_ROW_STEP);
  for (let index = 0; index < RANKING_STRIP_COUNT; index++) {
    addAreaScores(rowScores, areaScores, corridor, { index, count: RANKING_STRIP_COUNT }, RANKING_ROW_STEP);
  }
  let best = { corridor, score: 0, middleRow: 0 };
  for (let index = 0, runStart = 0, score = 0; index < rowScores.length; index++) {
    if (score <= 0) {
      runStart = index;
      score = 0;
    }
    score += rowScores[index];
    if (score > best.score)
      best = { corridor, score, middleRow: Math.floor(((runStart + index + 1) * RANKING_ROW_STEP) / 2) };
  }
  return best;
}

/** Pairs the roughly parallel lines that have the frame's centre between them. */
function createCorridors(lines: Line[], size: Size): Corridor[] {
  const center = { x: size.width / 2, y: size.height / 2 };
  const minDistance = MIN_CENTER_DISTANCE_FRACTION * Math.min(size.width, size.height);
  const sides = lines.filter((line) => Math.abs(getLineOffset(line, center)) >= minDistance);
  return sides.flatMap((first, index) =>
    sides.slice(index + 1).flatMap((second) => {
      const parallelism = computeDotProduct(first.direction, second.direction);
      const enclosesCenter = parallelism * getLineOffset(first, center) * getLineOffset(second, center) < 0;
      return enclosesCenter && Math.abs(parallelism) > MIN_PARALLELISM
        ? createCorridor(first, second, size)
        : [];
    }),
  );
}

/** Returns the straight line that follows most of `curve`. */
function fitSide(curve: Point[], edges: EdgeMap, lines: Line[]): Line {
  const origin = curve[Math.floor(curve.length * 0.15)];
  const chord = { origin, direction: getDirection(origin, curve[Math.floor(curve.length * 0.85)]) };
  const countNearPoints = (line: Line) =>
    curve.filter((point) => Math.abs(getLineOffset(line, point)) < MAX_SIDE_DEVIATION_CELLS).length;
  return [...lines, { ...chord, points: findSupportingPoints(edges, chord) }].reduce((a, b) =>
    countNearPoints(b) > countNearPoints(a) ? b : a,
  );
}

/**
 * Returns the best outline around the frame's centre that has two straight sides and two curved edges, and
 * then the same shape turned by 90°, with its other two edges straight. Returns none if nothing is enclosed.
 */
export function findOutlines(edges: EdgeMap, regions: RegionMap): PageEdges[] {
  const areaScores = computeAreaScores(regions);
  const borderLines = getBorderLines(edges);
  const lines = [...findLines(edges), ...borderLines];
  const points: EdgePoint[] = edges.points.concat(...borderLines.map((line) => line.points));
  const minWidth = MIN_WIDTH_FRACTION * Math.min(edges.width, edges.height);
  const traceBest = (corridors: Corridor[]) =>
    corridors
      .map((corridor) => rankCorridor(corridor, areaScores))
      .filter(
        ({ corridor, score, middleRow }) => score > 0 && getCorridorWidth(corridor, middleRow) > minWidth,
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, TRACED_CORRIDOR_COUNT)
      .map(({ corridor, middleRow }) => traceCurves(corridor, middleRow, points, areaScores))
      .sort((a, b) => b.score - a.score)
      .slice(0, 1);
  return traceBest(createCorridors(lines, edges)).flatMap((outline) => [
    outline,
    ...traceBest([
      createCorridor(fitSide(outline.top, edges, lines), fitSide(outline.bottom, edges, lines), edges),
    ]),
  ]);
}

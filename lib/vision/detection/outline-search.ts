import { FULL_FRAME_QUAD } from '../geometry/quad';

import type { PageEdges, Point, Size } from '../geometry/types';
import { computeDotProduct, getDirection, offsetPoint } from '../geometry/vector';
import { createCorridor, getCorridorRow, getCorridorWidth, type Corridor } from './corridor';
import { traceCurves, type TracedOutline } from './curve-tracing';
import type { EdgeMap, EdgePoint } from './edge-map';
import { findLineCandidates, findSupportingPoints, getLineOffset, type Line } from './line-candidates';
import type { Ruling } from './ruling';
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
const MIN_HALF_HEIGHT_CELLS = 16;
/** A page's edge lies at most this far inside the corners that the book's outline gives it. */
const MAX_PAGE_INSET_CELLS = 7;
/** A curve follows a line while it stays this near, and its chord leaves out this share at each corner. */
const MAX_SIDE_DEVIATION_CELLS = 1.5;
const CORNER_FRACTION = 0.15;
/** Every corridor is ranked on this coarse grid, and the best few are traced. */
const RANKING_ROW_STEP = 5;
const RANKING_STRIP_COUNT = 10;
const TRACED_CORRIDOR_COUNT = 5;
const MIN_TRACED_SCORE_RATIO = 0.7;

/** Returns the frame's four borders as faint edges that face inward. */
function getBorderLines({ width, height }: Size): Line[] {
  const corners = FULL_FRAME_QUAD.map(({ x, y }) => ({ x: x * width, y: y * height }));
  return corners.map((origin, index) => {
    const direction = getDirection(origin, corners[(index + 1) % 4]);
    const points = Array.from({ length: index % 2 === 0 ? width : height }, (_, step): EdgePoint => {
      const { x, y } = offsetPoint(origin, direction, step + 0.5);
      return {
        x,
        y,
        normalX: -direction.y,
        normalY: direction.x,
        strengthAlong: BORDER_STRENGTH,
        strengthAgainst: 0,
        strength: BORDER_STRENGTH,
      };
    });
    return { origin, direction, points };
  });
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

function createLine(edges: EdgeMap, start: Point, end: Point): Line {
  const line = { origin: start, direction: getDirection(start, end) };
  return { ...line, points: findSupportingPoints(edges, line) };
}

/** Returns the straight line that follows most of `curve`. */
function fitSide(curve: Point[], edges: EdgeMap, lines: Line[]): Line {
  const [start, end] = [CORNER_FRACTION, 1 - CORNER_FRACTION].map(
    (fraction) => curve[Math.floor(curve.length * fraction)],
  );
  const candidates = [...lines, createLine(edges, start, end)];
  const nearPointCounts = candidates.map(
    (line) => curve.filter((point) => Math.abs(getLineOffset(line, point)) < MAX_SIDE_DEVIATION_CELLS).length,
  );
  return candidates[nearPointCounts.indexOf(Math.max(...nearPointCounts))];
}

/** Searches one frame for outlines with two straight sides and two curved edges. Coordinates are in cells. */
export function createOutlineSearch(edges: EdgeMap, regions: RegionMap) {
  const areaScores = computeAreaScores(regions);
  const borderLines = getBorderLines(edges);
  const points = edges.points.concat(...borderLines.map((line) => line.points));
  const minWidth = MIN_WIDTH_FRACTION * Math.min(edges.width, edges.height);

  function traceBestCorridor(corridors: Corridor[]): TracedOutline | undefined {
    return corridors
      .map((corridor) => rankCorridor(corridor, areaScores))
      .filter(
        ({ corridor, score, middleRow }) => score > 0 && getCorridorWidth(corridor, middleRow) > minWidth,
      )
      .sort((a, b) => b.score - a.score)
      .filter(
        ({ score }, index, [best]) =>
          index < TRACED_CORRIDOR_COUNT && score >= MIN_TRACED_SCORE_RATIO * best.score,
      )
      .map(({ corridor, middleRow }) =>
        traceCurves(
          corridor,
          { first: middleRow - MIN_HALF_HEIGHT_CELLS, last: middleRow + MIN_HALF_HEIGHT_CELLS },
          points,
          areaScores,
        ),
      )
      .sort((a, b) => b.score - a.score)[0];
  }

  return {
    /**
     * Returns the best outline around the frame's centre, and then the same shape turned by 90°, with its
     * other two edges straight. Returns none if nothing is enclosed.
     */
    findOutlines(): PageEdges[] {
      const lines = [...findLineCandidates(edges), ...borderLines];
      const outline = traceBestCorridor(createCorridors(lines, edges));
      if (!outline) return [];
      const [topSide, bottomSide] = [outline.top, outline.bottom].map((curve) =>
        fitSide(curve, edges, lines),
      );
      const turnedOutline = traceBestCorridor([createCorridor(topSide, bottomSide, edges)]);
      return turnedOutline ? [outline, turnedOutline] : [outline];
    },

    /** Traces one page by itself, since a lifted page is taller in the frame than its facing page. */
    tracePage(left: Ruling, right: Ruling): PageEdges {
      const [leftLine, rightLine] = [left, right].map(({ top, bottom }) => createLine(edges, top, bottom));
      const corridor = createCorridor(leftLine, rightLine, edges);
      const getRows = (end: keyof Ruling) => [left, right].map((side) => getCorridorRow(corridor, side[end]));
      const innerRows = {
        first: Math.max(...getRows('top')) + MAX_PAGE_INSET_CELLS,
        last: Math.min(...getRows('bottom')) - MAX_PAGE_INSET_CELLS,
      };
      return traceCurves(corridor, innerRows, points, areaScores);
    },
  };
}

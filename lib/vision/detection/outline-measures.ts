import { clamp, computeMean, computeQuantile } from '../geometry/statistics';
import type { PageEdges, Point } from '../geometry/types';
import { computeDistance, interpolatePoints } from '../geometry/vector';
import type { CellImage } from './cell-image';
import type { EdgeMap } from './edge-map';
import { getLeftSide, getRightSide, getRuling } from './outline';
import { getRulingDistance } from './ruling';
import { getRegionIndex, type RegionMap } from './region-map';

const GRID_SIZE = 12;
const EDGE_SAMPLE_COUNT = 20;
const LIGHTEST_QUANTILE = 0.9;

export interface OutlineMeasures {
  /** The logarithm of the width over the height. */
  logAspect: number;
  /** The mean edge strength along the outline, from 0 to 1. The frame's border has none. */
  edgeSupport: number;
  /** The same inside the outline: low on text, which is erased, and high on pictures and keys. */
  detailLevel: number;
  /** The mean print value inside the outline, from 0 to 1. */
  printLevel: number;
  /** The median lightness inside the outline, less that of the lightest tenth of the frame. */
  relativeLightness: number;
}

function getEdgeStrength({ width, pointsByCell }: EdgeMap, { x, y }: Point): number {
  if (x < 1 || x >= width - 1) return 0;
  const index = Math.floor(y) * width + Math.floor(x);
  return Math.max(...[0, -1, 1, -width, width].map((step) => pointsByCell[index + step]?.strength ?? 0));
}

function getFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index + 0.5) / count);
}

/** `outline` is in cells. */
export function measureOutline(
  outline: PageEdges,
  cells: CellImage,
  edges: EdgeMap,
  regions: RegionMap,
): OutlineMeasures {
  const [left, middle, right] = [getLeftSide(outline), getRuling(outline, 0.5), getRightSide(outline)];
  const edgePoints = getFractions(EDGE_SAMPLE_COUNT).flatMap((fraction) => {
    const { top, bottom } = getRuling(outline, fraction);
    return [
      top,
      bottom,
      interpolatePoints(left.top, left.bottom, fraction),
      interpolatePoints(right.top, right.bottom, fraction),
    ];
  });
  const innerPoints = getFractions(GRID_SIZE).flatMap((column) => {
    const { top, bottom } = getRuling(outline, column);
    return getFractions(GRID_SIZE).map((row) => interpolatePoints(top, bottom, row));
  });
  const framePoints = getFractions(GRID_SIZE).flatMap((column) =>
    getFractions(GRID_SIZE).map((row) => ({ x: column * cells.width, y: row * cells.height })),
  );
  const getLightness = ({ x, y }: Point) =>
    cells.lightness[clamp(y | 0, 0, cells.height - 1) * cells.width + clamp(x | 0, 0, cells.width - 1)];
  return {
    logAspect: Math.log(getRulingDistance(left, right) / computeDistance(middle.top, middle.bottom)),
    edgeSupport: computeMean(edgePoints.map((point) => getEdgeStrength(edges, point))),
    detailLevel: computeMean(innerPoints.map((point) => getEdgeStrength(edges, point))),
    printLevel: computeMean(innerPoints.map(({ x, y }) => regions.print[getRegionIndex(regions, x, y)])),
    relativeLightness:
      computeQuantile(innerPoints.map(getLightness), 0.5) -
      computeQuantile(framePoints.map(getLightness), LIGHTEST_QUANTILE),
  };
}

import type { PageEdges, Point, Quad, Size } from '../geometry/types';
import { computeDistance, interpolatePoints, subtractPoints } from '../geometry/vector';

/** A side this near to the frame's border is where the frame cuts the book. */
const BORDER_DISTANCE_PIXELS = 14;

/** A straight line down a page, parallel to the spine in space. */
export interface Ruling {
  top: Point;
  bottom: Point;
}

export function getLeftSide({ top, bottom }: PageEdges): Ruling {
  return { top: top[0], bottom: bottom[0] };
}

export function getRightSide({ top, bottom }: PageEdges): Ruling {
  return { top: top[top.length - 1], bottom: bottom[bottom.length - 1] };
}

export function getCorners(left: Ruling, right: Ruling): Quad {
  return [left.top, right.top, right.bottom, left.bottom];
}

/**
 * Returns a function from a fraction of the way from `left` to `right` to the ruling there. Rulings are
 * parallel in space, so they all point to where the lines of `left` and `right` meet.
 */
export function createRulingInterpolator(left: Ruling, right: Ruling): (fraction: number) => Ruling {
  const crossRatio =
    (getSignedDistance(left, right.top) * getSignedDistance(right, left.bottom)) /
    (getSignedDistance(left, right.bottom) * getSignedDistance(right, left.top));
  return (fraction) => ({
    top: interpolatePoints(left.top, right.top, fraction),
    bottom: interpolatePoints(
      left.bottom,
      right.bottom,
      (fraction * crossRatio) / (1 - fraction + fraction * crossRatio),
    ),
  });
}

/** Returns the distance between the midpoints of two rulings. */
export function getRulingDistance(left: Ruling, right: Ruling): number {
  return computeDistance(
    interpolatePoints(left.top, left.bottom, 0.5),
    interpolatePoints(right.top, right.bottom, 0.5),
  );
}

/** Returns the distance of `point` to the right of the line through `ruling`. */
export function getSignedDistance({ top, bottom }: Ruling, point: Point): number {
  const down = subtractPoints(bottom, top);
  return ((point.x - top.x) * down.y - (point.y - top.y) * down.x) / Math.hypot(down.x, down.y);
}

/** Returns where the line through `ruling` crosses `curve`, whose end segments extend without limit. */
export function intersectCurve(curve: Point[], ruling: Ruling): Point {
  let index = 1;
  while (index < curve.length - 1 && getSignedDistance(ruling, curve[index]) < 0) index++;
  const before = getSignedDistance(ruling, curve[index - 1]);
  const after = getSignedDistance(ruling, curve[index]);
  return interpolatePoints(curve[index - 1], curve[index], before / (before - after));
}

/** Shortens or extends `ruling` to the top and bottom edges of `outline`. */
export function clipRuling(outline: PageEdges, ruling: Ruling): Ruling {
  return { top: intersectCurve(outline.top, ruling), bottom: intersectCurve(outline.bottom, ruling) };
}

/** Returns the ruling at `fraction` of the way from the left side of `outline` to its right side. */
export function getRuling(outline: PageEdges, fraction: number): Ruling {
  return clipRuling(outline, createRulingInterpolator(getLeftSide(outline), getRightSide(outline))(fraction));
}

export function mapOutline({ top, bottom }: PageEdges, mapPoint: (point: Point) => Point): PageEdges {
  return { top: top.map(mapPoint), bottom: bottom.map(mapPoint) };
}

export function normalizeOutline(outline: PageEdges, { width, height }: Size): PageEdges {
  return mapOutline(outline, ({ x, y }) => ({ x: x / width, y: y / height }));
}

/** `side` is in frame pixels. */
export function isOnBorder({ top, bottom }: Ruling, { width, height }: Size): boolean {
  const { x, y } = interpolatePoints(top, bottom, 0.5);
  return Math.min(x, y, width - x, height - y) < BORDER_DISTANCE_PIXELS;
}

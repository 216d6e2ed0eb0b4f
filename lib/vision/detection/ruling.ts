import type { Point, Size } from '../geometry/types';
import {
  computeDistance,
  getDirection,
  interpolatePoints,
  offsetPoint,
  subtractPoints,
} from '../geometry/vector';

/** A side this near to the frame's border is where the frame cuts the book. */
const BORDER_DISTANCE_PIXELS = 14;

/** A straight line down a page, parallel to the spine in space. */
export interface Ruling {
  top: Point;
  bottom: Point;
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

/** Returns `ruling` moved to the right by `distance`. */
export function shiftRuling({ top, bottom }: Ruling, distance: number): Ruling {
  const down = getDirection(top, bottom);
  const right = { x: down.y, y: -down.x };
  return { top: offsetPoint(top, right, distance), bottom: offsetPoint(bottom, right, distance) };
}

/** Returns where the line through `ruling` crosses `curve`, whose end segments extend without limit. */
export function intersectCurve(curve: Point[], { top, bottom }: Ruling): Point {
  // Only the signs and a ratio of the distances matter, so they are left unscaled.
  const downX = bottom.x - top.x;
  const downY = bottom.y - top.y;
  const getOffset = ({ x, y }: Point) => (x - top.x) * downY - (y - top.y) * downX;
  let before = 0;
  let after = curve.length - 1;
  while (after - before > 1) {
    const middle = (before + after) >> 1;
    if (getOffset(curve[middle]) < 0) before = middle;
    else after = middle;
  }
  const beforeOffset = getOffset(curve[before]);
  return interpolatePoints(
    curve[before],
    curve[after],
    beforeOffset / (beforeOffset - getOffset(curve[after])),
  );
}

/** Returns whether all of `side`, in frame pixels, runs along one border of the frame. */
export function isOnBorder({ top, bottom }: Ruling, { width, height }: Size): boolean {
  const isNear = (axis: keyof Point, border: number) =>
    [top, bottom].every((end) => Math.abs(end[axis] - border) < BORDER_DISTANCE_PIXELS);
  return isNear('x', 0) || isNear('x', width) || isNear('y', 0) || isNear('y', height);
}

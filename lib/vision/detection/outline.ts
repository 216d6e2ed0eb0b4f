import type { PageEdges, Point, Quad, Size } from '../geometry/types';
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

export function getLeftSide({ top, bottom }: PageEdges): Ruling {
  return { top: top[0], bottom: bottom[0] };
}

export function getRightSide({ top, bottom }: PageEdges): Ruling {
  return { top: top[top.length - 1], bottom: bottom[bottom.length - 1] };
}

/** `pages` run from left to right. */
export function getOuterCorners(pages: PageEdges[]): Quad {
  const left = getLeftSide(pages[0]);
  const right = getRightSide(pages[pages.length - 1]);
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

/** Returns `ruling` moved to the right by `distance`. */
export function shiftRuling({ top, bottom }: Ruling, distance: number): Ruling {
  const down = getDirection(top, bottom);
  const right = { x: down.y, y: -down.x };
  return { top: offsetPoint(top, right, distance), bottom: offsetPoint(bottom, right, distance) };
}

/** Returns where the line through `ruling` crosses `curve`, whose end segments extend without limit. */
export function intersectCurve(curve: Point[], { top, bottom }: Ruling): Point {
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

/** Returns whether all of `side`, in frame pixels, runs along one border of the frame. */
export function isOnBorder({ top, bottom }: Ruling, { width, height }: Size): boolean {
  const isNear = (axis: keyof Point, border: number) =>
    [top, bottom].every((end) => Math.abs(end[axis] - border) < BORDER_DISTANCE_PIXELS);
  return isNear('x', 0) || isNear('x', width) || isNear('y', 0) || isNear('y', height);
}

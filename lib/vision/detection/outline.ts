import type { PageEdges, Point, Quad, Size } from '../geometry/types';
import { createRulingInterpolator, intersectCurve, type Ruling } from './ruling';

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

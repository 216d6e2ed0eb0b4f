import type { Point } from './types';

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns `origin` + `distance` × `direction`. */
export function offsetPoint(origin: Point, direction: Point, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function computeDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns the unit vector from `start` to `end`. */
export function getDirection(start: Point, end: Point): Point {
  const length = computeDistance(start, end);
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

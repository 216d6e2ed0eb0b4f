import type { Point, Size } from '../geometry/types';
import {
  computeDotProduct,
  getDirection,
  interpolatePoints,
  offsetPoint,
  subtractPoints,
} from '../geometry/vector';
import type { Line } from './line-candidates';

/**
 * The area between two roughly parallel lines, which stand for the straight sides of a book. A position in it
 * is a `fraction` of the way from the left line to the right line, and a `row`: a distance along `down`.
 */
export interface Corridor {
  /** A unit vector halfway between the directions of the lines. */
  down: Point;
  /** The rows from 0 to `rowCount` cover the whole frame. */
  rowCount: number;
  left: CorridorSide;
  right: CorridorSide;
}

export interface CorridorSide {
  line: Line;
  /** The position at row 0. */
  start: Point;
  /** The movement from one row to the next. */
  step: Point;
}

export function createCorridor(first: Line, second: Line, { width, height }: Size): Corridor {
  const sign = computeDotProduct(first.direction, second.direction) < 0 ? -1 : 1;
  const down = getDirection({ x: 0, y: 0 }, offsetPoint(first.direction, second.direction, sign));
  const rowCount = Math.ceil(width * Math.abs(down.x) + height * Math.abs(down.y));
  const center = { x: width / 2, y: height / 2 };
  const [a, b] = [first, second].map((line) => {
    const step = offsetPoint({ x: 0, y: 0 }, line.direction, 1 / computeDotProduct(line.direction, down));
    const originRow = computeDotProduct(subtractPoints(line.origin, center), down) + rowCount / 2;
    return { line, start: offsetPoint(line.origin, step, -originRow), step };
  });
  const corridor = { down, rowCount, left: a, right: b };
  return getCorridorWidth(corridor, rowCount / 2) >= 0 ? corridor : { ...corridor, left: b, right: a };
}

/** Negative beyond the row where the lines cross. */
export function getCorridorWidth({ down, left, right }: Corridor, row: number): number {
  const x = right.start.x - left.start.x + (right.step.x - left.step.x) * row;
  const y = right.start.y - left.start.y + (right.step.y - left.step.y) * row;
  return x * down.y - y * down.x;
}

export function getCorridorPoint({ left, right }: Corridor, fraction: number, row: number): Point {
  return interpolatePoints(
    offsetPoint(left.start, left.step, row),
    offsetPoint(right.start, right.step, row),
    fraction,
  );
}

/** Returns the row of `point`. */
export function getCorridorRow({ down, left }: Corridor, point: Point): number {
  return (point.x - left.start.x) * down.x + (point.y - left.start.y) * down.y;
}

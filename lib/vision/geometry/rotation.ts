import type { Point, QuarterTurns, Size } from './types';

export function addQuarterTurns(first: QuarterTurns, second: number): QuarterTurns {
  return ((((first + second) % 4) + 4) % 4) as QuarterTurns;
}

/** Returns where the normalized `point` of an image lies after the image is rotated clockwise. */
export function rotateNormalizedPoint({ x, y }: Point, quarterTurns: QuarterTurns): Point {
  return [
    { x, y },
    { x: 1 - y, y: x },
    { x: 1 - x, y: 1 - y },
    { x: y, y: 1 - x },
  ][quarterTurns];
}

export function rotateSize({ width, height }: Size, quarterTurns: QuarterTurns): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

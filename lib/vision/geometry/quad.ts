import type { MarginCrop, Quad, QuarterTurns } from './types';

export const FULL_FRAME_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export const NO_MARGIN_CROP: MarginCrop = { top: 0, right: 0, bottom: 0, left: 0 };
export const MAX_MARGIN_CROP = 0.3;

/** Reorders `quad` so that the page flattened from it is rotated clockwise by `quarterTurns`. */
export function rotateQuad(quad: Quad, quarterTurns: QuarterTurns): Quad {
  const getCorner = (index: number) => quad[(index + 4 - quarterTurns) % 4];
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/** Returns the clockwise rotation that shows the content of `quad` upright. */
export function getUprightQuarterTurns([topLeft, topRight, bottomRight, bottomLeft]: Quad): QuarterTurns {
  const directionX = topRight.x - topLeft.x + bottomRight.x - bottomLeft.x;
  const directionY = topRight.y - topLeft.y + bottomRight.y - bottomLeft.y;
  if (Math.abs(directionX) >= Math.abs(directionY)) return directionX > 0 ? 0 : 2;
  return directionY > 0 ? 3 : 1;
}

/** Returns the area of `quad`: positive when its corners run clockwise on screen. */
export function computeQuadArea([a, b, c, d]: Quad): number {
  return ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

/** Returns whether `quad` is convex with its corners running clockwise on screen. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4];
    const opposite = quad[(index + 2) % 4];
    return (next.x - corner.x) * (opposite.y - next.y) - (next.y - corner.y) * (opposite.x - next.x) > 0;
  });
}

export function areQuadsEqual(first: Quad, second: Quad): boolean {
  return first.every(({ x, y }, index) => x === second[index].x && y === second[index].y);
}

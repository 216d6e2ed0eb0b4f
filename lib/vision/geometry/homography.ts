import type { Point, Quad } from './types';

/** A projective transform as a row-major 3×3 matrix. */
export type Homography = number[];

/** Returns the homography that maps the corners of the unit square, clockwise from (0, 0), to `quad`. */
export function createQuadHomography([a, b, c, d]: Quad): Homography {
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const perspectiveX = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / determinant;
  const perspectiveY = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / determinant;
  return [
    [b.x * (1 + perspectiveX) - a.x, d.x * (1 + perspectiveY) - a.x, a.x],
    [b.y * (1 + perspectiveX) - a.y, d.y * (1 + perspectiveY) - a.y, a.y],
    [perspectiveX, perspectiveY, 1],
  ].flat();
}

/** Returns the adjugate, which is the inverse up to scale. */
export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
}

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

export const IDENTITY_HOMOGRAPHY: Homography = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Returns the homography that applies `inner` and then `outer`, scaled so that its last entry is 1. */
export function multiplyHomographies(outer: Homography, inner: Homography): Homography {
  const product = outer.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      outer[rowStart] * inner[column] +
      outer[rowStart + 1] * inner[column + 3] +
      outer[rowStart + 2] * inner[column + 6]
    );
  });
  return product.map((entry) => entry / product[8]);
}

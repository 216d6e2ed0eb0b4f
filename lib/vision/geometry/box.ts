import type { Box, Point, Size } from './types';

/** In page coordinates (0 to 1). */
export const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** Scales `size` up or down to the largest size inside `bounds`. */
export function scaleToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function getBoundingBox(points: Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the largest box with the aspect of `size` that is centred in `bounds` and `inset` from its edges. */
export function centerInside(size: Size, bounds: Size, inset: number): Box {
  const { width, height } = scaleToFit(size, {
    width: bounds.width - 2 * inset,
    height: bounds.height - 2 * inset,
  });
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}

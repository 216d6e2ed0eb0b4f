import { clamp, computeQuantile } from '../geometry/statistics';
import type { Point, Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import type { PageAnalysis } from './page-analysis';

/** The full-resolution patch in which the ink's brightness is measured, in pixels. */
export const INK_PATCH_SIZE: Size = { width: 128, height: 96 };
const INK_PATCH_STRIDE = 5;
const INK_QUANTILE = 0.03;
const PAPER_QUANTILE = 0.8;
/** Keeps the curve from amplifying noise on a page with faint or no print. */
const MAX_BLACK_POINT = 0.55;
/** Marks with less than this share of the ink's contrast turn white: grain, show-through, leftover shading. */
const WHITE_CONTRAST_FRACTION = 0.2;
const MAX_WHITE_POINT = 0.88;
/** The side in cells of the blocks among which the densest print is searched. */
const BLOCK_SIZE = 8;

/** A linear ramp from black to white. Both points are fractions of the paper's brightness. */
export interface ToneCurve {
  blackPoint: number;
  whitePoint: number;
}

export const PICTURE_TONE_CURVE: ToneCurve = { blackPoint: 0.03, whitePoint: 0.96 };

/** Returns the centre (0 to 1) of the block with the most ink outside the pictures. */
export function findDensestPrint({ gridSize, ink, pictures }: PageAnalysis): Point {
  const { width, height } = gridSize;
  let best = { count: 0, x: 0.5, y: 0.5 };
  for (let top = 0; top + BLOCK_SIZE <= height; top += BLOCK_SIZE) {
    for (let left = 0; left + BLOCK_SIZE <= width; left += BLOCK_SIZE) {
      const touchesPicture = pictures.some(
        (box) =>
          left < box.x + box.width &&
          left + BLOCK_SIZE > box.x &&
          top < box.y + box.height &&
          top + BLOCK_SIZE > box.y,
      );
      if (touchesPicture) continue;
      let count = 0;
      for (let row = top; row < top + BLOCK_SIZE; row++) {
        for (let cell = row * width + left, end = cell + BLOCK_SIZE; cell < end; cell++) count += ink[cell];
      }
      if (count > best.count)
        best = { count, x: (left + BLOCK_SIZE / 2) / width, y: (top + BLOCK_SIZE / 2) / height };
    }
  }
  return { x: best.x, y: best.y };
}

/** Returns the curve that makes the ink of `patch` black and its paper white. */
export function chooseTextToneCurve({ pixels }: RgbaImage): ToneCurve {
  const values: number[] = [];
  for (let offset = 1; offset < pixels.length; offset += 4 * INK_PATCH_STRIDE) values.push(pixels[offset]);
  const inkRatio =
    computeQuantile(values, INK_QUANTILE) / Math.max(1, computeQuantile(values, PAPER_QUANTILE));
  const blackPoint = clamp(inkRatio, 0, MAX_BLACK_POINT);
  return {
    blackPoint,
    whitePoint: Math.min(MAX_WHITE_POINT, 1 - WHITE_CONTRAST_FRACTION * (1 - blackPoint)),
  };
}

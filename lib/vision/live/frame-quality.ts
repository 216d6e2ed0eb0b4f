import { clamp } from '../geometry/statistics';
import type { Quad } from '../geometry/types';
import { interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';

const GRID_SIZE = 48;
const LONG_STEP_PIXELS = 3;
/**
 * The squared change over one pixel, divided by that over `LONG_STEP_PIXELS`, is 1/9 on a smooth ramp and 1/3
 * or more on sharp print. These ratios map to a sharpness of 0 and 1.
 */
const BLURRED_RATIO = 1 / 9;
const SHARP_RATIO = 0.27;
/** Changes in green under this are sensor noise. A blank page has no others, and counts as sharp. */
const NOISE_STEP = 10;

export interface FrameQuality {
  brightness: number;
  sharpness: number;
}

/** Measures the area of `frame` inside the normalized `corners`. */
export function measureQuality(
  { width, height, pixels }: RgbaImage,
  [topLeft, topRight, bottomRight, bottomLeft]: Quad,
): FrameQuality {
  // Motion blurs one direction only, so each is measured apart.
  const axes = [4, width * 4].map((stride) => ({
    stride,
    shortEnergy: SHARP_RATIO * NOISE_STEP ** 2,
    longEnergy: NOISE_STEP ** 2,
  }));
  let [luminanceSum, count] = [0, 0];
  for (let row = 0; row < GRID_SIZE; row++) {
    const start = interpolatePoints(topLeft, bottomLeft, (row + 0.5) / GRID_SIZE);
    const end = interpolatePoints(topRight, bottomRight, (row + 0.5) / GRID_SIZE);
    for (let column = 0; column < GRID_SIZE; column++) {
      const fraction = (column + 0.5) / GRID_SIZE;
      const x = ((start.x + (end.x - start.x) * fraction) * width) | 0;
      const y = ((start.y + (end.y - start.y) * fraction) * height) | 0;
      if (x < 0 || y < 0 || x >= width - LONG_STEP_PIXELS || y >= height - LONG_STEP_PIXELS) continue;
      const index = (y * width + x) * 4 + 1;
      luminanceSum += 0.3 * pixels[index - 1] + 0.59 * pixels[index] + 0.11 * pixels[index + 1];
      count++;
      for (let axisIndex = 0; axisIndex < axes.length; axisIndex++) {
        const axis = axes[axisIndex];
        const longStep = pixels[index + LONG_STEP_PIXELS * axis.stride] - pixels[index];
        if (longStep < NOISE_STEP && longStep > -NOISE_STEP) continue;
        const shortStep = pixels[index + 2 * axis.stride] - pixels[index + axis.stride];
        axis.shortEnergy += shortStep * shortStep;
        axis.longEnergy += longStep * longStep;
      }
    }
  }
  const ratio = Math.min(...axes.map(({ shortEnergy, longEnergy }) => shortEnergy / longEnergy));
  return {
    brightness: luminanceSum / Math.max(1, count) / 255,
    sharpness: clamp((ratio - BLURRED_RATIO) / (SHARP_RATIO - BLURRED_RATIO), 0, 1),
  };
}

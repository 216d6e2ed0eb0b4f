import type { Size } from '../geometry/types';
import { readBlurredPixels } from '../images/blur';
import { drawScaledImage, getImageSize, renderImage, type RgbaImage } from '../images/rendering';
import type { SkiaApi, SkImage } from '../images/skia';

/** The longer side of the finest level is at most this many pixels. */
const MAX_LEVEL_SIDE = 200;
const LEVEL_COUNT = 3;
/** Removes the moiré that lines of text leave in a small image, which does not move with the page. */
const BLUR_SIGMA_PIXELS = 1;

function halveSize({ width, height }: Size): Size {
  return { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
}

/** Returns small copies of `frame`, the finest first, each half the size of the one before. */
export function readPyramid(skia: SkiaApi, frame: SkImage): RgbaImage[] {
  const levels: RgbaImage[] = [];
  let image = frame;
  while (levels.length < LEVEL_COUNT) {
    const source = image;
    const size = halveSize(getImageSize(source));
    image = renderImage(skia, size, (canvas) => drawScaledImage(skia, canvas, source, size));
    if (source !== frame) source.dispose();
    if (Math.max(size.width, size.height) <= MAX_LEVEL_SIDE)
      levels.push(readBlurredPixels(skia, image, BLUR_SIGMA_PIXELS));
  }
  image.dispose();
  return levels;
}

/** Returns the green channel, interpolated at a normalized position, or NaN outside the image. */
export function sampleGreen(
  { width, height, pixels }: RgbaImage,
  normalizedX: number,
  normalizedY: number,
): number {
  const x = normalizedX * width - 0.5;
  const y = normalizedY * height - 0.5;
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
  const column = x | 0;
  const row = y | 0;
  const upperIndex = (row * width + column) * 4 + 1;
  const lowerIndex = upperIndex + width * 4;
  const upper = pixels[upperIndex] + (pixels[upperIndex + 4] - pixels[upperIndex]) * (x - column);
  const lower = pixels[lowerIndex] + (pixels[lowerIndex + 4] - pixels[lowerIndex]) * (x - column);
  return upper + (lower - upper) * (y - row);
}

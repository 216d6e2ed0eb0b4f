import { renderBlurredImage } from '../images/blur';
import { drawScaledImage, readScaledPixels, renderImage, type RgbaImage } from '../images/rendering';
import { withResources } from '../images/resources';
import type { SkiaApi, SkImage } from '../images/skia';

/** The longer side of the finest level is at most this many pixels. */
const MAX_LEVEL_SIDE = 200;
const LEVEL_COUNT = 3;
/** Removes the moiré that lines of text leave in a small image, which does not move with the page. */
const BLUR_SIGMA_PIXELS = 1;

function renderHalfSize(skia: SkiaApi, image: SkImage): SkImage {
  const size = { width: Math.ceil(image.width() / 2), height: Math.ceil(image.height() / 2) };
  return renderImage(skia, size, (canvas) => drawScaledImage(skia, canvas, image, size));
}

/** Returns small, blurred copies of `frame`, the finest first, each half the size of the one before. */
export function readPyramid(skia: SkiaApi, frame: SkImage): RgbaImage[] {
  return withResources((track) => {
    const levels: RgbaImage[] = [];
    let image = frame;
    while (levels.length < LEVEL_COUNT) {
      image = track(renderHalfSize(skia, image));
      if (Math.max(image.width(), image.height()) > MAX_LEVEL_SIDE) continue;
      image = track(renderBlurredImage(skia, image, BLUR_SIGMA_PIXELS));
      levels.push(readScaledPixels(skia, image, MAX_LEVEL_SIDE));
    }
    return levels;
  });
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

import { LUMINANCE_WEIGHTS } from '../enhancement/cell-grid';
import { getBoundingBox } from '../geometry/box';
import { clamp } from '../geometry/statistics';
import type { Box, Quad, Size } from '../geometry/types';
import { renderPixels } from '../images/rendering';
import { FilterMode, MipmapMode, type SkiaApi, type SkImage } from '../images/skia';

/** The measured area spans this fraction of the book, around its centre. */
const MEASURED_FRACTION = 0.7;
/** This many rows and this many columns of pixels are read. */
const LINE_COUNT = 12;
const LONG_STEP_PIXELS = 3;
/**
 * The squared change over one pixel, divided by that over `LONG_STEP_PIXELS`, is 1/9 on a smooth ramp and 1/3
 * or more on sharp print. These ratios map to a sharpness of 0 and 1.
 */
const BLURRED_RATIO = 1 / 9;
const SHARP_RATIO = 0.23;
/** Changes in green under this are sensor noise. A blank page has no others, and counts as sharp. */
const NOISE_STEP = 10;
const BLANK_PAGE_ENERGY = 2000;

export interface FrameQuality {
  brightness: number;
  sharpness: number;
}

function getMeasuredBox(frame: SkImage, corners: Quad): Box {
  const book = getBoundingBox(
    corners.map(({ x, y }) => ({ x: clamp(x, 0, 1) * frame.width(), y: clamp(y, 0, 1) * frame.height() })),
  );
  const [width, height] = [book.width, book.height].map((side) => Math.ceil(side * MEASURED_FRACTION) || 1);
  return {
    x: Math.floor(book.x + (book.width - width) / 2),
    y: Math.floor(book.y + (book.height - height) / 2),
    width,
    height,
  };
}

/** Returns the sharpness of RGBA `pixels` in the direction in which a step is `stride` bytes. */
function measureSharpness(pixels: Uint8Array, stride: number): number {
  let shortEnergy = SHARP_RATIO * BLANK_PAGE_ENERGY;
  let longEnergy = BLANK_PAGE_ENERGY;
  for (let index = 1, end = pixels.length - LONG_STEP_PIXELS * stride; index < end; index += 4) {
    const longStep = pixels[index + LONG_STEP_PIXELS * stride] - pixels[index];
    if (longStep < NOISE_STEP && longStep > -NOISE_STEP) continue;
    const shortStep = pixels[index + 2 * stride] - pixels[index + stride];
    shortEnergy += shortStep * shortStep;
    longEnergy += longStep * longStep;
  }
  return clamp((shortEnergy / longEnergy - BLURRED_RATIO) / (SHARP_RATIO - BLURRED_RATIO), 0, 1);
}

function measureBrightness(pixels: Uint8Array): number {
  const { red, green, blue } = LUMINANCE_WEIGHTS;
  let sum = 0;
  for (let index = 0; index < pixels.length; index += 4) {
    sum += red * pixels[index] + green * pixels[index + 1] + blue * pixels[index + 2];
  }
  return sum / (pixels.length / 4) / 255;
}

/** Measures the area of `frame` inside the normalized `corners`. */
export function measureQuality(skia: SkiaApi, frame: SkImage, corners: Quad): FrameQuality {
  const box = getMeasuredBox(frame, corners);
  const readLines = (size: Size) =>
    renderPixels(skia, size, (canvas) => {
      const source = skia.XYWHRect(box.x, box.y, box.width, box.height);
      const target = skia.XYWHRect(0, 0, size.width, size.height);
      canvas.drawImageRectOptions(frame, source, target, FilterMode.Nearest, MipmapMode.None);
    }).pixels;
  const rows = readLines({ width: box.width, height: LINE_COUNT });
  const columns = readLines({ width: LINE_COUNT, height: box.height });
  return {
    brightness: measureBrightness(rows),
    // Motion blurs one direction only, so the worse one counts.
    sharpness: Math.min(measureSharpness(rows, 4), measureSharpness(columns, LINE_COUNT * 4)),
  };
}

import { clamp } from '../geometry/statistics';
import type { Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import type { Mask } from './masks';

/** The side of a cell in pixels: about 1% of the page's width. The pixel loops are unrolled for this value. */
export const CELL_SIZE = 4;
/** From the green byte of a row's first pixel to the alpha byte of its third. */
const CENTER_ALPHA_OFFSET = 10;
/** The closing reaches two cells out and two back. */
const CLOSING_PADDING = 4;
/** The paper's colour is averaged over every so many cells. */
const COLOR_SAMPLE_STRIDE = 7;

export const LUMINANCE_WEIGHTS = { red: 0.299, green: 0.587, blue: 0.114 };

/** A small image of the flat page, summarized in row-major cells. Brightness is the green channel. */
export interface CellGrid extends Size {
  /** The brightness without the print, from 0 to 255. */
  background: Uint8Array;
  /** The brightness of each cell's darkest and brightest pixel. */
  darkest: Uint8Array;
  brightest: Uint8Array;
  /** 1 where a cell has its centre outside the photo. */
  outside: Uint8Array;
}

/** Applies `select`, which is Math.max or Math.min, to each value and its two neighbours on each side, `stride` apart. */
function filterValues(
  values: Uint8Array,
  stride: number,
  select: (...values: number[]) => number,
): Uint8Array {
  const result = values.slice();
  const far = 2 * stride;
  for (let index = far, end = values.length - far; index < end; index++) {
    result[index] = select(
      values[index - far],
      values[index - stride],
      values[index],
      values[index + stride],
      values[index + far],
    );
  }
  return result;
}

/**
 * A 5×5 morphological closing: narrower dark marks are print, wider ones shading, pictures or objects.
 * The border is replicated first, so that shading there keeps its depth.
 */
function removePrint(brightest: Uint8Array, { width, height }: Size): Uint8Array {
  const padding = CLOSING_PADDING;
  const paddedWidth = width + 2 * padding;
  let padded: Uint8Array = new Uint8Array(paddedWidth * (height + 2 * padding));
  for (let row = -padding; row < height + padding; row++) {
    const source = clamp(row, 0, height - 1) * width;
    const target = (row + padding) * paddedWidth;
    padded.fill(brightest[source], target, target + padding);
    padded.set(brightest.subarray(source, source + width), target + padding);
    padded.fill(brightest[source + width - 1], target + padding + width, target + paddedWidth);
  }
  for (const select of [Math.max, Math.min])
    padded = filterValues(filterValues(padded, 1, select), paddedWidth, select);
  const background = new Uint8Array(brightest.length);
  for (let row = 0; row < height; row++) {
    const source = (row + padding) * paddedWidth + padding;
    background.set(padded.subarray(source, source + width), row * width);
  }
  return background;
}

/** Both sides of `image` must be multiples of `CELL_SIZE`. */
export function createCellGrid(image: RgbaImage): CellGrid {
  const { pixels } = image;
  const { max, min } = Math;
  const width = image.width / CELL_SIZE;
  const height = image.height / CELL_SIZE;
  const rowStride = image.width * 4;
  const brightest = new Uint8Array(width * height);
  const darkest = new Uint8Array(width * height);
  const outside = new Uint8Array(width * height);
  for (let row = 0, cell = 0; row < height; row++) {
    for (
      let column = 0, offset = row * CELL_SIZE * rowStride + 1;
      column < width;
      column++, cell++, offset += CELL_SIZE * 4
    ) {
      // Half of the 4×4 pixels, in a checkerboard, still meet every stroke and every gap between lines.
      const second = offset + rowStride;
      const third = second + rowStride;
      const fourth = third + rowStride;
      const a = pixels[offset];
      const b = pixels[offset + 8];
      const c = pixels[second + 4];
      const d = pixels[second + 12];
      const e = pixels[third];
      const f = pixels[third + 8];
      const g = pixels[fourth + 4];
      const h = pixels[fourth + 12];
      brightest[cell] = max(a, b, c, d, e, f, g, h);
      darkest[cell] = min(a, b, c, d, e, f, g, h);
      if (pixels[third + CENTER_ALPHA_OFFSET] < 255) outside[cell] = 1;
    }
  }
  return {
    width,
    height,
    background: removePrint(brightest, { width, height }),
    darkest,
    brightest,
    outside,
  };
}

export function readLuminance(pixels: Uint8Array, pixelIndex: number): number {
  const { red, green, blue } = LUMINANCE_WEIGHTS;
  const offset = pixelIndex * 4;
  return red * pixels[offset] + green * pixels[offset + 1] + blue * pixels[offset + 2];
}

/** Converts `brightness` from the green channel to luminance, by the mean colour of the `paper` cells of `image`. */
export function convertToLuminance(
  { width, pixels }: RgbaImage,
  brightness: Float32Array,
  paper: Mask,
): Float32Array {
  const columnCount = width / CELL_SIZE;
  let luminanceSum = 1;
  let greenSum = 1;
  for (let cell = 0; cell < paper.length; cell += COLOR_SAMPLE_STRIDE) {
    if (!paper[cell]) continue;
    const pixelIndex = (Math.floor(cell / columnCount) * width + (cell % columnCount)) * CELL_SIZE;
    luminanceSum += readLuminance(pixels, pixelIndex);
    greenSum += pixels[pixelIndex * 4 + 1];
  }
  const ratio = luminanceSum / greenSum;
  const luminance = new Float32Array(brightness.length);
  for (let cell = 0, end = luminance.length; cell < end; cell++) {
    const level = brightness[cell] * ratio;
    // A white area on reddish paper would exceed the range.
    luminance[cell] = level < 255 ? level : 255;
  }
  return luminance;
}

import type { Size } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';

/** The side of a cell in pixels of the analysis image: about 1% of the page's width. */
export const CELL_SIZE = 4;
/** Dark marks up to twice this many cells wide are print. Wider ones are shading, pictures or objects. */
const CLOSING_RADIUS = 2;

/** A small image of the flat page, summarized in row-major cells. Brightness is the green channel. */
export interface CellGrid extends Size {
  /** The brightness without the print, from 0 to 255. */
  background: Uint8Array;
  /** The brightness of each cell's darkest pixel. */
  darkest: Uint8Array;
  /** The red, green and blue values of each cell's brightest pixel. */
  brightestColors: Uint8Array;
  /** 1 where a cell lies partly or wholly outside the photo. */
  outside: Uint8Array;
}

/** Replaces each value by the maximum of itself and its two neighbours at `stride`. */
function dilateOnce(values: Uint8Array, stride: number): Uint8Array {
  const result = values.slice();
  for (let index = stride, end = values.length - stride; index < end; index++) {
    const before = values[index - stride];
    const after = values[index + stride];
    const neighbor = before > after ? before : after;
    if (neighbor > values[index]) result[index] = neighbor;
  }
  return result;
}

function invert(values: Uint8Array): Uint8Array {
  for (let index = 0; index < values.length; index++) values[index] ^= 255;
  return values;
}

/** A morphological closing. The border is replicated first, so that shading there keeps its depth. */
function removePrint(brightest: Uint8Array, { width, height }: Size): Uint8Array {
  const padding = 2 * CLOSING_RADIUS;
  const paddedWidth = width + 2 * padding;
  let padded: Uint8Array = new Uint8Array(paddedWidth * (height + 2 * padding));
  for (let row = -padding; row < height + padding; row++) {
    const source = Math.max(0, Math.min(height - 1, row)) * width;
    const target = (row + padding) * paddedWidth;
    padded.fill(brightest[source], target, target + padding);
    padded.set(brightest.subarray(source, source + width), target + padding);
    padded.fill(brightest[source + width - 1], target + padding + width, target + paddedWidth);
  }
  // An erosion is the dilation of the inverse.
  for (let phase = 0; phase < 2; phase++) {
    for (let step = 0; step < CLOSING_RADIUS; step++) padded = dilateOnce(dilateOnce(padded, 1), paddedWidth);
    invert(padded);
  }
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
  const width = image.width / CELL_SIZE;
  const height = image.height / CELL_SIZE;
  const rowStride = image.width * 4;
  const cellStride = CELL_SIZE * 4;
  const brightest = new Uint8Array(width * height);
  const darkest = new Uint8Array(width * height);
  const outside = new Uint8Array(width * height);
  const brightestColors = new Uint8Array(width * height * 3);
  for (let cell = 0; cell < brightest.length; cell++) {
    const first = ((cell / width) | 0) * CELL_SIZE * rowStride + (cell % width) * cellStride + 1;
    const end = first + CELL_SIZE * rowStride;
    let maximum = -1;
    let minimum = 255;
    let maximumOffset = first;
    for (let start = first; start < end; start += rowStride) {
      for (let offset = start, rowEnd = start + cellStride; offset < rowEnd; offset += 4) {
        const value = pixels[offset];
        if (value < minimum) minimum = value;
        if (value > maximum) {
          maximum = value;
          maximumOffset = offset;
        }
      }
    }
    brightest[cell] = maximum;
    darkest[cell] = minimum;
    brightestColors[cell * 3] = pixels[maximumOffset - 1];
    brightestColors[cell * 3 + 1] = maximum;
    brightestColors[cell * 3 + 2] = pixels[maximumOffset + 1];
    const lastRow = end - rowStride;
    const cornerAlpha =
      pixels[first + 2] &
      pixels[first + cellStride - 2] &
      pixels[lastRow + 2] &
      pixels[lastRow + cellStride - 2];
    outside[cell] = cornerAlpha === 255 ? 0 : 1;
  }
  return {
    width,
    height,
    background: removePrint(brightest, { width, height }),
    darkest,
    brightestColors,
    outside,
  };
}

import type { Size } from '../geometry/types';
import { readBlurredPixels } from '../images/blur';
import { renderImage } from '../images/rendering';
import { BlendMode, FilterMode, MipmapMode, type SkiaApi, type SkImage } from '../images/skia';

/** The side of a cell in frame pixels: wider than a printed stroke, narrower than a page margin. */
export const CELL_SIZE = 4;
const BLUR_SIGMA_CELLS = 0.9;
/** Added to each channel before its logarithm, so that noise in dark areas does not count as contrast. */
const DARK_OFFSET = 24;
/** Shading changes lightness but hardly colour, so a change of colour is the better sign of an edge. */
const CHROMA_WEIGHT = 2;

export const LOGARITHMS = Float32Array.from({ length: 256 }, (_, value) => Math.log(value + DARK_OFFSET));

/** The frame without its print, a value a cell. Channels are logarithmic: a difference is a contrast. */
export interface CellImage extends Size {
  lightness: Float32Array;
  redness: Float32Array;
  blueness: Float32Array;
}

/** Keeps the brightest pixel of each cell, which erases thin dark strokes such as text. */
function renderCellMaxima(skia: SkiaApi, frame: SkImage, size: Size): SkImage {
  const paint = skia.Paint();
  paint.setBlendMode(BlendMode.Lighten);
  const source = skia.XYWHRect(0, 0, frame.width(), frame.height());
  const getShift = (pixelIndex: number) => (pixelIndex + 0.5) / CELL_SIZE - 0.5;
  const maxima = renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('black'));
    for (let row = 0; row < CELL_SIZE; row++) {
      for (let column = 0; column < CELL_SIZE; column++) {
        const target = skia.XYWHRect(getShift(column), getShift(row), size.width, size.height);
        canvas.drawImageRectOptions(frame, source, target, FilterMode.Nearest, MipmapMode.None, paint);
      }
    }
  });
  paint.dispose();
  return maxima;
}

/** Both sides of `frame` must be multiples of `CELL_SIZE`. */
export function readCellImage(skia: SkiaApi, frame: SkImage): CellImage {
  const size = { width: frame.width() / CELL_SIZE, height: frame.height() / CELL_SIZE };
  const maxima = renderCellMaxima(skia, frame, size);
  const { pixels } = readBlurredPixels(skia, maxima, BLUR_SIGMA_CELLS);
  maxima.dispose();

  const cellCount = size.width * size.height;
  const lightness = new Float32Array(cellCount);
  const redness = new Float32Array(cellCount);
  const blueness = new Float32Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const red = LOGARITHMS[pixels[index * 4]];
    const green = LOGARITHMS[pixels[index * 4 + 1]];
    const blue = LOGARITHMS[pixels[index * 4 + 2]];
    lightness[index] = (red + green + blue) / 3;
    redness[index] = CHROMA_WEIGHT * (red - green);
    blueness[index] = CHROMA_WEIGHT * (blue - green);
  }
  return { ...size, lightness, redness, blueness };
}

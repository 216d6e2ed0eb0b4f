import type { Size } from '../geometry/types';
import { renderBlurredImage } from '../images/blur';
import { drawScaledImage, readScaledPixels, renderImage } from '../images/rendering';
import { withResources } from '../images/resources';
import { BlendMode, FilterMode, MipmapMode, type SkCanvas, type SkiaApi, type SkImage } from '../images/skia';

/** The side of a cell in frame pixels: wider than a printed stroke, narrower than a page margin. */
export const CELL_SIZE = 4;
const BLUR_SIGMA_CELLS = 0.9;
/** Added to each channel before its logarithm, so that noise in dark areas does not count as contrast. */
export const DARK_OFFSET = 24;
/** Shading changes lightness but hardly colour, so a change of colour is the better sign of an edge. */
export const CHROMA_WEIGHT = 2;

export const LOGARITHMS = Float32Array.from({ length: 256 }, (_, value) => Math.log(value + DARK_OFFSET));

/** The frame without its print, a value a cell. Channels are logarithmic: a difference is a contrast. */
export interface CellImage extends Size {
  lightness: Float32Array;
  redness: Float32Array;
  blueness: Float32Array;
  /** The contrast between a cell's brightest pixel and its mean. */
  roughness: Float32Array;
  /** How much nearer the mean is to the brightest pixel than to the darkest. Cloth and edges have none. */
  ink: Float32Array;
}

/** Combines the pixels of each cell with `blendMode`, which is `Lighten` or `Darken`. */
function drawCellExtremes(skia: SkiaApi, canvas: SkCanvas, frame: SkImage, blendMode: BlendMode): void {
  const paint = skia.Paint();
  paint.setBlendMode(blendMode);
  const source = skia.XYWHRect(0, 0, frame.width(), frame.height());
  const getShift = (pixelIndex: number) => (pixelIndex + 0.5) / CELL_SIZE - 0.5;
  for (let row = 0; row < CELL_SIZE; row++) {
    for (let column = 0; column < CELL_SIZE; column++) {
      const target = skia.XYWHRect(
        getShift(column),
        getShift(row),
        frame.width() / CELL_SIZE,
        frame.height() / CELL_SIZE,
      );
      canvas.drawImageRectOptions(frame, source, target, FilterMode.Nearest, MipmapMode.None, paint);
    }
  }
  paint.dispose();
}

/** Both sides of `frame` must be multiples of `CELL_SIZE`. */
export function readCellImage(skia: SkiaApi, frame: SkImage): CellImage {
  const size = { width: frame.width() / CELL_SIZE, height: frame.height() / CELL_SIZE };
  const readCells = (draw: (canvas: SkCanvas) => void) =>
    withResources((track) => {
      const blurred = track(renderBlurredImage(skia, track(renderImage(skia, size, draw)), BLUR_SIGMA_CELLS));
      return readScaledPixels(skia, blurred, Infinity).pixels;
    });
  // A cell's brightest pixel is the paper between the strokes.
  const maxima = readCells((canvas) => drawCellExtremes(skia, canvas, frame, BlendMode.Lighten));
  const minima = readCells((canvas) => drawCellExtremes(skia, canvas, frame, BlendMode.Darken));
  const means = readCells((canvas) => drawScaledImage(skia, canvas, frame, size));

  const cellCount = size.width * size.height;
  const lightness = new Float32Array(cellCount);
  const redness = new Float32Array(cellCount);
  const blueness = new Float32Array(cellCount);
  const roughness = new Float32Array(cellCount);
  const ink = new Float32Array(cellCount);
  for (let index = 0, offset = 0; offset < maxima.length; index++, offset += 4) {
    const maximum = maxima[offset + 1];
    const mean = means[offset + 1];
    const red = LOGARITHMS[maxima[offset]];
    const green = LOGARITHMS[maximum];
    const blue = LOGARITHMS[maxima[offset + 2]];
    lightness[index] = (red + green + blue) / 3;
    redness[index] = CHROMA_WEIGHT * (red - green);
    blueness[index] = CHROMA_WEIGHT * (blue - green);
    roughness[index] = green - LOGARITHMS[mean];
    ink[index] = (2 * mean - maximum - minima[offset + 1]) / (maximum + DARK_OFFSET);
  }
  return { ...size, lightness, redness, blueness, roughness, ink };
}

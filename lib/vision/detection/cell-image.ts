import type { Size } from '../geometry/types';
import { renderBlurredImage } from '../images/blur';
import { drawScaledImage, readScaledPixels, renderImage } from '../images/rendering';
import { withResources, type TrackResource } from '../images/resources';
import { createImageShader } from '../images/shaders';
import {
  BlendMode,
  FilterMode,
  type SkCanvas,
  type SkiaApi,
  type SkImage,
  type SkShader,
} from '../images/skia';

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

/** Returns a shader for each position in a cell. It shows the pixel at that position of every cell. */
function createCellPixelShaders(skia: SkiaApi, frame: SkImage, track: TrackResource): SkShader[] {
  const getShift = (pixelIndex: number) => (pixelIndex + 0.5) / CELL_SIZE - 0.5;
  return Array.from({ length: CELL_SIZE * CELL_SIZE }, (_, index) => {
    const toCells = track(skia.Matrix());
    toCells.translate(getShift(index % CELL_SIZE), getShift(Math.floor(index / CELL_SIZE)));
    toCells.scale(1 / CELL_SIZE, 1 / CELL_SIZE);
    return track(createImageShader(frame, FilterMode.Nearest, toCells));
  });
}

/** Fills `canvas` in one pass with all `shaders`, combined by `blendMode`. */
function drawCombinedShaders(
  skia: SkiaApi,
  canvas: SkCanvas,
  shaders: SkShader[],
  blendMode: BlendMode,
): void {
  withResources((track) => {
    const paint = track(skia.Paint());
    paint.setShader(
      shaders.reduce((first, second) => track(skia.Shader.MakeBlend(blendMode, first, second))),
    );
    paint.setBlendMode(BlendMode.Src);
    canvas.drawPaint(paint);
  });
}

/** Returns the blurred RGBA maximum, minimum and mean of each cell. */
function readCellStatistics(skia: SkiaApi, frame: SkImage, size: Size) {
  return withResources((track) => {
    const readCells = (draw: (canvas: SkCanvas) => void) => {
      const blurred = track(renderBlurredImage(skia, track(renderImage(skia, size, draw)), BLUR_SIGMA_CELLS));
      return readScaledPixels(skia, blurred, Infinity).pixels;
    };
    const shaders = createCellPixelShaders(skia, frame, track);
    return {
      // A cell's brightest pixel is the paper between the strokes.
      maxima: readCells((canvas) => drawCombinedShaders(skia, canvas, shaders, BlendMode.Lighten)),
      minima: readCells((canvas) => drawCombinedShaders(skia, canvas, shaders, BlendMode.Darken)),
      means: readCells((canvas) => drawScaledImage(skia, canvas, frame, size)),
    };
  });
}

/** Both sides of `frame` must be multiples of `CELL_SIZE`. */
export function readCellImage(skia: SkiaApi, frame: SkImage): CellImage {
  const size = { width: frame.width() / CELL_SIZE, height: frame.height() / CELL_SIZE };
  const { maxima, minima, means } = readCellStatistics(skia, frame, size);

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

import type { Size } from '../../vision/geometry/types';
import { getImageSize, isOpaque, readScaledPixels, type RgbaImage } from '../../vision/images/rendering';
import type { SkiaApi, SkImage } from '../../vision/images/skia';

/** Layout analysis reads only the green channel, which is close to luminance and costs one array access. */
export const GREEN_OFFSET = 1;

/** The analysis sees a page as an image of at most this size, in which a footnote's letters are 4 to 5 px high. */
const ANALYSIS_PIXEL_COUNT = 1_000_000;
/**
 * The scales of that image at which every second column of the page can stand for it. On a smaller page a stroke
 * could lie between two samples, and a larger one would have more samples than the image has pixels.
 */
const SKIPPING_SCALE_RANGE = { min: 0.5, max: 0.8 };

/**
 * The pixels that layout analysis visits. `width` and `height` count samples. Each row of samples is one row of
 * the analysed image.
 */
export interface SampleGrid extends Size {
  pixels: Uint8Array;
  /** The offset in `pixels` of each row's first sample. */
  rowOffsets: Uint32Array;
  /** The distance in bytes between two samples of a row. */
  stride: number;
  /** In pixels of the analysed image. */
  sampleWidth: number;
  /** The size of the analysed image relative to the page, at most 1. */
  scale: number;
}

/** Samples every `columnStep`-th column of `image`, in the fraction `rowFraction` of its rows. */
function selectSamples({ width, height, pixels }: RgbaImage, columnStep: number, rowFraction: number) {
  const rowOffsets = new Uint32Array(Math.floor(height * rowFraction)).map(
    (_, row) => Math.floor((row + 0.5) / rowFraction) * width * 4 + GREEN_OFFSET,
  );
  return {
    width: Math.ceil(width / columnStep),
    height: rowOffsets.length,
    pixels,
    rowOffsets,
    stride: 4 * columnStep,
    sampleWidth: columnStep * rowFraction,
  };
}

/** Samples an opaque image of about a page's size in place, which saves Skia a pass. Others are scaled first. */
export function readSampleGrid(skia: SkiaApi, page: SkImage): SampleGrid {
  const { width, height } = getImageSize(page);
  const scale = Math.sqrt(ANALYSIS_PIXEL_COUNT / (width * height));
  if (isOpaque(page) && scale >= SKIPPING_SCALE_RANGE.min && scale <= SKIPPING_SCALE_RANGE.max)
    return { ...selectSamples(readScaledPixels(skia, page, Infinity), 2, scale), scale };
  const longSide = Math.max(width, height);
  const copy = readScaledPixels(skia, page, scale * longSide);
  return { ...selectSamples(copy, 1, 1), scale: Math.max(copy.width, copy.height) / longSide };
}

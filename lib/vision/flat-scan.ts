import { readScaledPixels } from './images/rendering';
import type { SkiaApi, SkImage } from './images/skia';

const BORDER_IMAGE_SIDE = 64;
/** Scanned paper is at least this bright in every channel; a photographed white desk is not. */
const MIN_SCANNED_PAPER_LEVEL = 240;
const MIN_WHITE_BORDER_FRACTION = 0.7;

/** Returns whether `image` ends in white paper, as a scan or a screenshot of a document does. */
export function hasWhiteBorder(skia: SkiaApi, image: SkImage): boolean {
  const { width, height, pixels } = readScaledPixels(skia, image, BORDER_IMAGE_SIDE);
  const borderLevels: number[] = [];
  for (let y = 0; y < height; y++) {
    const step = y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1);
    for (let x = 0; x < width; x += step) {
      const offset = (y * width + x) * 4;
      borderLevels.push(Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]));
    }
  }
  const whiteCount = borderLevels.filter((level) => level >= MIN_SCANNED_PAPER_LEVEL).length;
  return whiteCount >= MIN_WHITE_BORDER_FRACTION * borderLevels.length;
}

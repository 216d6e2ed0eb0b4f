// Runs page extraction on printed marks, and reads the levels of the result.
import { NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';
import type { Box, PageGeometry } from '@/lib/vision/geometry/types';
import { readScaledPixels, type RgbaImage } from '@/lib/vision/images/rendering';
import type { SkiaApi, SkImage } from '@/lib/vision/images/skia';
import { extractPage, type ExtractionOptions } from '@/lib/vision/page-extraction';

import { CURLED_SCENE, getSceneGeometry, photographPage, printPage, type Mark } from './curved-page';

export const CURLED_GEOMETRY = getSceneGeometry(CURLED_SCENE);
const GREEN_CHANNEL = 1;

interface ScanOptions extends Partial<ExtractionOptions> {
  paperColor?: string;
  geometry?: PageGeometry;
}

/** Disposes `photo`. The page is untrimmed unless `options` has a `marginCrop`. */
export function extractPixels(
  skia: SkiaApi,
  photo: SkImage,
  geometry: PageGeometry,
  options: Partial<ExtractionOptions> = {},
) {
  const { image, marginCrop } = extractPage(skia, photo, geometry, {
    marginCrop: NO_MARGIN_CROP,
    enhance: true,
    ...options,
  });
  const page = readScaledPixels(skia, image, Infinity);
  image.dispose();
  photo.dispose();
  return { ...page, marginCrop };
}

/** Prints, bends, photographs and extracts a page. */
export function scanMarks(
  skia: SkiaApi,
  marks: Mark[],
  { paperColor, geometry = CURLED_GEOMETRY, ...options }: ScanOptions = {},
) {
  const photo = photographPage(skia, printPage(skia, marks, paperColor), CURLED_SCENE);
  return extractPixels(skia, photo, geometry, options);
}

/** Returns one channel's values within `box` (0 to 1), row by row. */
export function readLevels(
  { width, height, pixels }: RgbaImage,
  box: Box,
  channel = GREEN_CHANNEL,
): number[] {
  const levels: number[] = [];
  for (let y = Math.ceil(box.y * height); y < Math.min(1, box.y + box.height) * height; y++) {
    for (let x = Math.ceil(box.x * width); x < Math.min(1, box.x + box.width) * width; x++) {
      levels.push(pixels[(y * width + x) * 4 + channel]);
    }
  }
  return levels;
}

export function getDarkestLevel(page: RgbaImage, box: Box): number {
  return readLevels(page, box).reduce((a, b) => Math.min(a, b));
}

export function getLightestLevel(page: RgbaImage, box: Box): number {
  return readLevels(page, box).reduce((a, b) => Math.max(a, b));
}

export function getLevelAt(page: RgbaImage, x: number, y: number, channel = GREEN_CHANNEL): number {
  return readLevels(page, { x, y, width: 0.01, height: 0.01 }, channel)[0];
}

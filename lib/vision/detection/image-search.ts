import type { CaptureMode, PageEdges, Size } from '../geometry/types';
import { createImageFromPixels, drawScaledImage, getImageSize, renderPixels } from '../images/rendering';
import { withResources } from '../images/resources';
import { AlphaType, type SkiaApi, type SkImage } from '../images/skia';
import { orientPages } from './book-detection';
import { CELL_SIZE, readCellImage } from './cell-image';
import { findPages } from './find-pages';
import { normalizeOutline } from './outline';

/** Every length in pixels in this directory refers to a frame whose longer side is this long. */
const FRAME_SIDE = 640;
const MIN_FRAME_SIDE = 64;

function getFrameSize({ width, height }: Size): Size {
  const scale = FRAME_SIDE / Math.max(width, height);
  const scaleSide = (side: number) =>
    Math.max(MIN_FRAME_SIDE, Math.round((side * scale) / CELL_SIZE) * CELL_SIZE);
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Returns the normalized edges of the pages in `image`, the left page first, or none if there is no book. */
export function searchImage(skia: SkiaApi, image: SkImage, mode: CaptureMode): PageEdges[] {
  const size = getFrameSize(getImageSize(image));
  return withResources((track) => {
    const frame = renderPixels(skia, size, (canvas) => drawScaledImage(skia, canvas, image, size));
    const cells = readCellImage(skia, track(createImageFromPixels(skia, frame, AlphaType.Opaque)));
    const pages = findPages(frame, cells, mode);
    const normalizedPages = pages.map((page) => normalizeOutline(page, size));
    return orientPages(normalizedPages, 0);
  });
}

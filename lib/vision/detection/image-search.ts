import { drawScaledImage, getImageSize, renderImage, renderPixels } from '../images/rendering';
import type { CaptureMode, PageEdges, Size } from '../geometry/types';
import type { SkiaApi, SkImage } from '../images/skia';
import { orientPages } from './book-detection';
import { CELL_SIZE, readCellImage } from './cell-image';
import { findPages } from './find-pages';
import { normalizeOutline } from './outline';

/** Every length in pixels in this package refers to a frame whose longer side is this long. */
const FRAME_SIDE = 640;
const MIN_FRAME_SIDE = 64;

function getFrameSize({ width, height }: Size): Size {
  const scale = FRAME_SIDE / Math.max(width, height);
  const scaleSide = (side: number) =>
    Math.max(MIN_FRAME_SIDE, Math.round((side * scale) / CELL_SIZE) * CELL_SIZE);
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Returns the edges of the pages in `image`, normalized, the left page first. Empty if there is no book. */
export function searchImage(skia: SkiaApi, image: SkImage, mode: CaptureMode): PageEdges[] {
  const size = getFrameSize(getImageSize(image));
  const frameImage = renderImage(skia, size, (canvas) => drawScaledImage(skia, canvas, image, size));
  try {
    const frame = renderPixels(skia, size, (canvas) => canvas.drawImage(frameImage, 0, 0));
    const pages = findPages(frame, readCellImage(skia, frameImage), mode);
    return orientPages(
      pages.map((page) => normalizeOutline(page, size)),
      0,
    );
  } finally {
    frameImage.dispose();
  }
}

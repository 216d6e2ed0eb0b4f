import type { EngineContext } from '../engine-context';
import type { BookDetection, CaptureMode } from '../geometry/types';
import type { ImageHandle } from '../images/image-registry';
import { searchImage } from './image-search';
import { createBookDetection } from './book-detection';

export function createDetectionOperations({ skia, images }: EngineContext) {
  return {
    /** Text lines run horizontally in the returned pages, which may still be upside down. */
    detectBook(photo: ImageHandle, mode: CaptureMode): BookDetection | null {
      const pages = searchImage(skia, images.get(photo), mode);
      return pages.length > 0 ? createBookDetection(pages) : null;
    },
  };
}

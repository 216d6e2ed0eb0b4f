import { createImageFromEncoded, getImageSize, renderOpaqueImage } from '../vision/images/rendering';
import type { SkiaApi, SkImage } from '../vision/images/skia';

/** Half of Skia's cache of decoded images. Only a very large page of a PDF exceeds it. */
const MAX_CACHED_PIXEL_COUNT = 4_200_000;

/** Returns the JPEG `bytes` as an image that can be drawn many times. The caller disposes it. */
export function decodePage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = createImageFromEncoded(skia, bytes);
  const size = getImageSize(image);
  if (size.width * size.height <= MAX_CACHED_PIXEL_COUNT) return image;
  try {
    return renderOpaqueImage(skia, size, (canvas) => canvas.drawImage(image, 0, 0));
  } finally {
    image.dispose();
  }
}

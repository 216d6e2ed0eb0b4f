import { createImageFromEncoded, getImageSize, renderOpaqueImage } from '../vision/images/rendering';
import type { SkiaApi, SkImage } from '../vision/images/skia';

/** Decodes a page into an image that is declared opaque: Skia copies strips from it ten times as fast. */
export function decodeOpaqueImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const encodedImage = createImageFromEncoded(skia, bytes);
  try {
    return renderOpaqueImage(skia, getImageSize(encodedImage), (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.drawImage(encodedImage, 0, 0);
    });
  } finally {
    encodedImage.dispose();
  }
}

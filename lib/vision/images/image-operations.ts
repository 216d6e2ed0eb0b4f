import type { EngineContext } from '../engine-context';
import type { ImageHandle } from './image-registry';
import {
  createImageFromEncoded,
  drawScaledImage,
  encodeImage,
  fitSize,
  getImageSize,
  readScaledPixels,
  renderImage,
} from './rendering';
import { BlendMode } from './skia';

/** The limit in pixels for the longer side of a stored or decoded photo. */
export const MAX_PHOTO_SIDE = 4096;

export function createImageOperations({ skia, images }: EngineContext) {
  return {
    /** Decodes JPEG, PNG or WebP `bytes`, applies EXIF orientation and composites transparency on white. */
    decodeImage(bytes: Uint8Array): ImageHandle {
      const encodedImage = createImageFromEncoded(skia, bytes);
      try {
        // A photo is too large for Skia's cache of decoded images, so it is rasterized once here.
        const size = fitSize(getImageSize(encodedImage), MAX_PHOTO_SIDE);
        const image = renderImage(skia, size, (canvas) => {
          canvas.clear(skia.Color('white'));
          drawScaledImage(skia, canvas, encodedImage, size, BlendMode.SrcOver);
        });
        return images.add(image);
      } finally {
        encodedImage.dispose();
      }
    },

    encodeImage: (image: ImageHandle, options: Parameters<typeof encodeImage>[2]) =>
      encodeImage(skia, images.get(image), options),

    readPixels: (image: ImageHandle, maxSide: number) => readScaledPixels(skia, images.get(image), maxSide),

    releaseImage: (image: ImageHandle): void => images.release(image),
  };
}

import type { EngineContext } from '../engine-context';
import type { ImageHandle } from './image-registry';
import {
  createImageFromEncoded,
  drawScaledImage,
  encodeImage,
  fitSize,
  getImageSize,
  isOpaque,
  readScaledPixels,
  renderImage,
} from './rendering';
import { BlendMode, ColorType, type SkiaApi, type SkImage } from './skia';

/** The limit in pixels for the longer side of a stored or decoded photo. */
export const MAX_PHOTO_SIDE = 4096;
/** Half of Skia's cache of decoded images: a finished page, or an A4 page at 200 dpi. */
const MAX_CACHED_PIXEL_COUNT = 4_200_000;

/** Skia samples gray pixels more slowly than colour ones, so such an image is converted too. */
function isReadyToDraw(encodedImage: SkImage): boolean {
  const { width, height, colorType } = encodedImage.getImageInfo();
  const isSmall = width * height <= MAX_CACHED_PIXEL_COUNT && Math.max(width, height) <= MAX_PHOTO_SIDE;
  return isSmall && isOpaque(encodedImage) && colorType !== ColorType.Gray_8;
}

function rasterizeOnWhite(skia: SkiaApi, image: SkImage): SkImage {
  const size = fitSize(getImageSize(image), MAX_PHOTO_SIDE);
  return renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('white'));
    drawScaledImage(skia, canvas, image, size, BlendMode.SrcOver);
  });
}

export function createImageOperations({ skia, images }: EngineContext) {
  return {
    /** Decodes JPEG, PNG or WebP `bytes`, applies EXIF orientation and composites transparency on white. */
    decodeImage(bytes: Uint8Array): ImageHandle {
      const image = createImageFromEncoded(skia, bytes);
      if (isReadyToDraw(image)) return images.add(image);
      try {
        return images.add(rasterizeOnWhite(skia, image));
      } finally {
        image.dispose();
      }
    },

    encodeImage: (image: ImageHandle, options: Parameters<typeof encodeImage>[2]) =>
      encodeImage(skia, images.get(image), options),

    readPixels: (image: ImageHandle, maxSide: number) => readScaledPixels(skia, images.get(image), maxSide),

    releaseImage: (image: ImageHandle): void => images.release(image),
  };
}

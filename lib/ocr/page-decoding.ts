import { AppError } from '../errors';
import { getImageSize, renderPixels } from '../vision/images/rendering';
import { AlphaType, ColorType, type SkiaApi, type SkImage } from '../vision/images/skia';

/** Decodes a page into an image that is declared opaque: Skia copies strips from it ten times as fast. */
export function decodeOpaqueImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const encodedImage = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  if (!encodedImage)
    throw new AppError('imageUnreadable', `Cannot decode a page of byteLength=${bytes.length}`);
  try {
    const { width, height, pixels } = renderPixels(skia, getImageSize(encodedImage), (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.drawImage(encodedImage, 0, 0);
    });
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
    const image = skia.Image.MakeImage(info, skia.Data.fromBytes(pixels), width * 4);
    if (!image) throw new Error(`Cannot create a page image of width=${width}, height=${height}`);
    return image;
  } finally {
    encodedImage.dispose();
  }
}

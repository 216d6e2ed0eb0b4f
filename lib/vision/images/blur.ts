import { getImageSize, renderPixels, type RgbaImage } from './rendering';
import { TileMode, type SkiaApi, type SkImage } from './skia';

/** Returns the pixels of `image` after a Gaussian blur of `sigma` pixels. */
export function readBlurredPixels(skia: SkiaApi, image: SkImage, sigma: number): RgbaImage {
  const blur = skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null);
  const paint = skia.Paint();
  paint.setImageFilter(blur);
  try {
    return renderPixels(skia, getImageSize(image), (canvas) => canvas.drawImage(image, 0, 0, paint));
  } finally {
    paint.dispose();
    blur.dispose();
  }
}

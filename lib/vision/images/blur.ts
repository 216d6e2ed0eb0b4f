import { getImageSize, renderImage } from './rendering';
import { withResources } from './resources';
import { TileMode, type SkiaApi, type SkImage } from './skia';

/** Returns `image` after a Gaussian blur of `sigma` pixels. The caller disposes it. */
export function renderBlurredImage(skia: SkiaApi, image: SkImage, sigma: number): SkImage {
  return withResources((track) => {
    const paint = track(skia.Paint());
    paint.setImageFilter(track(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)));
    return renderImage(skia, getImageSize(image), (canvas) => canvas.drawImage(image, 0, 0, paint));
  });
}

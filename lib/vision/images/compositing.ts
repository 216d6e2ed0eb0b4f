import { createImageFromPixels, renderImage, type RgbaImage } from './rendering';
import { withResources } from './resources';
import { AlphaType, type SkiaApi, type SkImage } from './skia';

const ALPHA_OFFSET = 3;

function hasOpaqueBorder({ width, height, pixels }: RgbaImage): boolean {
  const isOpaque = (x: number, y: number) => pixels[(y * width + x) * 4 + ALPHA_OFFSET] === 255;
  for (let x = 0; x < width; x++) if (!isOpaque(x, 0) || !isOpaque(x, height - 1)) return false;
  for (let y = 0; y < height; y++) if (!isOpaque(0, y) || !isOpaque(width - 1, y)) return false;
  return true;
}

/**
 * Returns a flattened `page` on white, since JPEG has no transparency. A page is transparent only where it leaves
 * its photo, which shows at its border. The caller disposes the result.
 */
export function compositeOnWhite(skia: SkiaApi, page: RgbaImage): SkImage {
  if (hasOpaqueBorder(page)) return createImageFromPixels(skia, page, AlphaType.Opaque);
  return withResources((track) =>
    renderImage(skia, page, (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.drawImage(track(createImageFromPixels(skia, page)), 0, 0);
    }),
  );
}

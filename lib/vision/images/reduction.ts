import type { Size } from '../geometry/types';
import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from './skia';

/** Draws `image` scaled to `size` without aliasing. Skia uses mipmaps only when it draws a whole image. */
export function drawReducedImage(canvas: SkCanvas, image: SkImage, size: Size): void {
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
}

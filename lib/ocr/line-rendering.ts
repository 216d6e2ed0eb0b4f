import { renderPixels, type RgbaImage } from '../vision/images/rendering';
import { BlendMode, ClipOp, FilterMode, MipmapMode, type SkiaApi, type SkImage } from '../vision/images/skia';
import { getBaselineY } from './layout/baseline';
import type { Bounds, Span } from './layout/types';
import type { LineCrop } from './line-crop';

/** The narrowest strip, in heights of the line image. */
const MIN_STRIP_WIDTH = 0.25;

/** Cuts the crop into strips whose baseline lies in one pixel row, `baselineY`. */
function planStrips({ left, right, baseline, above, below, initial }: LineCrop) {
  const step = Math.ceil(MIN_STRIP_WIDTH * (above + below));
  const strips: (Span & { baselineY: number })[] = [];
  for (let x = initial?.textLeft ?? left; x < right; x += step) {
    const baselineY = Math.round(getBaselineY(baseline, x + step / 2));
    const previous = strips[strips.length - 1];
    if (previous?.baselineY === baselineY) previous.right = x + step;
    else strips.push({ left: x, right: x + step, baselineY });
  }
  return strips;
}

/**
 * Returns the straightened image of one line, dark on light, at the page's resolution. Strips move by whole
 * pixels, which Skia does by copying memory. The network's graph does the scaling.
 */
export function renderLine(skia: SkiaApi, page: SkImage, crop: LineCrop): RgbaImage {
  const size = { width: crop.right - crop.left, height: crop.above + crop.below };
  const toRect = ({ left, top, right, bottom }: Bounds) =>
    skia.XYWHRect(left, top, right - left, bottom - top);
  const paint = skia.Paint();
  paint.setBlendMode(crop.isInverted ? BlendMode.Difference : BlendMode.Src);
  try {
    return renderPixels(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      for (const { left, right, baselineY } of planStrips(crop)) {
        canvas.save();
        canvas.clipRect(
          skia.XYWHRect(left - crop.left, 0, right - left, size.height),
          ClipOp.Intersect,
          false,
        );
        canvas.drawImage(page, -crop.left, crop.above - baselineY, paint);
        canvas.restore();
      }
      if (crop.initial) {
        const { source, target } = crop.initial;
        canvas.drawImageRectOptions(
          page,
          toRect(source),
          toRect(target),
          FilterMode.Linear,
          MipmapMode.None,
          paint,
        );
      }
    });
  } finally {
    paint.dispose();
  }
}

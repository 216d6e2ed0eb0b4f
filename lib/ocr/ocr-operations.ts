import type { EngineContext } from '../vision/engine-context';
import type { ImageHandle } from '../vision/images/image-registry';
import { readScaledPixels, renderImage, type RgbaImage } from '../vision/images/rendering';
import { findLines, scaleLine } from './layout/find-lines';
import type { TextLine } from './layout/types';
import type { LineCrop } from './line-crop';
import { renderLine } from './line-rendering';

/** Layout analysis visits every pixel in JavaScript. At this size a footnote's letters are 4 to 5 px high. */
const ANALYSIS_PIXEL_COUNT = 1_000_000;

export function createOcrOperations({ skia, images }: EngineContext) {
  return {
    findTextLines(image: ImageHandle): TextLine[] {
      const scale = Math.sqrt(ANALYSIS_PIXEL_COUNT / (image.width * image.height));
      const maxSide = Math.max(image.width, image.height);
      const pixels = readScaledPixels(skia, images.get(image), scale * maxSide);
      const inverseScale = maxSide / Math.max(pixels.width, pixels.height);
      return findLines(pixels).map((line) => scaleLine(line, inverseScale));
    },

    renderTextLines: (image: ImageHandle, crops: LineCrop[]): RgbaImage[] =>
      crops.map((crop) => renderLine(skia, images.get(image), crop)),

    /** Returns a copy of `image`, rotated clockwise by 90°. */
    rotateImageClockwise(image: ImageHandle): ImageHandle {
      const rotatedImage = renderImage(skia, { width: image.height, height: image.width }, (canvas) => {
        canvas.translate(image.height, 0);
        canvas.rotate(90, 0, 0);
        canvas.drawImage(images.get(image), 0, 0);
      });
      return images.add(rotatedImage);
    },
  };
}

import type { EngineContext } from '../vision/engine-context';
import type { ImageHandle } from '../vision/images/image-registry';
import {
  createImageFromEncoded,
  drawScaledImage,
  fitSize,
  readScaledPixels,
  renderImage,
  type RgbaImage,
} from '../vision/images/rendering';
import { findLines, scaleLine } from './layout/find-lines';
import type { TextLine } from './layout/types';
import type { LineCrop } from './line-crop';
import { renderLine } from './line-rendering';
import type { ScriptShape } from './scripts';

/** Layout analysis visits every pixel in JavaScript. At this size a footnote's letters are 4 to 5 px high. */
const ANALYSIS_PIXEL_COUNT = 1_000_000;
const MAX_ROTATED_SIDE = 1800;

export function createOcrOperations({ skia, images }: EngineContext) {
  return {
    /** `bytes` is the JPEG of a finished page, which has no transparency and fits Skia's cache. */
    decodePageImage: (bytes: Uint8Array): ImageHandle => images.add(createImageFromEncoded(skia, bytes)),

    findTextLines(image: ImageHandle, scriptShape: ScriptShape): TextLine[] {
      const scale = Math.sqrt(ANALYSIS_PIXEL_COUNT / (image.width * image.height));
      const maxSide = Math.max(image.width, image.height);
      const pixels = readScaledPixels(skia, images.get(image), scale * maxSide);
      const inverseScale = maxSide / Math.max(pixels.width, pixels.height);
      return findLines(pixels, scriptShape).map((line) => scaleLine(line, inverseScale));
    },

    /** With `isUpsideDown`, each line image is rotated by 180°. */
    renderTextLines(image: ImageHandle, crops: LineCrop[], isUpsideDown: boolean): RgbaImage[] {
      const lineImages = crops.map((crop) => renderLine(skia, images.get(image), crop));
      if (isUpsideDown) lineImages.forEach(({ pixels }) => new Uint32Array(pixels.buffer).reverse());
      return lineImages;
    },

    /** Returns a copy of `image`, rotated clockwise by 90° and reduced to a size that suffices for reading. */
    rotateImageClockwise(image: ImageHandle): ImageHandle {
      const size = fitSize(image, MAX_ROTATED_SIDE);
      const rotatedImage = renderImage(skia, { width: size.height, height: size.width }, (canvas) => {
        canvas.translate(size.height, 0);
        canvas.rotate(90, 0, 0);
        drawScaledImage(skia, canvas, images.get(image), size);
      });
      return images.add(rotatedImage);
    },
  };
}

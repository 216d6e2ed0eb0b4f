import type { EngineContext } from '../vision/engine-context';
import type { ImageHandle } from '../vision/images/image-registry';
import { drawScaledImage, fitSize, renderImage, type RgbaImage } from '../vision/images/rendering';
import { findLines } from './layout/find-lines';
import { readSampleGrid } from './layout/sample-grid';
import type { TextLine } from './layout/types';
import type { LineCrop } from './line-crop';
import { renderLine } from './line-rendering';
import type { ScriptShape } from './scripts';

const MAX_ROTATED_SIDE = 1800;

export function createOcrOperations({ skia, images }: EngineContext) {
  return {
    findTextLines: (image: ImageHandle, scriptShape: ScriptShape): TextLine[] =>
      findLines(readSampleGrid(skia, images.get(image)), scriptShape),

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

import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { toAppError } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';
import type { ImageConverter } from '@/lib/platform/image-converter';
import { fitSize } from '@/lib/vision/images/rendering';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Decodes `uri` upright and scales it down. The caller releases the result. */
async function decodeImage(uri: string, maxSide: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    if (Math.max(image.width, image.height) <= maxSide) return image;
    const size = fitSize(image, maxSide);
    image.release();
    return await context.resize(size).renderAsync();
  } catch (error) {
    throw toAppError(error, 'imageUnreadable');
  } finally {
    context.release();
  }
}

export function createDeviceImageConverter(fileStore: FileStore): ImageConverter {
  return {
    async convert(sourcePath, outputPath, { maxSide, quality, format }) {
      const image = await decodeImage(fileStore.getUri(sourcePath), maxSide);
      try {
        const { uri, width, height } = await image.saveAsync({
          format: SAVE_FORMATS[format],
          compress: quality,
        });
        await fileStore.importFile(uri, outputPath);
        return { width, height };
      } finally {
        image.release();
      }
    },
  };
}

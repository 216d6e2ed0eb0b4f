import { toAppError } from '@/lib/errors';
import { detectImageFormat } from '@/lib/features/import/image-format';
import type { FileStore } from '@/lib/platform/file-store';
import type { ImageConverter } from '@/lib/platform/image-converter';
import type { VisionRuntime } from '@/lib/platform/vision-runtime';

/** Skia has no HEIC decoder, so `transcodeHeic` returns the image in a format that Skia reads. */
export function createSkiaImageConverter(
  fileStore: FileStore,
  vision: VisionRuntime,
  transcodeHeic: (bytes: Uint8Array) => Promise<Uint8Array>,
): ImageConverter {
  async function decodeImage(bytes: Uint8Array) {
    try {
      const isHeic = detectImageFormat(bytes) === 'heif';
      return await vision.run('decodeImage', isHeic ? await transcodeHeic(bytes) : bytes);
    } catch (error) {
      throw toAppError(error, 'imageUnreadable');
    }
  }

  return {
    async convert(sourcePath, outputPath, options) {
      const image = await decodeImage(await fileStore.read(sourcePath));
      try {
        const { bytes, width, height } = await vision.run('encodeImage', image, options);
        await fileStore.write(outputPath, bytes);
        return { width, height };
      } finally {
        await vision.run('releaseImage', image);
      }
    },
  };
}

import { PREVIEW_FRAME_SIZE } from '@/lib/platform/scanner-camera';
import { createVisionRuntime, type VisionRuntime } from '@/lib/platform/vision-runtime';
import type { ImageHandle } from '@/lib/vision/images/image-registry';
import type { RgbaImage } from '@/lib/vision/images/rendering';

/**
 * A phone decodes a photo once, because its camera delivers the preview frames. The runner has only the photo,
 * so it decodes it for the frame, and hands that same image to the page queue.
 */
export interface PhotoDecoder {
  readPreviewFrame(photoBytes: Buffer): Promise<RgbaImage>;
  /** The runtime for the page queue. */
  pageVision: VisionRuntime;
}

export function createPhotoDecoder(vision: VisionRuntime): PhotoDecoder {
  let unclaimedPhoto: { bytes: Buffer; image: ImageHandle } | null = null;

  async function decodeImage(bytes: Uint8Array): Promise<ImageHandle> {
    if (!unclaimedPhoto?.bytes.equals(bytes)) return vision.run('decodeImage', bytes);
    const { image } = unclaimedPhoto;
    unclaimedPhoto = null;
    return image;
  }

  return {
    async readPreviewFrame(bytes) {
      if (unclaimedPhoto) await vision.run('releaseImage', unclaimedPhoto.image);
      unclaimedPhoto = { bytes, image: await vision.run('decodeImage', bytes) };
      return vision.run('readPixels', unclaimedPhoto.image, PREVIEW_FRAME_SIZE.height);
    },

    pageVision: createVisionRuntime(async (name, operationArguments) => ({
      status: 'succeeded',
      value: await (name === 'decodeImage'
        ? decodeImage(operationArguments[0] as Uint8Array)
        : Reflect.apply(vision.run, vision, [name, ...operationArguments])),
    })),
  };
}

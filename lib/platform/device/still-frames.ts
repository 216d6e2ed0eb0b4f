import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { AppError } from '@/lib/errors';
import { type CameraPhoto, PREVIEW_FRAME_SIZE } from '@/lib/platform/scanner-camera';
import { readScaledPixels } from '@/lib/vision/images/rendering';

async function saveFrameSizedCopy({ uri, quarterTurns }: CameraPhoto): Promise<File> {
  const { width, height } = PREVIEW_FRAME_SIZE;
  const context = ImageManipulator.manipulate(uri)
    .resize(quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width })
    .rotate(-90 * quarterTurns);
  try {
    const image = await context.renderAsync();
    const copy = await image.saveAsync().finally(() => image.release());
    return new File(copy.uri);
  } finally {
    context.release();
  }
}

/** Converts `photo` to the pixels of a preview frame, and deletes its file. */
export async function convertPhotoToFramePixels(photo: CameraPhoto): Promise<Uint8Array> {
  const copy = await saveFrameSizedCopy(photo).finally(() => new File(photo.uri).delete());
  const bytes = await copy.bytes().finally(() => copy.delete());
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('imageUnreadable', `Cannot decode a still of byteLength=${bytes.length}`);
  try {
    return readScaledPixels(Skia, image, PREVIEW_FRAME_SIZE.height).pixels;
  } finally {
    image.dispose();
  }
}

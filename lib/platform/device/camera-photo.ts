import type { CameraView } from 'expo-camera';

import type { CameraPhoto } from '@/lib/platform/scanner-camera';
import type { QuarterTurns } from '@/lib/vision/geometry/types';

const PHOTO_QUALITY = 0.85;

/** The back camera's sensor is mounted so that a photo taken in portrait has EXIF orientation 6. */
const QUARTER_TURNS_BY_EXIF_ORIENTATION: Record<number, QuarterTurns | undefined> = { 6: 0, 3: 1, 8: 2 };

/** Takes a silent photo. The system rotates it by how the phone is held, unlike the preview. */
export async function takeCameraPhoto(cameraView: CameraView): Promise<CameraPhoto> {
  const picture = await cameraView.takePictureAsync({
    quality: PHOTO_QUALITY,
    exif: true,
    shutterSound: false,
  });
  // Some Android cameras rotate the pixels and leave the orientation at 1.
  const untaggedQuarterTurns = picture.height > picture.width ? 0 : 3;
  return {
    uri: picture.uri,
    quarterTurns: QUARTER_TURNS_BY_EXIF_ORIENTATION[picture.exif?.Orientation] ?? untaggedQuarterTurns,
  };
}

import type { Size } from '@/lib/vision/geometry/types';

export interface ConversionOptions {
  /** The limit in pixels for the longer side. A smaller image is not enlarged. */
  maxSide: number;
  /** From 0 to 1. */
  quality: number;
  /** Choose `png` for a source that may have transparency: JPEG output has no background on Android. */
  format: 'jpeg' | 'png';
}

/** Decodes any image format that the phone can, applies EXIF orientation, scales down and re-encodes. */
export interface ImageConverter {
  /** Both paths are FileStore paths. Rejects with `imageUnreadable` when the source cannot be decoded. */
  convert(sourcePath: string, outputPath: string, options: ConversionOptions): Promise<Size>;
}

import { AppError } from '@/lib/errors';
import type { Size } from '@/lib/vision/geometry/types';

const START_OF_IMAGE = 0xffd8;
/** The frame types that PDF's DCTDecode filter reads: baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_LENGTH = 10;
const COLOR_SPACES: Record<number, string | undefined> = { 1: 'DeviceGray', 3: 'DeviceRGB' };

export interface JpegHeader extends Size {
  colorSpace: string;
}

export function readJpegHeader(jpeg: Uint8Array): JpegHeader {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  if (jpeg.length > FRAME_HEADER_LENGTH && view.getUint16(0) === START_OF_IMAGE) {
    for (
      let offset = 2;
      offset + FRAME_HEADER_LENGTH <= jpeg.length;
      offset += 2 + view.getUint16(offset + 2)
    ) {
      const colorSpace = COLOR_SPACES[view.getUint8(offset + 9)];
      if (START_OF_FRAME_MARKERS.includes(view.getUint16(offset)) && colorSpace) {
        return { height: view.getUint16(offset + 5), width: view.getUint16(offset + 7), colorSpace };
      }
    }
  }
  throw new AppError('imageUnreadable', `jpeg of byteLength=${jpeg.length} has no gray or RGB frame header`);
}

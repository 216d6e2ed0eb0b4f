import type { FileStore } from '@/lib/platform/file-store';
import type { ImageConverter } from '@/lib/platform/image-converter';
import type { VisionRuntime } from '@/lib/platform/vision-runtime';

import { createSkiaImageConverter } from '../common/skia-image-converter';
import { loadCanvas, loadHeicDecoder } from './lazy-packages';

async function transcodeHeic(bytes: Uint8Array): Promise<Uint8Array> {
  const { createCanvas, ImageData } = loadCanvas();
  const decodeHeic = loadHeicDecoder();
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0);
  return canvas.encode('jpeg', 100);
}

export function createNodeImageConverter(fileStore: FileStore, vision: VisionRuntime): ImageConverter {
  return createSkiaImageConverter(fileStore, vision, transcodeHeic);
}

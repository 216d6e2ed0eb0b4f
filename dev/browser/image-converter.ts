import { wrap } from 'comlink';

import type { FileStore } from '@/lib/platform/file-store';
import type { ImageConverter } from '@/lib/platform/image-converter';
import type { VisionRuntime } from '@/lib/platform/vision-runtime';

import { createSkiaImageConverter } from '../common/skia-image-converter';
import type { HeicTranscoder } from './workers/heic';

/** Each image gets its own worker, because a WebAssembly heap never shrinks. */
async function transcodeHeic(bytes: Uint8Array): Promise<Uint8Array> {
  const worker = new Worker('/workers/heic.js', { type: 'module' });
  try {
    return await wrap<HeicTranscoder>(worker)(bytes);
  } finally {
    worker.terminate();
  }
}

export function createBrowserImageConverter(fileStore: FileStore, vision: VisionRuntime): ImageConverter {
  return createSkiaImageConverter(fileStore, vision, transcodeHeic);
}

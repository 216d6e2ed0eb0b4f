import { createVisionRuntime, type VisionRuntime } from '@/lib/platform/vision-runtime';
import { createVisionEngine } from '@/lib/vision/engine';
import type { SkiaApi } from '@/lib/vision/images/skia';

/** Runs a new vision engine on the calling thread. */
export function createNodeVisionRuntime(skia: SkiaApi): VisionRuntime {
  const engine = createVisionEngine(skia);
  return createVisionRuntime(async (name, operationArguments) => engine.execute(name, operationArguments));
}

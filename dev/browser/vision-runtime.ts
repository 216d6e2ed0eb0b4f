import { wrap } from 'comlink';

import { createVisionRuntime, type VisionRuntime } from '@/lib/platform/vision-runtime';
import type { VisionEngine } from '@/lib/vision/engine';

/** Runs a new vision engine in a Web Worker. */
export function createBrowserVisionRuntime(): VisionRuntime {
  const engine = wrap<VisionEngine>(new Worker('/workers/vision.js', { type: 'module' }));
  return createVisionRuntime((name, operationArguments) => engine.execute(name, operationArguments));
}

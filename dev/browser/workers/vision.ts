import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { expose } from 'comlink';

import { createVisionEngine, type VisionEngine } from '@/lib/vision/engine';
import type { SkiaApi } from '@/lib/vision/images/skia';

const pendingEngine = CanvasKitInit({ locateFile: (fileName) => `/vendor/canvaskit/${fileName}` }).then(
  // Each of the package's builds declares its own copy of the same types.
  (canvasKit) => createVisionEngine(JsiSkApi(canvasKit) as unknown as SkiaApi),
);

expose({
  execute: async (...call: Parameters<VisionEngine['execute']>) => (await pendingEngine).execute(...call),
});

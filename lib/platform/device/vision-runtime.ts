import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { OperationName, OperationResult, VisionEngine } from '@/lib/vision/engine';
import type { SkiaApi } from '@/lib/vision/images/skia';

import { createVisionRuntime, type VisionRuntime } from '../vision-runtime';
import { loadVisionModule } from './generated/vision-worklet';

declare global {
  /** Exists on a vision worklet runtime, after `installEngine`. */
  var visionEngine: VisionEngine;
}

function installEngine(skia: SkiaApi): void {
  'worklet';
  // All runtimes share Skia's factories. A runtime's first read of a method writes to a cache that has no lock,
  // so every factory method that the engine calls is read here first.
  void [
    skia.ColorFilter.MakeMatrix,
    skia.Data.fromBytes,
    skia.Image.MakeImage,
    skia.Image.MakeImageFromEncoded,
    skia.ImageFilter.MakeBlur,
    skia.PathBuilder.Make,
    skia.Shader.MakeBlend,
    skia.Surface.Make,
  ];
  globalThis.visionEngine = loadVisionModule().createVisionEngine(skia);
}

function executeOperation(name: OperationName, operationArguments: unknown[]): OperationResult {
  'worklet';
  return globalThis.visionEngine.execute(name, operationArguments);
}

/** Starts a vision engine on a new background thread. Calls must not overlap: see `installEngine`. */
export async function startDeviceVisionRuntime(threadName: string): Promise<VisionRuntime> {
  const runtime = createWorkletRuntime({ name: threadName });
  await runOnRuntimeAsync(runtime, installEngine, Skia);
  return createVisionRuntime((name, operationArguments) =>
    runOnRuntimeAsync(runtime, executeOperation, name, operationArguments),
  );
}

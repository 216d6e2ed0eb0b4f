import { createVisionRuntime, type VisionRuntime } from '@/lib/platform/vision-runtime';
import { createVisionEngine, type OperationResult } from '@/lib/vision/engine';
import type { SkiaApi } from '@/lib/vision/images/skia';

import type { EngineCall, ReplayedCall, ReplayInput } from './replay-entry';
import { runInHermes } from './run-in-hermes';
import { createRecordingSkia, type SkiaLogEntry } from './skia-log';

/** Photos and frames are larger than this. The engine only hands them to Skia, so zeros can replace them. */
const MAX_RECORDED_ARGUMENT_BYTE_COUNT = 200_000;

export interface EngineRecording {
  /** A real vision runtime that records every call. */
  vision: VisionRuntime;
  /** What each call returned in Node. */
  results: OperationResult[];
  /** Repeats the calls in the Hermes VM. Their durations cover all TypeScript and none of Skia's work. */
  replayInHermes(workletCode?: string): ReplayedCall[];
}

function copyArgument(value: unknown): unknown {
  if (value instanceof Uint8Array && value.length > MAX_RECORDED_ARGUMENT_BYTE_COUNT)
    return new Uint8Array(value.length);
  if (value?.constructor !== Object) return structuredClone(value);
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyArgument(item)]));
}

export function createEngineRecording(skia: SkiaApi): EngineRecording {
  const calls: EngineCall[] = [];
  const results: OperationResult[] = [];
  const skiaLog: SkiaLogEntry[] = [];
  const engine = createVisionEngine(createRecordingSkia(skia, skiaLog));
  return {
    results,
    vision: createVisionRuntime(async (name, operationArguments) => {
      calls.push({ name, operationArguments: operationArguments.map(copyArgument) });
      const result = engine.execute(name, operationArguments);
      results.push(structuredClone(result));
      return result;
    }),
    replayInHermes(workletCode) {
      const input: ReplayInput = { calls, skiaLog, workletCode: workletCode ?? null };
      const replayedCalls = runInHermes<ReplayedCall[]>(require.resolve('./replay-entry'), input);
      const divergedCall = replayedCalls.find(({ result }, index) => result.status !== results[index].status);
      if (divergedCall)
        throw new Error(`Hermes diverged from Node: ${JSON.stringify(divergedCall).slice(0, 500)}`);
      return replayedCalls;
    },
  };
}

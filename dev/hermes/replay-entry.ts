// Runs in the Hermes VM: repeats recorded engine calls against recorded Skia answers.
import { createVisionEngine, type OperationName, type OperationResult } from '@/lib/vision/engine';

import { createReplayingSkia, type SkiaLogEntry } from './skia-log';

export interface EngineCall {
  name: OperationName;
  operationArguments: unknown[];
}

export interface ReplayInput {
  calls: EngineCall[];
  skiaLog: SkiaLogEntry[];
  /** The phone's worklet, as the source text that a worklet runtime evaluates. Null uses the modules. */
  workletCode: string | null;
}

export interface ReplayedCall {
  name: OperationName;
  durationMs: number;
  result: OperationResult;
}

export function run({ calls, skiaLog, workletCode }: ReplayInput): ReplayedCall[] {
  const createEngine: typeof createVisionEngine = workletCode
    ? new Function(`return ${workletCode}`)().call({ __closure: {} }).createVisionEngine
    : createVisionEngine;
  const engine = createEngine(createReplayingSkia(skiaLog));
  return calls.map(({ name, operationArguments }) => {
    const startMs = Date.now();
    const result = engine.execute(name, operationArguments);
    return { name, durationMs: Date.now() - startMs, result };
  });
}

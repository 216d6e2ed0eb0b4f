import { expose, proxy } from 'comlink';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import type { OcrLanguage } from '@/lib/ocr/languages';
import { createInferenceRuntime } from '@/lib/platform/inference-runtime';

env.wasm.wasmPaths = new URL('/vendor/ort/', location.href).href;
env.wasm.numThreads = 1;

function createWorkerRuntime(getModelUri: (language: OcrLanguage) => Promise<string>) {
  return proxy(createInferenceRuntime({ InferenceSession, Tensor }, getModelUri));
}

export type CreateWorkerRuntime = typeof createWorkerRuntime;

expose(createWorkerRuntime);

import { proxy, wrap } from 'comlink';

import { toAppError } from '@/lib/errors';
import type { OcrLanguage } from '@/lib/ocr/languages';
import { getOcrModelAsset } from '@/lib/platform/device/ocr-model-assets';
import type { InferenceRuntime } from '@/lib/platform/inference-runtime';

import type { CreateWorkerRuntime } from './workers/inference';

async function getModelUri(language: OcrLanguage): Promise<string> {
  return new URL(getOcrModelAsset(language).uri, location.href).href;
}

/** Runs ONNX Runtime's WebAssembly build in a Web Worker. */
export function createBrowserInferenceRuntime(): InferenceRuntime {
  const createWorkerRuntime = wrap<CreateWorkerRuntime>(
    new Worker('/workers/inference.js', { type: 'module' }),
  );
  const workerRuntime = createWorkerRuntime(proxy(getModelUri));
  return {
    async runNetwork(language, lineImages) {
      try {
        return await (await workerRuntime).runNetwork(language, lineImages);
      } catch (error) {
        // An error loses its code on the way out of the worker.
        throw toAppError(error, 'recognitionFailed');
      }
    },
  };
}

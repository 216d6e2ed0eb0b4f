import path from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { createInferenceRuntime, type InferenceRuntime } from '@/lib/platform/inference-runtime';

const MODEL_DIRECTORY = path.join(__dirname, '../../assets/ocr');

export function createNodeInferenceRuntime(): InferenceRuntime {
  return createInferenceRuntime({ InferenceSession, Tensor }, async (language) =>
    path.join(MODEL_DIRECTORY, `${language}.onnx`),
  );
}

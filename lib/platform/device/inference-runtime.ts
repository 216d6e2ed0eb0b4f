import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { AppError } from '@/lib/errors';
import type { OcrLanguage } from '@/lib/ocr/languages';

import { createInferenceRuntime, type InferenceRuntime } from '../inference-runtime';
import { getOcrModelAsset } from './ocr-model-assets';

/** In a release build `downloadAsync` uses no network: it locates or copies the file in the app's bundle. */
async function getModelUri(language: OcrLanguage): Promise<string> {
  const { localUri } = await getOcrModelAsset(language).downloadAsync();
  if (!localUri) throw new AppError('recognitionFailed', `The model of language=${language} has no localUri`);
  return localUri;
}

export function createDeviceInferenceRuntime(): InferenceRuntime {
  return createInferenceRuntime({ InferenceSession, Tensor }, getModelUri);
}

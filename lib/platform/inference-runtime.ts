import { Mutex } from 'async-mutex';
import type { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { toAppError } from '@/lib/errors';
import type { OcrLanguage } from '@/lib/ocr/languages';
import { NETWORK_BATCH_SIZE, type NetworkOutput } from '@/lib/ocr/network';
import type { RgbaImage } from '@/lib/vision/images/rendering';

/** Runs the bundled OCR networks. */
export interface InferenceRuntime {
  /**
   * Returns one output for each image of a dark line of text on light paper. Calls may overlap: they run
   * one at a time. Each image's `pixels` must own its whole buffer, as the phone ignores a view's offset.
   */
  runNetwork(language: OcrLanguage, lineImages: RgbaImage[]): Promise<NetworkOutput[]>;
}

/** The part of ONNX Runtime's API that its React Native, web and Node packages share. */
interface OnnxRuntime {
  InferenceSession: typeof InferenceSession;
  Tensor: typeof Tensor;
}

/** The networks are too small to gain from a thread pool, whose idle threads spin. */
const SESSION_OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1 };

/** Fills the inputs of a batch that has too few lines. */
const FILLER_IMAGE: RgbaImage = { width: 1, height: 1, pixels: new Uint8Array(4) };

/** Returns the indexes of each batch's lines. They are of similar length, as a batch takes as long as its longest. */
function groupIntoBatches(lineImages: RgbaImage[]): number[][] {
  const aspectRatios = lineImages.map(({ width, height }) => width / height);
  const sortedIndexes = [...aspectRatios.keys()].sort((a, b) => aspectRatios[b] - aspectRatios[a]);
  const batches: number[][] = [];
  while (sortedIndexes.length > 0) batches.push(sortedIndexes.splice(0, NETWORK_BATCH_SIZE));
  return batches;
}

/** Builds an InferenceRuntime that keeps one language's model loaded. `getModelUri` locates its file. */
export function createInferenceRuntime(
  onnxRuntime: OnnxRuntime,
  getModelUri: (language: OcrLanguage) => Promise<string>,
): InferenceRuntime {
  const mutex = new Mutex();
  let loadedModel: { language: OcrLanguage; session: InferenceSession } | null = null;

  async function loadSession(language: OcrLanguage): Promise<InferenceSession> {
    if (loadedModel?.language === language) return loadedModel.session;
    const previousSession = loadedModel?.session;
    loadedModel = null;
    await previousSession?.release();
    const session = await onnxRuntime.InferenceSession.create(await getModelUri(language), SESSION_OPTIONS);
    loadedModel = { language, session };
    return session;
  }

  async function runBatch(session: InferenceSession, batch: RgbaImage[]): Promise<NetworkOutput[]> {
    const inputs: Record<string, Tensor> = {};
    for (let batchIndex = 0; batchIndex < NETWORK_BATCH_SIZE; batchIndex++) {
      const { width, height, pixels } = batch[batchIndex] ?? FILLER_IMAGE;
      inputs[`pixels${batchIndex}`] = new onnxRuntime.Tensor('uint8', pixels, [height, width, 4]);
    }
    const outputs = await session.run(inputs);
    return batch.map((_, batchIndex) => ({
      codes: outputs[`codes${batchIndex}`].data as Int32Array,
      probabilities: outputs[`probabilities${batchIndex}`].data as Float32Array,
    }));
  }

  return {
    runNetwork: (language, lineImages) =>
      mutex.runExclusive(async () => {
        try {
          const session = await loadSession(language);
          const outputs: NetworkOutput[] = [];
          for (const indexes of groupIntoBatches(lineImages)) {
            const batchOutputs = await runBatch(
              session,
              indexes.map((index) => lineImages[index]),
            );
            indexes.forEach((index, batchIndex) => (outputs[index] = batchOutputs[batchIndex]));
          }
          return outputs;
        } catch (error) {
          throw toAppError(error, 'recognitionFailed');
        }
      }),
  };
}

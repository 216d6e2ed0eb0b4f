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
  const lengths = lineImages.map(({ width, height }) => width / height);
  const sortedIndexes = [...lengths.keys()].sort((a, b) => lengths[b] - lengths[a]);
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
    for (let line = 0; line < NETWORK_BATCH_SIZE; line++) {
      const { width, height, pixels } = batch[line] ?? FILLER_IMAGE;
      inputs[`pixels${line}`] = new onnxRuntime.Tensor('uint8', pixels, [height, width, 4]);
    }
    const outputs = await session.run(inputs);
    return batch.map((_, line) => ({
      codes: outputs[`codes${line}`].data as Int32Array,
      probabilities: outputs[`probabilities${line}`].data as Float32Array,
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
            indexes.forEach((index, line) => (outputs[index] = batchOutputs[line]));
          }
          return outputs;
        } catch (error) {
          throw toAppError(error, 'recognitionFailed');
        }
      }),
  };
}

import { Mutex } from 'async-mutex';
import type { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { toAppError } from '@/lib/errors';
import type { OcrLanguage } from '@/lib/ocr/languages';
import type { NetworkOutput } from '@/lib/ocr/network';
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

  async function runSession(session: InferenceSession, image: RgbaImage): Promise<NetworkOutput> {
    const pixels = new onnxRuntime.Tensor('uint8', image.pixels, [image.height, image.width, 4]);
    const { codes, probabilities } = await session.run({ pixels });
    return { codes: codes.data as Int32Array, probabilities: probabilities.data as Float32Array };
  }

  return {
    runNetwork: (language, lineImages) =>
      mutex.runExclusive(async () => {
        try {
          const session = await loadSession(language);
          const outputs: NetworkOutput[] = [];
          for (const image of lineImages) outputs.push(await runSession(session, image));
          return outputs;
        } catch (error) {
          throw toAppError(error, 'recognitionFailed');
        }
      }),
  };
}

import { createTextRecognizer } from '@/lib/features/processing/text-recognizer';
import { joinBlockText } from '@/lib/ocr/types';

import { createNodeInferenceRuntime } from '../node/inference-runtime';
import { loadSkia } from '../node/skia';
import { createNodeVisionRuntime } from '../node/vision-runtime';

/** The real recognizer, taking encoded images in place of stored files. */
export async function createRecognizerFixture() {
  const pageVision = createNodeVisionRuntime(await loadSkia());
  const inference = createNodeInferenceRuntime();
  const createRecognizer = (bytes) =>
    createTextRecognizer({ pageVision, inference, fileStore: { read: async () => bytes } });
  return {
    async recognize(bytes, language = 'en') {
      const result = await createRecognizer(bytes).recognize('page', language);
      return { ...result, lines: result.blocks.map(({ text }) => text), text: joinBlockText(result.blocks) };
    },
    async detectOrientation(bytes, language = 'en', candidates = [0, 1, 2, 3]) {
      const image = await pageVision.run('decodeImage', bytes);
      const quarterTurns = await createRecognizer(bytes).detectOrientation(image, language, candidates);
      await pageVision.run('releaseImage', image);
      return quarterTurns;
    },
  };
}

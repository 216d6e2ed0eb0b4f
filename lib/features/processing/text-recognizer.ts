import alphabets from '@/assets/ocr/alphabets.json';
import { computeMeanProbability } from '@/lib/ocr/confidence';
import { decodeCharacters } from '@/lib/ocr/ctc-decoding';
import { resolveOcrLanguage, type OcrLanguage } from '@/lib/ocr/languages';
import type { TextLine } from '@/lib/ocr/layout/types';
import { measureBodyXHeight, planLineCrop } from '@/lib/ocr/line-crop';
import { isPrintedLine, isTextCandidate } from '@/lib/ocr/line-filter';
import { assemblePage } from '@/lib/ocr/page-assembly';
import { buildWords, type ReadLine } from '@/lib/ocr/words';
import type { PlatformAdapters } from '@/lib/platform/platform';
import type { QuarterTurns } from '@/lib/vision/geometry/types';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

import type { OrientationDetector, TextRecognizer } from './types';

export function createTextRecognizer({
  fileStore,
  pageVision,
  inference,
}: Pick<PlatformAdapters, 'fileStore' | 'pageVision' | 'inference'>): TextRecognizer & OrientationDetector {
  async function readLines(
    image: ImageHandle,
    lines: TextLine[],
    language: OcrLanguage,
    isFlipped = false,
  ): Promise<ReadLine[]> {
    const bodyXHeight = measureBodyXHeight(lines);
    const crops = lines.map((line) => planLineCrop(line, language, bodyXHeight));
    const lineImages = await pageVision.run('renderTextLines', image, crops);
    if (isFlipped) lineImages.forEach(({ pixels }) => new Uint32Array(pixels.buffer).reverse());
    const outputs = await inference.runNetwork(language, lineImages);
    return lines.map((line, index) => ({
      ...line,
      words: buildWords(decodeCharacters(outputs[index], alphabets[language]), line, crops[index]),
    }));
  }

  return {
    async recognize(imagePath, language) {
      const image = await pageVision.run('decodeImage', await fileStore.read(imagePath));
      try {
        const lines = await pageVision.run('findTextLines', image);
        const bodyXHeight = measureBodyXHeight(lines);
        const candidates = lines.filter((line) => isTextCandidate(line, bodyXHeight));
        return assemblePage(await readLines(image, candidates, resolveOcrLanguage(language)), image);
      } finally {
        await pageVision.run('releaseImage', image);
      }
    },

    async detectOrientation(image, language, candidates) {
      const scores: { turns: QuarterTurns; score: number }[] = [];
      for (const turns of candidates) {
        const view = turns % 2 ? await pageVision.run('rotateImageClockwise', image) : image;
        const lines = (await pageVision.run('findTextLines', view)).filter(isPrintedLine).slice(0, 3);
        scores.push({
          turns,
          score: computeMeanProbability(
            await readLines(view, lines, resolveOcrLanguage(language), turns >= 2),
          ),
        });
        if (view !== image) await pageVision.run('releaseImage', view);
      }
      scores.sort((a, b) => b.score - a.score);
      return scores[0].score > 0.7 ? scores[0].turns : null;
    },
  };
}

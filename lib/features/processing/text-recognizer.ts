import { resolveOcrLanguage, type OcrLanguage } from '@/lib/ocr/languages';
import { measureBodyXHeight } from '@/lib/ocr/line-crop';
import { isTextCandidate, selectLowConfidenceLines } from '@/lib/ocr/line-filter';
import { assemblePage } from '@/lib/ocr/page-assembly';
import { getScriptShape } from '@/lib/ocr/scripts';
import type { RecognizedLine } from '@/lib/ocr/words';
import type { FileStore } from '@/lib/platform/file-store';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

import { readLines, type OcrAdapters } from './line-reader';
import { detectOrientation } from './orientation-detector';
import type { OrientationDetector, TextRecognizer } from './types';

export function createTextRecognizer(
  adapters: OcrAdapters & { fileStore: Pick<FileStore, 'read'> },
): TextRecognizer & OrientationDetector {
  const { fileStore, pageVision } = adapters;

  async function readPage(image: ImageHandle, language: OcrLanguage): Promise<RecognizedLine[]> {
    const foundLines = await pageVision.run('findTextLines', image, getScriptShape(language));
    const bodyXHeight = measureBodyXHeight(foundLines);
    const candidates = foundLines.filter((line) => isTextCandidate(line, bodyXHeight));
    const lines = await readLines(adapters, image, candidates, { language, bodyXHeight });

    const lowConfidenceLines = selectLowConfidenceLines(lines);
    const rereadLines = await readLines(adapters, image, lowConfidenceLines, {
      language,
      bodyXHeight,
      framing: 'tight',
    });
    return lines.map((line) => {
      const rereadLine: RecognizedLine | undefined = rereadLines[lowConfidenceLines.indexOf(line)];
      return rereadLine && rereadLine.confidence > line.confidence ? rereadLine : line;
    });
  }

  return {
    async recognize(imagePath, languageTag) {
      const image = await pageVision.run('decodeImage', await fileStore.read(imagePath));
      try {
        return assemblePage(await readPage(image, resolveOcrLanguage(languageTag)), image);
      } finally {
        await pageVision.run('releaseImage', image);
      }
    },

    detectOrientation: (image, languageTag, candidates) =>
      detectOrientation(adapters, image, resolveOcrLanguage(languageTag), candidates),
  };
}

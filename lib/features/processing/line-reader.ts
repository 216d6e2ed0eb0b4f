import alphabets from '@/assets/ocr/alphabets.json';
import { decodeCharacters } from '@/lib/ocr/ctc-decoding';
import type { OcrLanguage } from '@/lib/ocr/languages';
import type { TextLine } from '@/lib/ocr/layout/types';
import { measureBodyXHeight, planLineCrop, type Framing } from '@/lib/ocr/line-crop';
import { getScriptShape } from '@/lib/ocr/scripts';
import { buildRecognizedLine, type RecognizedLine } from '@/lib/ocr/words';
import type { PlatformAdapters } from '@/lib/platform/platform';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

export type OcrAdapters = Pick<PlatformAdapters, 'pageVision' | 'inference'>;

interface ReadOptions {
  language: OcrLanguage;
  bodyXHeight?: number;
  framing?: Framing;
  /** Rotates each line by 180° before it is read. */
  isUpsideDown?: boolean;
}

/** Crops `lines` from `image`, runs the network on them and decodes their words. */
export async function readLines(
  { pageVision, inference }: OcrAdapters,
  image: ImageHandle,
  lines: TextLine[],
  {
    language,
    bodyXHeight = measureBodyXHeight(lines),
    framing = 'normal',
    isUpsideDown = false,
  }: ReadOptions,
): Promise<RecognizedLine[]> {
  if (lines.length === 0) return [];
  const crops = lines.map((line) => planLineCrop(line, getScriptShape(language), bodyXHeight, framing));
  const lineImages = await pageVision.run('renderTextLines', image, crops, isUpsideDown);
  const outputs = await inference.runNetwork(language, lineImages);
  return lines.map((line, index) => {
    const characters = decodeCharacters(outputs[index], alphabets[language]);
    return buildRecognizedLine(characters, line, crops[index], language);
  });
}

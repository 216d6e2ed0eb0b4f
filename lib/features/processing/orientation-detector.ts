import { computeMeanProbability } from '@/lib/ocr/confidence';
import type { OcrLanguage } from '@/lib/ocr/languages';
import type { TextLine } from '@/lib/ocr/layout/types';
import { selectOrientationSamples } from '@/lib/ocr/orientation';
import { getScriptShape } from '@/lib/ocr/scripts';
import { countCharacters } from '@/lib/ocr/words';
import type { QuarterTurns } from '@/lib/vision/geometry/types';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

import { readLines, type OcrAdapters } from './line-reader';

/** One language for each of the commonest scripts, for a book whose language setting is wrong. */
const FALLBACK_LANGUAGES: OcrLanguage[] = ['en', 'ru', 'zh-Hans'];

/** Limits on the mean character probability, and on its lead over the opposite direction. */
const CERTAIN = { probability: 0.92, lead: 0.06 };
const PLAUSIBLE = { probability: 0.8, lead: 0.08 };
const MIN_CHARACTER_COUNT = 8;

/** The page after `quarterTurns` (0 or 1), with a few of the lines that are horizontal in it. */
interface View {
  image: ImageHandle;
  quarterTurns: QuarterTurns;
  samples: TextLine[];
}

interface Estimate {
  quarterTurns: QuarterTurns;
  probability: number;
  lead: number;
}

async function estimateOrientation(
  adapters: OcrAdapters,
  view: View,
  language: OcrLanguage,
): Promise<Estimate> {
  const measureProbability = async (isUpsideDown: boolean) => {
    const lines = await readLines(adapters, view.image, view.samples, { language, isUpsideDown });
    return countCharacters(lines.flatMap(({ words }) => words)) >= MIN_CHARACTER_COUNT
      ? computeMeanProbability(lines)
      : 0;
  };
  const upright = await measureProbability(false);
  const upsideDown = await measureProbability(true);
  return {
    quarterTurns: (view.quarterTurns + (upsideDown > upright ? 2 : 0)) as QuarterTurns,
    probability: Math.max(upright, upsideDown),
    lead: Math.abs(upright - upsideDown),
  };
}

function meetsLimits({ probability, lead }: Estimate, limits: typeof CERTAIN): boolean {
  return probability >= limits.probability && lead >= limits.lead;
}

/** Reads a few lines both ways up. It looks sideways, then tries other scripts, only while it is uncertain. */
export async function detectOrientation(
  adapters: OcrAdapters,
  image: ImageHandle,
  bookLanguage: OcrLanguage,
  candidates: QuarterTurns[],
): Promise<QuarterTurns | null> {
  const { pageVision } = adapters;
  const axes = ([0, 1] as const).filter((axis) => candidates.some((candidate) => candidate % 2 === axis));
  const views: View[] = [];
  let rotatedImage: ImageHandle | null = null;

  async function createView(quarterTurns: QuarterTurns): Promise<View> {
    if (quarterTurns === 1) rotatedImage = await pageVision.run('rotateImageClockwise', image);
    const viewImage = rotatedImage ?? image;
    const lines = await pageVision.run('findTextLines', viewImage, getScriptShape(bookLanguage));
    return { image: viewImage, quarterTurns, samples: selectOrientationSamples(lines, viewImage.height) };
  }

  try {
    const estimates: Estimate[] = [];
    for (const language of new Set([bookLanguage, ...FALLBACK_LANGUAGES])) {
      for (const axis of axes) {
        views[axis] ??= await createView(axis);
        const estimate = await estimateOrientation(adapters, views[axis], language);
        if (!candidates.includes(estimate.quarterTurns)) continue;
        if (meetsLimits(estimate, CERTAIN)) return estimate.quarterTurns;
        if (meetsLimits(estimate, PLAUSIBLE)) estimates.push(estimate);
      }
    }
    return estimates.sort((a, b) => b.probability - a.probability)[0]?.quarterTurns ?? null;
  } finally {
    if (rotatedImage) await pageVision.run('releaseImage', rotatedImage);
  }
}

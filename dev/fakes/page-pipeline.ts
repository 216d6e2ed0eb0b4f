import { AppError } from '@/lib/errors';
import type { PageProcessor, TextRecognizer } from '@/lib/features/processing/types';
import type { RecognizedBlock } from '@/lib/ocr/types';
import type { FileStore } from '@/lib/platform/file-store';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';

const TEXT_LEFT = 0.1;
const TEXT_TOP = 0.08;
const CHARACTER_WIDTH = 0.012;
const LINE_PITCH = 0.025;
const LINE_HEIGHT = 0.018;

/** Lays `text` out as monospaced lines. A blank line starts a paragraph. */
export function createTextBlocks(text: string): RecognizedBlock[] {
  const lines = text.split('\n');
  return lines
    .map((line, index) => ({ line, startsParagraph: index > 0 && lines[index - 1] === '' }))
    .filter(({ line }) => line !== '')
    .map(({ line, startsParagraph }, index) => ({
      text: line,
      startsParagraph,
      box: {
        x: TEXT_LEFT,
        y: TEXT_TOP + index * LINE_PITCH,
        width: line.length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
      },
      words: [...line.matchAll(/\S+/g)].map((match) => ({
        text: match[0],
        x: TEXT_LEFT + match.index * CHARACTER_WIDTH,
        width: match[0].length * CHARACTER_WIDTH,
      })),
    }));
}

/** Tests change these fields between calls. */
export interface FakeBehavior {
  /** Each call waits for it, which makes the fake as slow as a test needs. */
  blocker: Promise<unknown> | null;
  error: Error | null;
}

async function applyBehavior(behavior: FakeBehavior): Promise<void> {
  await behavior.blocker;
  if (behavior.error) throw behavior.error;
}

export interface FakeTextRecognizer extends TextRecognizer, FakeBehavior {
  text: string;
  confidence: number;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  const fake: FakeTextRecognizer = {
    blocker: null,
    error: null,
    text: 'The ferry came into the harbour\nat ten past six.',
    confidence: 0.95,
    async recognize() {
      await applyBehavior(fake);
      return { blocks: createTextBlocks(fake.text), confidence: fake.confidence };
    },
  };
  return fake;
}

export type FakePageProcessor = PageProcessor & FakeBehavior;

/** Returns a copy of the raw image as the processed page. */
export function createFakePageProcessor(fileStore: FileStore): FakePageProcessor {
  const fake: FakePageProcessor = {
    blocker: null,
    error: null,
    detectPage: async () => ({ corners: FULL_FRAME_QUAD, edges: null, isFlat: false }),
    async processPage({ rawImagePath }, _geometry, marginCrop) {
      await applyBehavior(fake);
      const image = await fileStore.read(rawImagePath);
      if (image.length === 0) throw new AppError('imageUnreadable', `rawImagePath=${rawImagePath} is empty`);
      const size = { width: 1000, height: 1414 };
      return {
        ...size,
        image,
        thumbnail: image,
        colorThumbnail: image,
        marginCrop: marginCrop ?? NO_MARGIN_CROP,
      };
    },
    releasePhoto: async () => undefined,
  };
  return fake;
}

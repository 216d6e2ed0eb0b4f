import { createBookDetection, orientPages } from '../detection/book-detection';
import { searchImage } from '../detection/image-search';
import type { EngineContext } from '../engine-context';
import { FULL_FRAME_QUAD } from '../geometry/quad';
import type { DetectedPage } from '../geometry/types';
import { createImageFromPixels } from '../images/rendering';
import { withResources } from '../images/resources';
import { AlphaType, type SkImage } from '../images/skia';
import { trackBook, type TrackedBook } from './book-tracker';
import { measureQuality } from './frame-quality';
import { fitSurface, moveMesh, type SurfaceFit } from './preview-meshes';
import { readPyramid } from './pyramid';
import type { FrameAnalysis, LiveOptions, PreviewFrame } from './types';

const REFIT_INTERVAL_MS = 200;

/** What one frame's analysis hands to the next. */
interface LiveState {
  /** The frame size and options that the state holds for. */
  configuration: string;
  book: TrackedBook;
  fits: SurfaceFit[];
  fittedAtMs: number;
}

/** Returns the surface fits of `previous` while they are current, and otherwise new ones. */
function updateFits(
  previous: LiveState | null,
  book: TrackedBook,
  pages: DetectedPage[],
  frame: PreviewFrame,
) {
  const hasSameOutline = previous?.book.keyframe === book.keyframe;
  if (hasSameOutline && frame.timestampMs - previous.fittedAtMs < REFIT_INTERVAL_MS) return previous;
  return {
    fits: pages.map((page, index) =>
      fitSurface(page, frame, hasSameOutline ? previous.fits[index] : undefined),
    ),
    fittedAtMs: frame.timestampMs,
  };
}

export function createLiveOperations({ skia }: EngineContext) {
  let state: LiveState | null = null;

  function analyzeImage(
    image: SkImage,
    frame: PreviewFrame,
    { mode, preferredQuarterTurns }: LiveOptions,
  ): FrameAnalysis {
    const configuration = [frame.width, frame.height, mode, preferredQuarterTurns].join();
    const previous = state?.configuration === configuration ? state : null;
    const searchFrame = () => searchImage(skia, image, mode);
    const book = trackBook(previous?.book ?? null, readPyramid(skia, image), frame.timestampMs, searchFrame);
    if (!book) {
      state = null;
      return {
        detection: null,
        meshes: [],
        signature: null,
        ...measureQuality(skia, image, FULL_FRAME_QUAD),
      };
    }

    const detection = createBookDetection(orientPages(book.pages, preferredQuarterTurns));
    const { fits, fittedAtMs } = updateFits(previous, book, detection.pages, frame);
    state = { configuration, book, fits, fittedAtMs };
    return {
      detection,
      meshes: detection.pages.map((page, index) => moveMesh(fits[index], page.corners)),
      signature: book.signature,
      ...measureQuality(skia, image, detection.corners),
    };
  }

  return {
    /** Tracks the book from the previous frame, or searches for it when there is none. */
    analyzeFrame: (frame: PreviewFrame, options: LiveOptions): FrameAnalysis =>
      withResources((track) =>
        analyzeImage(track(createImageFromPixels(skia, frame, AlphaType.Opaque)), frame, options),
      ),

    resetTracking(): void {
      state = null;
    },
  };
}

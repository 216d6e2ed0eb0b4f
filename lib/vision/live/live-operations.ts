import { createBookDetection, orientPages } from '../detection/book-detection';
import { searchImage } from '../detection/image-search';
import type { EngineContext } from '../engine-context';
import { FULL_FRAME_QUAD } from '../geometry/quad';
import { createImageFromPixels } from '../images/rendering';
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

export function createLiveOperations({ skia }: EngineContext) {
  let state: LiveState | null = null;

  function locateBook(frame: PreviewFrame, { mode }: LiveOptions, previous: TrackedBook | null) {
    const image = createImageFromPixels(skia, frame);
    try {
      return trackBook(previous, readPyramid(skia, image), frame.timestampMs, () =>
        searchImage(skia, image, mode),
      );
    } finally {
      image.dispose();
    }
  }

  return {
    /** Tracks the book from the previous frame, or searches for it when there is none. */
    analyzeFrame(frame: PreviewFrame, options: LiveOptions): FrameAnalysis {
      const configuration = [frame.width, frame.height, options.mode, options.preferredQuarterTurns].join();
      const previous = state?.configuration === configuration ? state : null;
      const book = locateBook(frame, options, previous?.book ?? null);
      if (!book) {
        state = null;
        return { detection: null, meshes: [], signature: null, ...measureQuality(frame, FULL_FRAME_QUAD) };
      }

      const detection = createBookDetection(orientPages(book.pages, options.preferredQuarterTurns));
      const isFitCurrent =
        previous?.book.keyframe === book.keyframe &&
        frame.timestampMs - previous.fittedAtMs < REFIT_INTERVAL_MS;
      const { fits, fittedAtMs } = isFitCurrent
        ? previous
        : {
            fits: detection.pages.map((page, index) => fitSurface(page, frame, previous?.fits[index])),
            fittedAtMs: frame.timestampMs,
          };
      state = { configuration, book, fits, fittedAtMs };
      return {
        detection,
        meshes: detection.pages.map((page, index) => moveMesh(fits[index], page.corners)),
        signature: book.signature,
        ...measureQuality(frame, detection.corners),
      };
    },

    resetTracking(): void {
      state = null;
    },
  };
}

import { getOuterCorners, mapOutline } from '../detection/outline';
import { applyHomography, IDENTITY_HOMOGRAPHY, type Homography } from '../geometry/homography';
import type { PageEdges, Point } from '../geometry/types';
import { computeDistance, interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { alignFrame, createTemplate, type LevelTemplate } from './frame-alignment';
import { compareSignatures, computeSignature, PAGE_TURN_DISTANCE } from './signature';

/** The book is searched for again this often, so that a poor detection does not last. */
const MAX_KEYFRAME_AGE_MS = 2000;
/** A book is not flat, so one homography holds only for this much movement, as a fraction of the frame. */
const MAX_KEYFRAME_SHIFT = 0.08;
const MIN_CORRELATION = 0.8;
/** A new detection this near to the tracked outline is averaged with it, so that the outline does not jump. */
const MAX_BLENDED_DISTANCE = 0.02;
const NEW_DETECTION_WEIGHT = 0.4;

/** The frame in which the book was last searched for. Later frames align with it, so errors never add up. */
interface Keyframe {
  pages: PageEdges[];
  template: LevelTemplate[];
  signature: Float32Array;
  timestampMs: number;
  /** False when the search found nothing and the tracked outline was kept, which is allowed once in a row. */
  isDetected: boolean;
}

/** Coordinates are normalized to the frame. */
export interface TrackedBook {
  keyframe: Keyframe;
  /** Maps the keyframe to the current frame. */
  motion: Homography;
  pages: PageEdges[];
  signature: Float32Array;
}

function getLargestDistance(first: Point[], second: Point[]): number {
  return Math.max(...first.map((point, index) => computeDistance(point, second[index])));
}

function alignTrackedBook(
  { keyframe, motion: previousMotion }: TrackedBook,
  pyramid: RgbaImage[],
): TrackedBook | null {
  const { motion, correlation } = alignFrame(keyframe.template, pyramid, previousMotion);
  if (correlation < MIN_CORRELATION) return null;
  const pages = keyframe.pages.map((page) => mapOutline(page, (point) => applyHomography(motion, point)));
  const signature = computeSignature(pyramid[0], pages);
  return compareSignatures(keyframe.signature, signature) <= PAGE_TURN_DISTANCE
    ? { keyframe, motion, pages, signature }
    : null;
}

function isKeyframeCurrent({ keyframe, pages }: TrackedBook, timestampMs: number): boolean {
  const shift = getLargestDistance(getOuterCorners(keyframe.pages), getOuterCorners(pages));
  return Math.abs(timestampMs - keyframe.timestampMs) < MAX_KEYFRAME_AGE_MS && shift < MAX_KEYFRAME_SHIFT;
}

function blendPage(tracked: PageEdges, detected: PageEdges): PageEdges {
  const distance = getLargestDistance(
    [...tracked.top, ...tracked.bottom],
    [...detected.top, ...detected.bottom],
  );
  if (distance > MAX_BLENDED_DISTANCE) return detected;
  const blendCurve = (edge: keyof PageEdges) =>
    tracked[edge].map((point, index) =>
      interpolatePoints(point, detected[edge][index], NEW_DETECTION_WEIGHT),
    );
  return { top: blendCurve('top'), bottom: blendCurve('bottom') };
}

/** Follows `previous` into the frame of `pyramid`, and calls `searchFrame` only when that does not suffice. */
export function trackBook(
  previous: TrackedBook | null,
  pyramid: RgbaImage[],
  timestampMs: number,
  searchFrame: () => PageEdges[],
): TrackedBook | null {
  const aligned = previous && alignTrackedBook(previous, pyramid);
  if (aligned && isKeyframeCurrent(aligned, timestampMs)) return aligned;

  const detectedPages = searchFrame();
  const isDetected = detectedPages.length > 0;
  const keptPages = aligned?.keyframe.isDetected ? aligned.pages : [];
  const pages = isDetected
    ? detectedPages.map((page, index) => (aligned ? blendPage(aligned.pages[index], page) : page))
    : keptPages;
  if (pages.length === 0) return null;
  const signature = computeSignature(pyramid[0], pages);
  const keyframe = {
    pages,
    template: createTemplate(pyramid, getOuterCorners(pages)),
    signature,
    timestampMs,
    isDetected,
  };
  return { keyframe, motion: IDENTITY_HOMOGRAPHY, pages, signature };
}

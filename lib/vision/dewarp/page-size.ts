import { clamp } from '../geometry/statistics';
import type { Quad, Size } from '../geometry/types';
import { computeDistance } from '../geometry/vector';

const STANDARD_ASPECT = 1.414;
const STANDARD_ASPECT_TOLERANCE = 0.15;

/** The limit in pixels for the longer side of a flattened page: 290 dpi on A5, 205 dpi on A4. */
export const MAX_PAGE_SIDE = 2400;
/** Smaller pages are enlarged towards this, so that the tone curve leaves their letters smooth. */
const MIN_PAGE_SIDE = 1800;
const MAX_ENLARGEMENT = 2;
/**
 * Text with lines this many pixels apart has more detail than the OCR networks take in, and a trimmed page of
 * `MIN_PAGE_SIDE` fills a PDF's page. More pixels would only cost time and storage.
 */
const SUFFICIENT_LINE_PITCH_PX = 42;
/** Linear sampling skips pixels of the photo below this scale, so only `MAX_PAGE_SIDE` forces a lower one. */
const MIN_SAMPLING_SCALE = 0.7;

/** The limit in pixels for the longer side of a page in a PDF. */
export const PDF_PAGE_SIDE = 1600;
/** As a fraction of `PDF_PAGE_SIDE`. Resampling by so little would blur the page and gain nothing. */
const MAX_SNAPPED_EXCESS = 0.06;

/** Returns 1.414 unless `measuredAspect` (height over width) differs from it by more than 15%. */
export function applyAspectRule(measuredAspect: number): number {
  const isStandard = Math.abs(measuredAspect / STANDARD_ASPECT - 1) <= STANDARD_ASPECT_TOLERANCE;
  return isStandard ? STANDARD_ASPECT : measuredAspect;
}

/** Returns the mean lengths in photo pixels of the opposite sides of the normalized `corners`. */
export function measureQuad(corners: Quad, photoSize: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(({ x, y }) => ({
    x: x * photoSize.width,
    y: y * photoSize.height,
  }));
  return {
    width: (computeDistance(topLeft, topRight) + computeDistance(bottomLeft, bottomRight)) / 2,
    height: (computeDistance(topLeft, bottomLeft) + computeDistance(topRight, bottomRight)) / 2,
  };
}

/** Returns the size with `aspect` (height over width) whose longer side is `longSide`. */
export function getSizeForAspect(aspect: number, longSide: number): Size {
  const width = longSide / Math.max(1, aspect);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(width * aspect)) };
}

/**
 * Returns the size of the untrimmed page: as many pixels as `quadSize` has in the photo, within the limits.
 * `linePitch` is the distance between text lines as a fraction of the page's height, or null without text.
 */
export function choosePageSize(quadSize: Size, measuredAspect: number, linePitch: number | null): Size {
  const aspect = applyAspectRule(measuredAspect);
  const nativeSide = Math.sqrt(quadSize.width * quadSize.height * Math.max(aspect, 1 / aspect));
  const sufficientSide = linePitch ? SUFFICIENT_LINE_PITCH_PX / linePitch / Math.min(1, aspect) : nativeSide;
  const usefulSide = clamp(sufficientSide, MIN_SAMPLING_SCALE * nativeSide, nativeSide);
  const minSide = Math.min(MIN_PAGE_SIDE, nativeSide * MAX_ENLARGEMENT);
  return getSizeForAspect(aspect, clamp(usefulSide, minSide, MAX_PAGE_SIDE));
}

/** Reduces a trimmed page that is just too large for a PDF, so that its export needs no second resampling. */
export function snapToPdfSize(size: Size): Size {
  const excess = Math.max(size.width, size.height) / PDF_PAGE_SIDE - 1;
  return excess > 0 && excess <= MAX_SNAPPED_EXCESS
    ? getSizeForAspect(size.height / size.width, PDF_PAGE_SIDE)
    : size;
}

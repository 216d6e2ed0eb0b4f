import type { Quad, Size } from '../geometry/types';
import { computeDistance } from '../geometry/vector';

const STANDARD_ASPECT = 1.414;
const STANDARD_ASPECT_TOLERANCE = 0.15;

/** The limit in pixels for the longer side of a flattened page: 290 dpi on A5, 205 dpi on A4. */
export const MAX_PAGE_SIDE = 2400;
/** Smaller pages are enlarged towards this, so that the tone curve leaves their letters smooth. */
const MIN_PAGE_SIDE = 1800;
const MAX_ENLARGEMENT = 2;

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

/** Returns the size of the untrimmed page: as many pixels as `quadSize` has in the photo, within the limits. */
export function choosePageSize(quadSize: Size, measuredAspect: number): Size {
  const aspect = applyAspectRule(measuredAspect);
  const nativeSide = Math.sqrt(quadSize.width * quadSize.height * Math.max(aspect, 1 / aspect));
  const minSide = Math.min(MIN_PAGE_SIDE, nativeSide * MAX_ENLARGEMENT);
  return getSizeForAspect(aspect, Math.min(MAX_PAGE_SIDE, Math.max(minSide, nativeSide)));
}

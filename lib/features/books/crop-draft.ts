import type { Page } from '@/lib/database/schema';
import {
  computeQuadArea,
  getUprightQuarterTurns,
  isConvexQuad,
  rotateQuad,
} from '@/lib/vision/geometry/quad';
import { addQuarterTurns, rotateNormalizedPoint } from '@/lib/vision/geometry/rotation';
import { clamp } from '@/lib/vision/geometry/statistics';
import type { MarginCrop, Point, Quad, QuarterTurns } from '@/lib/vision/geometry/types';

import type { ManualCrop } from './page-changes';

/** The smallest fraction of the photo that the corners may enclose. */
const MIN_QUAD_AREA = 0.01;

/** The crop editor's unsaved state. */
export interface CropDraft extends Pick<Page, 'corners' | 'marginCrop' | 'isMarginCropManual'> {
  /** The rotation with which the editor shows the photo. "View" coordinates are normalized to that view. */
  quarterTurns: QuarterTurns;
  /** The corner being dragged, and its view position when the drag began. */
  drag: { cornerIndex: number; origin: Point } | null;
}

export function createCropDraft({ corners, marginCrop, isMarginCropManual }: Page): CropDraft {
  return {
    corners,
    marginCrop,
    isMarginCropManual,
    quarterTurns: getUprightQuarterTurns(corners),
    drag: null,
  };
}

export function getViewCorners({
  corners,
  quarterTurns,
}: Pick<CropDraft, 'corners' | 'quarterTurns'>): Point[] {
  return corners.map((corner) => rotateNormalizedPoint(corner, quarterTurns));
}

export function startCornerDrag(draft: CropDraft, cornerIndex: number): CropDraft {
  return { ...draft, drag: { cornerIndex, origin: getViewCorners(draft)[cornerIndex] } };
}

/** Moves the dragged corner to `offset` from its origin, within the photo. A concave or tiny result is refused. */
export function dragCorner(draft: CropDraft, offset: Point): CropDraft {
  if (!draft.drag) return draft;
  const { cornerIndex, origin } = draft.drag;
  const viewPoint = { x: clamp(origin.x + offset.x, 0, 1), y: clamp(origin.y + offset.y, 0, 1) };
  const corners: Quad = [...draft.corners];
  corners[cornerIndex] = rotateNormalizedPoint(viewPoint, addQuarterTurns(0, -draft.quarterTurns));
  return isConvexQuad(corners) && computeQuadArea(corners) >= MIN_QUAD_AREA ? { ...draft, corners } : draft;
}

export function endCornerDrag(draft: CropDraft): CropDraft {
  return { ...draft, drag: null };
}

/** Rotates the page clockwise by 90°. Each margin stays with its edge of the paper. */
export function rotateDraft(draft: CropDraft): CropDraft {
  const { top, right, bottom, left } = draft.marginCrop;
  return {
    ...draft,
    corners: rotateQuad(draft.corners, 1),
    quarterTurns: addQuarterTurns(draft.quarterTurns, 1),
    marginCrop: { top: left, right: top, bottom: right, left: bottom },
  };
}

export function setMargin(draft: CropDraft, side: keyof MarginCrop, fraction: number): CropDraft {
  return { ...draft, marginCrop: { ...draft.marginCrop, [side]: fraction }, isMarginCropManual: true };
}

export function toManualCrop({ corners, marginCrop, isMarginCropManual }: CropDraft): ManualCrop {
  return { corners, marginCrop: isMarginCropManual ? marginCrop : null };
}

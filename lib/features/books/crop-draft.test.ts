import { FULL_FRAME_QUAD, NO_MARGIN_CROP, rotateQuad } from '@/lib/vision/geometry/quad';

import {
  createCropDraft,
  dragCorner,
  getViewCorners,
  rotateDraft,
  setMargin,
  startCornerDrag,
  toManualCrop,
} from './crop-draft';

const createDraft = (quarterTurns = 0) =>
  createCropDraft({
    corners: rotateQuad(FULL_FRAME_QUAD, quarterTurns),
    marginCrop: NO_MARGIN_CROP,
    isMarginCropManual: false,
  });
const dragTopLeft = (draft, offset) => dragCorner(startCornerDrag(draft, 0), offset);

it.each([0, 1, 2, 3])('shows a page upright when it needs %i quarter turns', (quarterTurns) => {
  expect(getViewCorners(createDraft(quarterTurns))).toEqual(FULL_FRAME_QUAD);
});

it.each([0, 1, 2, 3])('moves a corner with the finger at %i quarter turns', (quarterTurns) => {
  const draft = dragTopLeft(createDraft(quarterTurns), { x: 0.25, y: 0.125 });

  expect(getViewCorners(draft)[0]).toEqual({ x: 0.25, y: 0.125 });
});

it('keeps a corner inside the photo', () => {
  expect(dragTopLeft(createDraft(), { x: -0.5, y: 0.25 }).corners[0]).toEqual({ x: 0, y: 0.25 });
});

it('refuses a concave shape', () => {
  expect(dragTopLeft(createDraft(), { x: 0.8, y: 0.8 }).corners).toEqual(FULL_FRAME_QUAD);
});

it('turns the top margin into the right margin on rotation', () => {
  expect(rotateDraft(setMargin(createDraft(), 'top', 0.1)).marginCrop).toEqual({
    ...NO_MARGIN_CROP,
    right: 0.1,
  });
});

it('leaves the trim automatic until a margin is set', () => {
  expect(toManualCrop(rotateDraft(createDraft())).marginCrop).toBeNull();
});

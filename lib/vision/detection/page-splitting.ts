import type { PageEdges } from '../geometry/types';

import type { RgbaImage } from '../images/rendering';
import { refineCurves } from './curve-refinement';
import { hasTextLines, type Layout } from './layout';
import { getLeftSide, getRightSide, getRuling } from './outline';
import { getSignedDistance, isOnBorder, type Ruling } from './ruling';
import { refineSide } from './side-refinement';
import { findCrease, findSpine } from './spine';

/** Under this score no spine was found, and a spread is split in the middle. */
const MIN_SPINE_SCORE = 0.15;
/** The spine scores that show a facing page: when it runs out of the frame, and when it lies wholly inside. */
const MIN_CUT_FACING_PAGE_SCORE = 0.3;
const MIN_WHOLE_FACING_PAGE_SCORE = 0.55;
/** The share of the outline's width that a facing page takes when the frame cuts it. */
const MIN_FACING_FRACTION = 0.04;
const MAX_FACING_FRACTION = 0.45;

/** Traces the coarse top and bottom edges between two rulings, in frame pixels. */
type TracePage = (left: Ruling, right: Ruling) => PageEdges;

/** Returns the page of `outline` that has `spine` as its `spineSide`. */
function refineBoundPage(
  frame: RgbaImage,
  outline: PageEdges,
  spine: Ruling,
  spineSide: 'left' | 'right',
  tracePage: TracePage,
): PageEdges {
  const coarseSide = spineSide === 'left' ? getRightSide(outline) : getLeftSide(outline);
  const side = refineSide(frame, coarseSide, spine);
  const [left, right] = spineSide === 'left' ? [spine, side] : [side, spine];
  return refineCurves(frame, tracePage(left, right), { left, right, spineSide, isPaper: true });
}

/** Returns the left and the right page of a spread. */
export function splitSpread(frame: RgbaImage, { outline, spine }: Layout, tracePage: TracePage): PageEdges[] {
  const middle = spine.score >= MIN_SPINE_SCORE ? findCrease(frame, spine.ruling) : getRuling(outline, 0.5);
  return [
    refineBoundPage(frame, outline, middle, 'right', tracePage),
    refineBoundPage(frame, outline, middle, 'left', tracePage),
  ];
}

/** Returns the gutter between the page under the frame's centre and its facing page, if that is in view. */
function findFacingGutter(frame: RgbaImage, layout: Layout): Ruling | null {
  const { outline, spine, logAspect } = layout;
  if (logAspect > 0 && hasTextLines(layout) && spine.score >= MIN_WHOLE_FACING_PAGE_SCORE)
    return spine.ruling;
  const [best] = [
    { side: getLeftSide(outline), first: MIN_FACING_FRACTION, last: MAX_FACING_FRACTION },
    { side: getRightSide(outline), first: 1 - MAX_FACING_FRACTION, last: 1 - MIN_FACING_FRACTION },
  ]
    .filter(({ side }) => isOnBorder(side, frame))
    .map(({ first, last }) => findSpine(frame, outline, first, last))
    .sort((a, b) => b.score - a.score);
  return best?.score >= MIN_CUT_FACING_PAGE_SCORE ? best.ruling : null;
}

/** Returns the page under the frame's centre, without its facing page. */
export function isolatePage(frame: RgbaImage, layout: Layout, tracePage: TracePage): PageEdges {
  const { outline } = layout;
  const [left, right] = [getLeftSide(outline), getRightSide(outline)];
  const gutter = findFacingGutter(frame, layout);
  if (gutter) {
    const isCenterOnRight = getSignedDistance(gutter, { x: frame.width / 2, y: frame.height / 2 }) > 0;
    return refineBoundPage(
      frame,
      outline,
      findCrease(frame, gutter),
      isCenterOnRight ? 'left' : 'right',
      tracePage,
    );
  }
  // A cover's design must not be taken for a page stack.
  if (!hasTextLines(layout))
    return refineCurves(frame, outline, { left, right, spineSide: null, isPaper: false });
  const sides = { left: refineSide(frame, left, right), right: refineSide(frame, right, left) };
  return refineCurves(frame, outline, { ...sides, spineSide: null, isPaper: true });
}

import type { PageEdges, Size } from '../geometry/types';
import { interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { refineCurves } from './curve-refinement';
import { hasTextLines, type Layout } from './layout';
import { getLeftSide, getRightSide, getRuling, getSignedDistance, type Ruling } from './outline';
import { refineSide } from './side-refinement';
import { findCrease } from './spine';

/** Under this score no spine was found, and a spread is split in the middle. */
const MIN_SPINE_SCORE = 0.15;
/** The spine scores that show a facing page: when it runs out of the frame, and when it lies wholly inside. */
const MIN_CUT_FACING_PAGE_SCORE = 0.3;
const MIN_WHOLE_FACING_PAGE_SCORE = 0.55;
const BORDER_DISTANCE_PIXELS = 16;

/** Returns the left and the right page of a spread. */
export function splitSpread(frame: RgbaImage, { outline, spine }: Layout): PageEdges[] {
  const middle = spine.score >= MIN_SPINE_SCORE ? findCrease(frame, spine.ruling) : getRuling(outline, 0.5);
  const left = refineSide(frame, getLeftSide(outline), middle, true);
  const right = refineSide(frame, getRightSide(outline), middle, true);
  return [
    refineCurves(frame, outline, { left, right: middle, spineSide: 'right', isPaper: true }),
    refineCurves(frame, outline, { left: middle, right, spineSide: 'left', isPaper: true }),
  ];
}

function isOnBorder({ top, bottom }: Ruling, { width, height }: Size): boolean {
  const { x, y } = interpolatePoints(top, bottom, 0.5);
  return Math.min(x, y, width - x, height - y) < BORDER_DISTANCE_PIXELS;
}

/** Returns the page under the frame's centre, without its facing page. */
export function isolatePage(frame: RgbaImage, layout: Layout): PageEdges {
  const { outline, spine } = layout;
  // A cover's design must not be taken for a gutter or a page stack.
  const isPaper = hasTextLines(layout);
  const sides = { left: getLeftSide(outline), right: getRightSide(outline) };
  const center = { x: frame.width / 2, y: frame.height / 2 };
  const facingSide = getSignedDistance(spine.ruling, center) > 0 ? 'left' : 'right';
  const hasFacingPage = isOnBorder(sides[facingSide], frame)
    ? spine.score >= MIN_CUT_FACING_PAGE_SCORE
    : isPaper && spine.score >= MIN_WHOLE_FACING_PAGE_SCORE;
  const spineSide = hasFacingPage ? facingSide : null;
  if (spineSide) sides[spineSide] = findCrease(frame, spine.ruling);
  const hasStack = isPaper || hasFacingPage;
  const left = spineSide === 'left' ? sides.left : refineSide(frame, sides.left, sides.right, hasStack);
  const right = spineSide === 'right' ? sides.right : refineSide(frame, sides.right, sides.left, hasStack);
  return refineCurves(frame, outline, { left, right, spineSide, isPaper: hasStack });
}

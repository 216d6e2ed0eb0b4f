import type { CaptureMode, PageEdges } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { computeBackgroundMap } from './background-map';
import { CELL_SIZE, type CellImage } from './cell-image';
import { refineCurves } from './curve-refinement';
import { findEdges } from './edge-map';
import { getLeftSide, getRightSide, getRuling, getRulingDistance, mapOutline } from './outline';
import { findOutlines } from './outline-search';
import { refineSide } from './side-refinement';
import { findSpine } from './spine';
import { surveyText } from './text-survey';

const SPREAD_SPINE_MARGIN = 0.3;
const SINGLE_SPINE_MARGIN = 0.06;
const MIN_SPINE_SCORE = 0.15;
const MIN_FACING_PAGE_SCORE = 0.5;

/** Returns the edges of each page in frame pixels, the left page first, or no pages if there is no book. */
export function findPages(frame: RgbaImage, cells: CellImage, mode: CaptureMode): PageEdges[] {
  const candidates = findOutlines(findEdges(cells), computeBackgroundMap(cells)).map((cellOutline) => {
    const outline = mapOutline(cellOutline, ({ x, y }) => ({ x: x * CELL_SIZE, y: y * CELL_SIZE }));
    const spine = findSpine(frame, outline, mode === 'spread' ? SPREAD_SPINE_MARGIN : SINGLE_SPINE_MARGIN);
    const text = surveyText(frame, outline);
    const width = getRulingDistance(getLeftSide(outline), getRightSide(outline));
    const height = Math.hypot(
      spine.ruling.top.x - spine.ruling.bottom.x,
      spine.ruling.top.y - spine.ruling.bottom.y,
    );
    const aspect = Math.log(width / height);
    const axisScore =
      2 * (text.acrossFraction - text.downFraction) +
      (mode === 'spread' ? spine.score + 0.5 * aspect : -0.5 * aspect);
    return { outline, spine, text, axisScore, aspect, score: cellOutline.score };
  });
  if (candidates.length === 0) return [];
  const best = candidates.reduce((a, b) => (b.axisScore > a.axisScore ? b : a));
  const { outline, spine, text } = best;
  if (mode === 'spread' && spine.score < 0.3 && text.acrossFraction < 0.15) return [];
  const [left, right] = [getLeftSide(outline), getRightSide(outline)];
  if (mode === 'spread') {
    const middle = spine.score >= MIN_SPINE_SCORE ? spine.ruling : getRuling(outline, 0.5);
    return [
      refineCurves(frame, outline, refineSide(frame, left, middle, true), middle, 'right'),
      refineCurves(frame, outline, middle, refineSide(frame, right, middle, true), 'left'),
    ];
  }
  const isPaper = text.acrossFraction > 0.1;
  if (isPaper && spine.score >= MIN_FACING_PAGE_SCORE) {
    return spine.fraction > 0.5
      ? [refineCurves(frame, outline, refineSide(frame, left, spine.ruling, true), spine.ruling, 'right')]
      : [refineCurves(frame, outline, spine.ruling, refineSide(frame, right, spine.ruling, true), 'left')];
  }
  return [
    refineCurves(
      frame,
      outline,
      refineSide(frame, left, right, isPaper),
      refineSide(frame, right, left, isPaper),
      null,
    ),
  ];
}

import type { CaptureMode, PageEdges } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import type { OutlineMeasures } from './outline-measures';
import { findSpine, type Spine } from './spine';
import type { TextMeasures } from './text-direction';

/** A spread's spine lies between these fractions of its width. */
const FIRST_SPINE_FRACTION = 0.3;
const LAST_SPINE_FRACTION = 0.7;

/** How much each cue says that the text runs from side to side. A spread is wide, and a page is tall. */
const AXIS_WEIGHTS = {
  spread: { text: 1, spine: 1, aspect: 0.5 },
  single: { text: 2, spine: 0, aspect: -1 },
};

/** With less print or more detail than these, the lines may be a cover's title, and count for less. */
const TEXT_PRINT_LEVEL = 0.2;
const TEXT_DETAIL_LEVEL = 0.1;
/** A page with a lower text score may be a cover. */
const MIN_TEXT_SCORE = 0.08;

/** One reading of the book's shape: which of its edges are the straight sides, and where its spine is. */
export interface Layout extends OutlineMeasures, TextMeasures {
  /** In frame pixels. */
  outline: PageEdges;
  spine: Spine;
}

export function createLayout(
  frame: RgbaImage,
  outline: PageEdges,
  measures: OutlineMeasures & TextMeasures,
): Layout {
  return {
    ...measures,
    outline,
    spine: findSpine(frame, outline, FIRST_SPINE_FRACTION, LAST_SPINE_FRACTION),
  };
}

/** Returns from -1 (text runs from top to bottom) through 0 (no text) to 1 (it runs from side to side). */
function scoreText({ acrossFraction, printLevel, detailLevel }: Layout): number {
  return (
    acrossFraction * Math.min(1, printLevel / TEXT_PRINT_LEVEL) * Math.min(1, TEXT_DETAIL_LEVEL / detailLevel)
  );
}

/** Of two layouts that differ by 90°, the one with the higher score is upright or upside down. */
export function scoreAxis(layout: Layout, mode: CaptureMode): number {
  const weights = AXIS_WEIGHTS[mode];
  return (
    weights.text * scoreText(layout) + weights.spine * layout.spine.score + weights.aspect * layout.logAspect
  );
}

export function hasTextLines(layout: Layout): boolean {
  return scoreText(layout) >= MIN_TEXT_SCORE;
}

import type { CaptureMode, PageEdges } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import type { OutlineMeasures } from './outline-measures';
import { findSpine, type Spine } from './spine';
import type { TextSurvey } from './text-survey';

/** Where the spine is sought, as fractions of the width. A single page may show a strip of its facing page. */
const SPINE_RANGES = { spread: [0.3, 0.7], single: [0.05, 0.95] };

/** How much each cue says that the text runs from side to side. A spread is wide, and a page is tall. */
const AXIS_WEIGHTS = {
  spread: { text: 1, spine: 1, aspect: 0.5 },
  single: { text: 2, spine: 0.2, aspect: -1 },
};

/** With less print than this, the lines may be the strokes of a cover's title, and count for less. */
const TEXT_PRINT_LEVEL = 0.25;
/** A page with less text than this may be a cover. */
const MIN_TEXT_PRINT_LEVEL = 0.1;
const MIN_TEXT_ACROSS_FRACTION = 0.1;

/** One reading of the book's shape: which of its edges are the straight sides, and where its spine is. */
export interface Layout extends OutlineMeasures, TextSurvey {
  /** In frame pixels. */
  outline: PageEdges;
  spine: Spine;
}

export function createLayout(
  frame: RgbaImage,
  mode: CaptureMode,
  outline: PageEdges,
  measures: OutlineMeasures & TextSurvey,
): Layout {
  const [firstFraction, lastFraction] = SPINE_RANGES[mode];
  return { ...measures, outline, spine: findSpine(frame, outline, firstFraction, lastFraction) };
}

/** Of two layouts that differ by 90°, the one with the higher score is upright or upside down. */
export function scoreAxis(
  { acrossFraction, printLevel, spine, logAspect }: Layout,
  mode: CaptureMode,
): number {
  const weights = AXIS_WEIGHTS[mode];
  const textScore = acrossFraction * Math.min(1, printLevel / TEXT_PRINT_LEVEL);
  return weights.text * textScore + weights.spine * spine.score + weights.aspect * logAspect;
}

export function hasTextLines({ printLevel, acrossFraction }: Layout): boolean {
  return printLevel >= MIN_TEXT_PRINT_LEVEL && acrossFraction >= MIN_TEXT_ACROSS_FRACTION;
}

import { clamp } from '../geometry/statistics';
import { getDirection, offsetPoint } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { getRulingDistance, type Ruling } from './ruling';
import {
  averageAlongLines,
  scoreColumns,
  getBandRuling,
  sampleBand,
  type BandLine,
  type RulingBand,
} from './ruling-band';

/** The coarse search finds the book's side to within this many pixels. */
const COARSE_ERROR_PIXELS = 6;
/** The widest page stack, as a fraction of the page's width. */
const MAX_STACK_FRACTION = 0.25;
const MAX_TILT_PIXELS = 10;
/** The contrast at which a step counts in full. The top page differs from the stack by about this much. */
const FULL_STEP_CONTRAST = 0.05;
const MIN_STEP_SCORE = 0.4;
/** An entry with more contrast than this holds print. */
const MIN_INK_CONTRAST = 0.13;
/** A page's edge has a margin this wide inside it, where at most this share of the rows shows a thumb. */
const MIN_MARGIN_PIXELS = 4;
const MAX_MARGIN_INK_FRACTION = 0.3;
/** Edges and fingers on the stack look like print in a few columns. More columns are text or side notes. */
const STACK_INK_LIMITS = [
  { inkFraction: 0.3, maxColumnCount: 7 },
  { inkFraction: 0.12, maxColumnCount: 16 },
];
const STEP_WIDTH_PIXELS = 2;
/** The contrast of a step is measured this many pixels to either side. */
const STEP_RADIUS_PIXELS = 3;
/** A step that is this much darker on its inner side is where a picture begins. */
const MAX_INNER_DARKENING = 0.1;
/** A step of this contrast is a picture's edge too, unless it runs along nearly the whole page. */
const STRONG_STEP_CONTRAST = 0.15;
const MIN_STRONG_STEP_SCORE = 0.7;

/** Scores each entry from -1 to 1 for a step in brightness. */
function scoreSteps({ paper, columnCount }: RulingBand): Float32Array {
  return paper.map((_, index) => {
    const column = index % columnCount;
    if (column === 0 || column === columnCount - 1) return 0;
    return clamp((paper[index + 1] - paper[index - 1]) / FULL_STEP_CONTRAST, -1, 1);
  });
}

/** Returns whether the top page can end at `line`: a blank margin lies inside it, and no print outside it. */
function isPageEdge(band: RulingBand, printed: Float32Array, { column, tilt, score }: BandLine): boolean {
  const paper = averageAlongLines(band.paper, tilt);
  const contrast = paper[column + STEP_RADIUS_PIXELS] - paper[Math.max(0, column - STEP_RADIUS_PIXELS)];
  if (contrast < -MAX_INNER_DARKENING) return false;
  if (contrast > STRONG_STEP_CONTRAST && score < MIN_STRONG_STEP_SCORE) return false;

  const inkFractions = averageAlongLines(printed, tilt);
  const margin = inkFractions.subarray(
    column + STEP_WIDTH_PIXELS,
    column + STEP_WIDTH_PIXELS + MIN_MARGIN_PIXELS,
  );
  const stack = inkFractions.subarray(2 * COARSE_ERROR_PIXELS, column);
  return (
    margin.every((fraction) => fraction <= MAX_MARGIN_INK_FRACTION) &&
    STACK_INK_LIMITS.every(
      ({ inkFraction, maxColumnCount }) =>
        stack.filter((fraction) => fraction > inkFraction).length <= maxColumnCount,
    )
  );
}

/** Moves `side` onto the edge of the top page: the innermost straight step before the print begins. */
export function refineSide(frame: RgbaImage, side: Ruling, oppositeSide: Ruling): Ruling {
  const innerLimit = Math.round(MAX_STACK_FRACTION * getRulingDistance(side, oppositeSide));
  const moveInward = (distance: number) => ({
    top: offsetPoint(side.top, getDirection(side.top, oppositeSide.top), distance),
    bottom: offsetPoint(side.bottom, getDirection(side.bottom, oppositeSide.bottom), distance),
  });
  const depth = innerLimit + MAX_TILT_PIXELS;
  const band = sampleBand(
    frame,
    moveInward(-COARSE_ERROR_PIXELS),
    moveInward(depth),
    COARSE_ERROR_PIXELS + depth + 1,
  );
  const printed = band.ink.map((contrast) => (contrast > MIN_INK_CONTRAST ? 1 : 0));
  const lines = scoreColumns(scoreSteps(band), MAX_TILT_PIXELS, Math.abs).slice(
    0,
    COARSE_ERROR_PIXELS + innerLimit,
  );
  const steps = lines.filter(
    ({ score }, index) =>
      score >= MIN_STEP_SCORE &&
      score >= (lines[index - 1]?.score ?? 0) &&
      score > (lines[index + 1]?.score ?? 0),
  );
  const edge = steps.reverse().find((line) => isPageEdge(band, printed, line));
  return edge ? getBandRuling(band, edge) : side;
}

import { getDirection, offsetPoint } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { getRulingDistance, type Ruling } from './outline';
import {
  averageAlongLines,
  findBestLines,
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
/** A page's edge has at least this many pixels of blank margin inside it. */
const MIN_MARGIN_PIXELS = 4;
/** The share of a column's rows that may hold print, such as a thumb's outline, in a margin or the stack. */
const MAX_BLANK_INK_FRACTION = 0.3;
/** The edges of the stack and of the cover look like print in up to this many columns. */
const MAX_STACK_INK_PIXELS = 7;
/** A step that is this much darker on its inner side starts a picture, not a page. */
const MAX_INNER_DARKENING = 0.1;

/** Scores each entry from -1 to 1 for a step in brightness, less the steady slope of shading. */
function scoreSteps({ paper, columnCount }: RulingBand): Float32Array {
  return paper.map((_, index) => {
    const column = index % columnCount;
    if (column < 2 || column >= columnCount - 2) return 0;
    const step = (paper[index + 1] - paper[index - 1]) / FULL_STEP_CONTRAST;
    return step > 1 ? 1 : step < -1 ? -1 : step;
  });
}

/** Returns whether the top page can end at `line`: a blank margin lies inside it, and no print outside it. */
function isPageEdge(band: RulingBand, printed: Float32Array, line: BandLine): boolean {
  const inkFractions = averageAlongLines(printed, line.tilt);
  const paper = averageAlongLines(band.paper, line.tilt);
  const isBlank = (fraction: number) => fraction <= MAX_BLANK_INK_FRACTION;
  return (
    inkFractions.subarray(line.column + 2, line.column + 2 + MIN_MARGIN_PIXELS).every(isBlank) &&
    paper[line.column + 3] > paper[line.column - 3] - MAX_INNER_DARKENING &&
    inkFractions.subarray(2 * COARSE_ERROR_PIXELS, line.column).filter((fraction) => !isBlank(fraction))
      .length <= MAX_STACK_INK_PIXELS
  );
}

/** Moves `side` onto the edge of the top page: the innermost straight step before the print begins. */
export function refineSide(frame: RgbaImage, side: Ruling, oppositeSide: Ruling, hasStack: boolean): Ruling {
  const stackWidth = hasStack ? Math.round(MAX_STACK_FRACTION * getRulingDistance(side, oppositeSide)) : 0;
  const innerLimit = Math.max(stackWidth, COARSE_ERROR_PIXELS);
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
  const lines = findBestLines(scoreSteps(band), MAX_TILT_PIXELS, Math.abs).slice(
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

// The spine is the line where two pages meet. The gutter is the shaded band around it, and the crease is the
// thin dark line in the gutter that marks the spine exactly.
import { clamp, computeQuantile } from '../geometry/statistics';
import type { PageEdges, Size } from '../geometry/types';
import { interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { NOTCH_RADIUS_RULINGS, scoreNotches } from './notches';
import { clipRuling, getLeftSide, getRightSide } from './outline';
import {
  createRulingInterpolator,
  getRulingDistance,
  getSignedDistance,
  isOnBorder,
  shiftRuling,
  type Ruling,
} from './ruling';
import {
  BAND_ROW_COUNT,
  findBestLine,
  getBandRuling,
  sampleBand,
  scoreColumns,
  type RulingBand,
} from './ruling-band';

const COLUMN_WIDTH_PIXELS = 2;
/** How far the spine may tilt from the direction of the sides, and the same when the frame cuts a side. */
const MAX_TILT_COLUMNS = 10;
const MAX_CUT_TILT_COLUMNS = 22;
/** The gutter is sought as a thin crease and as a wide shadow: this many columns to either side. */
const VALLEY_RADII = [2, 6];
const PADDING_COLUMNS = Math.max(...VALLEY_RADII);
/** A valley's score saturates, so that one dark row cannot outweigh many faint ones. It is half at this depth. */
const HALF_VALLEY_CONTRAST = 0.05;
/** A valley along a line and notches at its ends raise its score, and print lowers it. */
const VALLEY_WEIGHT = 1.4;
const INK_WEIGHT = 0.5;
const NOTCH_WEIGHT = 0.65;
const FULL_INK_CONTRAST = 0.3;
/** The crease is sought this far from the gutter, in columns one pixel wide, as a valley of these radii. */
const CREASE_RADIUS_PIXELS = 7;
const CREASE_RADII = [1, 3];
/** Keys, tiles and ruled lines have many valleys. A gutter stands out from this quantile of all columns. */
const BASELINE_QUANTILE = 0.8;

export interface Spine {
  ruling: Ruling;
  /** About 1 for a clear gutter, and under 0.3 inside a page. */
  score: number;
}

/**
 * Scores each entry for being darker than the mean of its two sides, and free of print. Where one page
 * hides the gutter, it is a step, which scores too.
 */
function scoreGutter({ columnCount, paper, ink }: RulingBand, radii: number[]): Float32Array {
  const scores = ink.map((contrast) => -INK_WEIGHT * clamp(contrast / FULL_INK_CONTRAST, 0, 1));
  const weight = VALLEY_WEIGHT / radii.length;
  for (const radius of radii) {
    for (let row = 0; row < BAND_ROW_COUNT; row++) {
      const end = (row + 1) * columnCount - radius;
      for (let index = row * columnCount + radius; index < end; index++) {
        const depth = (paper[index - radius] + paper[index + radius]) / 2 - paper[index];
        scores[index] += (weight * depth) / ((depth < 0 ? -depth : depth) + HALF_VALLEY_CONTRAST);
      }
    }
  }
  return scores;
}

/** Returns the sharpest dark line within a few pixels of `gutter`. */
export function findCrease(frame: RgbaImage, gutter: Ruling): Ruling {
  const padding = CREASE_RADIUS_PIXELS + Math.max(...CREASE_RADII);
  const radius = CREASE_RADIUS_PIXELS + padding;
  const band = sampleBand(frame, shiftRuling(gutter, -radius), shiftRuling(gutter, radius), 2 * radius + 1);
  const lines = scoreColumns(scoreGutter(band, CREASE_RADII), CREASE_RADIUS_PIXELS, (mean) => mean);
  return getBandRuling(band, findBestLine(lines.slice(padding, -padding)));
}

/**
 * The frame's border is no ruling. The true ruling there is parallel to the other side if the book is turned,
 * and may lie along the border if the camera is tilted, so a cut side takes the direction between the two.
 */
function estimateRulings(outline: PageEdges, frameSize: Size): Ruling[] {
  const sides = [getLeftSide(outline), getRightSide(outline)];
  return sides.map((side, index) => {
    const otherSide = sides[1 - index];
    if (!isOnBorder(side, frameSize) || isOnBorder(otherSide, frameSize)) return side;
    const distance = getSignedDistance(otherSide, interpolatePoints(side.top, side.bottom, 0.5));
    const parallel = clipRuling(outline, shiftRuling(otherSide, distance));
    return {
      top: interpolatePoints(side.top, parallel.top, 0.5),
      bottom: interpolatePoints(side.bottom, parallel.bottom, 0.5),
    };
  });
}

/** Samples `outline` between two fractions of its width, and `PADDING_COLUMNS` beyond them. */
function sampleGutterBand(
  frame: RgbaImage,
  outline: PageEdges,
  firstFraction: number,
  lastFraction: number,
): RulingBand {
  const [left, right] = estimateRulings(outline, frame);
  const columnFraction = COLUMN_WIDTH_PIXELS / getRulingDistance(left, right);
  const padding = PADDING_COLUMNS * columnFraction;
  const [first, last] = [firstFraction - padding, lastFraction + padding]
    .map(createRulingInterpolator(left, right))
    .map((ruling) => clipRuling(outline, ruling));
  const columnCount = Math.round((lastFraction - firstFraction) / columnFraction) + 2 * PADDING_COLUMNS + 1;
  return sampleBand(frame, first, last, columnCount);
}

/** Returns a function from a line through `band` to the score of the notches at its two ends. */
function createNotchScorer(frame: RgbaImage, outline: PageEdges, band: RulingBand) {
  const rulings = Array.from({ length: band.columnCount + 2 * NOTCH_RADIUS_RULINGS }, (_, index) =>
    clipRuling(outline, band.getColumnRuling(index - NOTCH_RADIUS_RULINGS)),
  );
  const topScores = scoreNotches(frame, rulings, 'top');
  const bottomScores = scoreNotches(frame, rulings, 'bottom');
  return (column: number, tilt: number) =>
    (NOTCH_WEIGHT * ((topScores[column - tilt] ?? 0) + (bottomScores[column + tilt] ?? 0))) / 2;
}

/** Finds the most gutter-like ruling between two fractions of the way across `outline`. */
export function findSpine(
  frame: RgbaImage,
  outline: PageEdges,
  firstFraction: number,
  lastFraction: number,
): Spine {
  const band = sampleGutterBand(frame, outline, firstFraction, lastFraction);
  const scoreEnds = createNotchScorer(frame, outline, band);
  const scoreLine = (mean: number, column: number, tilt: number) => mean + scoreEnds(column, tilt);
  const gutterScores = scoreGutter(band, VALLEY_RADII);
  const isCut = [getLeftSide(outline), getRightSide(outline)].some((side) => isOnBorder(side, frame));
  const maxTilt = isCut ? MAX_CUT_TILT_COLUMNS : MAX_TILT_COLUMNS;
  const lines = scoreColumns(gutterScores, maxTilt, scoreLine).slice(PADDING_COLUMNS, -PADDING_COLUMNS);
  const valleyScores = lines.map(({ column, tilt, score }) => score - scoreEnds(column, tilt));
  const baselineScore = Math.max(0, computeQuantile(valleyScores, BASELINE_QUANTILE));
  const best = findBestLine(lines);
  return { ruling: getBandRuling(band, best), score: best.score - baselineScore };
}

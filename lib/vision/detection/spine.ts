import { computeQuantile } from '../geometry/statistics';
import type { PageEdges, Size } from '../geometry/types';
import { interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { NOTCH_RADIUS_RULINGS, scoreNotches } from './notches';
import {
  getLeftSide,
  getRightSide,
  getSignedDistance,
  createRulingInterpolator,
  isOnBorder,
  getRulingDistance,
  clipRuling,
  type Ruling,
} from './outline';
import {
  BAND_ROW_COUNT,
  findBestLines,
  getBandRuling,
  sampleBand,
  shiftRuling,
  type RulingBand,
} from './ruling-band';

const COLUMN_WIDTH_PIXELS = 2;
const MAX_TILT_COLUMNS = 12;
/** The gutter is sought as a thin crease and as a wide shadow: this many columns to either side. */
const VALLEY_RADII = [2, 6];
/** The contrast at which a valley counts in full, so that one dark row cannot outweigh many faint ones. */
const FULL_VALLEY_CONTRAST = 0.06;
/** Where one page hides the gutter, it is a step. This share of a step counts as a valley's depth. */
const STEP_SHARE = 0.4;
const FULL_INK_CONTRAST = 0.3;
const INK_WEIGHT = 0.4;
const NOTCH_WEIGHT = 0.7;
const CREASE_RADIUS_PIXELS = 4;
const CREASE_RADII = [1, 3];
/** Keys, tiles and ruled lines have many valleys. A gutter stands out from this quantile of all columns. */
const RIVAL_QUANTILE = 0.8;

export interface Spine {
  ruling: Ruling;
  /** About 1 for a clear gutter, and under 0.2 inside a page. */
  score: number;
}

function clampUnit(value: number): number {
  return value > 1 ? 1 : value < -1 ? -1 : value;
}

/** Scores each entry for being darker than both of its sides and free of print. */
function scoreGutter({ columnCount, paper, ink }: RulingBand, radii: number[]): Float32Array {
  const scores = ink.map((contrast) => -INK_WEIGHT * clampUnit(contrast / FULL_INK_CONTRAST));
  for (const radius of radii) {
    for (let row = 0; row < BAND_ROW_COUNT; row++) {
      const end = (row + 1) * columnCount - radius;
      for (let index = row * columnCount + radius; index < end; index++) {
        const left = paper[index - radius] - paper[index];
        const right = paper[index + radius] - paper[index];
        const depth = left < right ? left + STEP_SHARE * (right - left) : right + STEP_SHARE * (left - right);
        scores[index] += clampUnit(depth / FULL_VALLEY_CONTRAST) / radii.length;
      }
    }
  }
  return scores;
}

/** Returns the darkest line within a few pixels of `ruling`. */
export function findCrease(frame: RgbaImage, ruling: Ruling): Ruling {
  const padding = 3 * CREASE_RADIUS_PIXELS;
  const band = sampleBand(
    frame,
    shiftRuling(ruling, -padding),
    shiftRuling(ruling, padding),
    2 * padding + 1,
  );
  const lines = findBestLines(scoreGutter(band, CREASE_RADII), CREASE_RADIUS_PIXELS, (mean) => mean).slice(
    2 * CREASE_RADIUS_PIXELS,
    -2 * CREASE_RADIUS_PIXELS,
  );
  return getBandRuling(
    band,
    lines.reduce((a, b) => (b.score > a.score ? b : a)),
  );
}

/** The frame's border is no ruling, so a side that it cuts takes the direction of the other side. */
function getTrueSides(outline: PageEdges, frameSize: Size): Ruling[] {
  const sides = [getLeftSide(outline), getRightSide(outline)];
  return sides.map((side, index) => {
    const otherSide = sides[1 - index];
    if (!isOnBorder(side, frameSize) || isOnBorder(otherSide, frameSize)) return side;
    return shiftRuling(
      otherSide,
      getSignedDistance(otherSide, interpolatePoints(side.top, side.bottom, 0.5)),
    );
  });
}

/** Finds the most gutter-like ruling between two fractions of the way across `outline`. */
export function findSpine(
  frame: RgbaImage,
  outline: PageEdges,
  firstFraction: number,
  lastFraction: number,
): Spine {
  const [left, right] = getTrueSides(outline, frame);
  const getRuling = (fraction: number) =>
    clipRuling(outline, createRulingInterpolator(left, right)(fraction));
  const width = getRulingDistance(left, right);
  const columnFraction = COLUMN_WIDTH_PIXELS / width;
  const padding = Math.max(...VALLEY_RADII);
  const columnCount = Math.round((lastFraction - firstFraction) / columnFraction) + 2 * padding + 1;
  const getFraction = (column: number) => firstFraction + (column - padding) * columnFraction;
  const band = sampleBand(
    frame,
    getRuling(getFraction(0)),
    getRuling(getFraction(columnCount - 1)),
    columnCount,
  );
  const rulings = Array.from({ length: columnCount + 2 * NOTCH_RADIUS_RULINGS }, (_, index) =>
    clipRuling(outline, band.getColumnRuling(index - NOTCH_RADIUS_RULINGS)),
  );
  const topNotches = scoreNotches(frame, rulings, 'top');
  const bottomNotches = scoreNotches(frame, rulings, 'bottom');
  const getNotch = (column: number, tilt: number) =>
    ((topNotches[column - tilt] ?? 0) + (bottomNotches[column + tilt] ?? 0)) / 2;
  const lines = findBestLines(
    scoreGutter(band, VALLEY_RADII),
    MAX_TILT_COLUMNS,
    (mean, column, tilt) => mean + NOTCH_WEIGHT * getNotch(column, tilt),
  ).slice(padding, -padding);
  const rivalScore = Math.max(
    0,
    computeQuantile(
      lines.map(({ column, tilt, score }) => score - NOTCH_WEIGHT * getNotch(column, tilt)),
      RIVAL_QUANTILE,
    ),
  );
  const best = lines.reduce((a, b) => (b.score > a.score ? b : a));
  return { ruling: getBandRuling(band, best), score: best.score - rivalScore };
}

import type { PageEdges, Point } from '../geometry/types';
import { computeDotProduct, getDirection, interpolatePoints, subtractPoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { getLeftSide, getRightSide, getRuling, getRulingDistance, clipRuling, type Ruling } from './outline';
import { BAND_ROW_COUNT, findBestLines, getBandRuling, sampleBand, type RulingBand } from './ruling-band';

const COLUMN_WIDTH_PIXELS = 2;
const MAX_TILT_COLUMNS = 9;
/** The gutter is sought as a thin crease and as a wide shadow: this many columns to either side. */
const VALLEY_RADII = [2, 6];
/** The contrast at which a valley counts in full, so that one dark row cannot outweigh many faint ones. */
const FULL_VALLEY_CONTRAST = 0.1;
const FULL_INK_CONTRAST = 0.3;
const INK_WEIGHT = 0.4;
/** The notch is measured against the edge at this fraction of the book's width to either side. */
const NOTCH_RADIUS = 0.06;
const FULL_NOTCH_SLOPE = 0.2;
const NOTCH_WEIGHT = 0.5;

export interface Spine {
  ruling: Ruling;
  /** The position from the outline's left side (0) to its right side (1). */
  fraction: number;
  /** About 1 for a clear gutter, and under 0.2 inside a page. */
  score: number;
}

function clampUnit(value: number): number {
  return value > 1 ? 1 : value < -1 ? -1 : value;
}

/** Scores each entry for being darker than both of its sides and free of print. */
function scoreGutter({ columnCount, paper, ink }: RulingBand): Float32Array {
  const scores = ink.map((contrast) => -INK_WEIGHT * clampUnit(contrast / FULL_INK_CONTRAST));
  for (const radius of VALLEY_RADII) {
    for (let row = 0; row < BAND_ROW_COUNT; row++) {
      const end = (row + 1) * columnCount - radius;
      for (let index = row * columnCount + radius; index < end; index++) {
        const left = paper[index - radius] - paper[index];
        const right = paper[index + radius] - paper[index];
        const depth = (left < right ? 3 * left + right : left + 3 * right) / 4;
        scores[index] += clampUnit(depth / FULL_VALLEY_CONTRAST) / VALLEY_RADII.length;
      }
    }
  }
  return scores;
}

function getCurvePoint(curve: Point[], fraction: number): Point {
  const position = fraction * (curve.length - 1);
  const index = Math.max(0, Math.min(curve.length - 2, Math.floor(position)));
  return interpolatePoints(curve[index], curve[index + 1], position - index);
}

/** Returns from -1 to 1: how far `curve` dips along `inward` at `fraction`. */
function scoreNotch(curve: Point[], fraction: number, inward: Point, width: number): number {
  const chordMiddle = interpolatePoints(
    getCurvePoint(curve, fraction - NOTCH_RADIUS),
    getCurvePoint(curve, fraction + NOTCH_RADIUS),
    0.5,
  );
  const depth = computeDotProduct(subtractPoints(getCurvePoint(curve, fraction), chordMiddle), inward);
  return clampUnit(depth / (NOTCH_RADIUS * width * FULL_NOTCH_SLOPE));
}

/** Finds the most gutter-like ruling that is at least `margin`, a fraction of the width, from both sides. */
export function findSpine(frame: RgbaImage, outline: PageEdges, margin: number): Spine {
  const width = getRulingDistance(getLeftSide(outline), getRightSide(outline));
  const columnFraction = COLUMN_WIDTH_PIXELS / width;
  const padding = Math.max(...VALLEY_RADII);
  const columnCount = Math.round((1 - 2 * margin) / columnFraction) + 2 * padding + 1;
  const getFraction = (column: number) => margin + (column - padding) * columnFraction;
  const band = sampleBand(
    frame,
    getRuling(outline, getFraction(0)),
    getRuling(outline, getFraction(columnCount - 1)),
    columnCount,
  );
  const down = getDirection(band.first.top, band.first.bottom);
  const up = { x: -down.x, y: -down.y };
  const lines = findBestLines(scoreGutter(band), MAX_TILT_COLUMNS, (mean) => mean)
    .slice(padding, -padding)
    .map((line) => {
      const topNotch = scoreNotch(outline.top, getFraction(line.column - line.tilt), down, width);
      const bottomNotch = scoreNotch(outline.bottom, getFraction(line.column + line.tilt), up, width);
      return { ...line, score: line.score + (NOTCH_WEIGHT * (topNotch + bottomNotch)) / 2 };
    });
  const best = lines.reduce((a, b) => (b.score > a.score ? b : a));
  return {
    ruling: clipRuling(outline, getBandRuling(band, best)),
    fraction: getFraction(best.column),
    score: best.score,
  };
}

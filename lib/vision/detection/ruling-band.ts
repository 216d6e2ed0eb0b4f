import type { RgbaImage } from '../images/rendering';
import { LOGARITHMS } from './cell-image';
import { createRulingInterpolator, type Ruling } from './ruling';

export const BAND_ROW_COUNT = 28;
/** A row is higher than a line of text, so one of this many samples down it falls between two lines. */
const SAMPLES_PER_ROW = 4;

/** The frame between two rulings, sampled so that each column is a ruling. Arrays are row-major. */
export interface RulingBand {
  getColumnRuling(column: number): Ruling;
  columnCount: number;
  /** The logarithm of each entry's brightest sample. Text vanishes, while a line along a ruling stays. */
  paper: Float32Array;
  /** The contrast within each entry: high on print, and low on a margin, the gutter and the page stack. */
  ink: Float32Array;
}

/** A straight line through a band. */
export interface BandLine {
  /** The column at the middle row. */
  column: number;
  /** The columns that the line moves from the middle row to the bottom. */
  tilt: number;
  score: number;
}

export function sampleBand(
  { width, height, pixels }: RgbaImage,
  first: Ruling,
  last: Ruling,
  columnCount: number,
): RulingBand {
  const paper = new Float32Array(BAND_ROW_COUNT * columnCount);
  const ink = new Float32Array(BAND_ROW_COUNT * columnCount);
  const interpolateRulings = createRulingInterpolator(first, last);
  const getColumnRuling = (column: number) => interpolateRulings(column / (columnCount - 1));
  const [maxX, maxY] = [width - 1, height - 1];
  for (let column = 0; column < columnCount; column++) {
    const { top, bottom } = getColumnRuling(column);
    const stepX = (bottom.x - top.x) / (BAND_ROW_COUNT * SAMPLES_PER_ROW);
    const stepY = (bottom.y - top.y) / (BAND_ROW_COUNT * SAMPLES_PER_ROW);
    let x = top.x + stepX / 2;
    let y = top.y + stepY / 2;
    for (let index = column; index < BAND_ROW_COUNT * columnCount; index += columnCount) {
      let brightest = 0;
      let darkest = 255;
      for (let sample = 0; sample < SAMPLES_PER_ROW; sample++, x += stepX, y += stepY) {
        const pixelX = x < 0 ? 0 : x > maxX ? maxX : x | 0;
        const pixelY = y < 0 ? 0 : y > maxY ? maxY : y | 0;
        const green = pixels[(pixelY * width + pixelX) * 4 + 1];
        if (green > brightest) brightest = green;
        if (green < darkest) darkest = green;
      }
      paper[index] = LOGARITHMS[brightest];
      ink[index] = LOGARITHMS[brightest] - LOGARITHMS[darkest];
    }
  }
  return { getColumnRuling, columnCount, paper, ink };
}

function getRowShift(row: number, tilt: number): number {
  return Math.round(tilt * ((2 * row + 1) / BAND_ROW_COUNT - 1));
}

/** Returns, for each column, the mean of `values` along the line through it with `tilt`. */
export function averageAlongLines(values: Float32Array, tilt: number): Float32Array {
  const columnCount = values.length / BAND_ROW_COUNT;
  const sums = new Float32Array(columnCount);
  for (let row = 0; row < BAND_ROW_COUNT; row++) {
    const shift = getRowShift(row, tilt);
    const offset = row * columnCount + shift;
    const end = shift > 0 ? columnCount - shift : columnCount;
    for (let column = shift > 0 ? 0 : -shift; column < end; column++) sums[column] += values[offset + column];
  }
  for (let column = 0; column < columnCount; column++) sums[column] /= BAND_ROW_COUNT;
  return sums;
}

/** Returns, for each column, the line through it whose mean of `values` has the best `getScore`. */
export function scoreColumns(
  values: Float32Array,
  maxTilt: number,
  getScore: (mean: number, column: number, tilt: number) => number,
): BandLine[] {
  const lines = Array.from({ length: values.length / BAND_ROW_COUNT }, (_, column) => ({
    column,
    tilt: 0,
    score: -Infinity,
  }));
  for (let tilt = -maxTilt; tilt <= maxTilt; tilt++) {
    const means = averageAlongLines(values, tilt);
    for (let column = 0; column < lines.length; column++) {
      const score = getScore(means[column], column, tilt);
      if (score > lines[column].score) lines[column] = { column, tilt, score };
    }
  }
  return lines;
}

export function findBestLine(lines: BandLine[]): BandLine {
  return lines.reduce((best, line) => (line.score > best.score ? line : best));
}

export function getBandRuling({ getColumnRuling }: RulingBand, { column, tilt }: BandLine): Ruling {
  return { top: getColumnRuling(column - tilt).top, bottom: getColumnRuling(column + tilt).bottom };
}

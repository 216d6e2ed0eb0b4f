import { getRuling } from '../detection/outline';
import { computeMean } from '../geometry/statistics';
import type { PageEdges } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { sampleGreen } from './pyramid';

/** A page is sampled on a grid of this size, less this fraction at each side, where fingers hold it. */
const COLUMN_COUNT = 24;
const ROW_COUNT = 24;
const INSET = 0.1;
const PAGE_LENGTH = COLUMN_COUNT * ROW_COUNT;
/** A sample is compared with those this many columns to either side, which cancels shading and exposure. */
const CONTRAST_RADIUS = 3;
/** Larger contrasts are compressed, so that a picture or a finger cannot outweigh the text. */
const HALF_CONTRAST = 0.018;
/** Differences in green under this are rounding and sensor noise. */
const NOISE_LEVEL = 0.6;
/** The mean square under which a signature is a blank page's noise. */
const NOISE_ENERGY = 0.01;
/** Two detections of one page may be offset by this many columns. */
const MAX_SHIFT_COLUMNS = 1;
/** Signatures that differ by more than this belong to different pages. */
export const PAGE_TURN_DISTANCE = 0.5;
/** One printed half that is this near shows the same pages, whatever a hand covers of the rest. */
const MAX_MATCHING_HALF_DISTANCE = 0.3;
const MIN_PRINTED_ENERGY = 0.02;
/** The most that such pages differ: enough to show movement, and too little for a page turn. */
const PARTLY_COVERED_DISTANCE = 0.8 * PAGE_TURN_DISTANCE;

/** `columnHalf` is 0 on the left and 1 on the right, and `rowHalf` is 0 at the top and 1 at the bottom. */
interface Quadrant {
  columnHalf: number;
  rowHalf: number;
}

const QUADRANTS: Quadrant[] = [0, 1].flatMap((columnHalf) =>
  [0, 1].map((rowHalf) => ({ columnHalf, rowHalf })),
);

/** Mean squares over a part of two signatures: of both together, and of their difference. */
interface Comparison {
  energy: number;
  difference: number;
}

/** Returns how far `value` lies above or below both its neighbours. A shadow's edge gives 0, as does NaN. */
function measureRidge(left: number, value: number, right: number): number {
  const higher = Math.max(left, right) + NOISE_LEVEL;
  const lower = Math.min(left, right) - NOISE_LEVEL;
  return value > higher ? (value - higher) / value : value < lower ? (value - lower) / lower : 0;
}

function describeColumn(columns: number[][], column: number): number[] {
  const left = columns[Math.max(0, column - CONTRAST_RADIUS)];
  const right = columns[Math.min(COLUMN_COUNT - 1, column + CONTRAST_RADIUS)];
  const contrasts = columns[column].map((value, row) => measureRidge(left[row], value, right[row]));
  // The text's margins and the gap between columns run down every page alike.
  const median = [...contrasts].sort((a, b) => a - b)[ROW_COUNT / 2];
  return contrasts.map((contrast) => (contrast - median) / (Math.abs(contrast - median) + HALF_CONTRAST));
}

/** Describes the pattern of words, spaces and pictures on `pages`, whose edges are normalized. */
export function computeSignature(level: RgbaImage, pages: PageEdges[]): Float32Array {
  const signature = new Float32Array(pages.length * PAGE_LENGTH);
  const getFraction = (index: number, count: number) => INSET + ((1 - 2 * INSET) * index) / (count - 1);
  const rowFractions = Array.from({ length: ROW_COUNT }, (_, row) => getFraction(row, ROW_COUNT));
  pages.forEach((page, pageIndex) => {
    const columns = Array.from({ length: COLUMN_COUNT }, (_, column) => {
      const { top, bottom } = getRuling(page, getFraction(column, COLUMN_COUNT));
      return rowFractions.map((fraction) =>
        sampleGreen(level, top.x + (bottom.x - top.x) * fraction, top.y + (bottom.y - top.y) * fraction),
      );
    });
    for (let column = 0; column < COLUMN_COUNT; column++) {
      signature.set(describeColumn(columns, column), pageIndex * PAGE_LENGTH + column * ROW_COUNT);
    }
  });
  return signature;
}

function compareQuadrant(
  first: Float32Array,
  second: Float32Array,
  { columnHalf, rowHalf }: Quadrant,
): Comparison {
  const start = (columnHalf * first.length) / 2;
  const end = start + first.length / 2;
  const firstRow = (rowHalf * ROW_COUNT) / 2;
  const sumProducts = (a: Float32Array, b: Float32Array, shiftColumns: number) => {
    const shift = shiftColumns * ROW_COUNT;
    let sum = 0;
    for (
      let columnStart = Math.max(start, start - shift);
      columnStart < Math.min(end, end - shift);
      columnStart += ROW_COUNT
    ) {
      for (let index = columnStart + firstRow, last = index + ROW_COUNT / 2; index < last; index++)
        sum += a[index] * b[index + shift];
    }
    return sum / (first.length / 4);
  };
  const energy = sumProducts(first, first, 0) + sumProducts(second, second, 0);
  const products = [-MAX_SHIFT_COLUMNS, 0, MAX_SHIFT_COLUMNS].map((shift) =>
    sumProducts(first, second, shift),
  );
  return { energy, difference: energy - 2 * Math.max(0, ...products) };
}

function measureDistance(quadrants: Comparison[]): number {
  return (
    computeMean(quadrants.map(({ difference }) => difference)) /
    (computeMean(quadrants.map(({ energy }) => energy)) + NOISE_ENERGY)
  );
}

/** Returns from 0 (the same printed pages) to 1 (unrelated pages). See `PAGE_TURN_DISTANCE`. */
export function compareSignatures(first: Float32Array, second: Float32Array): number {
  if (first.length !== second.length) return 1;
  const quadrants = QUADRANTS.map((quadrant) => ({
    ...quadrant,
    ...compareQuadrant(first, second, quadrant),
  }));
  const halves = [0, 1].flatMap((half) => [
    quadrants.filter(({ columnHalf }) => columnHalf === half),
    quadrants.filter(({ rowHalf }) => rowHalf === half),
  ]);
  const hasMatchingHalf = halves.some(
    (half) =>
      half.every(({ energy }) => energy >= MIN_PRINTED_ENERGY) &&
      measureDistance(half) <= MAX_MATCHING_HALF_DISTANCE,
  );
  return Math.min(measureDistance(quadrants), hasMatchingHalf ? PARTLY_COVERED_DISTANCE : 1);
}

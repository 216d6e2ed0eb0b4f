import { getRuling } from '../detection/outline';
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
/** Larger contrasts are compressed, so that a shadow's edge or a finger cannot outweigh the text. */
const HALF_CONTRAST = 0.03;
/** The mean square under which a signature is a blank page's noise. */
const NOISE_ENERGY = 0.01;
/** Two detections of one page may be offset by this many columns. */
const MAX_SHIFT_COLUMNS = 1;

function describeColumn(columns: number[][], column: number): number[] {
  const left = columns[Math.max(0, column - CONTRAST_RADIUS)];
  const right = columns[Math.min(COLUMN_COUNT - 1, column + CONTRAST_RADIUS)];
  const contrasts = columns[column].map((value, row) => (2 * value) / (left[row] + right[row] + 1) - 1 || 0);
  // The gutter's shadow and the text's margins run down every page alike.
  const median = [...contrasts].sort((a, b) => a - b)[ROW_COUNT / 2];
  return contrasts.map((contrast) => (contrast - median) / (Math.abs(contrast - median) + HALF_CONTRAST));
}

/** Describes the pattern of words, line ends and pictures on `pages`, whose edges are normalized. */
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

/** Returns from 0 (the same printed pages) to 1 (unrelated pages). Over 0.5 means that a page was turned. */
export function compareSignatures(first: Float32Array, second: Float32Array): number {
  if (first.length !== second.length) return 1;
  let energy = NOISE_ENERGY * first.length;
  let difference = 0;
  for (let start = 0; start < first.length; start += PAGE_LENGTH) {
    let pageEnergy = 0;
    for (let index = start; index < start + PAGE_LENGTH; index++)
      pageEnergy += first[index] * first[index] + second[index] * second[index];
    let bestProduct = 0;
    for (
      let shift = -MAX_SHIFT_COLUMNS * ROW_COUNT;
      shift <= MAX_SHIFT_COLUMNS * ROW_COUNT;
      shift += ROW_COUNT
    ) {
      let product = 0;
      const end = start + PAGE_LENGTH - Math.max(0, shift);
      for (let index = start + Math.max(0, -shift); index < end; index++)
        product += first[index] * second[index + shift];
      bestProduct = Math.max(bestProduct, product);
    }
    energy += pageEnergy;
    difference += pageEnergy - 2 * bestProduct;
  }
  return difference / energy;
}

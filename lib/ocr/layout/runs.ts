import type { SampleGrid } from './sample-grid';
import { TILE_SIZE, type ThresholdMap } from './thresholds';
import type { Bounds } from './types';

/** Horizontal runs of ink, in row order. Each array has one entry for each run. */
export interface Runs {
  count: number;
  lefts: Uint16Array;
  rights: Uint16Array;
  rows: Uint16Array;
}

function growArray(values: Uint16Array, length: number): Uint16Array<ArrayBuffer> {
  const grownValues = new Uint16Array(length);
  grownValues.set(values);
  return grownValues;
}

/**
 * Finds the runs of dark samples in `region`, or those of light samples if `isInverted`.
 * `region` and the result are in pixels of the analysed image.
 */
export function findRuns(
  { width, pixels, rowOffsets, stride, sampleWidth }: SampleGrid,
  { columnCount, thresholds }: ThresholdMap,
  region: Bounds,
  isInverted: boolean,
): Runs {
  const firstSample = Math.ceil(region.left / sampleWidth);
  const endSample = Math.min(width, Math.ceil(region.right / sampleWidth));
  const firstColumn = Math.floor(firstSample / TILE_SIZE);
  const tileStride = TILE_SIZE * stride;
  const pixelsPerByte = sampleWidth / stride;
  let lefts = new Uint16Array(0);
  let rights = new Uint16Array(0);
  let rows = new Uint16Array(0);
  let count = 0;

  for (let y = region.top; y < region.bottom; y++) {
    if (count + width > rows.length) {
      const capacity = 2 * (count + width);
      [lefts, rights, rows] = [lefts, rights, rows].map((values) => growArray(values, capacity));
    }
    const rowStart = rowOffsets[y];
    const rowEnd = rowStart + endSample * stride;
    let tile = Math.floor(y / TILE_SIZE) * columnCount + firstColumn;
    let tileEnd = rowStart + firstColumn * tileStride;
    let index = rowStart + firstSample * stride;
    let isInRun = false;
    while (index < rowEnd) {
      const threshold = thresholds[tile++];
      tileEnd = tileEnd + tileStride < rowEnd ? tileEnd + tileStride : rowEnd;
      if (threshold === 0) {
        if (isInRun) rights[count++] = (index - rowStart) * pixelsPerByte;
        isInRun = false;
        index = tileEnd;
      }
      // Most of the analysis time is spent in the two inner loops, so each makes only one test a sample.
      while (index < tileEnd) {
        if (isInRun === isInverted) while (index < tileEnd && pixels[index] >= threshold) index += stride;
        else while (index < tileEnd && pixels[index] < threshold) index += stride;
        if (index === tileEnd) break;
        if (isInRun) {
          rights[count++] = (index - rowStart) * pixelsPerByte;
        } else {
          lefts[count] = (index - rowStart) * pixelsPerByte;
          rows[count] = y;
        }
        isInRun = !isInRun;
        index += stride;
      }
    }
    if (isInRun) rights[count++] = endSample * sampleWidth;
  }
  return { count, lefts, rights, rows };
}

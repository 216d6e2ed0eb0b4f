import type { RgbaImage } from '../../vision/images/rendering';
import { GREEN_OFFSET, TILE_SIZE, type ThresholdMap } from './thresholds';
import type { Bounds } from './types';

/** Horizontal runs of ink, in row order. Each array has one entry for each run. */
export interface Runs {
  count: number;
  lefts: Uint16Array;
  rights: Uint16Array;
  rows: Uint16Array;
}

/** Finds the runs of dark pixels in `region`, or those of light pixels if `isInverted`. */
export function findRuns(
  { width, pixels }: RgbaImage,
  { columnCount, thresholds }: ThresholdMap,
  region: Bounds,
  isInverted: boolean,
): Runs {
  const capacity = Math.ceil((region.right - region.left + 1) / 2) * (region.bottom - region.top);
  const lefts = new Uint16Array(capacity);
  const rights = new Uint16Array(capacity);
  const rows = new Uint16Array(capacity);
  const firstColumn = Math.floor(region.left / TILE_SIZE);
  let count = 0;

  for (let y = region.top; y < region.bottom; y++) {
    const rowStart = y * width * 4 + GREEN_OFFSET;
    const rowEnd = rowStart + region.right * 4;
    let tile = Math.floor(y / TILE_SIZE) * columnCount + firstColumn;
    let tileEnd = rowStart + firstColumn * TILE_SIZE * 4;
    let index = rowStart + region.left * 4;
    let isInRun = false;
    while (index < rowEnd) {
      const threshold = thresholds[tile++];
      tileEnd = tileEnd + TILE_SIZE * 4 < rowEnd ? tileEnd + TILE_SIZE * 4 : rowEnd;
      if (threshold === 0) {
        if (isInRun) rights[count++] = (index - rowStart) >> 2;
        isInRun = false;
        index = tileEnd;
      }
      // Most of the analysis time is spent in the two inner loops, so each makes only one test a pixel.
      while (index < tileEnd) {
        if (isInRun === isInverted) while (index < tileEnd && pixels[index] >= threshold) index += 4;
        else while (index < tileEnd && pixels[index] < threshold) index += 4;
        if (index === tileEnd) break;
        if (isInRun) {
          rights[count++] = (index - rowStart) >> 2;
        } else {
          lefts[count] = (index - rowStart) >> 2;
          rows[count] = y;
        }
        isInRun = !isInRun;
        index += 4;
      }
    }
    if (isInRun) rights[count++] = region.right;
  }
  return { count, lefts, rights, rows };
}

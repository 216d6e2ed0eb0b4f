import { clamp } from '../geometry/statistics';
import type { Box, Size } from '../geometry/types';

/** One value a cell, row-major: 1 inside the mask and 0 outside. Its length is a multiple of 4. */
export type Mask = Uint8Array;

/** A connected set of cells. */
export interface Region {
  cells: Int32Array;
  /** The bounding box in cells. */
  box: Box;
}

/** Returns the 4-connected regions of `mask`. */
export function findRegions(mask: Mask, { width }: Size): Region[] {
  const unvisited = mask.slice();
  const queue = new Int32Array(mask.length);
  const regions: Region[] = [];
  let end = 0;
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    const start = end;
    let left = width;
    let right = 0;
    let lastCell = seed;
    unvisited[seed] = 0;
    queue[end++] = seed;
    for (let next = start; next < end; next++) {
      const cell = queue[next];
      const column = cell % width;
      if (column < left) left = column;
      if (column > right) right = column;
      if (cell > lastCell) lastCell = cell;
      if (column > 0 && unvisited[cell - 1]) unvisited[(queue[end++] = cell - 1)] = 0;
      if (column < width - 1 && unvisited[cell + 1]) unvisited[(queue[end++] = cell + 1)] = 0;
      if (cell >= width && unvisited[cell - width]) unvisited[(queue[end++] = cell - width)] = 0;
      if (unvisited[cell + width]) unvisited[(queue[end++] = cell + width)] = 0;
    }
    const top = Math.floor(seed / width);
    const box = { x: left, y: top, width: right + 1 - left, height: Math.floor(lastCell / width) + 1 - top };
    regions.push({ cells: queue.subarray(start, end), box });
  }
  return regions;
}

export function fillRegion(mask: Mask, { cells }: Region, value: 0 | 1): void {
  for (let index = 0; index < cells.length; index++) mask[cells[index]] = value;
}

/** Sets the cells of `box` that lie inside the grid. `box` has whole coordinates. */
export function fillBox(mask: Mask, { width, height }: Size, box: Box, value: 0 | 1): void {
  const left = clamp(box.x, 0, width);
  const right = clamp(box.x + box.width, 0, width);
  const end = clamp(box.y + box.height, 0, height) * width;
  for (let start = clamp(box.y, 0, height) * width; start < end; start += width)
    mask.fill(value, start + left, start + right);
}

export function countCellsInMask({ cells }: Region, mask: Mask): number {
  let count = 0;
  for (let index = 0; index < cells.length; index++) count += mask[cells[index]];
  return count;
}

export function growBox({ x, y, width, height }: Box, distance: number): Box {
  return { x: x - distance, y: y - distance, width: width + 2 * distance, height: height + 2 * distance };
}

/** Returns the horizontal runs of `mask` as boxes one cell high. */
export function findMaskRuns(mask: Mask, { width }: Size): Box[] {
  const runs: Box[] = [];
  for (let start = mask.indexOf(1); start >= 0;) {
    const row = Math.floor(start / width);
    let end = start + 1;
    while (end < (row + 1) * width && mask[end]) end++;
    runs.push({ x: start - row * width, y: row, width: end - start, height: 1 });
    start = mask.indexOf(1, end);
  }
  return runs;
}

export function drawBoxes(boxes: Box[], size: Size): Mask {
  const mask = new Uint8Array(size.width * size.height);
  for (const box of boxes) fillBox(mask, size, box, 1);
  return mask;
}

/** Returns `mask` grown by `radius` cells in every direction. */
export function dilateMask(mask: Mask, size: Size, radius: number): Mask {
  return drawBoxes(
    findMaskRuns(mask, size).map((run) => growBox(run, radius)),
    size,
  );
}

/** Views four cells as one integer, which makes a pass over a mask four times faster in Hermes. */
function getInt32View(mask: Mask): Int32Array {
  return new Int32Array(mask.buffer, mask.byteOffset, mask.length / 4);
}

export function countCells(mask: Mask): number {
  const groups = getInt32View(mask);
  let count = 0;
  // The remainder by 255 is the sum of an integer's bytes.
  for (let index = 0, end = groups.length; index < end; index++) count += groups[index] % 255;
  return count;
}

/** Returns the cells of `size` within `distance` of its border. */
export function drawBorderBand({ width, height }: Size, distance: number): Mask {
  const band = new Uint8Array(width * height).fill(1);
  fillBox(band, { width, height }, growBox({ x: 0, y: 0, width, height }, -distance), 0);
  return band;
}

export function uniteMasks(first: Mask, second: Mask): Mask {
  const result = first.slice();
  const groups = getInt32View(result);
  const secondGroups = getInt32View(second);
  for (let index = 0, end = groups.length; index < end; index++) groups[index] |= secondGroups[index];
  return result;
}

/** Returns the cells of `mask` that are not in `excluded`. */
export function subtractMask(mask: Mask, excluded: Mask): Mask {
  const result = mask.slice();
  const groups = getInt32View(result);
  const excludedGroups = getInt32View(excluded);
  for (let index = 0, end = groups.length; index < end; index++) groups[index] &= ~excludedGroups[index];
  return result;
}

/** Returns the cells of `mask` that lie in a full square of `side` cells (an opening). `width` is a multiple of 4. */
export function findSolidAreas(mask: Mask, size: Size, side: number): Mask {
  const gaps = invertMask(mask);
  let columnTops: Mask = mask.slice(0, Math.max(0, mask.length - (side - 1) * size.width));
  for (let row = 1; row < side; row++) columnTops = subtractMask(columnTops, gaps.subarray(row * size.width));
  const wideRuns = findMaskRuns(columnTops, size).filter((run) => run.width >= side);
  return drawBoxes(
    wideRuns.map((run) => ({ ...run, height: side })),
    size,
  );
}

export function invertMask(mask: Mask): Mask {
  return subtractMask(new Uint8Array(mask.length).fill(1), mask);
}

/** Returns the distance of the region's innermost cell from the grid's border, as a fraction of the grid. */
export function measureBorderDepth({ cells }: Region, { width, height }: Size): number {
  let maxDepth = 0;
  for (let index = 0; index < cells.length; index++) {
    const x = ((cells[index] % width) + 0.5) / width;
    const y = (((cells[index] / width) | 0) + 0.5) / height;
    const depth = Math.min(x, 1 - x, y, 1 - y);
    if (depth > maxDepth) maxDepth = depth;
  }
  return maxDepth;
}

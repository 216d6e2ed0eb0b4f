import type { Box, Size } from '../geometry/types';

/** One value a cell, row-major: 1 inside the mask and 0 outside. */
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
  const left = Math.max(0, box.x);
  const right = Math.max(0, Math.min(width, box.x + box.width));
  for (let row = Math.max(0, box.y); row < Math.min(height, box.y + box.height); row++) {
    mask.fill(value, row * width + left, row * width + right);
  }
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
export function findRuns(mask: Mask, { width }: Size): Box[] {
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

/** Returns `mask` grown by `radius` cells in every direction. */
export function dilateMask(mask: Mask, size: Size, radius: number): Mask {
  const result = new Uint8Array(mask.length);
  for (const run of findRuns(mask, size)) fillBox(result, size, growBox(run, radius), 1);
  return result;
}

/** Returns the cells of `mask` that are not in `excluded`. */
export function subtractMask(mask: Mask, excluded: Mask): Mask {
  const result = mask.slice();
  for (let cell = 0; cell < mask.length; cell++) if (excluded[cell]) result[cell] = 0;
  return result;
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

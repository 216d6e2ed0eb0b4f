import type { Size } from '../geometry/types';
import type { CellGrid } from './cell-grid';
import type { Mask } from './masks';

/** The brightness that blank paper has in each cell, and the paper's colour relative to it. */
export interface Illumination {
  brightness: Float32Array;
  redRatio: number;
  blueRatio: number;
}

/**
 * Fills the cells of `values` whose weight is 0 from a half-size copy, recursively (push-pull interpolation).
 * At least one weight must be 1.
 */
function fillGaps(values: Float32Array, weights: Mask, { width, height }: Size): void {
  if (!weights.includes(0)) return;
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const means = new Float32Array(half.width * half.height);
  const counts = new Uint8Array(means.length);
  for (let row = 0, cell = 0; row < height; row++) {
    for (let column = 0, halfRow = (row >> 1) * half.width; column < width; column++, cell++) {
      if (!weights[cell]) continue;
      const halfCell = halfRow + (column >> 1);
      means[halfCell] += (values[cell] - means[halfCell]) / ++counts[halfCell];
    }
  }
  fillGaps(means, counts, half);
  for (let cell = weights.indexOf(0); cell >= 0; cell = weights.indexOf(0, cell + 1)) {
    const row = (cell / width) | 0;
    const column = cell % width;
    const nearRow = (row >> 1) * half.width;
    const farRow = Math.min(half.height - 1, Math.max(0, (row >> 1) + (row & 1 ? 1 : -1))) * half.width;
    const nearColumn = column >> 1;
    const farColumn = Math.min(half.width - 1, Math.max(0, nearColumn + (column & 1 ? 1 : -1)));
    const near = 3 * means[nearRow + nearColumn] + means[nearRow + farColumn];
    const far = 3 * means[farRow + nearColumn] + means[farRow + farColumn];
    values[cell] = (3 * near + far) / 16;
  }
}

/** Measures the light on the `paper` cells, which must not be empty, and interpolates it across the others. */
export function estimateIllumination(grid: CellGrid, paper: Mask): Illumination {
  const { brightestColors } = grid;
  let red = 1;
  let green = 1;
  let blue = 1;
  for (let cell = 0; cell < paper.length; cell++) {
    if (!paper[cell]) continue;
    red += brightestColors[cell * 3];
    green += brightestColors[cell * 3 + 1];
    blue += brightestColors[cell * 3 + 2];
  }
  const brightness = new Float32Array(grid.background);
  fillGaps(brightness, paper, grid);
  return { brightness, redRatio: red / green, blueRatio: blue / green };
}

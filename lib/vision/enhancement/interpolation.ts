import { clamp } from '../geometry/statistics';
import type { Size } from '../geometry/types';
import type { Mask } from './masks';

/**
 * Fills the cells of `values` outside `known` from a half-size copy, recursively (push-pull interpolation).
 * `known` must not be empty.
 */
export function fillGaps(values: Float32Array, known: Mask, { width, height }: Size): void {
  if (!known.includes(0)) return;
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const means = new Float32Array(half.width * half.height);
  const counts = new Uint8Array(means.length);
  for (let row = 0, cell = 0; row < height; row++) {
    for (let column = 0, halfRow = (row >> 1) * half.width; column < width; column++, cell++) {
      if (!known[cell]) continue;
      const halfCell = halfRow + (column >> 1);
      means[halfCell] += (values[cell] - means[halfCell]) / ++counts[halfCell];
    }
  }
  fillGaps(means, counts, half);
  for (let cell = known.indexOf(0); cell >= 0; cell = known.indexOf(0, cell + 1)) {
    const row = (cell / width) | 0;
    const column = cell % width;
    const nearRow = (row >> 1) * half.width;
    const farRow = clamp((row >> 1) + (row & 1 ? 1 : -1), 0, half.height - 1) * half.width;
    const nearColumn = column >> 1;
    const farColumn = clamp(nearColumn + (column & 1 ? 1 : -1), 0, half.width - 1);
    const near = 3 * means[nearRow + nearColumn] + means[nearRow + farColumn];
    const far = 3 * means[farRow + nearColumn] + means[farRow + farColumn];
    values[cell] = (3 * near + far) / 16;
  }
}

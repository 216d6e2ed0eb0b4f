import type { SampleGrid } from './sample-grid';

/** In samples. */
export const TILE_SIZE = 16;

/** A tile's levels are measured in every third row, at every third sample. */
const MEASUREMENT_STEP = 3;
/** A tile holds ink only if its range of levels exceeds both limits. Show-through and shadows stay under them. */
const MIN_CONTRAST = 28;
const MIN_RELATIVE_CONTRAST = 0.22;
/** The threshold's position from the darkest (0) to the brightest (1) nearby level. It favours faint strokes. */
const THRESHOLD_FRACTION = 0.66;

/** The level that separates dark from light in each tile, row by row. It is 0 for a tile without contrast. */
export interface ThresholdMap {
  columnCount: number;
  thresholds: Uint8Array;
}

function measureTileLevels(grid: SampleGrid, columnCount: number, rowCount: number) {
  const { width, height, pixels, rowOffsets, stride } = grid;
  const minima = new Uint8Array(columnCount * rowCount).fill(255);
  const maxima = new Uint8Array(columnCount * rowCount);
  const tileStride = TILE_SIZE * stride;
  const step = MEASUREMENT_STEP * stride;
  for (let y = 0; y < height; y += MEASUREMENT_STEP) {
    const rowEnd = rowOffsets[y] + width * stride;
    // The measured samples shift from row to row, so that a thin vertical stroke cannot lie between them.
    const shift = ((y / MEASUREMENT_STEP) % MEASUREMENT_STEP) * stride;
    let tile = Math.floor(y / TILE_SIZE) * columnCount;
    for (let tileStart = rowOffsets[y]; tileStart < rowEnd; tileStart += tileStride, tile++) {
      const tileEnd = Math.min(rowEnd, tileStart + tileStride);
      let minimum = minima[tile];
      let maximum = maxima[tile];
      for (let index = tileStart + shift; index < tileEnd; index += step) {
        const level = pixels[index];
        if (level < minimum) minimum = level;
        if (level > maximum) maximum = level;
      }
      minima[tile] = minimum;
      maxima[tile] = maximum;
    }
  }
  return { minima, maxima };
}

/** Derives each tile's threshold from the levels in it and in its eight neighbors. */
export function computeThresholds(grid: SampleGrid): ThresholdMap {
  const columnCount = Math.ceil(grid.width / TILE_SIZE);
  const rowCount = Math.ceil(grid.height / TILE_SIZE);
  const { minima, maxima } = measureTileLevels(grid, columnCount, rowCount);
  const thresholds = new Uint8Array(columnCount * rowCount);
  for (let row = 0; row < rowCount; row++) {
    const lastRow = Math.min(rowCount - 1, row + 1);
    for (let column = 0; column < columnCount; column++) {
      const firstColumn = Math.max(0, column - 1);
      const lastColumn = Math.min(columnCount - 1, column + 1);
      let minimum = 255;
      let maximum = 0;
      for (let nearRow = Math.max(0, row - 1); nearRow <= lastRow; nearRow++) {
        const rowStart = nearRow * columnCount;
        for (let tile = rowStart + firstColumn; tile <= rowStart + lastColumn; tile++) {
          if (minima[tile] < minimum) minimum = minima[tile];
          if (maxima[tile] > maximum) maximum = maxima[tile];
        }
      }
      const contrast = maximum - minimum;
      if (contrast >= MIN_CONTRAST && contrast >= MIN_RELATIVE_CONTRAST * maximum) {
        thresholds[row * columnCount + column] = minimum + THRESHOLD_FRACTION * contrast;
      }
    }
  }
  return { columnCount, thresholds };
}

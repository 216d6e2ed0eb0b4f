import type { RgbaImage } from '../../vision/images/rendering';

export const TILE_SIZE = 16;
/** Layout analysis reads only the green channel, which is close to luminance and costs one array access. */
export const GREEN_OFFSET = 1;

const SAMPLE_STEP = 3;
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

function measureTileLevels({ width, height, pixels }: RgbaImage, columnCount: number, rowCount: number) {
  const minima = new Uint8Array(columnCount * rowCount).fill(255);
  const maxima = new Uint8Array(columnCount * rowCount);
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    const rowEnd = (y + 1) * width * 4;
    let tile = Math.floor(y / TILE_SIZE) * columnCount;
    for (let tileStart = y * width * 4; tileStart < rowEnd; tileStart += TILE_SIZE * 4, tile++) {
      const tileEnd = Math.min(rowEnd, tileStart + TILE_SIZE * 4);
      let minimum = minima[tile];
      let maximum = maxima[tile];
      for (let index = tileStart + GREEN_OFFSET; index < tileEnd; index += SAMPLE_STEP * 4) {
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
export function computeThresholds(image: RgbaImage): ThresholdMap {
  const columnCount = Math.ceil(image.width / TILE_SIZE);
  const rowCount = Math.ceil(image.height / TILE_SIZE);
  const { minima, maxima } = measureTileLevels(image, columnCount, rowCount);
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

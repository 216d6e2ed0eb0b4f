import type { Point, Size } from '../geometry/types';
import type { CellImage } from './cell-image';

/** The contrast across two cells under which a change is noise. */
const MIN_CONTRAST = 0.025;
/** The contrast at which `strength` is 0.5. Saturation makes an edge's length count more than its contrast. */
const HALF_STRENGTH_CONTRAST = 0.08;

export interface EdgePoint extends Point {
  /** The unit normal, which points to the lighter side. */
  normalX: number;
  normalY: number;
  /** From 0 to 1. */
  strength: number;
}

/** Edges one cell thick. Coordinates are in cells, with the first cell's centre at (0.5, 0.5). */
export interface EdgeMap extends Size {
  points: EdgePoint[];
  /** The point of each cell, row-major. */
  pointsByCell: (EdgePoint | null)[];
}

/** Returns each cell's gradient in whichever channel changes the most. */
function computeGradients({ width, height, lightness, redness, blueness }: CellImage) {
  const gradientsX = new Float32Array(width * height);
  const gradientsY = new Float32Array(width * height);
  const energies = new Float32Array(width * height);
  for (const channel of [lightness, redness, blueness]) {
    for (let y = 1; y < height - 1; y++) {
      const rowEnd = (y + 1) * width - 1;
      for (let index = y * width + 1; index < rowEnd; index++) {
        const gradientX = channel[index + 1] - channel[index - 1];
        const gradientY = channel[index + width] - channel[index - width];
        const energy = gradientX * gradientX + gradientY * gradientY;
        if (energy > MIN_CONTRAST * MIN_CONTRAST && energy > energies[index]) {
          energies[index] = energy;
          gradientsX[index] = gradientX;
          gradientsY[index] = gradientY;
        }
      }
    }
  }
  return { gradientsX, gradientsY, energies };
}

export function findEdges(cells: CellImage): EdgeMap {
  const { width, height, lightness } = cells;
  const { gradientsX, gradientsY, energies } = computeGradients(cells);
  const points: EdgePoint[] = [];
  const pointsByCell = new Array<EdgePoint | null>(width * height).fill(null);
  for (let index = width; index < width * (height - 1); index++) {
    const energy = energies[index];
    if (energy === 0) continue;
    const gradientX = gradientsX[index];
    const gradientY = gradientsY[index];
    const isVertical = gradientX * gradientX > gradientY * gradientY;
    const stride = isVertical ? 1 : width;
    const before = energies[index - stride];
    const after = energies[index + stride];
    if (energy <= before || energy < after) continue;

    const contrast = Math.sqrt(energy);
    const peakOffset = (after - before) / (2 * (2 * energy - before - after));
    const lightnessStep = lightness[index + stride] - lightness[index - stride];
    const sign = lightnessStep * (isVertical ? gradientX : gradientY) < 0 ? -1 : 1;
    const column = index % width;
    const point = {
      x: column + 0.5 + (isVertical ? peakOffset : 0),
      y: (index - column) / width + 0.5 + (isVertical ? 0 : peakOffset),
      normalX: (sign * gradientX) / contrast,
      normalY: (sign * gradientY) / contrast,
      strength: energy / (energy + HALF_STRENGTH_CONTRAST * HALF_STRENGTH_CONTRAST),
    };
    points.push(point);
    pointsByCell[index] = point;
  }
  return { width, height, points, pointsByCell };
}

import { clamp } from '../geometry/statistics';
import type { Point, Size } from '../geometry/types';

import type { CellImage } from './cell-image';
import { getRegionIndex, type RegionMap } from './region-map';

/** The contrast across two cells under which a change is noise. */
const MIN_CONTRAST = 0.03;
/** The contrast at which `strength` is 0.5. Saturation makes an edge's length count more than its contrast. */
const HALF_STRENGTH_CONTRAST = 0.065;

/** An edge is judged by the regions this many cells to either side. */
const REGION_DISTANCE_CELLS = 3;
// The share of its strength that an edge loses as part of an outline when it has:
/** background inside it, as wood grain does; */
const INNER_BACKGROUND_PENALTY = 0.9;
/** print right inside it, as a shadow's edge does, where a page has a margin; */
const INNER_PRINT_PENALTY = 0.5;
/** foreground outside it, as a picture's edge does; */
const OUTER_FOREGROUND_PENALTY = 0.3;
/** its darker side inside, since paper is usually lighter than what lies around it. */
const DARK_INTERIOR_PENALTY = 0.3;
/** A gradient that continues this many cells to either side is shading, and is discounted by this weight. */
const SHADING_RADIUS_CELLS = 3;
const SHADING_WEIGHT = 1.3;
const MIN_STRENGTH = 0.13;

export interface EdgePoint extends Point {
  /** The unit normal, which points to the lighter side. */
  normalX: number;
  normalY: number;
  /** From 0 to 1: its worth to an outline whose inside lies along the normal, or against it. */
  strengthAlong: number;
  strengthAgainst: number;
  /** The greater of the two. */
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

/** Returns the share of its strength that an edge keeps between two entries of `regions`. */
function getRelevance({ background, print }: RegionMap, innerIndex: number, outerIndex: number): number {
  const inner = background[innerIndex];
  const outer = background[outerIndex];
  return (
    (inner > 0 ? 1 - INNER_BACKGROUND_PENALTY * inner : 1) *
    (outer < 0 ? 1 + OUTER_FOREGROUND_PENALTY * outer : 1) *
    (1 - INNER_PRINT_PENALTY * print[innerIndex])
  );
}

function createEdgePoint(
  regions: RegionMap,
  x: number,
  y: number,
  normalX: number,
  normalY: number,
  strength: number,
): EdgePoint {
  const lighterIndex = getRegionIndex(
    regions,
    x + normalX * REGION_DISTANCE_CELLS,
    y + normalY * REGION_DISTANCE_CELLS,
  );
  const darkerIndex = getRegionIndex(
    regions,
    x - normalX * REGION_DISTANCE_CELLS,
    y - normalY * REGION_DISTANCE_CELLS,
  );
  const strengthAlong = strength * getRelevance(regions, lighterIndex, darkerIndex);
  const strengthAgainst =
    strength * getRelevance(regions, darkerIndex, lighterIndex) * (1 - DARK_INTERIOR_PENALTY);
  return {
    x,
    y,
    normalX,
    normalY,
    strengthAlong,
    strengthAgainst,
    strength: strengthAlong > strengthAgainst ? strengthAlong : strengthAgainst,
  };
}

/** Returns the part of the gradient at `index` that does not continue to either side, as shading would. */
function getAbruptShare(gradients: Float32Array, index: number, stride: number): number {
  const before = gradients[index - SHADING_RADIUS_CELLS * stride] ?? 0;
  const after = gradients[index + SHADING_RADIUS_CELLS * stride] ?? 0;
  return clamp(1 - (SHADING_WEIGHT * (before + after)) / (2 * gradients[index]), 0, 1);
}

export function findEdges(cells: CellImage, regions: RegionMap): EdgeMap {
  const { width, height, lightness } = cells;
  const { gradientsX, gradientsY, energies } = computeGradients(cells);
  const points: EdgePoint[] = [];
  const pointsByCell = new Array<EdgePoint | null>(width * height).fill(null);
  for (let index = width; index < width * (height - 1); index++) {
    const energy = energies[index];
    if (energy === 0) continue;
    const isVertical = gradientsX[index] * gradientsX[index] > energy / 2;
    const stride = isVertical ? 1 : width;
    const before = energies[index - stride];
    const after = energies[index + stride];
    if (energy <= before || energy < after) continue;

    const gradients = isVertical ? gradientsX : gradientsY;
    const abruptEnergy = energy * getAbruptShare(gradients, index, stride) ** 2;
    const strength = abruptEnergy / (abruptEnergy + HALF_STRENGTH_CONTRAST * HALF_STRENGTH_CONTRAST);
    if (strength < MIN_STRENGTH) continue;
    const peakOffset = (after - before) / (2 * (2 * energy - before - after));
    const lightnessStep = lightness[index + stride] - lightness[index - stride];
    const normalScale = (lightnessStep * gradients[index] < 0 ? -1 : 1) / Math.sqrt(energy);
    const column = index % width;
    const x = column + 0.5 + (isVertical ? peakOffset : 0);
    const y = (index - column) / width + 0.5 + (isVertical ? 0 : peakOffset);
    const point = createEdgePoint(
      regions,
      x,
      y,
      gradientsX[index] * normalScale,
      gradientsY[index] * normalScale,
      strength,
    );
    if (point.strength < MIN_STRENGTH) continue;
    points.push(point);
    pointsByCell[index] = point;
  }
  return { width, height, points, pointsByCell };
}

import type { Size } from '../geometry/types';
import type { CellImage } from './cell-image';

/** The map has one value for this many cells along each axis. */
export const BACKGROUND_STRIDE = 2;
/** Shading and noise change less than this from one map value to the next, and cost nothing to cross. */
const FREE_CONTRAST = 0.02;
/** Caps the cost of one step, so that a dark picture is no higher a barrier than a page's edge. */
const MAX_STEP_COST = 0.25;
/** The fraction of the frame's width and height, around its centre, that is taken to show the book. */
const CENTER_FRACTION = 0.36;
/** Distances well under this are all equally near. */
const DISTANCE_FLOOR = 0.1;
const SWEEP_COUNT = 2;

export interface BackgroundMap extends Size {
  /** From -1 (joined to the frame's centre, cut off from its border) to 1 (the reverse), row-major. */
  values: Float32Array;
}

interface StepCosts extends Size {
  fromLeft: Float32Array;
  fromAbove: Float32Array;
}

function computeStepCosts(cells: CellImage): StepCosts {
  const { lightness, redness, blueness } = cells;
  const width = Math.ceil(cells.width / BACKGROUND_STRIDE);
  const height = Math.ceil(cells.height / BACKGROUND_STRIDE);
  const getCost = (index: number, neighborIndex: number) => {
    const lightnessStep = lightness[index] - lightness[neighborIndex];
    const rednessStep = redness[index] - redness[neighborIndex];
    const bluenessStep = blueness[index] - blueness[neighborIndex];
    const cost =
      Math.sqrt(lightnessStep * lightnessStep + rednessStep * rednessStep + bluenessStep * bluenessStep) -
      FREE_CONTRAST;
    return cost < 0 ? 0 : cost > MAX_STEP_COST ? MAX_STEP_COST : cost;
  };
  const fromLeft = new Float32Array(width * height);
  const fromAbove = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = (y * cells.width + x) * BACKGROUND_STRIDE;
      fromLeft[y * width + x] = x > 0 ? getCost(index, index - BACKGROUND_STRIDE) : Infinity;
      fromAbove[y * width + x] = y > 0 ? getCost(index, index - cells.width * BACKGROUND_STRIDE) : Infinity;
    }
  }
  return { width, height, fromLeft, fromAbove };
}

/** Lowers each of `distances` to the cost of its cheapest path from a zero, by raster sweeps. */
function propagateDistances(distances: Float32Array, { width, fromLeft, fromAbove }: StepCosts): void {
  const count = distances.length;
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (let index = width; index < count; index++) {
      const viaLeft = distances[index - 1] + fromLeft[index];
      const viaAbove = distances[index - width] + fromAbove[index];
      const distance = viaLeft < viaAbove ? viaLeft : viaAbove;
      if (distance < distances[index]) distances[index] = distance;
    }
    for (let index = count - width - 1; index >= 0; index--) {
      const viaRight = distances[index + 1] + fromLeft[index + 1];
      const viaBelow = distances[index + width] + fromAbove[index + width];
      const distance = viaRight < viaBelow ? viaRight : viaBelow;
      if (distance < distances[index]) distances[index] = distance;
    }
  }
}

function fillCenter(values: Float32Array, { width, height }: Size, inset: Size, value: number): void {
  for (let y = inset.height; y < height - inset.height; y++) {
    values.fill(value, y * width + inset.width, (y + 1) * width - inset.width);
  }
}

/** Compares the contrast that must be crossed to reach each position from the centre and from the border. */
export function computeBackgroundMap(cells: CellImage): BackgroundMap {
  const costs = computeStepCosts(cells);
  const { width, height } = costs;
  const fromBorder = new Float32Array(width * height);
  fillCenter(fromBorder, costs, { width: 1, height: 1 }, Infinity);
  propagateDistances(fromBorder, costs);

  const fromCenter = new Float32Array(width * height).fill(Infinity);
  const getInset = (length: number) => Math.floor((length * (1 - CENTER_FRACTION)) / 2);
  fillCenter(fromCenter, costs, { width: getInset(width), height: getInset(height) }, 0);
  propagateDistances(fromCenter, costs);

  const values = fromCenter.map(
    (distance, index) => (distance - fromBorder[index]) / (distance + fromBorder[index] + DISTANCE_FLOOR),
  );
  return { width, height, values };
}

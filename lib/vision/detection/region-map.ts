import { clamp } from '../geometry/statistics';
import type { Size } from '../geometry/types';
import type { CellImage } from './cell-image';
import { computeBorderLikelihoods } from './color-likelihood';

/** The map has one entry for this many cells along each axis. */
export const REGION_STRIDE = 2;
/** Shading and noise change less than this from one entry to the next, and cost nothing to cross. */
const FREE_CONTRAST = 0.02;
/** Erased print and weave leave steps of up to this share of their roughness, which cost nothing either. */
const FREE_ROUGHNESS_SHARE = 0.25;
/** Caps the cost of one step, so that a dark picture is no higher a barrier than a page's edge. */
const MAX_STEP_COST = 0.25;
/** The fraction of the frame's width and height, around its centre, that is taken to show the book. */
const CENTER_FRACTION = 0.36;
/** Distances well under this are all equally near. */
const DISTANCE_FLOOR = 0.1;
const SWEEP_COUNT = 2;
/** The share of its background value that an entry keeps when its colour is not that of the border. */
const UNLIKE_BORDER_WEIGHT = 0.15;
/** The print value grows from 0 to 1 between these ink contrasts. */
const MIN_INK_CONTRAST = 0.01;
const FULL_INK_CONTRAST = 0.06;
/** Only text keeps this print value over several entries, so it marks the book wherever it lies. */
const DENSE_PRINT = 0.7;

/** What each part of the frame seems to be. Arrays are row-major. */
export interface RegionMap extends Size {
  /** From -1 (joined to the frame's centre, cut off from its border) to 1 (the reverse). */
  background: Float32Array;
  /** From 0 to 1: fine dark strokes on an even ground. */
  print: Float32Array;
}

interface StepCosts extends Size {
  fromLeft: Float32Array;
  fromAbove: Float32Array;
}

/** Returns the index of the entry at a position in cells, or of the nearest one. */
export function getRegionIndex({ width, height }: Size, x: number, y: number): number {
  return clamp((y / REGION_STRIDE) | 0, 0, height - 1) * width + clamp((x / REGION_STRIDE) | 0, 0, width - 1);
}

function subsampleChannel(
  channel: Float32Array,
  cellColumnCount: number,
  { width, height }: Size,
): Float32Array {
  const values = new Float32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const rowStart = y * cellColumnCount * REGION_STRIDE;
    for (let x = 0; x < width; x++) values[index++] = channel[rowStart + x * REGION_STRIDE];
  }
  return values;
}

function subsampleCells(cells: CellImage): CellImage {
  const size = {
    width: Math.ceil(cells.width / REGION_STRIDE),
    height: Math.ceil(cells.height / REGION_STRIDE),
  };
  return {
    ...size,
    lightness: subsampleChannel(cells.lightness, cells.width, size),
    redness: subsampleChannel(cells.redness, cells.width, size),
    blueness: subsampleChannel(cells.blueness, cells.width, size),
    roughness: subsampleChannel(cells.roughness, cells.width, size),
    ink: subsampleChannel(cells.ink, cells.width, size),
  };
}

/** Returns the cost of the step to each entry from the one `stride` before it. */
function computeAxisCosts(
  { lightness, redness, blueness, roughness }: CellImage,
  stride: number,
): Float32Array {
  const costs = new Float32Array(lightness.length);
  for (let index = stride, end = costs.length; index < end; index++) {
    const lightnessStep = lightness[index] - lightness[index - stride];
    const rednessStep = redness[index] - redness[index - stride];
    const bluenessStep = blueness[index] - blueness[index - stride];
    const contrast = Math.sqrt(
      lightnessStep * lightnessStep + rednessStep * rednessStep + bluenessStep * bluenessStep,
    );
    const cost = contrast - FREE_CONTRAST - FREE_ROUGHNESS_SHARE * roughness[index];
    if (cost > 0) costs[index] = cost < MAX_STEP_COST ? cost : MAX_STEP_COST;
  }
  return costs;
}

function computeStepCosts(entries: CellImage): StepCosts {
  const { width, height } = entries;
  const fromLeft = computeAxisCosts(entries, 1);
  for (let rowStart = 0; rowStart < width * height; rowStart += width) fromLeft[rowStart] = Infinity;
  return { width, height, fromLeft, fromAbove: computeAxisCosts(entries, width) };
}

/** Returns the cost of the cheapest path to each entry from one where `isSource` is 1, by raster sweeps. */
function computeDistances(isSource: Uint8Array, { width, fromLeft, fromAbove }: StepCosts): Float32Array {
  const count = isSource.length;
  const distances = new Float32Array(count);
  for (let index = 0; index < count; index++) distances[index] = isSource[index] ? 0 : Infinity;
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
  return distances;
}

/** Returns a mask that is `innerValue` further than `inset` from the border, and the opposite elsewhere. */
function createMask({ width, height }: Size, inset: Size, innerValue: 0 | 1): Uint8Array {
  const mask = new Uint8Array(width * height).fill(1 - innerValue);
  for (let y = inset.height; y < height - inset.height; y++) {
    mask.fill(innerValue, y * width + inset.width, (y + 1) * width - inset.width);
  }
  return mask;
}

function isDensePrint(print: Float32Array, index: number, width: number): boolean {
  return (
    print[index] >= DENSE_PRINT &&
    Math.min(print[index - 1], print[index + 1], print[index - width], print[index + width]) >= DENSE_PRINT
  );
}

/** Compares the contrast that must be crossed to reach each entry from the centre and from the border. */
function computeBackground(entries: CellImage, costs: StepCosts, print: Float32Array): Float32Array {
  const getInset = (length: number) => Math.floor((length * (1 - CENTER_FRACTION)) / 2);
  const isBorder = createMask(entries, { width: 1, height: 1 }, 0);
  const isCenter = createMask(
    entries,
    { width: getInset(entries.width), height: getInset(entries.height) },
    1,
  );
  const fromBorder = computeDistances(isBorder, costs);
  const likelihoods = computeBorderLikelihoods(entries, isBorder, isCenter);
  const isBook = isCenter.map(
    (isInside, index) => isInside || Number(isDensePrint(print, index, entries.width)),
  );
  return computeDistances(isBook, costs).map((fromCenter, index) => {
    const value = (fromCenter - fromBorder[index]) / (fromCenter + fromBorder[index] + DISTANCE_FLOOR);
    return value > 0
      ? value * (UNLIKE_BORDER_WEIGHT + (1 - UNLIKE_BORDER_WEIGHT) * likelihoods[index])
      : value;
  });
}

/** Averages `ink` over 3×3 entries, since it beats with the spacing of the lines of text. */
function computePrint({ width, ink }: CellImage): Float32Array {
  const print = new Float32Array(ink.length);
  const columnSums = new Float32Array(ink.length);
  for (let index = width; index < ink.length - width; index++)
    columnSums[index] = ink[index - width] + ink[index] + ink[index + width];
  for (let index = 1; index < ink.length - 1; index++) {
    const meanInk = (columnSums[index - 1] + columnSums[index] + columnSums[index + 1]) / 9;
    if (meanInk > MIN_INK_CONTRAST)
      print[index] = Math.min(1, (meanInk - MIN_INK_CONTRAST) / (FULL_INK_CONTRAST - MIN_INK_CONTRAST));
  }
  return print;
}

export function computeRegionMap(cells: CellImage): RegionMap {
  const entries = subsampleCells(cells);
  const costs = computeStepCosts(entries);
  const { width, height } = entries;
  const print = computePrint(entries);
  return { width, height, background: computeBackground(entries, costs, print), print };
}

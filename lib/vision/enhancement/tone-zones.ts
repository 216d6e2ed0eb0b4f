import type { Box } from '../geometry/types';
import { BLOCK_HEIGHT, BLOCK_WIDTH, type ToneLevels } from './tone-levels';
import type { PageAnalysis } from './types';

/**
 * Levels are rounded to this fraction of the ramp's width, so that a page has few zones and faint print gets finer
 * ones. Paper is white in every zone, so no border shows.
 */
const LEVEL_STEP = 0.07;
/** The radix of a zone's key, so it exceeds every width step. `MAX_BLACK_POINT` limits those to 21. */
const WIDTH_STEP_COUNT = 32;
/** Limits how much noise is amplified in the deepest shadow. */
const MIN_WHITE_LUMINANCE = 16;
const NO_ZONE = -1;

const LUMINANCE_LOGARITHMS = Float32Array.from({ length: 256 }, (_, luminance) =>
  Math.log(Math.max(MIN_WHITE_LUMINANCE, luminance + 0.5)),
);

/** A part of the page with one gray ramp. */
export interface ToneZone {
  /** In cells. */
  boxes: Box[];
  /** The luminances that become black and white, from 0 to 1. */
  blackLuminance: number;
  whiteLuminance: number;
}

/** Returns the distance from black to white as a fraction of the white level. */
function getRampWidth(widthStep: number): number {
  return Math.exp(-widthStep * LEVEL_STEP);
}

/** Returns a number for each cell that encodes its rounded levels, or `NO_ZONE` for a picture or an erasure. */
function computeZoneKeys(analysis: PageAnalysis, levels: ToneLevels): Int32Array {
  const { gridSize, paperLuminance, pictures, erasures } = analysis;
  const { blackPoints, whitePoints } = levels;
  const widthSteps = blackPoints.map((blackPoint, block) =>
    Math.round(-Math.log(1 - blackPoint / whitePoints[block]) / LEVEL_STEP),
  );
  const whiteStepSizes = widthSteps.map((widthStep) => LEVEL_STEP * getRampWidth(widthStep));
  const keys = new Int32Array(pictures.length).fill(NO_ZONE);
  for (let row = 0, cell = 0; row < gridSize.height; row++) {
    const rowStart = Math.floor(row / BLOCK_HEIGHT) * levels.width;
    for (let column = 0, end = gridSize.width; column < end; column++, cell++) {
      if (pictures[cell] || erasures[cell]) continue;
      const block = rowStart + ((column / BLOCK_WIDTH) | 0);
      const whiteLogarithm = LUMINANCE_LOGARITHMS[(paperLuminance[cell] * whitePoints[block]) | 0];
      const whiteStep = (whiteLogarithm / whiteStepSizes[block] + 0.5) | 0;
      keys[cell] = whiteStep * WIDTH_STEP_COUNT + widthSteps[block];
    }
  }
  return keys;
}

function createZone(key: number): ToneZone {
  const rampWidth = getRampWidth(key % WIDTH_STEP_COUNT);
  const whiteLuminance = Math.exp(Math.floor(key / WIDTH_STEP_COUNT) * LEVEL_STEP * rampWidth) / 255;
  return { boxes: [], blackLuminance: (1 - rampWidth) * whiteLuminance, whiteLuminance };
}

/** Groups the cells of paper and print by their levels. */
export function groupIntoZones(analysis: PageAnalysis, levels: ToneLevels): ToneZone[] {
  const { width, height } = analysis.gridSize;
  const keys = computeZoneKeys(analysis, levels);
  const zonesByKey = new Map<number, ToneZone>();
  for (let y = 0; y < height; y++) {
    for (let x = 0, end = 1; x < width; x = end++) {
      const key = keys[y * width + x];
      while (end < width && keys[y * width + end] === key) end++;
      if (key === NO_ZONE) continue;
      const zone = zonesByKey.get(key) ?? createZone(key);
      zone.boxes.push({ x, y, width: end - x, height: 1 });
      zonesByKey.set(key, zone);
    }
  }
  return [...zonesByKey.values()];
}

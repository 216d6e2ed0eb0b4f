import { clamp } from '../geometry/statistics';
import type { Point } from '../geometry/types';
import type { PageMapping } from './types';

const COLUMN_COUNT = 25;
const ROW_COUNT = 17;
/** Just below 1, so that the next node exists. */
const MAX_FIELD_COORDINATE = 0.999999;
/** The share of a node's value that smoothing passes to the next node. */
const HORIZONTAL_DECAY = 0.25;
const VERTICAL_DECAY = 0.45;
/** The weight, in segments, of the assumption that the slope is zero. It fades the field out away from text. */
const ZERO_SLOPE_WEIGHT = 1;
/** Each round fits what the previous ones left. At these slopes a segment's weight is halved. */
const OUTLIER_SLOPES = [0.3, 0.2, 0.1, 0.05];
/** The range of distances, in page heights, at which two traced lines are consecutive lines of a text block. */
const MIN_LINE_DISTANCE = 0.008;
const MAX_LINE_DISTANCE = 0.065;

interface SlopeSample extends Point {
  slope: number;
}

/** Returns the middle and the slope of each left-to-right segment of `polylines`. */
export function measureSlopes(polylines: Point[][]): SlopeSample[] {
  const samples: SlopeSample[] = [];
  for (const points of polylines) {
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const end = points[index];
      if (end.x <= start.x) continue;
      samples.push({
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        slope: (end.y - start.y) / (end.x - start.x),
      });
    }
  }
  return samples;
}

/** Interpolates `field`, whose nodes span the unit square, bilinearly. It is constant outside. */
function sampleField(field: Float64Array, x: number, y: number): number {
  const columnPosition = clamp(x, 0, MAX_FIELD_COORDINATE) * (COLUMN_COUNT - 1);
  const rowPosition = clamp(y, 0, MAX_FIELD_COORDINATE) * (ROW_COUNT - 1);
  const index = (rowPosition | 0) * COLUMN_COUNT + (columnPosition | 0);
  const columnFraction = columnPosition % 1;
  const upper = field[index] + (field[index + 1] - field[index]) * columnFraction;
  const lowerIndex = index + COLUMN_COUNT;
  const lower = field[lowerIndex] + (field[lowerIndex + 1] - field[lowerIndex]) * columnFraction;
  return upper + (lower - upper) * (rowPosition % 1);
}

/** Spreads `count` values, `stride` apart, both ways with exponential `decay`. */
function smoothExponentially(
  field: Float64Array,
  start: number,
  stride: number,
  count: number,
  decay: number,
): void {
  const end = start + (count - 1) * stride;
  for (let index = start + stride; index <= end; index += stride)
    field[index] += decay * field[index - stride];
  // The forward pass would have continued beyond the end, and the backward pass would have returned that.
  field[end] /= 1 - decay * decay;
  for (let index = end - stride; index >= start; index -= stride)
    field[index] += decay * field[index + stride];
}

function smoothField(field: Float64Array): void {
  for (let row = 0; row < ROW_COUNT; row++)
    smoothExponentially(field, row * COLUMN_COUNT, 1, COLUMN_COUNT, HORIZONTAL_DECAY);
  for (let column = 0; column < COLUMN_COUNT; column++)
    smoothExponentially(field, column, COLUMN_COUNT, ROW_COUNT, VERTICAL_DECAY);
}

/** Integrates each row of `slopes` to vertical offsets that are zero in the middle column. */
function integrateSlopes(slopes: Float64Array): Float64Array {
  const offsets = new Float64Array(slopes.length);
  for (let start = 0; start < slopes.length; start += COLUMN_COUNT) {
    for (let index = start + 1; index < start + COLUMN_COUNT; index++) {
      offsets[index] = offsets[index - 1] + (slopes[index - 1] + slopes[index]) / (2 * (COLUMN_COUNT - 1));
    }
    const middleOffset = offsets[start + (COLUMN_COUNT >> 1)];
    for (let index = start; index < start + COLUMN_COUNT; index++) offsets[index] -= middleOffset;
  }
  return offsets;
}

/** Fits the offsets by robust normalized convolution of the slopes. Its nodes lie on the corrected page. */
function fitOffsets(samples: SlopeSample[]): Float64Array {
  const slopes = new Float64Array(COLUMN_COUNT * ROW_COUNT);
  const correctedY = Float64Array.from(samples, ({ y }) => y);
  let offsets: Float64Array = new Float64Array(slopes.length);
  for (const outlierSlope of OUTLIER_SLOPES) {
    const errorSums = new Float64Array(slopes.length);
    const weightSums = new Float64Array(slopes.length);
    for (let index = 0; index < samples.length; index++) {
      const { x, slope } = samples[index];
      const y = samples[index].y - sampleField(offsets, x, correctedY[index]);
      correctedY[index] = y;
      const error = slope - sampleField(slopes, x, y);
      const weight = 1 / (1 + (error * error) / (outlierSlope * outlierSlope));
      const node =
        Math.round(clamp(y, 0, 1) * (ROW_COUNT - 1)) * COLUMN_COUNT +
        Math.round(clamp(x, 0, 1) * (COLUMN_COUNT - 1));
      errorSums[node] += weight * error;
      weightSums[node] += weight;
    }
    smoothField(errorSums);
    smoothField(weightSums);
    for (let node = 0; node < slopes.length; node++)
      slopes[node] += errorSums[node] / (weightSums[node] + ZERO_SLOPE_WEIGHT);
    offsets = integrateSlopes(slopes);
  }
  return offsets;
}

/** A line's centre rises and falls with its letters. That averages out in a block, but would bend a lone heading. */
function removeIsolatedLines(lines: Point[][]): Point[][] {
  const middleYValues = lines.map((line) => line[line.length >> 1].y);
  return lines.filter((_, index) =>
    middleYValues.some((y) => {
      const distance = Math.abs(y - middleYValues[index]);
      return distance > MIN_LINE_DISTANCE && distance < MAX_LINE_DISTANCE;
    }),
  );
}

/**
 * Real pages are not exact cylinders. Returns `page` with the smooth vertical offsets that make `lines`
 * (in photo coordinates) straight. The page coordinates of `page` run from 0 to 1.
 */
export function correctResidual(page: PageMapping, lines: Point[][]): PageMapping {
  const blockLines = removeIsolatedLines(lines.map((line) => line.map(page.mapToPage)));
  const offsets = fitOffsets(measureSlopes(blockLines));
  return {
    mapToPhoto: ({ x, y }) => page.mapToPhoto({ x, y: y + sampleField(offsets, x, y) }),
    mapToPage(photoPoint) {
      const { x, y } = page.mapToPage(photoPoint);
      return { x, y: y - sampleField(offsets, x, y - sampleField(offsets, x, y)) };
    },
  };
}

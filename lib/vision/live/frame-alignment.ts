// Aligns a frame with a keyframe by inverse compositional Lucas-Kanade, in normalized coordinates.
import {
  applyHomography,
  createQuadHomography,
  invertHomography,
  multiplyHomographies,
  type Homography,
} from '../geometry/homography';
import { solveLinearSystem } from '../geometry/linear-system';
import { FULL_FRAME_QUAD } from '../geometry/quad';
import type { Quad } from '../geometry/types';
import { computeDistance } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { sampleGreen } from './pyramid';

/** The template covers the book and this fraction of its size around it, so that it holds the edges. */
const TEMPLATE_PADDING = 0.05;
/** Each level is divided into this many blocks along each axis, and a block gives its steepest pixel. */
const BLOCK_COUNT = 18;
const MAX_ITERATION_COUNT = 6;
/** An update that moves the image by less than this ends the iteration, in pixels of the level. */
const CONVERGED_SHIFT_PIXELS = 0.1;
/** Keeps the system solvable when the template does not constrain a parameter, as on a blank page. */
const DAMPING = 1;
const PARAMETER_COUNT = 8;

interface TemplatePoint {
  x: number;
  y: number;
  value: number;
  /** The change of `value` with each parameter of the homography. */
  derivatives: number[];
}

export interface LevelTemplate {
  points: TemplatePoint[];
  hessian: number[][];
}

export interface Alignment {
  /** Maps the keyframe to the frame. */
  motion: Homography;
  /** The correlation of the aligned images, from -1 to 1. */
  correlation: number;
}

function createLevelTemplate({ width, height, pixels }: RgbaImage, corners: Quad): LevelTemplate {
  const frameToBook = invertHomography(createQuadHomography(corners));
  const blockSide = Math.ceil(Math.sqrt(width * height) / BLOCK_COUNT);
  const rowStride = width * 4;
  const points: TemplatePoint[] = [];
  for (let top = 1; top < height - 1; top += blockSide) {
    for (let left = 1; left < width - 1; left += blockSide) {
      let [bestEnergy, bestIndex] = [-1, 0];
      const right = Math.min(left + blockSide, width - 1);
      for (let row = top, bottom = Math.min(top + blockSide, height - 1); row < bottom; row++) {
        for (
          let index = row * rowStride + left * 4 + 1, end = row * rowStride + right * 4;
          index < end;
          index += 4
        ) {
          const stepX = pixels[index + 4] - pixels[index - 4];
          const stepY = pixels[index + rowStride] - pixels[index - rowStride];
          if (stepX * stepX + stepY * stepY > bestEnergy) {
            bestEnergy = stepX * stepX + stepY * stepY;
            bestIndex = index;
          }
        }
      }
      const x = (((bestIndex % rowStride) - 1) / 4 + 0.5) / width;
      const y = (Math.floor(bestIndex / rowStride) + 0.5) / height;
      const onBook = applyHomography(frameToBook, { x, y });
      if (Math.max(Math.abs(onBook.x - 0.5), Math.abs(onBook.y - 0.5)) > 0.5 + TEMPLATE_PADDING) continue;
      const gradientX = ((pixels[bestIndex + 4] - pixels[bestIndex - 4]) * width) / 2;
      const gradientY = ((pixels[bestIndex + rowStride] - pixels[bestIndex - rowStride]) * height) / 2;
      const radial = -(gradientX * x + gradientY * y);
      const derivatives = [
        gradientX * x,
        gradientX * y,
        gradientX,
        gradientY * x,
        gradientY * y,
        gradientY,
        radial * x,
        radial * y,
      ];
      points.push({ x, y, value: pixels[bestIndex], derivatives });
    }
  }
  return { points, hessian: computeHessian(points) };
}

function computeHessian(points: TemplatePoint[]): number[][] {
  return Array.from({ length: PARAMETER_COUNT }, (_, row) => {
    const sums = new Array<number>(PARAMETER_COUNT).fill(0);
    sums[row] = DAMPING;
    for (const { derivatives } of points) {
      for (let column = 0; column < PARAMETER_COUNT; column++)
        sums[column] += derivatives[row] * derivatives[column];
    }
    return sums;
  });
}

/** Picks the pixels to align by from each level of the keyframe's `pyramid`, in and around `corners`. */
export function createTemplate(pyramid: RgbaImage[], corners: Quad): LevelTemplate[] {
  return pyramid.map((level) => createLevelTemplate(level, corners));
}

/** Samples `level` at the moved `points`, and matches the samples' exposure to that of the template. */
function compareLevel(points: TemplatePoint[], level: RgbaImage, [a, b, c, d, e, f, g, h, i]: Homography) {
  let [count, sum, squareSum, templateSum, templateSquareSum, productSum] = [0, 0, 0, 0, 0, 0];
  const samples = points.map(({ x, y, value }) => {
    const scale = 1 / (g * x + h * y + i);
    const sample = sampleGreen(level, (a * x + b * y + c) * scale, (d * x + e * y + f) * scale);
    if (sample >= 0) {
      count++;
      sum += sample;
      squareSum += sample * sample;
      templateSum += value;
      templateSquareSum += value * value;
      productSum += sample * value;
    }
    return sample;
  });
  const deviation = Math.sqrt(squareSum - (sum * sum) / count);
  const templateDeviation = Math.sqrt(templateSquareSum - (templateSum * templateSum) / count);
  const gain = templateDeviation / deviation;
  const correlation = (productSum - (sum * templateSum) / count) / (deviation * templateDeviation);
  return { samples, gain, bias: (templateSum - gain * sum) / count, correlation: correlation || 0 };
}

function alignLevel(
  { points, hessian }: LevelTemplate,
  level: RgbaImage,
  initialMotion: Homography,
): Alignment {
  const alignment = { motion: initialMotion, correlation: 0 };
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const { samples, gain, bias, correlation } = compareLevel(points, level, alignment.motion);
    alignment.correlation = correlation;
    if (correlation <= 0) break;
    const gradient = new Array<number>(PARAMETER_COUNT).fill(0);
    points.forEach(({ value, derivatives }, index) => {
      const residual = samples[index] * gain + bias - value || 0;
      for (let parameter = 0; parameter < PARAMETER_COUNT; parameter++)
        gradient[parameter] += residual * derivatives[parameter];
    });
    const [a, b, c, d, e, f, g, h] = solveLinearSystem(hessian, gradient);
    const update = [1 + a, b, c, d, 1 + e, f, g, h, 1];
    alignment.motion = multiplyHomographies(alignment.motion, invertHomography(update));
    const shifts = FULL_FRAME_QUAD.map((corner) => computeDistance(corner, applyHomography(update, corner)));
    if (Math.max(...shifts) * level.width < CONVERGED_SHIFT_PIXELS) break;
  }
  return alignment;
}

/** Refines `initialMotion` from the coarsest level of `pyramid` to the finest. */
export function alignFrame(
  template: LevelTemplate[],
  pyramid: RgbaImage[],
  initialMotion: Homography,
): Alignment {
  return template.reduceRight<Alignment>(
    ({ motion }, levelTemplate, index) => alignLevel(levelTemplate, pyramid[index], motion),
    { motion: initialMotion, correlation: 0 },
  );
}

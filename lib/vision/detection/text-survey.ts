import type { PageEdges } from '../geometry/types';
import { getDirection, interpolatePoints } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { getRuling } from './outline';

const GRID_SIZE = 12;
const PATCH_SIZE = 9;
const SAMPLE_SPACING_PIXELS = 1.6;
/** The mean contrast between adjacent rows or columns of a patch under which it is blank. */
const MIN_LINE_CONTRAST = 0.015;
/** Lines of text make a patch vary at least this many times as much across them as along them. */
const MIN_ANISOTROPY = 1.8;

/** The fractions of an outline's area that hold lines of print. */
export interface TextSurvey {
  /** Lines that run from side to side. */
  acrossFraction: number;
  /** Lines that run from top to bottom. */
  downFraction: number;
  /** Lines, pictures and anything else that is not blank. */
  printedFraction: number;
}

function sumSteps(sums: Float32Array): number {
  let total = 0;
  for (let index = 1; index < sums.length; index++) total += Math.abs(sums[index] - sums[index - 1]);
  return total;
}

/** Samples a grid of small patches inside `outline`, and compares each one's row sums with its column sums. */
export function surveyText({ width, height, pixels }: RgbaImage, outline: PageEdges): TextSurvey {
  const survey = { acrossFraction: 0, downFraction: 0, printedFraction: 0 };
  const rowSums = new Float32Array(PATCH_SIZE);
  const columnSums = new Float32Array(PATCH_SIZE);
  const reach = PATCH_SIZE * SAMPLE_SPACING_PIXELS;
  for (let gridColumn = 0; gridColumn < GRID_SIZE; gridColumn++) {
    const ruling = getRuling(outline, (gridColumn + 1) / (GRID_SIZE + 1));
    const nextRuling = getRuling(outline, (gridColumn + 1.3) / (GRID_SIZE + 1));
    const down = getDirection(ruling.top, ruling.bottom);
    for (let gridRow = 0; gridRow < GRID_SIZE; gridRow++) {
      const fraction = (gridRow + 1) / (GRID_SIZE + 1);
      const center = interpolatePoints(ruling.top, ruling.bottom, fraction);
      if (center.x < reach || center.y < reach || center.x > width - reach || center.y > height - reach)
        continue;
      const across = getDirection(center, interpolatePoints(nextRuling.top, nextRuling.bottom, fraction));
      const stepX = across.x * SAMPLE_SPACING_PIXELS;
      const stepY = across.y * SAMPLE_SPACING_PIXELS;
      columnSums.fill(0);
      let total = 1;
      for (let row = 0; row < PATCH_SIZE; row++) {
        const downDistance = (row - (PATCH_SIZE - 1) / 2) * SAMPLE_SPACING_PIXELS;
        let x = center.x + down.x * downDistance - (stepX * (PATCH_SIZE - 1)) / 2;
        let y = center.y + down.y * downDistance - (stepY * (PATCH_SIZE - 1)) / 2;
        let rowSum = 0;
        for (let column = 0; column < PATCH_SIZE; column++, x += stepX, y += stepY) {
          const green = pixels[((y | 0) * width + (x | 0)) * 4 + 1];
          rowSum += green;
          columnSums[column] += green;
        }
        rowSums[row] = rowSum;
        total += rowSum;
      }
      const rowContrast = sumSteps(rowSums) / total;
      const columnContrast = sumSteps(columnSums) / total;
      if (Math.max(rowContrast, columnContrast) < MIN_LINE_CONTRAST) continue;
      survey.printedFraction += 1 / GRID_SIZE ** 2;
      if (rowContrast > MIN_ANISOTROPY * columnContrast) survey.acrossFraction += 1 / GRID_SIZE ** 2;
      if (columnContrast > MIN_ANISOTROPY * rowContrast) survey.downFraction += 1 / GRID_SIZE ** 2;
    }
  }
  return survey;
}

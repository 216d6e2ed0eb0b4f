import type { Point } from '../geometry/types';
import { offsetPoint } from '../geometry/vector';
import type { RgbaImage } from '../images/rendering';
import { CHROMA_WEIGHT, LOGARITHMS } from './cell-image';

/** The edge is sought from this far inside the coarse outline, which may follow the cover, to this far outside. */
export const INWARD_RANGE_PIXELS = 18;
const OUTWARD_RANGE_PIXELS = 8;
export const OFFSET_COUNT = INWARD_RANGE_PIXELS + OUTWARD_RANGE_PIXELS + 1;
/** Each profile is averaged over these distances along the edge, in pixels. */
const TANGENT_OFFSETS = [-2, 0, 2];
const HALF_STRENGTH_CONTRAST = 0.15;
const DARK_INTERIOR_WEIGHT = 0.6;
/** An edge weakens, down to this weight, as its inside gets darker than the paper before it, as a cover is. */
const MIN_PAPER_WEIGHT = 0.4;
const MAX_INNER_DARKENING = 0.7;
/** A step after which the paper's brightness returns within this distance is a line of text. */
const MAX_TEXT_HEIGHT_PIXELS = 9;
const SAME_PAPER_CONTRAST = 0.04;
const TEXT_LINE_WEIGHT = 0.4;

/** Logarithmic channels at each pixel along a line that crosses the page's edge outward. */
interface Profile {
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
}

/** A point near the page's edge, with unit vectors across the edge and along it. */
export interface ProfileLine {
  center: Point;
  outward: Point;
  tangent: Point;
}

/** Positions outside the frame are black, which makes its border an edge. */
function sampleProfile(
  { width, height, pixels }: RgbaImage,
  { center, outward, tangent }: ProfileLine,
): Profile {
  const sampleCount = OFFSET_COUNT + 2;
  const [red, green, blue] = [0, 1, 2].map(() => new Float32Array(sampleCount));
  const weight = 1 / TANGENT_OFFSETS.length;
  for (const tangentOffset of TANGENT_OFFSETS) {
    let { x, y } = offsetPoint(
      offsetPoint(center, tangent, tangentOffset),
      outward,
      -INWARD_RANGE_PIXELS - 1,
    );
    for (let index = 0; index < sampleCount; index++, x += outward.x, y += outward.y) {
      const isInFrame = x >= 0 && y >= 0 && x < width && y < height;
      const pixelIndex = ((y | 0) * width + (x | 0)) * 4;
      red[index] += weight * LOGARITHMS[isInFrame ? pixels[pixelIndex] : 0];
      green[index] += weight * LOGARITHMS[isInFrame ? pixels[pixelIndex + 1] : 0];
      blue[index] += weight * LOGARITHMS[isInFrame ? pixels[pixelIndex + 2] : 0];
    }
  }
  return { red, green, blue };
}

function measureStep({ red, green, blue }: Profile, offset: number): number {
  const greenStep = green[offset] - green[offset + 2];
  const rednessStep = CHROMA_WEIGHT * (red[offset] - red[offset + 2] - greenStep);
  const bluenessStep = CHROMA_WEIGHT * (blue[offset] - blue[offset + 2] - greenStep);
  const contrast = Math.sqrt(greenStep * greenStep + rednessStep * rednessStep + bluenessStep * bluenessStep);
  return ((greenStep > 0 ? 1 : DARK_INTERIOR_WEIGHT) * contrast) / (contrast + HALF_STRENGTH_CONTRAST);
}

/** Returns from 0 to 1 how well a step at `offset` fits the end of paper whose brightness is `paper`. */
function getPaperWeight(green: Float32Array, offset: number, paper: number): number {
  const weight = Math.max(MIN_PAPER_WEIGHT, 1 - (paper - green[offset]) / MAX_INNER_DARKENING);
  for (let index = offset + 2; index <= offset + MAX_TEXT_HEIGHT_PIXELS && index < green.length; index++) {
    const contrast = green[index] - paper;
    if (contrast < SAME_PAPER_CONTRAST && contrast > -SAME_PAPER_CONTRAST) return weight * TEXT_LINE_WEIGHT;
  }
  return weight;
}

/** Returns the strength, from 0 to 1, of the page's edge at each offset from the innermost one. */
export function measureStrengths(frame: RgbaImage, line: ProfileLine, isPaper: boolean): Float32Array {
  const profile = sampleProfile(frame, line);
  const strengths = new Float32Array(OFFSET_COUNT);
  for (let offset = 0, paper = 0; offset < OFFSET_COUNT; offset++) {
    if (profile.green[offset] > paper) paper = profile.green[offset];
    strengths[offset] =
      measureStep(profile, offset) * (isPaper ? getPaperWeight(profile.green, offset, paper) : 1);
  }
  return strengths;
}

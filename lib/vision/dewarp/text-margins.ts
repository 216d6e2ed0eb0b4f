import { computeMean } from '../geometry/statistics';
import type { Point } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { STRIP_WIDTH } from './line-profiles';
import type { TracedLine } from './line-tracing';
import type { Segment } from './types';

/** A line's first letter is searched for this many pixels to either side of its first strip. */
const END_SEARCH_RADIUS = 3 * STRIP_WIDTH;
/** The share of the darkest column's contrast at which a letter begins. */
const END_CONTRAST_FRACTION = 0.4;
const MAX_MARGIN_SLOPE = 0.15;
const MARGIN_SLOPE_STEP = 0.003;
/** The largest distance in pixels of a line's end from its margin. */
const MAX_MARGIN_DISTANCE = 1.2;
/** Half the height of a line's lowercase letters, as a fraction of the line pitch. */
const LINE_CORE_RADIUS = 0.2;
const MIN_ALIGNED_END_COUNT = 7;
/** Ragged text has a few aligned ends by chance. A margin needs this share of the lines beside it. */
const MIN_ALIGNED_FRACTION = 0.45;
const MIN_MARGIN_HEIGHT_FRACTION = 0.25;

type Direction = 1 | -1;

/** Returns where ink begins when moving in `direction` through `end`, or null when no blank paper precedes it. */
function refineLineEnd(image: RgbaImage, end: Point, direction: Direction, linePitch: number): Point | null {
  const { width, height, pixels } = image;
  const radius = Math.max(1, Math.round(linePitch * LINE_CORE_RADIUS));
  const startX = Math.round(end.x) - direction * END_SEARCH_RADIUS;
  const top = Math.round(end.y) - radius;
  const isInside = Math.min(end.x, width - 1 - end.x) >= END_SEARCH_RADIUS;
  if (!isInside || top < 0 || top + 2 * radius > height) return null;
  const sums: number[] = [];
  for (let step = 0; step <= 2 * END_SEARCH_RADIUS; step++) {
    let sum = 0;
    for (let y = top; y < top + 2 * radius; y++)
      sum += pixels[(y * width + startX + direction * step) * 4 + 1];
    sums.push(sum);
  }
  const paper = Math.max(...sums.slice(0, END_SEARCH_RADIUS));
  const threshold = paper - END_CONTRAST_FRACTION * (paper - Math.min(...sums.slice(END_SEARCH_RADIUS)));
  const paperStep = sums.indexOf(paper);
  const inkStep = sums.findIndex((sum, step) => step > paperStep && sum < threshold);
  if (inkStep < 0) return null;
  const crossing = inkStep - (threshold - sums[inkStep]) / (sums[inkStep - 1] - sums[inkStep]);
  return { x: startX + 0.5 + direction * crossing, y: end.y };
}

/** Returns the largest subset of `ends` that lies in one narrow, nearly vertical band (a Hough transform). */
function findAlignedEnds(ends: Point[], { width, height }: RgbaImage): Point[] {
  const padding = MAX_MARGIN_SLOPE * height + 1;
  const votes = new Uint16Array(Math.ceil(width + 2 * padding));
  let best = { count: 0, slope: 0, intercept: 0 };
  for (let slope = -MAX_MARGIN_SLOPE; slope <= MAX_MARGIN_SLOPE; slope += MARGIN_SLOPE_STEP) {
    votes.fill(0);
    for (let index = 0; index < ends.length; index++) {
      const bin = (ends[index].x - slope * ends[index].y + padding) | 0;
      const count = ++votes[bin];
      const nextCount = ++votes[bin + 1];
      if (count > best.count) best = { count, slope, intercept: bin - padding };
      if (nextCount > best.count) best = { count: nextCount, slope, intercept: bin + 1 - padding };
    }
  }
  return ends.filter(({ x, y }) => Math.abs(x - best.slope * y - best.intercept) <= MAX_MARGIN_DISTANCE);
}

/** Fits x as a linear function of y by least squares, and returns it from `top` to `bottom`. */
function fitVerticalSegment(points: Point[], top: number, bottom: number): Segment {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const covariance = computeMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const slope = covariance / computeMean(points.map(({ y }) => (y - meanY) ** 2));
  const getPoint = (y: number) => ({ x: meanX + slope * (y - meanY), y });
  return [getPoint(top), getPoint(bottom)];
}

function findMargin(
  image: RgbaImage,
  lines: TracedLine[],
  direction: Direction,
  linePitch: number,
): Segment[] {
  const ends = lines.flatMap(({ firstStrip, centers }) => {
    const index = direction === 1 ? 1 : centers.length - 2;
    const end = { x: (firstStrip + index + 0.5) * STRIP_WIDTH, y: centers[index] };
    const isInOwnHalf = direction * (image.width / 2 - end.x) > 0;
    return (isInOwnHalf && refineLineEnd(image, end, direction, linePitch)) || [];
  });
  const alignedEnds = findAlignedEnds(ends, image);
  if (alignedEnds.length < MIN_ALIGNED_END_COUNT) return [];
  const top = Math.min(...alignedEnds.map(({ y }) => y));
  const bottom = Math.max(...alignedEnds.map(({ y }) => y));
  const isMargin =
    bottom - top >= MIN_MARGIN_HEIGHT_FRACTION * image.height &&
    alignedEnds.length >= (MIN_ALIGNED_FRACTION * (bottom - top)) / linePitch;
  return isMargin ? [fitVerticalSegment(alignedEnds, top, bottom)] : [];
}

/** Returns the left and the right margin of the text in pixels, each only where the line ends are aligned. */
export function findTextMargins(image: RgbaImage, lines: TracedLine[], linePitch: number): Segment[] {
  return [...findMargin(image, lines, 1, linePitch), ...findMargin(image, lines, -1, linePitch)];
}

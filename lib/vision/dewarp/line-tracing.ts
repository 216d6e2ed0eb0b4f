import type { Point } from '../geometry/types';
import { STRIP_WIDTH } from './line-profiles';

// Sizes as fractions of the line pitch.
const LINE_BAND_HEIGHT = 0.42;
const GAP_BAND_HEIGHT = 0.25;
const GAP_BAND_DISTANCE = 0.45;
const SEARCH_STEP = 0.17;
const MAX_LINK_ERROR = 0.22;
const MIN_NEIGHBOR_DISTANCE = 0.6;
const MAX_NEIGHBOR_DISTANCE = 1.6;
const MAX_NEIGHBOR_DIVERGENCE = 0.2;
/** The largest root mean square distance of a line's centres from their smoothed course. */
const MAX_LINE_ROUGHNESS = 0.07;

/** The same limit in pixels. The outlines of a title's large letters are not lines. */
const MAX_LINE_ROUGHNESS_PX = 1.3;
/** How much darker a line must be than the gaps on both of its sides, as a fraction of their brightness. */
const MIN_LINE_CONTRAST = 0.04;
const MAX_SKIPPED_STRIP_COUNT = 1;
const MIN_LINE_STRIP_COUNT = 9;
/** Pictures have short dark streaks too, so a shorter line than this needs a parallel neighbour. */
const MIN_ISOLATED_LINE_STRIP_COUNT = 24;
const MIN_SHARED_STRIP_COUNT = 7;
/** The share of the latest step in a line's running slope. */
const SLOPE_UPDATE_RATE = 0.25;
/** The number of strips that are averaged into one point of a line's polyline. */
const STRIPS_PER_POINT = 5;
/** The strips at each end of a line that are partly blank, and left out of its polyline. */
const PARTIAL_STRIP_COUNT = 2;

/** A text line's centre, in pixels, in each strip from `firstStrip` on. */
export interface TracedLine {
  firstStrip: number;
  centers: number[];
  /** The running change of the centre from one strip to the next. */
  slope: number;
}

/** Returns, from the top, the centres of the dark bands of `profile` that have brighter gaps on both sides. */
function findLineCenters(profile: Int32Array, linePitch: number): number[] {
  const lineRadius = Math.max(1, Math.round((LINE_BAND_HEIGHT * linePitch) / 2));
  const gapHeight = Math.max(1, Math.round(GAP_BAND_HEIGHT * linePitch));
  const inner = Math.max(lineRadius, Math.round(GAP_BAND_DISTANCE * linePitch - gapHeight / 2));
  const outer = inner + gapHeight;
  const lineScale = gapHeight / (2 * lineRadius);
  const step = Math.max(1, Math.floor(SEARCH_STEP * linePitch));
  const centers: number[] = [];
  let previous = 0;
  let beforePrevious = 0;
  for (let y = outer, end = profile.length - outer; y < end; y += step) {
    const line = (profile[y + lineRadius] - profile[y - lineRadius]) * lineScale;
    const response =
      profile[y - inner] - profile[y - outer] + profile[y + outer] - profile[y + inner] - 2 * line;
    if (previous > response && previous >= beforePrevious && previous > line * MIN_LINE_CONTRAST) {
      const peak = y - step;
      const darkerGap = Math.min(
        profile[peak - inner] - profile[peak - outer],
        profile[peak + outer] - profile[peak + inner],
      );
      const peakLine = (profile[peak + lineRadius] - profile[peak - lineRadius]) * lineScale;
      if (peakLine < darkerGap * (1 - MIN_LINE_CONTRAST)) {
        centers.push(
          peak + (step * (beforePrevious - response)) / (2 * (beforePrevious - 2 * previous + response)),
        );
      }
    }
    beforePrevious = previous;
    previous = response;
  }
  return centers;
}

function startLine(center: number, strip: number): TracedLine {
  return { firstStrip: strip, centers: [center], slope: 0 };
}

/** Appends `center`, `stepCount` strips after the last one, and interpolates the strips between. */
function extendLine(line: TracedLine, center: number, stepCount: number): void {
  const last = line.centers[line.centers.length - 1];
  const step = (center - last) / stepCount;
  for (let index = 1; index <= stepCount; index++) line.centers.push(last + step * index);
  line.slope += (step - line.slope) * SLOPE_UPDATE_RATE;
}

/**
 * Extends `openLines` with the `centers` of `strip`, and starts a line at each other centre. Returns the lines
 * that the next strip may extend. All three lists are ordered from the top.
 */
function linkStrip(
  openLines: TracedLine[],
  centers: number[],
  strip: number,
  maxLinkError: number,
): TracedLine[] {
  const nextOpenLines: TracedLine[] = [];
  let centerIndex = 0;
  for (let index = 0; index < openLines.length; index++) {
    const line = openLines[index];
    const stepCount = strip + 1 - line.firstStrip - line.centers.length;
    const expectedCenter = line.centers[line.centers.length - 1] + line.slope * stepCount;
    while (centerIndex < centers.length && centers[centerIndex] < expectedCenter - maxLinkError)
      nextOpenLines.push(startLine(centers[centerIndex++], strip));
    const isLinked = centerIndex < centers.length && centers[centerIndex] <= expectedCenter + maxLinkError;
    if (isLinked) extendLine(line, centers[centerIndex++], stepCount);
    if (isLinked || stepCount <= MAX_SKIPPED_STRIP_COUNT) nextOpenLines.push(line);
  }
  while (centerIndex < centers.length) nextOpenLines.push(startLine(centers[centerIndex++], strip));
  return nextOpenLines;
}

function linkCenters(centersByStrip: number[][], maxLinkError: number): TracedLine[] {
  const lines: TracedLine[] = [];
  let openLines: TracedLine[] = [];
  for (let strip = 0; strip < centersByStrip.length; strip++) {
    openLines = linkStrip(openLines, centersByStrip[strip], strip, maxLinkError);
    for (let index = 0; index < openLines.length; index++)
      if (openLines[index].firstStrip === strip) lines.push(openLines[index]);
  }
  return lines;
}

/** Returns the root mean square distance of each centre from the mean of those two strips to either side. */
function measureRoughness(centers: number[]): number {
  let sum = 0;
  for (let index = 2; index < centers.length - 2; index++) {
    const error = centers[index] - (centers[index - 2] + centers[index + 2]) / 2;
    sum += error * error;
  }
  return Math.sqrt(sum / (centers.length - 4));
}

function areNeighbors(first: TracedLine, second: TracedLine, linePitch: number): boolean {
  const start = Math.max(first.firstStrip, second.firstStrip);
  const end = Math.min(first.firstStrip + first.centers.length, second.firstStrip + second.centers.length);
  if (end - start < MIN_SHARED_STRIP_COUNT) return false;
  const getDistance = (strip: number) =>
    Math.abs(first.centers[strip - first.firstStrip] - second.centers[strip - second.firstStrip]) / linePitch;
  const distance = getDistance(start + 1);
  return (
    distance >= MIN_NEIGHBOR_DISTANCE &&
    distance <= MAX_NEIGHBOR_DISTANCE &&
    Math.abs(distance - getDistance(end - 2)) <= MAX_NEIGHBOR_DIVERGENCE
  );
}

/** Traces the text lines and printed rules of a roughly flat page. */
export function traceLines(profiles: Int32Array[], linePitch: number): TracedLine[] {
  const centersByStrip = profiles.map((profile) => findLineCenters(profile, linePitch));
  const maxRoughness = Math.min(MAX_LINE_ROUGHNESS * linePitch, MAX_LINE_ROUGHNESS_PX);
  const candidates = linkCenters(centersByStrip, MAX_LINK_ERROR * linePitch).filter(
    ({ centers }) => centers.length >= MIN_LINE_STRIP_COUNT && measureRoughness(centers) <= maxRoughness,
  );
  return candidates.filter(
    (line) =>
      line.centers.length >= MIN_ISOLATED_LINE_STRIP_COUNT ||
      candidates.some((other) => areNeighbors(line, other, linePitch)),
  );
}

/** Returns the smoothed course of `line` in pixels.  */
export function getLinePolyline({ firstStrip, centers }: TracedLine): Point[] {
  const radius = STRIPS_PER_POINT >> 1;
  const first = PARTIAL_STRIP_COUNT;
  const last = centers.length - 1 - PARTIAL_STRIP_COUNT;
  const segmentCount = Math.max(1, Math.round((last - first) / STRIPS_PER_POINT));
  const points: Point[] = [];
  for (let segment = 0; segment <= segmentCount; segment++) {
    const middle = first + Math.round((segment * (last - first)) / segmentCount);
    const windowRadius = segment === 0 || segment === segmentCount ? 1 : radius;
    let sum = 0;
    for (let index = middle - windowRadius; index <= middle + windowRadius; index++) sum += centers[index];
    points.push({ x: (firstStrip + middle + 0.5) * STRIP_WIDTH, y: sum / (2 * windowRadius + 1) });
  }
  return points;
}

import { clamp } from '../geometry/statistics';
import type { RgbaImage } from '../images/rendering';

/** The distance between two profiles in pixels: about half a letter. */
export const STRIP_WIDTH = 4;
/** The range of distances between text lines in pixels, and the value for a page that shows none. */
const MIN_LINE_PITCH = 6;
const MAX_LINE_PITCH = 40;
const DEFAULT_LINE_PITCH = 14;
const PITCH_PROFILE_COUNT = 6;
/** The rows that are averaged on each side of a vertical gradient. */
const GRADIENT_RADIUS = 3;
/** Limits one gradient's share in the pitch estimate, as a fraction of the brightness, so pictures cannot win. */
const MAX_PITCH_CONTRAST = 0.08;
/** A correlation peak at a shorter distance is preferred when it reaches this share of the highest one. */
const MIN_FUNDAMENTAL_PEAK_RATIO = 0.6;

/**
 * Returns one profile for each vertical strip of `image`: the running sum from the top of its green channel.
 * A profile includes both neighbouring strips, which merges letters into lines and bridges word spaces.
 */
export function readProfiles({ width, height, pixels }: RgbaImage): Int32Array[] {
  const rowStride = width * 4;
  const strips: Int32Array[] = [];
  for (let x = 0; x + STRIP_WIDTH <= width; x += STRIP_WIDTH) {
    const strip = new Int32Array(height + 1);
    let sum = 0;
    // The image is smooth enough that every second pixel represents the strip.
    for (let y = 1, offset = x * 4 + 1; y <= height; y++, offset += rowStride) {
      strip[y] = sum += pixels[offset] + pixels[offset + 8];
    }
    strips.push(strip);
  }
  return strips.map((strip, index) => {
    const left = strips[index - 1] ?? strip;
    const right = strips[index + 1] ?? strip;
    const profile = new Int32Array(strip.length);
    for (let y = strip.length - 1; y > 0; y--) profile[y] = left[y] + strip[y] + right[y];
    return profile;
  });
}

function computeClippedGradient(profile: Int32Array): Float64Array {
  const gradient = new Float64Array(profile.length - 2 * GRADIENT_RADIUS);
  for (let y = 0; y < gradient.length; y++) {
    const upper = profile[y + GRADIENT_RADIUS] - profile[y];
    const lower = profile[y + 2 * GRADIENT_RADIUS] - profile[y + GRADIENT_RADIUS];
    gradient[y] = clamp((lower - upper) / (lower + upper + 1), -MAX_PITCH_CONTRAST, MAX_PITCH_CONTRAST);
  }
  return gradient;
}

/** Returns the distance between text lines in pixels, from the autocorrelation of a few `profiles`. */
export function estimateLinePitch(profiles: Int32Array[]): number {
  const correlations = new Float64Array(MAX_LINE_PITCH + 2);
  for (let sample = 1; sample <= PITCH_PROFILE_COUNT; sample++) {
    const gradient = computeClippedGradient(
      profiles[Math.floor((sample * profiles.length) / (PITCH_PROFILE_COUNT + 1))],
    );
    for (let lag = MIN_LINE_PITCH - 1; lag < correlations.length; lag++) {
      let sum = 0;
      for (let y = gradient.length - 1; y >= lag; y -= GRADIENT_RADIUS)
        sum += gradient[y] * gradient[y - lag];
      correlations[lag] += sum;
    }
  }
  const peakLags: number[] = [];
  for (let lag = MIN_LINE_PITCH; lag <= MAX_LINE_PITCH; lag++) {
    if (correlations[lag] > Math.max(0, correlations[lag - 1], correlations[lag + 1])) peakLags.push(lag);
  }
  const highestPeak = Math.max(...peakLags.map((lag) => correlations[lag]));
  return (
    peakLags.find((lag) => correlations[lag] >= MIN_FUNDAMENTAL_PEAK_RATIO * highestPeak) ??
    DEFAULT_LINE_PITCH
  );
}

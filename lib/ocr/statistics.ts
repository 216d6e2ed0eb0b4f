import { computeQuantile } from '../vision/geometry/statistics';

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMedian(values: number[]): number {
  return computeQuantile(values, 0.5);
}

/** Returns the mean of `sortedValues` between two fractions (0 to 1). Unlike a quantile, it resolves sub-pixels. */
export function computeTrimmedMean(
  sortedValues: number[],
  startFraction: number,
  endFraction: number,
): number {
  const lastIndex = sortedValues.length - 1;
  const values = sortedValues.slice(
    Math.round(startFraction * lastIndex),
    Math.round(endFraction * lastIndex) + 1,
  );
  return computeSum(values) / values.length;
}

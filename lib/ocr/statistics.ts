export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`, which must not be empty. */
export function getQuantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))];
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the mean of the sorted `values` between two fractions. Unlike a quantile, it resolves sub-pixels. */
export function computeTrimmedMean(values: number[], startFraction: number, endFraction: number): number {
  const lastIndex = values.length - 1;
  const sortedValues = [...values].sort((a, b) => a - b);
  const keptValues = sortedValues.slice(
    Math.round(startFraction * lastIndex),
    Math.round(endFraction * lastIndex) + 1,
  );
  return computeSum(keptValues) / keptValues.length;
}

/**
 * Returns the series that minimizes Σ `weights`[i] × (its distance from `values`[i])² plus
 * Σ `stiffnesses`[i] × (its second difference at i)². It runs straight through entries of weight 0.
 * At least two weights must be positive.
 */
export function fitSmoothingSpline(values: number[], weights: number[], stiffnesses: number[]): number[] {
  const count = values.length;
  // The normal equations are symmetric with five diagonals, of which these are the upper three.
  const diagonal = [...weights];
  const first = new Array<number>(count).fill(0);
  const second = new Array<number>(count).fill(0);
  const series = values.map((value, index) => value * weights[index]);
  for (let index = 1; index < count - 1; index++) {
    const stiffness = stiffnesses[index];
    diagonal[index - 1] += stiffness;
    diagonal[index] += 4 * stiffness;
    diagonal[index + 1] += stiffness;
    first[index - 1] -= 2 * stiffness;
    first[index] -= 2 * stiffness;
    second[index - 1] += stiffness;
  }
  for (let index = 0; index < count - 1; index++) {
    const firstFactor = first[index] / diagonal[index];
    diagonal[index + 1] -= firstFactor * first[index];
    series[index + 1] -= firstFactor * series[index];
    if (index + 2 === count) break;
    const secondFactor = second[index] / diagonal[index];
    first[index + 1] -= firstFactor * second[index];
    diagonal[index + 2] -= secondFactor * second[index];
    series[index + 2] -= secondFactor * series[index];
  }
  for (let index = count - 1; index >= 0; index--) {
    const known = first[index] * (series[index + 1] ?? 0) + second[index] * (series[index + 2] ?? 0);
    series[index] = (series[index] - known) / diagonal[index];
  }
  return series;
}

/** Returns the Levenshtein distance between two strings. */
export function getEditDistance(first: string, second: string): number {
  const row = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    let diagonal = row[0];
    row[0] = firstIndex + 1;
    for (let secondIndex = 0; secondIndex < second.length; secondIndex++) {
      const substitution = diagonal + (first[firstIndex] === second[secondIndex] ? 0 : 1);
      diagonal = row[secondIndex + 1];
      row[secondIndex + 1] = Math.min(substitution, diagonal + 1, row[secondIndex] + 1);
    }
  }
  return row[second.length];
}

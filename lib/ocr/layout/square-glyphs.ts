import { computeQuantile } from '../../vision/geometry/statistics';
import { fitLineShape } from './baseline';
import { getCenterY, indexGlyphs, type GlyphQuery } from './glyph-index';
import type { GlyphLine } from './line-assembly';
import type { Glyph } from './types';

// Distances are in character heights.
const MAX_PART_GAP = 0.25;
const MAX_MERGED_HEIGHT = 1.25;
/** It keeps a frame or a picture from absorbing the text in and around it. */
const MIN_PART_SIZE = 0.2;

// Distances are in sizes of a character's largest part.
const ROW_REACH = 4;
const MAX_CHARACTER_HEIGHT = 2.5;

const TALL_GLYPH_QUANTILE = 0.8;
const MIN_WHOLE_CHARACTER_HEIGHT = 0.8;

const getSize = ({ width, height }: Glyph) => Math.max(width, height);
const getVerticalGap = (a: Glyph, b: Glyph) => Math.max(a.top - b.bottom, b.top - a.bottom);

function uniteGlyphs(first: Glyph, second: Glyph): Glyph {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.right, second.right);
  const bottom = Math.max(first.bottom, second.bottom);
  return {
    left,
    top,
    right,
    bottom,
    width: right - left,
    height: bottom - top,
    area: first.area + second.area,
    runCount: first.runCount + second.runCount,
  };
}

/** Most parts are lower than their character, so its height is taken from the tallest part nearby. */
function estimateCharacterHeight(part: Glyph, queryParts: GlyphQuery): number {
  const size = getSize(part);
  const y = getCenterY(part);
  const reach = ROW_REACH * size;
  const row = queryParts({
    left: part.left - reach,
    right: part.right + reach,
    top: y - size,
    bottom: y + size,
  });
  return row.reduce(
    (maximum, { height }) => (height <= MAX_CHARACTER_HEIGHT * size ? Math.max(maximum, height) : maximum),
    size,
  );
}

/** Han and Hangul characters consist of separate parts. This merges the parts that lie above one another. */
export function mergeStackedParts(parts: Glyph[]): Glyph[] {
  const queryParts = indexGlyphs(parts);
  const mergedParts = new Set<Glyph>();
  const glyphs: Glyph[] = [];
  for (const seed of [...parts].sort((a, b) => b.area - a.area)) {
    if (mergedParts.has(seed)) continue;
    mergedParts.add(seed);
    const height = estimateCharacterHeight(seed, queryParts);
    const neighbors = queryParts({ ...seed, top: seed.top - height, bottom: seed.bottom + height })
      .filter((part) => !mergedParts.has(part) && getSize(part) >= MIN_PART_SIZE * height)
      .sort((a, b) => getVerticalGap(seed, a) - getVerticalGap(seed, b));
    let glyph = seed;
    for (const part of neighbors) {
      const union = uniteGlyphs(glyph, part);
      if (getVerticalGap(glyph, part) > MAX_PART_GAP * height || union.height > MAX_MERGED_HEIGHT * height)
        continue;
      glyph = union;
      mergedParts.add(part);
    }
    glyphs.push(glyph);
  }
  return glyphs;
}

/** Fits `line` again to its whole characters, since a part that stayed separate can end above the baseline. */
export function refitToWholeCharacters(line: GlyphLine): GlyphLine {
  const characterHeight = computeQuantile(
    line.letters.map(({ height }) => height),
    TALL_GLYPH_QUANTILE,
  );
  const letters = line.letters.filter(({ height }) => height >= MIN_WHOLE_CHARACTER_HEIGHT * characterHeight);
  return { ...line, ...fitLineShape(letters), letters };
}

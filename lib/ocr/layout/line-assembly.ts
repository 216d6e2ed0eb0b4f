import { fitLineShape, getBaselineY } from './baseline';
import { chainLetters } from './chains';
import { MIN_LETTER_HEIGHT } from './components';
import { getCenterX, getCenterY, indexGlyphs, type GlyphQuery } from './glyph-index';
import type { Glyph, LineShape, Span } from './types';

// Distances are in the line's ascents.
/** The band in which the centre of a line's glyph lies: from a comma below to an accent above. */
const BAND_BELOW = 0.35;
const BAND_ABOVE = 1.3;
const MAX_GLYPH_HEIGHT = 1.9;
const MIN_LETTER_HEIGHT_RATIO = 0.5;
const MAX_GLYPH_GAP = 0.9;
const MAX_GROWTH = 25;
const MAX_ADJOINING_GAP = 0.6;
const MAX_ADJOINING_OFFSET = 0.3;
const ADJOINING_SIZE_RATIOS = { min: 0.5, max: 1.9 };
/** How far punctuation extends a line beyond its last letter. It keeps rules and specks out. */
const MAX_MARK_OVERHANG = 2.6;
/** In square ascents. A full stop is larger. */
const MIN_MARK_AREA = 0.008;

/** A line's glyphs. `letters` determine its shape; `glyphs` also holds its punctuation and accents. */
export interface GlyphLine extends LineShape, Span {
  letters: Glyph[];
  glyphs: Glyph[];
}

/** Returns the glyphs whose centre lies in the line's band, also beyond its ends. */
function findBandGlyphs(queryGlyphs: GlyphQuery, { baseline, ascent }: LineShape): Glyph[] {
  const top = Math.min(...baseline.knots) - BAND_ABOVE * ascent;
  const bottom = Math.max(...baseline.knots) + BAND_BELOW * ascent;
  return queryGlyphs({
    left: baseline.left - MAX_GROWTH * ascent,
    right: baseline.right + MAX_GROWTH * ascent,
    top,
    bottom,
  }).filter((glyph) => {
    if (glyph.height > MAX_GLYPH_HEIGHT * ascent || glyph.area < MIN_MARK_AREA * ascent * ascent)
      return false;
    const rise = (getBaselineY(baseline, getCenterX(glyph)) - getCenterY(glyph)) / ascent;
    return rise >= -BAND_BELOW && rise <= BAND_ABOVE;
  });
}

/** Returns the new `edge` after passing over the adjoining `glyphs`. `direction` is 1 for right, -1 for left. */
function extendEdge(edge: number, direction: 1 | -1, glyphs: Glyph[], ascent: number): number {
  const getNearSide = (glyph: Glyph) => (direction === 1 ? glyph.left : -glyph.right);
  let position = direction * edge;
  let letterPosition = position;
  const candidates = glyphs.filter((glyph) => getNearSide(glyph) + glyph.width > position);
  for (const glyph of candidates.sort((a, b) => getNearSide(a) - getNearSide(b))) {
    if (getNearSide(glyph) - position > MAX_GLYPH_GAP * ascent) break;
    const farSide = getNearSide(glyph) + glyph.width;
    if (glyph.height >= MIN_LETTER_HEIGHT_RATIO * ascent) letterPosition = Math.max(letterPosition, farSide);
    if (farSide - letterPosition <= MAX_MARK_OVERHANG * ascent) position = Math.max(position, farSide);
  }
  return direction * position;
}

function growLine(chain: Glyph[], queryUnassignedGlyphs: GlyphQuery): GlyphLine {
  const shape = fitLineShape(chain);
  const bandGlyphs = findBandGlyphs(queryUnassignedGlyphs, shape);
  const left = extendEdge(chain[0].left, -1, bandGlyphs, shape.ascent);
  const right = extendEdge(Math.max(...chain.map((glyph) => glyph.right)), 1, bandGlyphs, shape.ascent);
  const addedGlyphs = bandGlyphs.filter((glyph) => glyph.left >= left && glyph.right <= right);
  const addedLetters = addedGlyphs.filter((glyph) => glyph.height >= MIN_LETTER_HEIGHT_RATIO * shape.ascent);
  const letters = chain.concat(addedLetters);
  const glyphs = chain.concat(addedGlyphs);
  return { ...(addedLetters.length > 0 ? fitLineShape(letters) : shape), left, right, letters, glyphs };
}

/** A chain breaks at a long dash or at faint letters, and can leave two halves that end side by side. */
function areAdjoining(line: GlyphLine, other: GlyphLine): boolean {
  const ascent = other.ascent;
  const gap = Math.max(line.left - other.right, other.left - line.right);
  if (gap > MAX_ADJOINING_GAP * ascent || gap < -ascent) return false;
  const x = line.left < other.left ? line.right : line.left;
  const offset = Math.abs(getBaselineY(line.baseline, x) - getBaselineY(other.baseline, x));
  const sizeRatio = line.ascent / ascent;
  return (
    offset <= MAX_ADJOINING_OFFSET * ascent &&
    sizeRatio >= ADJOINING_SIZE_RATIOS.min &&
    sizeRatio <= ADJOINING_SIZE_RATIOS.max
  );
}

function mergeLines(first: GlyphLine, second: GlyphLine): GlyphLine {
  const letters = first.letters.concat(second.letters);
  return {
    ...fitLineShape(letters),
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    letters,
    glyphs: first.glyphs.concat(second.glyphs),
  };
}

/** Groups `glyphs` into lines. Long chains come first, and take the marks and short chains in their band. */
export function assembleLines(glyphs: Glyph[]): GlyphLine[] {
  const chains = chainLetters(glyphs.filter(({ height }) => height >= MIN_LETTER_HEIGHT));
  chains.sort((a, b) => b.length - a.length || b[0].height - a[0].height);
  const assignedGlyphs = new Set<Glyph>();
  const isUnassigned = (glyph: Glyph) => !assignedGlyphs.has(glyph);
  const assign = (glyph: Glyph) => assignedGlyphs.add(glyph);
  const queryGlyphs = indexGlyphs(glyphs);
  const lines: GlyphLine[] = [];
  for (const chain of chains) {
    const unassignedLetters = chain.filter(isUnassigned);
    if (unassignedLetters.length === 0) continue;
    unassignedLetters.forEach(assign);
    const line = growLine(unassignedLetters, (region) => queryGlyphs(region).filter(isUnassigned));
    line.glyphs.slice(unassignedLetters.length).forEach(assign);
    const index = lines.findIndex((other) => areAdjoining(line, other));
    if (index < 0) lines.push(line);
    else lines[index] = mergeLines(lines[index], line);
  }
  return lines;
}

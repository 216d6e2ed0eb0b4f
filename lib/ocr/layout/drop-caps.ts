import { getBaselineY } from './baseline';
import type { GlyphLine } from './line-assembly';
import type { Glyph, TextLine } from './types';

// Distances are in ascents of the text beside the drop cap.
const MIN_HEIGHT = 1.9;
const MAX_HEIGHT = 9;
const MAX_TEXT_DISTANCE = 2;
/** The slanted side of an A or an L reaches under the first line's start. */
const MAX_TEXT_OVERLAP = 1;
const BASELINE_TOLERANCE = 0.5;
const MIN_TOP_RISE = 0.6;
/** A first line that starts this much later than the next shows that the initial is a word of its own. */
const MIN_WORD_SPACE = 0.25;

const MAX_ASPECT = 1.6;
const MIN_NEIGHBOR_LETTER_COUNT = 5;

function isBesideGlyph(line: GlyphLine, glyph: Glyph): boolean {
  const { ascent } = line;
  const distance = (line.left - glyph.right) / ascent;
  const baselineY = line.baseline.knots[0];
  return (
    distance >= -MAX_TEXT_OVERLAP &&
    distance <= MAX_TEXT_DISTANCE &&
    glyph.height >= MIN_HEIGHT * ascent &&
    glyph.height <= MAX_HEIGHT * ascent &&
    baselineY >= glyph.top + MIN_TOP_RISE * ascent &&
    baselineY <= glyph.bottom + BASELINE_TOLERANCE * ascent
  );
}

/** Returns the line that `glyph` is the oversized initial of, or null if it is none. */
function matchDropCap(
  glyph: Glyph,
  lines: GlyphLine[],
): { line: GlyphLine; dropCap: TextLine['dropCap'] } | null {
  if (glyph.width > MAX_ASPECT * glyph.height) return null;
  const neighbors = lines
    .filter((line) => isBesideGlyph(line, glyph))
    .sort((a, b) => a.baseline.knots[0] - b.baseline.knots[0]);
  const restsOnBaseline = neighbors.some(
    ({ baseline, ascent }) =>
      Math.abs(getBaselineY(baseline, glyph.right) - glyph.bottom) <= BASELINE_TOLERANCE * ascent,
  );
  if (!restsOnBaseline) return null;
  const [line, nextLine] = neighbors;
  const indent = line.left - (nextLine?.left ?? glyph.right);
  const { left, top, right, bottom } = glyph;
  return {
    line,
    dropCap: { left, top, right, bottom, gap: indent >= MIN_WORD_SPACE * line.ascent ? indent : 0 },
  };
}

/** Takes the drop caps out of `candidates`, and returns them by the line that each one starts. */
export function extractDropCaps(candidates: GlyphLine[]) {
  const wordLines = candidates.filter(({ letters }) => letters.length >= MIN_NEIGHBOR_LETTER_COUNT);
  const dropCaps = new Map<GlyphLine, TextLine['dropCap']>();
  const lines: GlyphLine[] = [];
  for (const candidate of candidates) {
    const match = candidate.letters.length === 1 ? matchDropCap(candidate.letters[0], wordLines) : null;
    if (match) dropCaps.set(match.line, match.dropCap);
    else lines.push(candidate);
  }
  return { lines, dropCaps };
}

import { getBaselineY } from './baseline';
import { getCenterY } from './glyph-index';
import type { GlyphLine } from './line-assembly';
import type { Glyph, Span, TextLine } from './types';

// The limits of a hyphen, in x-heights.
const MAX_DASH_HEIGHT = 0.4;
const MIN_DASH_WIDTH = 0.3;
const MIN_DASH_RISE = 0.3;
const MAX_DASH_RISE = 0.72;

/** In x-heights, but at least one pixel. */
const ALIGNMENT_TOLERANCE = 0.2;
/** In x-heights. */
const MIN_WORD_GAP = 0.2;

function findGaps({ glyphs, xHeight }: GlyphLine): Span[] {
  const sortedGlyphs = glyphs.slice().sort((a, b) => a.left - b.left);
  const gaps: Span[] = [];
  let inkRight = sortedGlyphs[0].right;
  for (const glyph of sortedGlyphs) {
    if (glyph.left - inkRight >= MIN_WORD_GAP * xHeight) gaps.push({ left: inkRight, right: glyph.left });
    if (glyph.right > inkRight) inkRight = glyph.right;
  }
  return gaps;
}

function endsWithDash({ glyphs, baseline, xHeight }: GlyphLine): boolean {
  const glyph = glyphs.reduce((last, next) => (next.right > last.right ? next : last));
  const rise = (getBaselineY(baseline, glyph.left) - getCenterY(glyph)) / xHeight;
  const isFlat = glyph.height <= MAX_DASH_HEIGHT * xHeight && glyph.width > glyph.height;
  return isFlat && glyph.width >= MIN_DASH_WIDTH * xHeight && rise >= MIN_DASH_RISE && rise <= MAX_DASH_RISE;
}

function measureAlignment({ letters, baseline, xHeight }: GlyphLine): number {
  const tolerance = Math.max(1, ALIGNMENT_TOLERANCE * xHeight);
  const isAligned = ({ left, bottom }: Glyph) => Math.abs(getBaselineY(baseline, left) - bottom) <= tolerance;
  return letters.filter(isAligned).length / letters.length;
}

/** Reduces a line's glyphs to the few values that recognition needs. */
export function measureLine(line: GlyphLine): Omit<TextLine, 'isInverted' | 'isInPicture' | 'dropCap'> {
  const { letters, glyphs, ...geometry } = line;
  return {
    ...geometry,
    gaps: findGaps(line),
    letterCount: letters.length,
    alignment: measureAlignment(line),
    endsWithDash: endsWithDash(line),
  };
}

import type { RgbaImage } from '../../vision/images/rendering';
import { measureAlignment } from './baseline';
import { findComponents } from './components';
import { matchDropCap } from './drop-caps';
import { getCenterX } from './glyph-index';
import { assembleLines, type GlyphLine } from './line-assembly';
import { findRuns } from './runs';
import { computeThresholds } from './thresholds';
import type { Bounds, Glyph, Span, TextLine } from './types';

/** A picture or a dark panel is a component with at least this side, in pixels, and this fraction of ink. */
const MIN_PICTURE_SIDE = 24;
const MIN_PICTURE_AREA = 4000;
const MIN_PICTURE_FILL = 0.12;
const MIN_PANEL_FILL = 0.3;

const getFill = ({ area, width, height }: Glyph) => area / (width * height);

function isPicture(component: Glyph): boolean {
  const { width, height } = component;
  return (
    Math.min(width, height) >= MIN_PICTURE_SIDE &&
    width * height >= MIN_PICTURE_AREA &&
    getFill(component) >= MIN_PICTURE_FILL
  );
}

function containsLine(picture: Bounds, line: GlyphLine): boolean {
  const x = getCenterX(line);
  const y = line.baseline.knots[0];
  const isLarger = picture.bottom - picture.top > 2 * line.ascent;
  return isLarger && x > picture.left && x < picture.right && y > picture.top && y <= picture.bottom;
}

function findGaps(glyphs: Glyph[]): Span[] {
  const [first, ...rest] = [...glyphs].sort((a, b) => a.left - b.left);
  const gaps: Span[] = [];
  let inkRight = first.right;
  for (const glyph of rest) {
    if (glyph.left > inkRight) gaps.push({ left: inkRight, right: glyph.left });
    if (glyph.right > inkRight) inkRight = glyph.right;
  }
  return gaps;
}

function describeLines(glyphs: Glyph[], pictures: Glyph[], isInverted: boolean): TextLine[] {
  const lines = assembleLines(glyphs);
  const dropCaps = new Map<GlyphLine, TextLine['dropCap']>();
  const dropCapLines = new Set<GlyphLine>();
  for (const candidate of lines.filter(({ letters }) => letters.length === 1)) {
    const match = matchDropCap(candidate.letters[0], lines);
    if (!match) continue;
    dropCaps.set(match.line, match.dropCap);
    dropCapLines.add(candidate);
  }
  return lines
    .filter((line) => !dropCapLines.has(line))
    .map((line) => {
      const { letters, glyphs: lineGlyphs, ...geometry } = line;
      return {
        ...geometry,
        gaps: findGaps(lineGlyphs),
        letterCount: letters.length,
        alignment: measureAlignment(letters, line),
        isInverted,
        isInPicture: pictures.some((picture) => containsLine(picture, line)),
        dropCap: dropCaps.get(line) ?? null,
      };
    });
}

/** Returns everything in `image` that may be a line of text. Recognition decides which ones are. */
export function findLines(image: RgbaImage): TextLine[] {
  const thresholds = computeThresholds(image);
  const pageBounds = { left: 0, top: 0, right: image.width, bottom: image.height };
  const { components, glyphs } = findComponents(findRuns(image, thresholds, pageBounds, false));
  const pictures = components.filter(isPicture);
  const lightGlyphs = pictures
    .filter((picture) => getFill(picture) >= MIN_PANEL_FILL)
    .flatMap((panel) => findComponents(findRuns(image, thresholds, panel, true)).glyphs);
  return [...describeLines(glyphs, pictures, false), ...describeLines(lightGlyphs, pictures, true)];
}

/** Converts `line` to the pixels of an image that is `scale` times as large. */
export function scaleLine(line: TextLine, scale: number): TextLine {
  const scaleSpan = ({ left, right }: Span) => ({ left: left * scale, right: right * scale });
  const { baseline, dropCap } = line;
  return {
    ...line,
    ...scaleSpan(line),
    baseline: { ...scaleSpan(baseline), knots: baseline.knots.map((y) => y * scale) },
    xHeight: line.xHeight * scale,
    ascent: line.ascent * scale,
    gaps: line.gaps.map(scaleSpan),
    dropCap: dropCap && {
      ...scaleSpan(dropCap),
      top: dropCap.top * scale,
      bottom: dropCap.bottom * scale,
      gap: dropCap.gap * scale,
    },
  };
}

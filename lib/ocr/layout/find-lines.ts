import type { ScriptShape } from '../scripts';
import { findComponents } from './components';
import { extractDropCaps } from './drop-caps';
import { getCenterX } from './glyph-index';
import { assembleLines, type GlyphLine } from './line-assembly';
import { measureLine } from './line-measurements';
import { findRuns } from './runs';
import type { SampleGrid } from './sample-grid';
import { mergeStackedParts, refitToWholeCharacters } from './square-glyphs';
import { computeThresholds } from './thresholds';
import type { Bounds, Glyph, Span, TextLine } from './types';

/** A picture or a dark panel is a component with at least this side, in pixels, and this fraction of ink. */
const MIN_PICTURE_SIDE = 24;
const MIN_PICTURE_AREA = 4000;
const MIN_PICTURE_FILL = 0.12;
const MIN_PANEL_FILL = 0.3;
/** A component that is lower than this beside a line is one of its large letters. */
const MIN_PICTURE_HEIGHT_ASCENTS = 2;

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
  const isLarger = picture.bottom - picture.top > MIN_PICTURE_HEIGHT_ASCENTS * line.ascent;
  return isLarger && x > picture.left && x < picture.right && y > picture.top && y <= picture.bottom;
}

function buildLines(glyphs: Glyph[], scriptShape: ScriptShape): GlyphLine[] {
  if (scriptShape !== 'square') return assembleLines(glyphs);
  return assembleLines(mergeStackedParts(glyphs)).map(refitToWholeCharacters);
}

function createTextLines(glyphLines: GlyphLine[], pictures: Glyph[], isInverted: boolean): TextLine[] {
  const { lines, dropCaps } = extractDropCaps(glyphLines);
  return lines.map((line) => ({
    ...measureLine(line),
    isInverted,
    isInPicture: isInverted || pictures.some((picture) => containsLine(picture, line)),
    dropCap: dropCaps.get(line) ?? null,
  }));
}

/** Converts `line` to the pixels of an image that is `scale` times as large. */
function scaleLine(line: TextLine, scale: number): TextLine {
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

/** Returns everything that may be a line of text, in the pixels of the page. Recognition decides which ones are. */
export function findLines(grid: SampleGrid, scriptShape: ScriptShape): TextLine[] {
  const thresholds = computeThresholds(grid);
  const pageBounds = { left: 0, top: 0, right: grid.width * grid.sampleWidth, bottom: grid.height };
  const { components, glyphs } = findComponents(findRuns(grid, thresholds, pageBounds, false));
  const pictures = components.filter(isPicture);
  const lightGlyphs = pictures
    .filter((picture) => getFill(picture) >= MIN_PANEL_FILL)
    .flatMap((panel) => findComponents(findRuns(grid, thresholds, panel, true)).glyphs);
  return [
    ...createTextLines(buildLines(glyphs, scriptShape), pictures, false),
    ...createTextLines(buildLines(lightGlyphs, scriptShape), pictures, true),
  ].map((line) => scaleLine(line, 1 / grid.scale));
}

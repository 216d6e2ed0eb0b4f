import type { Baseline, Bounds, Span, TextLine } from './layout/types';
import type { ScriptShape } from './scripts';
import { computeMedian } from './statistics';

/** The usual height of tall letters in x-heights, and the range in which a measured one is accepted. */
const TYPICAL_ASCENT_RATIO = 1.42;
const MIN_ASCENT_RATIO = 1.25;
const MAX_ASCENT_RATIO = 1.65;
/** Letters of one height are capitals or digits if they exceed the body's x-height by this factor. */
const MIN_CAPITAL_RATIO = 1.2;
const MIN_BODY_LETTER_COUNT = 10;

/** In ascents. */
const DROP_CAP_KERNING = 0.06;

/** The rows that a network expects above and below the baseline, in ascents. */
const EXTENTS: Record<ScriptShape, { above: number; below: number }> = {
  alphabetic: { above: 1.42, below: 0.56 },
  devanagari: { above: 1.2, below: 0.48 },
  square: { above: 1.26, below: 0.3 },
};

/**
 * The networks read blank margins as dashes, so `sidePadding`, in ascents, is small.
 * It still gives the thinnest glyph the 3 input columns of one time step.
 */
const FRAMINGS = {
  normal: { extentScale: 1, sidePadding: 0.15 },
  tight: { extentScale: 0.88, sidePadding: 0.08 },
};

export type Framing = keyof typeof FRAMINGS;

/** The pixels of the page that make up one line image. `left`, `right`, `above` and `below` are integers. */
export interface LineCrop extends Span {
  baseline: Baseline;
  above: number;
  below: number;
  isInverted: boolean;
  /** A drop cap, reduced to the size of a capital. It fills the crop up to the page's column `textLeft`. */
  initial: { source: Bounds; target: Bounds; textLeft: number } | null;
}

/** Returns the x-height of the page's running text, or 0 if it has none. */
export function measureBodyXHeight(lines: TextLine[]): number {
  const xHeights = lines
    .filter(({ letterCount }) => letterCount >= MIN_BODY_LETTER_COUNT)
    .map(({ xHeight }) => xHeight);
  return xHeights.length > 0 ? computeMedian(xHeights) : 0;
}

/** Returns the height that tall letters have, or would have, in the type of `line`. */
function estimateAlphabeticAscent({ xHeight, ascent }: TextLine, bodyXHeight: number): number {
  if (ascent >= MIN_ASCENT_RATIO * xHeight)
    return Math.min(ascent, MAX_ASCENT_RATIO * Math.max(xHeight, bodyXHeight));
  return xHeight >= MIN_CAPITAL_RATIO * bodyXHeight ? ascent : TYPICAL_ASCENT_RATIO * xHeight;
}

function estimateAscent(line: TextLine, scriptShape: ScriptShape, bodyXHeight: number): number {
  switch (scriptShape) {
    case 'alphabetic':
      return estimateAlphabeticAscent(line, bodyXHeight);
    case 'devanagari':
      return TYPICAL_ASCENT_RATIO * line.xHeight;
    case 'square':
      return line.ascent;
  }
}

/** Frames `line` as the networks for `scriptShape` expect it. */
export function planLineCrop(
  line: TextLine,
  scriptShape: ScriptShape,
  bodyXHeight: number,
  framing: Framing,
): LineCrop {
  const ascent = estimateAscent(line, scriptShape, bodyXHeight);
  const { extentScale, sidePadding } = FRAMINGS[framing];
  const padding = sidePadding * ascent;
  const crop = {
    left: Math.floor(line.left - padding),
    right: Math.ceil(line.right + padding),
    baseline: line.baseline,
    above: Math.ceil(extentScale * EXTENTS[scriptShape].above * ascent),
    below: Math.ceil(extentScale * EXTENTS[scriptShape].below * ascent),
    isInverted: line.isInverted,
    initial: null,
  };
  const { dropCap } = line;
  if (!dropCap) return crop;

  const width = (ascent * (dropCap.right - dropCap.left)) / (dropCap.bottom - dropCap.top);
  const textLeft = Math.floor(line.left - DROP_CAP_KERNING * ascent);
  const target = { left: padding, top: crop.above - ascent, right: padding + width, bottom: crop.above };
  const left = Math.round(textLeft - dropCap.gap - target.right);
  return { ...crop, left, initial: { source: dropCap, target, textLeft } };
}

/** A rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Connected ink: a letter, a mark, a letter-sized slice of joined letters, or a part of a picture. */
export interface Glyph extends Bounds {
  width: number;
  height: number;
  /** The count of ink pixels. */
  area: number;
  /** The count of horizontal runs of ink pixels. */
  runCount: number;
}

/** A horizontal range in pixels. */
export interface Span {
  left: number;
  right: number;
}

/** A line's curve: its y coordinates at evenly spaced points from `left` to `right`. */
export interface Baseline extends Span {
  knots: number[];
}

export interface LineShape {
  baseline: Baseline;
  /** The height of the line's short letters. In capitals and in Han characters it is close to `ascent`. */
  xHeight: number;
  /** The height of the line's tall letters. */
  ascent: number;
}

/** A run of text on one baseline, in the pixels of the page image. A wide gap splits a printed line in two. */
export interface TextLine extends LineShape, Span {
  /** The ink-free ranges inside the line that are wide enough to separate words, from left to right. */
  gaps: Span[];
  /** The count of letter-sized glyphs. */
  letterCount: number;
  /** The fraction of those glyphs that rest on the baseline. It is low for fragments of a picture. */
  alignment: number;
  /** True if the last glyph has the shape and position of a hyphen. */
  endsWithDash: boolean;
  /** True for light text on a dark background. */
  isInverted: boolean;
  isInPicture: boolean;
  /** An oversized initial to the left of the line. `gap` is the width of the word space after it, or 0. */
  dropCap: (Bounds & { gap: number }) | null;
}

import type { TextLine } from './layout/types';

const SAMPLE_LINE_COUNT = 3;
/** In ascents: about five words. */
const MAX_SAMPLE_WIDTH = 22;
const MIN_SAMPLE_LETTER_COUNT = 6;
const MIN_SAMPLE_ALIGNMENT = 0.6;
/** The distances from a baseline to the image's border, in ascents. */
const MIN_CLEARANCE = { above: 1.2, below: 0.6 };

/** A line that the top or bottom of its image cuts reads badly both ways up. */
function isWholeLine({ baseline, ascent }: TextLine, imageHeight: number): boolean {
  return baseline.knots.every(
    (y) => y > MIN_CLEARANCE.above * ascent && y < imageHeight - MIN_CLEARANCE.below * ascent,
  );
}

/** Returns the middle of the longest of `lines`: enough text to tell which way up it is. */
export function selectOrientationSamples(lines: TextLine[], imageHeight: number): TextLine[] {
  const printedLines = lines.filter(
    ({ letterCount, alignment }) =>
      letterCount >= MIN_SAMPLE_LETTER_COUNT && alignment >= MIN_SAMPLE_ALIGNMENT,
  );
  const wholeLines = printedLines.filter((line) => isWholeLine(line, imageHeight));
  // In a tightly cropped image, every line may touch the border.
  return (wholeLines.length > 0 ? wholeLines : printedLines)
    .sort((a, b) => b.letterCount - a.letterCount)
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => {
      const excess = Math.max(0, line.right - line.left - MAX_SAMPLE_WIDTH * line.ascent);
      return { ...line, left: line.left + excess / 2, right: line.right - excess / 2, dropCap: null };
    });
}

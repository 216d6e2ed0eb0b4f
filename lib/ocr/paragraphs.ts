import type { Row } from './reading-order';
import { getQuantile } from './statistics';

/** In ascents. */
const MIN_INDENT = 0.7;
/** A row that is this many line pitches below the previous one follows a vertical space. */
const MIN_SPACED_PITCH = 1.35;
/** Rows whose x-heights and ascents both differ by this factor are in different type sizes. */
const MIN_SIZE_RATIO = 1.25;
/** The margin is measured on this many rows to each side, since it can drift down the page. */
const MARGIN_ROW_RADIUS = 4;

function isIndented(rows: Row[], index: number): boolean {
  const nearRows = rows.slice(Math.max(0, index - MARGIN_ROW_RADIUS), index + MARGIN_ROW_RADIUS + 1);
  const margin = getQuantile(
    nearRows.map(({ left }) => left),
    0.15,
  );
  return rows[index].left - margin >= MIN_INDENT * rows[index].ascent;
}

/** Tells, for each of a column's `rows`, whether it starts a paragraph. */
export function findParagraphStarts(rows: Row[]): boolean[] {
  const pitches = rows.slice(1).map((row, index) => row.y - rows[index].y);
  const linePitch = pitches.length > 0 ? getQuantile(pitches, 0.4) : 0;
  return rows.map((row, index) => {
    if (rows.length === 1 || row.fragments[0].dropCap) return true;
    if (index === 0) return isIndented(rows, index);
    const previous = rows[index - 1];
    const sizeRatio = Math.max(row.ascent / previous.ascent, previous.ascent / row.ascent);
    return (
      pitches[index - 1] >= MIN_SPACED_PITCH * linePitch ||
      sizeRatio >= MIN_SIZE_RATIO * 1.3 ||
      isIndented(rows, index)
    );
  });
}

import { endsSentence, startsWithLowerCase } from '../text/characters';
import { computeQuantile } from '../vision/geometry/statistics';
import { BULLET } from './normalization';
import type { Row } from './rows';

// Distances are in ascents.
const MIN_INDENT = 0.7;
/** The room that a word needs at the end of a line, besides its own width. */
const WORD_CLEARANCE = 1.5;
/** Chinese and Japanese break anywhere, so a longer "word" says nothing about where a line must end. */
const MAX_WORD_WIDTH = 9;

/** A row that is this many line pitches below the previous one follows a vertical space. */
const MIN_SPACED_PITCH = 1.35;
/** Fewer rows may be a running header or a heading, which ends no sentence either. */
const MIN_PROSE_ROW_COUNT = 3;
const MIN_TYPE_SIZE_RATIO = 1.25;
/** Margins are measured on this many rows to each side, since they can drift down the page. */
const MARGIN_ROW_RADIUS = 8;
/** The margin ignores this share of rows, for a speck or a quotation mark that lies outside it. */
const MARGIN_QUANTILE = 0.07;
const LINE_PITCH_QUANTILE = 0.4;
const HYPHENATED_WORD = /.-$/;

/** A row with its distances from the margins of its column. */
interface MeasuredRow extends Row {
  indent: number;
  freeWidth: number;
  /** The usual distance between the column's baselines, or 0 in a column of one row. */
  linePitch: number;
}

function measureRows(rows: Row[]): MeasuredRow[] {
  const pitches = rows.slice(1).map((row, index) => row.y - rows[index].y);
  const linePitch = pitches.length > 0 ? computeQuantile(pitches, LINE_PITCH_QUANTILE) : 0;
  return rows.map((row, index) => {
    const nearRows = rows.slice(Math.max(0, index - MARGIN_ROW_RADIUS), index + MARGIN_ROW_RADIUS + 1);
    const leftMargin = computeQuantile(
      nearRows.map(({ left }) => left),
      MARGIN_QUANTILE,
    );
    const rightMargin = computeQuantile(
      nearRows.map(({ right }) => right),
      1 - MARGIN_QUANTILE,
    );
    return { ...row, indent: row.left - leftMargin, freeWidth: rightMargin - row.right, linePitch };
  });
}

/** Capitals change only the x-height, and a line without tall letters only the ascent. */
function isLargerType(row: Row, other: Row): boolean {
  return Math.min(row.xHeight / other.xHeight, row.ascent / other.ascent) >= MIN_TYPE_SIZE_RATIO;
}

function isBesideDropCap(row: Row, previous: Row): boolean {
  return previous.dropCap !== null && row.y - row.ascent < previous.dropCap.bottom;
}

/** Returns whether `previous` ends with enough free width for the first word of `row`. */
function followsShortRow({ words: [firstWord], ascent }: Row, previous: MeasuredRow): boolean {
  const wordWidth = Math.min(firstWord.right - firstWord.left, MAX_WORD_WIDTH * ascent);
  return previous.freeWidth >= wordWidth + WORD_CLEARANCE * ascent;
}

function getLastWordText({ words }: Row): string {
  return words[words.length - 1].text;
}

/** Returns whether `row` continues a word or a sentence that a picture or a column break interrupted. */
function continuesInterruptedText(row: Row, previous: MeasuredRow, paragraphRowCount: number): boolean {
  // Only the first character counts: a quotation mark or a dash before it starts dialogue.
  if (!startsWithLowerCase(row.words[0].text[0])) return false;
  const lastWordText = getLastWordText(previous);
  const isFullProseRow = paragraphRowCount >= MIN_PROSE_ROW_COUNT && !followsShortRow(row, previous);
  return HYPHENATED_WORD.test(lastWordText) || (isFullProseRow && !endsSentence(lastWordText));
}

/** `paragraphRowCount` counts the rows of the paragraph that `previous` belongs to. */
function startsParagraph(row: MeasuredRow, previous: MeasuredRow, paragraphRowCount: number): boolean {
  const [firstWord] = row.words;
  if (row.dropCap || firstWord.text === BULLET) return true;
  if (isBesideDropCap(row, previous) || continuesInterruptedText(row, previous, paragraphRowCount))
    return false;
  if (row.y - previous.y >= MIN_SPACED_PITCH * Math.min(row.linePitch, previous.linePitch)) return true;

  const isContinuedSentence = startsWithLowerCase(firstWord.text);
  if (!isContinuedSentence && (isLargerType(row, previous) || isLargerType(previous, row))) return true;

  const isAfterShortRow = followsShortRow(row, previous);
  const followsSentence = endsSentence(getLastWordText(previous));
  const minIndent = MIN_INDENT * row.ascent;
  if (row.indent < minIndent) return isAfterShortRow && followsSentence;
  // Hanging list items and text beside a picture are indented too, but continue the row above.
  return (
    followsSentence ||
    (!isContinuedSentence && (isAfterShortRow || row.indent - previous.indent >= minIndent))
  );
}

/** Tells, for each row of the `columns` in order, whether it starts a paragraph. */
export function findParagraphStarts(columns: Row[][]): boolean[] {
  const rows = columns.flatMap(measureRows);
  let startIndex = 0;
  return rows.map((row, index) => {
    if (index > 0 && startsParagraph(row, rows[index - 1], index - startIndex)) startIndex = index;
    return startIndex === index;
  });
}

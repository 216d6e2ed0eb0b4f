import { endsSentence, isUpperCase, startsWithLowerCase } from './characters';
import { getEditDistance } from './edit-distance';
import { isChapterLabel, type MarginLine, readMarginLines } from './margin-lines';
import { memoizeByPage, type PageLine, splitPageLines, type TextPage } from './page-lines';

/** A line is compared with the margin lines of the pages at these distances. Headers alternate, so 2 is first. */
const NEIGHBOR_DISTANCES = [-2, 2, -1, 1, -4, 4, -3, 3, -6, 6];
/** The share of a header's letters that OCR errors in two copies of it may change. */
const MAX_EDIT_RATIO = 0.3;
/** Headers such as "Book title – Section" vary at their end, so the same first letters are a match too. */
const SHARED_PREFIX_LENGTH = 24;
/** A page with under this share of the next page's lines ends a chapter. */
const MAX_CHAPTER_END_LINE_RATIO = 0.7;

function areTitlesSimilar(first: MarginLine, second: MarginLine): boolean {
  if (first.titleKey === '' || second.titleKey === '') return false;
  if (isChapterLabel(first.title)) return first.title.toLowerCase() === second.title.toLowerCase();
  if (first.titleKey.slice(0, SHARED_PREFIX_LENGTH) === second.titleKey.slice(0, SHARED_PREFIX_LENGTH))
    return true;
  const maxDistance = Math.max(first.titleKey.length, second.titleKey.length) * MAX_EDIT_RATIO;
  return (
    Math.abs(first.titleKey.length - second.titleKey.length) <= maxDistance &&
    getEditDistance(first.titleKey, second.titleKey) <= maxDistance
  );
}

/** Returns a function that gives a page's lines without its page number, running header and running footer. */
export function createBodyLineReader(pages: TextPage[]): (pageIndex: number) => PageLine[] {
  const getLines = memoizeByPage((pageIndex) => splitPageLines(pages[pageIndex]?.text ?? '', pageIndex));
  const getMarginLines = memoizeByPage((pageIndex) => readMarginLines(getLines(pageIndex)));

  function findNeighbor({ line }: MarginLine, predicate: (neighbor: MarginLine) => boolean) {
    for (const distance of NEIGHBOR_DISTANCES) {
      const neighbor = getMarginLines(line.pageIndex + distance).find(predicate);
      if (neighbor) return neighbor;
    }
    return undefined;
  }

  function isInNumberSequence(marginLine: MarginLine): boolean {
    const { number, line } = marginLine;
    if (number === null) return false;
    const isConsistent = (neighbor: MarginLine) =>
      neighbor.edge === marginLine.edge &&
      neighbor.number === number + neighbor.line.pageIndex - line.pageIndex;
    return findNeighbor(marginLine, isConsistent) !== undefined;
  }

  /** "Exercise 1" and "Exercise 2" are no copies of one header, unless their numbers are page numbers. */
  function isRecurrence(marginLine: MarginLine, neighbor: MarginLine): boolean {
    if (neighbor.edge !== marginLine.edge || !areTitlesSimilar(marginLine, neighbor)) return false;
    const haveDifferentNumbers =
      marginLine.number !== null && neighbor.number !== null && marginLine.number !== neighbor.number;
    return !haveDifferentNumbers || isInNumberSequence(neighbor);
  }

  function hasNumberAtEdge({ line, edge }: MarginLine): boolean {
    return getMarginLines(line.pageIndex).some((other) => other.edge === edge && other.number !== null);
  }

  function followsChapterEnd(pageIndex: number): boolean {
    if (pageIndex === 0 || pages[pageIndex - 1].text === null) return false;
    return getLines(pageIndex - 1).length < getLines(pageIndex).length * MAX_CHAPTER_END_LINE_RATIO;
  }

  function getNextLine(line: PageLine): PageLine | undefined {
    const lines = getLines(line.pageIndex);
    return lines[lines.indexOf(line) + 1];
  }

  /** Returns whether `marginLine` is the title that later pages, such as `recurrence`'s, repeat as their header. */
  function isChapterTitle(marginLine: MarginLine, recurrence: MarginLine): boolean {
    const { line, edge, title } = marginLine;
    if (edge === 'bottom' || startsWithLowerCase(getNextLine(line)?.text ?? '')) return false;
    const isEarlierCopy = (neighbor: MarginLine) =>
      neighbor.line.pageIndex < line.pageIndex && isRecurrence(marginLine, neighbor);
    if (findNeighbor(marginLine, isEarlierCopy)) return false;
    return (
      isChapterLabel(line.text) ||
      isUpperCase(title) !== isUpperCase(recurrence.title) ||
      (hasNumberAtEdge(recurrence) && !hasNumberAtEdge(marginLine)) ||
      followsChapterEnd(line.pageIndex)
    );
  }

  /** Detects a header with no copy to compare, by the sentence that continues across it. */
  function interruptsSentence({ line, edge, number, title }: MarginLine): boolean {
    const nextLine = getNextLine(line);
    if (edge === 'bottom' || !nextLine || !startsWithLowerCase(nextLine.text)) return false;
    if (number !== null && (nextLine.followsBlankLine || isUpperCase(title))) return true;
    const previousLine = getLines(line.pageIndex - 1).at(-1);
    return nextLine.followsBlankLine && previousLine !== undefined && !endsSentence(previousLine.text);
  }

  function isHeaderOrNumber(marginLine: MarginLine): boolean {
    if (marginLine.title === '') return true;
    // Footnotes and list items are numbered too, but they end as sentences.
    const isSentence = endsSentence(marginLine.line.text) && !isUpperCase(marginLine.title);
    if (!isSentence && isInNumberSequence(marginLine)) return true;
    const recurrence = findNeighbor(marginLine, (neighbor) => isRecurrence(marginLine, neighbor));
    return recurrence ? !isChapterTitle(marginLine, recurrence) : interruptsSentence(marginLine);
  }

  return memoizeByPage((pageIndex) => {
    const droppedLines = getMarginLines(pageIndex)
      .filter(isHeaderOrNumber)
      .map(({ line }) => line);
    return getLines(pageIndex).filter((line) => !droppedLines.includes(line));
  });
}

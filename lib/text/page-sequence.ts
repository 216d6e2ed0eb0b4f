import { endsSentence } from './characters';
import { findDuplicatePages } from './duplicate-pages';
import { readMarginLines } from './margin-lines';
import { splitPageLines, type TextPage } from './page-lines';

export interface MissingPagesWarning {
  kind: 'missingPages';
  key: string;
  /** Printed page numbers, inclusive. */
  firstNumber: number;
  lastNumber: number;
  /** The index that the first missing page should have. */
  insertIndex: number;
}

export interface DuplicatePageWarning {
  kind: 'duplicatePage';
  key: string;
  /** The later of the two pages. */
  pageId: string;
  pageIndex: number;
  originalPageId: string;
  originalPageIndex: number;
}

/** `key` stays the same when other pages are added, moved or deleted, so it can record a dismissal. */
export type PageSequenceWarning = MissingPagesWarning | DuplicatePageWarning;

interface NumberedPage {
  pageIndex: number;
  /** `pageIndex` without the duplicates before it. */
  position: number;
  number: number;
}

/** Numbered pages whose numbers advance exactly as their positions do. */
type NumberRun = NumberedPage[];

const PAGES_PER_SPREAD = 2;
/** Enough of each end of a page's text to hold its margin lines. */
const EDGE_TEXT_LENGTH = 280;

const getNumberOffset = ({ number, position }: NumberedPage) => number - position;

function readNumberCandidates({ text }: TextPage, pageIndex: number): number[] {
  if (!text) return [];
  const edgeText =
    text.length > 2 * EDGE_TEXT_LENGTH
      ? text.slice(0, EDGE_TEXT_LENGTH) + text.slice(-EDGE_TEXT_LENGTH)
      : text;
  return readMarginLines(splitPageLines(edgeText, pageIndex))
    .filter(({ line, edge }) => edge === 'top' || !endsSentence(line.text))
    .sort((first, second) => first.title.length - second.title.length)
    .flatMap(({ number }) => number ?? []);
}

/** Returns each page's printed number. Of several candidates it prefers one that a nearby page confirms. */
function readPageNumbers(pages: TextPage[]): (number | null)[] {
  const candidates = pages.map(readNumberCandidates);
  return candidates.map((numbers, pageIndex) => {
    const isConfirmed = (number: number) =>
      [-1, 1, -2, 2].some((distance) => candidates[pageIndex + distance]?.includes(number + distance));
    return numbers.find(isConfirmed) ?? numbers[0] ?? null;
  });
}

function groupIntoRuns(numberedPages: NumberedPage[]): NumberRun[] {
  const runs: NumberRun[] = [];
  for (const page of numberedPages) {
    // Looking two runs back lets a run continue after one misread number.
    const run = runs.slice(-2).find(([first]) => getNumberOffset(first) === getNumberOffset(page));
    const isInterruptedByRun = run !== runs.at(-1) && runs[runs.length - 1].length > 1;
    if (run && !isInterruptedByRun) {
      runs.length = runs.indexOf(run) + 1;
      run.push(page);
    } else {
      runs.push([page]);
    }
  }
  return runs;
}

/**
 * A single number can be misread, so it counts only in one case: it is the book's first or last, its facing page
 * has no number that could confirm it, and exactly one spread separates it from a run.
 */
function isTrustedRun(runs: NumberRun[], runIndex: number, pageNumbers: (number | null)[]): boolean {
  if (runs[runIndex].length > 1) return true;
  if (runIndex !== 0 && runIndex !== runs.length - 1) return false;
  const [page] = runs[runIndex];
  const inwardStep = runIndex === 0 ? 1 : -1;
  const adjacentRun = runs[runIndex + inwardStep];
  return (
    adjacentRun?.length > 1 &&
    page.number > 1 &&
    pageNumbers[page.pageIndex - inwardStep] === null &&
    (getNumberOffset(adjacentRun[0]) - getNumberOffset(page)) * inwardStep === PAGES_PER_SPREAD
  );
}

function describeGap(before: NumberedPage, after: NumberedPage): MissingPagesWarning {
  const missingCount = getNumberOffset(after) - getNumberOffset(before);
  // A spread starts on an even number, so an unnumbered page after an even one is its facing page.
  const hasFacingPage = before.number % 2 === 0 && after.position - before.position > 1;
  const step = hasFacingPage ? 2 : 1;
  const firstNumber = before.number + step;
  const lastNumber = firstNumber + missingCount - 1;
  const key = `missing:${firstNumber}-${lastNumber}`;
  return { kind: 'missingPages', key, firstNumber, lastNumber, insertIndex: before.pageIndex + step };
}

function findMissingPages(pageNumbers: (number | null)[], duplicates: Map<number, number>) {
  const numberedPages = pageNumbers
    .map((number, pageIndex) => ({ number, pageIndex }))
    .filter(({ pageIndex }) => !duplicates.has(pageIndex))
    .flatMap(({ number, pageIndex }, position) => (number === null ? [] : [{ number, pageIndex, position }]));
  const allRuns = groupIntoRuns(numberedPages);
  const runs = allRuns.filter((_, runIndex) => isTrustedRun(allRuns, runIndex, pageNumbers));

  return runs.slice(1).flatMap(([after], previousIndex) => {
    const before = runs[previousIndex][runs[previousIndex].length - 1];
    if (getNumberOffset(after) <= getNumberOffset(before)) return [];
    // Numbers inside the gap on an adjacent run mean pages out of order or misread, not missing.
    const isInGap = ({ number }: NumberedPage) => number > before.number && number < after.number;
    const adjacentRuns = [runs[previousIndex - 1], runs[previousIndex + 2]];
    return adjacentRuns.some((run) => run?.some(isInGap)) ? [] : [describeGap(before, after)];
  });
}

/** Finds skipped and repeated pages from the printed numbers and the text of `pages`, which are in book order. */
export function validatePageSequence(pages: TextPage[]): PageSequenceWarning[] {
  const pageNumbers = readPageNumbers(pages);
  const duplicates = findDuplicatePages(pages, pageNumbers);
  const duplicateWarnings = [...duplicates].map(([pageIndex, originalPageIndex]): DuplicatePageWarning => {
    const [pageId, originalPageId] = [pages[pageIndex].id, pages[originalPageIndex].id];
    const key = `duplicate:${[pageId, originalPageId].sort().join(':')}`;
    return { kind: 'duplicatePage', key, pageId, pageIndex, originalPageId, originalPageIndex };
  });
  return [...findMissingPages(pageNumbers, duplicates), ...duplicateWarnings];
}

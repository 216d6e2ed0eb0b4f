import type { TextPage } from './page-lines';

/** A page is compared with this many pages before it, and with an earlier page of the same printed number. */
const COMPARED_PAGE_COUNT = 4;
const MIN_TEXT_LENGTH = 80;
const MIN_LENGTH_RATIO = 0.8;
/** Short enough that most samples have no OCR error, and long enough to be rare on another page. */
const SAMPLE_LENGTH = 14;
/** How many characters OCR differences may shift a sample in the other copy. */
const MAX_SAMPLE_SHIFT = 250;
/** The first, small sample rejects nearly all pairs cheaply. */
const SAMPLING_STAGES = [
  { sampleCount: 6, minMatchCount: 1 },
  { sampleCount: 40, minMatchCount: 16 },
];

function countMatchingSamples(text: string, otherText: string, sampleCount: number): number {
  const stride = (text.length - SAMPLE_LENGTH) / sampleCount;
  let matchCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const start = Math.floor((index + 0.5) * stride);
    const nearbyText = otherText.slice(Math.max(0, start - MAX_SAMPLE_SHIFT), start + MAX_SAMPLE_SHIFT);
    if (nearbyText.includes(text.slice(start, start + SAMPLE_LENGTH))) matchCount++;
  }
  return matchCount;
}

function isSameText(text: string, otherText: string): boolean {
  const minLength = Math.min(text.length, otherText.length);
  return (
    minLength >= Math.max(MIN_TEXT_LENGTH, Math.max(text.length, otherText.length) * MIN_LENGTH_RATIO) &&
    SAMPLING_STAGES.every(
      ({ sampleCount, minMatchCount }) => countMatchingSamples(text, otherText, sampleCount) >= minMatchCount,
    )
  );
}

/** Maps the index of each page that repeats an earlier page to the index of that earlier page. */
export function findDuplicatePages(pages: TextPage[], pageNumbers: (number | null)[]): Map<number, number> {
  const originalIndexes = new Map<number, number>();
  const firstIndexByNumber = new Map<number | null, number>();

  pages.forEach(({ text }, pageIndex) => {
    const number = pageNumbers[pageIndex];
    const sameNumberIndex = firstIndexByNumber.get(number);
    if (number !== null && sameNumberIndex === undefined) firstIndexByNumber.set(number, pageIndex);

    const candidateIndexes = sameNumberIndex === undefined ? [] : [sameNumberIndex];
    for (let index = Math.max(0, pageIndex - COMPARED_PAGE_COUNT); index < pageIndex; index++) {
      const isInSequence = number !== null && pageNumbers[index] === number - (pageIndex - index);
      if (!isInSequence) candidateIndexes.push(index);
    }
    const originalIndex = candidateIndexes.find((index) => isSameText(text ?? '', pages[index].text ?? ''));
    if (originalIndex !== undefined) {
      originalIndexes.set(pageIndex, originalIndexes.get(originalIndex) ?? originalIndex);
    }
  });
  return originalIndexes;
}

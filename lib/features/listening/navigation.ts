import type { Sentence } from '@/lib/text/book-sentences';
import type { TextPosition } from '@/lib/text/book-text';

import type { ReadableBook } from './readable-book';

/** A position that stays valid when pages are added or moved. */
export interface BookPosition {
  pageId: string;
  charOffset: number;
  /** The sentence that was at the position when it was recorded. */
  sentenceText?: string;
  isFinished?: boolean;
}

/** Where playback goes: to a sentence, to a page that it must wait for, or to the end of the book. */
export type Destination =
  | { kind: 'sentence'; sentence: Sentence; skippedPageIndexes: number[] }
  | { kind: 'pendingPage' }
  | { kind: 'end' };

export function getBookPosition(book: ReadableBook, { pageIndex, charOffset, text }: Sentence): BookPosition {
  return { pageId: book.pages[pageIndex].id, charOffset, sentenceText: text };
}

/** Lists the pages without text from `firstPageIndex` up to the page of `sentence`. */
export function listSkippedPages(book: ReadableBook, firstPageIndex: number, sentence: Sentence): number[] {
  const length = Math.max(0, sentence.pageIndex - firstPageIndex);
  return Array.from({ length }, (_, offset) => firstPageIndex + offset).filter(
    (pageIndex) => !book.text.hasBodyText(pageIndex),
  );
}

/** Describes the move to `sentence`, or to the end, over the pages from `firstPageIndex` on. */
function getDestination(book: ReadableBook, firstPageIndex: number, sentence: Sentence | null): Destination {
  const passedPages = book.pages.slice(firstPageIndex, sentence?.pageIndex);
  if (passedPages.some(({ isPending }) => isPending)) return { kind: 'pendingPage' };
  if (!sentence) return { kind: 'end' };
  return { kind: 'sentence', sentence, skippedPageIndexes: listSkippedPages(book, firstPageIndex, sentence) };
}

export function getDestinationAfter(book: ReadableBook, sentence: Sentence): Destination {
  return getDestination(book, sentence.pageIndex + 1, book.sentences.findAdjacent(sentence, 1));
}

const findPageIndex = (book: ReadableBook, pageId: string | undefined) =>
  book.pages.findIndex(({ id }) => id === pageId);

/** Returns the sentence at or after `position`, else the book's last. Null if its page or all text is gone. */
export function findSentence(book: ReadableBook, position: BookPosition | null): Sentence | null {
  const pageIndex = findPageIndex(book, position?.pageId);
  if (!position || pageIndex < 0) return null;
  const { charOffset, sentenceText } = position;
  return book.sentences.findAt({ pageIndex, charOffset }, sentenceText) ?? book.sentences.findLast();
}

/** Returns where playback starts for `position`. A finished book starts again, unless it has grown since. */
export function getStartDestination(book: ReadableBook, position: BookPosition | null): Destination {
  const sentence = findSentence(book, position);
  if (!position || !sentence) return getDestination(book, 0, book.sentences.findFirstFrom(0));
  if (!position.isFinished) {
    const pageIndex = findPageIndex(book, position.pageId);
    return book.pages[pageIndex].isPending
      ? { kind: 'pendingPage' }
      : getDestination(book, pageIndex, sentence);
  }
  const destination = getDestinationAfter(book, sentence);
  return destination.kind === 'end' ? getStartDestination(book, null) : destination;
}

/** Returns the first sentence of the next or previous page on which one starts. On the first page, its own. */
export function findAdjacentPageStart({ sentences }: ReadableBook, { pageIndex }: Sentence, step: 1 | -1) {
  if (step === 1) return sentences.findFirstFrom(pageIndex + 1);
  const pageStart = sentences.findFirstFrom(pageIndex);
  const previousSentence = pageStart && sentences.findAdjacent(pageStart, -1);
  return previousSentence ? sentences.findFirstFrom(previousSentence.pageIndex) : pageStart;
}

/** Returns the share of the book, from 0 to 1, that lies before `position`. All pages weigh the same. */
export function getProgress({ pages }: ReadableBook, { pageIndex, charOffset }: TextPosition): number {
  return (pageIndex + charOffset / (pages[pageIndex].text?.length || 1)) / pages.length;
}

export function getPositionAtProgress({ pages }: ReadableBook, progress: number): TextPosition {
  const pageIndex = Math.min(pages.length - 1, Math.floor(progress * pages.length));
  const pageFraction = progress * pages.length - pageIndex;
  return { pageIndex, charOffset: Math.round(pageFraction * (pages[pageIndex].text?.length ?? 0)) };
}

import type { BookSummary } from '@/lib/features/books/book-queries';

import type { BookHits, PageHit } from './search-library';

/** A book lists this many pages until it is expanded, so that one long book cannot bury the others. */
const COLLAPSED_HIT_COUNT = 3;

export type SearchRow = { key: string; book: BookSummary } & (
  | { kind: 'book'; hitCount: number }
  | { kind: 'page'; hit: PageHit }
  | { kind: 'more'; hiddenHitCount: number }
);

/** Flattens the hits into list rows: each book, then its pages. A book that is not in `books` is left out. */
export function buildSearchRows(
  bookHits: BookHits[],
  books: BookSummary[],
  expandedBookIds: string[],
): SearchRow[] {
  const booksById = new Map(books.map((book) => [book.id, book]));
  return bookHits.flatMap(({ bookId, pageHits }) => {
    const book = booksById.get(bookId);
    if (!book) return [];
    const isExpanded = bookHits.length === 1 || expandedBookIds.includes(bookId);
    const shownHits = isExpanded ? pageHits : pageHits.slice(0, COLLAPSED_HIT_COUNT);
    const hiddenHitCount = pageHits.length - shownHits.length;

    const rows: SearchRow[] = [{ kind: 'book', key: bookId, book, hitCount: pageHits.length }];
    for (const hit of shownHits) rows.push({ kind: 'page', key: hit.pageId, book, hit });
    if (hiddenHitCount > 0) rows.push({ kind: 'more', key: `${bookId}-more`, book, hiddenHitCount });
    return rows;
  });
}

/** Counts each matching page, and each book that matches by its title alone. */
export function countResults(bookHits: BookHits[]): number {
  return bookHits.reduce((count, { pageHits }) => count + Math.max(1, pageHits.length), 0);
}

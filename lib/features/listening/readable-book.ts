import type { Queries } from '@/lib/database/database';
import type { Book } from '@/lib/database/schema';
import { createBookSentences, type BookSentences } from '@/lib/text/book-sentences';
import { createBookText, type BookText } from '@/lib/text/book-text';
import type { TextPage } from '@/lib/text/page-lines';

import { findBook } from '../books/book-queries';
import { listPageTexts } from '../books/page-queries';

export interface ReadablePage extends TextPage {
  /** The page has no text yet, and the queue is going to recognize it. */
  isPending: boolean;
}

/** A snapshot of a book's text. A change to the book gives a new snapshot. */
export interface ReadableBook extends Pick<Book, 'id' | 'title' | 'language'> {
  pages: ReadablePage[];
  text: BookText;
  sentences: BookSentences;
}

async function listReadablePages(queries: Queries, bookId: string): Promise<ReadablePage[]> {
  return (await listPageTexts(queries, bookId)).map(({ id, state, text }) => {
    // A page that is processed again keeps its previous text until then.
    const isKnown = state === 'ready' || text !== '';
    return { id, text: isKnown ? text : null, isPending: !isKnown && state !== 'failed' };
  });
}

/** Resolves to null when the book does not exist. */
export async function findReadableBook(queries: Queries, bookId: string): Promise<ReadableBook | null> {
  const book = await findBook(queries, bookId);
  if (!book) return null;
  const readablePages = await listReadablePages(queries, bookId);
  const text = createBookText(readablePages);
  const { id, title, language } = book;
  return { id, title, language, pages: readablePages, text, sentences: createBookSentences(text) };
}

export function isSameSnapshot(first: ReadableBook, second: ReadableBook): boolean {
  return (
    first.title === second.title &&
    first.language === second.language &&
    first.pages.length === second.pages.length &&
    first.pages.every(({ id, text, isPending }, index) => {
      const other = second.pages[index];
      return id === other.id && text === other.text && isPending === other.isPending;
    })
  );
}

export function countPendingBookPages(book: ReadableBook): number {
  return book.pages.filter(({ isPending }) => isPending).length;
}

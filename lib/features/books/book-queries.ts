import { asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { books, type Book, type Settings } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';

export interface BookSummary extends Book {
  /** The colour thumbnail of the chosen cover page, else of the first page. Null until it is processed. */
  coverImagePath: string | null;
  /** Pages that are waiting or being processed. */
  pendingPageCount: number;
}

const summaryColumns = {
  ...getTableColumns(books),
  coverImagePath: sql<string | null>`coalesce(
    (SELECT color_thumbnail_path FROM pages WHERE pages.id = books.cover_page_id),
    (SELECT color_thumbnail_path FROM pages WHERE pages.book_id = books.id AND pages."index" = 0))`,
  pendingPageCount: sql<number>`(SELECT count(*) FROM pages
    WHERE pages.book_id = books.id AND pages.state IN ('captured', 'processing'))`,
};

export function listBooks(queries: Queries, sort: Settings['librarySort']): Promise<BookSummary[]> {
  return queries
    .select(summaryColumns)
    .from(books)
    .orderBy(sort === 'title' ? asc(books.searchTitle) : desc(books.updatedAt));
}

export async function findBook(queries: Queries, bookId: string): Promise<BookSummary | null> {
  return (await queries.select(summaryColumns).from(books).where(eq(books.id, bookId)).get()) ?? null;
}

/** Rejects with `bookNotFound`. */
export async function getBook(queries: Queries, bookId: string): Promise<BookSummary> {
  const book = await findBook(queries, bookId);
  if (!book) throw new AppError('bookNotFound', `No book has bookId=${bookId}`);
  return book;
}

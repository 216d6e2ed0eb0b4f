import { eq, sql } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { books, exportJobs, importJobs, pages, type Book } from '@/lib/database/schema';
import { normalizeForSearch } from '@/lib/text/search-normalization';

import type { LibraryServices } from '../core-services';
import { createRequeueChange } from '../processing/requeue';
import { discardFiles } from '../storage/file-cleanup';
import { getBookDirectory, getExportDirectory, getImportDirectory } from '../storage/paths';
import { getBook } from './book-queries';
import { getPage } from './page-queries';
import { parseTitle } from './title';

export type NewBook = Pick<Book, 'title' | 'language' | 'source'>;

function getTitleColumns(title: string) {
  return { title: parseTitle(title), searchTitle: normalizeForSearch(title) };
}

/** Inserts a book within the caller's transaction. */
export async function insertBook(queries: Queries, bookId: string, book: NewBook): Promise<void> {
  const now = new Date();
  await queries
    .insert(books)
    .values({ ...book, ...getTitleColumns(book.title), id: bookId, createdAt: now, updatedAt: now });
}

/** Returns the new book's id. */
export async function createBook({ database, createUuid }: LibraryServices, book: NewBook): Promise<string> {
  const bookId = createUuid();
  await database.write((queries) => insertBook(queries, bookId, book));
  return bookId;
}

/** Applies `change`, and brings `updatedAt` and `pageCount` up to date, within the caller's transaction. */
export async function updateBook(
  queries: Queries,
  bookId: string,
  change: Partial<Book> = {},
): Promise<void> {
  const pageCount = sql`(SELECT count(*) FROM pages WHERE pages.book_id = ${bookId})`;
  await queries
    .update(books)
    .set({ ...change, pageCount, updatedAt: new Date() })
    .where(eq(books.id, bookId));
}

export async function renameBook(
  { database }: LibraryServices,
  bookId: string,
  title: string,
): Promise<void> {
  await database.write((queries) => updateBook(queries, bookId, getTitleColumns(title)));
}

export async function setCoverPage({ database }: LibraryServices, pageId: string): Promise<void> {
  await database.write(async (queries) => {
    const { bookId } = await getPage(queries, pageId);
    await updateBook(queries, bookId, { coverPageId: pageId });
  });
}

/** Changes the book's language and recognizes all of its pages again. Corrections stay. */
export async function changeBookLanguage(
  { database }: LibraryServices,
  bookId: string,
  language: string,
): Promise<void> {
  await database.write(async (queries) => {
    await updateBook(queries, bookId, { language });
    await queries.update(pages).set(createRequeueChange('background')).where(eq(pages.bookId, bookId));
  });
}

export async function dismissSequenceWarning(
  { database }: LibraryServices,
  bookId: string,
  warningKey: string,
): Promise<void> {
  await database.write(async (queries) => {
    const { dismissedWarningKeys } = await getBook(queries, bookId);
    await queries
      .update(books)
      .set({ dismissedWarningKeys: [...dismissedWarningKeys, warningKey] })
      .where(eq(books.id, bookId));
  });
}

/** Deletes a book with its pages, text, position, jobs and files. Running work sees the rows go, and stops. */
export async function deleteBook({ database, fileStore }: LibraryServices, bookId: string): Promise<void> {
  const jobDirectories = await database.write(async (queries) => {
    const exportRows = await queries.select().from(exportJobs).where(eq(exportJobs.bookId, bookId));
    const importRows = await queries.select().from(importJobs).where(eq(importJobs.bookId, bookId));
    await queries.delete(books).where(eq(books.id, bookId));
    return [
      ...exportRows.map(({ id }) => getExportDirectory(id)),
      ...importRows.map(({ id }) => getImportDirectory(id)),
    ];
  });
  await discardFiles(fileStore, [getBookDirectory(bookId), ...jobDirectories]);
}

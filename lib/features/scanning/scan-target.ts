import { and, eq } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { pages, type Book, type Page } from '@/lib/database/schema';
import type { CaptureMode } from '@/lib/vision/geometry/types';

import { deleteBook, insertBook } from '../books/book-changes';
import { findBook } from '../books/book-queries';
import { retakePage } from '../books/page-changes';
import { addPages, deletePages } from '../books/page-order';
import type { LibraryServices } from '../core-services';

export interface AddTarget {
  kind: 'add';
  bookId: string;
  /** The index of the first new page. The default is the end of the book. */
  insertIndex?: number;
  /** Set when the book does not exist yet. Its first capture creates it, so it is never empty. */
  newBook?: Pick<Book, 'title' | 'language'>;
}

export interface RetakeTarget {
  kind: 'retake';
  bookId: string;
  page: Pick<Page, 'id' | 'index' | 'side'>;
}

/** Where the captures of a scan session go. */
export type ScanTarget = AddTarget | RetakeTarget;

interface Capture {
  photoUri: string;
  mode: CaptureMode;
  /** How many pages the session has added before this capture. */
  addedPageCount: number;
}

/** Stores a photo as the pages of `target`, and returns their ids. */
export async function saveCapture(
  services: LibraryServices,
  target: ScanTarget,
  { photoUri, mode, addedPageCount }: Capture,
): Promise<string[]> {
  if (target.kind === 'retake') {
    const side = mode === 'spread' ? target.page.side : 'single';
    await retakePage(services, target.page.id, { photoUri, side });
    return [target.page.id];
  }
  const { bookId, insertIndex, newBook } = target;
  return addPages(services, {
    bookId,
    sides: mode === 'spread' ? ['left', 'right'] : ['single'],
    rawImageKind: 'camera',
    insertIndex: insertIndex === undefined ? undefined : insertIndex + addedPageCount,
    writeRawImage: (rawImagePath) => services.fileStore.importFile(photoUri, rawImagePath),
    async beforeInsert(queries) {
      if (!newBook || (await findBook(queries, bookId))) return;
      await insertBook(queries, bookId, { ...newBook, source: 'scan' });
    },
  });
}

/** Deletes the pages of one capture. A new book goes with its last pages. */
export async function deleteCapture(
  services: LibraryServices,
  { bookId, newBook }: AddTarget,
  pageIds: string[],
): Promise<void> {
  const book = await services.database.read((queries) => findBook(queries, bookId));
  if (newBook && book?.pageCount === pageIds.length) await deleteBook(services, bookId);
  else await deletePages(services, pageIds);
}

export async function findPageAtIndex(queries: Queries, bookId: string, index: number): Promise<Page | null> {
  const isAtIndex = and(eq(pages.bookId, bookId), eq(pages.index, index));
  return (await queries.select().from(pages).where(isAtIndex).get()) ?? null;
}

import { and, between, eq, gt, gte, sql } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { books, listenPositions, pages, type Page } from '@/lib/database/schema';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';
import { clamp } from '@/lib/vision/geometry/statistics';
import type { PageSide } from '@/lib/vision/geometry/types';

import type { LibraryServices } from '../core-services';
import { getQueueOrder } from '../processing/requeue';
import type { RawImageKind } from '../processing/types';
import { discardFiles, discardFilesOnError, listDerivedImagePaths } from '../storage/file-cleanup';
import { updateBook } from './book-changes';
import { getBook } from './book-queries';
import { findPage, getPage } from './page-queries';

export interface NewPages {
  bookId: string;
  /** One page is added for each side, in this order. They share the raw image. */
  sides: PageSide[];
  rawImageKind: RawImageKind;
  /** Writes the raw image to the FileStore path `rawImagePath`. */
  writeRawImage(rawImagePath: string): Promise<unknown>;
  /** The first new page's index. The default, and the limit, is the end of the book. */
  insertIndex?: number;
  /** Runs first in the transaction that adds the pages, to create the book or to record an import's progress. */
  beforeInsert?(queries: Queries): Promise<unknown>;
}

const shiftIndex = (offset: number) => ({ index: sql`${pages.index} + ${offset}` });

/** Stores a raw image and queues its pages. Once it resolves with their ids, they survive a kill. */
export async function addPages(services: LibraryServices, newPages: NewPages): Promise<string[]> {
  const { bookId, sides, rawImageKind } = newPages;
  const rawImagePath = services.bookFileNamer.createPath(bookId);
  return discardFilesOnError(services.fileStore, [rawImagePath], async () => {
    await newPages.writeRawImage(rawImagePath);
    return services.database.write(async (queries) => {
      await newPages.beforeInsert?.(queries);
      const { pageCount } = await getBook(queries, bookId);
      const firstIndex = Math.min(newPages.insertIndex ?? pageCount, pageCount);
      const queueOrder = getQueueOrder('background');
      const rows = sides.map((side, offset) => ({
        id: services.createUuid(),
        bookId,
        index: firstIndex + offset,
        side,
        state: 'captured' as const,
        nextStep: 'detect' as const,
        queueOrder,
        rawImagePath,
        rawImageKind,
        corners: FULL_FRAME_QUAD,
        marginCrop: NO_MARGIN_CROP,
      }));
      await queries
        .update(pages)
        .set(shiftIndex(rows.length))
        .where(and(eq(pages.bookId, bookId), gte(pages.index, firstIndex)));
      await queries.insert(pages).values(rows);
      await updateBook(queries, bookId);
      return rows.map(({ id }) => id);
    });
  });
}

/** Moves a page to `targetIndex`, which is limited to the book's range. */
export async function movePage(
  { database }: LibraryServices,
  pageId: string,
  targetIndex: number,
): Promise<void> {
  await database.write(async (queries) => {
    const { bookId, index: sourceIndex } = await getPage(queries, pageId);
    const { pageCount } = await getBook(queries, bookId);
    const index = clamp(targetIndex, 0, pageCount - 1);
    const isBetween = between(pages.index, Math.min(sourceIndex, index), Math.max(sourceIndex, index));
    await queries
      .update(pages)
      .set(shiftIndex(Math.sign(sourceIndex - index)))
      .where(and(eq(pages.bookId, bookId), isBetween));
    await queries.update(pages).set({ index }).where(eq(pages.id, pageId));
    await updateBook(queries, bookId);
  });
}

/** Returns `[rawImagePath]` when no page refers to it any more, else nothing: the facing page shares it. */
export async function listReleasedRawImage(queries: Queries, rawImagePath: string): Promise<string[]> {
  const page = await queries
    .select({ id: pages.id })
    .from(pages)
    .where(eq(pages.rawImagePath, rawImagePath))
    .get();
  return page ? [] : [rawImagePath];
}

/** Moves a listening position on `page` to the start of the next page, or else of the previous one. */
async function moveListenPositionFrom(queries: Queries, page: Page): Promise<void> {
  const neighbors = await queries
    .select({ id: pages.id })
    .from(pages)
    .where(and(eq(pages.bookId, page.bookId), sql`abs(${pages.index} - ${page.index}) = 1`))
    .orderBy(pages.index);
  const neighbor = neighbors.at(-1);
  if (!neighbor) return;
  await queries
    .update(listenPositions)
    .set({ pageId: neighbor.id, charOffset: 0, sentenceText: '', isFinished: false })
    .where(eq(listenPositions.pageId, page.id));
}

/** Returns the paths of the files that the page leaves unreferenced. */
async function deletePageRow(queries: Queries, page: Page): Promise<string[]> {
  await moveListenPositionFrom(queries, page);
  await queries.delete(pages).where(eq(pages.id, page.id));
  await queries
    .update(pages)
    .set(shiftIndex(-1))
    .where(and(eq(pages.bookId, page.bookId), gt(pages.index, page.index)));
  await queries.update(books).set({ coverPageId: null }).where(eq(books.coverPageId, page.id));
  await updateBook(queries, page.bookId);
  return [...listDerivedImagePaths(page), ...(await listReleasedRawImage(queries, page.rawImagePath))];
}

/** Deletes pages and re-indexes the rest in one transaction. An id that is already gone is ignored. */
export async function deletePages(
  { database, fileStore }: LibraryServices,
  pageIds: string[],
): Promise<void> {
  const releasedPaths = await database.write(async (queries) => {
    const paths: string[] = [];
    for (const pageId of pageIds) {
      const page = await findPage(queries, pageId);
      if (page) paths.push(...(await deletePageRow(queries, page)));
    }
    return paths;
  });
  await discardFiles(fileStore, releasedPaths);
}

import { count, eq, inArray, sql } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { pages, textBlocks, type Page, type TextBlock } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import { getEffectiveText } from '@/lib/text/effective-text';

const summaryColumns = {
  id: pages.id,
  index: pages.index,
  side: pages.side,
  state: pages.state,
  errorMessage: pages.errorMessage,
  rawImagePath: pages.rawImagePath,
  processedImagePath: pages.processedImagePath,
  thumbnailPath: pages.thumbnailPath,
  width: pages.width,
  height: pages.height,
  ocrConfidence: pages.ocrConfidence,
};

/** A page without its text and geometry, cheap enough to load for a whole book. */
export type PageSummary = Pick<Page, keyof typeof summaryColumns> & { hasCorrection: boolean };

export function listPages(queries: Queries, bookId: string): Promise<PageSummary[]> {
  return queries
    .select({ ...summaryColumns, hasCorrection: sql`${pages.correctedText} IS NOT NULL`.mapWith(Boolean) })
    .from(pages)
    .where(eq(pages.bookId, bookId))
    .orderBy(pages.index);
}

/** Returns the effective text of each page of a book, in order. */
export async function listPageTexts(
  queries: Queries,
  bookId: string,
): Promise<(Pick<Page, 'id' | 'state'> & { text: string })[]> {
  const rows = await queries
    .select({ id: pages.id, state: pages.state, ocrText: pages.ocrText, correctedText: pages.correctedText })
    .from(pages)
    .where(eq(pages.bookId, bookId))
    .orderBy(pages.index);
  return rows.map((row) => ({ id: row.id, state: row.state, text: getEffectiveText(row) }));
}

export async function findPage(queries: Queries, pageId: string): Promise<Page | null> {
  return (await queries.select().from(pages).where(eq(pages.id, pageId)).get()) ?? null;
}

/** Rejects with `pageNotFound`. */
export async function getPage(queries: Queries, pageId: string): Promise<Page> {
  const page = await findPage(queries, pageId);
  if (!page) throw new AppError('pageNotFound', `No page has pageId=${pageId}`);
  return page;
}

export function listTextBlocks(queries: Queries, pageId: string): Promise<TextBlock[]> {
  return queries.select().from(textBlocks).where(eq(textBlocks.pageId, pageId)).orderBy(textBlocks.order);
}

/** Counts the pages of all books that are waiting or being processed. */
export async function countPendingPages(queries: Queries): Promise<number> {
  const [{ pageCount }] = await queries
    .select({ pageCount: count() })
    .from(pages)
    .where(inArray(pages.state, ['captured', 'processing']));
  return pageCount;
}

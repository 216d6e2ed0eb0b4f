import { desc, eq } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { listenPositions, pages, type ListenPosition } from '@/lib/database/schema';

import { getBook, type BookSummary } from '../books/book-queries';

export async function findListenPosition(queries: Queries, bookId: string): Promise<ListenPosition | null> {
  return (
    (await queries.select().from(listenPositions).where(eq(listenPositions.bookId, bookId)).get()) ?? null
  );
}

/** Does nothing when the position's page was deleted in the meantime. */
export async function saveListenPosition(queries: Queries, position: ListenPosition): Promise<void> {
  const page = await queries.select({ id: pages.id }).from(pages).where(eq(pages.id, position.pageId)).get();
  if (!page) return;
  await queries
    .insert(listenPositions)
    .values(position)
    .onConflictDoUpdate({ target: listenPositions.bookId, set: position });
}

export interface ListeningProgress {
  book: BookSummary;
  pageIndex: number;
}

/** Returns the unfinished book that was listened to last. */
export async function findLatestListeningProgress(queries: Queries): Promise<ListeningProgress | null> {
  const row = await queries
    .select({ bookId: listenPositions.bookId, pageIndex: pages.index })
    .from(listenPositions)
    .innerJoin(pages, eq(pages.id, listenPositions.pageId))
    .where(eq(listenPositions.isFinished, false))
    .orderBy(desc(listenPositions.updatedAt))
    .get();
  return row ? { book: await getBook(queries, row.bookId), pageIndex: row.pageIndex } : null;
}

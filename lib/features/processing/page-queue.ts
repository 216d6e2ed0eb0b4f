import { and, eq, gte, sql } from 'drizzle-orm';

import type { Database, Queries } from '@/lib/database/database';
import { pages, type Page } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';

import { runPageJob, type PageJobServices } from './page-job';

/** A page that was running this often when the app died is probably the cause, for example by its memory use. */
const MAX_ATTEMPT_COUNT = 3;

/** Works through the pages in state `captured`, one at a time. It starts by itself when there is one. */
export interface PageQueue {
  waitUntilIdle(): Promise<void>;
}

/**
 * Only the queue sets `processing`, so between two jobs such a page was interrupted: by the app closing,
 * or by a database failure that kept its result from being stored.
 */
async function requeueInterruptedPages(queries: Queries): Promise<void> {
  const isInterrupted = eq(pages.state, 'processing');
  // An update that matches no row would still notify the queue, which would then never be idle.
  if ((await queries.$count(pages, isInterrupted)) === 0) return;
  const error = new AppError('processingInterrupted', `attemptCount reached ${MAX_ATTEMPT_COUNT}`);
  await queries
    .update(pages)
    .set({ state: 'failed', errorMessage: describeError(error) })
    .where(and(isInterrupted, gte(pages.attemptCount, MAX_ATTEMPT_COUNT)));
  await queries.update(pages).set({ state: 'captured' }).where(isInterrupted);
}

function claimNextPage(database: Database): Promise<Page | undefined> {
  return database.write(async (queries) => {
    await requeueInterruptedPages(queries);
    const page = await queries
      .select()
      .from(pages)
      .where(eq(pages.state, 'captured'))
      .orderBy(pages.queueOrder, pages.index)
      .limit(1)
      .get();
    if (page) {
      await queries
        .update(pages)
        .set({ state: 'processing', attemptCount: sql`${pages.attemptCount} + 1` })
        .where(eq(pages.id, page.id));
    }
    return page;
  });
}

export function startPageQueue(services: PageJobServices): PageQueue {
  const { database, pageProcessor } = services;
  let activeRun: Promise<void> | null = null;
  let hasUnseenChange = false;

  async function processCapturedPages(): Promise<void> {
    try {
      for (let page = await claimNextPage(database); page; page = await claimNextPage(database)) {
        await runPageJob(services, page);
      }
    } finally {
      await pageProcessor.releasePhoto();
    }
  }

  async function runUntilIdle(): Promise<void> {
    while (hasUnseenChange) {
      hasUnseenChange = false;
      // Only a database failure gets here. The rows keep their state, so a later change or launch resumes them.
      await processCapturedPages().catch((error) => console.warn('The page queue stopped', error));
    }
    activeRun = null;
  }

  function scheduleRun(): void {
    hasUnseenChange = true;
    activeRun ??= runUntilIdle();
  }

  database.subscribe((changedTables) => {
    if (changedTables.has('pages')) scheduleRun();
  });
  scheduleRun();
  return { waitUntilIdle: async () => activeRun ?? undefined };
}

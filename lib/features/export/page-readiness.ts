import type { Database } from '@/lib/database/database';
import { retryOnChange } from '@/lib/database/retry-on-change';
import { listPages, type PageSummary } from '@/lib/features/books/page-queries';
import { findUnfinishedImport } from '@/lib/features/import/import-status';

import type { JobContext, UnreadyPagePolicy } from './types';

export interface PageReadiness {
  ready: PageSummary[];
  /** Waiting for the page queue, or in it. */
  pending: PageSummary[];
  failed: PageSummary[];
}

export interface PageSelection {
  bookId: string;
  pageIds: string[] | null;
  unreadyPages: UnreadyPagePolicy;
}

export function groupByReadiness(pages: PageSummary[]): PageReadiness {
  return {
    ready: pages.filter(({ state }) => state === 'ready'),
    pending: pages.filter(({ state }) => state === 'captured' || state === 'processing'),
    failed: pages.filter(({ state }) => state === 'failed'),
  };
}

/** Returns the selected pages that are ready, after waiting for pending ones if `unreadyPages` says so. */
export function collectReadyPages(
  database: Database,
  { bookId, pageIds, unreadyPages }: PageSelection,
  { reportProgress }: JobContext,
): Promise<{ readyPages: PageSummary[]; omittedPageIndexes: number[] }> {
  const selectedIds = pageIds && new Set(pageIds);
  return retryOnChange(database, async () => {
    const { bookPages, unfinishedImport } = await database.read(async (queries) => ({
      bookPages: await listPages(queries, bookId),
      unfinishedImport: await findUnfinishedImport(queries, bookId),
    }));
    const pages = bookPages.filter(({ id }) => selectedIds?.has(id) ?? true);
    const { ready, pending } = groupByReadiness(pages);
    // The whole book includes the pages that a running import has yet to add.
    const unaddedCount =
      !selectedIds && unfinishedImport?.isRunning ? unfinishedImport.remainingPageCount : 0;
    if (unreadyPages === 'wait' && pending.length + unaddedCount > 0) {
      await reportProgress('waiting', pages.length - pending.length, pages.length + unaddedCount);
      return undefined;
    }
    const omittedPageIndexes = pages.filter(({ state }) => state !== 'ready').map(({ index }) => index);
    return { readyPages: ready, omittedPageIndexes };
  });
}

/** Returns whether a job with `unreadyPages` can have any of these pages. */
export function hasExportablePage(
  { ready, pending }: PageReadiness,
  unreadyPages: UnreadyPagePolicy,
): boolean {
  return ready.length > 0 || (unreadyPages === 'wait' && pending.length > 0);
}

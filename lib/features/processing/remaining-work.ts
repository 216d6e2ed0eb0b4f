import { eq } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { importJobs } from '@/lib/database/schema';
import { countPendingPages } from '@/lib/features/books/page-queries';

/** Counts the pages of all books that are in the queue, or that a running import has yet to add. */
export async function countRemainingPages(queries: Queries): Promise<number> {
  const runningJobs = await queries.select().from(importJobs).where(eq(importJobs.state, 'queued'));
  const unaddedCount = runningJobs.reduce(
    (count, job) => count + job.totalPageCount - job.importedPageCount,
    0,
  );
  return unaddedCount + (await countPendingPages(queries));
}

import { and, eq, sql } from 'drizzle-orm';

import type { Database, Queries } from '@/lib/database/database';
import { retryOnChange } from '@/lib/database/retry-on-change';
import { importJobs, type ImportJob } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';

import { addPages } from '../books/page-order';
import { countPendingPages } from '../books/page-queries';
import type { CoreServices } from '../core-services';
import { discardFiles } from '../storage/file-cleanup';
import { classifyWriteError, requireFreeSpace } from '../storage/free-space';
import { getImportDirectory } from '../storage/paths';
import { renderPdf } from './render-pdf';

/**
 * An import adds a page only while fewer than this many are waiting. Cancel therefore stops the real work,
 * and a scan never queues behind hundreds of imported pages.
 */
export const MAX_PENDING_PAGE_COUNT = 3;
/** A page that was rendering this often when the app died is probably the cause. */
const MAX_ATTEMPT_COUNT = 3;

function findJob(queries: Queries, jobId: string): Promise<ImportJob | undefined> {
  return queries.select().from(importJobs).where(eq(importJobs.id, jobId)).get();
}

/** Records `pageCount` more pages as done, and deletes the row after its last page. */
export async function advanceJob(queries: Queries, jobId: string, pageCount: number): Promise<void> {
  const job = await findJob(queries, jobId);
  if (!job) throw new AppError('importFailed', `jobId=${jobId} was deleted`);
  const importedPageCount = job.importedPageCount + pageCount;
  if (importedPageCount >= job.totalPageCount) {
    await queries.delete(importJobs).where(eq(importJobs.id, jobId));
  } else {
    await queries
      .update(importJobs)
      .set({ importedPageCount, attemptCount: 0 })
      .where(eq(importJobs.id, jobId));
  }
}

/** Resolves with the job once the page queue has capacity, or with null once the job is stopped or deleted. */
function waitForQueueCapacity(database: Database, jobId: string): Promise<ImportJob | null> {
  return retryOnChange(database, async () => {
    const job = await database.read((queries) => findJob(queries, jobId));
    if (job?.state !== 'queued') return null;
    return (await database.read(countPendingPages)) < MAX_PENDING_PAGE_COUNT ? job : undefined;
  });
}

/** Waits until the job may add its next page. Returns false when it must stop instead. */
async function beginNextPage({ database, fileStore }: CoreServices, jobId: string): Promise<boolean> {
  const job = await waitForQueueCapacity(database, jobId);
  if (!job) return false;
  await requireFreeSpace(fileStore);
  if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new AppError(
      'processingInterrupted',
      `attemptCount reached ${MAX_ATTEMPT_COUNT} for jobId=${jobId}`,
    );
  }
  await database.write((queries) =>
    queries
      .update(importJobs)
      .set({ attemptCount: sql`${importJobs.attemptCount} + 1` })
      .where(eq(importJobs.id, jobId)),
  );
  return true;
}

async function importImage(services: CoreServices, job: ImportJob): Promise<void> {
  const { fileStore } = services;
  if (!(await beginNextPage(services, job.id))) return;
  await addPages(services, {
    bookId: job.bookId,
    sides: job.splitsSpreads ? ['left', 'right'] : ['single'],
    rawImageKind: 'image',
    // The source is copied, not moved, so that it survives a kill before the transaction.
    writeRawImage: async (rawImagePath) =>
      fileStore.write(rawImagePath, await fileStore.read(job.sourcePath)),
    beforeInsert: (queries) => advanceJob(queries, job.id, job.totalPageCount),
  });
}

function importPdf(services: CoreServices, job: ImportJob): Promise<void> {
  return renderPdf(services, job.sourcePath, {
    startIndex: job.importedPageCount,
    shouldContinue: () => beginNextPage(services, job.id),
    async onPage({ imagePath }) {
      await addPages(services, {
        bookId: job.bookId,
        sides: ['single'],
        rawImageKind: 'document',
        writeRawImage: (rawImagePath) => services.fileStore.move(imagePath, rawImagePath),
        beforeInsert: (queries) => advanceJob(queries, job.id, 1),
      });
    },
  });
}

async function recordFailure({ database, fileStore }: CoreServices, job: ImportJob, error: unknown) {
  const { code } = await classifyWriteError(fileStore, error, 'importFailed');
  await database.write(async (queries) => {
    if (!(await findJob(queries, job.id))) return;
    // The book's later files wait too, which keeps its pages in order.
    await queries
      .update(importJobs)
      .set({ state: 'stopped' })
      .where(and(eq(importJobs.bookId, job.bookId), eq(importJobs.state, 'queued')));
    await queries.update(importJobs).set({ state: 'failed', error: code }).where(eq(importJobs.id, job.id));
  });
}

/** Adds the job's remaining pages until it is complete, stopped, failed or deleted. */
export async function runImportJob(services: CoreServices, job: ImportJob): Promise<void> {
  try {
    await (job.kind === 'pdf' ? importPdf(services, job) : importImage(services, job));
  } catch (error) {
    await recordFailure(services, job, error);
  }
  if (!(await services.database.read((queries) => findJob(queries, job.id)))) {
    await discardFiles(services.fileStore, [getImportDirectory(job.id)]);
  }
}

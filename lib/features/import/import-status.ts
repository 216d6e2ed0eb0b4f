import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { importJobs, pages, type ImportJob, type Page } from '@/lib/database/schema';
import type { AppErrorCode } from '@/lib/errors';

import type { ImportBatch } from './import-request';

export interface ImportFailure {
  code: AppErrorCode;
  fileName: string;
  /** The number, from 1, of the PDF page that is the cause. Null when skipping a page would not help. */
  pageNumber: number | null;
}

/** An import that still has pages to add. */
export interface UnfinishedImport {
  jobIds: string[];
  isRunning: boolean;
  remainingPageCount: number;
  failure: ImportFailure | null;
}

export interface ImportProgress {
  /** Null once every page is added. */
  unfinished: UnfinishedImport | null;
  addedPageCount: number;
  /** Pages that the queue is done with, whether ready or failed. */
  finishedPageCount: number;
  /** Failed pages in the batch's books. */
  failedPageCount: number;
}

function getFailure(job: ImportJob): ImportFailure {
  // `runImportJob` stores only error codes in this column.
  const code = job.error as AppErrorCode;
  const isPageFault = job.kind === 'pdf' && (code === 'pdfUnreadable' || code === 'processingInterrupted');
  return { code, fileName: job.fileName, pageNumber: isPageFault ? job.importedPageCount + 1 : null };
}

function summarizeJobs(jobs: ImportJob[]): UnfinishedImport | null {
  if (jobs.length === 0) return null;
  const failedJob = jobs.find(({ state }) => state === 'failed');
  return {
    jobIds: jobs.map(({ id }) => id),
    isRunning: jobs.some(({ state }) => state === 'queued'),
    remainingPageCount: jobs.reduce((total, job) => total + job.totalPageCount - job.importedPageCount, 0),
    failure: failedJob ? getFailure(failedJob) : null,
  };
}

/** Returns null when the book is not waiting for any imported page. */
export async function findUnfinishedImport(
  queries: Queries,
  bookId: string,
): Promise<UnfinishedImport | null> {
  return summarizeJobs(
    await queries.select().from(importJobs).where(eq(importJobs.bookId, bookId)).orderBy(importJobs.order),
  );
}

export async function readImportProgress(queries: Queries, batch: ImportBatch): Promise<ImportProgress> {
  const unfinished = summarizeJobs(
    await queries
      .select()
      .from(importJobs)
      .where(inArray(importJobs.id, batch.jobIds))
      .orderBy(importJobs.order),
  );
  const isImportedPage = and(inArray(pages.bookId, batch.bookIds), ne(pages.rawImageKind, 'camera'));
  const countPagesInStates = (...states: Page['state'][]) =>
    queries.$count(pages, and(isImportedPage, inArray(pages.state, states)));
  const addedPageCount = batch.pageCount - (unfinished?.remainingPageCount ?? 0);
  return {
    unfinished,
    addedPageCount,
    // An existing book can have pending pages from an earlier import.
    finishedPageCount: Math.max(0, addedPageCount - (await countPagesInStates('captured', 'processing'))),
    failedPageCount: await countPagesInStates('failed'),
  };
}

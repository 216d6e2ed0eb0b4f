import { Mutex } from 'async-mutex';
import { and, eq, inArray } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { books, importJobs } from '@/lib/database/schema';

import type { CoreServices } from '../core-services';
import { discardFiles } from '../storage/file-cleanup';
import { getImportDirectory, IMPORTS_DIRECTORY } from '../storage/paths';
import { advanceJob, runImportJob } from './import-job';
import { storeImportRequest, type ImportBatch, type ImportRequest } from './import-request';

/** Works through the `import_jobs` rows in state `queued`, one page at a time. */
export interface Importer {
  /** Once it resolves, the import survives a kill. Rejects with `storageFull` or `pageLimitExceeded`. */
  start(request: ImportRequest): Promise<ImportBatch>;
  /** Stops after the current page. The jobs keep their files and can be resumed. */
  stop(jobIds: string[]): Promise<void>;
  resume(jobIds: string[]): Promise<void>;
  /** Resumes without the pages on which jobs failed. */
  skipFailedPages(jobIds: string[]): Promise<void>;
  /** Gives up the remaining pages, and deletes the imported books that this leaves empty. */
  discard(jobIds: string[]): Promise<void>;
  /** Resolves when no job is queued. The page queue may still be working on the last pages. */
  waitUntilIdle(): Promise<void>;
}

function findNextJob(queries: Queries) {
  return queries
    .select()
    .from(importJobs)
    .where(eq(importJobs.state, 'queued'))
    .orderBy(importJobs.order)
    .limit(1)
    .get();
}

async function requeueJobs(queries: Queries, jobIds: string[]): Promise<void> {
  await queries
    .update(importJobs)
    .set({ state: 'queued', error: null, attemptCount: 0 })
    .where(inArray(importJobs.id, jobIds));
}

async function deleteJobs(queries: Queries, jobIds: string[]): Promise<void> {
  const jobs = await queries.select().from(importJobs).where(inArray(importJobs.id, jobIds));
  await queries.delete(importJobs).where(inArray(importJobs.id, jobIds));
  const otherJobs = await queries.select({ bookId: importJobs.bookId }).from(importJobs);
  const bookIds = jobs
    .map(({ bookId }) => bookId)
    .filter((bookId) => !otherJobs.some((job) => job.bookId === bookId));
  await queries
    .delete(books)
    .where(and(inArray(books.id, bookIds), eq(books.source, 'import'), eq(books.pageCount, 0)));
}

async function sweepOrphanedSources({ database, fileStore }: CoreServices): Promise<void> {
  const jobs = await database.read((queries) => queries.select({ id: importJobs.id }).from(importJobs));
  const jobIds = new Set(jobs.map(({ id }) => id));
  const orphans = (await fileStore.list(IMPORTS_DIRECTORY)).filter(({ name }) => !jobIds.has(name));
  await discardFiles(
    fileStore,
    orphans.map(({ name }) => getImportDirectory(name)),
  );
}

/** Resumes the imports that the last launch left unfinished. */
export async function startImporter(services: CoreServices): Promise<Importer> {
  const { database, fileStore } = services;
  const mutex = new Mutex();

  async function runQueuedJobs(): Promise<void> {
    for (let job = await database.read(findNextJob); job; job = await database.read(findNextJob)) {
      await runImportJob(services, job);
    }
  }

  function scheduleRun(): void {
    // Only a database failure gets here. The rows stay queued, so the next run or launch resumes them.
    mutex.runExclusive(runQueuedJobs).catch((error) => console.warn('The importer stopped', error));
  }

  await sweepOrphanedSources(services);
  scheduleRun();

  return {
    async start(request) {
      const batch = await storeImportRequest(services, request);
      scheduleRun();
      return batch;
    },
    async stop(jobIds) {
      const isRunning = and(inArray(importJobs.id, jobIds), eq(importJobs.state, 'queued'));
      await database.write((queries) =>
        queries.update(importJobs).set({ state: 'stopped' }).where(isRunning),
      );
    },
    async resume(jobIds) {
      await database.write((queries) => requeueJobs(queries, jobIds));
      scheduleRun();
    },
    async skipFailedPages(jobIds) {
      const finishedJobs = await database.write(async (queries) => {
        const hasFailed = and(inArray(importJobs.id, jobIds), eq(importJobs.state, 'failed'));
        const failedJobs = await queries.select().from(importJobs).where(hasFailed);
        for (const job of failedJobs) await advanceJob(queries, job.id, 1);
        await requeueJobs(queries, jobIds);
        return failedJobs.filter((job) => job.importedPageCount + 1 === job.totalPageCount);
      });
      await discardFiles(
        fileStore,
        finishedJobs.map(({ id }) => getImportDirectory(id)),
      );
      scheduleRun();
    },
    async discard(jobIds) {
      await database.write((queries) => deleteJobs(queries, jobIds));
      await discardFiles(fileStore, jobIds.map(getImportDirectory));
    },
    waitUntilIdle: () => mutex.runExclusive(() => undefined),
  };
}

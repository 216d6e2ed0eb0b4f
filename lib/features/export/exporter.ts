import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { exportJobs } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import { getBook } from '@/lib/features/books/book-queries';
import type { CoreServices } from '@/lib/features/core-services';
import { discardFiles, discardFilesOnError } from '@/lib/features/storage/file-cleanup';
import { EXPORTS_DIRECTORY, getExportDirectory } from '@/lib/features/storage/paths';

import { deleteJob, findJob, isJobActive, listJobs, listJobsOfKind, updateJob } from './job-rows';
import { discardLeftoverFiles, failJob, runJob } from './job-runner';
import type { ExportJobRecord, ExportRequest, StepProgress } from './types';

/** A file outlives its share sheet, because on Android the receiving app reads it later. */
export const MAX_JOB_AGE_MS = 24 * 60 * 60 * 1000;

export interface ExporterState {
  /** Null while no job runs. */
  progress: (StepProgress & { jobId: string }) | null;
}

/** Runs export jobs one at a time. Only the latest finished PDF job and EPUB job are kept. */
export interface Exporter {
  store: StoreApi<ExporterState>;
  /** Queues a job and returns its id. */
  startJob(request: ExportRequest): Promise<string>;
  /** Queues a failed job again. */
  retryJob(jobId: string): Promise<void>;
  /** Cancels the job if it is active, and deletes its row and files. */
  discardJob(jobId: string): Promise<void>;
  /** Returns the job once it has stopped, or null if it was discarded. */
  waitForJob(jobId: string): Promise<ExportJobRecord | null>;
  /** Opens the share sheet for a done job. Returns false when the device cannot share. */
  shareJob(jobId: string): Promise<boolean>;
}

/** Fails the jobs that were active when the app closed, and deletes old jobs and files without a job. */
async function recoverJobs(services: CoreServices): Promise<void> {
  const { database, fileStore } = services;
  const keptJobIds = new Set<string>();
  for (const job of await database.read((queries) => listJobs(queries))) {
    if (Date.now() - job.createdAt.getTime() > MAX_JOB_AGE_MS) {
      await database.write((queries) => deleteJob(queries, job.id));
      continue;
    }
    keptJobIds.add(job.id);
    if (isJobActive(job)) {
      await failJob(
        services,
        job,
        new AppError('exportInterrupted', `jobId=${job.id} had state=${job.state}`),
      );
    } else {
      await discardLeftoverFiles(fileStore, job);
    }
  }
  const jobIds = (await fileStore.list(EXPORTS_DIRECTORY)).map(({ name }) => name);
  await discardFiles(fileStore, jobIds.filter((id) => !keptJobIds.has(id)).map(getExportDirectory));
}

async function insertJob({ database, fileStore, createUuid }: CoreServices, newRequest: ExportRequest) {
  const id = createUuid();
  const directory = getExportDirectory(id);
  await discardFilesOnError(fileStore, [directory], async () => {
    let request = newRequest;
    if (request.bookId === null) {
      const sourcePath = `${directory}/source.pdf`;
      await fileStore.move(request.sourcePath, sourcePath);
      request = { ...request, sourcePath };
    }
    const { kind, bookId } = request;
    const sourcePath = request.bookId === null ? request.sourcePath : null;
    await database.write(async (queries) => {
      if (bookId !== null) await getBook(queries, bookId);
      await queries.insert(exportJobs).values({
        id,
        kind,
        bookId,
        sourcePath,
        options: { request },
        state: 'queued',
        createdAt: new Date(),
      });
    });
  });
  return id;
}

export async function startExporter(services: CoreServices): Promise<Exporter> {
  const { database, fileStore, shareSheet } = services;
  const store = createStore<ExporterState>(() => ({ progress: null }));
  const mutex = new Mutex();
  const runs = new Map<string, Promise<void>>();
  const readJob = (jobId: string) => database.read((queries) => findJob(queries, jobId));

  function scheduleRun(jobId: string): void {
    const run = mutex.runExclusive(async () => {
      // Only a database failure gets here. The next launch marks the job as failed.
      await runJob(services, jobId, (progress) => store.setState({ progress: { ...progress, jobId } })).catch(
        (error) => console.warn(`Cannot finish jobId=${jobId}`, error),
      );
      store.setState({ progress: null });
    });
    runs.set(jobId, run);
  }

  async function discardJob(jobId: string): Promise<void> {
    await database.write((queries) => deleteJob(queries, jobId));
    // A running job that writes after this deletes the directory again when it stops.
    await discardFiles(fileStore, [getExportDirectory(jobId)]);
  }

  await recoverJobs(services);
  return {
    store,
    discardJob,
    async startJob(request) {
      const earlierJobs = await database.read((queries) => listJobsOfKind(queries, request.kind));
      for (const job of earlierJobs) if (!isJobActive(job)) await discardJob(job.id);
      const jobId = await insertJob(services, request);
      scheduleRun(jobId);
      return jobId;
    },
    async retryJob(jobId) {
      await database.write(async (queries) => {
        const job = await findJob(queries, jobId);
        if (job?.state === 'failed') await updateJob(queries, jobId, { state: 'queued', error: null });
      });
      scheduleRun(jobId);
    },
    async waitForJob(jobId) {
      await runs.get(jobId);
      return readJob(jobId);
    },
    async shareJob(jobId) {
      const job = await readJob(jobId);
      if (!job?.outputPath) throw new AppError('exportFailed', `jobId=${jobId} has no outputPath`);
      if (!(await shareSheet.isAvailable())) return false;
      await shareSheet.share(job.outputPath, job.kind);
      return true;
    },
  };
}

import { desc, eq, type SQL } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { exportJobs, type ExportJob } from '@/lib/database/schema';

import type { ExportJobRecord, ExportKind, JobDetails } from './types';

type JobChange = Partial<Pick<ExportJob, 'state' | 'outputPath' | 'error' | 'sourcePath'>> & {
  options?: JobDetails;
};

export function isJobActive({ state }: Pick<ExportJob, 'state'>): boolean {
  return state === 'queued' || state === 'running';
}

/** Returns false for a failed job whose request would fail in the same way again. */
export function canRetry({ errorCode }: Pick<JobDetails, 'errorCode'>): boolean {
  return errorCode !== 'noReadableText' && errorCode !== 'pdfUnreadable';
}

/** Returns the newest job first. */
export async function listJobs(queries: Queries, condition?: SQL): Promise<ExportJobRecord[]> {
  const rows = await queries.select().from(exportJobs).where(condition).orderBy(desc(exportJobs.createdAt));
  return rows.map(({ options, ...row }) => ({ ...row, ...(options as JobDetails) }));
}

export function listJobsOfKind(queries: Queries, kind: ExportKind): Promise<ExportJobRecord[]> {
  return listJobs(queries, eq(exportJobs.kind, kind));
}

export async function findJob(queries: Queries, jobId: string): Promise<ExportJobRecord | null> {
  const [job] = await listJobs(queries, eq(exportJobs.id, jobId));
  return job ?? null;
}

/** Reads no `options`, which grow with the page count. */
export async function hasJob(queries: Queries, jobId: string): Promise<boolean> {
  return Boolean(
    await queries.select({ id: exportJobs.id }).from(exportJobs).where(eq(exportJobs.id, jobId)).get(),
  );
}

export async function updateJob(queries: Queries, jobId: string, change: JobChange): Promise<void> {
  await queries.update(exportJobs).set(change).where(eq(exportJobs.id, jobId));
}

export async function deleteJob(queries: Queries, jobId: string): Promise<void> {
  await queries.delete(exportJobs).where(eq(exportJobs.id, jobId));
}

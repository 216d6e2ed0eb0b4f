import { AppError } from '@/lib/errors';
import type { CoreServices } from '@/lib/features/core-services';
import { discardFiles } from '@/lib/features/storage/file-cleanup';
import { classifyWriteError, requireFreeSpace } from '@/lib/features/storage/free-space';
import { getExportDirectory } from '@/lib/features/storage/paths';
import { describeError } from '@/lib/i18n/describe-error';
import type { FileStore } from '@/lib/platform/file-store';

import { writeBookEpub, writeExternalPdfEpub } from './epub-job';
import { createSafeFileName } from './file-name';
import { canRetry, findJob, hasJob, updateJob } from './job-rows';
import { writeBookPdf } from './pdf-job';
import type { ExportJobRecord, ExportRequest, JobContext, StepProgress, WrittenFile } from './types';

const getScratchDirectory = (jobId: string) => `${getExportDirectory(jobId)}/scratch`;

/** Deletes what a done or failed job no longer needs. */
export async function discardLeftoverFiles(
  fileStore: FileStore,
  job: Pick<ExportJobRecord, 'id' | 'state' | 'sourcePath' | 'errorCode'>,
): Promise<void> {
  const scratchDirectory = getScratchDirectory(job.id);
  if (job.state === 'done') {
    await discardFiles(fileStore, job.sourcePath ? [scratchDirectory, job.sourcePath] : [scratchDirectory]);
    return;
  }
  const directory = getExportDirectory(job.id);
  const paths = (await fileStore.list(directory)).map(({ name }) => `${directory}/${name}`);
  const keepsSource = job.sourcePath !== null && canRetry(job);
  await discardFiles(fileStore, keepsSource ? paths.filter((path) => path !== job.sourcePath) : [directory]);
}

function writeFile(
  services: CoreServices,
  request: ExportRequest,
  context: JobContext,
): Promise<WrittenFile> {
  if (request.kind === 'pdf') return writeBookPdf(services, request.bookId, request.options, context);
  if (request.bookId !== null) return writeBookEpub(services, request.bookId, request.options, context);
  return writeExternalPdfEpub(services, request.sourcePath, request.options, context);
}

async function completeJob(
  services: CoreServices,
  { id, request, sourcePath }: ExportJobRecord,
  onProgress: (progress: StepProgress) => void,
): Promise<void> {
  const { database, fileStore } = services;
  const scratchDirectory = getScratchDirectory(id);
  const partialPath = `${scratchDirectory}/partial`;
  await database.write((queries) => updateJob(queries, id, { state: 'running' }));
  await requireFreeSpace(fileStore);

  const { title, ...summary } = await writeFile(services, request, {
    scratchDirectory,
    partialPath,
    async reportProgress(step, completedCount, totalCount) {
      const exists = await database.read((queries) => hasJob(queries, id));
      if (!exists) throw new AppError('exportInterrupted', `jobId=${id} was deleted`);
      onProgress({ step, completedCount, totalCount });
    },
  });

  const outputPath = `${getExportDirectory(id)}/${createSafeFileName(title, request.kind)}`;
  const options = { request, result: { ...summary, byteCount: await fileStore.getSize(partialPath) } };
  await fileStore.move(partialPath, outputPath);
  await database.write((queries) => updateJob(queries, id, { state: 'done', outputPath, options }));
  // An external PDF is deleted only now, because a retry needs it until the row says `done`.
  await discardLeftoverFiles(fileStore, { id, sourcePath, state: 'done' });
}

/** Marks `job` as failed and deletes its files, except for an external PDF that a retry can use. */
export async function failJob(
  { database, fileStore }: Pick<CoreServices, 'database' | 'fileStore'>,
  { id, request, sourcePath }: ExportJobRecord,
  error: AppError,
): Promise<void> {
  const options = { request, errorCode: error.code };
  await discardLeftoverFiles(fileStore, { id, sourcePath, state: 'failed', errorCode: error.code });
  await database.write((queries) =>
    updateJob(queries, id, { state: 'failed', error: describeError(error), options }),
  );
}

/** Takes a queued job to `done` or `failed`. When its row is deleted meanwhile, it stops and leaves no file. */
export async function runJob(
  services: CoreServices,
  jobId: string,
  onProgress: (progress: StepProgress) => void,
): Promise<void> {
  const { database, fileStore } = services;
  const readJob = () => database.read((queries) => findJob(queries, jobId));
  const job = await readJob();
  if (job?.state !== 'queued') return;
  try {
    await completeJob(services, job, onProgress);
  } catch (error) {
    await failJob(services, job, await classifyWriteError(fileStore, error, 'exportFailed'));
  }
  if (!(await readJob())) await discardFiles(fileStore, [getExportDirectory(jobId)]);
}

import { createFakeShareSheet } from '@/dev/fakes/share-sheet';
import { createExportFixture } from '@/dev/testing/export-fixture';
import { deleteBook } from '@/lib/features/books/book-changes';

import { MAX_JOB_AGE_MS, startExporter } from './exporter';

let stopRunningJob = null;

afterEach(async () => {
  await stopRunningJob?.();
  stopRunningJob = null;
  jest.restoreAllMocks();
});

/** Makes the next file fail after its first chunks. `onFailure` runs just before. */
function failNextFile(fileStore, onFailure = () => {}) {
  const { openWriter } = fileStore;
  jest.spyOn(fileStore, 'openWriter').mockImplementationOnce(async (path) => {
    const writer = await openWriter(path);
    let chunkCount = 0;
    async function write(bytes) {
      if (++chunkCount < 10) return writer.write(bytes);
      onFailure();
      throw new Error('write failed');
    }
    return { ...writer, write };
  });
}

async function createRunningJobFixture() {
  const fixture = await createExportFixture();
  const { whenBlocked, release } = fixture.blockSecondPage();
  const jobId = await fixture.startPdf();
  await whenBlocked;
  stopRunningJob = async () => {
    const jobIds = (await fixture.readJobs()).map(({ id }) => id);
    release();
    await Promise.all(jobIds.map(fixture.exporter.waitForJob));
  };
  return { ...fixture, jobId, release };
}

it('leaves only the finished file, named after the title', async () => {
  const { exporter, startPdf, listExportFiles } = await createExportFixture({ title: 'Notes: 1/2' });

  const job = await exporter.waitForJob(await startPdf());

  expect(job).toMatchObject({ state: 'done', outputPath: `exports/${job.id}/Notes 1 2.pdf` });
  expect(await listExportFiles()).toEqual([job.outputPath]);
});

it('publishes how many pages are complete', async () => {
  const { exporter, jobId } = await createRunningJobFixture();

  expect(exporter.store.getState().progress).toEqual({
    jobId,
    step: 'addingPages',
    completedCount: 1,
    totalCount: 3,
  });
});

it('keeps a second job queued while one runs', async () => {
  const { startPdf, readJobs } = await createRunningJobFixture();

  await startPdf();

  expect((await readJobs()).map(({ state }) => state).sort()).toEqual(['queued', 'running']);
});

it('leaves no row and no file after a cancellation', async () => {
  const { exporter, jobId, release, listExportFiles } = await createRunningJobFixture();

  await exporter.discardJob(jobId);
  release();

  expect(await exporter.waitForJob(jobId)).toBeNull();
  expect(await listExportFiles()).toEqual([]);
});

it('stops and leaves no file when its book is deleted', async () => {
  const { services, exporter, bookId, jobId, release, listExportFiles } = await createRunningJobFixture();

  await deleteBook(services, bookId);
  release();

  expect(await exporter.waitForJob(jobId)).toBeNull();
  expect(await listExportFiles()).toEqual([]);
});

it('leaves no partial file after a failure', async () => {
  const { services, exporter, startPdf, listExportFiles } = await createExportFixture();
  failNextFile(services.fileStore);

  const job = await exporter.waitForJob(await startPdf());

  expect(job).toMatchObject({ state: 'failed', outputPath: null, error: 'The file could not be created' });
  expect(await listExportFiles()).toEqual([]);
});

it('says "Storage full" when the disk fills up during the job', async () => {
  const { services, exporter, startPdf } = await createExportFixture();
  failNextFile(services.fileStore, () =>
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(0),
  );

  expect(await exporter.waitForJob(await startPdf())).toMatchObject({
    state: 'failed',
    error: 'Storage full',
  });
});

it('completes a failed job on retry', async () => {
  const { services, exporter, startPdf } = await createExportFixture();
  failNextFile(services.fileStore);
  const { id } = await exporter.waitForJob(await startPdf());

  await exporter.retryJob(id);

  expect(await exporter.waitForJob(id)).toMatchObject({ state: 'done', error: null });
});

it('replaces the previous export', async () => {
  const { exporter, startPdf, listExportFiles } = await createExportFixture();
  await exporter.waitForJob(await startPdf());

  const job = await exporter.waitForJob(await startPdf());

  expect(await listExportFiles()).toEqual([job.outputPath]);
});

describe('on launch', () => {
  it('fails a job that was running, and deletes its partial file', async () => {
    const { services, readJobs, listExportFiles } = await createRunningJobFixture();

    await startExporter(services);

    expect(await readJobs()).toMatchObject([{ state: 'failed', errorCode: 'exportInterrupted' }]);
    expect(await listExportFiles()).toEqual([]);
  });

  it.each([
    { behavior: 'keeps a recent export', ageMs: 0, fileCount: 1 },
    { behavior: 'deletes an old export', ageMs: MAX_JOB_AGE_MS + 1, fileCount: 0 },
  ])('$behavior', async ({ ageMs, fileCount }) => {
    const { services, exporter, startPdf, listExportFiles } = await createExportFixture();
    await exporter.waitForJob(await startPdf());
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ageMs);

    await startExporter(services);

    expect(await listExportFiles()).toHaveLength(fileCount);
  });

  it('deletes files that belong to no job', async () => {
    const { services, listExportFiles } = await createExportFixture();
    await services.fileStore.write('exports/unknown/source.pdf', new Uint8Array(1));

    await startExporter(services);

    expect(await listExportFiles()).toEqual([]);
  });
});

describe('sharing', () => {
  it('gives the file and its kind to the share sheet', async () => {
    const { services, exporter, startPdf } = await createExportFixture();
    const job = await exporter.waitForJob(await startPdf());

    await exporter.shareJob(job.id);

    expect(services.shareSheet.sharedFiles).toEqual([{ path: job.outputPath, kind: 'pdf' }]);
  });

  it('keeps the file when the device cannot share', async () => {
    const adapters = { shareSheet: createFakeShareSheet({ isAvailable: false }) };
    const { exporter, startPdf, listExportFiles } = await createExportFixture({ adapters });
    const job = await exporter.waitForJob(await startPdf());

    expect(await exporter.shareJob(job.id)).toBe(false);
    expect(await listExportFiles()).toEqual([job.outputPath]);
  });
});

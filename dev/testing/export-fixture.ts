import { listJobs } from '@/lib/features/export/job-rows';

import { addPrintedBook } from '../fixtures/printed-book';
import { createDeferred, startTestServices } from './library-fixture';

/** Starts the services with one book that has `pageTexts`. */
export async function createExportFixture({
  pageTexts = ['One', 'Two', 'Three'],
  title,
  jpeg,
  ...options
} = {}) {
  const services = await startTestServices(options);
  const { database, exporter, fileStore, imageConverter } = services;
  const bookId = await addPrintedBook(services, { pageTexts, title, jpeg });

  async function listFiles(directory) {
    const entries = await fileStore.list(directory);
    const paths = entries.map(({ name, isDirectory }) =>
      isDirectory ? listFiles(`${directory}/${name}`) : `${directory}/${name}`,
    );
    return (await Promise.all(paths)).flat();
  }

  return {
    services,
    exporter,
    bookId,
    startPdf: (pdfOptions = {}) =>
      exporter.startJob({
        kind: 'pdf',
        bookId,
        options: {
          pageIds: null,
          quality: 'standard',
          hasTextLayer: true,
          unreadyPages: 'omit',
          ...pdfOptions,
        },
      }),
    readOutput: async (jobId) => fileStore.read((await exporter.waitForJob(jobId)).outputPath),
    readJobs: () => database.read((queries) => listJobs(queries)),
    listExportFiles: async () => [...(await listFiles('exports')), ...(await listFiles('temporary'))],
    /** Holds the next PDF job at its second page until `release` is called. */
    blockSecondPage() {
      const [blocked, released] = [createDeferred(), createDeferred()];
      const { convert } = imageConverter;
      jest
        .spyOn(imageConverter, 'convert')
        .mockImplementationOnce(convert)
        .mockImplementationOnce(async (...convertArguments) => {
          blocked.resolve();
          await released.promise;
          return convert(...convertArguments);
        });
      return { whenBlocked: blocked.promise, release: released.resolve };
    },
  };
}

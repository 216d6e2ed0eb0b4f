import { listPages } from '@/lib/features/books/page-queries';
import { stageFile } from '@/lib/features/import/staging';

import { createFakePdfRenderer } from '../fakes/pdf-renderer';
import { createTestPdf } from '../fixtures/test-pdf';
import { createNodeFileStore } from '../node/file-store';
import { openNodeSqlDriver } from '../node/sql-driver';
import { createPickedFile, readFixture } from './import-fixture';
import { createDeferred, createTestDirectory, startTestServices } from './library-fixture';

const NEW_BOOK = { type: 'newBook', title: 'Notes', language: 'de' };

/** The fake renderer writes each page's index as its image, so tests can read the page order back. */
export async function createImporterFixture({ pageCount = 6 } = {}) {
  const directory = createTestDirectory();
  const fileStore = createNodeFileStore(directory);
  const fixtureImages = Array.from({ length: pageCount }, (_, index) => ({
    bytes: Uint8Array.of(index),
    width: 1,
    height: 1,
  }));
  const beforeRender = jest.fn();
  const pdfRenderer = createFakePdfRenderer(fileStore, { pageCount, fixtureImages, beforeRender });
  const adapters = { fileStore, pdfRenderer, sqlDriver: await openNodeSqlDriver() };
  let services = await startTestServices({ directory, adapters });
  const read = (query, ...queryArguments) =>
    services.database.read((queries) => query(queries, ...queryArguments));

  const fixture = {
    services,
    fileStore,
    beforeRender,
    read,
    stagePdf: (name = 'a.pdf') =>
      stageFile(services, 'pdf', createPickedFile(name, createTestPdf({ pages: [{}] }))),
    stageImage: (name = 'a.jpg') =>
      stageFile(services, 'image', createPickedFile(name, readFixture('images/baseline.jpg'))),
    async start({ files, destination = NEW_BOOK, splitsSpreads = false } = {}) {
      const batch = await services.importer.start({
        files: files ?? [await fixture.stagePdf()],
        destination,
        splitsSpreads,
      });
      return { ...batch, bookId: batch.bookIds[0] };
    },
    async waitUntilIdle() {
      await services.importer.waitUntilIdle();
      await services.pageQueue.waitUntilIdle();
    },
    /** Makes the renderer wait at `pageIndex` until `release` is called. `reached` resolves when it gets there. */
    blockRendering(pageIndex) {
      const [arrival, blocker] = [createDeferred(), createDeferred()];
      beforeRender.mockImplementation((index) => {
        if (index !== pageIndex) return;
        arrival.resolve();
        return blocker.promise;
      });
      return { reached: arrival.promise, release: blocker.resolve };
    },
    failRendering(pageIndex) {
      beforeRender.mockImplementation(
        (index) => index === pageIndex && Promise.reject(new Error('Render failed')),
      );
    },
    /** Starts new services on the same data, while the old importer stays blocked as if it were killed. */
    async relaunch(prepare = () => beforeRender.mockReset()) {
      await services.pageQueue.waitUntilIdle();
      const prepared = prepare();
      services = await startTestServices({ directory, adapters });
      return prepared;
    },
    async readPageIndexes(bookId) {
      const pages = await read(listPages, bookId);
      return Promise.all(pages.map(async ({ rawImagePath }) => (await fileStore.read(rawImagePath))[0]));
    },
  };
  return fixture;
}

import { createImporterFixture } from '@/dev/testing/importer-fixture';
import { createDeferred, waitUntil } from '@/dev/testing/library-fixture';

import { createBook, deleteBook } from '../books/book-changes';
import { listBooks } from '../books/book-queries';
import { listPages } from '../books/page-queries';
import { MAX_PENDING_PAGE_COUNT } from './import-job';
import { findUnfinishedImport, readImportProgress } from './import-status';

const ALL_PAGES = [0, 1, 2, 3, 4, 5];

/** Starts an import, cancels it while the third page renders, and waits for the importer. */
async function createStoppedFixture() {
  const fixture = await createImporterFixture();
  const { reached, release } = fixture.blockRendering(2);
  const batch = await fixture.start();
  await reached;
  await fixture.services.importer.stop(batch.jobIds);
  release();
  await fixture.waitUntilIdle();
  return { ...fixture, ...batch };
}

async function runImport(fixture, request) {
  const batch = await fixture.start(request);
  await fixture.waitUntilIdle();
  return batch;
}

describe('destinations', () => {
  it('creates a book with the given title and language', async () => {
    const fixture = await createImporterFixture();

    await runImport(fixture);

    expect(await fixture.read(listBooks, 'title')).toMatchObject([
      { title: 'Notes', language: 'de', source: 'import', pageCount: 6, pendingPageCount: 0 },
    ]);
  });

  it('creates a book for each file, titled from its name', async () => {
    const fixture = await createImporterFixture();
    const files = [await fixture.stagePdf('Atlas #2.PDF'), await fixture.stageImage('Été 100%.jpg')];

    await runImport(fixture, { files, destination: { type: 'bookPerFile', language: 'en' } });

    expect(await fixture.read(listBooks, 'title')).toMatchObject([
      { title: 'Atlas #2', pageCount: 6 },
      { title: 'Été 100%', pageCount: 1 },
    ]);
  });

  it('appends to an existing book', async () => {
    const fixture = await createImporterFixture({ pageCount: 2 });
    const { bookId } = await runImport(fixture);

    await runImport(fixture, { destination: { type: 'existingBook', bookId } });

    expect(await fixture.readPageIndexes(bookId)).toEqual([0, 1, 0, 1]);
  });

  it('splits images but not PDF pages', async () => {
    const fixture = await createImporterFixture({ pageCount: 1 });
    const files = [await fixture.stageImage(), await fixture.stagePdf()];

    const { bookId } = await runImport(fixture, { files, splitsSpreads: true });

    expect((await fixture.read(listPages, bookId)).map(({ side }) => side)).toEqual([
      'left',
      'right',
      'single',
    ]);
  });
});

describe('refusals', () => {
  it('creates no book for files that exceed 500 pages together', async () => {
    const fixture = await createImporterFixture({ pageCount: 500 });
    const files = [await fixture.stagePdf(), await fixture.stageImage()];

    await expect(fixture.start({ files })).rejects.toMatchObject({ code: 'pageLimitExceeded' });
    expect(await fixture.read(listBooks, 'title')).toEqual([]);
  });

  it('keeps the files staged when the request cannot be stored', async () => {
    const fixture = await createImporterFixture();
    const files = [await fixture.stagePdf()];
    await expect(
      fixture.start({ files, destination: { type: 'existingBook', bookId: 'deleted' } }),
    ).rejects.toThrow();

    const { bookId } = await runImport(fixture, { files });

    expect(await fixture.readPageIndexes(bookId)).toEqual(ALL_PAGES);
  });
});

describe('progress', () => {
  it('adds no more pages while the page queue is full', async () => {
    const fixture = await createImporterFixture();
    fixture.services.textRecognizer.blocker = createDeferred().promise;
    const batch = await fixture.start();
    await waitUntil(
      async () => (await fixture.read(listPages, batch.bookId)).length === MAX_PENDING_PAGE_COUNT,
    );

    await fixture.services.importer.stop(batch.jobIds);
    await fixture.services.importer.waitUntilIdle();

    expect(await fixture.read(readImportProgress, batch)).toMatchObject({
      addedPageCount: MAX_PENDING_PAGE_COUNT,
      finishedPageCount: 0,
    });
  });

  it('counts the pages that the queue failed on', async () => {
    const fixture = await createImporterFixture();
    fixture.services.textRecognizer.error = new Error('Out of memory');

    const batch = await runImport(fixture);

    expect(await fixture.read(readImportProgress, batch)).toMatchObject({
      unfinished: null,
      finishedPageCount: 6,
      failedPageCount: 6,
    });
  });

  it('deletes the source after the last page', async () => {
    const fixture = await createImporterFixture();

    await runImport(fixture);

    expect(await fixture.fileStore.list('imports')).toEqual([]);
  });
});

describe('after Cancel', () => {
  it('reports how many pages remain', async () => {
    const { read, bookId } = await createStoppedFixture();

    expect(await read(findUnfinishedImport, bookId)).toMatchObject({
      isRunning: false,
      remainingPageCount: 3,
      failure: null,
    });
  });

  it('resumes with the next page', async () => {
    const fixture = await createStoppedFixture();

    await fixture.services.importer.resume(fixture.jobIds);
    await fixture.waitUntilIdle();

    expect(await fixture.readPageIndexes(fixture.bookId)).toEqual(ALL_PAGES);
  });

  it('stays stopped after a relaunch', async () => {
    const fixture = await createStoppedFixture();

    await fixture.relaunch();
    await fixture.waitUntilIdle();

    expect(await fixture.readPageIndexes(fixture.bookId)).toEqual([0, 1, 2]);
  });

  it('keeps the imported pages when the rest is discarded', async () => {
    const fixture = await createStoppedFixture();

    await fixture.services.importer.discard(fixture.jobIds);

    expect(await fixture.readPageIndexes(fixture.bookId)).toEqual([0, 1, 2]);
    expect(await fixture.fileStore.list('imports')).toEqual([]);
  });
});

describe('after a failure', () => {
  it('names the page that cannot be rendered', async () => {
    const fixture = await createImporterFixture();
    fixture.failRendering(2);

    const { bookId } = await runImport(fixture);

    expect((await fixture.read(findUnfinishedImport, bookId)).failure).toEqual({
      code: 'pdfUnreadable',
      fileName: 'a.pdf',
      pageNumber: 3,
    });
  });

  it.each([2, 5])('skips pageIndex=%i on request and keeps later files in order', async (pageIndex) => {
    const fixture = await createImporterFixture();
    fixture.failRendering(pageIndex);
    const { bookId, jobIds } = await runImport(fixture, {
      files: [await fixture.stagePdf(), await fixture.stagePdf()],
    });
    fixture.beforeRender.mockReset();

    await fixture.services.importer.skipFailedPages(jobIds);
    await fixture.waitUntilIdle();

    expect(await fixture.readPageIndexes(bookId)).toEqual([
      ...ALL_PAGES.filter((index) => index !== pageIndex),
      ...ALL_PAGES,
    ]);
  });

  it('reports a write that fails on a full disk as storageFull', async () => {
    const fixture = await createImporterFixture();
    fixture.beforeRender.mockImplementation(() => {
      fixture.fileStore.getFreeByteCount = async () => 0;
      throw new Error('ENOSPC');
    });

    const { bookId } = await runImport(fixture);

    expect((await fixture.read(findUnfinishedImport, bookId)).failure).toMatchObject({
      code: 'storageFull',
      pageNumber: null,
    });
  });

  it('deletes only the imported books that discarding leaves empty', async () => {
    const fixture = await createImporterFixture();
    fixture.failRendering(0);
    const bookId = await createBook(fixture.services, { title: 'Scan', language: 'en', source: 'scan' });
    const batches = [
      await runImport(fixture),
      await runImport(fixture, { destination: { type: 'existingBook', bookId } }),
    ];

    await fixture.services.importer.discard(batches.flatMap(({ jobIds }) => jobIds));

    expect(await fixture.read(listBooks, 'title')).toMatchObject([{ id: bookId }]);
  });
});

describe('after a kill', () => {
  it.each([0, 3, 5])('resumes at pageIndex=%i with no page lost or repeated', async (pageIndex) => {
    const fixture = await createImporterFixture();
    const { reached } = fixture.blockRendering(pageIndex);
    const { bookId } = await fixture.start();
    await reached;

    await fixture.relaunch();
    await fixture.waitUntilIdle();

    expect(await fixture.readPageIndexes(bookId)).toEqual(ALL_PAGES);
  });

  it('stops at a page that was rendering during three kills', async () => {
    const fixture = await createImporterFixture();
    const { reached } = fixture.blockRendering(1);
    const { bookId } = await fixture.start();
    await reached;
    for (let launch = 0; launch < 2; launch++)
      await (
        await fixture.relaunch(() => fixture.blockRendering(1))
      ).reached;

    await fixture.relaunch();
    await fixture.waitUntilIdle();

    expect((await fixture.read(findUnfinishedImport, bookId)).failure).toMatchObject({ pageNumber: 2 });
  });

  it('deletes a source that has no job', async () => {
    const fixture = await createImporterFixture();
    await fixture.fileStore.write('imports/orphan/source.pdf', Uint8Array.of(1));

    await fixture.relaunch();

    expect(await fixture.fileStore.list('imports')).toEqual([]);
  });
});

it('stops and leaves no file when its book is deleted', async () => {
  const fixture = await createImporterFixture();
  const { reached, release } = fixture.blockRendering(2);
  const { bookId } = await fixture.start();
  await reached;

  await deleteBook(fixture.services, bookId);
  release();
  await fixture.waitUntilIdle();

  expect(fixture.beforeRender).toHaveBeenCalledTimes(3);
  expect(await fixture.fileStore.getSize('')).toBe(0);
});

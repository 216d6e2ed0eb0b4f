import {
  createDeferred,
  createLibraryFixture,
  startTestServices,
  waitUntil,
} from '@/dev/testing/library-fixture';
import { FULL_FRAME_QUAD, rotateQuad } from '@/lib/vision/geometry/quad';

import { deleteBook } from '../books/book-changes';
import { recropPage, requeuePage, saveCorrectedText } from '../books/page-changes';
import { deletePages } from '../books/page-order';
import { listTextBlocks } from '../books/page-queries';

async function createSinglePageFixture(configureServices = () => {}) {
  const fixture = await createLibraryFixture();
  configureServices(fixture.services);
  const [pageId] = await fixture.addSpread({ sides: ['single'] });
  await fixture.services.pageQueue.waitUntilIdle();
  return { ...fixture, pageId };
}

/** Returns a fixture whose one page is held inside `recognize` until `finishQueue` is called. */
async function createBlockedFixture() {
  const fixture = await createLibraryFixture();
  const { services, bookId } = fixture;
  const blocker = createDeferred();
  services.textRecognizer.blocker = blocker.promise;
  const [pageId] = await fixture.addSpread({ sides: ['single'] });
  const countFiles = async () => (await services.fileStore.list(`books/${bookId}`)).length;
  await waitUntil(async () => (await countFiles()) === 4);
  const finishQueue = () => {
    blocker.resolve();
    return services.pageQueue.waitUntilIdle();
  };
  return { ...fixture, pageId, countFiles, finishQueue };
}

async function restartWithInterruptedPage(attemptCount) {
  const { services, directory, pageId, readPage } = await createSinglePageFixture();
  // The driver bypasses the change notification, so the first queue does not see the page.
  await services.sqlDriver.query("UPDATE pages SET state = 'processing', attempt_count = ?", [attemptCount]);
  const restarted = await startTestServices({ directory, adapters: { sqlDriver: services.sqlDriver } });
  await restarted.pageQueue.waitUntilIdle();
  return readPage(pageId);
}

it('takes a captured page to ready with its text', async () => {
  const { pageId, readPage } = await createSinglePageFixture();

  expect(await readPage(pageId)).toMatchObject({
    state: 'ready',
    ocrText: 'The ferry came into the harbour\nat ten past six.',
  });
});

it('stores one text block for each line', async () => {
  const { services, pageId } = await createSinglePageFixture();

  const blocks = await services.database.read((queries) => listTextBlocks(queries, pageId));

  expect(blocks.map(({ text }) => text)).toEqual(['The ferry came into the harbour', 'at ten past six.']);
});

it('shows a page as processing while it is being worked on', async () => {
  const { pageId, readPage, finishQueue } = await createBlockedFixture();

  expect(await readPage(pageId)).toMatchObject({ state: 'processing' });
  await finishQueue();
});

it('marks the page as failed when processPage rejects', async () => {
  const { pageId, readPage } = await createSinglePageFixture(({ pageProcessor }) => {
    pageProcessor.error = new Error('Out of memory');
  });

  expect(await readPage(pageId)).toMatchObject({
    state: 'failed',
    errorMessage: 'This page could not be flattened',
  });
});

it('goes on to the next page after a failure', async () => {
  const { services, addSpread, readPages } = await createLibraryFixture();

  await addSpread({
    sides: ['single'],
    writeRawImage: (path) => services.fileStore.write(path, new Uint8Array()),
  });
  await addSpread({ sides: ['single'] });
  await services.pageQueue.waitUntilIdle();

  expect((await readPages()).map(({ state }) => state)).toEqual(['failed', 'ready']);
});

it('keeps the image when recognize rejects', async () => {
  const { services, pageId, readPage } = await createSinglePageFixture(({ textRecognizer }) => {
    textRecognizer.error = new Error('Out of memory');
  });

  const page = await readPage(pageId);

  expect(page.state).toBe('failed');
  expect(await services.fileStore.exists(page.processedImagePath)).toBe(true);
});

it('makes a failed page ready on retry', async () => {
  const { services, pageId, readPage } = await createSinglePageFixture(({ pageProcessor }) => {
    pageProcessor.error = new Error('Out of memory');
  });

  services.pageProcessor.error = null;
  await requeuePage(services, pageId);
  await services.pageQueue.waitUntilIdle();

  expect(await readPage(pageId)).toMatchObject({ state: 'ready', errorMessage: null });
});

it('requeues an interrupted page on launch', async () => {
  expect(await restartWithInterruptedPage(2)).toMatchObject({ state: 'ready' });
});

it('fails a page that was interrupted three times', async () => {
  expect(await restartWithInterruptedPage(3)).toMatchObject({
    state: 'failed',
    errorMessage: 'Flatleaf closed three times while working on this page',
  });
});

it('processes a page again, without a restart, when its result could not be stored', async () => {
  const { services, pageId, readPage, finishQueue } = await createBlockedFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  // The first write stores the result, and the second would mark the page as failed.
  const error = new Error('disk I/O error');
  jest.spyOn(services.database, 'write').mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await finishQueue();

  expect(await readPage(pageId)).toMatchObject({ state: 'ready' });
});

it('discards the result for a page that was deleted meanwhile', async () => {
  const { services, pageId, countFiles, finishQueue } = await createBlockedFixture();

  await deletePages(services, [pageId]);
  await finishQueue();

  expect(await countFiles()).toBe(0);
});

it('discards the result for a book that was deleted meanwhile', async () => {
  const { services, bookId, finishQueue } = await createBlockedFixture();

  await deleteBook(services, bookId);
  await finishQueue();

  expect(await services.fileStore.getSize('')).toBe(0);
});

it('discards the result for a page that was re-cropped meanwhile', async () => {
  const { services, pageId, readPage, countFiles, finishQueue } = await createBlockedFixture();
  const corners = rotateQuad(FULL_FRAME_QUAD, 1);

  await recropPage(services, pageId, { corners, marginCrop: null });
  await finishQueue();

  expect(await readPage(pageId)).toMatchObject({ state: 'ready', corners });
  expect(await countFiles()).toBe(4);
});

it('keeps a correction that was saved during processing', async () => {
  const { services, pageId, readPage, finishQueue } = await createBlockedFixture();

  await saveCorrectedText(services, pageId, 'Corrected');
  await finishQueue();

  expect(await readPage(pageId)).toMatchObject({ correctedText: 'Corrected', searchText: 'corrected' });
});

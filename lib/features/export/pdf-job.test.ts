import { readPdf } from '@/dev/fixtures/read-pdf';
import { createBlankJpeg } from '@/dev/fixtures/printed-book';
import { createExportFixture } from '@/dev/testing/export-fixture';
import { createDeferred, waitUntil } from '@/dev/testing/library-fixture';
import { requeuePage, saveCorrectedText } from '@/lib/features/books/page-changes';
import { listPages } from '@/lib/features/books/page-queries';

async function createPdfFixture(options) {
  const fixture = await createExportFixture(options);
  const pages = await fixture.services.database.read((queries) => listPages(queries, fixture.bookId));
  const readTexts = async (jobId) =>
    (await readPdf(await fixture.readOutput(jobId))).pages.map(({ text }) => text);
  return { ...fixture, pageIds: pages.map(({ id }) => id), readTexts };
}

/** Keeps the last of three pages in processing until `finishPage` is called. */
async function createPendingPageFixture() {
  const fixture = await createPdfFixture();
  const { promise, resolve } = createDeferred();
  Object.assign(fixture.services.textRecognizer, { blocker: promise, text: 'Three' });
  await requeuePage(fixture.services, fixture.pageIds[2]);
  return { ...fixture, finishPage: resolve };
}

it('exports the selected pages in book order', async () => {
  const { startPdf, readTexts, pageIds } = await createPdfFixture();

  expect(await readTexts(await startPdf({ pageIds: [pageIds[2], pageIds[0]] }))).toEqual(['One', 'Three']);
});

it('writes no text when the text layer is off', async () => {
  const { startPdf, readTexts } = await createPdfFixture();

  expect(await readTexts(await startPdf({ hasTextLayer: false }))).toEqual(['', '', '']);
});

it('uses corrected text', async () => {
  const { services, startPdf, readTexts, pageIds } = await createPdfFixture({ pageTexts: ['the harhour'] });
  await saveCorrectedText(services, pageIds[0], 'the harbour');

  expect(await readTexts(await startPdf())).toEqual(['the harbour']);
});

it('keeps running headers and page numbers', async () => {
  const pageTexts = [2, 4, 6].map((pageNumber) => `${pageNumber} THE HARBOUR LIGHT\nThe ferry came.`);
  const { startPdf, readTexts } = await createPdfFixture({ pageTexts });

  expect(await readTexts(await startPdf())).toEqual(pageTexts);
});

it.each([
  ['standard', 0.85],
  ['small', 0.6],
])('encodes %s pages at JPEG quality %d', async (quality, jpegQuality) => {
  const { services, exporter, startPdf } = await createPdfFixture({ pageTexts: ['One'] });
  const convert = jest.spyOn(services.imageConverter, 'convert');

  await exporter.waitForJob(await startPdf({ quality }));

  expect(convert.mock.calls[0][2]).toMatchObject({ format: 'jpeg', quality: jpegQuality });
});

it.each([
  ['standard', 1600],
  ['small', 1320],
])('limits the long side of a %s page to %d px', async (quality, maxSide) => {
  const { startPdf, readOutput } = await createPdfFixture({
    pageTexts: ['One'],
    jpeg: createBlankJpeg(200, 2000),
  });

  expect(Buffer.from(await readOutput(await startPdf({ quality }))).toString('latin1')).toContain(
    `/Width ${maxSide / 10} /Height ${maxSide}`,
  );
});

it('waits for a page that is being processed', async () => {
  const { exporter, startPdf, readTexts, finishPage } = await createPendingPageFixture();

  const jobId = await startPdf({ unreadyPages: 'wait' });
  await waitUntil(() => exporter.store.getState().progress?.step === 'waiting');
  finishPage();

  expect(await readTexts(jobId)).toEqual(['One', 'Two', 'Three']);
});

it('can be cancelled while it waits for a page', async () => {
  const { exporter, startPdf } = await createPendingPageFixture();
  const jobId = await startPdf({ unreadyPages: 'wait' });
  await waitUntil(() => exporter.store.getState().progress?.step === 'waiting');

  await exporter.discardJob(jobId);

  expect(await exporter.waitForJob(jobId)).toBeNull();
});

it('reports the pages that it leaves out', async () => {
  const { exporter, startPdf } = await createPendingPageFixture();

  const job = await exporter.waitForJob(await startPdf({ unreadyPages: 'omit' }));

  expect(job.result).toMatchObject({ pageCount: 2, omittedPageIndexes: [2] });
});

it('reports a page that fails while the job waits for it', async () => {
  const { services, exporter, startPdf, finishPage } = await createPendingPageFixture();

  const jobId = await startPdf({ unreadyPages: 'wait' });
  services.textRecognizer.error = new Error('Out of memory');
  finishPage();

  expect((await exporter.waitForJob(jobId)).result.omittedPageIndexes).toEqual([2]);
});

it('fails when no selected page is ready', async () => {
  const { exporter, startPdf, pageIds } = await createPendingPageFixture();

  const job = await exporter.waitForJob(await startPdf({ pageIds: [pageIds[2]] }));

  expect(job).toMatchObject({ state: 'failed', errorCode: 'pagesNotReady' });
});

it('exports 500 pages to a valid file', async () => {
  const pageTexts = Array.from({ length: 500 }, (_, index) => `Page ${index + 1}`);
  const { startPdf, readTexts } = await createPdfFixture({ pageTexts });

  expect(await readTexts(await startPdf())).toEqual(pageTexts);
});

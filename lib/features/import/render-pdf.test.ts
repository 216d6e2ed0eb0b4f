import { randomUUID } from 'node:crypto';

import { createNumberedPages, createTestPdf } from '@/dev/fixtures/test-pdf';
import { createNodeFileStore } from '@/dev/node/file-store';
import { createNodePdfRenderer } from '@/dev/node/pdf-renderer';
import { describeImage } from '@/dev/testing/import-fixture';
import { createTestDirectory } from '@/dev/testing/library-fixture';

import { renderPdf } from './render-pdf';

const SMALL_PAGE = { entries: '/MediaBox [0 0 72 144]' };

async function createFixture(pages) {
  const fileStore = createNodeFileStore(createTestDirectory());
  const services = { fileStore, pdfRenderer: createNodePdfRenderer(fileStore), createUuid: randomUUID };
  await fileStore.write('test.pdf', createTestPdf({ pages }));
  return { fileStore, render: (options) => renderPdf(services, 'test.pdf', options) };
}

async function renderSinglePage(page) {
  const { fileStore, render } = await createFixture([page]);
  const images = [];
  await render({ onPage: async ({ imagePath }) => images.push(await fileStore.read(imagePath)) });
  return describeImage(images[0]);
}

it('renders an empty A4 page white at 200 dpi', async () => {
  expect(await renderSinglePage({})).toEqual({ width: 1653, height: 2339, darkQuarters: [] });
});

it('renders only the CropBox', async () => {
  const page = {
    entries: '/MediaBox [0 0 600 800] /CropBox [100 200 172 344]',
    operators: '100 272 36 72 re f',
  };

  expect(await renderSinglePage(page)).toEqual({ width: 200, height: 400, darkQuarters: ['topLeft'] });
});

it('applies /Rotate', async () => {
  const page = { entries: '/MediaBox [0 0 72 144] /Rotate 90', operators: '0 72 36 72 re f' };

  expect(await renderSinglePage(page)).toEqual({ width: 400, height: 200, darkQuarters: ['topRight'] });
});

it('caps the pixels of a huge page', async () => {
  const page = { entries: '/MediaBox [0 0 14400 3600] /UserUnit 10' };

  expect(await renderSinglePage(page)).toMatchObject({ width: 4096, height: 1024 });
});

it('keeps one image at a time through 500 pages', async () => {
  const { fileStore, render } = await createFixture(Array(500).fill({ entries: '/MediaBox [0 0 6 6]' }));
  const imageCounts = [];

  await render({ onPage: async () => imageCounts.push((await fileStore.list('temporary')).length) });

  expect(imageCounts).toEqual(Array(500).fill(1));
});

it('refuses 501 pages before any rendering', async () => {
  const { render } = await createFixture(createNumberedPages(501));
  const onPage = jest.fn();

  await expect(render({ onPage })).rejects.toMatchObject({
    code: 'pageLimitExceeded',
    values: { pageCount: 501, limit: 500 },
  });
  expect(onPage).not.toHaveBeenCalled();
});

it('renders from startIndex until shouldContinue returns false', async () => {
  const { render } = await createFixture(Array(6).fill(SMALL_PAGE));
  const pageIndexes = [];

  await render({
    startIndex: 2,
    shouldContinue: () => pageIndexes.length < 2,
    onPage: async ({ pageIndex }) => pageIndexes.push(pageIndex),
  });

  expect(pageIndexes).toEqual([2, 3]);
});

it('deletes the image when onPage rejects', async () => {
  const { fileStore, render } = await createFixture([SMALL_PAGE]);

  await expect(render({ onPage: () => Promise.reject(new Error('Write failed')) })).rejects.toThrow(
    'Write failed',
  );
  expect(await fileStore.list('temporary')).toEqual([]);
});

import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeSqlDriver } from '@/dev/node/sql-driver';
import { createTestDirectory, startTestServices } from '@/dev/testing/library-fixture';
import { listBooks } from '@/lib/features/books/book-queries';
import { resetPageCrop } from '@/lib/features/books/page-changes';
import { getPage, listPages, listTextBlocks } from '@/lib/features/books/page-queries';
import { searchLibrary } from '@/lib/features/search/search-library';
import { readSettings } from '@/lib/features/settings/settings';
import { sweepOrphanedFiles } from '@/lib/features/storage/file-cleanup';

import { listenPositions } from './schema';

/** Opens a copy of the version 1 library at a new location and without a cache, as after an iOS update. */
async function openStoredLibrary() {
  const directory = createTestDirectory();
  cpSync('dev/fixtures/library-v1', directory, { recursive: true });
  const sqlDriver = await openNodeSqlDriver(readFileSync(path.join(directory, 'SQLite/flatleaf.db')));
  const services = await startTestServices({ directory, adapters: { sqlDriver }, usesRealPipeline: true });
  await sweepOrphanedFiles(services);
  const { read } = services.database;
  const [book] = await read((queries) => listBooks(queries, 'updated'));
  return { services, read, book, pages: await read((queries) => listPages(queries, book.id)) };
}

it('opens the book', async () => {
  const { book } = await openStoredLibrary();

  expect(book).toMatchObject({ title: 'The Harbour Light', language: 'en', pageCount: 2 });
});

it('loads every image after the document directory has moved', async () => {
  const { services, book, pages } = await openStoredLibrary();
  const imagePaths = [
    book.coverImagePath,
    ...pages.flatMap((page) => [page.rawImagePath, page.processedImagePath, page.thumbnailPath]),
  ];

  for (const imagePath of imagePaths) {
    const image = await services.pageVision.run('decodeImage', await services.fileStore.read(imagePath));
    expect(image.width).toBeGreaterThan(100);
  }
});

it('keeps the recognized lines', async () => {
  const { read, pages } = await openStoredLibrary();

  const [heading] = await read((queries) => listTextBlocks(queries, pages[0].id));

  expect(heading.words.map(({ text }) => text)).toEqual(['The', 'New', 'Keeper']);
});

it('finds the corrected text', async () => {
  const { read } = await openStoredLibrary();

  expect(await read((queries) => searchLibrary(queries, 'GOATS'))).toMatchObject([
    { pageHits: [{ pageIndex: 1 }] },
  ]);
});

it('keeps the listening position', async () => {
  const { read, pages } = await openStoredLibrary();

  expect(await read((queries) => queries.select().from(listenPositions))).toMatchObject([
    { pageId: pages[0].id, charOffset: 16, rate: 1.25 },
  ]);
});

it('keeps the settings', async () => {
  const { read } = await openStoredLibrary();

  expect(await read(readSettings)).toMatchObject({ ocrLanguage: 'fr', autoCapture: false });
});

it('processes a page again with no cache directory', async () => {
  const { services, read, pages } = await openStoredLibrary();

  await resetPageCrop(services, pages[0].id);
  await services.pageQueue.waitUntilIdle();

  const page = await read((queries) => getPage(queries, pages[0].id));
  expect(page.processedImagePath).not.toBe(pages[0].processedImagePath);
  expect(page.ocrText).toContain('came into the harbour');
});

import { createLibraryFixture } from '@/dev/testing/library-fixture';
import { listenPositions } from '@/lib/database/schema';

import { setCoverPage } from './book-changes';
import { getBook } from './book-queries';
import { deletePages, movePage } from './page-order';

const listIds = (pages) => pages.map(({ id }) => id);

it('gives the left and right page of a spread consecutive indexes', async () => {
  const { readPages } = await createLibraryFixture({ spreadCount: 2 });

  expect((await readPages()).map(({ index, side }) => [index, side])).toEqual([
    [0, 'left'],
    [1, 'right'],
    [2, 'left'],
    [3, 'right'],
  ]);
});

it('inserts pages at the requested index', async () => {
  const { services, pageIds, addSpread, readPages } = await createLibraryFixture({ spreadCount: 1 });

  const insertedIds = await addSpread({ insertIndex: 1 });
  await services.pageQueue.waitUntilIdle();

  expect(listIds(await readPages())).toEqual([pageIds[0], ...insertedIds, pageIds[1]]);
});

it('leaves no photo behind when the rows cannot be stored', async () => {
  const { services, addSpread } = await createLibraryFixture();

  await expect(addSpread({ bookId: 'deleted' })).rejects.toMatchObject({ code: 'bookNotFound' });
  expect(await services.fileStore.getSize('')).toBe(0);
});

it.each([
  { sourceIndex: 0, targetIndex: 2, expectedOrder: [1, 2, 0, 3] },
  { sourceIndex: 3, targetIndex: 1, expectedOrder: [0, 3, 1, 2] },
  { sourceIndex: 1, targetIndex: 99, expectedOrder: [0, 2, 3, 1] },
])('moves page $sourceIndex to index $targetIndex', async ({ sourceIndex, targetIndex, expectedOrder }) => {
  const { services, pageIds, readPages } = await createLibraryFixture({ spreadCount: 2 });

  await movePage(services, pageIds[sourceIndex], targetIndex);

  expect(listIds(await readPages())).toEqual(expectedOrder.map((index) => pageIds[index]));
});

it('re-indexes the remaining pages after a deletion', async () => {
  const { services, pageIds, readPages } = await createLibraryFixture({ spreadCount: 2 });

  await deletePages(services, [pageIds[1]]);

  expect((await readPages()).map(({ index }) => index)).toEqual([0, 1, 2]);
});

it('updates the page count after a deletion', async () => {
  const { services, bookId, pageIds } = await createLibraryFixture({ spreadCount: 2 });

  await deletePages(services, [pageIds[1]]);

  expect(await services.database.read((queries) => getBook(queries, bookId))).toMatchObject({ pageCount: 3 });
});

it('keeps the raw photo while the facing page refers to it', async () => {
  const { services, pageIds, readPage } = await createLibraryFixture({ spreadCount: 1 });

  await deletePages(services, [pageIds[0]]);

  expect(await services.fileStore.exists((await readPage(pageIds[1])).rawImagePath)).toBe(true);
});

it('deletes the raw photo with its last page', async () => {
  const { services, pageIds } = await createLibraryFixture({ spreadCount: 1 });

  await deletePages(services, pageIds);

  expect(await services.fileStore.getSize('')).toBe(0);
});

it('falls back to the first page when the cover page is deleted', async () => {
  const { services, bookId, pageIds, readPage } = await createLibraryFixture({ spreadCount: 1 });
  await setCoverPage(services, pageIds[1]);

  await deletePages(services, [pageIds[1]]);

  expect(await services.database.read((queries) => getBook(queries, bookId))).toMatchObject({
    coverPageId: null,
    coverImagePath: (await readPage(pageIds[0])).colorThumbnailPath,
  });
});

it('moves the listening position from a deleted page to the next page', async () => {
  const { services, bookId, pageIds } = await createLibraryFixture({ spreadCount: 2 });
  const position = { bookId, pageId: pageIds[1], charOffset: 12, rate: 1, updatedAt: new Date() };
  await services.database.write((queries) => queries.insert(listenPositions).values(position));

  await deletePages(services, [pageIds[1]]);

  expect(await services.database.read((queries) => queries.select().from(listenPositions))).toMatchObject([
    { pageId: pageIds[2], charOffset: 0 },
  ]);
});

import { createLibraryFixture } from '@/dev/testing/library-fixture';
import { textBlocks } from '@/lib/database/schema';

import { changeBookLanguage, createBook, deleteBook, renameBook } from './book-changes';
import { getBook, listBooks } from './book-queries';

it.each(['', '   ', 'x'.repeat(121)])('refuses the title "%s"', async (title) => {
  const { services, bookId } = await createLibraryFixture();

  await expect(renameBook(services, bookId, title)).rejects.toMatchObject({ code: 'titleInvalid' });
});

it.each(["Robert'); DROP TABLE books;--", '📚'.repeat(120)])(
  'stores the title %s as typed',
  async (title) => {
    const { services, bookId } = await createLibraryFixture();

    await renameBook(services, bookId, ` ${title} `);

    expect(await services.database.read((queries) => getBook(queries, bookId))).toMatchObject({ title });
  },
);

it('sorts titles without regard to case and accents', async () => {
  const { services } = await createLibraryFixture();
  for (const title of ['zebra', 'Émile'])
    await createBook(services, { title, language: 'en', source: 'scan' });

  const books = await services.database.read((queries) => listBooks(queries, 'title'));

  expect(books.map(({ title }) => title)).toEqual(['Émile', 'The Harbour Light', 'zebra']);
});

it('recognizes every page in the new language', async () => {
  const { services, bookId } = await createLibraryFixture({ spreadCount: 1 });
  const recognize = jest.spyOn(services.textRecognizer, 'recognize');

  await changeBookLanguage(services, bookId, 'fr');
  await services.pageQueue.waitUntilIdle();

  expect(recognize.mock.calls.map(([, language]) => language)).toEqual(['fr', 'fr']);
});

it('deletes the text blocks with their book', async () => {
  const { services, bookId } = await createLibraryFixture({ spreadCount: 1 });

  await deleteBook(services, bookId);

  expect(await services.database.read((queries) => queries.select().from(textBlocks))).toEqual([]);
});

it('deletes the files with their book', async () => {
  const { services, bookId } = await createLibraryFixture({ spreadCount: 1 });

  await deleteBook(services, bookId);

  expect(await services.fileStore.list('books')).toEqual([]);
});

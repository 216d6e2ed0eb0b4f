import { createLibraryFixture } from '@/dev/testing/library-fixture';

import { saveCorrectedText } from '../books/page-changes';
import { readExcerpt, searchLibrary } from './search-library';

async function createSearchFixture(correctedText) {
  const { services, bookId, pageIds } = await createLibraryFixture({ spreadCount: 1 });
  await saveCorrectedText(services, pageIds[1], correctedText);
  const search = (query) => services.database.read((queries) => searchLibrary(queries, query));
  const findPageIndexes = async (query) =>
    (await search(query)).flatMap(({ pageHits }) => pageHits.map(({ pageIndex }) => pageIndex));
  return { services, bookId, pageIds, search, findPageIndexes };
}

it('lists the book and its matching pages in order', async () => {
  const { bookId, search } = await createSearchFixture(null);

  expect(await search('FERRY')).toMatchObject([
    { bookId, matchesTitle: false, pageHits: [{ pageIndex: 0 }, { pageIndex: 1 }] },
  ]);
});

it('matches a title', async () => {
  const { bookId, search } = await createSearchFixture(null);

  expect(await search('bour li')).toEqual([{ bookId, matchesTitle: true, pageHits: [] }]);
});

it('searches the correction instead of the recognized text, even when it is empty', async () => {
  const { findPageIndexes } = await createSearchFixture('');

  expect(await findPageIndexes('ferry')).toEqual([0]);
});

it.each(['*', '?', '[a-z]', '%', '_', "'"])('treats %s as text', async (query) => {
  const { findPageIndexes } = await createSearchFixture("Signs: * ? [a-z] % _ '");

  expect(await findPageIndexes(query)).toEqual([1]);
});

it('finds nothing for a blank query', async () => {
  const { search } = await createSearchFixture(null);

  expect(await search('  ')).toEqual([]);
});

it('shows the match as printed in its excerpt', async () => {
  const { services, pageIds } = await createSearchFixture('She asked the way\nat the Café on the quay.');

  const excerpt = await services.database.read((queries) => readExcerpt(queries, pageIds[1], 'cafe'));

  expect(excerpt).toEqual({ before: 'She asked the way at the ', match: 'Café', after: ' on the quay.' });
});

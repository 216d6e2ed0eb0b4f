import { buildSearchRows, countResults } from './search-rows';

const books = [{ id: 'long' }, { id: 'short' }];

function createHits(bookId, hitCount) {
  const pageHits = Array.from({ length: hitCount }, (_, pageIndex) => ({
    pageId: `${bookId}-${pageIndex}`,
    pageIndex,
  }));
  return { bookId, matchesTitle: hitCount === 0, pageHits };
}

const listKinds = (rows) => rows.map(({ kind }) => kind).join(' ');

it('collapses a book with many hits, so that the next book stays in reach', () => {
  const rows = buildSearchRows([createHits('long', 5), createHits('short', 1)], books, []);

  expect(listKinds(rows)).toBe('book page page page more book page');
  expect(rows[4]).toMatchObject({ hiddenHitCount: 2 });
});

it('lists every hit of an expanded book', () => {
  const rows = buildSearchRows([createHits('long', 4), createHits('short', 0)], books, ['long']);

  expect(listKinds(rows)).toBe('book page page page page book');
});

it('lists every hit when only one book matches', () => {
  expect(listKinds(buildSearchRows([createHits('long', 4)], books, []))).toBe('book page page page page');
});

it('leaves out a book that was deleted after the search', () => {
  expect(buildSearchRows([createHits('deleted', 2)], books, [])).toEqual([]);
});

it('counts a book that matches only by its title as one result', () => {
  expect(countResults([createHits('long', 5), createHits('short', 0)])).toBe(6);
});

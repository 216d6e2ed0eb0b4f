import fc from 'fast-check';

import { formatPageRange, parsePageRange } from './page-range';

const PAGE_COUNT = 8;

it.each([
  ['', [1, 2, 3, 4, 5, 6, 7, 8]],
  ['1-3, 7', [1, 2, 3, 7]],
  ['5–', [5, 6, 7, 8]],
  ['-2', [1, 2]],
  [' 2 — 4 ', [2, 3, 4]],
  ['1 3;5', [1, 3, 5]],
  ['7, 2-3, 3,', [2, 3, 7]],
  ['１～３、５', [1, 2, 3, 5]],
])('reads "%s" as the pages %j', (text, pageNumbers) => {
  expect(parsePageRange(text, PAGE_COUNT)).toEqual({
    isValid: true,
    pageIndexes: pageNumbers.map((page) => page - 1),
  });
});

it.each([
  ['1, two', { code: 'malformed', part: 'two' }],
  ['1-2-3', { code: 'malformed', part: '1-2-3' }],
  ['1.5', { code: 'malformed', part: '1.5' }],
  ['-', { code: 'malformed', part: '-' }],
  ['0', { code: 'outOfRange', page: '0' }],
  ['9-', { code: 'outOfRange', page: '9' }],
  ['1-99999999999999999999999', { code: 'outOfRange', page: '99999999999999999999999' }],
  ['5-2', { code: 'reversed', first: 5, last: 2 }],
])('refuses "%s" with %j', (text, error) => {
  expect(parsePageRange(text, PAGE_COUNT)).toEqual({ isValid: false, error });
});

it('formats runs of pages with a dash', () => {
  expect(formatPageRange([0, 1, 2, 6])).toBe('1–3, 7');
});

it('parses any formatted selection back to itself', () => {
  const selection = fc.subarray([...Array(30).keys()], { minLength: 1 });

  fc.assert(
    fc.property(selection, (pageIndexes) => {
      expect(parsePageRange(formatPageRange(pageIndexes), 30)).toEqual({ isValid: true, pageIndexes });
    }),
  );
});

it('either refuses any text or selects at least one page of the book', () => {
  const text = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0123456789-–, ') }),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(text, (rangeText) => {
      const range = parsePageRange(rangeText, PAGE_COUNT);

      return !range.isValid || (range.pageIndexes.length > 0 && range.pageIndexes.at(-1) < PAGE_COUNT);
    }),
  );
});

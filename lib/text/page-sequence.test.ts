import fc from 'fast-check';

import { DEMO_PAGE_TEXTS } from '@/dev/demo-book/page-texts';

import { validatePageSequence } from './page-sequence';

const createPages = (texts) => texts.map((text, index) => ({ id: `page-${index}`, text }));
const validateDemoPages = (indexes) =>
  validatePageSequence(createPages(indexes.map((index) => DEMO_PAGE_TEXTS[index])));
const validateNumbers = (numbers) =>
  validatePageSequence(createPages(numbers.map((number) => `Some text.\n\n${number ?? ''}`)));

it('accepts the complete demo book', () => {
  expect(validateDemoPages([0, 1, 2, 3, 4, 5])).toEqual([]);
});

it('finds the skipped spread of the demo book', () => {
  expect(validateDemoPages([0, 1, 4, 5])).toEqual([
    { kind: 'missingPages', key: 'missing:4-5', firstNumber: 4, lastNumber: 5, insertIndex: 2 },
  ]);
});

it.each([
  [[10, 11, 13, 14], { firstNumber: 12, lastNumber: 12, insertIndex: 2 }],
  [[9, 10, null, 14, 15], { firstNumber: 12, lastNumber: 13, insertIndex: 3 }],
  [[10, 11, null, 15, 16], { firstNumber: 12, lastNumber: 13, insertIndex: 2 }],
  [[10, 77, 12, 13, 18, 19], { firstNumber: 14, lastNumber: 17, insertIndex: 4 }],
])('locates the gap in %j', (numbers, expected) => {
  expect(validateNumbers(numbers)).toMatchObject([expected]);
});

it.each([
  ['unnumbered pages', [10, 11, null, null, 14, 15]],
  ['an unnumbered plate', [10, 11, null, 12, 13]],
  ['numbers that restart', [10, 11, 1, 2]],
  ['two numbers misread alike', [28, 29, 80, 81, 32, 33]],
  ['spreads out of order', [2, 3, 6, 7, 4, 5, 8, 9]],
  ['no pages', []],
])('accepts %s', (_, numbers) => {
  expect(validateNumbers(numbers)).toEqual([]);
});

it('accepts any one misread number', () => {
  fc.assert(
    fc.property(fc.nat(7), fc.integer({ min: 1, max: 30 }), (index, misreadNumber) => {
      expect(validateNumbers([10, 11, 12, 13, 14, 15, 16, 17].with(index, misreadNumber))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

it('finds both pages of a spread scanned twice', () => {
  expect(validateDemoPages([0, 1, 2, 3, 2, 3, 4, 5])).toMatchObject([
    { kind: 'duplicatePage', pageIndex: 4, originalPageIndex: 2 },
    { kind: 'duplicatePage', pageIndex: 5, originalPageIndex: 3 },
  ]);
});

it('finds an unnumbered duplicate with OCR errors', () => {
  const noisyText = DEMO_PAGE_TEXTS[0].replace(/([^]{30})./g, '$1#');

  expect(validatePageSequence(createPages([DEMO_PAGE_TEXTS[0], noisyText]))).toMatchObject([
    { kind: 'duplicatePage', pageId: 'page-1', originalPageId: 'page-0' },
  ]);
});

it('finds a distant duplicate by its number', () => {
  expect(validateDemoPages([0, 1, 2, 3, 4, 5, 1])).toMatchObject([{ pageIndex: 6, originalPageIndex: 1 }]);
});

it('does not report blank or unread pages as duplicates', () => {
  expect(validatePageSequence(createPages(['', '', null, null]))).toEqual([]);
});

it('keeps its keys when a page is inserted before them', () => {
  const pages = createPages([0, 1, 4, 5, 5].map((index) => DEMO_PAGE_TEXTS[index]));
  const getKeys = (bookPages) => validatePageSequence(bookPages).map(({ key }) => key);

  expect(getKeys([{ id: 'cover', text: 'A Cover' }, ...pages])).toEqual([
    'missing:4-5',
    'duplicate:page-3:page-4',
  ]);
});

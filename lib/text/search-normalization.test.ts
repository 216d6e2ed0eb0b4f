import fc from 'fast-check';

import { findMatchRanges, normalizeForSearch } from './search-normalization';

const MATCHING_CASES = [
  ['the Harbour', 'HARBOUR', 'Harbour'],
  ['un café noir', 'CAFE', 'café'],
  ['un cafe\u0301 noir', 'café', 'cafe\u0301'],
  ['die Straße dort', 'strasse', 'Straße'],
  ['in Łódź', 'lodz', 'Łódź'],
  ['İSTANBUL ırmak', 'istanbul irmak', 'İSTANBUL ırmak'],
  ['ο ΛΟΓΟΣ', 'λόγος', 'ΛΟΓΟΣ'],
  ['Tiếng Việt', 'viet', 'Việt'],
  ['a ﬁne day', 'fine', 'ﬁne'],
  ['Nora’s shoes', "nora's", 'Nora’s'],
  ['came into\nthe harbour', 'into  the', 'into\nthe'],
  ['a nega-\ntive one', 'negative', 'nega-\ntive'],
  ['her great-\nuncle had', 'great-uncle', 'great-\nuncle'],
  ['我们的图\n书馆很大', '图书馆', '图\n书馆'],
  ['한국어 책', '국어', '국어'],
  ['यह किताब है', 'किताब', 'किताब'],
];

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aAeéÉßİıΣσ1 \n-.’图か한', 'e\u0301', 'が', '😀'),
  maxLength: 30,
});

it.each(MATCHING_CASES)('matches %j with the query %j', (text, query) => {
  expect(normalizeForSearch(text)).toContain(normalizeForSearch(query));
});

it.each(MATCHING_CASES)('locates the match in %j for the query %j', (text, query, expectedMatch) => {
  expect(findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end))).toEqual([
    expectedMatch,
  ]);
});

it('keeps Japanese voicing marks, which change the word', () => {
  expect(normalizeForSearch('がき')).not.toContain(normalizeForSearch('かき'));
});

it('gives the same result for composed and decomposed text', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      (text) => normalizeForSearch(text.normalize('NFD')) === normalizeForSearch(text),
    ),
    { seed: 1 },
  );
});

it('locates a match exactly when the stored text matches', () => {
  fc.assert(
    fc.property(textArbitrary, fc.nat(30), fc.integer({ min: 1, max: 5 }), (text, start, length) => {
      const query = [...text].slice(start, start + length).join('');
      fc.pre(normalizeForSearch(query) !== '');
      const isStoredMatch = normalizeForSearch(text).includes(normalizeForSearch(query));
      return findMatchRanges(text, query).length > 0 === isStoredMatch;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

import { decodeCharacters } from './ctc-decoding';

const ALPHABET = { blankCode: 9, maxCodeCount: 3, symbols: { 1: 'a', 2: 'b', '3,4': '日', '3,4,5': '明' } };

function decode(codes, probabilities = codes.map(() => 1)) {
  return decodeCharacters(
    { codes: Int32Array.from(codes), probabilities: Float32Array.from(probabilities) },
    ALPHABET,
  );
}

const decodeText = (codes) =>
  decode(codes)
    .map(({ text }) => text)
    .join('');

it('merges a repeated code', () => {
  expect(decodeText([1, 1, 2])).toBe('ab');
});

it('keeps a double letter that a blank separates', () => {
  expect(decodeText([1, 9, 1])).toBe('aa');
});

it('takes the longest code sequence that is a character', () => {
  expect(decodeText([3, 4, 5, 3, 4, 1])).toBe('明日a');
});

it('gives an incomplete code sequence no text and no probability', () => {
  expect(decode([3])).toMatchObject([{ text: '', probability: 0 }]);
});

it('reports the position and the peak probability of a character', () => {
  expect(decode([9, 1, 1, 9], [1, 0.5, 0.75, 1])).toEqual([
    { text: 'a', start: 0.25, end: 0.75, probability: 0.75 },
  ]);
});

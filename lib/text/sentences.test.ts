import fc from 'fast-check';

import { MAX_SENTENCE_LENGTH, splitSentences } from './sentences';

const getSentences = (text) => splitSentences(text).map(({ start, end }) => text.slice(start, end));

it.each([
  ['a title', ['In the morning Dr. Amory walked up.', 'He was tall.']],
  ['initials', ['J. R. Hartley wrote it.', 'So did I.', 'Nobody read it.']],
  ['numbers', ['It cost 3.50, see p. 12.', 'She said no.', 'He was 42.', 'It rained.']],
  ['a list number', ['1. Trim the wick.']],
  ['quotations', ['“Is it you?” she asked.', '“Follow the wall.', 'Then stop.”', 'He left.']],
  ['an ellipsis', ['Well . . . perhaps... not.', 'Go!']],
  ['French quotations', ['« Oui ! » dit-il.', '« Non. »', 'M. Dupont partit.']],
  ['German ordinals', ['Er kam am 3. Mai an.', '„Gut.“', 'Dann ging er.']],
  ['Russian dialogue', ['— Да! — сказал он.', 'Она ушла.']],
  ['a Greek question', ['Τι κάνεις;', 'Είμαι καλά.']],
  ['Hindi', ['वह घर गया।', 'क्या तुम आओगे?', 'हाँ।']],
  ['Korean', ['배가 들어왔다.', '그녀는 내렸다.']],
])('splits text with %s', (_, sentences) => {
  expect(getSentences(sentences.join(' '))).toEqual(sentences);
});

it.each([
  ['Chinese', ['船进港了。', '“你是谁？”', '她没有回答！']],
  ['Japanese', ['「行こう。」と彼は言った。', '雨だった。']],
])('splits %s without spaces', (_, sentences) => {
  expect(getSentences(sentences.join(''))).toEqual(sentences);
});

it('gives no sentence for an ornament', () => {
  expect(getSentences('* * *')).toEqual([]);
});

it('splits an overlong sentence after a clause', () => {
  const sentences = getSentences(`${'the tide came in and went out, '.repeat(20)}and so on.`);

  expect(sentences.map((sentence) => sentence.at(-1))).toEqual([',', '.']);
});

const paragraph = fc
  .array(fc.constantFrom('word', 'Name', 'x'.repeat(150), 'Dr.', '.', '?', '”', ',', ' ', ' ', '。', '港'), {
    maxLength: 80,
    size: 'max',
  })
  .map((parts) => parts.join(''));

it('keeps each letter once and in order', () => {
  const getLetters = (text) => text.replace(/\P{L}/gu, '');

  fc.assert(fc.property(paragraph, (text) => getLetters(getSentences(text).join('')) === getLetters(text)));
});

it('never exceeds the maximum length', () => {
  fc.assert(
    fc.property(paragraph, (text) => getSentences(text).every(({ length }) => length <= MAX_SENTENCE_LENGTH)),
  );
});

import fc from 'fast-check';

import { createPrintedLines } from '@/dev/fixtures/printed-lines';

import { alignTextToBlocks, findTextBoxes } from './word-alignment';

const PRINTED_TEXT = 'The ferry came into\nthe harhour at ten';

function findBoxes(text, query, printedText = PRINTED_TEXT) {
  const lines = alignTextToBlocks(text, createPrintedLines(printedText));
  return findTextBoxes(lines, text.indexOf(query), text.indexOf(query) + query.length);
}

/** Matches the box of `length` characters at a line and column of the printed text. */
function matchPrintedBox(lineIndex, column, length, printedText = PRINTED_TEXT) {
  const { boxX, boxY, boxW, boxH } = createPrintedLines(printedText)[lineIndex];
  const characterWidth = boxW / printedText.split('\n')[lineIndex].length;
  return {
    x: expect.closeTo(boxX + column * characterWidth, 6),
    y: boxY,
    width: expect.closeTo(length * characterWidth, 6),
    height: boxH,
  };
}

it('keeps the position of an unchanged word', () => {
  expect(findBoxes(PRINTED_TEXT, 'ferry')).toEqual([matchPrintedBox(0, 4, 5)]);
});

it('gives a corrected word the position of the word that it replaces', () => {
  expect(findBoxes('The ferry came into\nthe harbour at ten', 'harbour')).toEqual([matchPrintedBox(1, 4, 7)]);
});

it('gives a joined word the extent of both of its parts', () => {
  expect(findBoxes('the harbour at', 'harbour', 'the har bour at')).toEqual([
    matchPrintedBox(0, 4, 8, 'the har bour at'),
  ]);
});

it('keeps later words in position after a deletion', () => {
  expect(findBoxes('The came into\nthe harhour at ten', 'into')).toEqual([matchPrintedBox(0, 15, 4)]);
});

it('puts an inserted word into the gap that recognition left', () => {
  const printedText = 'The      came';

  expect(findBoxes('The ferry came', 'ferry', printedText)).toEqual([matchPrintedBox(0, 3, 6, printedText)]);
});

it('ignores line breaks that the user changed', () => {
  expect(findBoxes('The ferry came into the harhour at ten', 'ten')).toEqual([matchPrintedBox(1, 15, 3)]);
});

it('returns a box on each line of a phrase', () => {
  expect(findBoxes(PRINTED_TEXT, 'into\nthe')).toEqual([matchPrintedBox(0, 15, 4), matchPrintedBox(1, 0, 3)]);
});

it('aligns Chinese character by character', () => {
  expect(findBoxes('渡轮驶入港口', '驶入', '渡轮驶人港口')).toEqual([
    matchPrintedBox(0, 2, 2, '渡轮驶人港口'),
  ]);
});

it('keeps every word of any correction, in order, with a width, inside the page', () => {
  const word = fc.constantFrom('a', 'the', 'ferry', 'harbour', '港', '口');
  const line = fc.array(word, { minLength: 1, maxLength: 8 }).map((words) => words.join(' '));
  const page = fc.array(line, { maxLength: 30 }).map((lines) => lines.join('\n'));

  fc.assert(
    fc.property(page, page, (printedText, text) => {
      const words = alignTextToBlocks(text, createPrintedLines(printedText)).flatMap(({ words }) => words);

      expect(words.map((word) => word.text)).toEqual(text.match(/\S+/g) ?? []);
      expect(words.filter(({ x, width }) => !(x >= 0 && width > 0 && x + width <= 1))).toEqual([]);
    }),
  );
});

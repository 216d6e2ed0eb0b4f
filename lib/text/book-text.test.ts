import fs from 'node:fs';

import fc from 'fast-check';

import { DEMO_PAGE_TEXTS } from '@/dev/demo-book/page-texts';

import { createBookText, getPageRange, getTextPosition } from './book-text';

function getParagraphs(texts) {
  const bookText = createBookText(texts.map((text, index) => ({ id: `page-${index}`, text })));
  return texts.flatMap((_, pageIndex) => bookText.getParagraphs(pageIndex));
}

const getTexts = (texts) => getParagraphs(texts).map(({ text }) => text);

const BODY =
  'The tide went out over the flats and left the\nboats lying on their sides in the mud until\nevening.';
const BODY_PARAGRAPH = BODY.replaceAll('\n', ' ');

describe('paragraphs', () => {
  it('gives the heading and the 24 paragraphs of the demo book', () => {
    const expected = fs.readFileSync('dev/demo-book/text.txt', 'utf8').trim().split('\n');

    expect(getTexts(DEMO_PAGE_TEXTS)).toEqual(['The New Keeper', ...expected]);
  });

  it('marks only the chapter title of the demo book as a heading', () => {
    const headings = getParagraphs(DEMO_PAGE_TEXTS).filter(({ isHeading }) => isHeading);

    expect(headings.map(({ text }) => text)).toEqual(['The New Keeper']);
  });

  it('breaks after a short line that ends with a full stop', () => {
    expect(getTexts([`${BODY}\n${BODY}`])).toEqual([BODY_PARAGRAPH, BODY_PARAGRAPH]);
  });

  it('does not break after a full line that ends with a full stop', () => {
    expect(getTexts([`The tide went out and left the boats in the mud.\n${BODY}`])).toHaveLength(1);
  });

  it('breaks at a blank line, whatever the punctuation', () => {
    expect(getTexts(['first line\n\nsecond line'])).toEqual(['first line', 'second line']);
  });

  it('breaks at a blank line in the middle of a sentence', () => {
    const column =
      'The tide went out over the flats and left the\nboats lying on their sides in the mud and\nthe gulls walking about among them until';

    expect(getTexts([`${column}\n\nevening.`])).toHaveLength(2);
  });

  it('continues on the next page after a full line that ends a sentence', () => {
    const page = 'The tide went out over the flats and left the\nboats lying on their sides in the grey mud.';

    expect(getTexts([page, BODY])).toHaveLength(1);
  });

  it('joins a sentence whose next page starts with a name', () => {
    expect(
      getTexts(['The tide went out and the letter was left for', 'Nora on the table by the door.']),
    ).toEqual(['The tide went out and the letter was left for Nora on the table by the door.']);
  });

  it('joins a sentence across a picture page', () => {
    expect(getTexts(['The tide went out and left', '', 'the boats.'])).toEqual([
      'The tide went out and left the boats.',
    ]);
  });

  it('does not join across a page whose text is unknown', () => {
    expect(getTexts(['The tide went out and left', null, 'the boats.'])).toHaveLength(2);
  });

  it('joins a sentence across a footnote', () => {
    const page =
      'The tide went out over the flats and left the\nboats lying on their sides in the\n\n1 See the map.';

    expect(getTexts([page, 'mud until evening.'])).toEqual([BODY_PARAGRAPH, '1 See the map.']);
  });

  it('adds no spaces to Chinese', () => {
    expect(getTexts(['渡船在六点十分进了港口，晚了\n一个小时，只有她', '一个人下了船。'])).toEqual([
      '渡船在六点十分进了港口，晚了一个小时，只有她一个人下了船。',
    ]);
  });
});

describe('hyphenation', () => {
  it.each([
    ['across a line', ['A nega-\ntive answer.'], 'A negative answer.'],
    ['across a page', ['A nega-', 'tive answer.'], 'A negative answer.'],
    ['in capitals', ['A NEGA-\nTIVE answer.'], 'A NEGATIVE answer.'],
    ['in Cyrillic', ['Отрица-\nтельный ответ.'], 'Отрицательный ответ.'],
    ['before a capital', ['An Anglo-\nSaxon word.'], 'An Anglo-Saxon word.'],
    ['in a range', ['From 1914-\n1918 on.'], 'From 1914-1918 on.'],
    ['in a compound of the book', ['Her great-\nuncle came.', 'Great-uncle left.'], 'Her great-uncle came.'],
  ])('joins a word %s', (_, pages, expected) => {
    expect(getTexts(pages)[0]).toBe(expected);
  });
});

describe('running headers and page numbers', () => {
  const addHeaders = (headers) => headers.map((header) => `${header}\n\n${BODY}`);
  const getOtherTexts = (pages) => getTexts(pages).filter((text) => text !== BODY_PARAGRAPH);

  it('drops alternating headers with OCR errors', () => {
    const headers = [
      'ELINOR MARSH',
      'THE HARBOUR LIGHT',
      'EL1NOR MARSH',
      'THE HARB0UR LlGHT',
      'ELINOR NARSH',
    ];

    expect(getOtherTexts(addHeaders(headers))).toEqual([]);
  });

  it.each([
    ['are questions', ['What Is Fog?', 'What Is Fog?']],
    [
      'vary at their end',
      ['Lights of the Northern Coast: Orkney', 'Lights of the Northern Coast: The Outer Hebrides'],
    ],
  ])('drops headers that %s', (_, headers) => {
    expect(getOtherTexts(addHeaders(headers))).toEqual([]);
  });

  it('drops a header that no blank line separates from a short first line', () => {
    const pages = [`The Light\n${BODY}`, `The Light\nIt rained.\n\n${BODY}`];

    expect(getOtherTexts(pages)).toEqual(['It rained.']);
  });

  it('drops a header whose page number is misread', () => {
    expect(getOtherTexts(addHeaders(['12 The Fog', 'The Fog 13', '74 The Fog', 'The Fog 15']))).toEqual([]);
  });

  it('drops headers that differ on each page but carry its number', () => {
    expect(getOtherTexts(addHeaders(['12 Arrival', 'The Ledger 13', '14 Fog']))).toEqual([]);
  });

  it('drops a header and a page number on separate lines', () => {
    expect(getOtherTexts(addHeaders(['12\n\nThe Fog', 'The Fog\n\n13', '14\n\nThe Fog']))).toEqual([]);
  });

  it('drops the only header of a single spread', () => {
    expect(getTexts(DEMO_PAGE_TEXTS.slice(0, 2)).join()).not.toContain('HARBOUR');
  });

  it('drops a running footer', () => {
    expect(getOtherTexts([`${BODY}\n\nDraft copy`, `${BODY}\n\nDraft copy`])).toEqual([]);
  });

  it.each(['17', '- 17 -', '[17]', 'Page 17 of 20', 'xiv', '१७'])('drops the page number %s', (number) => {
    expect(getTexts([`${BODY}\n${number}`])).toEqual([BODY_PARAGRAPH]);
  });

  it('keeps a chapter title that occurs once', () => {
    expect(getOtherTexts(addHeaders(['THE LIGHT', 'A Thick Night', 'THE LIGHT']))).toEqual(['A Thick Night']);
  });

  it('keeps a chapter title that the following headers repeat', () => {
    expect(getOtherTexts(addHeaders(['THE FOG', '12 THE FOG', 'THE FOG 13']))).toEqual(['THE FOG']);
  });

  it.each([
    [['Chapter 1', 'Chapter 2', 'Chapter 3']],
    [['CHAPTER I', 'CHAPTER II', 'CHAPTER III']],
    [['Exercise 1', 'Notes', 'Exercise 2']],
  ])('keeps the numbered titles %j', (titles) => {
    expect(getOtherTexts(addHeaders(titles))).toEqual(titles);
  });

  it('keeps a line of dialogue that recurs', () => {
    expect(getOtherTexts(addHeaders(['“Yes.”', '“Yes.”']))).toEqual(['“Yes.”', '“Yes.”']);
  });

  it('keeps footnotes whose numbers advance with the pages', () => {
    const footnotes = ['1 See the map.', '2 A kind of boat.'];

    expect(getOtherTexts(footnotes.map((footnote) => `${BODY}\n\n${footnote}`))).toEqual(footnotes);
  });
});

describe('positions', () => {
  const fragments = [
    'word',
    'Name',
    'end.',
    'nega-',
    '12',
    '港口',
    '“',
    ' ',
    '  ',
    '\n',
    '\n',
    '\n\n',
    '\r\n',
  ];
  const pageText = fc.array(fc.constantFrom(...fragments), { maxLength: 40 }).map((parts) => parts.join(''));
  const book = fc.array(fc.option(pageText), { maxLength: 6 });

  it('maps each character of a paragraph to the same character of its page', () => {
    fc.assert(
      fc.property(book, (texts) => {
        for (const paragraph of getParagraphs(texts)) {
          for (const { 0: character, index } of paragraph.text.matchAll(/\S/g)) {
            const { pageIndex, charOffset } = getTextPosition(paragraph, index);
            expect(texts[pageIndex][charOffset]).toBe(character);
          }
        }
      }),
    );
  });

  it('puts each sentence line in exactly one paragraph', () => {
    const countEnds = (texts) => texts.join('\n').match(/^end\.$/gm)?.length ?? 0;

    fc.assert(
      fc.property(book, (texts) => {
        const inputLines = texts.flatMap((text) => text?.split('\n') ?? []).map((line) => line.trim());
        const outputLines = getParagraphs(texts).flatMap(({ lines }) => lines.map(({ text }) => text));
        expect(countEnds(outputLines)).toBe(countEnds(inputLines));
      }),
    );
  });

  it('gives the part of a range that is on each page', () => {
    const texts = ['It rose. The tide went', '7\n\nout again. It fell.'];
    const [paragraph] = getParagraphs(texts);
    const end = paragraph.text.indexOf(' It fell');

    const parts = texts.map((text, pageIndex) => {
      const range = getPageRange(paragraph, 9, end, pageIndex);
      return text.slice(range.start, range.end);
    });

    expect(parts).toEqual(['The tide went', 'out again.']);
  });
});

import fc from 'fast-check';

import { DEMO_PAGE_TEXTS } from '@/dev/demo-book/page-texts';
import { LANGUAGE_SENTENCES } from '@/dev/fixtures/language-sentences';
import { createPrintedLines } from '@/dev/fixtures/printed-lines';
import { readPdf } from '@/dev/fixtures/read-pdf';
import { createBlankJpeg } from '@/dev/fixtures/printed-book';
import { alignTextToBlocks } from '@/lib/text/word-alignment';

import { PdfWriter } from './pdf-writer';

const JPEG = createBlankJpeg(100, 141);
const METADATA = { title: 'The Harbour Light', author: null, language: 'en', createdAt: new Date(0) };

const createPage = (text, printedLines = createPrintedLines(text)) => ({
  jpeg: JPEG,
  lines: alignTextToBlocks(text, printedLines),
});

async function writePdf(pages, metadata = {}) {
  const chunks = [];
  const writer = new PdfWriter(async (bytes) => void chunks.push(bytes));
  for (const page of pages) await writer.addPage(page);
  await writer.finish({ ...METADATA, ...metadata });
  return Buffer.concat(chunks);
}

const writeAndReadPage = async (page) => (await readPdf(await writePdf([page]))).pages[0];

/** Returns one printed line of `[text, x, width]` words. */
function createLine(words, boxY = 0.5, boxH = 0.02) {
  const [, lastX, lastWidth] = words.at(-1);
  const boxX = words[0][1];
  return {
    boxX,
    boxY,
    boxW: lastX + lastWidth - boxX,
    boxH,
    words: words.map(([text, x, width]) => ({ text, x, width })),
  };
}

describe('the text layer in pdf.js', () => {
  it.each(Object.entries(LANGUAGE_SENTENCES))('has the exact text in %s', async (_language, sentence) => {
    expect((await writeAndReadPage(createPage(sentence))).text).toBe(sentence);
  });

  it('has every line of a full page in reading order', async () => {
    const { text } = await writeAndReadPage(createPage(DEMO_PAGE_TEXTS[1]));

    expect(text).toBe(DEMO_PAGE_TEXTS[1].replace(/\n+/g, '\n'));
  });

  it('separates words that touch each other', async () => {
    const line = createLine([
      ['came', 0.1, 0.08],
      ['into', 0.18, 0.08],
    ]);

    expect((await writeAndReadPage(createPage('came into', [line]))).text).toBe('came into');
  });

  it('adds no spaces between Chinese characters that are set apart', async () => {
    const line = createLine([
      ['渡轮', 0.1, 0.05],
      ['驶入', 0.2, 0.05],
      ['港口', 0.3, 0.05],
    ]);

    expect((await writeAndReadPage(createPage('渡轮驶入港口', [line]))).text).toBe('渡轮驶入港口');
  });

  it('lies on the printed word', async () => {
    const line = createLine([['harbour', 0.25, 0.2]], 0.6, 0.02);

    const { runs } = await writeAndReadPage(createPage('harbour', [line]));

    const [x, y, width, height] = [0.25, 0.6, 0.2, 0.02].map((value) => expect.closeTo(value, 2.5));
    expect(runs).toEqual([{ text: 'harbour', box: { x, y, width, height } }]);
  });

  it('has a corrected word in place of the recognized one', async () => {
    const page = createPage('into the harbour', createPrintedLines('into the harhour'));

    expect((await writeAndReadPage(page)).text).toBe('into the harbour');
  });

  it('keeps any words as text', async () => {
    const character = fc.constantFrom(...'ab()\\<>%/é€😀𠮷');
    const words = fc.array(fc.string({ unit: character, minLength: 1, maxLength: 8 }), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(words, async (lineWords) => {
        const text = lineWords.join(' ');

        expect((await writeAndReadPage(createPage(text))).text).toBe(text);
      }),
      { numRuns: 30 },
    );
  });

  it('keeps a word that has an empty box', async () => {
    const line = createLine([['x', 0.5, 0]], 0.5, 0);

    expect((await writeAndReadPage(createPage('x', [line]))).text).toBe('x');
  });
});

it('sizes each page to A4 width in the aspect of its image', async () => {
  const pdf = await writePdf(
    [createBlankJpeg(100, 200), createBlankJpeg(200, 100)].map((jpeg) => ({ jpeg, lines: [] })),
  );

  expect((await readPdf(pdf)).pages).toMatchObject([
    { width: 595.276, height: 1190.552 },
    { width: 595.276, height: 297.638 },
  ]);
});

it('embeds the JPEG unchanged', async () => {
  expect((await writePdf([createPage('')])).includes(JPEG)).toBe(true);
});

it('refuses an image that is not a JPEG', async () => {
  await expect(writePdf([{ jpeg: new Uint8Array(64), lines: [] }])).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});

it('stores any title and author, and the language', async () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1 });

  await fc.assert(
    fc.asyncProperty(name, name, async (title, author) => {
      const { info } = await readPdf(
        await writePdf([createPage('')], { title, author, language: 'zh-Hans' }),
      );

      expect(info).toMatchObject({ Title: title, Author: author, Language: 'zh-Hans' });
    }),
    { numRuns: 30 },
  );
});

it('adds at most 10 KB to the image of a dense page of 1,000 irregular words', async () => {
  const words = DEMO_PAGE_TEXTS.join(' ').split(/\s+/).slice(0, 1000);
  const jitters = fc.sample(fc.integer({ min: 80, max: 120 }), { seed: 1, numRuns: 2 * words.length });
  const lines = Array.from({ length: 80 }, (_, lineIndex) => {
    let x = 0.02;
    const lineWords = words.slice(lineIndex * 12.5, (lineIndex + 1) * 12.5).map((text) => {
      const word = [text, x, (text.length * jitters.pop()) / 10_000];
      x += word[2] + jitters.pop() / 10_000;
      return word;
    });
    return createLine(lineWords, 0.02 + lineIndex * 0.012, 0.01);
  });
  const page = createPage(words.join(' '), lines);

  const pageByteCount = (await writePdf([page, page])).length - (await writePdf([page])).length;

  expect(pageByteCount - JPEG.length).toBeLessThanOrEqual(10_000);
});

it('writes each page out before it takes the next', async () => {
  const chunks = [];

  await new PdfWriter(async (bytes) => void chunks.push(bytes)).addPage(createPage('harbour'));

  expect(chunks).toContain(JPEG);
});

it('lists the offset of every object in the cross-reference table', async () => {
  const text = (await writePdf([createPage('港口'), createPage('harbour')])).toString('latin1');

  const tableOffset = Number(/startxref\n(\d+)/.exec(text)[1]);
  const offsets = [...text.slice(tableOffset).matchAll(/(\d{10}) 00000 n /g)].map((match) =>
    Number(match[1]),
  );
  expect(offsets).toHaveLength(text.match(/\nendobj\n/g).length);
  expect(offsets.map((offset) => /^(\d+) 0 obj/.exec(text.slice(offset))[1])).toEqual(
    offsets.map((_, index) => `${index + 1}`),
  );
});

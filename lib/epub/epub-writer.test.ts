import fc from 'fast-check';

import { listElementTexts, readEpub } from '@/dev/fixtures/read-epub';

import { buildEpub } from './epub-writer';

const METADATA = {
  uuid: crypto.randomUUID(),
  title: 'Harbour',
  author: null,
  language: 'fr',
  modifiedAt: new Date(),
};

const createParagraph = (pageIndex, text = `On page ${pageIndex + 1}`) => ({
  text,
  pageIndex,
  isHeading: false,
});

function build({
  paragraphs = [createParagraph(0)],
  pageCount = 1,
  onProgress = async () => {},
  ...metadata
} = {}) {
  const formatChapterTitle = ({ firstPage, lastPage }) => `${firstPage}-${lastPage}`;
  return buildEpub({ ...METADATA, ...metadata }, { paragraphs, pageCount, formatChapterTitle }, onProgress);
}

const buildAndRead = async (options) => readEpub(await build(options));

it('starts with the uncompressed media type', async () => {
  expect(Buffer.from(await build()).toString('latin1', 30, 58)).toBe('mimetypeapplication/epub+zip');
});

it('makes one chapter for each 20 pages', async () => {
  const paragraphs = [0, 19, 20, 40].map((pageIndex) => createParagraph(pageIndex));

  const { chapters } = await buildAndRead({ paragraphs, pageCount: 45 });

  expect(chapters.map((chapter) => listElementTexts(chapter, 'p'))).toEqual([
    ['On page 1', 'On page 20'],
    ['On page 21'],
    ['On page 41'],
  ]);
});

it('lists only chapters with text in the table of contents', async () => {
  const { chapterTitles } = await buildAndRead({
    paragraphs: [createParagraph(0), createParagraph(44)],
    pageCount: 45,
  });

  expect(chapterTitles).toEqual(['1-20', '41-45']);
});

it('marks a heading as one', async () => {
  const { chapters } = await buildAndRead({
    paragraphs: [{ text: 'The Ferry', pageIndex: 0, isHeading: true }],
  });

  expect(listElementTexts(chapters[0], 'h2')).toEqual(['The Ferry']);
});

it('stores the title, author and language', async () => {
  const { packageDocument } = await buildAndRead({ title: 'Q&A <1> "😀"', author: 'O’Neil & Co' });

  expect(
    ['title', 'creator', 'language'].flatMap((name) => listElementTexts(packageDocument, `dc:${name}`)),
  ).toEqual(['Q&A <1> "😀"', 'O’Neil & Co', 'fr']);
});

it('replaces characters that XML cannot hold with spaces', async () => {
  const { paragraphs } = await buildAndRead({
    paragraphs: [createParagraph(0, 'a\u0000b\u001bc\ud83dd\uffffe')],
  });

  expect(paragraphs).toEqual(['a b c d e']);
});

it('keeps any paragraphs as text, in order', async () => {
  const markup = fc.constantFrom('</p>', '<img src="x"/>', '&amp;', ']]>', '<!--');
  const text = fc.array(fc.oneof(markup, fc.string({ unit: 'grapheme' }))).map((parts) => parts.join(''));

  await fc.assert(
    fc.asyncProperty(fc.array(text, { minLength: 1 }), async (texts) => {
      const paragraphs = texts.map((paragraphText, index) => createParagraph(index * 7, paragraphText));

      expect((await buildAndRead({ paragraphs, pageCount: texts.length * 7 })).paragraphs).toEqual(texts);
    }),
    { numRuns: 40 },
  );
});

it('refuses a source without text', async () => {
  await expect(build({ paragraphs: [] })).rejects.toMatchObject({ code: 'noReadableText' });
});

it('takes no further step until the progress listener has settled', async () => {
  const events = [];
  const onProgress = async (completedCount) => {
    events.push(`start ${completedCount}`);
    await new Promise((resolve) => setTimeout(resolve, 5));
    events.push(`end ${completedCount}`);
  };

  await build({ onProgress });

  expect(events).toEqual([1, 2, 3, 4, 5, 6, 7].flatMap((count) => [`start ${count}`, `end ${count}`]));
});

it('stops zipping when the progress listener rejects', async () => {
  const onProgress = async (completedCount) => {
    if (completedCount === 3) throw new Error('Cancelled');
  };

  await expect(build({ onProgress })).rejects.toThrow('Cancelled');
});

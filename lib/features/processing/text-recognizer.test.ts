import { readFileSync } from 'node:fs';

import { getSampleImagePath, SAMPLE_LINES } from '@/dev/testing/ocr-samples/samples';
import { createPrintedPage } from '@/dev/testing/printed-page';
import { createRecognizerFixture } from '@/dev/testing/recognizer-fixture';
import { OCR_LANGUAGES } from '@/lib/ocr/languages';
import { MIN_TRUSTED_CONFIDENCE } from '@/lib/ocr/types';
import { normalizeForSearch } from '@/lib/text/search-normalization';

const PAGE_SIZE = { width: 900, height: 300 };

let fixture;
beforeAll(async () => {
  fixture = await createRecognizerFixture();
});

const readSample = (language) => new Uint8Array(readFileSync(getSampleImagePath(language)));

function printSample(prepareContext, lines = SAMPLE_LINES.en) {
  const page = createPrintedPage(PAGE_SIZE);
  prepareContext(page.context);
  page.printLines(lines, { x: 60, y: 100 });
  return page.encodePng();
}

describe('languages', () => {
  it.each(OCR_LANGUAGES.filter((language) => language !== 'el'))(
    'reads a paragraph in %s',
    async (language) => {
      const { lines } = await fixture.recognize(readSample(language), language);

      expect(lines).toEqual(SAMPLE_LINES[language]);
    },
  );

  // The Greek network also knows polytonic spelling, and can add one of its breathing marks.
  it('reads a paragraph in el, apart from diacritics', async () => {
    const { lines } = await fixture.recognize(readSample('el'), 'el');

    expect(lines.map(normalizeForSearch)).toEqual(SAMPLE_LINES.el.map(normalizeForSearch));
  });

  it('reads pages in two languages at the same time', async () => {
    const results = await Promise.all([
      fixture.recognize(readSample('ru'), 'ru-RU'),
      fixture.recognize(readSample('fr'), 'fr-CA'),
    ]);

    expect(results.map(({ lines }) => lines)).toEqual([SAMPLE_LINES.ru, SAMPLE_LINES.fr]);
  });
});

describe('confidence', () => {
  it.each(OCR_LANGUAGES)('is high for a clean page in %s', async (language) => {
    expect((await fixture.recognize(readSample(language), language)).confidence).toBeGreaterThan(0.8);
  });

  it('is 1 for a blank page', async () => {
    expect(await fixture.recognize(createPrintedPage(PAGE_SIZE).encodePng())).toMatchObject({
      blocks: [],
      confidence: 1,
    });
  });

  it.each([4, 6, 9])('is under the threshold for a page blurred by %d px', async (radius) => {
    const image = printSample((context) => (context.filter = `blur(${radius}px)`));

    expect((await fixture.recognize(image)).confidence).toBeLessThan(MIN_TRUSTED_CONFIDENCE);
  });

  it('is under the threshold for mirrored text', async () => {
    const image = printSample((context) => context.transform(-1, 0, 0, 1, PAGE_SIZE.width, 0));

    expect((await fixture.recognize(image)).confidence).toBeLessThan(MIN_TRUSTED_CONFIDENCE);
  });

  it('is under the threshold for a sideways page', async () => {
    const page = createPrintedPage();
    page.context.transform(0, 1, -1, 0, 1000, 0);
    page.printLines(Array(6).fill(SAMPLE_LINES.en).flat(), { x: 100, y: 100 });

    expect((await fixture.recognize(page.encodePng())).confidence).toBeLessThan(MIN_TRUSTED_CONFIDENCE);
  });

  it.each([
    ['ko', 'en'],
    ['ru', 'en'],
    ['en', 'ru'],
    ['es', 'bg'],
    ['el', 'de'],
    ['hi', 'en'],
    ['zh-Hans', 'en'],
    ['ko', 'ja'],
  ])('is under the threshold for a page in %s that is read as %s', async (pageLanguage, language) => {
    expect((await fixture.recognize(readSample(pageLanguage), language)).confidence).toBeLessThan(
      MIN_TRUSTED_CONFIDENCE,
    );
  });
});

it('rejects a file that is not an image', async () => {
  await expect(fixture.recognize(new Uint8Array([1, 2, 3]))).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});

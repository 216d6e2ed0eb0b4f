import fs from 'node:fs';

import { createLibraryFixture } from '@/dev/testing/library-fixture';
import { validatePageSequence } from '@/lib/text/page-sequence';

import { findReadableBook } from './readable-book';

describe('the demo book, scanned with the real pipeline', () => {
  let book;

  beforeAll(async () => {
    const { services, bookId, addSpread } = await createLibraryFixture({ usesRealPipeline: true });
    for (const number of [1, 2, 3]) {
      const photo = new Uint8Array(fs.readFileSync(`dev/demo-book/spread-${number}.jpg`));
      await addSpread({ writeRawImage: (path) => services.fileStore.write(path, photo) });
    }
    await services.pageQueue.waitUntilIdle();
    book = await services.database.read((queries) => findReadableBook(queries, bookId));
  }, 300_000);

  it('reads as its heading and 24 paragraphs', () => {
    const expected = fs.readFileSync('dev/demo-book/text.txt', 'utf8').trim().split('\n');

    const paragraphs = book.pages.flatMap((_, pageIndex) => book.text.getParagraphs(pageIndex));

    expect(paragraphs.map(({ text }) => text)).toEqual(['The New Keeper', ...expected]);
  });

  it('has no sequence warning', () => {
    expect(validatePageSequence(book.pages)).toEqual([]);
  });

  it('misses pages 4 to 5 without its second spread', () => {
    expect(validatePageSequence(book.pages.toSpliced(2, 2))).toMatchObject([
      { firstNumber: 4, lastNumber: 5 },
    ]);
  });
});

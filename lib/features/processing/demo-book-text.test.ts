import { readFileSync } from 'node:fs';

import { flattenDemoPages } from '@/dev/demo-book/flatten-pages';
import { createNodeAdapters } from '@/dev/node/adapters';
import { createTestDirectory } from '@/dev/testing/library-fixture';
import { joinBlockText } from '@/lib/ocr/types';
import { createBookText } from '@/lib/text/book-text';

import { createTextRecognizer } from './text-recognizer';

it('reads the photographed demo book as its heading and the paragraphs of its text', async () => {
  const adapters = await createNodeAdapters(createTestDirectory());
  const recognizer = createTextRecognizer(adapters);
  const expectedText = readFileSync(require.resolve('@/dev/demo-book/text.txt'), 'utf8');

  const pages = [];
  for (const imagePath of await flattenDemoPages(adapters)) {
    pages.push({ text: joinBlockText((await recognizer.recognize(imagePath, 'en')).blocks) });
  }

  const bookText = createBookText(pages);
  const paragraphs = pages.flatMap((_page, pageIndex) => bookText.getParagraphs(pageIndex));
  expect(paragraphs.map(({ text }) => text)).toEqual(['The New Keeper', ...expectedText.trim().split('\n')]);
});

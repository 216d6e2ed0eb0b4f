import { eq } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { books, type Page } from '@/lib/database/schema';
import { insertBook } from '@/lib/features/books/book-changes';
import type { Services } from '@/lib/features/services';
import { errorStrings } from '@/lib/i18n/en/errors';

import { DEMO_PAGE_TEXTS } from '../demo-book/page-texts';
import { addSyntheticBook, type SyntheticPage } from '../common/synthetic-book';
import { drawCover, drawTextPage } from './drawn-pages';
import type { Scenarios } from './scenario';

const MS_PER_DAY = 86_400_000;
const LONG_TITLE =
  'A Complete and Practical History of the Lighthouses, Beacons and Fog Signals of the Northern Isles, with Notes on Keeper';

const FAILED: Partial<Page> = { state: 'failed', errorMessage: errorStrings.recognitionFailed };
const UNCERTAIN: Partial<Page> = { ocrConfidence: 0.3 };
const CORRECTED: Partial<Page> = { correctedText: 'My own words.' };
const QUEUED: Partial<Page> = { state: 'captured' };

async function createDemoPages(demoIndexes: number[], columnsByIndex: Record<number, Partial<Page>> = {}) {
  const images = await Promise.all(DEMO_PAGE_TEXTS.map(drawTextPage));
  return demoIndexes.map((demoIndex, index) => ({
    text: DEMO_PAGE_TEXTS[demoIndex],
    image: images[demoIndex],
    columns: columnsByIndex[index],
  }));
}

/** The text of page N is "Marker N.", so a search shows where a page has moved. */
async function createMarkedPages(pageCount: number, columnsByIndex: Record<number, Partial<Page>> = {}) {
  const demoIndexes = Array.from({ length: pageCount }, (_, index) => index % DEMO_PAGE_TEXTS.length);
  const demoPages = await createDemoPages(demoIndexes, columnsByIndex);
  return demoPages.map((page, index) => ({ ...page, text: `Marker ${index + 1}.` }));
}

interface ShelfBook {
  bookId: string;
  title: string;
  coverColor: string;
  ageDays: number;
  pages: SyntheticPage[];
}

async function addShelfBook(services: Services, { bookId, title, coverColor, ageDays, pages }: ShelfBook) {
  const cover = { text: '', image: await drawCover(title, coverColor) };
  await addSyntheticBook(services, { bookId, title, pages: [cover, ...pages] });
  const updatedAt = new Date(Date.now() - ageDays * MS_PER_DAY);
  await services.database.write((queries) =>
    queries.update(books).set({ updatedAt }).where(eq(books.id, bookId)),
  );
}

async function addShelf(services: Services) {
  const shelf: ShelfBook[] = [
    {
      bookId: 'harbour',
      title: 'The Harbour Light',
      coverColor: '#1F3A5F',
      ageDays: 0,
      pages: await createDemoPages([0, 1, 2, 3, 4, 5]),
    },
    {
      bookId: 'cafe',
      title: 'Café Cooking',
      coverColor: '#9A3412',
      ageDays: 1,
      pages: await createMarkedPages(9),
    },
    {
      bookId: 'birds',
      title: 'Birds of the Estuary',
      coverColor: '#166534',
      ageDays: 4,
      pages: await createMarkedPages(23),
    },
    {
      bookId: 'long',
      title: LONG_TITLE,
      coverColor: '#581C2B',
      ageDays: 400,
      pages: await createDemoPages([0, 1]),
    },
  ];
  for (const book of shelf) await addShelfBook(services, book);
}

const insertEmptyBook = (queries: Queries, bookId: string, title: string) =>
  insertBook(queries, bookId, { title, language: 'en', source: 'scan' });

/** Seeds one book, as `/books/book`. */
const seedBook = (createPages: () => Promise<SyntheticPage[]>): Scenarios[string] => ({
  seed: async (services) =>
    addSyntheticBook(services, { bookId: 'book', title: 'The Harbour Light', pages: await createPages() }),
});

export const libraryScenarios: Scenarios = {
  /** Queued pages never finish. */
  'stalled-ocr': {
    overridePipeline: () => ({ textRecognizer: { recognize: () => new Promise<never>(() => undefined) } }),
  },
  'library-books': { seed: addShelf },
  'library-200-books': {
    seed: ({ database }) =>
      database.write(async (queries) => {
        for (let number = 1; number <= 200; number++)
          await insertEmptyBook(queries, `book-${number}`, `Volume ${number}`);
      }),
  },
  'book-empty': {
    seed: ({ database }) =>
      database.write((queries) => insertEmptyBook(queries, 'book', 'The Harbour Light')),
  },
  'book-12-pages': seedBook(() => createMarkedPages(12)),
  'book-500-pages': seedBook(() => createMarkedPages(500, { 299: UNCERTAIN })),
  'book-failed-pages': seedBook(() => createMarkedPages(4, { 0: CORRECTED, 1: FAILED, 2: FAILED })),
  /** A spread is missing, and the page after the gap is there twice. */
  'book-broken-sequence': seedBook(() => createDemoPages([0, 1, 4, 4, 5])),
  /** Combine it with `stalled-ocr`. */
  'book-problems': seedBook(() =>
    createDemoPages([0, 1, 4, 5, 2, 3], { 1: UNCERTAIN, 4: FAILED, 5: QUEUED }),
  ),
};

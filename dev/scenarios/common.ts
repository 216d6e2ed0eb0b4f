import { addDemoBook, DEMO_BOOK_ID } from './demo-book';
import type { Scenarios } from './scenario';

const overrideFreeByteCount = (byteCount: number): Scenarios[string] => ({
  overrideAdapters: ({ fileStore }) => ({
    fileStore: { ...fileStore, getFreeByteCount: async () => byteCount },
  }),
});

export const commonScenarios: Scenarios = {
  /** The whole demo book, as `/books/demo`, processed by the real pipeline. */
  'demo-book': { seed: (services) => addDemoBook(services, { bookId: DEMO_BOOK_ID }) },
  /** Only its first spread, which is quicker. */
  'demo-spread': {
    seed: (services) => addDemoBook(services, { bookId: DEMO_BOOK_ID, photoNames: ['spread-1'] }),
  },
  'storage-low': overrideFreeByteCount(120_000_000),
  'storage-full': overrideFreeByteCount(20_000_000),
  'start-failed': {
    overrideAdapters: ({ sqlDriver }) => ({
      sqlDriver: { ...sqlDriver, execute: () => Promise.reject(new Error('disk I/O error')) },
    }),
  },
};

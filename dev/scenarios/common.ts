import { createFakePageProcessor, createFakeTextRecognizer } from '../fakes/page-pipeline';
import { seedDemoBook } from './demo-book';
import type { Scenario, Scenarios } from './scenario';

const overrideFreeByteCount = (byteCount: number): Scenario => ({
  overrideAdapters: ({ fileStore }) => ({
    fileStore: { ...fileStore, getFreeByteCount: async () => byteCount },
  }),
});

export const commonScenarios: Scenarios = {
  /** The whole demo book, as `/books/demo`, processed by the real pipeline. */
  'demo-book': seedDemoBook(['cover', 'spread-1', 'spread-2', 'spread-3']),
  /** Only its first spread, which is quicker. */
  'demo-spread': seedDemoBook(['spread-1']),
  'demo-4-pages': seedDemoBook(['spread-1', 'spread-2']),
  'demo-10-pages': seedDemoBook(['spread-1', 'spread-2', 'spread-3', 'spread-1', 'spread-2']),
  'fake-pipeline': {
    overridePipeline: ({ fileStore }) => ({
      pageProcessor: createFakePageProcessor(fileStore),
      textRecognizer: createFakeTextRecognizer(),
    }),
  },
  /** Any screen that shows a stored image throws while it renders. */
  'render-failed': {
    overrideAdapters: ({ fileStore }) => ({
      fileStore: {
        ...fileStore,
        getUri(path) {
          throw new Error(`getUri failed for path=${path}`);
        },
      },
    }),
  },
  'storage-low': overrideFreeByteCount(120_000_000),
  'storage-full': overrideFreeByteCount(20_000_000),
  'start-failed': {
    overrideAdapters: ({ sqlDriver }) => ({
      sqlDriver: { ...sqlDriver, execute: () => Promise.reject(new Error('disk I/O error')) },
    }),
  },
};

import { createFakePageProcessor, createFakeTextRecognizer } from '../fakes/page-pipeline';
import { createFakeShareSheet } from '../fakes/share-sheet';
import { addDemoPhoto } from './demo-book';
import type { Scenario, Scenarios } from './scenario';

/** Calls `action` in place of the image conversion for the page at `pageIndex` of the first export. */
function interceptExportedPage(pageIndex: number, action: () => Promise<never>): Scenario {
  return {
    overrideAdapters({ imageConverter }) {
      let callCount = 0;
      const convert: typeof imageConverter.convert = (...convertArguments) =>
        callCount++ === pageIndex ? action() : imageConverter.convert(...convertArguments);
      return { imageConverter: { convert } };
    },
  };
}

export const exportScenarios: Scenarios = {
  'export-stalls': interceptExportedPage(4, () => new Promise(() => {})),
  'export-fails-once': interceptExportedPage(1, () => Promise.reject(new Error('Out of memory'))),
  'sharing-unavailable': {
    overrideAdapters: () => ({ shareSheet: createFakeShareSheet({ isAvailable: false }) }),
  },
  /** Adds a spread to `/books/demo` that stays in processing until `finishPages()` is called in the console. */
  'export-pending-pages': {
    overridePipeline({ fileStore }) {
      const pageProcessor = createFakePageProcessor(fileStore);
      pageProcessor.blocker = new Promise((finishPages) => Object.assign(globalThis, { finishPages }));
      return { pageProcessor, textRecognizer: createFakeTextRecognizer() };
    },
    seed: (services) => addDemoPhoto(services, 'spread-1'),
  },
};

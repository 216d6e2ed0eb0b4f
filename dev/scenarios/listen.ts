import { createLongBookTexts } from '../demo-book/long-book';
import { DEMO_PAGE_TEXTS } from '../demo-book/page-texts';
import { createFakePageProcessor } from '../fakes/page-pipeline';
import { createFakeSpeechSynthesizer } from '../fakes/speech-synthesizer';
import { insertTextBook, type TextBook } from '../common/text-book';
import { addDemoBook, DEMO_BOOK_ID, getDemoPhotoUri } from './demo-book';
import type { Scenario, Scenarios } from './scenario';

const LONG_TITLE =
  'A True and Faithful Account of the Keepers of the Harbour Light, with Their Ledgers, Their Lamps and the Boats They Saved';

function seedTextBook(getBook: () => Omit<TextBook, 'bookId' | 'imagePath'>): Scenario {
  return {
    async seed({ database, fileStore, bookFileNamer }) {
      const imagePath = bookFileNamer.createPath(DEMO_BOOK_ID);
      await fileStore.importFile(getDemoPhotoUri('cover'), imagePath);
      await insertTextBook(database, { ...getBook(), bookId: DEMO_BOOK_ID, imagePath });
    },
  };
}

export const listenScenarios: Scenarios = {
  /** The demo book's text as `/books/demo`, without processing its photos. */
  'listen-book': seedTextBook(() => ({ pageTexts: DEMO_PAGE_TEXTS })),
  'listen-long-book': seedTextBook(() => ({
    title: LONG_TITLE.slice(0, 120),
    pageTexts: createLongBookTexts(500),
  })),
  'listen-blank-page': seedTextBook(() => ({
    pageTexts: [DEMO_PAGE_TEXTS[0], '', ...DEMO_PAGE_TEXTS.slice(1)],
  })),
  'listen-no-text': seedTextBook(() => ({ pageTexts: ['', ''] })),
  'listen-other-language': seedTextBook(() => ({
    title: 'Światło w porcie',
    language: 'pl',
    pageTexts: ['Prom wpłynął do portu dziesięć po szóstej. Nora była jedyną pasażerką, która wysiadła.'],
  })),
  'listen-processing': {
    overridePipeline: ({ fileStore }) => ({
      pageProcessor: Object.assign(createFakePageProcessor(fileStore), {
        blocker: new Promise(() => undefined),
      }),
    }),
    seed: (services) => addDemoBook(services, ['spread-1']),
  },
  /** An utterance ends only on request, through `fakeSpeech` in the browser's console. */
  'speech-manual': {
    overrideAdapters() {
      const speech = createFakeSpeechSynthesizer();
      Object.assign(globalThis, { fakeSpeech: speech });
      return { speech };
    },
  },
  'speech-missing': { overrideAdapters: () => ({ speech: createFakeSpeechSynthesizer([]) }) },
};

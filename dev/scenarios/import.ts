import { createFakeFilePicker } from '../fakes/file-picker';
import { createFakePageProcessor, createFakeTextRecognizer } from '../fakes/page-pipeline';
import { createNumberedPages, createTestPdf, type TestPdfOptions } from '../fixtures/test-pdf';
import { getDemoPhotoUri } from './demo-book';
import type { Scenario, Scenarios } from './scenario';

const SLOW_RECOGNITION_MS = 1500;
const DAMAGED_PAGE_INDEX = 2;
const STORY_LINES = [
  'Twice a day the sea leaves the harbour, and twice a day it comes back.',
  'The boats settle on the mud and lean against the wall, and the gulls walk',
  'between them as if they owned the place. Nobody who lives here needs',
  'a table to know when the water will return.',
  '',
];

const createFileUri = (bytes: Uint8Array) => URL.createObjectURL(new Blob([bytes.slice()]));

function createPdfScenario(name: string, options: TestPdfOptions): Scenario {
  return {
    overrideAdapters: () => ({
      filePicker: {
        ...createFakeFilePicker(),
        // The file store revokes a URL when it imports the file, so each pick needs its own.
        pickPdf: async () => ({ name, uri: createFileUri(createTestPdf(options)) }),
      },
    }),
  };
}

function createStoryPages(pageCount: number): TestPdfOptions['pages'] {
  const cover = {
    operators: `0.08 0.2 0.36 rg 0 0 595 842 re f 1 0.82 0.4 rg 72 470 120 8 re f
      1 g BT /F1 72 Tf 84 TL 72 620 Td (Tides and) Tj (Harbours) ' ET`,
  };
  const textPage = {
    lines: Array.from({ length: 30 }, (_, index) => STORY_LINES[index % STORY_LINES.length]),
  };
  return [cover, ...Array.from({ length: pageCount - 1 }, () => textPage)];
}

/** The `import-…-pdf` and `import-photos` scenarios answer the picker at once. */
export const importScenarios: Scenarios = {
  'import-photos': {
    overrideAdapters: () => ({
      filePicker: createFakeFilePicker({
        images: (['spread-1', 'spread-2', 'spread-3'] as const).map((name, index) => ({
          name: `IMG_204${index + 1}.JPG`,
          uri: getDemoPhotoUri(name),
        })),
      }),
    }),
  },
  'import-short-pdf': createPdfScenario('Tides and Harbours.pdf', { pages: createStoryPages(4) }),
  'import-long-pdf': createPdfScenario('Tides and Harbours.pdf', { pages: createStoryPages(24) }),
  'import-protected-pdf': createPdfScenario('Exam answers.pdf', { pages: [{}], isProtected: true }),
  'import-oversized-pdf': createPdfScenario('Collected works.pdf', { pages: createNumberedPages(742) }),
  /** The third page of any PDF fails to render. */
  'import-damaged-page': {
    overrideAdapters: ({ pdfRenderer }) => ({
      pdfRenderer: {
        async open(pdfPath) {
          const document = await pdfRenderer.open(pdfPath);
          return {
            ...document,
            async renderPage(pageIndex, outputPath, options) {
              if (pageIndex === DAMAGED_PAGE_INDEX) throw new Error(`pageIndex=${pageIndex} is damaged`);
              return document.renderPage(pageIndex, outputPath, options);
            },
          };
        },
      },
    }),
  },
  /** Fake processing and recognition, at a pace that can be watched and cancelled. */
  'import-slow': {
    overridePipeline({ fileStore }) {
      const textRecognizer = createFakeTextRecognizer();
      return {
        pageProcessor: createFakePageProcessor(fileStore),
        textRecognizer: {
          async recognize(imagePath, language) {
            await new Promise((resolve) => setTimeout(resolve, SLOW_RECOGNITION_MS));
            return textRecognizer.recognize(imagePath, language);
          },
        },
      };
    },
  },
};

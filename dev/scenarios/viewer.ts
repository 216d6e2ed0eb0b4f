import { createFakePageProcessor, createFakeTextRecognizer } from '../fakes/page-pipeline';
import type { Scenarios } from './scenario';

export const viewerScenarios: Scenarios = {
  'fake-pipeline': {
    overridePipeline: ({ fileStore }) => ({
      pageProcessor: createFakePageProcessor(fileStore),
      textRecognizer: createFakeTextRecognizer(),
    }),
  },
};

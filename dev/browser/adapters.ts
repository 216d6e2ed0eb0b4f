import { openDeviceSqlDriver } from '@/lib/platform/device/sql-driver';
import type { PlatformAdapters } from '@/lib/platform/platform';

import { createDemoCamera } from './demo-camera';
import { createBrowserFilePicker } from './file-picker';
import { startBrowserFileStore } from './file-store';
import { createBrowserImageConverter } from './image-converter';
import { createBrowserInferenceRuntime } from './inference-runtime';
import { createBrowserPdfRenderer } from './pdf-renderer';
import { createBrowserShareSheet } from './share-sheet';
import { createBrowserSpeechSynthesizer } from './speech-synthesizer';
import { createBrowserVisionRuntime } from './vision-runtime';

export async function createBrowserAdapters(): Promise<PlatformAdapters> {
  const pageVision = createBrowserVisionRuntime();
  const [fileStore, sqlDriver] = await Promise.all([startBrowserFileStore(), openDeviceSqlDriver()]);
  return {
    sqlDriver,
    fileStore,
    camera: createDemoCamera(),
    liveVision: createBrowserVisionRuntime(),
    pageVision,
    inference: createBrowserInferenceRuntime(),
    imageConverter: createBrowserImageConverter(fileStore, pageVision),
    pdfRenderer: createBrowserPdfRenderer(fileStore),
    speech: createBrowserSpeechSynthesizer(),
    filePicker: createBrowserFilePicker(),
    shareSheet: createBrowserShareSheet(fileStore),
    deviceLanguage: navigator.language,
    createUuid: () => crypto.randomUUID(),
  };
}

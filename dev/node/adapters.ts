import { randomUUID } from 'node:crypto';

import type { PlatformAdapters } from '@/lib/platform/platform';

import { createFakeFilePicker } from '../fakes/file-picker';
import { createScriptedCamera } from '../fakes/scripted-camera';
import { createFakeShareSheet } from '../fakes/share-sheet';
import { createFakeSpeechSynthesizer } from '../fakes/speech-synthesizer';
import { createNodeFileStore } from './file-store';
import { createNodeImageConverter } from './image-converter';
import { createNodeInferenceRuntime } from './inference-runtime';
import { createNodePdfRenderer } from './pdf-renderer';
import { loadSkia } from './skia';
import { openNodeSqlDriver } from './sql-driver';
import { createNodeVisionRuntime } from './vision-runtime';

/** Returns real Skia, OCR and PDF rendering, an in-memory database, and files under `documentDirectory`. */
export async function createNodeAdapters(documentDirectory: string): Promise<PlatformAdapters> {
  const skia = await loadSkia();
  const fileStore = createNodeFileStore(documentDirectory);
  const pageVision = createNodeVisionRuntime(skia);
  return {
    sqlDriver: await openNodeSqlDriver(),
    fileStore,
    camera: createScriptedCamera(),
    liveVision: createNodeVisionRuntime(skia),
    pageVision,
    inference: createNodeInferenceRuntime(),
    imageConverter: createNodeImageConverter(fileStore, pageVision),
    pdfRenderer: createNodePdfRenderer(fileStore),
    speech: createFakeSpeechSynthesizer(),
    filePicker: createFakeFilePicker(),
    shareSheet: createFakeShareSheet(),
    deviceLanguage: 'en',
    createUuid: randomUUID,
  };
}

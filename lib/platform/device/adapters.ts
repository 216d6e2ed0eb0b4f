import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';

import { excludeFromBackup } from '@/modules/backup-exclusion';

import type { PlatformAdapters } from '../platform';
import { enableEffectsAudioMode } from './audio-modes';
import { createDeviceCamera } from './camera';
import { createDeviceFilePicker } from './file-picker';
import { createDeviceFileStore } from './file-store';
import { createDeviceImageConverter } from './image-converter';
import { createDeviceInferenceRuntime } from './inference-runtime';
import { createDevicePdfRenderer } from './pdf-renderer';
import { createDeviceShareSheet } from './share-sheet';
import { createDeviceSpeechSynthesizer } from './speech-synthesizer';
import { openDeviceSqlDriver } from './sql-driver';
import { startDeviceVisionRuntime } from './vision-runtime';

export async function createDeviceAdapters(): Promise<PlatformAdapters> {
  // The document directory holds the database and every image.
  await excludeFromBackup(Paths.document.uri);
  await enableEffectsAudioMode().catch((error) => console.warn('Cannot set the audio mode', error));
  const fileStore = createDeviceFileStore();
  return {
    sqlDriver: await openDeviceSqlDriver(),
    fileStore,
    camera: createDeviceCamera(),
    liveVision: await startDeviceVisionRuntime('live-vision'),
    pageVision: await startDeviceVisionRuntime('page-vision'),
    inference: createDeviceInferenceRuntime(),
    imageConverter: createDeviceImageConverter(fileStore),
    pdfRenderer: createDevicePdfRenderer(fileStore),
    speech: createDeviceSpeechSynthesizer(),
    filePicker: createDeviceFilePicker(),
    shareSheet: createDeviceShareSheet(fileStore),
    deviceLanguage: getLocales()[0].languageTag,
    createUuid: randomUUID,
  };
}

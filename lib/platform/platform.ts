import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { ImageConverter } from './image-converter';
import type { InferenceRuntime } from './inference-runtime';
import type { PdfRenderer } from './pdf-renderer';
import type { ScannerCamera } from './scanner-camera';
import type { ShareSheet } from './share-sheet';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { SqlDriver } from './sql-driver';
import type { VisionRuntime } from './vision-runtime';

/** The device capabilities that an entry point injects. */
export interface PlatformAdapters {
  sqlDriver: SqlDriver;
  fileStore: FileStore;
  camera: ScannerCamera;
  /** Analyses camera frames. It is separate from `pageVision`, so a long queue never stalls the preview. */
  liveVision: VisionRuntime;
  pageVision: VisionRuntime;
  inference: InferenceRuntime;
  imageConverter: ImageConverter;
  pdfRenderer: PdfRenderer;
  speech: SpeechSynthesizer;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  /** The device's preferred language, as a BCP-47 tag. */
  deviceLanguage: string;
  createUuid(): string;
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '@/lib/errors';
import { addPages } from '@/lib/features/books/page-order';
import { listPages } from '@/lib/features/books/page-queries';
import { findUnfinishedImport } from '@/lib/features/import/import-status';
import { stageFile } from '@/lib/features/import/staging';
import { MIN_COVERAGE } from '@/lib/features/scanning/steadiness';
import type { Services } from '@/lib/features/services';
import { describeError } from '@/lib/i18n/describe-error';
import type { CaptureMode } from '@/lib/vision/geometry/types';

import type { PhotoDecoder } from './photo-decoder';

export const SCAN_MODES = ['spread', 'single', 'import'] as const;

type ScanServices = Services & { photoDecoder: PhotoDecoder };

interface SourceRequest {
  bookId: string;
  mode: (typeof SCAN_MODES)[number];
  sourcePath: string;
}

export interface AddedSource {
  sourcePath: string;
  errorMessage: string | null;
  /** The live detector's answer. */
  detected: boolean;
  pageIds: string[];
}

type SourceOutcome = Pick<AddedSource, 'errorMessage' | 'detected'>;

/** Shows the photo to the live detector as one preview frame. */
async function detectInPreview(
  { liveVision, photoDecoder }: ScanServices,
  sourcePath: string,
  mode: CaptureMode,
): Promise<boolean> {
  const frame = await photoDecoder.readPreviewFrame(await readFile(sourcePath));
  await liveVision.run('resetTracking');
  const { detection } = await liveVision.run(
    'analyzeFrame',
    { ...frame, timestampMs: 0 },
    { mode, preferredQuarterTurns: 0 },
  );
  return detection !== null && detection.coverage >= MIN_COVERAGE;
}

async function capturePhoto(
  services: ScanServices,
  { bookId, sourcePath }: SourceRequest,
  mode: CaptureMode,
): Promise<SourceOutcome> {
  const detected = await detectInPreview(services, sourcePath, mode);
  await addPages(services, {
    bookId,
    sides: mode === 'spread' ? ['left', 'right'] : ['single'],
    rawImageKind: 'camera',
    writeRawImage: (rawImagePath) =>
      services.fileStore.importFile(pathToFileURL(sourcePath).href, rawImagePath),
  });
  return { detected, errorMessage: null };
}

async function importFile(services: Services, { bookId, sourcePath }: SourceRequest): Promise<SourceOutcome> {
  const { importer, database } = services;
  const kind = path.extname(sourcePath).toLowerCase() === '.pdf' ? 'pdf' : 'image';
  const file = await stageFile(services, kind, {
    uri: pathToFileURL(sourcePath).href,
    name: path.basename(sourcePath),
  });
  const { jobIds } = await importer.start({
    files: [file],
    destination: { type: 'existingBook', bookId },
    splitsSpreads: false,
  });
  await importer.waitUntilIdle();
  const failure = (await database.read((queries) => findUnfinishedImport(queries, bookId)))?.failure;
  if (!failure) return { detected: false, errorMessage: null };
  await importer.discard(jobIds);
  throw new AppError(failure.code, `The import of fileName=${failure.fileName} stopped`);
}

/** Adds one file to the book, as a shutter tap or as an import. A refusal becomes `errorMessage`. */
export async function addSource(services: ScanServices, request: SourceRequest): Promise<AddedSource> {
  const { bookId, mode, sourcePath } = request;
  const readPages = () => services.database.read((queries) => listPages(queries, bookId));
  const previousPageCount = (await readPages()).length;
  const pendingOutcome =
    mode === 'import' ? importFile(services, request) : capturePhoto(services, request, mode);
  const outcome = await pendingOutcome.catch((error) => ({
    detected: false,
    errorMessage: describeError(error),
  }));
  return {
    sourcePath,
    ...outcome,
    pageIds: (await readPages()).slice(previousPageCount).map(({ id }) => id),
  };
}

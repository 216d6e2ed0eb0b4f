import type { ImportJob } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import type { PickedFile } from '@/lib/platform/file-picker';
import type { PlatformAdapters } from '@/lib/platform/platform';
import { MAX_PHOTO_SIDE } from '@/lib/vision/images/image-operations';

import { discardFiles } from '../storage/file-cleanup';
import { classifyWriteError, requireFreeSpace } from '../storage/free-space';
import { TEMPORARY_DIRECTORY } from '../storage/paths';
import { detectImageFormat, IMAGE_SIGNATURE_LENGTH } from './image-format';
import { inspectPdf } from './render-pdf';

const JPEG_OPTIONS = { format: 'jpeg', quality: 0.9, maxSide: MAX_PHOTO_SIDE } as const;

type StagingServices = Pick<
  PlatformAdapters,
  'fileStore' | 'createUuid' | 'pdfRenderer' | 'imageConverter' | 'pageVision'
>;

export type SourceKind = ImportJob['kind'];

/** A chosen file that is known to be importable. It waits in the temporary directory. */
export interface StagedFile {
  kind: SourceKind;
  name: string;
  /** The PDF itself, or the image as an upright, opaque JPEG. */
  path: string;
  /** The size of the chosen file. */
  byteCount: number;
  /** 1 for an image. */
  pageCount: number;
}

async function flattenTransparency(
  { fileStore, pageVision }: StagingServices,
  pngPath: string,
  jpegPath: string,
) {
  const image = await pageVision.run('decodeImage', await fileStore.read(pngPath));
  try {
    await fileStore.write(jpegPath, (await pageVision.run('encodeImage', image, JPEG_OPTIONS)).bytes);
  } finally {
    await pageVision.run('releaseImage', image);
  }
}

async function convertToJpeg(services: StagingServices, sourcePath: string, jpegPath: string): Promise<void> {
  const { fileStore, imageConverter } = services;
  if (detectImageFormat(await fileStore.readRange(sourcePath, 0, IMAGE_SIGNATURE_LENGTH)) !== 'other') {
    await imageConverter.convert(sourcePath, jpegPath, JPEG_OPTIONS);
    return;
  }
  // The source may have transparency, which Android's JPEG encoder turns black.
  const pngPath = `${sourcePath}.png`;
  try {
    await imageConverter.convert(sourcePath, pngPath, { ...JPEG_OPTIONS, format: 'png' });
    await flattenTransparency(services, pngPath, jpegPath);
  } finally {
    await discardFiles(fileStore, [pngPath]);
  }
}

/**
 * Takes over a picked file and checks it, so that every refusal comes before a book exists. It leaves no file behind
 * when it rejects: with `storageFull`, `fileEmpty`, `imageUnreadable`, a refusal of `inspectPdf`, or `importFailed`.
 */
export async function stageFile(
  services: StagingServices,
  kind: SourceKind,
  { uri, name }: PickedFile,
): Promise<StagedFile> {
  const { fileStore } = services;
  // The user's file name never becomes part of a path.
  const basePath = `${TEMPORARY_DIRECTORY}/${services.createUuid()}`;
  const sourcePath = `${basePath}.source`;
  const path = `${basePath}.${kind === 'pdf' ? 'pdf' : 'jpg'}`;
  try {
    // This comes first even when storage is full, because it removes the picker's copy from the cache.
    await fileStore.importFile(uri, sourcePath);
    await requireFreeSpace(fileStore);
    const byteCount = await fileStore.getSize(sourcePath);
    if (byteCount === 0) throw new AppError('fileEmpty', `name=${name} is empty`);
    if (kind === 'pdf') await fileStore.move(sourcePath, path);
    else await convertToJpeg(services, sourcePath, path);
    const pageCount = kind === 'pdf' ? (await inspectPdf(services, path)).pageCount : 1;
    return { kind, name, path, byteCount, pageCount };
  } catch (error) {
    await discardFiles(fileStore, [path]);
    throw await classifyWriteError(fileStore, error, 'importFailed');
  } finally {
    await discardFiles(fileStore, [sourcePath]);
  }
}

/** Deletes the picker's copy of a file that will not be staged. */
export async function discardPickedFile(
  { fileStore, createUuid }: StagingServices,
  { uri }: PickedFile,
): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await fileStore.importFile(uri, path);
  await discardFiles(fileStore, [path]);
}
